import { createStore } from "zustand/vanilla";

import type { ReadableStore } from "./records";

/** Highlight photos as JPEG files in the app's own storage, by id. Their paths never leave the device. */
export type PhotoStore = {
  write: (photoId: string, jpeg: Uint8Array) => Promise<void>;
  /** Null when the photo is not on this device. */
  read: (photoId: string) => Promise<Uint8Array | null>;
  /** An address that an image view can show, or null when the photo is not on this device. */
  uriOf: (photoId: string) => Promise<string | null>;
  list: () => Promise<string[]>;
  remove: (photoId: string) => Promise<void>;
};

/** `arrivals` counts the writes, so that a screen can show a photo as soon as sync or a restore has brought it. */
export type WatchedPhotoStore = PhotoStore & { arrivals: ReadableStore<number> };

export function watchPhotos(photoStore: PhotoStore): WatchedPhotoStore {
  const arrivals = createStore(() => 0);
  return {
    ...photoStore,
    arrivals,
    async write(photoId, jpeg) {
      await photoStore.write(photoId, jpeg);
      arrivals.setState((count) => count + 1);
    },
  };
}
