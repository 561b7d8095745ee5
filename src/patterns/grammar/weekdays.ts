import {
  ENGLISH,
  gluedAt,
  misspeltWeekday,
  perWord,
  type Read,
  readOrdinal,
  textAt,
  type Tokens,
} from "@/lib/reading";

import { NUMBERS, type Reader, type Rule } from "./phrases";
import { AND, LIST_LINK, RANGE_LINK, saying, says } from "./sayings";

export const LAST = -1;

const WORKING_DAYS = [1, 2, 3, 4, 5];
const GROUPS = new Map([
  ["weekdays", WORKING_DAYS],
  ["daily", [...WORKING_DAYS, 6, 0]],
  ["mwf", [1, 3, 5]],
  ["mw", [1, 3]],
  ["tth", [2, 4]],
  ["tuth", [2, 4]],
]);
const SHORT_PLURALS = new Map(Object.entries({ mons: 1, fris: 5, sats: 6 }));
/** These are weekdays only beside a slash, as in M/W. */
const INITIALS = new Map(Object.entries({ su: 0, m: 1, t: 2, tu: 2, w: 3, th: 4, f: 5, sa: 6 }));

const LEAD = saying("on? every|each single?", "on the|a?", "the", "day|days :", "all");
const EVERY_OTHER = saying("on? every|each other|alternate", "on? alternate|alternating|alt");
const OF_THE_MONTH = saying("of|in the|each|every? month", "each|every|a|per month", "monthly");
const REPEATED_LEAD = saying("on");

const weekdayAt = perWord(
  (word) => ENGLISH.weekdays.get(word) ?? SHORT_PLURALS.get(word) ?? misspeltWeekday(word),
);
const initialAt = perWord((word) => INITIALS.get(word) ?? null);
const groupAt = perWord((word) => GROUPS.get(word) ?? null);

const isBesideSlash = (tokens: Tokens, at: number): boolean =>
  (gluedAt(tokens, at + 1) === "/" && INITIALS.has(gluedAt(tokens, at + 2))) ||
  gluedAt(tokens, at - 1) === "/";

export function readWeekday(tokens: Tokens, at: number): Read<number> | null {
  const initial = initialAt(tokens, at);
  const value = initial !== null && isBesideSlash(tokens, at) ? initial : weekdayAt(tokens, at);
  if (value === null) return null;
  return { value, next: textAt(tokens, at).length < 6 && gluedAt(tokens, at + 1) === "." ? at + 2 : at + 1 };
}

export const isPluralDay = (word: string): boolean => word.length > 5 && word.endsWith("s");

/** Tue/Thu, Mondays and Wednesdays, Mon-Fri, MWF. */
function readList(tokens: Tokens, at: number): Read<number[]> | null {
  const group = groupAt(tokens, at);
  if (group) return { value: group, next: at + 1 };
  const first = readWeekday(tokens, at);
  if (!first) return null;
  const weekdays = [first.value];
  for (let last = first; ;) {
    const afterRange = RANGE_LINK(tokens, last.next);
    const itemAt = afterRange > last.next ? afterRange : REPEATED_LEAD(tokens, LIST_LINK(tokens, last.next));
    const item = readWeekday(tokens, itemAt);
    // "Taco Tuesday, Mondays" is no list.
    const isAlike = item && isPluralDay(textAt(tokens, at)) === isPluralDay(textAt(tokens, itemAt));
    if (!item || !(isAlike || says(AND, tokens, last.next) || textAt(tokens, last.next) === "/")) {
      return { value: last === first ? weekdays : [...new Set(weekdays)], next: last.next };
    }
    if (afterRange > last.next)
      for (let day = last.value; day !== item.value; day = (day + 1) % 7) weekdays.push(day);
    weekdays.push(item.value);
    last = item;
  }
}

/** First, 3rd, last: a weekday's place in its month. */
export function readNth(tokens: Tokens, at: number): Read<number> | null {
  const read = textAt(tokens, at) === "last" ? { value: LAST, next: at + 1 } : readOrdinal(tokens, at);
  return read && read.value !== 0 && read.value <= 5 ? read : null;
}

/** Wednesdays, every other Tuesday, the first and third Monday of the month. */
const readWeekdays: Reader = ({ tokens }, at) => {
  const afterOther = EVERY_OTHER(tokens, at);
  let listAt = afterOther > at ? afterOther : LEAD(tokens, at);
  const saysEvery = listAt > at && /^(every|each|single)$/.test(textAt(tokens, listAt - 1));
  const nths: number[] = [];
  for (
    let nth = readNth(tokens, listAt);
    nth && nths.length < 5;
    nth = readNth(tokens, LIST_LINK(tokens, listAt))
  ) {
    nths.push(nth.value);
    listAt = nth.next;
  }
  const list = readList(tokens, listAt);
  if (!list) return null;
  const next = nths.length > 0 ? OF_THE_MONTH(tokens, list.next) : list.next;
  const repeats = saysEvery || isPluralDay(textAt(tokens, listAt));
  const every = afterOther > at ? 2 : repeats ? 1 : null;
  const maybeEveryNth = nths.length === 1 && next === list.next;
  return { value: { kind: "weekdays", weekdays: list.value, every, nths, maybeEveryNth }, next };
};

export const WEEKDAY_RULE: Rule = [
  readWeekdays,
  LEAD,
  EVERY_OTHER,
  NUMBERS,
  ["last", ...ENGLISH.weekdays.keys(), ...GROUPS.keys(), ...SHORT_PLURALS.keys(), ...INITIALS.keys()],
];
