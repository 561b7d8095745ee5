import { findDatesAndTimes, type Found, type FoundDate, type FoundTime, inHalf } from "@/lib/reading";

import { type Matchup, type Phrase, phrasesOf } from "./phrases";
import {
  CANCELLED,
  followsAnotherTime,
  isMakeUp,
  isSmallPrint,
  isUncertain,
  leadsToAnotherMoment,
  POSTPONED,
} from "./words";

export type Status = "cancelled" | "postponed" | "uncertain";

/** What one cell says, read without regard to where it stands. */
export type Facts = {
  text: string;
  date: FoundDate | null;
  /** More than one for a doubleheader written "6:30 & 7:45". */
  times: FoundTime[];
  /** A zone's letters after the time, such as "ET". */
  zoneLetters: string | null;
  status: Status | null;
  /** What is left once those are taken out. */
  phrases: Phrase[];
  matchup: Matchup | null;
  /** The picture reader was unsure of it. */
  unclear: boolean;
};

/** A row of cells. */
export type Line = Facts[];

export const BLANK: Facts = {
  text: "",
  date: null,
  times: [],
  zoneLetters: null,
  status: null,
  phrases: [],
  matchup: null,
  unclear: false,
};

const LONGEST_CELL = 400;
const GAP = "\0";
const ZONE_LETTERS = /^ ?\(?([ECMP][SD]?T|A[SD]T|BST|CES?T|AE[SD]T)\b(?! ?#?\d)\)?/;
const STATUS = new RegExp(
  String.raw`(?:^|[\0\n([*]|[-–—:,|] )\s*(?:game )?(?:(${CANCELLED})|${POSTPONED})(?: (?:due|because|for|to|until)\b[^\0\n)\]]*)?\s*(?:$|(?=[\0\n(])|[)\]*!.:,–—-]+)| (?:(${CANCELLED})|${POSTPONED})\s*$|^(?:(${CANCELLED})|${POSTPONED}) (?=.* (?:vs?\.?|at|@) )`,
  "i",
);

/** "Noon" is a time, but not in "High Noon" or "Midnight Express". */
function isPartOfName(text: string, { start, end }: Found, dateEnd: number): boolean {
  if (/\d/.test(text.slice(start, end))) return false;
  const before = text.slice(Math.min(dateEnd, start), start);
  return (
    /(?<!\bat) $/i.test(before.replace(/[^\p{L}] $|^ $/u, "")) ||
    /^ (?!(?:vs?|at)\b)\p{L}/iu.test(text.slice(end))
  );
}

/** The start, or each start of a doubleheader, where the last lends its pm to those before it. */
function startsAmong(text: string, found: FoundTime[]): FoundTime[] {
  const starts = found.slice(0, 1);
  for (const next of found.slice(1, 4)) {
    if (!/^\s*(?:[&/+,]|and)\s*$/i.test(text.slice(starts.at(-1)?.end, next.start))) break;
    starts.push(next);
  }
  const last = starts.at(-1)?.time;
  return starts.map((start) => {
    if (last?.half !== "stated" || start.time.half !== "open") return start;
    const late = inHalf(start.time.minutes, "pm");
    return { ...start, time: { ...last, minutes: late <= last.minutes ? late : inHalf(late, "am") } };
  });
}

/** "Jan" over "13" is a date, but not the "2" that ends "Rink 2" over "May 5". */
function findAcrossLines(written: string): Found[] {
  // "Rink 1 - 2:15 PM" is no game from one until a quarter past two.
  const text = written.replace(
    /(?<=\p{L}(?<!\b(?:at|from|\w+day)) #?[\d.]{1,3}) [-–] (?=\d\d?(?::\d| ?[ap]m))/giu,
    " | ",
  );
  const found = findDatesAndTimes(oneLine(text));
  const isWhole = ({ start, end }: Found): boolean =>
    !text.slice(start, end).includes("\n") || start === 0 || text[start - 1] === "\n";
  return found.every(isWhole) ? found : findDatesAndTimes(text);
}

function withoutSpans(text: string, spans: Found[]): string {
  let [rest, from] = ["", 0];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    rest += text.slice(from, start).replace(/(?:^T|@|&|(?:^|\s)(?:at|on|and|from|à|um))\s*$/i, "") + GAP;
    from =
      end +
      (/^[.)]|^ ?\(\d\)/.exec(text.slice(end))?.[0].length ??
        ZONE_LETTERS.exec(text.slice(end))?.[0].length ??
        0);
  }
  return rest + text.slice(from);
}

export function readCell(written: string): Facts {
  if (/^\d{1,7}$/.test(written))
    return { ...BLANK, text: written, phrases: [{ kind: "number", text: written }] };
  const text = written
    .trim()
    .slice(0, 4 * LONGEST_CELL)
    .replace(/[\u200b\u200e\u200f\u2060\ufeff\u00ad]/g, "")
    .replace(/\t/g, "\n")
    .replace(/(?:[^\S\n]|[\0-\x08\x0e-\x1f])+/g, " ")
    .replace(/ ?\n\s*/g, "\n")
    .replace(/^="(.*)"$|^'(?=[\d=+@-])/, "$1")
    .trim();
  if (!text) return BLANK;
  if (text.length > LONGEST_CELL) return { ...BLANK, text, phrases: [{ kind: "note", text }] };

  const all = /\d|noon|mid/i.test(text) ? findAcrossLines(text) : [];
  const found = all.filter(({ start, end, kind }) => {
    const before = text.slice(0, start);
    return (
      !leadsToAnotherMoment(before) &&
      !(kind === "date" ? /\bfrom $/i.test(before) : followsAnotherTime(text.slice(end)))
    );
  });
  const date = found.find((one) => one.kind === "date") ?? null;
  const clocks = found.filter(
    (one): one is FoundTime => one.kind === "time" && !isPartOfName(text, one, date?.end ?? 0),
  );
  const times = startsAmong(text, clocks);
  const zoneLetters = times[0] ? (ZONE_LETTERS.exec(text.slice(times.at(-1)?.end))?.[1] ?? null) : null;

  const rest = withoutSpans(text, date ? [date, ...clocks] : clocks);
  const marked = isMakeUp(rest) ? null : STATUS.exec(rest);
  const offersChoice = found.some(({ end }, at) =>
    /^ or $/i.test(text.slice(end, found[at + 1]?.start ?? end)),
  );
  const status = marked
    ? marked[1] || marked[2] || marked[3]
      ? "cancelled"
      : "postponed"
    : offersChoice || isUncertain(text)
      ? "uncertain"
      : null;
  const phrases = (marked ? rest.replace(STATUS, GAP) : rest)
    .split(GAP)
    .flatMap((part) => (part ? phrasesOf(part) : []));
  const matchup = phrases.find((phrase) => phrase.kind === "matchup") ?? null;
  const isWeek =
    date && /\b(?:week (?:of|commencing|beginning|starting)|w\/c):? $/i.test(text.slice(0, date.start));
  return {
    text,
    date: isWeek ? { ...date, until: date.date } : date,
    times,
    zoneLetters,
    status,
    phrases,
    matchup,
    unclear: false,
  };
}

export const filledIn = (line: Line): Facts[] => line.filter(({ text }) => text);

export const oneLine = (text: string): string => text.replace(/\n/g, " ");

/** The kind of a cell that holds one phrase and nothing else. */
export const soleKindOf = ({ phrases, date, times }: Facts): Phrase["kind"] | null =>
  phrases.length === 1 && !date && times.length === 0 ? (phrases[0]?.kind ?? null) : null;

/** The years that a title or a file's name gives: one for "Fall 2026", and two for "2026-27". */
export function yearsIn(text: string): number[] {
  if (text.length > 120 || isSmallPrint(text)) return [];
  const found =
    /(?<![\d#$]|\d{3}[-. ])(19\d\d|20\d\d)(?: ?[-–/_] ?(?:19|20)?(\d\d)(?![-/]?\d))?(?!\d| \w+ (?:st|street|ave|avenue|rd|road|dr|drive|blvd)\b)/i.exec(
      text,
    );
  if (!found) return [];
  const year = Number(found[1]);
  return found[2] && Number(found[2]) === (year + 1) % 100 ? [year, year + 1] : [year];
}
