import { cached } from "@/lib/memo";
import { misspeltWeekday, perWord } from "@/lib/reading";

import { AMOUNT_RULES, FIXED_RULES } from "./amounts";
import { DATE_RULES } from "./dates";
import { ANY_DIGITS, type Reader } from "./phrases";
import { readTimes, TIME_RULES } from "./times";
import { WEEKDAY_RULE } from "./weekdays";

/** Where two could read the same words, the earlier one does. */
const RULES = [...FIXED_RULES, ...DATE_RULES, WEEKDAY_RULE, ...AMOUNT_RULES, ...TIME_RULES];

const readersByFirstWord = cached<void, Map<string, Reader[]>>(() => {
  const readers = new Map<string, Reader[]>();
  for (const [read, ...openers] of RULES) {
    const words = openers.flatMap((opener) => [...("firstWords" in opener ? opener.firstWords() : opener)]);
    for (const word of new Set(words)) readers.set(word, [...(readers.get(word) ?? []), read]);
  }
  return readers;
});

const readersAt = perWord(
  (word) =>
    readersByFirstWord().get(/^\d/.test(word) ? ANY_DIGITS : word) ??
    (misspeltWeekday(word) === null ? null : [WEEKDAY_RULE[0]]),
);

const followsHour = perWord((word) => word === ":" || word === "am" || word === "pm");
const ONLY_TIMES: Reader[] = [readTimes];

/** Any phrase about when the games are. */
export const readTiming: Reader = (scan, at) => {
  if (scan.latest.at === at) return scan.latest.read;
  const { tokens } = scan;
  const isClock = tokens[at]?.kind === "digits" && followsHour(tokens, at + 1);
  const readers = isClock ? ONLY_TIMES : readersAt(tokens, at);
  if (!readers) return null;
  for (const reader of readers) {
    const read = reader(scan, at);
    if (!read) continue;
    scan.latest = { at, read };
    return read;
  }
  return null;
};
