import { groupBy } from "@/lib/lists";

import { type Box, heightOf, middleX, middleY, overlapY, quantile, widthOf } from "../page";
import type { Blob } from "./blobs";
import type { Edges } from "./edges";
import { blank, type Gray } from "./gray";

/** What is drawn around the text. `mask` marks its pixels, which OCR would take for letters. */
export type Drawing = { rules: Box[]; frames: Box[]; mask: Gray };

/** Enough to see the stripes of a table. */
const FAINTEST = 5;
/** In letter heights, taller than any letter of a title. */
const TALL_RULE = 3.5;

/** Long unbroken edges that run one way, each a pixel thick. */
function straightEdges({ across, down, noise }: Edges, upright: boolean, shortest: number): Box[] {
  const { width, height } = across;
  const [facing, other] = upright ? [across.data, down.data] : [down.data, across.data];
  const [lines, length, lineStep, step] = upright ? [width, height, 1, width] : [height, width, width, 1];
  const floor = Math.max(FAINTEST, 2.5 * noise);
  const found: Box[] = [];
  for (let line = 0; line < lines; line++) {
    let [start, straight] = [0, 0];
    for (let along = 0, at = line * lineStep; along < length; along++, at += step) {
      if (facing[at]! >= floor || other[at]! >= floor) {
        if (facing[at]! > 2 * other[at]!) straight++;
        continue;
      }
      if (along - start >= shortest && straight >= 0.72 * (along - start)) {
        found.push(
          upright
            ? { left: line, right: line + 1, top: start, bottom: along }
            : { left: start, right: along, top: line, bottom: line + 1 },
        );
      }
      start = along + 1;
      straight = 0;
    }
  }
  return found;
}

/** A rule is as strong all along. A letter's stem that a JPEG's ripple has lengthened is not. */
function isEven(edge: Box, { width, data }: Gray): boolean {
  const strengths = Array.from(
    { length: heightOf(edge) },
    (_, y) => data[(edge.top + y) * width + edge.left]!,
  );
  return quantile(strengths, 0.2) >= 0.5 * quantile(strengths, 0.8);
}

/** An upright edge little taller than a letter is a rule only where it joins others, or lines up with one. */
function uprightRules(edges: Edges, level: readonly Box[], letterHeight: number): Box[] {
  const meetsLevel = (x: number, y: number): boolean =>
    level.some((rule) => Math.abs(rule.top - y) <= 2 && rule.left <= x && rule.right > x);
  const isSure = (edge: Box): boolean =>
    heightOf(edge) / letterHeight >=
    TALL_RULE - [edge.top, edge.bottom].filter((y) => meetsLevel(edge.left, y)).length;
  const candidates = straightEdges(edges, true, 1.4 * letterHeight).filter(
    (edge) => heightOf(edge) >= TALL_RULE * letterHeight || isEven(edge, edges.across),
  );
  const sure = groupBy(candidates.filter(isSure), ({ left }) => left);
  return candidates.filter((edge) =>
    sure.get(edge.left)?.some((rule) => overlapY(rule, edge) > -12 * letterHeight),
  );
}

/** The outline of a pill, a badge or a card. It is hollow like an O, but larger, wider or with something inside. */
function isFrame(blob: Blob, { width, data }: Gray, letterHeight: number): boolean {
  const [across, down] = [widthOf(blob), heightOf(blob)];
  if (down < 1.4 * letterHeight || across < 0.7 * down) return false;
  const [left, right] = [Math.round(middleX(blob) - 0.15 * across), middleX(blob) + 0.15 * across];
  const [top, bottom] = [Math.round(middleY(blob) - 0.15 * down), middleY(blob) + 0.15 * down];
  const isCentral = (at: number): boolean =>
    at >= top * width && at < bottom * width && at % width >= left && at % width < right;
  if (blob.pixels.some(isCentral)) return false;
  if (across > 1.5 * down || down > 3.5 * letterHeight) return true;
  for (let y = top; y < bottom && across > 0.95 * down && down > 2 * letterHeight; y++) {
    if (data.subarray(y * width + left, y * width + right).includes(1)) return true;
  }
  return false;
}

export function findDrawing(edges: Edges, outlines: Gray, blobs: Blob[], letterHeight: number): Drawing {
  const { width, height } = outlines;
  const level = straightEdges(edges, false, 4 * letterHeight);
  const rules = [...level, ...uprightRules(edges, level, letterHeight)];
  const frames = blobs.filter((blob) => isFrame(blob, outlines, letterHeight));
  const mask = blank(width, height);
  for (const { left, top, right, bottom } of rules) {
    for (let y = top; y < bottom; y++) mask.data.fill(1, y * width + left, y * width + right);
  }
  for (const { pixels } of frames) for (const at of pixels) mask.data[at] = 1;
  return { rules, frames, mask };
}
