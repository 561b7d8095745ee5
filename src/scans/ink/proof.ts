import { type Box, heightOf, median, middleX, overlapX, overlapY, quantile, widthOf } from "../page";
import { blobsOf } from "./blobs";
import type { Ink } from "./findInk";
import { blank, type Gray, scaled } from "./gray";

/** A strip as black on white, whatever its colours were. */
export type Proof = {
  gray: Gray;
  /** Where its ink is in the picture. */
  box: Box;
  /** How light the ink is, and how far that is from the ground. */
  shade: number;
  contrast: number;
  /** How many separate shapes stand side by side in it. */
  shapes: number;
};

/** A pixel of a proof that is darker than these is solid ink, or at least holds the parts of a letter together. */
const [INKED, HAIRLINE] = [165, 215];

/** The lightness behind each column of a box, from the pixels just above and below it. */
function groundOf({ width, height, data }: Gray, drawn: Gray, box: Box): number[] {
  const reach = 2 * heightOf(box);
  const rows = [Math.max(0, box.top - 1), box.top, box.bottom - 1, Math.min(height - 1, box.bottom)];
  const levels: number[] = [];
  for (let centre = box.left; centre < box.right + reach; centre += reach) {
    const places: number[] = [];
    for (let x = Math.max(box.left, centre - reach); x < Math.min(box.right, centre + reach); x++) {
      for (const y of rows) places.push(y * width + x);
    }
    for (let y = box.top; y < box.bottom; y++) {
      if (centre - reach <= box.left) places.push(y * width + box.left - 1);
      if (centre + reach >= box.right) places.push(y * width + box.right);
    }
    const clear = places.filter((at) => !drawn.data[at]);
    levels.push(median((clear.length > 0 ? clear : places).map((at) => data[at]!)));
  }
  return Array.from({ length: widthOf(box) }, (_, x) => {
    const [before = 0, after = before] = levels.slice(Math.floor(x / reach));
    return before + ((after - before) * (x % reach)) / reach;
  });
}

/** How far each pixel is from the ground towards the ink, and whether that way is lighter (1) or darker (-1). */
function inkIn(
  { gray, drawing: { mask } }: Ink,
  box: Box,
  ground: number[],
): { ink: Float32Array; sign: number } {
  const width = widthOf(box);
  const ink = new Float32Array(width * heightOf(box));
  const placeOf = (to: number): number =>
    (box.top + Math.floor(to / width)) * gray.width + box.left + (to % width);
  let lean = 0;
  for (let to = 0; to < ink.length; to++) {
    const at = placeOf(to);
    ink[to] = gray.data[at]! - ground[to % width]!;
    if (!mask.data[at]) lean += ink[to]!;
  }
  const sign = Math.sign(lean);
  for (let to = 0; to < ink.length; to++) {
    // Of an underline, only what a descender runs down into is kept.
    ink[to] = Math.min(sign * ink[to]!, mask.data[placeOf(to)] ? (ink[to - width] ?? 0) : Infinity);
  }
  return { ink, sign };
}

/** The box, and the rule under it if it stands on one. */
function withUnderline({ width, data }: Gray, box: Box): Box {
  let { bottom } = box;
  while (bottom - box.bottom < heightOf(box) / 3 && data[bottom * width + Math.floor(middleX(box))]) bottom++;
  return { ...box, bottom };
}

/** The box without its blank rows, or an underline too short to have been taken for a rule. */
function trimmed({ left, top, right, bottom }: Box, { width, height, data }: Gray): Box {
  const rows = Array.from({ length: height }, (_, y) => y).filter((y) => {
    const inked = data.subarray(y * width, (y + 1) * width).filter((level) => level < INKED).length;
    return inked > 0 && !(inked > 0.93 * (width - 2) && y > 0.75 * height && width > 1.5 * height);
  });
  return {
    left,
    right,
    top: top + (rows[0] ?? 0),
    bottom: rows.length > 0 ? top + rows.at(-1)! + 1 : bottom,
  };
}

/** The dot of an i and the halves of a colon lie over one another, and count once. */
function countShapes(gray: Gray): number {
  const sheet = onMargin(gray, 1);
  const blobs = blobsOf({ ...sheet, data: sheet.data.map((level) => (level < HAIRLINE ? 1 : 0)) })
    .filter((blob) => blob.pixels.length > 2)
    .sort((a, b) => a.left - b.left);
  const isOver = (a: Box, b: Box): boolean =>
    overlapX(a, b) > 0 && (overlapY(a, b) <= 0 || overlapX(a, b) > 0.6 * widthOf(b));
  return blobs.filter((blob, index) => index === 0 || !isOver(blobs[index - 1]!, blob)).length;
}

function onMargin({ width, height, data }: Gray, margin: number, copies: number = 1): Gray {
  const advance = width + Math.floor(margin / 2);
  const sheet = blank(width + (copies - 1) * advance + 2 * margin, height + 2 * margin);
  sheet.data.fill(255);
  for (let y = 0; y < height; y++) {
    for (let copy = 0; copy < copies; copy++) {
      sheet.data.set(
        data.subarray(y * width, (y + 1) * width),
        (y + margin) * sheet.width + margin + copy * advance,
      );
    }
  }
  return sheet;
}

export function proofOf(found: Ink, strip: Box): Proof {
  const ground = groundOf(found.gray, found.drawing.mask, strip);
  const box = withUnderline(found.drawing.mask, strip);
  const [width, height] = [widthOf(box), heightOf(box)];
  const { ink, sign } = inkIn(found, box, ground);
  const peaks = new Float32Array(width);
  for (let at = 0; at < ink.length; at++) peaks[at % width] = Math.max(peaks[at % width]!, ink[at]!);
  const strongest = quantile(peaks, 0.95);

  const gray = blank(width, height);

  for (let x = 0; x < width; x++) {
    // A gray word beside a black one gets full contrast too.
    const full = Math.max(1, 0.4 * strongest, ...peaks.subarray(Math.max(0, x - height), x + height));
    for (let y = 0; y < height; y++) {
      const cover = ink[y * width + x]! / full;
      gray.data[y * width + x] = 255 * (1 - (cover - 0.08) / 0.87);
    }
  }

  return {
    gray,
    box: trimmed(box, gray),
    shade: median(ground) + sign * strongest,
    contrast: strongest,
    shapes: countShapes(gray),
  };
}

/** Copies of the proof with its ink this many pixels high and `stretch` times as wide, on a white margin. */
export function printed({ gray, box }: Proof, height: number, stretch: number, copies: number): Gray {
  const scale = height / Math.max(heightOf(box), gray.height / 2);
  return onMargin(scaled(gray, scale * stretch, scale), Math.round(height / 3), copies);
}
