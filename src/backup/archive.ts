import { strToU8, unzipSync, zipSync } from "fflate";

import { PlayerError } from "@/lib/errors";

import { NOT_A_BACKUP } from "./format";
import { refuseOver } from "./limits";

export type Photos = Map<string, Uint8Array>;

const RECORDS_FILE = "laceup.json";
// A backup that was unpacked and zipped again has its files inside a folder.
const RECORDS_PATH = /(?:^|\/)laceup\.json$/;
const PHOTO_PATH = /(?:^|\/)photos\/([0-9a-f-]{36})\.jpg$/i;

/** Nothing is compressed, since the photos are already. */
export function pack(json: string, photos: Photos): Uint8Array {
  const pictures = Object.fromEntries([...photos].map(([id, jpeg]) => [`photos/${id}.jpg`, jpeg]));
  return zipSync({ [RECORDS_FILE]: strToU8(json), ...pictures }, { level: 0 });
}

function entriesOf(zip: Uint8Array): [path: string, bytes: Uint8Array][] {
  let unpacked = 0;
  function filter({
    name,
    size,
    originalSize,
  }: {
    name: string;
    size: number;
    originalSize: number;
  }): boolean {
    refuseOver("withPhotos", (unpacked += Math.max(size, originalSize)));
    return RECORDS_PATH.test(name) || PHOTO_PATH.test(name);
  }
  try {
    return Object.entries(unzipSync(zip, { filter }));
  } catch (cause) {
    throw cause instanceof PlayerError
      ? cause
      : new PlayerError("That .zip file is cut short or damaged.", { cause });
  }
}

export function unpack(zip: Uint8Array): { json: Uint8Array; photos: Photos } {
  const entries = entriesOf(zip);
  const [, json] = entries.find(([path]) => RECORDS_PATH.test(path)) ?? [];
  if (!json) throw new PlayerError(NOT_A_BACKUP);
  const photos: Photos = new Map();
  for (const [path, jpeg] of entries) {
    const [, id] = PHOTO_PATH.exec(path) ?? [];
    if (id) photos.set(id, jpeg);
  }
  return { json, photos };
}
