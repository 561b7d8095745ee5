import { capitalize } from "@/lib/text";
import { type Day, weekdayOf } from "@/lib/time";

import { correcting } from "../corrections";
import { firstOf } from "../grammar/phrases";
import type { Part, Recurrence, Slot } from "../pattern";
import { weekdayName, wordsForRecurrence } from "../words";
import { periodNearNow } from "./dates";
import { type Desk, soleOf, typedAt } from "./desk";

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
/** Tue-Thu may be two days or three. */
const TWO_WITH_DASH = /^(?:(?:on|every) )?\w+ ?[-–] ?\w+\.?$/i;

function askHowOften(desk: Desk, part: Part, text: string, choices: Recurrence[]): void {
  const answers = choices.map((chosen) => ({
    label: capitalize(wordsForRecurrence(chosen)),
    edits: correcting([part], "weekdays", chosen),
  }));
  desk.queries.push({ text, about: "date", answers, picker: { topic: "weekdays", part } });
}

/** In "every other Monday at 7 and Thursday at 9", "every other" may or may not reach Thursday. */
export function checkRhythms(desk: Desk, slots: readonly Slot[]): void {
  const every = slots[0]?.every ?? 1;
  for (const slot of slots) {
    const phrase = firstOf(slot.part.own, "weekdays");
    if (slot.every >= every || phrase?.every !== null) continue;
    askHowOften(desk, slot.part, `How often is “${typedAt(desk, phrase)}”?`, [slot, { ...slot, every }]);
  }
}

export function recurrenceOf(desk: Desk, part: Part): Recurrence {
  const phrase = soleOf(desk, part.phrases, "weekdays");
  const cadence = soleOf(desk, part.phrases, "cadence");
  const { weekdays = [], nths = [] } = phrase ?? {};
  const recurrence = { weekdays, nths, every: Math.max(phrase?.every ?? 1, cadence?.every ?? 1) };
  const ask = (text: string, choices: Partial<Recurrence>[]): void =>
    askHowOften(desk, part, text, phrase ? choices.map((choice) => ({ ...recurrence, ...choice })) : []);

  const isMonthly = firstOf(part.phrases, "monthly") !== undefined;
  const nth = nths[0] ?? 0;
  if (isMonthly && nths.length === 0) {
    ask(
      "Which week of the month?",
      [1, 2, 3, -1].map((place) => ({ nths: [place] })),
    );
  } else if (phrase?.maybeEveryNth && !isMonthly && (nth > 1 || phrase.every === null)) {
    ask(`How often is “${typedAt(desk, phrase)}”?`, nth > 1 ? [{ nths: [], every: nth }, {}] : [{}]);
  } else if (cadence && weekdays.length === 2 && /^bi/i.test(typedAt(desk, cadence))) {
    ask(`How often is “${typedAt(desk, cadence)}”?`, [{ every: 1 }, {}]);
  } else if (phrase && weekdays.length === 3 && TWO_WITH_DASH.test(typedAt(desk, phrase))) {
    ask(`Which days are “${typedAt(desk, phrase)}”?`, [
      { weekdays: weekdays.filter((_, at) => at !== 1) },
      {},
    ]);
  }
  return recurrence;
}

export const datesOf = (desk: Desk, part: Part, weekdays: readonly number[]): Day[] =>
  soleOf(desk, part.phrases, "dates")
    ?.whens.map((when) => periodNearNow(desk, when, weekdays)?.from)
    .filter((day) => day !== undefined) ?? [];

export function askForWeekday(desk: Desk, part: Part, start: Day | null): void {
  const answers = (start ? [weekdayOf(start)] : MONDAY_FIRST).map((weekday) => ({
    label: start ? `${weekdayName(weekday)}s` : weekdayName(weekday).slice(0, 3),
    edits: correcting([part], "weekdays", {
      weekdays: [weekday],
      every: firstOf(part.phrases, "cadence")?.every ?? 1,
      nths: [],
    }),
  }));
  desk.queries.unshift({
    text: "Which day do you play?",
    about: "date",
    answers,
    picker: { topic: "weekdays", part },
  });
}
