import type { Button, Notifier, Press, Reminders } from "@/reminders";

import type { Library, NotifeeEvent, System } from "./library";
import { BODY_PRESS, opensApp } from "./payload";

type Open = () => Promise<{ reminders: Reminders; refresh: () => Promise<void> }>;

export type Events = Pick<Notifier, "launchPress"> & {
  /** Registers both of Notifee's handlers. `open` loads storage, since an event may be what started the app. */
  listen: (open: Open) => void;
};

/** A press that starts the app is reported twice: as an event, and as the initial notification. */
const ECHO_MS = 30_000;

export function createEvents({ default: notifee, EventType }: Library, system: System): Events {
  const presses = [EventType.PRESS, EventType.ACTION_PRESS];
  // Not among them is the event that every create emits, which would make each pass start another.
  const reasonsForPass = [EventType.DELIVERED, EventType.APP_BLOCKED, EventType.CHANNEL_BLOCKED];
  let latest: (Press & { at: number }) | null = null;
  let anyPressHeard = false;

  function newPress({ notification, pressAction }: NotifeeEvent["detail"]): Press | null {
    const id = notification?.id;
    const button = pressAction && pressAction.id !== BODY_PRESS ? (pressAction.id as Button) : null;
    if (!id || (latest?.id === id && latest.button === button && Date.now() - latest.at < ECHO_MS))
      return null;
    const press = { id, button, opensApp: opensApp(system, button) };
    latest = { ...press, at: Date.now() };
    anyPressHeard = true;
    return press;
  }

  async function handle({ type, detail }: NotifeeEvent, open: Open): Promise<void> {
    if (type === EventType.DELIVERED && detail.notification?.id === latest?.id) latest = null;
    const press = presses.includes(type) ? newPress(detail) : null;
    if (!press && !reasonsForPass.includes(type)) return;
    const { reminders, refresh } = await open();
    if (press) await reminders.press(press);
    await refresh();
  }

  return {
    listen(open) {
      // Storage that won't open has a screen of its own, and a headless task must end either way.
      const onEvent = (event: NotifeeEvent): Promise<void> => handle(event, open).catch(console.warn);
      notifee.onBackgroundEvent(onEvent);
      notifee.onForegroundEvent(onEvent);
    },
    async launchPress() {
      const initial = await notifee.getInitialNotification();
      // Android can hand an old press to a later screen of the same process.
      return initial && !anyPressHeard ? newPress(initial) : null;
    },
  };
}
