import type { Doubt } from "@/imports";

import { type Facts, type Line, oneLine } from "../../cells/facts";
import { commonest, shareOf } from "../../counting";
import { atEachStart, type Entry, newEntry, unclearParts } from "../../entry";
import { eachPaced, type Pace, partOf } from "../../pace";
import { type Above, canHeadDay, dateOfGame, startDay } from "../above";
import { type Card, cardsOf, deal, REACH } from "./deal";
import { withImpliedMatchups } from "./implied";
import { type Mark, marksOf } from "./marks";

/** A card with the marks that were dealt to it, and the lines that they span. */
type Hand = Card &
  Record<"date" | "time" | "venue" | "result", Mark | undefined> & { first: number; last: number };

function dealVenues(cards: Card[], times: (Mark | undefined)[], mayBeCropped: boolean): (Mark | undefined)[] {
  const labelled = deal(cards, ({ kind }) => kind === "venue", false, mayBeCropped).marks;
  if (shareOf(labelled, Boolean) >= 0.8) return labelled;
  const gameLines = new Set([...cards.map(({ anchor }) => anchor.line), ...times.map((mark) => mark?.line)]);
  const named = deal(cards, ({ kind }) => kind === "venue" || kind === "place", false, mayBeCropped).marks;

  // A name that looks like no place is one if it stands where the other cards have theirs, or beside the time.
  const offsets = cards.flatMap(({ anchor }, index) =>
    named[index] ? [named[index].line - anchor.line] : [],
  );
  const offset = offsets.length >= 0.2 * cards.length ? commonest(offsets) : undefined;
  const unnamed =
    offset === undefined
      ? deal(cards, ({ kind, line }) => kind === "name" && gameLines.has(line), false, mayBeCropped).marks
      : cards.map(({ anchor, before, after }) =>
          [...after, ...before].find(({ kind, line }) => kind === "name" && line - anchor.line === offset),
        );
  const all = named.map((mark, index) => mark ?? unnamed[index]);
  return shareOf(all, Boolean) > 0.5 ? all : named;
}

function handsOf(
  marks: Mark[],
  mayBeCropped: boolean,
): { hands: Hand[]; datesAreAbove: boolean; guesses: ("date" | "time")[] } {
  const cards = cardsOf(marks);
  const isDate = ({ gives, cell }: Mark): boolean =>
    gives === "date" && (!cell.date || canHeadDay(cell) || cell.matchup !== null || cell.times.length > 0);
  const isSpan = ({ cell }: Mark): boolean => Boolean(cell.date?.until) && !cell.matchup;
  const hasDays = marks.some((mark) => isDate(mark) && !isSpan(mark));
  const dates = deal(cards, (mark) => isDate(mark) && !(hasDays && isSpan(mark)), true, mayBeCropped);
  const times = deal(cards, ({ gives }) => gives === "time", dates.isAbove, mayBeCropped);
  const venues = dealVenues(cards, times.marks, mayBeCropped);
  const results = deal(
    cards,
    ({ kind, text }) => kind === "score" && !text.startsWith("("),
    false,
    mayBeCropped,
  );

  const hands = cards.map(({ anchor, before, after }, index): Hand => {
    const [date, nearestTime, venue] = [dates.marks[index], times.marks[index], venues[index]];
    const time = nearestTime?.cell.date && nearestTime.cell !== date?.cell ? undefined : nearestTime;
    const lines = [date, time, venue, anchor].map((mark) => (mark ?? anchor).line);
    return {
      anchor,
      before,
      after,
      date,
      time,
      venue,
      result: results.marks[index],
      first: Math.min(...lines),
      last: Math.max(...lines),
    };
  });
  return {
    hands,
    datesAreAbove: dates.isAbove,
    guesses: (["date", "time"] as const).filter((_, at) => [dates, times][at]?.isGuess),
  };
}

/** A status inside the card is the game's. One just outside it may be, or may be a legend or the next game's. */
function statusOf(
  { before, after, first, last }: Hand,
  previous?: Hand,
  next?: Hand,
): Pick<Entry, "status" | "doubts"> {
  const marks = [...before, ...after].filter(({ gives }) => gives === "status");
  const inside = marks.find(({ line }) => line >= first && line <= last);
  if (inside) return { status: inside.cell.status, doubts: [] };
  const beside = marks.find(
    ({ line }) =>
      line >= first - 1 &&
      line <= last + 2 &&
      line > (previous?.last ?? -1) &&
      line < (next?.first ?? Infinity),
  );
  return {
    status: null,
    doubts: beside
      ? [{ about: "game", reason: `The line next to it says “${oneLine(beside.cell.text)}”.` }]
      : [],
  };
}

