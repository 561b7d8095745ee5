import type { Doubt } from "@/imports";
import { ALL_LANGUAGES, type StatedDate } from "@/lib/reading";

import { type Facts, filledIn, type Line, oneLine, yearsIn } from "../cells/facts";
import { plain } from "../cells/words";

/** What the lines so far say about the games below them. It runs on across tables, blocks and page breaks. */
export type Place = {
  sheet: number;
  fromPicture: boolean;
  years: readonly number[];
  /** From a heading such as "January 2027", for rows that give only the day. */
  month: string | null;
  date: Facts | null;
  /** The date stood on a line of its own, rather than in an earlier game's row. */
  isHeading: boolean;
  venue: string | null;
};

export const startOfSheet = (sheet: number, fromPicture: boolean, years: readonly number[]): Place => ({
  sheet,
  fromPicture,
  years,
  month: null,
  date: null,
  isHeading: false,
  venue: null,
});

export function monthIn(text: string): string | null {
  const word = text.length > 20 ? "" : plain(text).replace(/ \d{4}$/, "");
  return ALL_LANGUAGES.months.has(word) ? word : null;
}

/** Takes the year, month or venue from a line that is not a game. */
export function noteTitle(place: Place, line: Line): void {
  const cells = filledIn(line);
  if (cells.length > 3) return;
  for (const { text, date } of cells) {
    const stated = date?.until?.year ?? date?.date.year;
    const years = stated ? [stated] : yearsIn(text);
    if (years.length > 0) place.years = years;
    place.month = monthIn(text) ?? place.month;
    place.venue =
      /\ball (?:games|matches)(?: \w+){0,3} (?:at|@) (?:the )?(\p{L}[^.;!]{2,60})/iu.exec(text)?.[1] ??
      place.venue;
  }
}

/** A cell's date, with the weekday that is printed apart from it, and a doubt if it is a span of days. */
export function dateIn(
  cell: Facts | null | undefined,
  weekday: number | null,
): { date: StatedDate | null; doubts: Doubt[] } {
  if (!cell?.date) return { date: null, doubts: [] };
  const { date, until } = cell.date;
  return {
    date: weekday === null ? date : { ...date, weekday },
    doubts: until
      ? [{ about: "date", reason: `The schedule gives “${oneLine(cell.text)}” rather than one day.` }]
      : [],
  };
}
