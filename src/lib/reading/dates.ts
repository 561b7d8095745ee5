import { type Day, dayFrom } from "../time";
import { type CalendarNames, ENGLISH } from "./names";
import { digitsAt, readOrdinal } from "./numbers";
import { readTime } from "./times";
import { gluedAt, type Read, textAt, type Tokens, wordSet } from "./tokens";

export type DateOrder = "monthFirst" | "dayFirst";

/** A date as it was written. Nothing in it is guessed. */
export type StatedDate = {
  year: number | null;
  month: number;
  date: number;
  /**
   * What a date in figures shows about its writer's order. With "either", `month` and `date` hold the
   * month-first reading. Null when it shows nothing: a named month, a leading year, 3/3.
   */
  order: DateOrder | "either" | null;
  /** The weekday printed beside it, right or wrong. */
  weekday: number | null;
};

const LONGEST_MONTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const SEPARATORS = wordSet("/ - .");
const BEFORE_MONTH = wordSet("of de - / .");
const AFTER_WEEKDAY = wordSet(". , - : the le el den");

const exists = (month: number, date: number): boolean =>
  date >= 1 && date <= (LONGEST_MONTHS[month - 1] ?? 0);
const fullYear = (year: number): number => (year >= 100 ? year : year + (year < 70 ? 2000 : 1900));

function found(year: number | null, month: number, date: number, next: number): Read<StatedDate> | null {
  return exists(month, date) ? { value: { year, month, date, order: null, weekday: null }, next } : null;
}

function longYearAt(tokens: Tokens, at: number): number | null {
  const year = digitsAt(tokens, at, 4);
  return year !== null && year >= 1900 && year < 2100 ? year : null;
}

/** The digits are the hour of a time, as in "Jan 7:30" or "May 9pm". */
const startsTime = (tokens: Tokens, at: number): boolean => readTime(tokens, at)?.value.bare === false;

function readYearAfterName(tokens: Tokens, at: number): Read<number | null> {
  const mark = textAt(tokens, at);
  const isJoined = mark === "'" || (SEPARATORS.has(gluedAt(tokens, at)) && gluedAt(tokens, at + 1) !== "");
  let yearAt = isJoined || mark === "." || mark === "de" ? at + 1 : at;
  if (textAt(tokens, yearAt) === ",") yearAt++;
  const year = longYearAt(tokens, yearAt) ?? (isJoined ? digitsAt(tokens, yearAt, 2) : null);
  return year === null || startsTime(tokens, yearAt)
    ? { value: null, next: at }
    : { value: fullYear(year), next: yearAt + 1 };
}

/** 13, 13th, thirteenth: a day of the month that is not the start of a time. */
export function readDayOfMonth(tokens: Tokens, at: number): Read<number> | null {
  const digits = digitsAt(tokens, at, 1, 2);
  const read =
    readOrdinal(tokens, at) ??
    (digits === null || startsTime(tokens, at) ? null : { value: digits, next: at + 1 });
  return read && read.value >= 1 && read.value <= 31 ? read : null;
}

/** Jan 13, January the 13th 2027, Jan-13-27. */
function readMonthThenDate(tokens: Tokens, at: number, month: number): Read<StatedDate> | null {
  const separator = gluedAt(tokens, at + 1);
  let dateAt = SEPARATORS.has(separator) ? at + 2 : at + 1;
  if (textAt(tokens, dateAt) === "the") dateAt++;
  const date = readDayOfMonth(tokens, dateAt);
  if (!date) return null;
  // "Jan 13-27" is a range and "Jan 13/27" a list, but "Jan-13-27" has a year.
  const after = gluedAt(tokens, date.next);
  const runsOn =
    (after === "-" || after === "/") && after !== separator && !longYearAt(tokens, date.next + 1);
  const year = runsOn ? { value: null, next: date.next } : readYearAfterName(tokens, date.next);
  return found(year.value, month, date.value, year.next);
}

/** 13 Jan, 13th of January, 13-Jan-27, 13. Januar 2027, 13 de enero de 2027. */
function readDateThenMonth(tokens: Tokens, at: number, { months }: CalendarNames): Read<StatedDate> | null {
  const digits = digitsAt(tokens, at, 1, 2);
  const date = readOrdinal(tokens, at) ?? (digits === null ? null : { value: digits, next: at + 1 });
  if (!date) return null;
  const monthAt = BEFORE_MONTH.has(textAt(tokens, date.next)) ? date.next + 1 : date.next;
  const month = months.get(textAt(tokens, monthAt));
  if (!month) return null;
  const year = readYearAfterName(tokens, monthAt + 1);
  // In "Week 2 Jan 13" the month belongs to the number after it.
  const isPlainNumber = digits !== null && date.next === at + 1;
  if (isPlainNumber && year.value === null && readMonthThenDate(tokens, monthAt, month)) return null;
  return found(year.value, month, date.value, year.next);
}

