import { PlayerError } from "@/lib/errors";

import type { Watch } from "./source";

const LONGEST_STRETCH_MS = 40;
const BATCH = 200;

/** Reports progress, lets the screen draw if it has waited, and rejects once the player has cancelled. */
export type Pace = (fraction: number) => Promise<void>;

/** The pace of one stage, which fills the progress bar from `from` to `to`. */
export function paceOf({ onProgress, signal }: Watch, label: string, from: number, to: number): Pace {
  let rested = -Infinity;
  return async (fraction) => {
    if (performance.now() - rested > LONGEST_STRETCH_MS) {
      onProgress?.({ fraction: from + (to - from) * fraction, label });
      await new Promise((resume) => setTimeout(resume, 0));
      rested = performance.now();
    }
    if (signal?.aborted) throw new PlayerError("The import was cancelled.");
  };
}

export async function eachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH) {
    await pace(start / items.length);
    items.slice(start, start + BATCH).forEach((item, offset) => visit(item, start + offset));
  }
}

/** The pace of one of several equal parts of a stage. */
export const partOf =
  (pace: Pace, index: number, count: number): Pace =>
  (fraction) =>
    pace((index + fraction) / count);
