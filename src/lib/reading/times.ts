import type { TimeOfDay } from "../time";
import { digitsAt, readNumber } from "./numbers";
import { gluedAt, perWord, type Read, textAt, type Tokens, wordSet } from "./tokens";

export type Half = "am" | "pm";

/** A time of day as it was written. */
export type StatedTime = {
  /** With am or pm applied where that is known. An open 7:30 is 450, and an open 12:30 is 750. */
  minutes: TimeOfDay;
  /**
   * How its half of the day is known. "stated": am, pm or noon. "24h": an hour past 12, or 9h30. "padded": only
   * by a leading zero, as in 08:30. "open": not at all.
   */
  half: "stated" | "24h" | "padded" | "open";
  /** Only the words around it can show that it is a time at all: 9, 915, 9.15, nine fifteen. */
  bare: boolean;
};

export type TimeRange = { time: StatedTime; until: StatedTime | null };

type Face = { hour: number; minute: number; next: number; bare: boolean; is24h?: boolean };

const NOON = 720;
const NAMED_TIMES = new Map([
  ...["noon", "midday", "midi"].map((name) => [name, NOON] as const),
  ["midnight", 0],
]);
const FRACTIONS = new Map([
  ["half", 30],
  ["quarter", 15],
]);
const namedTimeAt = perWord((word) => NAMED_TIMES.get(word) ?? null);
const fractionAt = perWord((word) => FRACTIONS.get(word) ?? null);
const PAST = wordSet("past after");
const BEFORE = wordSet("to till til of before");
const CLOCK_WORDS = wordSet("h hrs uhr");
const RANGE_WORDS = wordSet("- to till til until bis");

/** The words other than numbers that a time can start with. */
export const TIME_WORDS: readonly string[] = [...NAMED_TIMES.keys(), ...FRACTIONS.keys()];

export const inHalf = (minutes: TimeOfDay, half: Half): TimeOfDay =>
  (minutes % NOON) + (half === "pm" ? NOON : 0);

/** am, PM, p.m., and a lone "a" or "p" that touches the digits. */
function readHalf(tokens: Tokens, at: number): Read<Half> | null {
  const word = textAt(tokens, at);
  if (word === "am" || word === "pm") return { value: word, next: at + 1 };
  if (word !== "a" && word !== "p") return null;
  const value = word === "a" ? "am" : "pm";
  const mAt = gluedAt(tokens, at + 1) === "." ? at + 2 : at + 1;
  if (textAt(tokens, mAt) === "m")
    return { value, next: gluedAt(tokens, mAt + 1) === "." ? mAt + 2 : mAt + 1 };
  return tokens[at]?.glued || (word === "p" && textAt(tokens, at - 2) === ":")
    ? { value, next: at + 1 }
    : null;
}

function readFigures(tokens: Tokens, at: number): Face | null {
  const packed = digitsAt(tokens, at, 3, 4);
  if (packed !== null)
    return { hour: Math.floor(packed / 100), minute: packed % 100, next: at + 1, bare: true };
  const hour = digitsAt(tokens, at, 1, 2);
  if (hour === null) return null;

  const separator = textAt(tokens, at + 1);
  const minute = digitsAt(tokens, at + 2, 2);
  const isJoined = minute !== null && tokens[at + 1]?.glued && tokens[at + 2]?.glued;
  if (separator === ":" && isJoined) {
    const hasSeconds = gluedAt(tokens, at + 3) === ":" && gluedAt(tokens, at + 4).length === 2;
    const hasFraction = hasSeconds && gluedAt(tokens, at + 5) === "." && /^\d/.test(gluedAt(tokens, at + 6));
    return { hour, minute, next: at + (hasFraction ? 7 : hasSeconds ? 5 : 3), bare: false };
  }
  if ((separator === "." || separator === ";") && isJoined) return { hour, minute, next: at + 3, bare: true };
  // Nobody plays at 1h30 or 2h: those are lengths.
  if (separator === "h") {
    return hour < 6
      ? null
      : { hour, minute: minute ?? 0, next: minute === null ? at + 2 : at + 3, bare: false, is24h: true };
  }
  const spaced = digitsAt(tokens, at + 1, 2);
  const isSpaced = spaced !== null && (spaced > 12 || spaced === 0) && readHalf(tokens, at + 2);
  return isSpaced
    ? { hour, minute: spaced, next: at + 2, bare: true }
    : { hour, minute: 0, next: at + 1, bare: true };
}

/** Half past seven, quarter to 8, ten past six. */
function readRelative(tokens: Tokens, at: number): Face | null {
  const fraction = fractionAt(tokens, at);
  const offset = fraction ? { value: fraction, next: at + 1 } : readNumber(tokens, at);
  if (!offset || offset.value > 30 || offset.value % 5 !== 0) return null;
  const word = textAt(tokens, offset.next);
  const isBefore = BEFORE.has(word) && tokens[at]?.kind === "word";
  const hour = isBefore || PAST.has(word) ? readNumber(tokens, offset.next + 1) : null;
  if (!hour || hour.value < 1 || hour.value > 12) return null;
  // "Five to six" and "ten to one" are taken as ranges, but "ten to nine" would be too long for one.
  if (isBefore && offset.value <= 12 && (hour.value - offset.value + 11) % 12 < 6) return null;
  return isBefore
    ? { hour: hour.value - 1 || 12, minute: 60 - offset.value, next: hour.next, bare: false }
    : { hour: hour.value, minute: offset.value, next: hour.next, bare: false };
}

