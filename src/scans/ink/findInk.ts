import { type Box, heightOf, intersects, quantile, widthOf } from "../page";
import { type Blob, blobsOf } from "./blobs";
import { type Edges, edgesOf, outlinesOf } from "./edges";
import { type Gray, scaled } from "./gray";
import { type Drawing, findDrawing } from "./rules";
import { straightened } from "./straighten";
import { type Strip, stripsOf } from "./strips";

/** Where a picture has text, found without reading it, so that text which can't be read is still accounted for. */
export type Ink = { gray: Gray; strips: Strip[]; smudges: Box[]; drawing: Drawing; letterHeight: number };

type Survey = { gray: Gray; edges: Edges; outlines: Gray; blobs: Blob[]; letterHeight: number };

const LETTER_CONTRAST = 16;
const SMUDGE_CONTRAST = 5;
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

function survey(gray: Gray, contrast: number): Survey {
  const edges = edgesOf(gray);
  const outlines = outlinesOf(edges, contrast);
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

/** Blurred text has no sharp edges, but from far enough away it looks like any other word. */
function smudgesIn({ gray, letterHeight }: Survey, known: readonly Box[]): Box[] {
  const shrink = letterHeight / 5;
  const distant = survey(scaled(gray, 1 / shrink), SMUDGE_CONTRAST);
  return distant.blobs
    .concat(separate({ ...distant, letterHeight: 15 }).marks)
    .filter((blob) => blob.pixels.length >= 0.55 * widthOf(blob) * heightOf(blob))
    .filter((blob) => heightOf(blob) >= 6 && heightOf(blob) <= 16 && widthOf(blob) >= 1.3 * heightOf(blob))
    .map(({ left, top, right, bottom }) => ({
      left: (left + 2) * shrink,
      right: (right - 2) * shrink,
      top: ((top + bottom) * shrink - letterHeight) / 2,
      bottom: ((top + bottom) * shrink + letterHeight) / 2,
    }))
    .filter((box, index, all) => ![...known, ...all.slice(0, index)].some((other) => intersects(box, other)));
}

export function findInk(picture: Gray): Ink {
  let seen = survey(picture, LETTER_CONTRAST);
  if (seen.letterHeight < SMALL_LETTERS && picture.data.length <= MOST_PIXELS_TO_DOUBLE) {
    seen = survey(scaled(picture, 2), LETTER_CONTRAST);
  }
  const level = straightened(seen.gray, seen.blobs, seen.letterHeight);
  if (level) seen = survey(level, LETTER_CONTRAST);
  const { gray, letterHeight } = seen;
  const { drawing, marks } = separate(seen);
  const strips = stripsOf(marks, drawing.mask, letterHeight);
  return { gray, strips, smudges: smudgesIn(seen, strips), drawing, letterHeight };
}
