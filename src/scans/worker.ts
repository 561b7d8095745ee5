import { fromBase64 } from "@exodus/bytes/base64.js";

import { messageFor } from "@/lib/errors";
import type { Watch } from "@/readers";

import { createScanner } from "./engine/scanner";
import { READER_STOPPED, type ScanRequest, type WorkerMessage } from "./messages";

/** The files of engine/files.json in base64. scripts/buildScanner.js bundles them with this entry. */
declare const PACKED_FILES: Record<string, string>;

const scanner = createScanner({
  createCanvas: (width, height) => new OffscreenCanvas(width, height),
  decodePicture: (bytes) => createImageBitmap(new Blob([bytes as BlobPart])),
  async loadFile(name) {
    const packed = PACKED_FILES[name];
    if (!packed) throw new Error(`${name} does not ship with the app`);
    return fromBase64(packed);
  },
});

// Answers go through a port, since pdf.js posts messages of its own from any worker that it finds itself in.
addEventListener("message", async ({ data: { kind, files }, ports: [port] }: MessageEvent<ScanRequest>) => {
  const post = (message: WorkerMessage): void => port?.postMessage(message);
  const watch: Watch = { onProgress: (progress) => post({ progress }) };
  try {
    post({
      grids: await (kind === "pdf" ? scanner.readPdf(files[0]!, watch) : scanner.readPictures(files, watch)),
    });
  } catch (error) {
    post({ refusal: messageFor(error, READER_STOPPED) });
  }
});
