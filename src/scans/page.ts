import { PlayerError } from "@/lib/errors";

export type Box = { left: number; top: number; right: number; bottom: number };

/** A run of text. Its box runs from the top of its capitals to its baseline, whatever letters it has. */
export type Piece = Box & {
  text: string;
  /** From 0 to 1, for text read from pixels. */
  confidence?: number;
  /** A PDF's name for the typeface. */
  font?: string;
  /** How light a picture's ink is, from 0 to 255. */
  shade?: number;
};

/** The most confidence that a doubted reading is given. */
export const DOUBTED = 0.5;

/** Positioned text, with y growing downwards. */
export type Page = {
  width: number;
  pieces: Piece[];
  /** Ruled lines and the edges of shaded areas. */
  rules: Box[];
  /** Where a picture's view of a longer page ends. Absent for a PDF's own text. */
  view?: { top: number; bottom: number };
};

const MOST_PIECES = 5_000;

/** Keeps a photo of gravel, or a page of specks, from being read for minutes. */
export function checkPieces(count: number): void {
  if (count > MOST_PIECES) {
    throw new PlayerError(
      `A page is over the limit of ${MOST_PIECES.toLocaleString("en-US")} pieces of text. Crop it to the schedule.`,
    );
  }
}

/** The height of a capital, as a share of the font size. */
export const CAP_HEIGHT = 0.72;

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const middleX = (box: Box): number => (box.left + box.right) / 2;
export const middleY = (box: Box): number => (box.top + box.bottom) / 2;
export const emOf = (piece: Piece): number => heightOf(piece) / CAP_HEIGHT;

/** How far two boxes overlap across or down. A gap between them is negative. */
export const overlapX = (a: Box, b: Box): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const overlapY = (a: Box, b: Box): number => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
export const intersects = (a: Box, b: Box): boolean => overlapX(a, b) > 0 && overlapY(a, b) > 0;

export const around = (boxes: readonly Box[]): Box =>
  boxes.reduce(
    (all, box) => ({
      left: Math.min(all.left, box.left),
      top: Math.min(all.top, box.top),
      right: Math.max(all.right, box.right),
      bottom: Math.max(all.bottom, box.bottom),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );

/** The value that this share of the values lie below, or 0 when there are none. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);
