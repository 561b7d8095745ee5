import { listOf } from "@/lib/text";
import type { Day } from "@/lib/time";

import { type Edit, rewording } from "./edits";
import { firstOf, type Kind } from "./grammar/phrases";
import type { Limit, Part, Pattern, Period, Recurrence, Slot, SlotTime } from "./pattern";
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

const RECURRENCE: Kind[] = ["weekdays", "cadence", "monthly", "perWeek"];
const RUN: Kind[] = ["count", "end", "start"];

const wordsForRun = ({ start, limit }: { start: Day | null; limit?: Limit }): string =>
  [start && `starting ${wordsForDay(start)}`, limit && wordsForLimit(limit)].filter(Boolean).join(" ");

const EDITS: { [T in Topic]: (parts: readonly Part[], value: Corrections[T]) => Edit[] } = {
  weekdays: (parts, value) => rewording(parts, RECURRENCE, wordsForRecurrence(value)),
  dates: (parts, days) => rewording(parts, ["dates", "weekdays"], listOf(days.map(wordsForDay))),
  times: (parts, times) =>
    rewording(
      parts,
      ["times", "dayPart", "doubleheader", "respectively"],
      `at ${listOf(times.map(wordsForTime))}`,
    ),
  opponents: (parts, names) => {
    const hasEnd = parts.some(
      ({ phrases }) =>
        firstOf(phrases, "count") ??
        firstOf(phrases, "end") ??
        firstOf(phrases, "start")?.until ??
        firstOf(phrases, "dates"),
    );
    return rewording(parts, ["opponents", "rotation"], wordsForOpponents(names, !hasEnd));
  },
  venue: (parts, name) => rewording(parts, ["venue"], wordsForVenue(name)),
  length: (parts, minutes) => rewording(parts, ["length"], minutes ? `for ${minutes} minutes` : ""),
  run: (parts, run) => rewording(parts, RUN, wordsForRun(run)),
  skips: (parts, skips) => rewording(parts, ["skip"], wordsForSkips(skips)),
};

/** The edits that make the text say `value` for these parts. */
export const correcting = <T extends Topic>(
  parts: readonly Part[],
  topic: T,
  value: Corrections[T],
): Edit[] => EDITS[topic](parts, value);

/** One chip stands for every slot when they all agree. */
function slotsAlike({ slots }: Pattern, slot: Slot, topic: Topic): Slot[][] {
  if (topic === "run" || topic === "skips") return [slots];
  const valueOf = (one: Slot): string => JSON.stringify(one[topic === "length" ? "lengthMin" : topic]);
  return slots.every((one) => valueOf(one) === valueOf(slot)) ? slots.map((one) => [one]) : [[slot]];
}

/** The edits for what was set in a picker. */
export function correctingSlot<T extends Topic>(
  pattern: Pattern,
  slot: Slot,
  topic: T,
  value: Corrections[T],
): Edit[] {
  const { part } = slot;
  // In "Jan 13 at 9pm for 8 weeks" one date is both the weekday and the start, so neither can change alone.
  const isImplied =
    slot.weekdays.length > 0 && (firstOf(part.phrases, "dates") ?? !firstOf(part.phrases, "weekdays"));
  if (isImplied && (topic === "weekdays" || topic === "run")) {
    const current = { weekdays: slot, run: { start: pattern.start, limit: pattern.limits[0] } };
    const { weekdays, run }: typeof current = { ...current, [topic]: value };
    return rewording(
      [part],
      ["dates", ...RECURRENCE, ...RUN],
      `${wordsForRecurrence(weekdays)} ${wordsForRun(run)}`,
    );
  }
  const edits = slotsAlike(pattern, slot, topic).flatMap((slots) =>
    correcting(
      slots.map((one) => one.part),
      topic,
      value,
    ),
  );
  return [...new Map(edits.map((edit) => [edit.start, edit])).values()];
}
