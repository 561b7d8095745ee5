import { cached } from "@/lib/memo";
import {
  digitsAt,
  ENGLISH,
  perWord,
  type Read,
  readDate,
  readNumber,
  readOrdinal,
  readTime,
  spanOf,
  type StatedDate,
  textAt,
} from "@/lib/reading";
import { type Day, dayFrom, daysInMonth, nextWeekday, partsOf, plusDays, plusMonths } from "@/lib/time";

import { readCount } from "./amounts";
import { NUMBERS, type Scan, type When } from "./phrases";
import { saying, says, type Worded } from "./sayings";
import { DAY_PARTS } from "./times";
import { STREETS } from "./vocabulary";
import { isPluralDay, LAST, readNth, readWeekday } from "./weekdays";

type Found = Read<Omit<When, "start" | "end">> | null;

const DAYS_AWAY = new Map(
  Object.entries({
    today: 0,
    tonight: 0,
    tonite: 0,
    tomorrow: 1,
    tommorow: 1,
    tmrw: 1,
    tmr: 1,
    tmw: 1,
  }),
);
const THIS_OR_NEXT = saying("this coming?", "the? coming", "next");
const WEEK_OF = saying("the? week|wk of|commencing|beginning", "w / c");
const MONTH_END = saying("the? end of?");
const MONTH_START = saying("the? start|beginning of");
const THE_MONTH = saying("the|this|next month");
const OF = saying("of|in");
const NOT_A_DATE = saying(
  "week|weeks|game|games|match|one|two|three|half|time|round|of|place|base|period|inning|floor",
);

const firstWords = cached<void, Set<string>>(
  () =>
    new Set([
      ...[THIS_OR_NEXT, WEEK_OF, MONTH_END, MONTH_START].flatMap((wording) => [...wording.firstWords()]),
      ...[...ENGLISH.weekdays.keys()].filter((word) => !isPluralDay(word)),
      ...["last", ...NUMBERS, ...DAYS_AWAY.keys(), ...ENGLISH.months.keys()],
    ]),
);
export const ANY_WHEN: Worded = { firstWords };
const opensWhen = perWord((word) => /^\d/.test(word) || firstWords().has(word));

function statedDay(day: Day, weekday: number | null = null): StatedDate {
  const { year, month, date } = partsOf(day);
  return { year, month, date, order: null, weekday };
}

const onDay = (day: Day, next: number, weekday?: number): Found => ({
  value: { stated: statedDay(day, weekday), reach: "day" },
  next,
});

export const mondayOf = (day: Day): Day => nextWeekday(plusDays(day, -6), 1);

/** Tomorrow, tonight, this Sunday, next week, next month. */
function readRelative({ tokens, today }: Scan, at: number): Found {
  const word = textAt(tokens, at);
  const away = DAYS_AWAY.get(word);
  if (away !== undefined) {
    const dayPart = word.startsWith("toni") ? "night" : undefined;
    return { value: { stated: statedDay(plusDays(today, away)), reach: "day", dayPart }, next: at + 1 };
  }
  const unitAt = THIS_OR_NEXT(tokens, at);
  if (unitAt === at) return null;
  const dated = readDate(tokens, unitAt);
  if (dated) return { value: { stated: dated.value, reach: "day" }, next: dated.next };

  const [unit, next, ahead] = [textAt(tokens, unitAt), unitAt + 1, word === "next" ? 1 : 0];
  if (unit === "week")
    return { value: { stated: statedDay(plusDays(mondayOf(today), 7 * ahead)), reach: "week" }, next };
  if (unit === "month")
    return { value: { stated: statedDay(plusMonths(today, ahead)), reach: "month" }, next };
  const dayPart = word === "this" ? DAY_PARTS.get(unit) : undefined;
  if (dayPart) return { value: { stated: statedDay(today), reach: "day", dayPart }, next };
  const weekday = readWeekday(tokens, unitAt);
  if (!weekday) return null;
  const day = nextWeekday(plusDays(today, ahead), weekday.value);
  const maybeWeekLater = ahead === 1 && mondayOf(day) === mondayOf(today);
  return {
    value: { stated: statedDay(day, weekday.value), reach: "day", maybeWeekLater },
    next: weekday.next,
  };
}

