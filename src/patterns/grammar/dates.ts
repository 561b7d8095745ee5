import { gluedAt, type Read, readDayOfMonth, readNumber, readOrdinal, spanOf, textAt } from "@/lib/reading";

import { readCount, readLength } from "./amounts";
import { firstOf, kindBefore, type Meaning, type Reader, type Rule, type Scan, type When } from "./phrases";
import { AND, LIST_LINK, RANGE_LINK, saying, says } from "./sayings";
import { readTimes } from "./times";
import { ANY_WHEN, readDayNumber, readStartingPoint, readWhen } from "./whens";

const START = saying(
  "starting|starts|start|started|beginning|begins|begin|began|commencing|commences|opens|effective on|from|in|at|with|:?",
  "from|since|between",
  "as of",
  "start date :|is?",
  "kicks|kicking|kick off on|in?",
  "first|opening game|match|night|day|one|fixture is|:? on?",
  "1 st game|match is|:? on?",
  "opener is|:? on?",
);
const START_AFTER = saying("start|onward|onwards");
const DURING = saying(
  "in|during|throughout|for",
  "for|in|during? all of?",
  "for|in|during? the month|rest of",
);
const UNTIL = saying("up? until|till|til|to", "' til|till");
const THROUGH = saying(
  "through|thru to|until?",
  "ending|ends|end|finishing|finishes|finish on|in|:?",
  "wraps|wrapping up on|in?",
  "end date :|is?",
  "last|final game|match|night|day|one|fixture is|:? on?",
  "up? to|until|through and including",
);
const SKIP = saying(
  "except|excepting|excluding|excl|exc|ex|skip|skips|skipping|minus|without|not|but|besides|barring .|:? for? on|in|during?",
  "but|except not on|in|during?",
  "apart|aside from",
  "other than",
  "no game|games|match|matches|play|fixture|fixtures on|in|during|from|:?",
  "nothing on|in?",
  "dont|not|wont play|playing on|in?",
  "bye|byes|off|break week|weeks? is|are|:? on|in|from|for?",
);
const SKIP_AFTER = saying(
  "is|are? a|our|the? off|bye|byes|excluded|skipped week?",
  ":|-? no game|games",
  ":|- bye|off",
);
const SKIP_LINK = saying(",? and|&|+|or|nor on?", ",|/");
const LONGEST_LIST = 60;
const ON = saying("on", "date|dates :");
const WEEK = saying("week|weeks|wk #?");

/** The 17 of "Feb 10 and 17" is in the month before it. */
function readLater(scan: Scan, at: number, before: When): Read<When> | null {
  const { tokens } = scan;
  const whole = readWhen(scan, at);
  if (whole || before.reach !== "day") return whole;
  const date = readDayOfMonth(tokens, textAt(tokens, at) === "the" ? at + 1 : at);
  if (!date || date.value <= before.stated.date) return null;
  if (readCount(scan, at) ?? readLength(scan, at) ?? readTimes(scan, at)) return null;
  if (before.stated.order === "either") return null;
  const stated = { ...before.stated, date: date.value, weekday: null };
  return { value: { stated, reach: "day", ...spanOf(tokens, at, date.next) }, next: date.next };
}

function readRangeEnd(scan: Scan, from: Read<When>): Read<When> | null {
  const endAt = RANGE_LINK(scan.tokens, from.next);
  return endAt > from.next ? readLater(scan, endAt, from.value) : null;
}

/** Feb 10, 17 and March 3-17. A single day is a range from itself to itself. */
function readRanges(scan: Scan, first: Read<When>, link: typeof LIST_LINK): Read<[When, When][]> {
  const ranges: [When, When][] = [];
  for (let item = first; ;) {
    const last = readRangeEnd(scan, item) ?? item;
    ranges.push([item.value, last.value]);
    const itemAt = link(scan.tokens, last.next);
    const following = itemAt > last.next ? readLater(scan, itemAt, last.value) : readWhen(scan, itemAt);
    if (!following || ranges.length >= LONGEST_LIST) return { value: ranges, next: last.next };
    item = following;
  }
}

/** Week 4, weeks 3 and 5, the third week. */
function readWeekNumbers(scan: Scan, at: number): Read<number[]> | null {
  const { tokens } = scan;
  const nth = readOrdinal(tokens, textAt(tokens, at) === "the" ? at + 1 : at);
  if (nth && textAt(tokens, nth.next) === "week" && !/^(of|in)$/.test(textAt(tokens, nth.next + 1))) {
    return { value: [nth.value], next: nth.next + 1 };
  }
  if (!says(WEEK, tokens, at) && !says(WEEK, tokens, at - 1)) return null;
  const weeks: number[] = [];
  let next = at;
  for (let itemAt = WEEK(tokens, at); !readCount(scan, itemAt) && !readTimes(scan, itemAt);) {
    const week = readNumber(tokens, itemAt);
    if (!week) break;
    weeks.push(week.value);
    next = week.next;
    itemAt = LIST_LINK(tokens, next);
  }
  return weeks.length > 0 ? { value: weeks, next } : null;
}

