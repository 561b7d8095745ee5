import { type DateOrder, dayOf, type StatedDate } from "@/lib/reading";
import { DAY, utcMidnight, weekdayOf } from "@/lib/time";

import { countOf, shareOf, stepsOf } from "../counting";

const ORDERS = ["monthFirst", "dayFirst"] as const;
const SAMPLE = 400;
/** Stands in for a missing year: one without a leap day, like most. */
const ANY_YEAR = 2001;

/** How far ahead one order is by a measure, if that is at least `margin`. */
function leaderBy(measure: (order: DateOrder) => number, margin: number): DateOrder | null {
  const lead = measure("monthFirst") - measure("dayFirst");
  return Math.abs(lead) < margin ? null : lead > 0 ? "monthFirst" : "dayFirst";
}

/**
 * The order of day and month that a whole file shows: by a figure over 12, by printed weekdays, or because only one
 * reading makes a season of it. Null when it doesn't show.
 */
export function orderShownBy(stated: readonly StatedDate[]): DateOrder | null {
  const byFigures = leaderBy((order) => countOf(stated, (date) => date.order === order), 1);
  if (byFigures) return byFigures;

  const dates = [
    ...new Map(
      stated.slice(0, 20 * SAMPLE).map((date) => [`${date.year} ${date.month} ${date.date}`, date]),
    ).values(),
  ].slice(0, SAMPLE);
  const fitsWeekday = (date: StatedDate, order: DateOrder): boolean => {
    const day = date.year === null ? null : dayOf(date, date.year, order);
    return day !== null && weekdayOf(day) === date.weekday;
  };
  const byWeekdays = leaderBy((order) => countOf(dates, (date) => fitsWeekday(date, order)), 1);
  if (byWeekdays || dates.length < 3) return byWeekdays;

  const gapsIn = (order: DateOrder): number[] =>
    stepsOf(dates.map((date) => utcMidnight(dayOf(date, ANY_YEAR, order) ?? "") / DAY)).map((gap) =>
      gap < -300 ? gap + 365 : gap,
    );
  const gaps = Object.fromEntries(ORDERS.map((order) => [order, gapsIn(order)])) as Record<
    DateOrder,
    number[]
  >;
  return (
    leaderBy((order) => shareOf(gaps[order], (gap) => Math.abs(gap) <= 14), 0.5) ??
    leaderBy((order) => shareOf(gaps[order], (gap) => gap % 7 === 0 && Math.abs(gap) < 70), 0.7)
  );
}
