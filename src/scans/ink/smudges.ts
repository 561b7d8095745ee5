import { type Box, heightOf, middleY, widthOf } from "../page";
import { type Blob, blobsOf } from "./blobs";
import { edgesOf } from "./edges";
import { type Gray, scaled } from "./gray";

/** The height of a letter, in pixels, when the picture is seen from afar. */
const LETTER = 5;
const FAINTEST = 5;

/** Darker or lighter along its middle than both above and below, which the shadow of a card is not. */
function isRidge({ width, data }: Gray, blob: Blob): boolean {
  const rows = Array.from({ length: heightOf(blob) }, (_, index) => {
    const start = (blob.top + index) * width;
    return (
      data.subarray(start + blob.left, start + blob.right).reduce((sum, level) => sum + level, 0) /
      widthOf(blob)
    );
  });
  const ends = [rows[0]!, rows.at(-1)!];
  return (
    Math.max(Math.min(...ends) - Math.min(...rows), Math.max(...rows) - Math.max(...ends)) >= 2 * FAINTEST
  );
}

/** Blurred text has no sharp edges, but from far enough away it looks like any other word. */
export function smudgesIn(gray: Gray, letterHeight: number, known: readonly Box[]): Box[] {
  const shrink = letterHeight / LETTER;
  const distant = scaled(gray, 1 / shrink);
  const { width } = distant;
  const { across, down, noise } = edgesOf(distant);
  const floor = Math.max(FAINTEST, Math.min(3 * noise, 3 * FAINTEST));
  const data = across.data.map((edge, at) => (Math.max(edge, down.data[at]!) >= floor ? 1 : 0));
  for (const box of known) {
    const left = Math.max(0, Math.floor(box.left / shrink) - 2);
    const right = Math.min(width, Math.ceil(box.right / shrink) + 2);
    for (let y = Math.max(0, Math.floor(box.top / shrink) - 1); y < box.bottom / shrink + 1; y++) {
      data.fill(0, y * width + left, y * width + right);
    }
  }
  return blobsOf({ ...distant, data })
    .filter((blob) => heightOf(blob) >= LETTER && heightOf(blob) <= 5 * LETTER && widthOf(blob) >= 2 * LETTER)
    .filter((blob) => blob.pixels.length >= 0.45 * widthOf(blob) * heightOf(blob) && isRidge(distant, blob))
    .map((blob) => ({
      left: (blob.left + 2) * shrink,
      right: (blob.right - 2) * shrink,
      top: middleY(blob) * shrink - letterHeight / 2,
      bottom: middleY(blob) * shrink + letterHeight / 2,
    }));
}
