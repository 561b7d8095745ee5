import { dayOf } from "@/games";
import { compareText } from "@/lib/lists";
import { listOf } from "@/lib/text";
import { type Day, dayFrom, daysBetween, nextWeekday, partsOf, plusDays, plusMonths } from "@/lib/time";
import type { Season } from "@/records";
import { seasonOn, seasonsOf } from "@/teams";

import type { Filter } from "../query";
import type { Reading } from "./terms";

/** Both ends are included. */
export type Period = Pick<Filter, "label" | "note"> & {
  from: Day;
  to: Day;
  /** Seasons belong to teams, so their dates alone don't say which games are in them. */
  test?: Filter["test"];
  /** For one that was named without a year: the same period, starting in any year. */
  inYear?: (year: number) => Period;
};

export const [DAWN, DUSK] = ["1000-01-01", "9000-01-01"];

/** After this long without a game, a month is taken to be one in which the player played. */
const IDLE_DAYS = 60;
/** A season at least this long is its team's year. */
const YEARLONG_DAYS = 150;

export const filterOf = ({ label, note, from, to, test }: Period): Filter => ({
  kind: "dates",
  label,
  note,
  test: test ?? (({ game }) => dayOf(game) >= from && dayOf(game) <= to),
});

/** Its label without "in" or "on". */
export const nameOf = ({ label }: Period): string => label.replace(/^(in|on) /, "");

export const yearOf = (day: Day): number => partsOf(day).year;

export const mondayOf = (day: Day): Day => nextWeekday(plusDays(day, -6), 1);

export const oneDay = (day: Day, { formats }: Reading): Period => ({
  label: `on ${formats.day(day, "short")}`,
  from: day,
  to: day,
});

export function months(year: number, month: number, count: number, name: (from: Day) => string): Period {
  const from = dayFrom(year, month, 1) ?? DAWN;
  return { label: `in ${name(from)}`, from, to: plusDays(plusMonths(from, count), -1) };
}

export const oneMonth = (year: number, month: number, { formats }: Reading): Period =>
  months(year, month, 1, (from) => formats.day(from, "monthAndYear"));

export const oneYear = (year: number): Period => months(year, 1, 12, () => String(year));

type Yearly = NonNullable<Period["inYear"]>;

export const latestStarting = (inYear: Yearly, by: Day): Period =>
  inYear(yearOf(by) - (inYear(yearOf(by)).from <= by ? 0 : 1));

export const firstEnding = (inYear: Yearly, from: Day): Period =>
  [-1, 0].map((step) => inYear(yearOf(from) + step)).find(({ to }) => to >= from) ?? inYear(yearOf(from) + 1);

/** The one that is meant of a period that comes round every year. */
export function yearly(inYear: Yearly, { today, looksAhead, scope }: Reading): Period {
  if (looksAhead) return { ...firstEnding(inYear, today), inYear };
  const [first, last] = [scope.games[0], scope.games.at(-1)].map((logged) => logged && dayOf(logged.game));
  if (!first || !last || daysBetween(last, today) < IDLE_DAYS)
    return { ...latestStarting(inYear, today), inYear };
  const played = latestStarting(inYear, last);
  return {
    ...(played.to >= first || yearOf(played.from) === yearOf(first) ? played : firstEnding(inYear, first)),
    inYear,
  };
}

/** The week from Monday, its weekend, the month or the year that lies some steps from this one. */
export function calendarSpan(
  span: "day" | "week" | "weekend" | "month" | "year",
  steps: number,
  reading: Reading,
): Period {
  const { today, formats } = reading;
  if (span === "day") return oneDay(plusDays(today, steps), reading);
  if (span === "year") return oneYear(yearOf(today) + steps);
  if (span === "month") {
    const { year, month } = partsOf(plusMonths(today, steps));
    return oneMonth(year, month, reading);
  }
  const monday = plusDays(mondayOf(today), steps * 7);
  const from = span === "week" ? monday : plusDays(monday, 5);
  return {
    label: `${span === "week" ? "in" : "on"} the ${span} of ${formats.day(from, "short")}`,
    from,
    to: plusDays(monday, 6),
  };
}

export function ofSeasons(
  seasons: readonly Season[],
  { tables }: Reading,
  emptyLabel: string = "in that season",
): Period {
  const names = [
    ...new Set(seasons.map(({ name }) => (/^[\d\W]+$/.test(name) ? `the ${name} season` : name))),
  ];
  const from = seasons.map(({ startDate }) => startDate).sort()[0] ?? DUSK;
  const to =
    seasons
      .map(({ endDate }) => endDate ?? DUSK)
      .sort()
      .at(-1) ?? DAWN;
  return {
    label: names.length > 0 ? `in ${listOf(names)}` : emptyLabel,
    from,
    to,
    test: ({ game }) => {
      const day = dayOf(game);
      return day >= from && day <= to && seasons.includes(seasonOn(tables, game.teamId, day) as Season);
    },
  };
}

/** The seasons that have begun, the latest first. */
export const seasonsSoFar = ({ tables, teams, today }: Reading): Season[] =>
  teams
    .flatMap(({ id }) => seasonsOf(tables, id))
    .filter(({ startDate }) => startDate <= today)
    .sort((a, b) => compareText(b.startDate, a.startDate));

/**
 * Counts back among these seasons from those under way. Between seasons, both "this" and "last" are the one that
 * ended last, unless the two are set against each other.
 */
export function seasonsBack(
  seasons: readonly Season[],
  back: number,
  count: number,
  reading: Reading,
): Season[] {
  const { tables, today, saysThis } = reading;
  const underWay = seasons.filter(
    (season) =>
      seasonOn(tables, season.teamId, today) === season && !tables.team.get(season.teamId)?.archived,
  );
  const latest = underWay.length > 0 ? underWay : seasons.filter(({ name }) => name === seasons[0]?.name);
  const skipped = underWay.length > 0 || saysThis ? back : Math.max(0, back - 1);
  return [...new Set(latest.map(({ teamId }) => teamId))].flatMap((id) =>
    seasons.filter(({ teamId }) => teamId === id).slice(skipped, skipped + count),
  );
}

/** To a player whose one long season runs over New Year, "this year" is that season. */
export function yearMeansSeason(reading: Reading): boolean {
  const current = seasonsBack(seasonsSoFar(reading), 0, 1, reading);
  return (
    current.length > 0 &&
    current.every(({ startDate, endDate }) =>
      endDate
        ? yearOf(endDate) > yearOf(startDate) && daysBetween(startDate, endDate) >= YEARLONG_DAYS
        : yearOf(reading.today) === yearOf(startDate) + 1 && partsOf(startDate).month < 12,
    )
  );
}