/** Prose has its "at" and "vs" too, but no date or time of its own, and no game like it on the line before. */
function isProse(
  { anchor, date }: Hand,
  start: Facts | undefined,
  previous: Hand | undefined,
  { fromPicture }: Above,
): boolean {
  if (date || start) return false;
  if (anchor.kind !== "matchup") return true;
  const follows = previous !== undefined && anchor.line - previous.last <= 2;
  return anchor.isAt ? !follows || previous.time !== undefined : !follows && !fromPicture;
}

const readsAsName = (text: string): boolean =>
  !text.includes(": ") && (text.match(/(?:^| )\p{Ll}+/gu) ?? []).length < 3;

/** Any diary has dates, names and an "at". Games show by a "vs", or by a run of names with starts or away marks. */
function areGames(hands: Hand[]): boolean {
  if (hands.some(({ anchor }) => anchor.kind === "matchup" && !anchor.isAt && !anchor.isImplied)) return true;
  const games = hands.flatMap((hand) =>
    hand.anchor.kind === "matchup" && hand.anchor.sides.length === 1 ? [{ ...hand, ...hand.anchor }] : [],
  );
  const showsGame = games.some(
    ({ isAt, line, date, time, venue, after }) =>
      isAt ||
      after.some(({ text }) => /^away$/i.test(text)) ||
      (date && time && (venue || time.line === line)),
  );
  return games.length > 1 && showsGame && shareOf(games, ({ sides }) => sides.every(readsAsName)) > 0.7;
}

/** Reads lists and cards, where a game is a line or a few lines and columns mean nothing. */
export async function readCards(lines: Line[], above: Above, pace: Pace): Promise<Entry[]> {
  const marks = withImpliedMatchups(await marksOf(lines, above, partOf(pace, 0, 2)));
  await pace(0.5);
  const { hands, datesAreAbove, guesses } = handsOf(marks, above.fromPicture);
  const datedShare = shareOf(hands, ({ date }) => date);
  const isProven = areGames(hands);
  const entries: Entry[] = [];
  let timeHeading: Facts | undefined;

  await eachPaced(hands, partOf(pace, 1, 2), (hand, index) => {
    const [{ anchor, date, time, venue }, previous] = [hand, hands[index - 1]];
    const sides = anchor.kind === "matchup" ? anchor.sides : [anchor.text];
    if (date || time)
      timeHeading = time && time.line < anchor.line && time.line !== date?.line ? time.cell : undefined;
    const sharesTime = sides.length === 2 && !above.fromPicture && anchor.line - (previous?.last ?? 0) <= 2;
    const start = time?.cell ?? (sharesTime ? timeHeading : undefined);
    if (isProse(hand, start, previous, above)) return;

    if (date?.cell.date) startDay(above, date.cell, date.line !== anchor.line && date.line !== time?.line);
    else if (date || !datesAreAbove) above.day = null;
    const dating = dateOfGame(above, {
      own: date?.cell.date ? date.cell : undefined,
      start,
      sides,
      datedShare,
    });
    const { status, doubts } = statusOf(hand, previous, hands[index + 1]);
    const guessed = guesses.filter(
      (about) =>
        hand[about] && hand[about].line !== anchor.line && (about === "date" || time?.line !== date?.line),
    );
    const isAt = anchor.kind === "matchup" && anchor.isAt;

    const entry = newEntry({
      date: dating.date,
      sharesDate: dating.sharesDate,
      kind: anchor.kind === "bye" || anchor.kind === "event" ? anchor.kind : "game",
      years: anchor.years,
      title: anchor.title,
      sides,
      basis: sides.length === 1 && !isProven ? "unproven" : isAt ? "at" : "versus",
      result: hand.result?.text ?? null,
      venue: venue?.text ?? above.venue,
      status: status ?? (above.day?.isHeading ? above.day.cell.status : null),
      doubts: [
        ...dating.doubts,
        ...doubts,
        ...guessed.map((about): Doubt => ({
          about,
          reason: `The ${about} may belong to the game next to this one.`,
        })),
        ...(above.fromPicture
          ? unclearParts({ time: [start], opponent: [anchor.cell], venue: [venue?.cell] })
          : []),
      ],
      sheet: above.sheet,
      cells: [
        ...(date || !above.day ? [] : [above.day.cell]),
        ...lines.slice(hand.first, hand.last + 1).flat(),
      ],
    });
    entries.push(...atEachStart(entry, start));
  });

  const heading = (hands.at(-1)?.after ?? marks)
    .filter(({ gives, cell }) => gives === "date" && canHeadDay(cell))
    .at(-1);
  if (heading && datesAreAbove && lines.length - heading.line <= REACH) startDay(above, heading.cell, true);
  return entries;
}
