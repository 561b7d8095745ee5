import { createStore } from "zustand/vanilla";

import type { Instant } from "@/lib/time";
import type { ReadableStore, Settings } from "@/records";

import type { Failure } from "./api";
import type { PhotoCounts } from "./photos";
import type { ProgressState } from "./progress";

/** `failure` is why the last pass stopped short. */
export type Activity = { syncing: boolean; failure: Failure | null };

export type SyncStatus = Activity & {
  mode: "noServer" | "off" | "erased" | "on";
  /** Records and photos that the server doesn't have yet. */
  pending: number;
  refusedPhotos: number;
  /** The cloud copy has records that only a newer Laceup can read. */
  needsUpdate: boolean;
  syncedAt: Instant | null;
};

type Sources = {
  settings: ReadableStore<Settings>;
  activity: ReadableStore<Activity>;
  progress: ReadableStore<ProgressState>;
  queue: ReadableStore<readonly string[]>;
  photos: ReadableStore<PhotoCounts>;
};

export function createStatus(hasServer: boolean, sources: Sources): ReadableStore<SyncStatus> {
  function current(): SyncStatus {
    const { syncEnabled } = sources.settings.getState();
    const { erased, skipped, syncedAt } = sources.progress.getState();
    const { waiting, refused } = sources.photos.getState();
    return {
      ...sources.activity.getState(),
      mode: !hasServer ? "noServer" : syncEnabled ? "on" : erased ? "erased" : "off",
      pending: sources.queue.getState().length + waiting,
      refusedPhotos: refused,
      needsUpdate: skipped !== null,
      syncedAt,
    };
  }
  const store = createStore(current);
  for (const source of Object.values(sources)) source.subscribe(() => store.setState(current()));
  return store;
}
