import type { Grid, Progress } from "@/readers";

/** One PDF, or one or more pictures. */
export type ScanRequest = { kind: "pdf" | "pictures"; files: Uint8Array[] };

/** How a read ended. A refusal is in the player's words. */
export type Outcome = { grids: Grid[] } | { refusal: string };

export type WorkerMessage = Outcome | { progress: Progress };

export const READER_STOPPED = "The reader stopped before it was done. Try fewer pages or pictures at a time.";
export const CANCELLED = "The import was cancelled.";
