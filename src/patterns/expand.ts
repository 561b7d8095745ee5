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

export type Expansion = {
  pattern: Pattern;
  from: WallTime;
  games: TypedGame[];
  played: Day[];
  skipped: Day[];
  /** How many games each list of opponents had to cover. */
  turns: Map<string, number>;
  weeks: number;
  /** It would have run past 52 weeks. */
  isCapped: boolean;
};

// Days are counted from 1 January 1970, a Thursday, so that walking a year makes no dates but those of games.
const numberOf = cached((day: Day): number => (utcMidnight(day) / DAY) | 0);
const dayNumbered = cached((number: number): Day => utcDay(number * DAY));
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

/** Tells, for each day in turn, whether the slot plays. Its weeks are counted from the first day that it does. */
function calendarOf({ weekdays, every, nths }: Slot): (number: number) => boolean {
  let firstWeek: number | undefined;
  return (number) => {
    if (!weekdays.includes(weekdayNumbered(number))) return false;
    if (nths.length > 0) return isInPlace(number, nths);
    const week = Math.floor((number + 4 - (weekdays[0] ?? 0)) / 7);
    return (week - (firstWeek ??= week)) % every === 0;
  };
}

function lastDayOf(limit: Limit, first: number): number {
  if (limit.unit === "until") return numberOf(limit.day);
  if (limit.unit === "months")
    return numberOf(plusMonths(dayNumbered(first), Math.min(limit.amount, 24))) - 1;
  return limit.unit === "weeks" ? first + limit.amount * 7 - 1 : Infinity;
}

/** Slots with the same opponents share one rotation. */
export const listKey = ({ opponents }: Slot): string =>
  (opponents.length === 1 && opponents[0]) || opponents.join();

/** Adds a slot's games on a day, unless the day is skipped. */
function play(run: Expansion, slot: Slot, number: number, week: number, most: number): boolean {
  const { pattern, games, turns } = run;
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
  const list = listKey(slot);
  for (const { minutes, lengthMin } of slot.times) {
    if (games.length >= most) break;
    const turn = turns.get(list) ?? 0;
    turns.set(list, turn + 1);
    games.push({
      day: minutes !== null && minutes >= DAY_MINUTES ? dayNumbered(number + 1) : day,
      time: minutes === null ? null : minutes % DAY_MINUTES,
      opponent: slot.opponents[turn % slot.opponents.length] ?? null,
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
    turns: new Map(),
    weeks: 0,
    isCapped: false,
  };
  const {
    slots,
    start,
    limits: [limit],
  } = pattern;
  for (const slot of slots) for (const day of slot.dates) play(run, slot, numberOf(day), 1, Infinity);
  if (!limit) return run;

  const calendars = slots.map(calendarOf);
  const opening = numberOf(start ?? from.day);
  const mostGames = limit.unit === "games" ? limit.amount : Infinity;
  let daysLeft = limit.unit === "days" ? limit.amount : Infinity;
  let first: number | undefined;
  let last =
    limit.unit === "until" ? Math.min(numberOf(limit.day), opening + LONGEST_WAIT) : opening + LONGEST_WAIT;

  for (let number = opening; number <= last && daysLeft > 0 && run.games.length < mostGames; number++) {
    let played = false;
    for (let index = 0; index < slots.length; index++) {
      const slot = slots[index] as Slot;
      const isOver = number === opening && !start && (slot.times[0]?.minutes ?? DAY_MINUTES) <= from.time;
      if (isOver || !calendars[index]?.(number)) continue;
      if (first === undefined) last = lastDayOf(limit, (first = number));
      const week = Math.floor((number - first) / 7) + 1;
      if (week > MOST_WEEKS) return { ...run, isCapped: true };
      played = play(run, slot, number, week, mostGames) || played;
    }
    if (played) daysLeft--;
  }
  return run;
}
