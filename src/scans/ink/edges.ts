import { median } from "../page";
import { blank, type Gray } from "./gray";

/**
 * How sharply lightness changes at each pixel, across and down. Text is found by its edges, which are the same
 * for dark on light, light on dark, and either on a gradient.
 */
export type Edges = { across: Gray; down: Gray; noise: number };

export function edgesOf({ width, height, data }: Gray): Edges {
  const [across, down] = [blank(width, height), blank(width, height)];
  const [acrossData, downData] = [across.data, down.data];
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      const here = data[at]!;
      acrossData[at] = Math.max(Math.abs(here - data[at - 1]!), Math.abs(here - data[at + 1]!));
      downData[at] = Math.max(Math.abs(here - data[at - width]!), Math.abs(here - data[at + width]!));
    }
  }
  const sample: number[] = [];
  for (let at = 0; at < data.length; at += 997) sample.push(Math.max(acrossData[at]!, downData[at]!));
  return { across, down, noise: median(sample) };
}

const BLOCK_BITS = 2;
/** An edge this much fainter than one beside it is a JPEG's ripple or the rim of a blur. */
const RIPPLE = 0.3;

/** A mask of the edges that could belong to letters: those of at least this contrast that stand out of the noise. */
export function outlinesOf({ across, down, noise }: Edges, contrast: number): Gray {
  const { width, height } = across;
  const mask = blank(width, height);
  const floor = Math.max(contrast, 3 * noise);
  const stride = (width >> BLOCK_BITS) + 3;
  const peaks = new Uint8Array(stride * ((height >> BLOCK_BITS) + 3));
  const blockOf = (x: number, y: number): number => ((y >> BLOCK_BITS) + 1) * stride + (x >> BLOCK_BITS) + 1;
  const { data } = mask;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const edge = Math.max(across.data[at]!, down.data[at]!);
      if (edge < floor) continue;
      data[at] = edge;
      peaks[blockOf(x, y)] = Math.max(edge, peaks[blockOf(x, y)]!);
    }
  }
  const peakOfRow = (block: number): number => Math.max(peaks[block - 1]!, peaks[block]!, peaks[block + 1]!);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      if (data[at] === 0) continue;
      const block = blockOf(x, y);
      const peak = Math.max(peakOfRow(block - stride), peakOfRow(block), peakOfRow(block + stride));
      data[at] = data[at]! >= RIPPLE * peak ? 1 : 0;
    }
  }
  return mask;
}
