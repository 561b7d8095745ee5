import { createStore } from "zustand/vanilla";

import { type Core, derived, type ReadableStore } from "@/records";

import { isContentRefused } from "./api";
import { callerOf, type CloudCopy, progressAfter } from "./copy";
import type { Progress } from "./progress";
import type { Receipt } from "./wire";

/** The photos that only this device has: those still to be sent, and those that the server turned down. */
export type PhotoCounts = { waiting: number; refused: number };

export type PhotoSync = ReadableStore<PhotoCounts> & {
  count: () => Promise<unknown>;
  /** Stops between photos once `shouldYield` holds, so that they never keep a change to a game waiting. */
  transfer: (copy: CloudCopy, shouldYield: () => boolean) => Promise<void>;
  /** Offers the server the photos that it turned down once more. */
  forgetRefusals: () => void;
};

const photosInUse = derived(
  ["highlight"],
  ({ highlight }) => new Set([...highlight.values()].flatMap(({ photoId }) => photoId ?? [])),
);

function noteOnServer(copy: CloudCopy, photoId: string, isThere: boolean, receipt?: Receipt): Promise<void> {
  const others = copy.progress.getState().photosOnServer.filter((id) => id !== photoId);
  return copy.progress.save({
    ...(receipt && progressAfter(copy, receipt)),
    photosOnServer: isThere ? [...others, photoId] : others,
  });
}

export function createPhotoSync({ records, photoStore }: Core, progress: Progress): PhotoSync {
  const counts = createStore<PhotoCounts>(() => ({ waiting: 0, refused: 0 }));
  const refused = new Set<string>();
  /** The server's timestamp when it didn't have a photo. There is no use in asking again until that changes. */
  const missingAt = new Map<string, string | null>();
  /** Photos whose transfer broke off, the latest last. They go after the others, so that none blocks the rest. */
  const stalled = new Set<string>();

  async function plan(): Promise<Record<"unused" | "toUpload" | "toDownload", string[]>> {
    const used = photosInUse(records.store.getState());
    const here = new Set(used.size > 0 ? await photoStore.list() : []);
    const { photosOnServer, seen } = progress.getState();
    const there = new Set(photosOnServer);
    const onlyHere = [...used].filter((id) => here.has(id) && !there.has(id));
    const toUpload = onlyHere.filter((id) => !refused.has(id));
    counts.setState({ waiting: toUpload.length, refused: onlyHere.length - toUpload.length });
    return {
      unused: photosOnServer.filter((id) => !used.has(id)),
      toUpload,
      toDownload: [...used].filter((id) => !here.has(id) && missingAt.get(id) !== seen),
    };
  }

  async function discard(copy: CloudCopy, photoId: string, mediaId: string): Promise<void> {
    // Forgotten first: a photo that comes back must be sent again, even if the reply to this never arrives.
    await noteOnServer(copy, photoId, false);
    await copy.progress.save(progressAfter(copy, await copy.api.deleteMedia(callerOf(copy), mediaId)));
  }

  async function upload(copy: CloudCopy, photoId: string, mediaId: string): Promise<void> {
    const jpeg = await photoStore.read(photoId);
    if (!jpeg) return;
    try {
      const sealed = await copy.sealer.sealPhoto(photoId, jpeg);
      await noteOnServer(copy, photoId, true, await copy.api.putMedia(callerOf(copy), mediaId, sealed));
    } catch (error) {
      if (!isContentRefused(error)) throw error;
      refused.add(photoId);
    }
    counts.setState(({ waiting }) => ({ waiting: Math.max(0, waiting - 1) }));
  }

  async function download(copy: CloudCopy, photoId: string, mediaId: string): Promise<void> {
    const sealed = await copy.api.getMedia(callerOf(copy), mediaId);
    const jpeg = sealed && (await copy.sealer.openPhoto(photoId, sealed));
    if (jpeg) {
      await photoStore.write(photoId, jpeg);
      await noteOnServer(copy, photoId, true);
    } else missingAt.set(photoId, copy.progress.getState().seen);
  }

  return {
    ...counts,
    count: plan,
    forgetRefusals: () => refused.clear(),
    async transfer(copy, shouldYield) {
      const { unused, toUpload, toDownload } = await plan();
      const order = [...stalled];
      const jobs = [
        ...unused.map((photoId) => ({ photoId, run: discard })),
        ...toUpload.map((photoId) => ({ photoId, run: upload })),
        ...toDownload.map((photoId) => ({ photoId, run: download })),
      ].sort((a, b) => order.indexOf(a.photoId) - order.indexOf(b.photoId));
      for (const { photoId, run } of jobs) {
        if (shouldYield()) break;
        stalled.delete(photoId);
        await run(copy, photoId, await copy.sealer.mediaIdOf(photoId)).catch((error: unknown) => {
          stalled.add(photoId);
          throw error;
        });
      }
      if (jobs.length > 0) await plan();
    },
  };
}
