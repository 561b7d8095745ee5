import type { PickedFile } from "@/lib/files";
import { type Core, keyOf, supersedes, type Version } from "@/records";

import type { Photos } from "./archive";
import { photoIdsIn } from "./exports";
import { type Backup, readBackup } from "./format";
import { refuseOver } from "./limits";

export type RestorePlan = {
  backup: Backup;
  /** Its photos that this device lacks. */
  photos: Photos;
  /** Records that this device lacks, or has an older version of. */
  news: Version[];
  /** Records that were deleted since, stamped after their deletion so that they win on every device. */
  deletedSince: Version[];
};

const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** Reads a backup and compares it with this device. Nothing is changed. */
export async function planRestore(
  { records, photoStore, clock }: Core,
  file: PickedFile,
): Promise<RestorePlan> {
  refuseOver(/\.zip$/i.test(file.name) ? "withPhotos" : "records", file.size);
  const bytes = await file.read();
  const { json, photos } = isZip(bytes)
    ? (await import("./archive")).unpack(bytes)
    : { json: bytes, photos: new Map() };
  refuseOver("records", json.length);
  const { legacyHookDecode } = await import("@exodus/bytes/encoding-lite.js");
  const backup = readBackup(legacyHookDecode(json));

  for (const id of await photoStore.list()) photos.delete(id);
  const held = new Map((await records.versions(backup.versions)).map((version) => [keyOf(version), version]));
  const plan: RestorePlan = { backup, photos, news: [], deletedSince: [] };
  for (const version of backup.versions) {
    const current = held.get(keyOf(version));
    if (supersedes(version, current)) plan.news.push(version);
    else if (current?.data === null)
      plan.deletedSince.push({ ...version, updatedAt: Math.max(clock.now(), current.updatedAt + 1) });
  }
  return plan;
}

/** Merges a backup in. Whatever is newer on this device stays, and nothing is removed. */
export async function restore(
  { records, settings, photoStore }: Core,
  plan: RestorePlan,
  bringBack: boolean,
): Promise<void> {
  await records.merge(bringBack ? [...plan.news, ...plan.deletedSince] : plan.news, false);
  for (const id of photoIdsIn(records.store.getState())) {
    const jpeg = plan.photos.get(id);
    if (jpeg) await photoStore.write(id, jpeg);
  }
  const timing = plan.backup.settings;
  if (timing.timingUpdatedAt > settings.store.getState().timingUpdatedAt) await settings.change(timing);
}
