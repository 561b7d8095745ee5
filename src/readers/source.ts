import type { Answers, Proposal } from "@/imports";
import type { PickedFile } from "@/lib/files";
import type { Day, Moment } from "@/lib/time";

import type { Grid } from "./grid";

/** `fraction` runs from 0 to 1, and `label` is for the player: "Reading page 2 of 6". */
export type Progress = { fraction: number; label: string };

export type Watch = { onProgress?: (progress: Progress) => void; signal?: AbortSignal };

/** Turns PDFs and pictures into grids, in reading order. It rejects with a `PlayerError` that names the cause. */
export type Scanner = {
  readPdf: (bytes: Uint8Array, watch: Watch) => Promise<Grid[]>;
  readPictures: (pictures: Uint8Array[], watch: Watch) => Promise<Grid[]>;
};

export type SourceInput =
  /** One file of any kind, or several pictures. */
  | { kind: "files"; files: PickedFile[] }
  | { kind: "text"; text: string }
  /** What an address gave: a page's HTML, or the bytes of a page, calendar, sheet, PDF or picture. */
  | {
      kind: "page";
      address: string;
      content: string | Uint8Array;
      /** The one that the server named. */
      charset?: string;
    };

export type OpenOptions = Watch & { scanner: Scanner | null };

/** A source whose games have been found, for every team in it. */
export type OpenedSource = Pick<Proposal, "sourceType" | "origin"> & {
  name: string;
  propose: (context: ReadingContext) => Proposal;
};

export type ReadingContext = {
  teamName: string;
  /** What an earlier import called the team. */
  listedAs: string | null;
  seasons: readonly { startDate: Day; endDate: Day | null }[];
  moment: Moment;
  answers: Answers;
};
