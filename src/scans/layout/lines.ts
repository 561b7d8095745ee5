import {
  around,
  type Box,
  emOf,
  heightOf,
  middleX,
  middleY,
  overlapX,
  type Page,
  type Piece,
  widthOf,
} from "../page";

/** Phrases that sit side by side, from left to right. A phrase is words with ordinary spaces between them. */
export type Line = Box & { phrases: Piece[] };

/** Gaps in ems: the narrowest that is a space, and the widest that can only be one. */
const [LETTER_GAP, WORD_GAP] = [0.12, 0.36];
/** The widest gap that may be a space, in ordinary type and in a typewriter's. */
const [WIDEST_SPACE, WIDEST_TYPED_SPACE] = [0.66, 1];

/** Two pieces as one, which is as doubtful as the more doubtful of them. */
export function joined(first: Piece, between: string, second: Piece): Piece {
  const piece = { ...first, ...around([first, second]), text: first.text + between + second.text };
  if (second.confidence !== undefined) piece.confidence = Math.min(first.confidence ?? 1, second.confidence);
  return piece;
}

export const isUpright = (rule: Box): boolean => heightOf(rule) > widthOf(rule);

/** Where upright rules cross the height `y`. */
export const wallsAt = (rules: readonly Box[], y: number): number[] =>
  rules.filter((rule) => rule.top <= y && rule.bottom >= y && isUpright(rule)).map(middleX);

function sideBySide(pieces: readonly Piece[]): Piece[][] {
  const lines: Piece[][] = [];
  let [level, height] = [-Infinity, 0];
  for (const piece of [...pieces].sort((a, b) => middleY(a) - middleY(b))) {
    if (middleY(piece) - level > 0.5 * Math.min(height, heightOf(piece))) lines.push([]);
    const count = lines.at(-1)!.push(piece);
    level = count === 1 ? middleY(piece) : level + (middleY(piece) - level) / count;
    height += (heightOf(piece) - height) / count;
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}

const gapBetween = (a: Piece, b: Piece): number => (b.left - a.right) / Math.min(emOf(a), emOf(b));

function joinAlong(
  line: readonly Piece[],
  walls: readonly number[],
  joins: (a: Piece, b: Piece) => boolean,
): Piece[] {
  const phrases: Piece[] = [];
  for (const piece of line) {
    const last = phrases.at(-1);
    // Some PDFs make bold by printing the same text twice.
    if (last?.text === piece.text && overlapX(last, piece) > widthOf(piece) / 2) continue;
    const slack = emOf(piece) / 10;
    if (last && !walls.some((x) => x > last.right - slack && x < piece.left + slack) && joins(last, piece)) {
      const { top, bottom } = widthOf(last) > widthOf(piece) ? last : piece;
      const space = piece.confidence === undefined && gapBetween(last, piece) < LETTER_GAP ? "" : " ";
      phrases[phrases.length - 1] = { ...joined(last, space, piece), top, bottom };
    } else phrases.push(piece);
  }
  return phrases;
}

/** Whether the lines nearby have two separate cells where these two pieces are. */
function straddleGutter(a: Piece, b: Piece, nearby: readonly Piece[][], widestSpace: number): boolean {
  const x = (a.right + b.left) / 2;
  let lead = 0;
  for (const line of nearby) {
    const next = line.findIndex((piece) => piece.right > x);
    const [before, after] = [line[next - 1], line[next]];
    if (after && after.left < x) lead--;
    else if (after && (!before || gapBetween(before, after) > widestSpace)) {
      if (before && overlapX(before, a) > 0 && overlapX(after, b) > 0) lead++;
      else if (Math.abs(after.left - b.left) < emOf(b) / 6) lead += 0.5;
    }
  }
  return lead >= 1;
}

export function linesOf({ pieces, rules }: Page): Line[] {
  const rough = sideBySide(pieces);
  const walls = rough.map((line) => wallsAt(rules, middleY(around(line))));
  const tight = rough.map((line, index) =>
    joinAlong(line, walls[index]!, (a, b) => Math.abs(gapBetween(a, b)) < WORD_GAP),
  );
  const isTyped = tight.flat().filter(({ text }) => text.includes(" ")).length < tight.flat().length / 12;
  const widestSpace = isTyped ? WIDEST_TYPED_SPACE : WIDEST_SPACE;
  return tight.map((line, index) => {
    const nearby = tight.slice(Math.max(0, index - 20), index + 20);
    const phrases = joinAlong(line, walls[index]!, (a, b) => {
      const isSameSize = Math.max(emOf(a), emOf(b)) < 1.5 * Math.min(emOf(a), emOf(b));
      return (
        isSameSize &&
        b.left > a.right &&
        gapBetween(a, b) <= widestSpace &&
        !straddleGutter(a, b, nearby, widestSpace)
      );
    });
    return { ...around(phrases), phrases };
  });
}
