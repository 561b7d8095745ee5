import type { PickedFile } from "@/lib/files";
import { onePassAtATime, type Reconciler } from "@/lib/tasks";
import type { Core, Tables } from "@/records";

export type PictureRequest = {
  most: number;
  /** Asks for new JPEGs no larger than this, which keep nothing but the pixels: no place, time or camera. */
  shrink?: { longestSide: number; quality: number };
};

export type HighlightServices = {
  /** Opens the system's photo picker. The list is empty when the player backs out. */
  pickPictures: (request: PictureRequest) => Promise<PickedFile[] | "denied">;
};

export type Photos = Reconciler &
  HighlightServices & {
    /** Lets the player pick a photo and copies it into the photo store. Null when they back out. */
    addPhoto: () => Promise<{ photoId: string } | "denied" | null>;
  };

const HIGHLIGHT_PHOTO: PictureRequest = { most: 1, shrink: { longestSide: 1600, quality: 0.8 } };

/**
 * A photo that no highlight names may still be wanted by an Undo, an open form, a restore or a sync. None of
 * those outlives the app, so only what an earlier run left behind is removed: never a photo that was named in
 * this run, and nothing at all once this run has written one.
 */
export function createPhotos(
  { records, photoStore, newId }: Core,
  { pickPictures }: HighlightServices,
): Photos {
  const named = new Set<string | null>();

  function noteNamed({ highlight }: Tables): void {
    for (const { photoId } of highlight.values()) named.add(photoId);
  }

  const hasWritten = (): boolean => photoStore.arrivals.getState() > 0;
  let swept = false;

  async function sweep(): Promise<void> {
    if (swept || hasWritten()) return;
    for (const photoId of await photoStore.list())
      if (!named.has(photoId) && !hasWritten()) await photoStore.remove(photoId);
    swept = true;
  }

  noteNamed(records.store.getState());
  return {
    pickPictures,
    watch: () =>
      records.store.subscribe((tables, before) => {
        if (tables.highlight !== before.highlight) noteNamed(tables);
      }),
    reconcile: onePassAtATime(() => sweep().catch(() => undefined)),
    async addPhoto() {
      const picked = await pickPictures(HIGHLIGHT_PHOTO);
      if (picked === "denied") return picked;
      if (!picked[0]) return null;
      const photoId = newId();
      await photoStore.write(photoId, await picked[0].read());
      return { photoId };
    },
  };
}
