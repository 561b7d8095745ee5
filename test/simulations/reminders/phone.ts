import { setImmediate } from "node:timers/promises";

import { createAdapter } from "@/device/reminders/adapter";
import { fromIsoWallTime } from "@/lib/time";
import { type Core, openCore } from "@/records";
import { createReminders, type Reminders } from "@/reminders";

import { fakeNotifee } from "../../fakes/notifee";
import { type DeviceOptions, testDevice } from "../../support/device";

type App = { core: Core; reminders: Reminders; refresh: () => Promise<void>; stop: () => void };

/** The real records, reconciler and adapter on a phone whose process can be started, left and ended. */
export async function reminderPhone(system: "ios" | "android", options?: DeviceOptions) {
  const device = await testDevice(options);
  const { clock } = device;
  const notifee = fakeNotifee(system, clock);
  let process: Promise<App> | null = null;

  /** What the app's entry file does. */
  function start() {
    if (process) return process;
    const { notifier, listen } = createAdapter(notifee.library, system);
    const opening = openCore(device).then((core) => {
      const reminders = createReminders(core, { notifier });
      void reminders.reconcile();
      return { core, reminders, refresh: reminders.reconcile, stop: reminders.watch() };
    });
    listen(() => opening);
    return (process = opening);
  }
  notifee.wake = start;

  /** Lets every pass that has been started finish, and starts none. */
  const settle = () => setImmediate();

  async function quit() {
    await settle();
    (await process)?.stop();
    process = null;
    notifee.endProcess();
  }

  return {
    system,
    device,
    clock,
    notifee,
    settle,
    quit,
    /** The app, if its process is alive. */
    running: () => process,
    /** Launches the app, or brings it to the front. */
    async open() {
      notifee.inForeground = true;
      if (process) void (await process).refresh();
      const app = await start();
      await settle();
      return app;
    },
    async forceStop() {
      await quit();
      if (system === "android") notifee.clearAlarms();
    },
    /** Leaves the app and lets time pass, with each notification arriving when the system would send it. */
    async waitUntil(until: number | string) {
      const end = typeof until === "string" ? fromIsoWallTime(until, clock.region().zone) : until;
      await settle();
      notifee.inForeground = false;
      for (let at; (at = notifee.nextAlarmAt()) <= end; await settle()) {
        clock.set(Math.max(at, clock.now()));
        notifee.fireNextAlarm();
      }
      clock.set(end);
    },
  };
}

export type Phone = Awaited<ReturnType<typeof reminderPhone>>;
