import type { Proposal } from "@/imports";

import type { OpenedSource, OpenOptions, ReadingContext, SourceInput } from "./source";

export type { Cell, Grid } from "./grid";
export { LIMITS } from "./limits";
export type { OpenedSource, Progress, ReadingContext, Scanner, SourceInput, Watch } from "./source";

/** Reads a source, or rejects with a `PlayerError` that names the cause. The readers load on first use. */
export async function openSource(input: SourceInput, options: OpenOptions): Promise<OpenedSource> {
  const { open } = await import("./open");
  return open(input, options);
}

/** The player's games in an opened source. It is pure, and quick enough to run again after each answer. */
export const propose = (source: OpenedSource, context: ReadingContext): Proposal => source.propose(context);
