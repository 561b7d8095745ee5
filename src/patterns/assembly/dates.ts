import { dayOf } from "@/lib/reading";
import {
  type Day,
  dayFrom,
  daysBetween,
  daysInMonth,
  nextWeekday,
  partsOf,
  plusDays,
  weekdayOf,
} from "@/lib/time";

import { replacing } from "../edits";
import type { When } from "../grammar/phrases";
import { mondayOf } from "../grammar/whens";
import type { Period } from "../pattern";
import { weekdayName, wordsForDay } from "../words";
import { type Desk, ignoring, typedAt } from "./desk";

/** A date without a year that passed this recently is taken as past. Up to `MAYBE_PAST` days, the player is asked. */
const JUST_PAST = 31;
const MAYBE_PAST = 120;

function periodIn({ stated, reach }: When, year: number, desk: Desk): Period | null {
  const day = dayOf(stated, year, desk.order);
  if (!day) return null;
  if (reach === "day") return { from: day, to: day };
  if (reach === "week") {
    const from = weekdayOf(day) === 0 ? day : mondayOf(day);
    return { from, to: plusDays(from, 6) };
  }
  const parts = partsOf(day);
  const last = dayFrom(parts.year, parts.month, daysInMonth(parts.year, parts.month)) ?? day;
  return { from: reach === "monthEnd" ? plusDays(last, -6) : `${day.slice(0, 8)}01`, to: last };
}

/** The first time that the date comes round without being over by `earliest`. */
function firstPeriod(when: When, earliest: Day, desk: Desk): Period | null {
  const { year } = partsOf(earliest);
  const period = periodIn(when, year, desk);
  return when.stated.year !== null || (period && period.to >= earliest)
    ? period
    : periodIn(when, year + 1, desk);
}

function askWhichDay(desk: Desk, when: When, text: string, days: readonly Day[]): void {
  const answers = days.map((day) => ({
    label: desk.formats.day(day),
    edits: replacing(when, wordsForDay(day)),
  }));
  desk.queries.push({ text, about: "date", answers });
}

function checked(desk: Desk, when: When, period: Period | null): Period | null {
  const { weekday } = when.stated;
  if (!period) {
    desk.queries.push({
      text: `There's no such date as ${typedAt(desk, when)}.`,
      about: "date",
      answers: [ignoring(when)],
    });
  } else if (when.maybeWeekLater) {
    askWhichDay(desk, when, `Which day is “${typedAt(desk, when)}”?`, [
      period.from,
      plusDays(period.from, 7),
    ]);
  } else if (when.reach === "day" && weekday !== null && weekday !== weekdayOf(period.from)) {
    const text = `${desk.formats.day(period.from, "short")} is a ${weekdayName(weekdayOf(period.from))}. Which day do you mean?`;
    askWhichDay(desk, when, text, [nextWeekday(plusDays(period.from, -3), weekday), period.from]);
  }
  return period;
}

/** An end or a skipped date, which comes on or after the day that its pattern starts. */
export const periodFrom = (desk: Desk, when: When, earliest: Day): Period | null =>
  checked(desk, when, firstPeriod(when, earliest, desk));

/** A start or a single game, which is usually ahead but may be past. `weekdays` are those that it should fall on. */
export function periodNearNow(
  desk: Desk,
  when: When,
  weekdays: readonly number[],
  isPastTense: boolean = false,
): Period | null {
  const today = desk.now.day;
  const ahead = firstPeriod(when, today, desk);
  const yearsAhead = when.stated.year === null ? 0 : when.stated.year - partsOf(today).year;
  // The 1930 or 2030 of "Jan 13 2030" is more likely a time.
  if (yearsAhead > 2 || yearsAhead < -10) {
    const next = firstPeriod({ ...when, stated: { ...when.stated, year: null } }, today, desk);
    askWhichDay(desk, when, `Is that really in the year ${when.stated.year}?`, next ? [next.from] : []);
  }
  if (!ahead || when.stated.year !== null) return checked(desk, when, ahead);
  const expected = when.stated.weekday === null ? weekdays : [when.stated.weekday];
  const fits = (period: Period | null): period is Period =>
    period !== null && expected.includes(weekdayOf(period.from));

  const swapped =
    when.stated.order === "either" && !fits(ahead)
      ? firstPeriod(when, today, { ...desk, order: desk.order === "dayFirst" ? "monthFirst" : "dayFirst" })
      : null;
  const daysAgo = 365 - daysBetween(today, ahead.from);
  const past =
    daysAgo <= (isPastTense ? 300 : MAYBE_PAST) ? periodIn(when, partsOf(ahead.to).year - 1, desk) : null;
  if (
    past &&
    (isPastTense || (when.reach !== "month" && (daysAgo <= JUST_PAST || (fits(past) && !fits(ahead)))))
  )
    return checked(desk, when, past);

  if (past && when.reach === "day" && (!fits(ahead) || fits(past))) {
    askWhichDay(desk, when, `Which year is ${typedAt(desk, when)} in?`, [past.from, ahead.from]);
  } else if (fits(swapped) && swapped.from < ahead.from) {
    askWhichDay(desk, when, `Which day is ${typedAt(desk, when)}?`, [swapped.from, ahead.from]);
  } else return checked(desk, when, ahead);
  return ahead;
}
