import {
  NUMBER_WORDS,
  type Read,
  type Span,
  type StatedDate,
  type TimeRange,
  type Tokens,
} from "@/lib/reading";
import type { Day, Moment, TimeOfDay } from "@/lib/time";

import type { Worded } from "./sayings";

/** What the app already knows. It settles where a name ends and supplies one-tap answers. */
export type Known = {
  team: string | null;
  opponents: readonly string[];
  venues: readonly string[];
  times: readonly TimeOfDay[];
  seasonEnd: Day | null;
};

export const NOTHING_KNOWN: Known = { team: null, opponents: [], venues: [], times: [], seasonEnd: null };

/** A day, or the week or month around it. Its year may still be open. */
export type When = Span & {
  stated: StatedDate;
  reach: "day" | "week" | "month" | "monthEnd";
  /** "Next Sunday" may mean the one a week later. */
  maybeWeekLater?: boolean;
  dayPart?: DayPart;
};

export type DayPart = "morning" | "afternoon" | "night";
export type TypedTime = Span &
  TimeRange & { /** Which end of its day a small hour is at. */ edge: "start" | "end" | null };
/** `surely` is where the name may already have ended. */
export type Name = Span & { text: string; surely: number | null };
export type CountUnit = "weeks" | "months" | "games" | "days" | "times";

export type Meaning =
  | { kind: "weekdays"; weekdays: number[]; every: number | null; nths: number[]; maybeEveryNth: boolean }
  | { kind: "dates"; whens: When[] }
  | { kind: "times"; times: TypedTime[]; link: "and" | "or" | "loose" }
  | { kind: "dayPart"; part: DayPart }
  | { kind: "length"; minutes: number }
  | { kind: "cadence"; every: number }
  | { kind: "perWeek"; games: number }
  | { kind: "count"; amount: number; unit: CountUnit }
  | { kind: "start"; when: When; until: When | null }
  | { kind: "end"; when: When; maybeBefore: boolean }
  | { kind: "skip"; ranges: [When, When][]; weeks: number[] }
  | { kind: "opponents"; names: Name[]; link: "rotation" | "then" | "and" | "or" | "loose"; hinted: boolean }
  | { kind: "venue"; name: Name }
  | { kind: "doubleheader" | "respectively" | "rotation" | "monthly" };

export type Kind = Meaning["kind"];

/** What lies between a phrase and the one before it. */
export type Gap = {
  /** 0 for nothing, then a comma, "and", a full stop and a line break. */
  pause: number;
  word: "then" | "or" | null;
  hasChatter: boolean;
};

export type Phrase<K extends Kind = Kind> = Meaning & Span & { kind: K; gap: Gap; sentence: number };

/** A text that is being read from left to right. */
export type Scan = {
  source: string;
  tokens: Tokens;
  moment: Moment;
  today: Day;
  known: Known;
  /** All in capitals, which then say nothing about names. */
  isShouted: boolean;
  /** Some word after the first has a capital, so a name would too. */
  usesCapitals: boolean;
  phrases: Phrase[];
  /** The index of the token after the latest phrase. */
  settled: number;
  /** The phrase last found, which is often wanted again after it has shown where a name ends. */
  latest: { at: number; read: Read<Meaning> | null };
  gap: Gap;
};

export type Reader = (scan: Scan, at: number) => Read<Meaning> | null;

/** A reader, and all that its phrases can start with. It is tried only there. */
export type Rule = [read: Reader, ...openers: (Worded | readonly string[])[]];

export const ANY_DIGITS = "0";
export const NUMBERS = [ANY_DIGITS, ...NUMBER_WORDS];

/** The kind of the phrase that ends just before this token. */
export const kindBefore = (scan: Scan, at: number): Kind | undefined =>
  scan.settled === at ? scan.phrases.at(-1)?.kind : undefined;

const UNEVEN_SPACE = /\s\s|[^\S ]/;

/** A stretch of the text, on one line. */
export function typedIn(source: string, { start, end }: Span): string {
  const typed = source.slice(start, end);
  return UNEVEN_SPACE.test(typed) ? typed.replace(/\s+/g, " ") : typed;
}

export function firstOf<K extends Kind>(phrases: readonly Phrase[], kind: K): Phrase<K> | undefined {
  for (const phrase of phrases) if (phrase.kind === kind) return phrase as Phrase<K>;
  return undefined;
}

export function allOf<K extends Kind>(phrases: readonly Phrase[], kind: K): Phrase<K>[] {
  const found: Phrase<K>[] = [];
  for (const phrase of phrases) if (phrase.kind === kind) found.push(phrase as Phrase<K>);
  return found;
}
