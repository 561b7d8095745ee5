import { groupBy } from "@/lib/lists";

import { heightOf, widthOf } from "../page";
import type { Blob } from "./blobs";
import { blank, type Gray } from "./gray";

/** Lines that should be parallel, as a tilted camera sees them: the one `offset` from the middle has `slope + fan * offset`. */
type Lean = { slope: number; fan: number };

/** Measured from the picture's middle, along the lines and across them. */
type Points = { along: number[]; across: number[]; span: number; binSize: number };

const LEVEL: Lean = { slope: 0, fan: 0 };
const MOST_POINTS = 20_000;

/** How well the points pile up when they are slid along the lines. */
function sharpness({ along, across, span, binSize }: Points, { slope, fan }: Lean): number {
  const bins = new Float32Array(Math.ceil((2 * span) / binSize));
  for (let index = 0; index < along.length; index++) {
    const offset = (across[index]! - slope * along[index]!) / (1 + fan * along[index]!);
    const place = (offset + span) / binSize;
    const bin = Math.floor(place);
    if (bin < 0 || bin + 1 >= bins.length) continue;
    bins[bin]! += bin + 1 - place;
    bins[bin + 1]! += place - bin;
  }
  let total = 0;
  for (let bin = 2; bin < bins.length; bin++) total += (bins[bin]! - bins[bin - 2]!) ** 2;
  return total;
}

/** The sharpest lean near `start`, or `start` itself when none is plainly sharper. */
function bestLean(points: Points, start: Lean, slopeSteps: number): Lean {
  const plain = sharpness(points, start);
  let [best, most] = [start, plain];
  const search = (step: number, slopes: number, fans: number): void => {
    const centre = best;
    for (let slope = -slopes; slope <= slopes; slope++) {
      for (let fan = -fans; fan <= fans; fan++) {
        const lean = { slope: centre.slope + slope * step, fan: centre.fan + (3 * fan * step) / points.span };
        const score = sharpness(points, lean);
        if (score > most) [best, most] = [lean, score];
      }
    }
  };
  search(0.008, slopeSteps, 0);
  search(0.008, 5, 7);
  for (const step of [0.003, 0.001]) search(step, 2, 2);
  return most > 1.15 * plain ? best : start;
}

/** A real tilt shows within each narrow band. One that only lines up the unlike parts of a card does not. */
function holdsLocally(points: Points, lean: Lean, bandWidth: number): boolean {
  const { along, across } = points;
  let gain = 0;
  for (const indexes of groupBy(along.keys(), (index) => Math.floor(along[index]! / bandWidth)).values()) {
    const band = {
      ...points,
      along: indexes.map((index) => along[index]!),
      across: indexes.map((index) => across[index]!),
    };
    gain += sharpness(band, lean) - sharpness(band, LEVEL);
  }
  return gain > 0;
}

function warped({ width, height, data }: Gray, rows: Lean, columns: Lean): Gray {
  const result = blank(
    Math.round(width + Math.abs(columns.slope) * height),
    Math.round(height + Math.abs(rows.slope) * width),
  );
  for (let row = 0, to = 0; row < result.height; row++) {
    const v = row - result.height / 2;
    const rowSlope = rows.slope + rows.fan * v;
    for (let column = 0; column < result.width; column++, to++) {
      const u = column - result.width / 2;
      const columnSlope = columns.slope + columns.fan * u;
      const fromMiddle = (u + columnSlope * v) / (1 - columnSlope * rowSlope);
      const x = Math.max(0, Math.min(width - 1.001, fromMiddle + width / 2));
      const y = Math.max(0, Math.min(height - 1.001, v + rowSlope * fromMiddle + height / 2));
      const at = Math.floor(y) * width + Math.floor(x);
      const part = x - Math.floor(x);
      const upper = data[at]! + part * (data[at + 1]! - data[at]!);
      const lower = data[at + width]! + part * (data[at + width + 1]! - data[at + width]!);
      result.data[to] = upper + (y - Math.floor(y)) * (lower - upper);
    }
  }
  return result;
}

/** Undoes the tilt and perspective of a photo or scan, up to about 15°. Null when its lines are level already. */
export function straightened(gray: Gray, blobs: readonly Blob[], letterHeight: number): Gray | null {
  const { width, height } = gray;
  const shapes = blobs.filter((blob) => Math.max(heightOf(blob), widthOf(blob)) >= 0.5 * letterHeight);
  const step = Math.ceil(shapes.reduce((sum, { pixels }) => sum + pixels.length, 0) / MOST_POINTS);
  const [xs, ys]: [number[], number[]] = [[], []];
  let next = 0;
  for (const { pixels } of shapes) {
    for (; next < pixels.length; next += step) {
      xs.push((pixels[next]! % width) - width / 2);
      ys.push(Math.floor(pixels[next]! / width) - height / 2);
    }
    next -= pixels.length;
  }
  const binSize = letterHeight / 5;
  const points = { along: xs, across: ys, span: height, binSize };
  const rows = bestLean(points, LEVEL, 34);
  const drift = (Math.abs(rows.slope) + (Math.abs(rows.fan) * height) / 2) * width;
  if (drift < 0.25 * letterHeight || !holdsLocally(points, rows, 6 * letterHeight)) return null;
  const square = { slope: -rows.slope, fan: 0 };
  return warped(gray, rows, bestLean({ along: ys, across: xs, span: width, binSize }, square, 8));
}