function inEitherOrder(year: number | null, a: number, b: number, next: number): Read<StatedDate> | null {
  const read = found(year, a, b, next) ?? found(year, b, a, next);
  if (read && a !== b) read.value.order = !exists(a, b) ? "dayFirst" : exists(b, a) ? "either" : "monthFirst";
  return read;
}

/** 1/13, 13.01.2027, 2027-01-13, 20270113. Two figures with a dash, such as 11-6, are a score. */
function readFigures(tokens: Tokens, at: number, names: CalendarNames): Read<StatedDate> | null {
  const packed = digitsAt(tokens, at, 8);
  if (packed !== null && packed >= 1900_00_00 && packed < 2100_00_00) {
    return found(Math.floor(packed / 1_00_00), Math.floor(packed / 100) % 100, packed % 100, at + 1);
  }
  const separator = gluedAt(tokens, at + 1);
  const second = SEPARATORS.has(separator) && tokens[at + 2]?.glued ? digitsAt(tokens, at + 2, 1, 2) : null;
  if (second === null) return null;
  const isClosed = gluedAt(tokens, at + 3) === separator;
  const hasThird = isClosed && tokens[at + 4]?.kind === "digits" && tokens[at + 4]?.glued;

  const leadingYear = longYearAt(tokens, at);
  if (leadingYear)
    return hasThird ? found(leadingYear, second, digitsAt(tokens, at + 4, 1, 2) ?? 0, at + 5) : null;
  const first = digitsAt(tokens, at, 1, 2);
  if (first === null) return null;
  if (hasThird) {
    const year = longYearAt(tokens, at + 4) ?? digitsAt(tokens, at + 4, 2);
    return year === null ? null : inEitherOrder(fullYear(year), first, second, at + 5);
  }
  if (separator === "/")
    return startsTime(tokens, at + 2) ? null : inEitherOrder(null, first, second, at + 3);
  const isGerman = separator === "." && isClosed && names !== ENGLISH;
  return isGerman ? found(null, second, first, at + 4) : null;
}

function readPlainDate(tokens: Tokens, at: number, names: CalendarNames): Read<StatedDate> | null {
  const token = tokens[at];
  if (token?.kind === "digits") return readFigures(tokens, at, names) ?? readDateThenMonth(tokens, at, names);
  if (token?.kind !== "word") return null;
  const month = names.months.get(token.text);
  return month ? readMonthThenDate(tokens, at, month) : readDateThenMonth(tokens, at, names);
}

/** A date with its month, and with the weekday if one is printed before it or in brackets after it. */
export function readDate(
  tokens: Tokens,
  at: number,
  names: CalendarNames = ENGLISH,
): Read<StatedDate> | null {
  const word = textAt(tokens, at);
  const weekday = tokens[at]?.kind === "word" ? names.weekdays.get(word) : undefined;
  if (weekday !== undefined) {
    let dateAt = at + 1;
    while (dateAt < at + 4 && AFTER_WEEKDAY.has(textAt(tokens, dateAt))) dateAt++;
    const read = readPlainDate(tokens, dateAt, names);
    // "Mar" is Tuesday in French and Spanish, but not in "Mar 3/10".
    const isMonth = read?.value.year === null && read.value.order !== null && names.months.has(word);
    if (read && !isMonth) return { value: { ...read.value, weekday }, next: read.next };
  }
  const read = readPlainDate(tokens, at, names);
  if (!read || textAt(tokens, read.next) !== "(" || textAt(tokens, read.next + 2) !== ")") return read;
  const bracketed = names.weekdays.get(textAt(tokens, read.next + 1));
  return bracketed === undefined
    ? read
    : { value: { ...read.value, weekday: bracketed }, next: read.next + 3 };
}

/** The day that was meant, given the year and order to use where it states none. Null if there is no such day. */
export function dayOf(stated: StatedDate, year: number, order: DateOrder = "monthFirst"): Day | null {
  return stated.order === "either" && order === "dayFirst"
    ? dayFrom(stated.year ?? year, stated.date, stated.month)
    : dayFrom(stated.year ?? year, stated.month, stated.date);
}
