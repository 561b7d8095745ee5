import { readDate, readDayOfMonth, type StatedDate } from "./dates";
import { ALL_LANGUAGES, type CalendarNames } from "./names";
import { digitsAt } from "./numbers";
import { readTime, readTimeRange, type StatedTime, type TimeRange } from "./times";
import { gluedAt, type Read, type Span, spanOf, textAt, tokenize, type Tokens, wordSet } from "./tokens";

export type FoundDate = Span & { kind: "date"; date: StatedDate; until: StatedDate | null };
export type FoundTime = Span &
  TimeRange & {
    kind: "time";
    /** Minutes ahead of UTC, where it ends in Z, UTC, GMT or an offset. */
    offset: number | null;
  };
export type Found = FoundDate | FoundTime;

const RANGE_WORDS = wordSet("- to through thru until au al bis");

function readDateRange(tokens: Tokens, at: number, names: CalendarNames): Read<FoundDate> | null {
  const first = readDate(tokens, at, names);
  if (!first) return null;
  let last = RANGE_WORDS.has(textAt(tokens, first.next)) ? readDate(tokens, first.next + 1, names) : null;
  if (!last && gluedAt(tokens, first.next) === "-" && first.value.year === null) {
    const date = readDayOfMonth(tokens, first.next + 1);
    if (date && date.value > first.value.date) {
      last = { value: { ...first.value, date: date.value, weekday: null }, next: date.next };
    }
  }
  const { next } = last ?? first;
  return {
    value: { kind: "date", date: first.value, until: last?.value ?? null, ...spanOf(tokens, at, next) },
    next,
  };
}

/** Z, UTC, +01:00, -0500, GMT-5. A minus counts only where the time cannot be the start of a range. */
function readOffset(tokens: Tokens, at: number, isStamp: boolean): Read<number> | null {
  if (gluedAt(tokens, at) === "z") return { value: 0, next: at + 1 };
  const isNamed = textAt(tokens, at) === "utc" || textAt(tokens, at) === "gmt";
  const signAt = isNamed ? at + 1 : at;
  const sign = textAt(tokens, signAt);
  const size =
    sign === "+" || (sign === "-" && (isStamp || isNamed))
      ? digitsAt(tokens, signAt + 1, isNamed ? 1 : 2, 4)
      : null;
  if (size === null || !tokens[signAt + 1]?.glued) return isNamed ? { value: 0, next: at + 1 } : null;
  const extra = gluedAt(tokens, signAt + 2) === ":" ? digitsAt(tokens, signAt + 3, 2) : null;
  const isPacked = textAt(tokens, signAt + 1).length > 2;
  const minutes = isPacked ? Math.floor(size / 100) * 60 + (size % 100) : size * 60 + (extra ?? 0);
  const next = signAt + (extra === null ? 2 : 4);
  return minutes > 14 * 60 || gluedAt(tokens, next) === ":"
    ? null
    : { value: sign === "-" ? 0 - minutes : minutes, next };
}

/** The 211500 of 20270113T211500Z. */
function readPackedTime(tokens: Tokens, at: number): Read<StatedTime> | null {
  const packed = digitsAt(tokens, at, 6) ?? Infinity;
  const [hour, minute] = [Math.floor(packed / 1_00_00), Math.floor(packed / 100) % 100];
  return hour < 24 && minute < 60
    ? { value: { minutes: hour * 60 + minute, half: "24h", bare: false }, next: at + 1 }
    : null;
}

function readClearTime(tokens: Tokens, at: number, isIso: boolean): Read<FoundTime> | null {
  const single = (isIso ? readPackedTime(tokens, at) : null) ?? readTime(tokens, at);
  if (!single) return null;
  const offset = readOffset(tokens, single.next, isIso || gluedAt(tokens, at + 3) === ":");
  const isStamp = isIso || (offset !== null && !single.value.bare);
  const half = single.value.half === "stated" ? "stated" : "24h";
  const range: Read<TimeRange> | null = isStamp
    ? {
        value: { time: { minutes: single.value.minutes, half, bare: false }, until: null },
        next: (offset ?? single).next,
      }
    : readTimeRange(tokens, at);
  if (!range || range.value.time.bare) return null;
  const value = {
    ...range.value,
    offset: isStamp ? (offset?.value ?? null) : null,
    ...spanOf(tokens, at, range.next),
  };
  return { value: { kind: "time", ...value }, next: range.next };
}

/** The digits that end U12 or 25:09 start nothing of their own. */
const isTail = (tokens: Tokens, at: number): boolean =>
  gluedAt(tokens, at) !== "" &&
  (tokens[at - 1]?.kind === "word" || (gluedAt(tokens, at - 1) === ":" && tokens[at - 2]?.kind === "digits"));

/** Every date and unmistakable time in a text, in order. An ISO stamp gives a date and then a time. */
export function findDatesAndTimes(text: string, names: CalendarNames = ALL_LANGUAGES): Found[] {
  const tokens = tokenize(text);
  const found: Found[] = [];
  for (let at = 0, afterDate = -1; at < tokens.length;) {
    const isIso = at === afterDate + 1 && gluedAt(tokens, at - 1) === "t";
    const read =
      !isIso && isTail(tokens, at)
        ? null
        : ((isIso ? null : readDateRange(tokens, at, names)) ?? readClearTime(tokens, at, isIso));
    if (read) found.push(read.value);
    if (read?.value.kind === "date") afterDate = read.next;
    at = read?.next ?? at + 1;
  }
  return found;
}
