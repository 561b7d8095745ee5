import { cached } from "@/lib/memo";
import {
  DAY,
  type Day,
  partsOf,
  plusMonths,
  type TimeOfDay,
  utcDay,
  utcMidnight,
  type WallTime,
} from "@/lib/time";

import { LAST } from "./grammar/weekdays";
import { DAY_MINUTES, type Limit, MOST_WEEKS, type Pattern, type Slot } from "./pattern";

export type TypedGame = {
  day: Day;
  time: TimeOfDay | null;
  opponent: string | null;
  lengthMin: number | null;
  slot: Slot;
  /** Grows with the start. */
  order: number;
};

/** How many games a list of opponents has covered. Slots with the same opponents share one. */
type Turn = { games: number };

export type Expansion = {
  pattern: Pattern;
  from: WallTime;
  games: TypedGame[];
  played: Day[];
  skipped: Day[];
  tracks: Track[];
  weeks: number;
  /** It would have run past 52 weeks. */
  isCapped: boolean;
};

// Days are counted from 1 January 1970, a Thursday, so that walking a year makes no dates but those of games.
const numberOf = (day: Day): number => (utcMidnight(day) / DAY) | 0;
const dayNumbered = (number: number): Day => utcDay(number * DAY);
const weekdayNumbered = (number: number): number => ((number % 7) + 11) % 7;

/** A fifth Monday can be this many days off. */
const LONGEST_WAIT = 124;

function isInPlace(number: number, nths: readonly number[]): boolean {
  const { date } = partsOf(dayNumbered(number));
  return (
    nths.includes(Math.ceil(date / 7)) ||
    (nths.includes(LAST) && partsOf(dayNumbered(number + 7)).date < date)
  );
}

/** A slot as the days are walked. Its weeks are counted from the first in which it plays. */
type Track = { slot: Slot; firstWeek: number | null; turn: Turn };

function playsOn(track: Track, number: number): boolean {
  const { weekdays, every, nths } = track.slot;
  if (!weekdays.includes(weekdayNumbered(number))) return false;
  if (nths.length > 0) return isInPlace(number, nths);
  if (every === 1) return true;
  const week = Math.floor((number + 4 - (weekdays[0] ?? 0)) / 7);
  return (week - (track.firstWeek ??= week)) % every === 0;
}

/** The first day from this one on whose weekday any slot plays. */
function nextCandidate(slots: readonly Slot[], from: number): number {
  const today = weekdayNumbered(from);
  let wait = 7;
  for (const { weekdays } of slots)
    for (const weekday of weekdays) wait = Math.min(wait, (weekday - today + 7) % 7);
  return from + wait;
}

function lastDayOf(limit: Limit, first: number): number {
  if (limit.unit === "until") return numberOf(limit.day);
  if (limit.unit === "months")
    return numberOf(plusMonths(dayNumbered(first), Math.min(limit.amount, 24))) - 1;
  return limit.unit === "weeks" ? first + limit.amount * 7 - 1 : Infinity;
}

function tracksOf(slots: readonly Slot[]): Track[] {
  const turnOf = slots.length > 1 ? cached<string, Turn>(() => ({ games: 0 })) : null;
  return slots.map((slot) => ({
    slot,
    firstWeek: null,
    turn: turnOf?.(slot.opponents.join()) ?? { games: 0 },
  }));
}

/** Adds a slot's games on a day, unless the day is skipped. */
function play(run: Expansion, { slot, turn }: Track, number: number, week: number, most: number): boolean {
  const { pattern, games } = run;
  const day = dayNumbered(number);
  run.weeks = Math.max(run.weeks, week);
  if (
    pattern.skips.some(({ from, to }) => from <= day && day <= to) ||
    pattern.skippedWeeks.some((skip) => skip.week === week)
  ) {
    run.skipped.push(day);
    return false;
  }
  run.played.push(day);
  for (const { minutes, lengthMin } of slot.times) {
    if (games.length >= most) break;
    games.push({
      day: minutes !== null && minutes >= DAY_MINUTES ? dayNumbered(number + 1) : day,
      time: minutes === null ? null : minutes % DAY_MINUTES,
      opponent: slot.opponents[turn.games++ % (slot.opponents.length || 1)] ?? null,
      lengthMin: lengthMin ?? slot.lengthMin,
      slot,
      order: number * DAY_MINUTES + (minutes ?? 0),
    });
  }
  return true;
}

/** Lays out a pattern's games. Without a start of its own, it begins with the first that is after `from`. */
export function expand(pattern: Pattern, from: WallTime): Expansion {
  const run: Expansion = {
    pattern,
    from,
    games: [],
    played: [],
    skipped: [],
    tracks: tracksOf(pattern.slots),
    weeks: 0,
    isCapped: false,
  };
  const { slots, start } = pattern;
  const limit = pattern.limits[0];
  for (const track of run.tracks)
    for (const day of track.slot.dates) play(run, track, numberOf(day), 1, Infinity);
  if (!limit) return run;

  const opening = numberOf(start ?? from.day);
  const mostGames = limit.unit === "games" ? limit.amount : Infinity;
  let daysLeft = limit.unit === "days" ? limit.amount : Infinity;
  let first: number | undefined;
  let last =
    limit.unit === "until" ? Math.min(numberOf(limit.day), opening + LONGEST_WAIT) : opening + LONGEST_WAIT;

  for (
    let number = nextCandidate(slots, opening);
    number <= last && daysLeft > 0 && run.games.length < mostGames;
    number = nextCandidate(slots, number + 1)
  ) {
    let played = false;
    for (const track of run.tracks) {
      const isOver =
        number === opening && !start && (track.slot.times[0]?.minutes ?? DAY_MINUTES) <= from.time;
      if (isOver || !playsOn(track, number)) continue;
      if (first === undefined) last = lastDayOf(limit, (first = number));
      const week = Math.floor((number - first) / 7) + 1;
      if (week > MOST_WEEKS) return { ...run, isCapped: true };
      played = play(run, track, number, week, mostGames) || played;
    }
    if (played) daysLeft--;
  }
  return run;
}
