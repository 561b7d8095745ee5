import { type Day, daysBetween, weekdayOf } from "@/lib/time";

import { replacing } from "../edits";
import { allOf, firstOf, type Phrase } from "../grammar/phrases";
import type { Part, Pattern, Slot } from "../pattern";
import { wordsForDay } from "../words";
import { askForWeekday, checkRhythms, datesOf, recurrenceOf } from "./days";
import { askAboutUnread, type Desk, ignoring, soleOf, typedAt } from "./desk";
import { opponentsOf, venueOf } from "./names";
import { askHowLong, runOf } from "./run";
import { timesOf } from "./times";

function slotOf(desk: Desk, part: Part): Slot {
  const { weekdays, every, nths } = recurrenceOf(desk, part);
  return {
    weekdays,
    every,
    nths,
    dates: datesOf(desk, part, weekdays),
    times: timesOf(desk, part),
    opponents: opponentsOf(desk, part),
    venue: venueOf(desk, part),
    lengthMin: soleOf(desk, part.phrases, "length")?.minutes ?? null,
    part,
  };
}

/** Beside weekdays, dates are the games themselves, or the first of them, or else of unknown use. */
function placeDates(desk: Desk, pattern: Pattern, slot: Slot): void {
  const { dates, weekdays, part } = slot;
  const [phrase, days] = [firstOf(part.phrases, "dates"), firstOf(part.phrases, "weekdays")] as [
    Phrase<"dates">,
    Phrase<"weekdays">,
  ];
  const [first] = dates as [Day];
  const allFit = dates.every((day) => weekdays.includes(weekdayOf(day)));
  const isOpen = pattern.limits.length === 0 && !pattern.start;
  if (allFit && ((dates.length > 1 && !phrase.gap.hasChatter) || (isOpen && days.every === null))) {
    slot.weekdays = [];
    return;
  }
  slot.dates = [];
  const isBeside = part.own[part.own.indexOf(days) + 1] === phrase && !phrase.gap.hasChatter;
  if (allFit && isBeside && !pattern.start) {
    pattern.start = first;
    return;
  }
  const answers = Object.entries({ "It starts": "starting", "It ends": "until", "No game": "except" }).map(
    ([label, lead]) => ({
      label,
      edits: replacing(
        phrase,
        `${lead} ${(lead === "except" ? dates : [first]).map(wordsForDay).join(" and ")}`,
      ),
    }),
  );
  const typed = typedAt(desk, phrase);
  desk.queries.push({
    text: `What happens ${/^(on|to|this|next)/i.test(typed) ? "" : "on "}${typed}?`,
    about: "date",
    answers: [...answers, ignoring(phrase)],
  });
}

/** "Jan 13 at 9pm for 8 weeks" repeats on that date's weekday. */
function repeatDates(pattern: Pattern): void {
  const dates = pattern.slots.flatMap((slot) => slot.dates).sort();
  const [first] = dates;
  if (!first || pattern.start || daysBetween(first, dates.at(-1) ?? first) >= 7) return;
  const games = pattern.slots.reduce((sum, slot) => sum + slot.dates.length * slot.times.length, 0);
  const repeats =
    pattern.limits.some((limit) =>
      limit.unit === "games" ? limit.amount > games : limit.unit !== "days" || limit.amount > dates.length,
    ) ||
    pattern.slots.some(({ part }) => firstOf(part.phrases, "cadence") ?? firstOf(part.phrases, "perWeek"));
  if (!repeats) return;
  pattern.start = first;
  for (const slot of pattern.slots) [slot.weekdays, slot.dates] = [slot.dates.map(weekdayOf), []];
}

/** Mondays and Thursdays at 7pm and 9pm respectively. */
function paired(desk: Desk, slot: Slot): Slot[] {
  const { weekdays, dates, times, part } = slot;
  const cue = firstOf(part.phrases, "respectively");
  if (!cue) return [slot];
  if (times.length !== weekdays.length + dates.length) askAboutUnread(desk, cue);
  else
    return times.map((time, at) => ({
      ...slot,
      times: [time],
      weekdays: weekdays.slice(at, at + 1),
      dates: dates.slice(at, at + 1),
    }));
  return [slot];
}

/** Makes one pattern of its parts, and leaves a query on the desk for all that is missing or in doubt. */
export function patternOf(desk: Desk, parts: readonly Part[], earliest: Day): Pattern {
  const slots = parts.map((part) => slotOf(desk, part));
  const { start, limits, skips, skippedWeeks } = runOf(desk, slots, earliest);
  const pattern: Pattern = { slots, start, follows: parts[0]?.follows ?? false, limits, skips, skippedWeeks };
  for (const slot of slots)
    if (slot.dates.length > 0 && slot.weekdays.length > 0) placeDates(desk, pattern, slot);
  if (slots.some(({ dates }) => dates.length > 0)) repeatDates(pattern);

  let gamesInWeek = 0;
  for (const slot of slots) {
    const { phrases } = slot.part;
    if (slot.weekdays.length === 0 && !firstOf(phrases, "dates")) {
      const when = firstOf(phrases, "start")?.when;
      const first = when?.reach === "day" ? pattern.start : null;
      const isWeekly =
        when?.stated.weekday !== null || firstOf(phrases, "cadence") || limits[0]?.unit === "weeks";
      if (first && isWeekly) slot.weekdays = [weekdayOf(first)];
      else askForWeekday(desk, slot.part, first);
    }
    gamesInWeek += slot.weekdays.length * slot.times.length;
  }
  if (slots.length > 1) checkRhythms(desk, slots);
  if (parts.some(({ phrases }) => firstOf(phrases, "respectively")))
    pattern.slots = slots.flatMap((slot) => paired(desk, slot));

  const { part, opponents, dates } = slots[0] as Slot;
  const perWeek = firstOf(parts.at(-1)?.phrases ?? [], "perWeek") ?? firstOf(part.phrases, "perWeek");
  if (perWeek && perWeek.games !== gamesInWeek && perWeek.games !== pattern.slots.length)
    askAboutUnread(desk, perWeek);

  if (limits.length === 0 && dates.length === 0 && !(firstOf(part.phrases, "dates") && gamesInWeek === 0)) {
    const rotates =
      firstOf(part.phrases, "rotation") ??
      allOf(part.phrases, "opponents").find(({ link }) => link === "rotation" || link === "or");
    const isSurelyList =
      opponents.length > 2 ||
      (opponents.length === 2 && firstOf(part.phrases, "opponents")?.link !== "loose");
    if (isSurelyList && !rotates && slots.every((slot) => slot.opponents.join() === opponents.join()))
      limits.push({ unit: "games", amount: opponents.length });
    else askHowLong(desk, parts);
  }
  return pattern;
}
