import { type Day, daysBetween, plusDays } from "@/lib/time";

import { replacing, rewording } from "../edits";
import { allOf, type Phrase } from "../grammar/phrases";
import { limitLabel } from "../labels";
import type { Limit, Part, Pattern, Slot } from "../pattern";
import { wordsForDay, wordsForLimit } from "../words";
import { periodFrom, periodNearNow } from "./dates";
import { type Desk, soleOf, typedAt } from "./desk";

/** An end without a year that lies further off than this was more likely meant to be before the start. */
const LONGEST_UNSTATED = 320;

type Run = Omit<Pattern, "slots" | "follows">;

export function askHowLong(
  desk: Desk,
  parts: readonly Part[],
  text: string = "How long does it run?",
  choices?: Limit[],
): void {
  const { seasonEnd } = desk.known;
  const limits: Limit[] = choices ?? [
    { unit: "days", amount: 1 },
    { unit: "weeks", amount: 8 },
    seasonEnd && seasonEnd > desk.now.day ? { unit: "until", day: seasonEnd } : { unit: "weeks", amount: 12 },
  ];
  const answers = limits.map((limit) => {
    const isOnce = !choices && limit.unit === "days";
    return {
      label: isOnce ? "Just once" : limitLabel(limit, desk.formats),
      edits: rewording(parts, ["count", "end"], isOnce ? "just once" : wordsForLimit(limit)),
    };
  });
  desk.queries.push({ text, about: "date", answers, picker: { topic: "run", part: parts[0] as Part } });
}

function lastDayOf(
  desk: Desk,
  parts: readonly Part[],
  phrase: Phrase<"start" | "end">,
  first: Day,
): Day | null {
  const when = phrase.kind === "end" ? phrase.when : phrase.until;
  const period = when && periodFrom(desk, when, first);
  if (!when || !period) return null;
  const choosing = (text: string, days: Day[]): void => {
    const answers = days.map((day) => ({
      label: limitLabel({ unit: "until", day }, desk.formats),
      edits: replacing(when, wordsForDay(day)),
    }));
    desk.queries.push({ text, about: "date", answers, picker: { topic: "run", part: parts[0] as Part } });
  };
  if (period.to < first) choosing("It ends before it starts. When does it run?", []);
  else if (
    when.stated.year === null &&
    period.to.slice(0, 4) > first.slice(0, 4) &&
    daysBetween(first, period.to) > LONGEST_UNSTATED
  ) {
    choosing(`Does it really run until ${desk.formats.day(period.to, "withYear")}?`, [period.to]);
  } else if (phrase.kind === "end" && phrase.maybeBefore) {
    choosing(`Does it run to the start of ${typedAt(desk, when)} or the end?`, [
      plusDays(period.from, -1),
      period.to,
    ]);
  }
  return period.to;
}

/** When a pattern starts and stops, and what it leaves out. */
export function runOf(desk: Desk, slots: readonly Slot[], earliest: Day): Run {
  const parts = slots.map(({ part }) => part);
  const phrases =
    parts.length === 1 ? (parts[0] as Part).phrases : [...new Set(parts.flatMap((part) => part.phrases))];
  const run: Run = { start: null, limits: [], skips: [], skippedWeeks: [] };

  const start = soleOf(desk, phrases, "start");
  if (start) {
    const isPastTense = /^(started|began|since)/i.test(typedAt(desk, start));
    const period = periodNearNow(
      desk,
      start.when,
      slots.reduce<number[]>((all, { weekdays }) => all.concat(weekdays), []),
      isPastTense,
    );
    const isUnderWay =
      period &&
      start.when.reach !== "day" &&
      !isPastTense &&
      period.from <= desk.now.day &&
      desk.now.day <= period.to;
    run.start = period && !isUnderWay ? period.from : null;
  }
  const first = run.start ?? slots[0]?.dates[0] ?? earliest;

  const gamesInWeek = slots.reduce((sum, { weekdays, times }) => sum + weekdays.length * times.length, 0);
  for (const { amount, unit } of allOf(phrases, "count")) {
    if (unit === "times" && gamesInWeek > 1) {
      askHowLong(desk, parts, `Is that ${amount} games or ${amount} weeks?`, [
        { unit: "games", amount },
        { unit: "weeks", amount },
      ]);
    }
    if (amount < 1) askHowLong(desk, parts);
    else run.limits.push({ unit: unit === "times" ? "games" : unit, amount });
  }
  const ends = allOf(phrases, "end");
  // "The week of Jan 18" is the whole run only where nothing else says how long that is.
  const isFirstWeek =
    start?.when.reach === "week" && start.until === start.when && run.limits.length + ends.length > 0;
  for (const phrase of start && !isFirstWeek ? [start, ...ends] : ends) {
    const day = lastDayOf(desk, parts, phrase, first);
    if (day) run.limits.push({ unit: "until", day });
  }

  for (const skip of allOf(phrases, "skip")) {
    for (const week of skip.weeks) run.skippedWeeks.push({ week, start: skip.start, end: skip.end });
    for (const [fromWhen, toWhen] of skip.ranges) {
      const from = periodFrom(desk, fromWhen, first);
      const to = from && (toWhen === fromWhen ? from : periodFrom(desk, toWhen, from.from));
      const span = skip.ranges.length === 1 ? skip : { start: fromWhen.start, end: toWhen.end };
      if (from && to) run.skips.push({ from: from.from, to: to.to, start: span.start, end: span.end });
    }
  }
  return run;
}
