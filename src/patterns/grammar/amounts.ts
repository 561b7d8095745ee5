import { digitsAt, gluedAt, type Read, readNumber, textAt, type Tokens, wordSet } from "@/lib/reading";

import { type CountUnit, type Meaning, NUMBERS, type Reader, type Rule } from "./phrases";
import { phrasebook, saying, says } from "./sayings";
import { isPluralDay, readWeekday } from "./weekdays";

const unitRows = (unit: CountUnit, size: number, words: string): [string, [CountUnit, number]][] =>
  words.split(" ").map((word) => [word, [unit, size]]);

const UNITS = new Map([
  ...unitRows("weeks", 1, "week weeks wk wks w weekends"),
  ...unitRows("weeks", 2, "fortnight fortnights"),
  ...unitRows("weeks", 52, "year years yr yrs"),
  ...unitRows("months", 1, "month months mo mos mths"),
  ...unitRows("games", 1, "game games gm gms match matches fixture fixtures"),
  ...unitRows("days", 1, "nights evenings dates doubleheaders"),
  ...unitRows("times", 1, "times x × sessions rounds"),
]);
const NOT_AFTER_A = wordSet("game match fixture gm w x");

const COUNT_LEAD = saying(
  "for|over the? next|following|coming?",
  "the? next",
  "for? a total of",
  "lasting|lasts",
);
const GAMES = saying("night|evening|morning? games|matches");
const GAMES_EVERY = saying("games|matches every|each");
const GAME_DAYS = saying("game day|days|night|nights");
const BEFORE_UNIT = saying("-", "straight|consecutive|more|total|full|whole|league", "regular -? season");
const AFTER_UNIT = saying("straight|running|total|long|only", "in a row", "in total|all");
const NOT_A_COUNT = saying(
  "off|break|bye|ago|later|earlier|before|after|apart|away|out|notice",
  "each|per|a night|day|week|month",
  "from now|today",
);
const APART_FROM = saying("apart from");
const TIMES_SIGN = saying("x|×");

const LENGTH_LEAD = saying("for|lasting|lasts|last", "length|duration :?");
const MINUTES = wordSet("minutes minute mins min");
const HOURS = wordSet("hours hour hrs hr h");
const AND_A_HALF = saying("and a half", "½", "1 / 2");
const NOT_A_LENGTH = saying(
  "early|earlier|before|late|later|after|ahead|prior|away|apart|halves|periods|quarters|break|drive|warm|warmup",
);
export const LONGEST_HOURS = 12;

const EVERY = saying("once? every|each");
const A_WEEK = saying("a|per|each|every|/ week|wk", "weekly");

const everyWeekOn = (...weekdays: number[]): Meaning => ({
  kind: "weekdays",
  weekdays,
  every: 1,
  nths: [],
  maybeEveryNth: false,
});

const FIXED = phrasebook<Meaning>(
  [{ kind: "cadence", every: 1 }, "weekly", "every|each single? week|wk"],
  [{ kind: "cadence", every: 2 }, "every other|second|alternate week|wk", "on? alternate|alternating weeks"],
  [{ kind: "cadence", every: 2 }, "every 2 nd week", "fortnightly|biweekly|eow", "bi -? weekly"],
  [{ kind: "cadence", every: 2 }, "every fortnight", "once a fortnight"],
  [{ kind: "perWeek", games: 1 }, "once a|per|each|every week"],
  [{ kind: "perWeek", games: 2 }, "twice a|per|each|every week", "twice weekly"],
  [{ kind: "count", amount: 1, unit: "days" }, "just|only once", "one -? off", "a? single game|match"],
  [{ kind: "count", amount: 26, unit: "weeks" }, "for? half a year"],
  [{ kind: "length", minutes: 30 }, "for? half an hour"],
  [{ kind: "length", minutes: 60 }, "hour -? long"],
  [everyWeekOn(1, 2, 3, 4, 5, 6, 0), "every|each day"],
  [everyWeekOn(1, 2, 3, 4, 5), "every|each weekday"],
  [{ kind: "monthly" }, "monthly", "once a|per month", "every|each month"],
  [{ kind: "doubleheader" }, "doubleheader|doubleheaders|dh|tripleheader", "double -? header|headers"],
  [{ kind: "doubleheader" }, "back -? to -? back", "2|two games a|per|each night|day"],
  [{ kind: "respectively" }, "respectively"],
  [{ kind: "rotation" }, "in|on rotation|turn|turns|repeat", "and|then repeat"],
);

/** Wordings that always mean the same. */
const readFixed: Reader = ({ tokens }, at) => {
  const read = FIXED(tokens, at);
  return read?.value.kind === "length" && says(NOT_A_LENGTH, tokens, read.next) ? null : read;
};

/** 8, eight, a, a dozen, ten (10). */
function readAmount(tokens: Tokens, at: number): Read<number> | null {
  const word = textAt(tokens, at);
  const read = word === "a" || word === "an" ? { value: 1, next: at + 1 } : readNumber(tokens, at);
  if (!read) return null;
  const after = textAt(tokens, read.next);
  if (after === "dozen") return { value: read.value * 12, next: read.next + 1 };
  const isRestated = after === "(" && digitsAt(tokens, read.next + 1, 1, 2) === read.value;
  return isRestated ? { value: read.value, next: read.next + 3 } : read;
}

const count = (amount: number, [unit, size]: [CountUnit, number], next: number): Read<Meaning> => ({
  value: { kind: "count", amount: amount * size, unit },
  next,
});

