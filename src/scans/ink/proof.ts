import { type Box, heightOf, median, quantile, widthOf } from "../page";
import type { Ink } from "./findInk";
import { blank, type Gray, scaled } from "./gray";

/** A strip as black on white, whatever its colours were. `box` is its ink's place, and `shade` its lightness. */
export type Proof = { gray: Gray; box: Box; shade: number };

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

export function proofOf({ gray: picture, drawing }: Ink, box: Box): Proof {
  const [width, height] = [widthOf(box), heightOf(box)];
  const ground = groundOf(picture, drawing.mask, box);
  const ink = new Float32Array(width * height);
  let lean = 0;
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0, at = (box.top + y) * picture.width + box.left; x < width; x++, at++, to++) {
      if (!drawing.mask.data[at]) lean += ink[to] = picture.data[at]! - ground[x]!;
    }
  }
  const sign = Math.sign(lean);
  const peaks = new Float32Array(width);
  for (let at = 0; at < ink.length; at++) peaks[at % width] = Math.max(peaks[at % width]!, sign * ink[at]!);
  const strongest = quantile(peaks, 0.95);

  const gray = blank(width, height);
  let [top, bottom] = [height, 0];
  for (let x = 0; x < width; x++) {
    // A gray word beside a black one gets full contrast too.
    const full = Math.max(1, 0.4 * strongest, ...peaks.subarray(Math.max(0, x - height), x + height));
    for (let y = 0; y < height; y++) {
      const cover = (sign * ink[y * width + x]!) / full;
      gray.data[y * width + x] = 255 * (1 - (cover - 0.08) / 0.87);
      if (cover < 0.4) continue;
      top = Math.min(top, y);
      bottom = Math.max(bottom, y + 1);
    }
  }
  const inked = top < bottom ? { top: box.top + top, bottom: box.top + bottom } : box;
  return {
    gray,
    box: { left: box.left, right: box.right, top: inked.top, bottom: inked.bottom },
    shade: median(ground) + sign * strongest,
  };
}

/** The proof with its ink this many pixels high and `stretch` times as wide, on a white margin. */
export function printed({ gray, box }: Proof, height: number, stretch: number): Gray {
  const scale = height / Math.max(heightOf(box), gray.height / 2);
  const text = scaled(gray, scale * stretch, scale);
  const margin = Math.round(height / 3);
  const sheet = blank(text.width + 2 * margin, text.height + 2 * margin);
  sheet.data.fill(255);
  for (let y = 0; y < text.height; y++) {
    const row = text.data.subarray(y * text.width, (y + 1) * text.width);
    sheet.data.set(row, (y + margin) * sheet.width + margin);
  }
  return sheet;
}
