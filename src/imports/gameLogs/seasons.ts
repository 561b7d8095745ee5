import { groupBy } from "@/lib/lists";
import { type Day, daysBetween, plusDays } from "@/lib/time";
import { type RecordInput, stableId, type Tables } from "@/records";
import { seasonOn, seasonsOf, suggestedSeason } from "@/teams";

import type { ReviewRow } from "../rows";

/** In days: longer than a holiday break, than a season named for a quarter, and than any one season. */
const OFF_SEASON = 45;
const SHORT_SEASON = 135;
const YEAR = 365;

const yearOf = (day: Day): string => day.slice(0, 4);
const endsOf = (days: readonly Day[]): [Day, Day] => [days[0] as Day, days.at(-1) as Day];

/** "Summer 2024", "2018" or "2014–15". */
function nameFor(first: Day, last: Day): string {
  const length = daysBetween(first, last);
  if (length <= SHORT_SEASON) return suggestedSeason(plusDays(first, Math.floor(length / 2))).name;
  return yearOf(first) === yearOf(last) ? yearOf(first) : `${yearOf(first)}–${last.slice(2, 4)}`;
}

/** Seasons for the logs that fall in none of the team's. A long break ends one, and play all year round goes by years. */
export function missingSeasons(
  tables: Pick<Tables, "season">,
  teamId: string,
  rows: readonly ReviewRow[],
): RecordInput<"season">[] {
  const logged = new Set(rows.flatMap((row) => ("log" in row && row.log && row.entry.day) || []));
  const isBreak = (from: Day, to: Day): boolean =>
    daysBetween(from, to) > OFF_SEASON ||
    seasonsOf(tables, teamId).some(({ startDate }) => from < startDate && startDate < to);
  const runs: Day[][] = [];
  for (const day of [...logged].filter((one) => !seasonOn(tables, teamId, one)).sort()) {
    const run = runs.at(-1);
    if (run && !isBreak(endsOf(run)[1], day)) run.push(day);
    else runs.push([day]);
  }
  return (
    runs
      .flatMap((run) => (daysBetween(...endsOf(run)) > YEAR ? [...groupBy(run, yearOf).values()] : [run]))
      .map(endsOf)
      .map(([startDate, endDate]) => ({
        id: stableId("season", teamId, startDate),
        teamId,
        name: nameFor(startDate, endDate),
        startDate,
        endDate,
      }))
      // One that was made before and then cut short by the player stays as they left it.
      .filter(({ id }) => !tables.season.has(id))
  );
}