/** Nine, nine fifteen, seven oh five, half seven. */
function readSpoken(tokens: Tokens, at: number): Face | null {
  const isHalfPast = textAt(tokens, at) === "half";
  const hour = readNumber(tokens, isHalfPast ? at + 1 : at);
  if (!hour || hour.value < 1 || hour.value > 12) return null;
  if (isHalfPast) return { hour: hour.value, minute: 30, next: hour.next, bare: true };
  const minuteAt = gluedAt(tokens, hour.next) === "-" ? hour.next + 1 : hour.next;
  const hasOh = textAt(tokens, minuteAt) === "oh" || textAt(tokens, minuteAt) === "o";
  const minute =
    tokens[minuteAt]?.kind === "word" ? readNumber(tokens, hasOh ? minuteAt + 1 : minuteAt) : null;
  return minute && (hasOh ? minute.value < 10 : minute.value >= 10)
    ? { hour: hour.value, minute: minute.value, next: minute.next, bare: true }
    : { hour: hour.value, minute: 0, next: hour.next, bare: true };
}

/** One time of day. Any small number reads as one, marked `bare`. */
export function readTime(tokens: Tokens, at: number): Read<StatedTime> | null {
  const token = tokens[at];
  if (!token || token.kind === "mark") return null;
  const nameAt = token.text === "12" || token.text === "twelve" ? at + 1 : at;
  const named = namedTimeAt(tokens, nameAt);
  if (named !== null) return { value: { minutes: named, half: "stated", bare: false }, next: nameAt + 1 };

  const face = readRelative(tokens, at) ?? (token.kind === "digits" ? readFigures : readSpoken)(tokens, at);
  if (!face || face.hour > 23 || face.minute > 59) return null;
  const minutes = face.hour * 60 + face.minute;
  const word = textAt(tokens, face.next);
  const isOClock = word === "oclock" || (word === "o" && textAt(tokens, face.next + 1) === "clock");
  const next = isOClock ? face.next + (word === "o" ? 2 : 1) : face.next;

  const isOnDial = face.hour >= 1 && face.hour <= 12;
  const stated = readHalf(tokens, next);
  if (stated) {
    if (!isOnDial && inHalf(minutes, stated.value) !== minutes) return null;
    // 3A is more often a rink than a time.
    const bare = next === at + 1 && token.text.length < 3 && word === "a" && stated.next === next + 1;
    return { value: { minutes: inHalf(minutes, stated.value), half: "stated", bare }, next: stated.next };
  }
  const hasClockWord = CLOCK_WORDS.has(word) && face.hour >= 6;
  const half = !isOnDial || face.is24h || hasClockWord ? "24h" : token.text[0] === "0" ? "padded" : "open";
  return {
    value: { minutes, half, bare: face.bare && !isOClock && !hasClockWord },
    next: hasClockWord ? next + 1 : next,
  };
}

const onDialBetween = (from: StatedTime, to: StatedTime): number =>
  (to.minutes - from.minutes + 2 * NOON) % NOON;

/** Minutes from a range's start to its end, across noon or midnight. */
export const lengthOf = (time: StatedTime, until: StatedTime): number =>
  until.half === "open" ? onDialBetween(time, until) : (until.minutes - time.minutes + 2 * NOON) % (2 * NOON);

/** A time, and its end if it has one. An end that knows its half of the day lends it: 11-1pm starts at 11 am. */
export function readTimeRange(
  tokens: Tokens,
  at: number,
  first: Read<StatedTime> | null = readTime(tokens, at),
): Read<TimeRange> | null {
  if (!first) return null;
  const link = textAt(tokens, first.next);
  const isRange = RANGE_WORDS.has(link) || (link === "and" && textAt(tokens, at - 1) === "between");
  const second = isRange ? readTime(tokens, first.next + 1) : null;
  const isSetApart = link === "-" && !tokens[first.next]?.glued;
  // In "7pm - 8 weeks" and "Rink 2 - 7pm" the dash only separates.
  if (
    !second ||
    (isSetApart &&
      first.value.bare !== second.value.bare &&
      (second.value.bare || onDialBetween(first.value, second.value) > 180))
  ) {
    return { value: { time: first.value, until: null }, next: first.next };
  }
  const bare = first.value.bare && second.value.bare;
  const [time, until] = [
    { ...first.value, bare },
    { ...second.value, bare },
  ];
  const gap = onDialBetween(time, until);
  const isLoose = ({ half }: StatedTime, other: StatedTime): boolean =>
    half === "open" ? other.half !== "open" : half === "padded" && other.half === "stated";
  if (isLoose(time, until))
    Object.assign(time, { minutes: (until.minutes - gap + 2 * NOON) % (2 * NOON), half: until.half });
  else if (isLoose(until, time))
    Object.assign(until, { minutes: (time.minutes + gap) % (2 * NOON), half: time.half });
  return { value: { time, until }, next: second.next };
}
