import { groupBy } from "@/lib/lists";
import { type Day, plusMonths } from "@/lib/time";

import type { Reading } from "./read";

/** The dates are joined by commas, so that a month which a keystroke leaves alone compares as equal. */
export type MonthMarks = { first: Day; played: string; skipped: string };

const monthOf = (day: Day): string => day.slice(0, 8);

export const blankMonths = (from: Day, count: number): MonthMarks[] =>
  Array.from({ length: count }, (_, ahead) => ({
    first: plusMonths(`${monthOf(from)}01`, ahead),
    played: "",
    skipped: "",
  }));

/** Each month that has a game or a skipped date, in order. */
export function monthsOf({ games, days: byPattern }: Reading): MonthMarks[] {
  const skipped = [...byPattern.values()].flatMap((one) => one.skipped);
  const played = new Set(games.map(({ day }) => day));
  const datesOf = (days: Day[], isPlayed: boolean): string =>
    days.flatMap((day) => (played.has(day) === isPlayed ? Number(day.slice(8)) : [])).join();
  return [...groupBy([...new Set([...played, ...skipped])].sort(), monthOf)].map(([month, days]) => ({
    first: `${month}01`,
    played: datesOf(days, true),
    skipped: datesOf(days, false),
  }));
}
