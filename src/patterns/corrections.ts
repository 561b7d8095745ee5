import { listOf } from "@/lib/text";
import type { Day } from "@/lib/time";

import { type Edit, rewording } from "./edits";
import type { Limit, Part, Period, Recurrence, SlotTime } from "./pattern";
import {
  wordsForDay,
  wordsForLimit,
  wordsForOpponents,
  wordsForRecurrence,
  wordsForSkips,
  wordsForTime,
  wordsForVenue,
} from "./words";

/** What a chip or a question lets the player set, and the value that it is set to. */
export type Corrections = {
  weekdays: Recurrence;
  dates: readonly Day[];
  times: readonly (SlotTime & { minutes: number })[];
  opponents: readonly string[];
  venue: string;
  length: number | null;
  run: { start: Day | null; limit: Limit };
  skips: readonly Period[];
};

export type Topic = keyof Corrections;

const EDITS: { [T in Topic]: (parts: readonly Part[], value: Corrections[T]) => Edit[] } = {
  weekdays: (parts, value) =>
    rewording(parts, ["weekdays", "cadence", "monthly", "perWeek"], wordsForRecurrence(value)),
  dates: (parts, days) => rewording(parts, ["dates", "weekdays"], listOf(days.map(wordsForDay))),
  times: (parts, times) =>
    rewording(
      parts,
      ["times", "dayPart", "doubleheader", "respectively"],
      `at ${listOf(times.map(wordsForTime))}`,
    ),
  opponents: (parts, names) => rewording(parts, ["opponents", "rotation"], wordsForOpponents(names)),
  venue: (parts, name) => rewording(parts, ["venue"], wordsForVenue(name)),
  length: (parts, minutes) => rewording(parts, ["length"], minutes ? `for ${minutes} minutes` : ""),
  run: (parts, { start, limit }) =>
    rewording(
      parts,
      ["count", "end", "start"],
      (start ? `starting ${wordsForDay(start)} ` : "") + wordsForLimit(limit),
    ),
  skips: (parts, skips) => rewording(parts, ["skip"], wordsForSkips(skips)),
};

/** The edits that make the text say `value` for these parts. */
export const correcting = <T extends Topic>(
  parts: readonly Part[],
  topic: T,
  value: Corrections[T],
): Edit[] => EDITS[topic](parts, value);
