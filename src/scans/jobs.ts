import { createStore } from "zustand/vanilla";

import { PlayerError } from "@/lib/errors";
import type { Grid, Progress, Scanner, Watch } from "@/readers";

import { CANCELLED, type Outcome, type ScanRequest } from "./messages";

export type Job = ScanRequest & {
  id: number;
  report: (progress: Progress) => void;
  finish: (outcome: Outcome) => void;
};

/** The reads under way. `ScanHost` keeps an engine running for each, and for no longer. */
export const jobs = createStore<readonly Job[]>(() => []);

let lastId = 0;

function run(request: ScanRequest, { onProgress, signal }: Watch): Promise<Grid[]> {
  return new Promise((resolve, reject) => {
    const id = ++lastId;
    const cancel = (): void => finish({ refusal: CANCELLED });
    function finish(outcome: Outcome): void {
      signal?.removeEventListener("abort", cancel);
      jobs.setState((all) => all.filter((job) => job.id !== id), true);
      if ("grids" in outcome) resolve(outcome.grids);
      else reject(new PlayerError(outcome.refusal));
    }

    if (signal?.aborted) return cancel();
    signal?.addEventListener("abort", cancel);
    const report = (progress: Progress): void => onProgress?.(progress);
    jobs.setState((all) => [...all, { ...request, id, report, finish }], true);
  });
}

export const hostedScanner: Scanner = {
  readPdf: (bytes, watch) => run({ kind: "pdf", files: [bytes] }, watch),
  readPictures: (files, watch) => run({ kind: "pictures", files }, watch),
};
