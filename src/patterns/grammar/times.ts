import {
  gluedAt,
  lengthOf,
  type Read,
  readDate,
  readTime,
  readTimeRange,
  spanOf,
  textAt,
  TIME_WORDS,
} from "@/lib/reading";

import { readCount, readLength } from "./amounts";
import {
  type DayPart,
  firstOf,
  kindBefore,
  NUMBERS,
  type Phrase,
  type Reader,
  type Rule,
  type Scan,
  type TypedTime,
} from "./phrases";
import { AND, phrasebook, saying, says } from "./sayings";
import { PLACES, STREETS } from "./vocabulary";
import { readWeekday } from "./weekdays";

export const MOST_IN_A_DAY = 6;

const LEAD = saying(
  "starting|starts|start|beginning|begins? at|@|from",
  "between",
  "start|game? time|times :|is|are?",
  "kickoff|ko|faceoff|tipoff :|is? at?",
  "kick|face|tip -? off :|is? at?",
  "puck drop|drops :|is? at?",
  "first pitch :|is? at?",
);
const LINK = saying(",? and|&|+ again|then? at?", "or at?", ",|/");
const EDGES = phrasebook<TypedTime["edge"]>(["end", "that night"], ["start", "that morning"]);

export const DAY_PARTS = new Map<string, DayPart>([
  ...["morning", "mornings", "morn"].map((word) => [word, "morning"] as const),
  ...["afternoon", "afternoons", "arvo", "arvos", "lunchtime", "lunchtimes"].map(
    (word) => [word, "afternoon"] as const,
  ),
  ...["evening", "evenings", "eve", "eves", "night", "nights", "nite", "nites"].map(
    (word) => [word, "night"] as const,
  ),
]);
const DAY_PART_LEAD = saying("in the", "at");

/** Nights, in the morning. A lone "morning" counts only beside a day or time, since it may be a greeting. */
const readDayPart: Reader = (scan, at) => {
  const wordAt = DAY_PART_LEAD(scan.tokens, at);
  const word = textAt(scan.tokens, wordAt);
  const part = DAY_PARTS.get(word);
  if (!part) return null;
  const isBeside = /^(weekdays|dates|start|times)$/.test(kindBefore(scan, at) ?? "");
  return wordAt > at || word.endsWith("s") || isBeside
    ? { value: { kind: "dayPart", part }, next: wordAt + 1 }
    : null;
};

/** The plain number at a token belongs to something else: 8 weeks, 5th Street, 12 Main St, 13 Jan, Seven Oaks. */
function isOtherNumber(scan: Scan, at: number, next: number): boolean {
  const { tokens } = scan;
  if (
    tokens[next]?.glued &&
    (tokens[next].kind === "word" || (gluedAt(tokens, next) === ":" && tokens[next + 1]?.glued))
  )
    return true;
  const count = readCount(scan, at);
  // "At 8 Wednesdays" has a time.
  if (count && !(says(LEAD, tokens, at - 1) && readWeekday(tokens, next))) return true;
  const noun = textAt(tokens, next + 1);
  const isPlace = STREETS.has(noun) || (PLACES.has(noun) && firstOf(scan.phrases, "times") !== undefined);
  const isAddress = isPlace && !/^(at|on|vs|v|[@,])$/.test(textAt(tokens, next));
  return isAddress || Boolean(readLength(scan, at) ?? readDate(tokens, at));
}

function readOne(scan: Scan, at: number): Read<TypedTime> | null {
  const { tokens } = scan;
  const first = readTime(tokens, at);
  if (!first || (first.value.bare && isOtherNumber(scan, at, first.next))) return null;
  let range = readTimeRange(tokens, at, first);
  if (
    !range ||
    (range.value.until &&
      readTime(tokens, first.next + 1)?.value.bare &&
      isOtherNumber(scan, first.next + 1, range.next))
  ) {
    range = { value: { time: first.value, until: null }, next: first.next };
  }
  const { value, next: edgeAt } = range;
  const { value: edge, next } = EDGES(tokens, edgeAt) ?? { value: null, next: edgeAt };
  const { start, end } = spanOf(tokens, at, next);
  return { value: { time: value.time, until: value.until, edge, start, end }, next };
}

/** At 9:15 pm, 7-8:30pm, 6:30 and 7:45 pm. A plain number needs "at", a day before it or "at night" after it. */
export const readTimes: Reader = (scan, at) => {
  const { tokens } = scan;
  const firstAt = LEAD(tokens, at);
  let last = readOne(
    scan,
    textAt(tokens, firstAt) === "a" && textAt(tokens, firstAt + 1) === "quarter" ? firstAt + 1 : firstAt,
  );
  if (!last) return null;
  // "Between 6 and 10pm" is a window that the game falls in.
  const { time, until } = last.value;
  if (textAt(tokens, at) === "between" && (!until || lengthOf(time, until) > 120)) return null;
  const times = [last.value];
  let link: Phrase<"times">["link"] = "loose";
  while (times.length < MOST_IN_A_DAY && says(LINK, tokens, last.next)) {
    const item = readOne(scan, LINK(tokens, last.next));
    // In "9pm and 2 subs" the number is no time.
    const isStray = item?.value.time.bare && !last.value.time.bare && item.value.end - item.value.start < 4;
    if (!item || isStray) break;
    if (textAt(tokens, last.next) === "or") link = "or";
    else if (link !== "or" && says(AND, tokens, last.next)) link = "and";
    times.push(item.value);
    last = item;
  }
  const dayAt = textAt(tokens, at - 1) === "," ? at - 1 : at;
  const isTime =
    firstAt > at ||
    times.some((one) => !one.time.bare) ||
    (/^(weekdays|dates|dayPart)$/.test(kindBefore(scan, dayAt) ?? "") &&
      (dayAt === at || !firstOf(scan.phrases, "times"))) ||
    (says(DAY_PART_LEAD, tokens, last.next) && readDayPart(scan, last.next));
  return isTime ? { value: { kind: "times", times, link }, next: last.next } : null;
};

export const TIME_RULES: Rule[] = [
  [readDayPart, DAY_PART_LEAD, [...DAY_PARTS.keys()]],
  [readTimes, LEAD, NUMBERS, TIME_WORDS, ["a"]],
];
