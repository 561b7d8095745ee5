import type { Span } from "@/lib/reading";
import type { Day } from "@/lib/time";

import type { Phrase } from "./grammar/phrases";

export const MOST_WEEKS = 52;
export const DAY_MINUTES = 24 * 60;

/** The phrases behind one slot: those typed in its own stretch of the text, and then those that it shares. */
export type Part = { own: Phrase[]; phrases: Phrase[]; follows: boolean };

/** Minutes from the start of the slot's day, which run past 24 hours for midnight at its end. Null is unknown. */
export type SlotTime = { minutes: number | null; lengthMin: number | null };

export type Recurrence = {
  weekdays: readonly number[];
  /** 2 for every other week. */
  every: number;
  /** The weekday's places in the month, where only some count. */
  nths: readonly number[];
};

/** Games that share their days, times, opponents and venue. It has `dates` or else a recurrence. */
export type Slot = Recurrence & {
  dates: Day[];
  times: SlotTime[];
  opponents: readonly string[];
  venue: string | null;
  lengthMin: number | null;
  part: Part;
};

export type Count = { unit: "weeks" | "months" | "games" | "days"; amount: number };
export type Limit = Count | { unit: "until"; day: Day };
export type Period = { from: Day; to: Day };

/** Slots that start and stop together. */
export type Pattern = {
  slots: Slot[];
  /** Null starts now, or when the pattern before ends if this one `follows`. */
  start: Day | null;
  follows: boolean;
  /** The first decides. Any others must agree with it. */
  limits: Limit[];
  skips: (Period & Span)[];
  skippedWeeks: (Span & { week: number })[];
};
