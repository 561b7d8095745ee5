import { isMatchup } from "../../cells/phrases";
import { commonest, shareOf } from "../../counting";
import { linesOf, type Mark } from "./marks";

/** The most lines between a game and a part of its card. */
export const REACH = 8;

/** A game, bye or other event, with what lies between it and its neighbours. */
export type Card = { anchor: Mark; before: Mark[]; after: Mark[] };

/** Each card's own mark of one kind, whether such marks stand above their games, and whether that is a guess. */
export type Dealt = { marks: (Mark | undefined)[]; isAbove: boolean; isGuess: boolean };

export function cardsOf(marks: Mark[]): Card[] {
  const [games, dated] = [linesOf(marks, isMatchup), linesOf(marks, ({ gives }) => gives)];
  const isDatedApart = (line: number): boolean => dated.has(line) && !games.has(line);
  const cards: Card[] = [];
  let gap: Mark[] = [];
  for (const mark of marks) {
    const { kind, line } = mark;
    const sinceLast = line - (cards.at(-1)?.anchor.line ?? -Infinity);
    const isOther =
      (kind === "bye" || kind === "event") &&
      !games.has(line) &&
      [-1, 0, 1].some((step) => isDatedApart(line + step));
    // In "vs Otters, 9 pm at Bates" the second matchup is where the first is played.
    if (
      kind === "matchup" &&
      mark.isAt &&
      mark.sides.length === 1 &&
      (sinceLast === 0 || (sinceLast === 1 && !dated.has(line)))
    ) {
      gap.push({ ...mark, kind: "venue", text: mark.sides[0] ?? "" });
    } else if (kind === "matchup" || isOther) cards.push({ anchor: mark, before: gap, after: (gap = []) });
    else gap.push(mark);
  }
  return cards;
}

type Side = {
  /** The share of cards whose mark on this side has no empty line between them. */
  together: number;
  /** The usual number of lines from a game to its mark. */
  distance: number;
  /** From 0 to 2: how well the outermost card bears that out, where no other card could own the mark. */
  fit: number;
};

/** The pairs start at the outer end. */
function sideOf(pairs: [anchor: Mark, mark: Mark | undefined][]): Side {
  const distances = pairs.map(([anchor, mark]) => Math.abs((mark?.line ?? Infinity) - anchor.line));
  const [distance = Infinity, outer = Infinity] = [
    commonest(distances.filter(Number.isFinite).reverse()),
    distances[0],
  ];
  return {
    together: shareOf(pairs, ([anchor, mark]) => mark?.paragraph === anchor.paragraph),
    distance,
    fit: outer > REACH ? 0 : Math.max(0.5, 2 - Math.abs(outer - distance)),
  };
}

function chooseSide(
  up: Side,
  down: Side,
  isUsuallyAbove: boolean,
  mayBeCropped: boolean,
): Omit<Dealt, "marks"> {
  if (down.distance > REACH || up.distance > REACH)
    return { isAbove: up.distance <= down.distance, isGuess: false };
  if (Math.max(up.together, down.together) > 3 * Math.min(up.together, down.together))
    return { isAbove: up.together > down.together, isGuess: false };
  const isNearerAbove = up.distance === down.distance ? isUsuallyAbove : up.distance < down.distance;
  if (up.fit === down.fit)
    return {
      isAbove: isNearerAbove,
      isGuess: isNearerAbove !== isUsuallyAbove || up.distance === down.distance,
    };
  // A picture's edges cut through cards, so there the ends can mislead.
  const isAbove = up.fit > down.fit;
  return mayBeCropped && isAbove !== isNearerAbove && isAbove !== isUsuallyAbove
    ? { isAbove: isNearerAbove, isGuess: true }
    : { isAbove, isGuess: false };
}

/**
 * Gives each card its mark of one kind. A mark between two games could belong to either, but cards keep one order.
 * It shows in the empty lines between them, or else at the ends: before the first game or after the last.
 */
export function deal(
  cards: Card[],
  holds: (mark: Mark) => boolean,
  isUsuallyAbove: boolean,
  mayBeCropped: boolean,
): Dealt {
  const anchored = new Set(cards.map(({ anchor }) => anchor.line));
  const isFree = ({ line }: Mark): boolean => !anchored.has(line);
  const options = cards.map(({ anchor, before, after }) => {
    const [earlier, later] = [before.filter(holds).reverse(), after.filter(holds)];
    const own = [...earlier, ...later].find(({ line }) => line === anchor.line);
    return { anchor, own, above: earlier.find(isFree), below: later.find(isFree) };
  });
  const open = options.filter(({ own }) => !own);
  const up = sideOf(open.map(({ anchor, above }) => [anchor, above]));
  const down = sideOf([...open].reverse().map(({ anchor, below }) => [anchor, below]));
  const choice = chooseSide(up, down, isUsuallyAbove, mayBeCropped);
  const reach = Math.max(REACH, Math.min((choice.isAbove ? up : down).distance + 2, 2 * REACH));
  const marks = options.map(({ anchor, own, above, below }) => {
    const mark = choice.isAbove ? above : below;
    return own ?? (mark && Math.abs(mark.line - anchor.line) <= reach ? mark : undefined);
  });
  return { ...choice, marks };
}
