import type { Proposal } from "@/imports";
import { PlayerError } from "@/lib/errors";

import type { OpenedSource, OpenOptions, ReadingContext, SourceInput } from "./source";

export type { Cell, Grid } from "./grid";
export { LIMITS } from "./limits";
export type { OpenedSource, Progress, ReadingContext, Scanner, SourceInput, Watch } from "./source";

export async function openSource(_input: SourceInput, _options: OpenOptions): Promise<OpenedSource> {
  throw new PlayerError("Laceup can't open this kind of file.");
}

export function propose({ sourceType, origin }: OpenedSource, { listedAs }: ReadingContext): Proposal {
  return { sourceType, origin, listedAs, games: [], questions: [], notices: [] };
}
