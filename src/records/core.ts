import { parse, v5 as uuidFromName } from "uuid";

import type { Clock } from "@/lib/time";

import type { Database } from "./database";
import { type PhotoStore, type WatchedPhotoStore, watchPhotos } from "./photos";
import { openRecords, type Records } from "./records";
import { type KeyValueStorage, openSettings, type SettingsStore } from "./settings";

export type CoreServices = {
  openDatabase: () => Promise<Database>;
  storage: KeyValueStorage;
  photoStore: PhotoStore;
  clock: Clock;
  /** A random UUID. */
  newId: () => string;
};

/** What every command and reconciler works with. One exists only once storage has loaded. */
export type Core = Omit<CoreServices, "openDatabase"> & {
  records: Records;
  settings: SettingsStore;
  photoStore: WatchedPhotoStore;
};

export async function openCore({
  openDatabase,
  storage,
  photoStore,
  clock,
  newId,
}: CoreServices): Promise<Core> {
  const [records, settings] = await Promise.all([
    openDatabase().then((database) => openRecords(database, clock)),
    openSettings(storage, clock),
  ]);
  return { records, settings, storage, photoStore: watchPhotos(photoStore), clock, newId };
}

const ID_NAMESPACE = parse("6f1c5a0e-3b7d-4c59-9a42-8d2e7b10c4f3");

/** A UUID that every device derives alike, so that the same thing made on two of them is one record. */
export const stableId = (...parts: (string | number)[]): string =>
  uuidFromName(JSON.stringify(parts), ID_NAMESPACE);
