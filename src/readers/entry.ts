import type { Doubt } from "@/imports";
import { lengthOf, type StatedDate, type StatedTime } from "@/lib/reading";
import type { Zone } from "@/lib/time";

import type { Facts, Line, Status } from "./cells/facts";

/** One game of any team, as its source wrote it. What needs the player or the whole file is settled later. */
export type Entry = {
  kind: "game" | "bye" | "event";
  date: StatedDate | null;
  /** The date is that of a row above it in a picture, and holds only if the player says so. */
  sharesDate: boolean;
  /** The years that the nearest title above it gives. */
  years: readonly number[];
  time: StatedTime | null;
  /** Minutes ahead of UTC, when the time is a stamp. */
  offset: number | null;
  zone: Zone | null;
  zoneLetters: string | null;
  durationMin: number | null;
  /** Both teams, or the opponent alone. An empty side was left blank. */
  sides: string[];
  /**
   * How the sides were found.
   * - "opponents": under a header that says so.
   * - "columns": in cells of their own.
   * - "versus" and "at": in running text, which may have more around them.
   * - "unsorted": two names that may be teams, or an opponent and then a venue.
   * - "unproven": nothing shows that the row is a game.
   */
  basis: "opponents" | "columns" | "versus" | "at" | "unsorted" | "unproven";
  /** In the order of the sides. */
  scores: [number, number] | null;
  /** A result or score as written, such as "W 4-2". */
  result: string | null;
  venue: string | null;
  division: string | null;
  /** The name over its part of the source, which may be the team whose games those are. */
  title: string | null;
  status: Status | null;
  /** It is a calendar event, rather than a line that may have strayed in among the games. */
  fromCalendar: boolean;
  /** Its event repeats without end. */
  isEndless: boolean;
  key: string | null;
  doubts: Doubt[];
  /** The worksheet, page or picture that it is on. */
  sheet: number;
  cells: Line;
  /** The headers of those of its cells that hold something else, by column. */
  otherColumns: ReadonlyMap<number, string> | null;
};

export const newEntry = (known: Partial<Entry>): Entry =>
  Object.assign<Entry, Partial<Entry>>(
    {
      kind: "game",
      date: null,
      sharesDate: false,
      years: [],
      time: null,
      offset: null,
      zone: null,
      zoneLetters: null,
      durationMin: null,
      sides: [],
      basis: "columns",
      scores: null,
      result: null,
      venue: null,
      division: null,
      title: null,
      status: null,
      fromCalendar: false,
      isEndless: false,
      key: null,
      doubts: [],
      sheet: 0,
      cells: [],
      otherColumns: null,
    },
    known,
  );

/** Gives an entry the cell's start, and adds a copy for each further one. */
export function atEachStart(entry: Entry, cell: Facts | undefined): Entry[] {
  if (!cell?.times.length) return [entry];
  return cell.times.map(({ time, until, offset }, index) => {
    const durationMin = until ? lengthOf(time, until) : entry.durationMin;
    return Object.assign(index === 0 ? entry : newEntry(entry), {
      time,
      offset,
      durationMin,
      zoneLetters: cell.zoneLetters,
    });
  });
}

/** A doubt for each part of a game whose cell the picture reader was unsure of. */
export function unclearParts(parts: Partial<Record<Doubt["about"], (Facts | null | undefined)[]>>): Doubt[] {
  return Object.entries(parts)
    .filter(([, cells]) => cells.some((cell) => cell?.unclear))
    .map(([about]) => ({ about: about as Doubt["about"], reason: `The ${about} was hard to read.` }));
}
