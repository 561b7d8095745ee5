import { createStore } from "zustand/vanilla";

import { createTaskQueue, onePassAtATime, type Reconciler } from "@/lib/tasks";
import type { Core, ReadableStore } from "@/records";

import { createApi, failureOf } from "./api";
import { createEngine } from "./engine";
import { createKeyRing, type SyncKey } from "./keys";
import { createPhotoSync } from "./photos";
import { createProgress } from "./progress";
import { createQueue } from "./queue";
import { createSchedule } from "./schedule";
import type { SyncServices } from "./services";
import { type Activity, createStatus, type SyncStatus } from "./status";
import { mirrorTiming } from "./timing";

type MoveListener = (gameIds: string[]) => Promise<void>;

export type Sync = Reconciler &
  Pick<SyncServices, "copyText"> & {
    status: ReadableStore<SyncStatus>;
    /** A pass that also offers refused photos again. */
    syncNow: () => Promise<void>;
    /** The code with which another device joins this one. */
    linkCode: () => Promise<string>;
    /** Takes another device's key, turns sync on and starts the merge. False when the two were linked already. */
    link: (key: SyncKey) => Promise<boolean>;
    eraseCloudCopy: () => Promise<void>;
    /** Tells the listener of games that arrive with another start, until the returned function is called. */
    onGamesMoved: (listener: MoveListener) => () => void;
  };

export function createSync(core: Core, services: SyncServices): Sync {
  const { syncServer, cipher, onReconnect, copyText } = services;
  const settings = core.settings.store;
  const ring = createKeyRing(services, core.clock);
  const progress = createProgress(core.storage);
  const queue = createQueue(core);
  const photos = createPhotoSync(core, progress);
  const activity = createStore<Activity>(() => ({ syncing: false, failure: null }));
  const status = createStatus(syncServer !== null, { settings, activity, progress, queue, photos });
  const moveListeners = new Set<MoveListener>();
  const engine = createEngine({
    core,
    cipher,
    ring,
    progress,
    queue,
    photos,
    api: createApi(syncServer ?? {}),
    announceMoves: (gameIds) => Promise.allSettled([...moveListeners].map((listener) => listener(gameIds))),
  });

  const inTurn = createTaskQueue();
  const isOn = (): boolean => status.getState().mode === "on";
  let loaded = false;
  let turnWanted = false;

  async function load(): Promise<void> {
    if (loaded) return;
    await Promise.all([progress.load(), queue.load()]);
    // This launch may be of a Laceup that can read what the last one skipped.
    const { skipped, since } = progress.getState();
    if (skipped) await progress.save({ since: since && skipped.since, skipped: null });
    loaded = true;
  }

  async function noteChanges(): Promise<void> {
    await mirrorTiming(core);
    await Promise.all([queue.repair(), photos.count()]);
  }

  async function pass(): Promise<void> {
    turnWanted = false;
    await load();
    if (!isOn()) return;
    activity.setState({ syncing: true });
    await noteChanges();
    await engine.exchange(() => turnWanted);
  }

  const runPass = onePassAtATime(async () => {
    const failure = await inTurn(pass).then(() => null, failureOf);
    activity.setState({ syncing: false, failure: isOn() ? failure : null });
    if (isOn()) schedule.passEnded(failure === null);
  });

  async function reconcile(): Promise<void> {
    turnWanted = true;
    if (syncServer) await runPass();
  }

  const schedule = createSchedule({
    pass: reconcile,
    async afterChange() {
      if (!isOn()) return;
      await noteChanges().catch(() => undefined);
      if (queue.getState().length > 0 || photos.getState().waiting > 0) await reconcile();
    },
  });

  return {
    status,
    copyText,
    reconcile,
    watch() {
      if (!syncServer) return () => undefined;
      const stops = [
        schedule.start(),
        core.records.store.subscribe(schedule.changed),
        core.photoStore.arrivals.subscribe(schedule.changed),
        settings.subscribe((next, previous) => {
          if (next.syncEnabled && !previous.syncEnabled) void reconcile();
          else if (next.timingUpdatedAt !== previous.timingUpdatedAt) schedule.changed();
        }),
        onReconnect(() => void reconcile()),
      ];
      return () => stops.forEach((stop) => stop());
    },
    syncNow() {
      photos.forgetRefusals();
      return reconcile();
    },
    linkCode: async () => (await ring.keys())[0].code,
    async link(key) {
      const isNew = await ring.add(key);
      await core.settings.change({ syncEnabled: true });
      void reconcile();
      return isNew;
    },
    eraseCloudCopy() {
      turnWanted = true;
      return inTurn(engine.erase);
    },
    onGamesMoved(listener) {
      moveListeners.add(listener);
      return () => void moveListeners.delete(listener);
    },
  };
}
