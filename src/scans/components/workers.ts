import type { Progress } from "@/readers";

import { type Outcome, progressOf, type ScanRequest, type WorkerMessage } from "../messages";

/** Set by public/scanner.js. */
declare const laceupScannerUrl: string;

let loading: Promise<unknown> | undefined;

/** A page opened from a file can't fetch or start a worker from another, but it can always run a script. */
const load = (): Promise<unknown> =>
  (loading ??= new Promise((onload, onerror) => {
    const src = `${(process.env.EXPO_BASE_URL ?? "").replace(/\/$/, "")}/scanner.js`;
    document.head.append(Object.assign(document.createElement("script"), { src, onload, onerror }));
  }).catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));

type Report = (progress: Progress) => unknown;

function runWorker(request: ScanRequest, onProgress: Report, signal: AbortSignal): Promise<Outcome> {
  const worker = new Worker(laceupScannerUrl);
  signal.addEventListener("abort", () => worker.terminate());
  const { port1, port2 } = new MessageChannel();
  worker.postMessage(request, [port2, ...request.files.map((file) => file.buffer)]);
  return new Promise((resolve, reject) => {
    worker.onerror = reject;
    port1.onmessage = ({ data }: MessageEvent<WorkerMessage>) =>
      "progress" in data ? onProgress(data.progress) : resolve(data);
  });
}

/** Reads in web workers, two of them for several pictures. Aborting the signal ends them and frees their memory. */
export async function readInWorkers(
  request: ScanRequest,
  onProgress: Report,
  signal: AbortSignal,
): Promise<Outcome> {
  await load();
  signal.throwIfAborted();
  const { kind, files } = request;
  if (files.length < 2) return runWorker(request, onProgress, signal);

  const middle = Math.ceil(files.length / 2);
  const done = [0, 0];
  const halves = [files.slice(0, middle), files.slice(middle)].map((half, index) => {
    const report: Report = ({ fraction }) => {
      done[index] = fraction * half.length;
      onProgress(progressOf("picture", done[0]! + done[1]!, files.length));
    };
    return runWorker({ kind, files: half }, report, signal);
  });
  const first = await Promise.race(halves);
  const outcomes = "refusal" in first ? [first] : await Promise.all(halves);
  const refused = outcomes.find((outcome) => "refusal" in outcome);
  return refused ?? { grids: outcomes.flatMap((outcome) => ("grids" in outcome ? outcome.grids : [])) };
}
