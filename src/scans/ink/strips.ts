import { around, type Box, heightOf, middleY, overlapY, quantile, widthOf } from "../page";
import type { Gray } from "./gray";

/** Ink that runs along a line, to be read in one go. `mayStartWithIcon` when its first shape is tall for a letter. */
export type Strip = Box & { mayStartWithIcon: boolean };

type Chain = { box: Box; tallest: number; blobs: Box[] };

/** The widest space inside a strip, in letter heights. Whether wider ones part cells is for the layout to say. */
const SPACE = 0.62;

function continues({ box, tallest }: Chain, blob: Box, drawn: Gray, letterHeight: number): boolean {
  const isMark = heightOf(blob) < 0.45 * tallest;
  // Beside a logo, whole letters are as small as commas.
  const isLogo = tallest > 1.5 * letterHeight && widthOf(box) < 1.5 * tallest;
  if (isLogo && blob.left - box.right > 0.1 * tallest && heightOf(blob) < 0.6 * tallest) return false;
  const isInLine = isMark
    ? middleY(blob) > box.top - 0.25 * tallest && blob.top < box.bottom
    : overlapY(box, blob) >= 0.55 * Math.min(tallest, heightOf(blob)) && heightOf(blob) <= 2 * tallest;
  if (!isInLine) return false;
  const row = Math.floor(middleY(box)) * drawn.width;
  return !drawn.data.subarray(row + box.right, row + blob.left).includes(1);
}

function chainsOf(blobs: readonly Box[], drawn: Gray, letterHeight: number): Box[][] {
  const chains: Chain[] = [];
  let open: Chain[] = [];
  for (const blob of [...blobs].sort((a, b) => a.left - b.left)) {
    open = open.filter(
      ({ box, tallest }) => blob.left - box.right <= SPACE * Math.max(0.8 * tallest, letterHeight),
    );
    const [chain] = open
      .filter((candidate) => continues(candidate, blob, drawn, letterHeight))
      .sort((a, b) => overlapY(b.box, blob) - overlapY(a.box, blob));
    if (chain) {
      chain.box = around([chain.box, blob]);
      chain.tallest = Math.max(chain.tallest, heightOf(blob));
      chain.blobs.push(blob);
    } else if (heightOf(blob) >= 0.5 * letterHeight) {
      const started = { box: blob, tallest: heightOf(blob), blobs: [blob] };
      chains.push(started);
      open.push(started);
    }
  }
  return chains.map((chain) => chain.blobs);
}

/** Where each word but the first begins. */
function wordStarts(blobs: readonly Box[], letterHeight: number): number[] {
  let reached = Infinity;
  return blobs.flatMap((blob, index) => {
    const starts = blob.left - reached >= 0.2 * letterHeight;
    reached = index === 0 ? blob.right : Math.max(reached, blob.right);
    return starts ? [index] : [];
  });
}

/** How many times taller a word is than the tall letters beside it. 0 when it is too wide for an icon. */
function prominence(word: readonly Box[], others: readonly Box[]): number {
  const box = around(word);
  return widthOf(box) > 1.8 * heightOf(box) ? 0 : heightOf(box) / quantile(others.map(heightOf), 1);
}

/** Joins blobs into strips. A logo or a large number at either end becomes a strip of its own. */
export function stripsOf(blobs: readonly Box[], drawn: Gray, letterHeight: number): Strip[] {
  return chainsOf(blobs, drawn, letterHeight).flatMap((chain) => {
    const starts = wordStarts(chain, letterHeight);
    const [second, last] = [starts[0], starts.at(-1)];
    const first = second ? prominence(chain.slice(0, second), chain.slice(second)) : 0;
    const final = last ? prominence(chain.slice(last), chain.slice(0, last)) : 0;
    const cut = first >= 1.5 ? second : final >= 1.6 ? last : undefined;
    if (!cut) return [{ ...around(chain), mayStartWithIcon: first >= 1.12 }];
    return [chain.slice(0, cut), chain.slice(cut)].flatMap((part) => stripsOf(part, drawn, letterHeight));
  });
}