/** x8, Weeks: 8. */
function readUnitFirst(tokens: Tokens, at: number): Read<Meaning> | null {
  const unit = UNITS.get(textAt(tokens, at));
  if (!unit) return null;
  const isLabel = textAt(tokens, at + 1) === ":";
  const amount =
    isLabel || says(TIMES_SIGN, tokens, at) ? readNumber(tokens, isLabel ? at + 2 : at + 1) : null;
  if (!amount) return null;
  const ownUnit = UNITS.get(textAt(tokens, amount.next));
  if (ownUnit) return count(amount.value, ownUnit, amount.next + 1);
  return !isLabel || /^[\n,;.]?$/.test(textAt(tokens, amount.next))
    ? count(amount.value, unit, amount.next)
    : null;
}

/** For 8 weeks, ten games, an 8-week season, x8, 2 games a week, and the 8 of "8 Wednesdays". */
export const readCount: Reader = ({ tokens }, at) => {
  const amountAt = COUNT_LEAD(tokens, at);
  const amount = readAmount(tokens, amountAt);
  if (!amount) return readUnitFirst(tokens, at);
  const isArticle = amount.value === 1 && textAt(tokens, amountAt).startsWith("a");
  const unitAt = BEFORE_UNIT(tokens, amount.next);
  const word = textAt(tokens, unitAt);
  if (isArticle && (amountAt === at || NOT_AFTER_A.has(word))) return null;
  if (isPluralDay(word) && readWeekday(tokens, unitAt)) {
    return count(amount.value, [textAt(tokens, amountAt - 1) === "next" ? "weeks" : "days", 1], unitAt);
  }

  const weekday = UNITS.has(word) || isArticle ? null : readWeekday(tokens, unitAt);
  if (weekday && says(GAMES, tokens, weekday.next)) return count(amount.value, ["games", 1], unitAt);
  if (amount.value === 2 && says(GAMES_EVERY, tokens, unitAt) && readWeekday(tokens, unitAt + 2)) {
    return { value: { kind: "doubleheader" }, next: unitAt + 1 };
  }
  if (says(GAME_DAYS, tokens, unitAt)) return count(amount.value, ["days", 1], unitAt + 2);
  const unit = UNITS.get(word);
  if (!unit) {
    // The 8 of "8 or 10 weeks" is a count of its own, so that the two can be offered as a choice.
    const isLinked = /^(or|to)$/.test(textAt(tokens, amount.next)) || gluedAt(tokens, amount.next) === "-";
    const other = isLinked ? readNumber(tokens, amount.next + 1) : null;
    const sharedUnit = other && UNITS.get(textAt(tokens, other.next));
    return sharedUnit ? count(amount.value, sharedUnit, amount.next) : null;
  }
  // In "Route 66 x4" the sign belongs to the number after it.
  if (says(TIMES_SIGN, tokens, unitAt) && !tokens[unitAt]?.glued && tokens[unitAt + 1]?.kind === "digits")
    return null;
  const afterWeek = A_WEEK(tokens, unitAt + 1);
  if (afterWeek > unitAt + 1 && unit[0] !== "weeks" && amount.value < 5) {
    return { value: { kind: "perWeek", games: amount.value }, next: afterWeek };
  }
  return says(NOT_A_COUNT, tokens, unitAt + 1) && !says(APART_FROM, tokens, unitAt + 1)
    ? null
    : count(amount.value, unit, AFTER_UNIT(tokens, unitAt + 1));
};

/** Every 3 weeks. */
const readCadence: Reader = ({ tokens }, at) => {
  const numberAt = EVERY(tokens, at);
  const number = numberAt > at ? readNumber(tokens, numberAt) : null;
  const unit = number && UNITS.get(textAt(tokens, number.next));
  return unit?.[0] === "weeks" && number?.value && number.value <= 52
    ? { value: { kind: "cadence", every: number.value * unit[1] }, next: number.next + 1 }
    : null;
};

/** For 90 minutes, 1.5 hours, an hour and a half, 1h30, 50-minute games. */
export const readLength: Reader = ({ tokens }, at) => {
  const amount = readAmount(tokens, LENGTH_LEAD(tokens, at));
  if (!amount) return null;
  let { value, next } = amount;
  const addHalf = (): void => {
    if (says(AND_A_HALF, tokens, next)) [value, next] = [value + 0.5, AND_A_HALF(tokens, next)];
  };
  if (gluedAt(tokens, next) === "." && /^\d/.test(gluedAt(tokens, next + 1))) {
    [value, next] = [value + Number(`.${textAt(tokens, next + 1)}`), next + 2];
  }
  addHalf();
  if (gluedAt(tokens, next) === "-") next++;

  const unit = textAt(tokens, next++);
  // 9h30 is a time of day.
  if (HOURS.has(unit) && value <= (unit === "h" ? 5 : LONGEST_HOURS)) {
    addHalf();
    value *= 60;
    const extra = readNumber(tokens, textAt(tokens, next) === "and" ? next + 1 : next);
    const hasUnit = extra && (MINUTES.has(textAt(tokens, extra.next)) || gluedAt(tokens, extra.next) === "m");
    if (extra && (hasUnit || (tokens[next]?.glued && digitsAt(tokens, next, 2)))) {
      [value, next] = [value + extra.value, hasUnit ? extra.next + 1 : extra.next];
    }
  } else if (!MINUTES.has(unit)) return null;
  const isLength = value >= 1 && value <= LONGEST_HOURS * 60 && !says(NOT_A_LENGTH, tokens, next);
  return isLength ? { value: { kind: "length", minutes: Math.round(value) }, next } : null;
};

export const FIXED_RULES: Rule[] = [
  [readFixed, FIXED],
  [readCadence, EVERY],
];

export const AMOUNT_RULES: Rule[] = [
  [readLength, LENGTH_LEAD, NUMBERS, ["a", "an"]],
  [readCount, COUNT_LEAD, NUMBERS, ["a", ...UNITS.keys()]],
];
