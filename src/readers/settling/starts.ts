import type { Doubt, ProposedGame, Question } from "@/imports";
import { inHalf } from "@/lib/reading";
import {
  type Day,
  MINUTE,
  offsetAt,
  type TimeOfDay,
  utcMidnight,
  wallTimeAt,
  weekdayOf,
  type Zone,
} from "@/lib/time";

import type { Entry } from "../entry";
import type { ReadingContext } from "../source";

const ZONES_BY_LETTERS: [RegExp, Zone][] = [
  [/^BST/, "Europe/London"],
  [/^CES?T/, "Europe/Paris"],
  [/^AE/, "Australia/Sydney"],
  [/^A/, "America/Halifax"],
  [/^E/, "America/New_York"],
  [/^C/, "America/Chicago"],
  [/^M/, "America/Denver"],
  [/^P/, "America/Los_Angeles"],
];

export const NO_HALF: Doubt = { about: "time", reason: "The schedule doesn't say am or pm." };
const SMALL_HOURS: Doubt = { about: "time", reason: "This game starts in the middle of the night." };

export const HALF_QUESTION: Question = {
  id: "half",
  text: "Some times have no am or pm. When are those games?",
  answers: [
    { value: "likely", label: "As shown" },
    { value: "am", label: "All am" },
    { value: "pm", label: "All pm" },
  ],
};

/** How a file writes its times. One with a 19:30 means morning by 9:30. One with a 7:30 pm leaves 08:30 open. */
export function clockOf(entries: Entry[]): "24h" | "12h" | null {
  const has = (half: string): boolean => entries.some(({ time }) => time?.half === half);
  return has("24h") ? "24h" : has("stated") ? "12h" : null;
}

/** Weekday games are in the evening, and weekend games from 8 am. */
function likelierTime(minutes: TimeOfDay, day: Day | null): TimeOfDay {
  const isWeekend = day !== null && weekdayOf(day) % 6 === 0;
  return inHalf(minutes, isWeekend && minutes >= 8 * 60 && minutes < 12 * 60 ? "am" : "pm");
}

/** "EST" is written all year round, and for any city that shares it, so it names the device's zone where it can. */
function zoneFor(letters: string | null, { moment }: ReadingContext): Zone {
  const named = ZONES_BY_LETTERS.find(([pattern]) => pattern.test(letters ?? ""))?.[1];
  const standardOffset = (zone: Zone): number =>
    Math.min(...["2026-01-15", "2026-07-15"].map((day) => offsetAt(utcMidnight(day), zone)));
  return named && standardOffset(named) !== standardOffset(moment.zone) ? named : moment.zone;
}

type Start = Pick<ProposedGame, "day" | "time" | "zone" | "doubts">;

function wallStartOf(
  { time, offset, zone: statedZone }: Entry,
  day: Day | null,
  zone: Zone,
  clock: ReturnType<typeof clockOf>,
  answer: string | undefined,
): Start {
  if (!time) return { day, time: null, zone, doubts: [] };
  if (offset !== null && day)
    return { ...wallTimeAt(utcMidnight(day) + (time.minutes - offset) * MINUTE, zone), zone, doubts: [] };
  const likelier = likelierTime(time.minutes, day);
  // A program that names a time zone writes two-digit hours on the 24-hour clock.
  const is24h =
    clock === "24h" || (statedZone !== null && (time.half === "padded" || time.minutes >= 10 * 60));
  const isOpen =
    !is24h &&
    (time.half === "open" || (time.half === "padded" && (clock === "12h" || likelier !== time.minutes)));
  if (!isOpen) return { day, time: time.minutes, zone, doubts: [] };
  const chosen =
    (answer === "am" || answer === "pm") && time.minutes < 12 * 60 ? inHalf(time.minutes, answer) : likelier;
  return { day, time: chosen, zone, doubts: answer ? [] : [NO_HALF] };
}

export function startOf(
  entry: Entry,
  day: Day | null,
  clock: ReturnType<typeof clockOf>,
  context: ReadingContext,
): Start {
  const start = wallStartOf(
    entry,
    day,
    entry.zone ?? zoneFor(entry.zoneLetters, context),
    clock,
    context.answers.half,
  );
  return start.time !== null && start.time < 5 * 60
    ? { ...start, doubts: [...start.doubts, SMALL_HOURS] }
    : start;
}
