import type { Doubt } from "@/imports";

import type { Facts, Line } from "../cells/facts";
import { commonest, countOf, shareOf } from "../counting";
import { atEachStart, type Entry, newEntry, unclearParts } from "../entry";
import { type Mark, marksOf } from "./marks";
import { dateIn, type Place } from "./place";

/** The most lines between a game and a part of its card. */
const REACH = 6;

/** A game, bye or other event, with what lies between it and its neighbours. */
type Card = { anchor: Mark; before: Mark[]; after: Mark[] };
/** Each card's own mark of one kind, whether such marks stand above their games, and whether that is a guess. */
type Dealt = { marks: (Mark | undefined)[]; isAbove: boolean; isGuess: boolean };

function cardsOf(marks: Mark[]): Card[] {
  const linesWith = (holds: (mark: Mark) => unknown): Set<number> =>
    new Set(marks.filter(holds).map(({ line }) => line));
  const [games, dated] = [linesWith(({ kind }) => kind === "matchup"), linesWith(({ gives }) => gives)];
  const cards: Card[] = [];
  let gap: Mark[] = [];
  for (const mark of marks) {
    const { kind, line } = mark;
    const last = cards.at(-1)?.anchor;
    // In "vs Otters, 9 pm at Bates" the second matchup is where the first is played.
    if (
      kind === "matchup" &&
      mark.isAt &&
      mark.sides.length === 1 &&
      last &&
      (last.line === line || (last.line === line - 1 && !dated.has(line)))
    ) {
      gap.push({ ...mark, kind: "venue", text: mark.sides[0] ?? "" });
    } else if (
      kind === "matchup" ||
      ((kind === "bye" || kind === "event") &&
        !games.has(line) &&
        [-1, 0, 1].some((step) => dated.has(line + step) && !games.has(line + step)))
    ) {
      cards.push({ anchor: mark, before: gap, after: (gap = []) });
    } else gap.push(mark);
  }
  return cards;
}

/**
 * Gives each card its mark of one kind. A mark between two games could belong to either, but cards keep one order,
 * which shows at the ends: before the first game or after the last, as far off as it usually is.
 */
function deal(cards: Card[], holds: (mark: Mark) => boolean, isUsuallyAbove: boolean): Dealt {
  const anchored = new Set(cards.map(({ anchor }) => anchor.line));
  const options = cards.map(({ anchor: { line }, before, after }) => {
    const [earlier, later] = [before.filter(holds).reverse(), after.filter(holds)];
    const isFree = (mark: Mark): boolean => !anchored.has(mark.line);
    return {
      line,
      own: [...earlier, ...later].find((mark) => mark.line === line),
      above: earlier.find(isFree),
      below: later.find(isFree),
    };
  });
  const open = options.filter(({ own }) => !own);
  const [up, down] = (["above", "below"] as const).map((side) => {
    const distances = open.map((option) => Math.abs((option[side]?.line ?? Infinity) - option.line));
    const usual = commonest(distances.filter(Number.isFinite)) ?? Infinity;
    const atEnd = (side === "above" ? distances[0] : distances.at(-1)) ?? Infinity;
    return { usual, fit: atEnd === Infinity ? 0 : Math.max(0, 2 - Math.abs(atEnd - usual)) };
  }) as [{ usual: number; fit: number }, { usual: number; fit: number }];

  const isAbove =
    up.fit !== down.fit
      ? up.fit > down.fit
      : up.usual === down.usual
        ? isUsuallyAbove
        : up.usual < down.usual;
  const marks = options.map(({ own, above, below, line }) => {
    const mark = isAbove ? above : below;
    return (
      own ??
      (mark &&
      Math.abs(mark.line - line) <= Math.max(REACH, (isAbove ? up : down).usual + 2) &&
      (isAbove || mark.line - line <= 2 * REACH)
        ? mark
        : undefined)
    );
  });
  return {
    marks,
    isAbove,
    isGuess:
      up.fit === down.fit &&
      open.length > 1 &&
      Number.isFinite(up.usual + down.usual) &&
      (!isAbove || up.usual === down.usual),
  };
}

function dealVenues(cards: Card[], times: Dealt): Dealt {
  const labelled = deal(cards, ({ kind }) => kind === "venue", false);
  if (shareOf(labelled.marks, Boolean) >= 0.8) return labelled;
  const gameLines = new Set([
    ...cards.map(({ anchor }) => anchor.line),
    ...times.marks.map((mark) => mark?.line),
  ]);
  const isVenue = ({ kind, line }: Mark): boolean =>
    kind === "venue" || kind === "place" || (kind === "name" && gameLines.has(line));
  const places = deal(cards, isVenue, false);
  // A name that looks like no place is one if it stands where the other cards have theirs.
  const offsets = cards.flatMap(({ anchor }, index) =>
    places.marks[index] ? [places.marks[index].line - anchor.line] : [],
  );
  const offset = offsets.length >= 0.25 * cards.length ? commonest(offsets) : undefined;
  const marks = cards.map(
    ({ anchor, before, after }, index) =>
      places.marks[index] ??
      [...before, ...after].find(({ kind, line }) => kind === "name" && line - anchor.line === offset),
  );
  return { ...places, marks };
}

function basisOf(anchor: Mark, hasTime: boolean, isList: boolean): Entry["basis"] {
  if (anchor.kind !== "matchup") return "versus";
  if (anchor.isImplied && anchor.sides.length === 1 && !(hasTime && isList)) return "unproven";
  return anchor.isAt ? "at" : "versus";
}

