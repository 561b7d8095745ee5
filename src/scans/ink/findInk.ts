import { checkPieces, heightOf, quantile, widthOf } from "../page";
import { type Blob, blobsOf } from "./blobs";
import { type Edges, edgesOf, outlinesOf } from "./edges";
import { type Gray, scaled } from "./gray";
import { type Drawing, findDrawing } from "./rules";
import { straightened } from "./straighten";
import { type Strip, stripsOf } from "./strips";

/** Where a picture has text, found without reading it, so that text which can't be read is still accounted for. */
export type Ink = { gray: Gray; strips: Strip[]; drawing: Drawing; letterHeight: number };

type Survey = { gray: Gray; edges: Edges; outlines: Gray; blobs: Blob[]; letterHeight: number };

const LETTER_CONTRAST = 16;

/** Below this many pixels, letters run into each other and into the lines around them. */
const SMALL_LETTERS = 15;
const MOST_PIXELS_TO_DOUBLE = 4_000_000;

function letterHeightOf(blobs: readonly Blob[]): number {
  const heights = blobs.filter((blob) => blob.pixels.length >= 25).map(heightOf);
  return Math.max(
    6,
    quantile(
      heights.filter((height) => height >= 6),
      0.65,
    ),
  );
}

function survey(gray: Gray): Survey {
  const edges = edgesOf(gray);
  const outlines = outlinesOf(edges, LETTER_CONTRAST);
  const blobs = blobsOf(outlines);
  return { gray, edges, outlines, blobs, letterHeight: letterHeightOf(blobs) };
}

/** Parts what is drawn from the blobs that are left without it. */
function separate({ edges, outlines, blobs, letterHeight }: Survey): { drawing: Drawing; marks: Blob[] } {
  const drawing = findDrawing(edges, outlines, blobs, letterHeight);
  const data = outlines.data.slice();
  for (const { pixels } of blobs) for (const at of pixels) if (drawing.mask.data[at]) data[at] = 0;
  const isLetterSized = (blob: Blob): boolean =>
    heightOf(blob) <= 4 * letterHeight && Math.min(widthOf(blob), heightOf(blob)) > 2;
  return { drawing, marks: blobsOf({ ...outlines, data }).filter(isLetterSized) };
}

export function findInk(picture: Gray): Ink {
  let seen = survey(picture);
  if (seen.letterHeight < SMALL_LETTERS && picture.data.length <= MOST_PIXELS_TO_DOUBLE) {
    seen = survey(scaled(picture, 2));
  }
  const level = straightened(seen.gray, seen.blobs, seen.letterHeight);
  if (level) seen = survey(level);
  const { gray, letterHeight } = seen;
  const { drawing, marks } = separate(seen);
  const strips = stripsOf(marks, drawing.mask, letterHeight);
  checkPieces(strips.length);
  return { gray, strips, drawing, letterHeight };
}
