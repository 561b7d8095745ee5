import { findDatesAndTimes, wordSet } from "@/lib/reading";

import { type Box, heightOf, intersects, overlapY, type Piece, widthOf } from "../page";
import type { Ink } from "./findInk";
import type { Gray } from "./gray";
import type { Proof } from "./proof";

/** A team's crest or a result's badge: a letter or two, alone in a small frame. */
function isInBadge({ drawing, strips }: Ink, box: Box): boolean {
  const frame = drawing.frames.find(
    (around) => intersects(around, box) && widthOf(around) < 1.3 * heightOf(around),
  );
  return frame !== undefined && strips.filter((strip) => intersects(frame, strip)).length === 1;
}

/** As tall as a letter and right under the start of a word, like the II of a name that has wrapped. */
const isWrappedTail = ({ strips, letterHeight }: Ink, box: Box): boolean =>
  Math.abs(heightOf(box) / letterHeight - 0.85) < 0.2 &&
  strips.some(
    (above) =>
      widthOf(above) > 2 * letterHeight &&
      Math.abs(above.left - box.left) < 0.3 * letterHeight &&
      box.top > above.bottom &&
      box.top - above.bottom < letterHeight,
  );

/** Whether some ink is a logo, an icon or a speck. OCR makes a letter or two of any of them. */
export function isOrnament(ink: Ink, { box, shapes }: Proof, text: string, isDoubted: boolean): boolean {
  if (isWrappedTail(ink, box) && !/[©®]/.test(text)) return false;
  const size = heightOf(box) / ink.letterHeight;
  const aspect = widthOf(box) / Math.max(heightOf(box), ink.letterHeight);
  if (!/[\p{L}\d@&|![\]]/u.test(text) && (!isDoubted || aspect < 2.6)) return true;
  if (isDoubted && size < 0.4) return true;
  if (aspect >= 2.6 || /^(vs?\.?|at|@|\d\d+)$/.test(text)) return false;
  const isFigureShaped = aspect > 0.22 && aspect < (isDoubted ? 0.6 : text === "4" ? 0.95 : 0.85);
  if (/^\d$/.test(text)) return size > 1.3 && !isFigureShaped;
  const isShort = text.replace(/[^\p{L}\d]/gu, "").length <= 2;
  if (isShort && (size > 1.3 || /^\p{Ll}$/u.test(text) || isInBadge(ink, box))) return true;
  // An upright stroke or two of a letter's height may be the 1 of "Rink 1", wrapped onto its own line.
  return isDoubted && !/^[Il|![\]]+$/.test(text) && (Math.max(shapes, text.length) < 3 || aspect < 1.3);
}

const lineOf = (piece: Piece | undefined, pieces: readonly Piece[]): Piece[] =>
  piece ? pieces.filter((other) => overlapY(other, piece) > -heightOf(piece) / 4) : [];

/** The clock at the top of a screenshot is no game's time. */
export function statusBarOf(pieces: readonly Piece[], { width, height }: Gray): Piece[] {
  const reach = (height > 1.7 * width ? 0.125 : 0.035) * width;
  const bar = lineOf(
    pieces.find(({ text, bottom }) => bottom < reach && /\b\d\d?:\d\d/.test(text)),
    pieces,
  );
  const text = bar.map((piece) => piece.text).join(" ");
  const isGame =
    /\p{L}{3} \p{L}{3}|\bvs\b/u.test(text) || findDatesAndTimes(text).some(({ kind }) => kind === "date");
  return isGame && !text.includes("%") ? [] : bar;
}

const TAB_NAMES =
  wordSet(`account alerts calendar chat events feed games home inbox media menu messages more news
  profile roster schedule scores search settings standings stats team teams`);

/** Nor are an app's tabs teams. */
export function tabBarOf(pieces: readonly Piece[], { width, height }: Gray): Piece[] {
  const tabs = pieces.filter(
    ({ text, top }) => top > height - width / 4 && TAB_NAMES.has(text.toLowerCase()),
  );
  const bar = lineOf(tabs[0], pieces);
  return bar.length >= 3 && bar.filter((piece) => tabs.includes(piece)).length >= bar.length / 2 ? bar : [];
}
