import type { Grid, Progress } from "@/readers";

/** One PDF, or one or more pictures. */
export type ScanRequest = { kind: "pdf" | "pictures"; files: Uint8Array[] };

/** How a read ended. A refusal is in the player's words. */
export type Outcome = { grids: Grid[] } | { refusal: string };

export type WorkerMessage = Outcome | { progress: Progress };

/** `done` counts pages or pictures, and the share of the one in hand. */
export function progressOf(noun: "page" | "picture", done: number, count: number): Progress {
  const which = count === 1 ? `the ${noun}` : `${noun} ${Math.min(count, Math.floor(done) + 1)} of ${count}`;
  return { fraction: done / count, label: `Reading ${which}` };
}

export const READER_STOPPED = "The reader stopped before it was done. Try fewer pages or pictures at a time.";
export const CANCELLED = "The import was cancelled.";