/** Except Feb 17, no games Dec 20 to Jan 3, bye in week 4. */
const readSkip: Reader = (scan, at) => {
  const { tokens } = scan;
  let listAt = SKIP(tokens, at);
  if (listAt === at) return null;
  if (textAt(tokens, listAt) === "of") listAt--;
  const first = readWhen(scan, listAt, readDayNumber);
  if (first) {
    const { value: ranges, next } = readRanges(scan, first, SKIP_LINK);
    return { value: { kind: "skip", ranges, weeks: [] }, next };
  }
  const weeks = readWeekNumbers(scan, listAt);
  return weeks && { value: { kind: "skip", ranges: [], weeks: weeks.value }, next: weeks.next };
};

const starting = (when: When, until: When | null, next: number): Read<Meaning> => ({
  value: { kind: "start", when, until },
  next,
});

/** Starting Feb 3, from Feb 3 to Mar 24, between March and May. */
const readStart: Reader = (scan, at) => {
  const { tokens } = scan;
  const whenAt = START(tokens, at);
  const from = whenAt > at ? readWhen(scan, whenAt, readStartingPoint) : null;
  if (!from) return null;
  const isBetween = textAt(tokens, at) === "between" && says(AND, tokens, from.next);
  const until = isBetween ? readLater(scan, AND(tokens, from.next), from.value) : readRangeEnd(scan, from);
  // "From Feb 3 until April" leaves open whether April is in it, which the reader of ends asks about.
  const isVague =
    until?.value.reach === "month" && from.value.reach !== "month" && says(UNTIL, tokens, from.next);
  return until && !isVague
    ? starting(from.value, until.value, until.next)
    : starting(from.value, null, START_AFTER(tokens, from.next));
};

/** Until Feb 10, through March, last game on 3/24. */
const readEnd: Reader = (scan, at) => {
  const [afterUntil, afterThrough] = [UNTIL(scan.tokens, at), THROUGH(scan.tokens, at)];
  const whenAt = Math.max(afterUntil, afterThrough);
  const when = whenAt > at ? readWhen(scan, whenAt) : null;
  // "Looking forward to Feb 3" is no end.
  if (!when || (textAt(scan.tokens, at) === "to" && !kindBefore(scan, at) && !firstOf(scan.phrases, "start")))
    return null;
  const maybeBefore = when.value.reach === "month" && afterUntil > afterThrough;
  return { value: { kind: "end", when: when.value, maybeBefore }, next: when.next };
};

/** Dates with no word that gives them a role: Jan 20, Jan 13 and 20, Jan 20 - Feb 24, in April, Feb 17 off. */
const readDates: Reader = (scan, at) => {
  const { tokens } = scan;
  const afterDuring = DURING(tokens, at);
  const first = readWhen(scan, afterDuring > at ? afterDuring : ON(tokens, at), readDayNumber);
  if (!first || gluedAt(tokens, first.next) === "%") return null;
  const { value: ranges, next } = readRanges(scan, first, LIST_LINK);
  const afterSkip = SKIP_AFTER(tokens, next);
  if (afterSkip > next && !readSkip(scan, next) && !readSkip(scan, next + 1))
    return { value: { kind: "skip", ranges, weeks: [] }, next: afterSkip };
  if (says(START_AFTER, tokens, first.next) && !readTimes(scan, first.next))
    return starting(first.value, null, first.next + 1);

  const areDays = ranges.every(([from, to]) => from === to && from.reach === "day");
  if (areDays) return { value: { kind: "dates", whens: ranges.map(([day]) => day) }, next };
  // A month's name alone may be a word or a person: we may, ask April.
  if (next === at + 1 && (!kindBefore(scan, at) || textAt(tokens, at) === "may")) return null;
  const isRunOfMonths = ranges.every(
    ([{ reach, stated }], index) =>
      reach === "month" && (first.value.stated.month + index - stated.month) % 12 === 0,
  );
  const until = readRangeEnd(scan, first) ?? first;
  if (isRunOfMonths) return starting(first.value, ranges.at(-1)?.[1] ?? null, next);
  return until === first && first.value.reach === "day"
    ? { value: { kind: "dates", whens: [first.value] }, next: first.next }
    : starting(first.value, until.value, until.next);
};

export const DATE_RULES: Rule[] = [
  [readSkip, SKIP],
  [readStart, START],
  [readEnd, UNTIL, THROUGH],
  [readDates, DURING, ON, ANY_WHEN],
];
