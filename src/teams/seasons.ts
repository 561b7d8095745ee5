import { compareText, groupBy } from "@/lib/lists";
import { type Day, partsOf, plusDays, plusMonths } from "@/lib/time";
import { derived, type Season, type Tables } from "@/records";

const seasonsByTeam = derived(["season"], ({ season }) =>
  groupBy(
    [...season.values()].sort((a, b) => compareText(b.startDate, a.startDate) || compareText(a.id, b.id)),
    ({ teamId }) => teamId,
  ),
);

/** The latest first. */
export const seasonsOf = (tables: Pick<Tables, "season">, teamId: string): readonly Season[] =>
  seasonsByTeam(tables).get(teamId) ?? [];

/** The season that a date falls in. One with no end runs until the next starts; of two that overlap, the later. */
export function seasonOn(tables: Pick<Tables, "season">, teamId: string, day: Day): Season | undefined {
  let laterHasStarted = false;
  for (const season of seasonsOf(tables, teamId)) {
    if (season.startDate > day) continue;
    if (season.endDate === null ? !laterHasStarted : day <= season.endDate) return season;
    laterHasStarted = true;
  }
  return undefined;
}

/** The season under way, else the latest. */
export const currentSeason = (
  tables: Pick<Tables, "season">,
  teamId: string,
  today: Day,
): Season | undefined => seasonOn(tables, teamId, today) ?? seasonsOf(tables, teamId)[0];

type Suggestion = Pick<Season, "name" | "startDate" | "endDate">;

const QUARTERS = ["Winter", "Spring", "Summer", "Fall"];

/** A name and a start to offer for a new season: the quarter of the year that `day` is in, from December. */
export function suggestedSeason(day: Day): Suggestion {
  const { year, month } = partsOf(day);
  return {
    name: `${QUARTERS[Math.floor(month / 3) % 4]} ${month === 12 ? year + 1 : year}`,
    startDate: plusMonths(`${day.slice(0, 7)}-01`, -(month % 3)),
    endDate: null,
  };
}

/** The season to offer after a team's latest: the one under way today, unless that would overlap it. */
export function followingSeason(latest: Season | undefined, today: Day): Suggestion {
  const underWay = suggestedSeason(today);
  if (!latest) return underWay;
  const startDate = latest.endDate ? plusDays(latest.endDate, 1) : plusMonths(latest.startDate, 3);
  return startDate <= underWay.startDate
    ? underWay
    : { ...suggestedSeason(plusMonths(startDate, 1)), startDate };
}
