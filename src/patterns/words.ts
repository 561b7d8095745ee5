import { listOf, plural } from "@/lib/text";
import { type Day, type Moment, utcDay } from "@/lib/time";

import { NOTHING_KNOWN } from "./grammar/phrases";
import { scanText } from "./grammar/scan";
import { type Count, DAY_MINUTES, type Limit, type Period, type Recurrence, type SlotTime } from "./pattern";

/** These words go into the text, so they are English like the grammar, whatever the device speaks. */
const GRAMMAR: Moment = { now: 0, zone: "UTC", locale: "en-US", uses24Hours: false };
const ANY_DAY = utcDay(GRAMMAR.now);
const NTHS = ["first", "second", "third", "fourth", "fifth"];
const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const WEEKDAYS = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");

export const weekdayName = (weekday: number): string => WEEKDAYS[weekday] ?? "";

export const wordsForDay = (day: Day): string =>
  `${MONTHS[Number(day.slice(5, 7)) - 1]} ${Number(day.slice(8))}, ${day.slice(0, 4)}`;

export function wordsForRecurrence({ weekdays, every, nths }: Recurrence): string {
  const names = weekdays.map(weekdayName);
  if (nths.length > 0)
    return `${listOf(nths.map((nth) => NTHS[nth - 1] ?? "last"))} ${listOf(names)} of the month`;
  if (every === 2) return `every other ${listOf(names)}`;
  return listOf(names.map((name) => `${name}s`)) + (every > 2 ? ` every ${every} weeks` : "");
}

export function dialOf(minutes: number): string {
  const minute = minutes % 60;
  return `${Math.floor(minutes / 60) % 12 || 12}${minute ? `:${String(minute).padStart(2, "0")}` : ""}`;
}

export function wordsForTime({ minutes, lengthMin }: SlotTime & { minutes: number }): string {
  const clock = (time: number): string =>
    `${dialOf(time)} ${time % DAY_MINUTES < DAY_MINUTES / 2 ? "am" : "pm"}`;
  const edge = minutes >= DAY_MINUTES ? " that night" : minutes < 60 ? " that morning" : "";
  return clock(minutes) + (lengthMin ? ` to ${clock(minutes + lengthMin)}` : "") + edge;
}

export const wordsForCount = ({ amount, unit }: Count): string =>
  plural(amount, unit === "days" ? "game day" : unit.slice(0, -1));

export const wordsForLimit = (limit: Limit): string =>
  limit.unit === "until" ? `until ${wordsForDay(limit.day)}` : `for ${wordsForCount(limit)}`;

export const wordsForSkips = (skips: readonly Period[]): string =>
  skips.length === 0
    ? ""
    : `except ${listOf(skips.map(({ from, to }) => (from === to ? wordsForDay(from) : `${wordsForDay(from)} to ${wordsForDay(to)}`)))}`;

export const quoted = (name: string): string => `"${name.replace(/["“”„«»]/g, "'")}"`;

/** Names go in quotes only where they wouldn't read back without them. */
function wordsForNames(names: readonly string[], write: (names: readonly string[]) => string): string {
  if (names.length === 0) return "";
  const [phrase] = scanText(write(names), GRAMMAR, ANY_DAY, NOTHING_KNOWN).phrases;
  const read = phrase?.kind === "opponents" ? phrase.names : phrase?.kind === "venue" ? [phrase.name] : [];
  const readsBack = names.every((name, index) => read[index]?.text === name && read[index].surely === null);
  return write(readsBack ? names : names.map(quoted));
}

/** Names that are played `once` each, in order, also say how many games there are. */
export const wordsForOpponents = (opponents: readonly string[], once: boolean = false): string =>
  wordsForNames(opponents, (names) =>
    once || names.length === 1 ? `vs ${names.join(", then ")}` : `rotating ${listOf(names)}`,
  );

export const wordsForVenue = (venue: string): string =>
  wordsForNames(venue ? [venue] : [], ([name]) => `at ${name}`);
