import { type DateOrder, dayOf, type StatedDate } from "@/lib/reading";
import { type Day, daysBetween, partsOf, weekdayOf } from "@/lib/time";

import { bestOf, shareOf, stepsOf } from "../counting";
import type { ReadingContext } from "../source";

const LEAP_YEAR = 2000;
const YEAR = 366;
const YEARS_BACK = 12;
/** A schedule with no other sign of its year is this season's if it is under way, or starts within this many days. */
const SOON = 120;

export type Yearless = { date: StatedDate; isPlayed: boolean; hasStats: boolean };

export type YearEvidence = Pick<ReadingContext, "seasons"> & {
  /** From the title, from other dates in the file, or from its name. */
  named: readonly number[];
  order: DateOrder;
  today: Day;
  /** The year of the first game, if the player has said. */
  answer: number | null;
};

/** How many New Years lie between the earliest date and each. */
function turnsOf(positions: number[]): number[] {
  const steps = stepsOf(positions);
  const forward = shareOf(steps.filter(Boolean), (step) => (step + YEAR) % YEAR < YEAR / 2);
  if (forward < 0.8 && forward > 0.2) {
    // In no order of date, so it is one season, which starts after the longest pause.
    const sorted = [...new Set(positions)].sort((a, b) => a - b);
    const start =
      bestOf(
        sorted.entries(),
        ([index, position]) => (position - (sorted.at(index - 1) ?? 0) + YEAR) % YEAR,
      )?.[1] ?? 0;
    return positions.map((position) => Number(position < start));
  }
  let [turn, least] = [0, 0];
  const turns = [0, ...steps].map((step) => {
    if (Math.abs(step) > YEAR / 2) turn -= Math.sign(step);
    least = Math.min(least, turn);
    return turn;
  });
  return turns.map((count) => count - least);
}

/** The days of dates that state no year, and the first game's likeliest years, the chosen one first. */
export function settleYears(
  rows: Yearless[],
  { named, order, today, seasons, answer }: YearEvidence,
): { days: (Day | null)[]; isSure: boolean; likely: number[] } {
  const turns = turnsOf(
    rows.map(({ date }) =>
      daysBetween(`${LEAP_YEAR}-01-01`, dayOf(date, LEAP_YEAR, order) ?? `${LEAP_YEAR}-01-01`),
    ),
  );
  const dayIn = (year: number, index: number): Day | null =>
    dayOf((rows[index] as Yearless).date, year + (turns[index] ?? 0), order);
  const stride = Math.ceil(rows.length / 100);
  const thisYear = partsOf(today).year;
  const years = new Set([
    ...named.flatMap((year) => [year, year - 1]),
    ...Array.from({ length: YEARS_BACK + 2 }, (_, back) => thisYear + 1 - back),
  ]);

  const readings = [...years].map((year) => {
    const games = rows.flatMap((row, index) => {
      const day = index % stride === 0 || index === rows.length - 1 ? dayIn(year, index) : null;
      return day ? [{ ...row, day }] : [];
    });
    const sorted = games.map(({ day }) => day).sort();
    const [first = `${year}-01-01`, last = first] = [sorted[0], sorted.at(-1)];
    const [ahead, behind] = [Math.max(0, daysBetween(today, first)), Math.max(0, daysBetween(last, today))];
    const printed = games.filter(({ date }) => date.weekday !== null);
    const fitsWeekdays = shareOf(printed, ({ date, day }) => weekdayOf(day) === date.weekday) > 0.6;
    const [start, end] = [partsOf(first), partsOf(last)];
    // In a season called 2026-27, games from January to June are in 2027.
    const fitsName =
      named.length === 2
        ? start.year === named[start.month < 7 && end.year === start.year ? 1 : 0]
        : named.some((one) => one === start.year || one === end.year);
    const isPossible = !games.some(({ isPlayed, day }) => isPlayed && day > today);
    const fitsSeason = seasons.some(
      ({ startDate, endDate }) =>
        shareOf(
          games,
          ({ day }) => day >= startDate && (endDate ? day <= endDate : daysBetween(startDate, day) < 270),
        ) > 0.6,
    );
    const score =
      (fitsWeekdays ? (printed.length > 1 ? 8 : 3) : 0) * (behind < 2 * YEAR || fitsName ? 1 : 0.6) +
      (fitsName ? 4 : 0) +
      (isPossible ? 2 : 0) +
      (fitsSeason && behind < SOON ? 0.1 : 0) -
      Math.min(1.5, (ahead + 2 * behind) / (20 * YEAR));
    const isCurrent =
      behind <= 14 && (ahead <= SOON || fitsSeason) && !games.every(({ isPlayed }) => isPlayed);
    const isNear = ahead + behind < YEAR;
    const isRecord = games.some(({ isPlayed, hasStats }) => isPlayed || hasStats);
    // The "2026 winter league" may play its January games in 2027.
    const isClearlyNamed =
      fitsName &&
      ((ahead < YEAR && behind < YEAR / 2) || isRecord || named.length === 2) &&
      (named.length === 2 || start.year === end.year);
    const isSure =
      printed.length > 0
        ? fitsWeekdays && (fitsName || isNear)
        : isPossible && (isClearlyNamed || (isCurrent && (fitsName || named.length === 0)));
    return { year, score, isSure };
  });

  readings.sort((a, b) => b.score - a.score);
  const year = answer ?? readings[0]?.year ?? thisYear;
  return {
    days: rows.map((_, index) => dayIn(year, index)),
    isSure: answer !== null || Boolean(readings[0]?.isSure),
    likely: readings.map((reading) => reading.year),
  };
}
