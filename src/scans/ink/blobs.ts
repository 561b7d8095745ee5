import type { Box } from "../page";
import type { Gray } from "./gray";

/** Pixels of a mask that touch each other: a letter, a few that run together, an icon or a frame. */
export type Blob = Box & { pixels: Int32Array };

/** The mask's outermost pixels must be empty. */
export function blobsOf({ width, data }: Gray): Blob[] {
  const unvisited = data.slice();
  let count = 0;
  for (let at = 0; at < data.length; at++) count += data[at]!;
  const queue = new Int32Array(count);
  const neighbours = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const blobs: Blob[] = [];
  let end = 0;
  for (let seed = unvisited.indexOf(1); seed >= 0; seed = unvisited.indexOf(1, seed)) {
    const start = end;
    let [left, right, last] = [width, 0, seed];
    unvisited[seed] = 0;
    queue[end++] = seed;
    for (let next = start; next < end; next++) {
      const at = queue[next]!;
      left = Math.min(left, at % width);
      right = Math.max(right, (at % width) + 1);
      last = Math.max(last, at);
      for (const step of neighbours) {
        if (unvisited[at + step] !== 1) continue;
        unvisited[at + step] = 0;
        queue[end++] = at + step;
      }
    }
    const [top, bottom] = [Math.floor(seed / width), Math.floor(last / width) + 1];
    blobs.push({ left, top, right, bottom, pixels: queue.subarray(start, end) });
  }
  return blobs;
}