/** Reads lists and cards, where a game is a line or a few lines and columns mean nothing. */
export function readCards(lines: Line[], place: Place): Entry[] {
  const marks = marksOf(lines, place);
  const cards = cardsOf(marks);
  const isDate = ({ gives, cell }: Mark): boolean =>
    gives === "date" && ((cell.date?.start ?? 0) < 30 || cell.matchup !== null || cell.times.length > 0);
  const hasDays = marks.some((mark) => isDate(mark) && !mark.cell.date?.until);
  const dates = deal(
    cards,
    (mark) => isDate(mark) && !(hasDays && mark.cell.date?.until && !mark.cell.matchup),
    true,
  );
  const times = deal(cards, ({ gives }) => gives === "time", dates.isAbove);
  const venues = dealVenues(cards, times);
  const results = deal(cards, ({ kind }) => kind === "score", false);
  const isUsuallyDated = shareOf(dates.marks, Boolean) > 0.7;
  const isList =
    countOf(
      cards.entries(),
      ([index, { anchor }]) => times.marks[index]?.line === anchor.line && dates.marks[index],
    ) > 1;

  const spans = cards.map(({ anchor }, index) => {
    const own = [anchor, dates.marks[index], times.marks[index], venues.marks[index]].flatMap((mark) =>
      mark ? [mark.line] : [],
    );
    return { first: Math.min(...own), last: Math.max(...own) };
  });

  let timeAbove: Facts | undefined;
  const entries = cards.flatMap(({ anchor, before, after }, index) => {
    const [ownDate, ownTime, venue] = [dates, times, venues].map((dealt) => dealt.marks[index]);
    const { first, last } = spans[index] as (typeof spans)[number];
    const doubts: Doubt[] = [];
    if (ownDate) {
      Object.assign(place, {
        date: ownDate.cell,
        isHeading: ownDate.line !== anchor.line && ownDate.line !== ownTime?.line,
      });
      timeAbove = undefined;
    } else if (place.fromPicture && (isUsuallyDated || !place.isHeading)) {
      place.date = null;
      doubts.push({ about: "date", reason: "The date couldn't be read." });
    } else if (!dates.isAbove) place.date = null;
    else if (isUsuallyDated && place.date && !place.isHeading)
      doubts.push({ about: "date", reason: "This game has no date, so it was given the one above." });
    const isPair = anchor.kind === "matchup" && anchor.sides.length === 2;
    const start =
      ownTime?.cell ??
      (isPair && !place.fromPicture && anchor.line - (spans[index - 1]?.last ?? 0) <= 2
        ? timeAbove
        : undefined);
    if (ownTime)
      timeAbove = ownTime.line < anchor.line && ownTime.line !== ownDate?.line ? ownTime.cell : undefined;
    // Prose has its "at" and "vs" too, but no date or time of its own and no game next to it.
    if (
      !ownDate &&
      !start &&
      (anchor.kind !== "matchup" ||
        anchor.isAt ||
        (!place.fromPicture && anchor.line - (cards[index - 1]?.anchor.line ?? -REACH) > 1))
    ) {
      if (!(
        isPair &&
        place.isHeading &&
        anchor.line - (cards[index - 1]?.anchor.line ?? -REACH) <= 2 &&
        !times.marks[index - 1]
      ))
        return [];
    }
    if (dates.isGuess && ownDate?.line !== anchor.line)
      doubts.push({ about: "date", reason: "The date may belong to the game next to this one." });
    else if (times.isGuess && ownTime && ownTime.line !== anchor.line && ownTime.line !== ownDate?.line)
      doubts.push({ about: "time", reason: "The time may belong to the game next to this one." });

    const statuses = [...before, ...after].filter(({ gives }) => gives === "status");
    const inside = statuses.find(({ line }) => line >= first && line <= last);
    const beside = statuses.find(
      ({ line }) =>
        (line > last && line <= last + 2 && line < (spans[index + 1]?.first ?? Infinity)) ||
        (line === first - 1 && line > (spans[index - 1]?.last ?? -2) + 1),
    );
    if (beside && !inside)
      doubts.push({ about: "game", reason: `The line next to it says “${beside.cell.text}”.` });

    const when = dateIn(place.date, null);
    const entry = newEntry({
      kind: anchor.kind === "bye" || anchor.kind === "event" ? anchor.kind : "game",
      date: when.date,
      years: anchor.years,
      sides: anchor.kind === "matchup" ? anchor.sides : [anchor.text],
      basis: basisOf(anchor, start !== undefined, isList),
      result: results.marks[index]?.text ?? null,
      venue: venue?.text ?? place.venue,
      status: inside?.cell.status ?? (place.isHeading ? place.date?.status : null) ?? null,
      doubts: [
        ...doubts,
        ...when.doubts,
        ...unclearParts({ date: [place.date], time: [start], opponent: [anchor.cell], venue: [venue?.cell] }),
      ],
      sheet: place.sheet,
      cells: lines.slice(Math.max(first, anchor.line - 2 * REACH), last + 1).flat(),
    });
    return atEachStart(entry, start);
  });

  const heading = (cards.at(-1)?.after ?? marks).filter(isDate).at(-1);
  if (heading && dates.isAbove && lines.length - heading.line <= REACH)
    Object.assign(place, { date: heading.cell, isHeading: true });
  return entries;
}
