import { findDatesAndTimes } from "@/lib/reading";

import { around, type Box, emOf, middleX, middleY, overlapX, type Page, type Piece, widthOf } from "../page";
import { joined, type Line, wallsAt } from "./lines";

/** Phrases that lie over one another within a row, from the top. Together they are one cell. */
export type Stack = Box & { phrases: Piece[] };

/** The whole page, against which a few of its lines are judged. */
export type Sheet = Page & { lines: readonly Line[] };

export function stacksOf(lines: readonly Line[]): Stack[] {
  const all = lines.flatMap((line) => line.phrases);
  const groups: Piece[][] = [];
  let reached = -Infinity;
  for (const phrase of [...all].sort((a, b) => a.left - b.left)) {
    if (phrase.left >= reached || lines.length === 1) groups.push([]);
    groups.at(-1)!.push(phrase);
    reached = Math.max(reached, phrase.right);
  }
  return groups.map((group) => ({
    ...around(group),
    phrases: all.filter((phrase) => group.includes(phrase)),
  }));
}

/** Which of the things that a game has only one of are in a text. */
export function landmarksIn({ text }: Piece): string[] {
  const kinds: string[] = /\d/.test(text) ? findDatesAndTimes(text).map(({ kind }) => kind) : [];
  if (/\S\s+(vs?\.?|@)\s*[\p{Lu}\d#]/u.test(text)) kinds.push("matchup");
  return [...new Set(kinds)];
}

/** Two dates, two times, two matchups, two numbers, or "Field 1" over "Field 2": these belong to two rows. */
export function repeatsItself({ phrases }: Stack): boolean {
  const marks = phrases.flatMap((phrase) => [
    ...landmarksIn(phrase),
    ...(/\p{L}.*\d|^\d\d?\.?$/u.test(phrase.text) ? [phrase.text.replace(/\d+/g, "0")] : []),
  ]);
  return new Set(marks).size < marks.length;
}

/** How wide the text of a stack could have run, by its ruled cell or else by its column. */
function roomFor(stack: Stack, row: readonly Stack[], { lines, rules }: Sheet): number {
  const em = emOf(stack.phrases[0]!);
  const others = row.filter((other) => other !== stack);
  const walls = wallsAt(rules, middleY(stack));
  const left = Math.max(...walls.filter((x) => x < middleX(stack)));
  const right = Math.min(...walls.filter((x) => x > middleX(stack)));
  const isAlone = (box: Box): boolean => others.every((other) => overlapX(other, box) <= 0);
  if (right - left < Infinity && isAlone({ ...stack, left, right })) return right - left - 1.6 * em;

  const nearby = lines
    .filter((line) => Math.abs(line.top - stack.top) < 25 * em)
    .flatMap((line) => line.phrases);
  const isAligned = (box: Box): boolean =>
    Math.min(Math.abs(box.left - stack.left), Math.abs(middleX(box) - middleX(stack))) < em / 2;
  const widest = Math.max(...nearby.filter((phrase) => isAligned(phrase) && isAlone(phrase)).map(widthOf));
  if (stack.phrases.some((phrase) => phrase.left - stack.left > em / 3)) return widest;
  const beyond = around(nearby.filter((phrase) => phrase.left >= stack.left + widest)).left;
  return Math.max(widest, Math.min(beyond, around(nearby).right) - stack.left - 2.5 * em);
}

const looksAlike = (a: Piece, b: Piece): boolean =>
  a.font === b.font &&
  Math.abs((a.shade ?? 0) - (b.shade ?? 0)) < 45 &&
  Math.abs(emOf(a) / emOf(b) - 1) < 0.16;

/** Whether a line is where it is only because its first word did not fit on the line above. */
export function isOverflow(upper: Piece, lower: Piece, room: number): boolean {
  const firstWord = (widthOf(lower) * lower.text.search(/\s|$/)) / lower.text.length;
  return looksAlike(upper, lower) && widthOf(upper) + 0.6 * emOf(upper) + firstWord > room;
}

export function isWrapped(stack: Stack, row: readonly Stack[], sheet: Sheet): boolean {
  const { phrases } = stack;
  return phrases
    .slice(1)
    .every((lower, index) => isOverflow(phrases[index]!, lower, roomFor(stack, row, sheet)));
}

/** Whether one date or time runs over a line break, as on a calendar tile. Null when there is none at the break. */
function continuesDateOrTime(above: string, below: string): boolean | null {
  const found = findDatesAndTimes(`${above} ${below}`);
  const atBreak = found.filter(({ start, end }) => start <= above.length + 1 && end >= above.length);
  return atBreak.length === 0
    ? null
    : atBreak.some(({ start, end }) => start < above.length && end > above.length);
}

/** A stack as one cell: wrapped text is joined by spaces, and separate things keep their own lines. */
export function cellOf(stack: Stack, row: readonly Stack[], sheet: Sheet): Piece {
  const { phrases } = stack;
  return phrases.reduce((cell, lower, index) => {
    const below = phrases.slice(index).map(({ text }) => text);
    const runsOn =
      continuesDateOrTime(cell.text, below.join(" ")) ??
      isOverflow(phrases[index - 1]!, lower, roomFor(stack, row, sheet));
    return joined(cell, !runsOn ? "\n" : /\S-$/.test(cell.text) ? "" : " ", lower);
  });
}
