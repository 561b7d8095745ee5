import type { Progress } from "@/readers";

import type { Outcome, ScanRequest, WorkerMessage } from "../messages";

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

/** Reads in a web worker of its own. Aborting the signal ends the worker at once and frees its memory. */
export async function runWorker(
  request: Promise<ScanRequest>,
  onProgress: (progress: Progress) => unknown,
  signal: AbortSignal,
): Promise<Outcome> {
  const [message] = await Promise.all([request, load()]);
  signal.throwIfAborted();
  const worker = new Worker(laceupScannerUrl);
  signal.addEventListener("abort", () => worker.terminate());
  const { port1, port2 } = new MessageChannel();
  worker.postMessage(message, [port2, ...message.files.map((file) => file.buffer)]);
  return new Promise((resolve, reject) => {
    worker.onerror = reject;
    port1.onmessage = ({ data }: MessageEvent<WorkerMessage>) =>
      "progress" in data ? onProgress(data.progress) : resolve(data);
  });
}
