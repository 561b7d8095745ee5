import { readFile } from "node:fs/promises";

import { createCanvas, loadImage } from "@napi-rs/canvas";

import { createScanner, SCANNER_FILES } from "@/scans";

/** The app's PDF and picture reader, on Node's canvas and with its files read from their packages. */
export const scanner = createScanner({
  createCanvas: (width, height) => createCanvas(width, height) as unknown as OffscreenCanvas,
  decodePicture: async (bytes) => (await loadImage(bytes)) as unknown as ImageBitmap,
  loadFile: async (name) =>
    new Uint8Array(await readFile(require.resolve(SCANNER_FILES[name as keyof typeof SCANNER_FILES]))),
});
