import { readFile as readBytes, stat } from "node:fs/promises";
import { basename } from "node:path";

import type { Proposal } from "@/imports";
import { PlayerError } from "@/lib/errors";
import type { Moment } from "@/lib/time";
import { openSource, propose } from "@/readers";

import { scanner } from "./scanner";

export async function readFile(path: string, moment: Moment, teamName: string | null): Promise<Proposal> {
  const { size } = await stat(path).catch(() => {
    throw new PlayerError(`There is no file at ${path}.`);
  });
  const file = {
    name: basename(path),
    mimeType: null,
    size,
    read: async () => new Uint8Array(await readBytes(path)),
  };
  const source = await openSource({ kind: "files", files: [file] }, { scanner });
  return propose(source, { teamName: teamName ?? "", listedAs: null, seasons: [], moment, answers: {} });
}
