import { ALL_LANGUAGES } from "@/lib/reading";

import { type Facts, filledIn, type Line, oneLine, soleKindOf, yearsIn } from "../cells/facts";
import { plain } from "../cells/words";
import type { Entry } from "../entry";

/** What the lines so far say about the games below them. It runs on across tables, blocks and page breaks. */
export type Above = {
  sheet: number;
  fromPicture: boolean;
  years: readonly number[];
  /** From a heading such as "January 2027", for rows that give only the day. */
  month: string | null;
  venue: string | null;
  /** The last name that stood on a line of its own. */
  title: string | null;
  day: DayAbove | null;
};

/** The date in force, and the games that it has had so far. */
type DayAbove = {
  cell: Facts;
  /** It stood on a line of its own, rather than in a game's row. */
  isHeading: boolean;
  latestStart: number;
  /** Each team's last opponent. The team of a list of opponents is "". */
  played: Map<string, string>;
};

export type Dating = Pick<Entry, "date" | "doubts" | "sharesDate">;

const ONE_VENUE = /\ball (?:games|matches)(?: \w+){0,3} (?:at|@) (?:the )?(\p{L}[^.;!]{2,60})/iu;

export const topOfSheet = (sheet: number, fromPicture: boolean, years: readonly number[]): Above => ({
  sheet,
  fromPicture,
  years,
  month: null,
  venue: null,
  title: null,
  day: null,
});

export function monthIn(text: string): string | null {
  const word = text.length > 20 ? "" : plain(text).replace(/ \d{4}$/, "");
  return ALL_LANGUAGES.months.has(word) ? word : null;
}

/** Takes the year, month or venue from a line that is not a game. */
export function noteTitle(above: Above, line: Line): void {
  const cells = filledIn(line);
  if (cells.length > 3) return;
  if (cells[0] && cells.length === 1 && soleKindOf(cells[0]) === "name") above.title = cells[0].text;
  for (const { text, date } of cells.filter(({ times }) => times.length === 0)) {
    const stated = date?.until?.year ?? date?.date.year;
    const years = stated ? [stated] : yearsIn(text);
    if (years.length > 0) above.years = years;
    above.month = monthIn(text) ?? above.month;
    above.venue = ONE_VENUE.exec(text)?.[1] ?? above.venue;
  }
}

/** A date near the start of its cell, rather than one in the middle of a sentence. */
export const canHeadDay = ({ date }: Facts): boolean => date !== null && date.start < 30;

/** Ink that the picture reader could make nothing of may have been a date. */
export function isSmudge(line: Line): boolean {
  const cells = filledIn(line);
  return cells.length > 0 && cells.every(({ unclear, date, matchup }) => unclear && !date && !matchup);
}

export function startDay(above: Above, cell: Facts, isHeading: boolean): void {
  above.day = { cell, isHeading, latestStart: 0, played: new Map() };
}

export const undated = (reason: string): Dating => ({
  date: null,
  doubts: [{ about: "date", reason }],
  sharesDate: false,
});

type Game = {
  own: Facts | undefined;
  start: Facts | undefined;
  sides: string[];
  /** The share of the games around it that have a date of their own. */
  datedShare: number;
};

/** A game's own date, or the one in force with any reason to doubt that it still holds. */
export function dateOfGame(above: Above, { own, start, sides, datedShare }: Game): Dating {
  if (own && own !== above.day?.cell) startDay(above, own, false);
  const { day, fromPicture } = above;
  if (fromPicture && !own && (!day || datedShare > 0.7)) return undated("The date couldn't be read.");
  if (!day?.cell.date) return { date: null, doubts: [], sharesDate: false };

  const [team = "", opponent = ""] = sides.length === 2 ? sides : ["", ...sides];
  const playsAnother =
    (day.played.get(team) ?? opponent) !== opponent || (day.played.get(opponent) ?? team) !== team;
  const time = start?.times[0]?.time;
  const goesBack = time !== undefined && time.half !== "open" && time.minutes < day.latestStart;
  day.played.set(team, opponent).set(opponent, team);
  day.latestStart = goesBack ? Infinity : Math.max(day.latestStart, time?.minutes ?? 0);

  const isOdd = fromPicture
    ? goesBack || (day.isHeading && playsAnother)
    : datedShare > (playsAnother ? 0.75 : 0.92);
  const reasons = [
    !own && isOdd && "This game has no date of its own, so it was given the one above.",
    day.cell.date.until && `The schedule gives “${oneLine(day.cell.text)}” rather than one day.`,
    day.cell.unclear && "The date was hard to read.",
  ];
  return {
    date: day.cell.date.date,
    doubts: reasons.flatMap((reason) => (reason ? [{ about: "date", reason }] : [])),
    sharesDate: fromPicture && !own && !day.isHeading,
  };
}