/** March, the end of March, the start of April 2028. */
function readMonth(scan: Scan, at: number): Found {
  const { tokens } = scan;
  const [afterEnd, afterStart] = [MONTH_END(tokens, at), MONTH_START(tokens, at)];
  const monthAt = Math.max(afterEnd, afterStart);
  if (afterEnd > at && says(THE_MONTH, tokens, monthAt)) {
    const stated = statedDay(plusMonths(scan.today, textAt(tokens, monthAt) === "next" ? 1 : 0));
    return { value: { stated, reach: "monthEnd" }, next: monthAt + 2 };
  }
  const month = ENGLISH.months.get(textAt(tokens, monthAt));
  if (!month) return null;
  const year = /^20\d\d$/.test(textAt(tokens, monthAt + 1)) ? digitsAt(tokens, monthAt + 1, 4) : null;
  // "Feb 30" is a date that doesn't exist, and not February.
  const isBadDate =
    digitsAt(tokens, monthAt + 1, 1, 3) !== null &&
    readTime(tokens, monthAt + 1)?.value.bare !== false &&
    !readCount(scan, monthAt + 1);
  if (isBadDate) return null;
  const reach = afterEnd > at ? "monthEnd" : afterStart > at ? "day" : "month";
  return {
    value: { stated: { year, month, date: 1, order: null, weekday: null }, reach },
    next: monthAt + (year ? 2 : 1),
  };
}

/** The first Monday in March. */
function readNthOfMonth(scan: Scan, at: number): Found {
  const { tokens, today } = scan;
  const nth = readNth(tokens, at);
  const weekday = nth && readWeekday(tokens, nth.next);
  const named = weekday && says(OF, tokens, weekday.next) ? readMonth(scan, weekday.next + 1) : null;
  if (!nth || !weekday || !named) return null;
  const [now, { month }] = [partsOf(today), named.value.stated];
  const year = named.value.stated.year ?? now.year + (month < now.month ? 1 : 0);
  const earliest = dayFrom(
    year,
    month,
    nth.value === LAST ? daysInMonth(year, month) - 6 : nth.value * 7 - 6,
  );
  const day = earliest && nextWeekday(earliest, weekday.value);
  return day && partsOf(day).month === month ? onDay(day, named.next, weekday.value) : null;
}

/** The 20th, Wednesday the 20th: the next day with that number. */
export function readDayNumber({ tokens, today }: Scan, at: number): Found {
  const weekday = readWeekday(tokens, at);
  const theAt = weekday?.next ?? at;
  const hasThe = textAt(tokens, theAt) === "the";
  const date = weekday || hasThe ? readOrdinal(tokens, hasThe ? theAt + 1 : theAt) : null;
  if (!date || says(NOT_A_DATE, tokens, date.next) || STREETS.has(textAt(tokens, date.next))) return null;
  if (readWeekday(tokens, date.next) || readNth(tokens, date.next + 1)) return null;
  for (let ahead = 0; ahead < 3; ahead++) {
    const { year, month } = partsOf(plusMonths(today, ahead));
    const day = dayFrom(year, month, date.value);
    if (day && day >= today) return onDay(day, date.next, weekday?.value);
  }
  return null;
}

/** What can only follow "starting": now, Wednesday, in two weeks. */
export function readStartingPoint(scan: Scan, at: number): Found {
  const { tokens, today } = scan;
  if (textAt(tokens, at) === "now") return onDay(today, at + 1);
  const weeks = textAt(tokens, at - 1) === "in" ? readNumber(tokens, at) : null;
  if (weeks && /^weeks?$/.test(textAt(tokens, weeks.next)))
    return onDay(plusDays(today, 7 * Math.min(weeks.value, 520)), weeks.next + 1);
  const weekday = textAt(tokens, at).endsWith("days") ? null : readWeekday(tokens, at);
  return (
    readDayNumber(scan, at) ??
    (weekday && onDay(nextWeekday(today, weekday.value), weekday.next, weekday.value))
  );
}

function readAnywhere(scan: Scan, at: number): Found {
  const { tokens } = scan;
  if (!opensWhen(tokens, at)) return null;
  const afterWeek = WEEK_OF(tokens, at);
  const dateAt = textAt(tokens, afterWeek) === "the" ? afterWeek + 1 : afterWeek;
  const date = readDate(tokens, dateAt);
  if (date) return { value: { stated: date.value, reach: afterWeek > at ? "week" : "day" }, next: date.next };
  const worded = tokens[at]?.kind === "word" ? (readRelative(scan, at) ?? readMonth(scan, at)) : null;
  return worded ?? readNthOfMonth(scan, dateAt);
}

/** A day, a week or a month. `otherwise` reads the forms that only some places allow. */
export function readWhen(scan: Scan, at: number, otherwise?: typeof readAnywhere): Read<When> | null {
  const found = readAnywhere(scan, at) ?? otherwise?.(scan, at);
  if (!found) return null;
  const { stated, reach, maybeWeekLater, dayPart } = found.value;
  const { start, end } = spanOf(scan.tokens, at, found.next);
  return { value: { stated, reach, maybeWeekLater, dayPart, start, end }, next: found.next };
}
