import { type Gray, grayOf } from "../ink/gray";

export type Decoded = CanvasImageSource & { width: number; height: number; close?: () => void };

/** All that the engine needs from where it runs: a web worker, or Node. */
export type Platform = {
  createCanvas: (width: number, height: number) => OffscreenCanvas;
  /** Turns the picture as its EXIF data says. */
  decodePicture: (bytes: Uint8Array) => Promise<Decoded>;
  /** One of the files that ship with the app, by its name in files.json. */
  loadFile: (name: string) => Promise<Uint8Array<ArrayBuffer>>;
};

/** What `draw` puts on a white sheet of this size. */
export async function drawn(
  { createCanvas }: Platform,
  size: { width: number; height: number },
  draw: (context: OffscreenCanvasRenderingContext2D) => unknown,
): Promise<Gray> {
  const canvas = createCanvas(Math.ceil(size.width), Math.ceil(size.height));
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("There is no 2D canvas");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  await draw(context);
  const gray = grayOf(context.getImageData(0, 0, canvas.width, canvas.height));
  // WebKit caps the memory of all canvases together, and is slow to collect them.
  canvas.width = canvas.height = 1;
  return gray;
}
