import type { SharedFile } from "@/lib/files";
import { dayAt } from "@/lib/time";
import type { Core, Tables } from "@/records";

import type { Photos } from "./archive";
import { writeBackup } from "./format";
import { writeGamesSheet } from "./gamesSheet";
import { refuseOver } from "./limits";

const nameFor = ({ clock }: Core, what: string, extension: string): string =>
  `laceup-${what}-${dayAt(clock.now(), clock.region().zone)}.${extension}`;

export const photoIdsIn = (tables: Tables): string[] =>
  [...tables.highlight.values()].flatMap(({ photoId }) => photoId ?? []);

export async function gamesSheetFile(core: Core): Promise<SharedFile> {
  const content = await writeGamesSheet(core.records.store.getState(), core.clock.now());
  return { name: nameFor(core, "games", "csv"), mimeType: "text/csv", content };
}

/** The JSON alone, or zipped with the highlight photos. */
export async function backupFile(core: Core, withPhotos: boolean): Promise<SharedFile> {
  const tables = core.records.store.getState();
  const json = writeBackup(tables, core.settings.store.getState(), core.clock.now());
  if (!withPhotos)
    return { name: nameFor(core, "backup", "json"), mimeType: "application/json", content: json };

  const photos: Photos = new Map();
  let size = json.length;
  for (const id of photoIdsIn(tables)) {
    const jpeg = await core.photoStore.read(id);
    if (jpeg) photos.set(id, jpeg);
    refuseOver("withPhotos", (size += jpeg?.length ?? 0));
  }
  const { pack } = await import("./archive");
  return { name: nameFor(core, "backup", "zip"), mimeType: "application/zip", content: pack(json, photos) };
}
