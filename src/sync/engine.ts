import type { Core } from "@/records";

import { passOverRefusal, refusalOf, type SyncApi } from "./api";
import type { CloudCopy } from "./copy";
import type { KeyRing, SyncKey } from "./keys";
import { shareKey } from "./linkedKeys";
import type { PhotoSync } from "./photos";
import { createProgress, NO_PROGRESS, type Progress } from "./progress";
import { pullAll } from "./pull";
import { pushQueue } from "./push";
import type { Queue } from "./queue";
import { createSealer } from "./sealing";
import type { Cipher } from "./services";
import { mirrorTiming } from "./timing";

type Parts = {
  core: Core;
  api: SyncApi;
  cipher: Cipher;
  ring: KeyRing;
  progress: Progress;
  queue: Queue;
  photos: PhotoSync;
  announceMoves: (gameIds: string[]) => Promise<unknown>;
};

/** Only one of these may run at a time. */
export type Engine = {
  /** Brings this device and the cloud copy level. It can stop at any point and be run again. */
  exchange: (shouldYield: () => boolean) => Promise<void>;
  erase: () => Promise<void>;
};

export function createEngine({
  core,
  api,
  cipher,
  ring,
  progress,
  queue,
  photos,
  announceMoves,
}: Parts): Engine {
  const copyOf = async (key: SyncKey, itsProgress: Progress): Promise<CloudCopy> => ({
    core,
    api,
    ring,
    key,
    sealer: await createSealer(cipher, key.secret),
    progress: itsProgress,
  });

  async function pull(copy: CloudCopy): Promise<void> {
    const moved = new Set<string>();
    try {
      await pullAll(copy, moved);
      await mirrorTiming(core);
    } finally {
      if (moved.size > 0) await announceMoves([...moved]);
    }
  }

  /**
   * Takes in what a key that lost holds. Each copy gets the other's key, so that devices which still use the loser
   * move to the winner, and any device can erase both.
   */
  async function absorb(loser: SyncKey, winner: CloudCopy): Promise<void> {
    const copy = await copyOf(loser, createProgress());
    try {
      await shareKey(copy, winner.key).catch(passOverRefusal);
      await shareKey(winner, loser);
      // Last, so that it finds the key of a device doing the same, and notices a restore between the two writes.
      await pull(copy);
    } catch (error) {
      if (refusalOf(error) !== "erased") throw error;
    }
    await progress.save({ merged: [...progress.getState().merged, loser.name] });
  }

  async function level(shouldYield: () => boolean): Promise<void> {
    const keys = await ring.keys();
    const [key, ...losers] = keys;
    if (progress.getState().erased) for (const each of keys) await api.resume(each);
    if (progress.getState().keyName !== key.name) {
      await core.records.markNoneSynced();
      await progress.save({ ...NO_PROGRESS, keyName: key.name });
    }

    const copy = await copyOf(key, progress);
    await pull(copy);
    for (const loser of losers)
      if (!progress.getState().merged.includes(loser.name)) await absorb(loser, copy);
    if ((await ring.keys()).length > keys.length) return level(shouldYield);

    await queue.repair();
    if (queue.getState().length > 0) await pushQueue(copy, queue).finally(queue.repair);
    if (progress.getState().since === null) await pull(copy);
    await photos.transfer(copy, shouldYield);
    await progress.save({ syncedAt: core.clock.now() });
  }

  /** In this order, because sync being on with an erased copy means that the player asked for a new one. */
  async function noteErased(): Promise<void> {
    await core.settings.change({ syncEnabled: false });
    await progress.save({ ...NO_PROGRESS, erased: true });
  }

  return {
    async exchange(shouldYield) {
      try {
        await level(shouldYield);
      } catch (error) {
        if (refusalOf(error) === "erased") return noteErased();
        if (refusalOf(error) !== "history_lost") throw error;
        await progress.save({ keyName: null });
        await level(shouldYield);
      }
    },
    async erase() {
      for (const key of (await ring.keys()).reverse()) await api.erase(key);
      await noteErased();
    },
  };
}
