import { dotted } from "@/lib/text";
import type { Tables } from "@/records";

import { type Career, careersOf } from "./careers";
import { bestGames, type Measure } from "./figures";
import { groupGames, type Grouping } from "./groups";
import { type LoggedGames, loggedGames } from "./loggedGames";
import type { Scope, StreakKind } from "./scope";
import type { Streak } from "./streaks";

/** Names the games behind a figure by rule, so that their list keeps up with an edit. It is a route's params. */
export type Selection = {
  title: string;
  careerId?: string;
  seasonId?: string;
  by?: Grouping;
  groupKey?: string;
  measureKey?: string;
  /** Only the games with the best value of the measure. */
  bestOnly?: boolean;
  firstGameId?: string;
  lastGameId?: string;
};

export const selectionOf = ({ career, season }: Partial<Scope>, title: string): Selection => ({
  title,
  careerId: career?.id,
  seasonId: season?.id,
});

export const measureSelection = (scope: Partial<Scope>, { key, label }: Measure): Selection => ({
  ...selectionOf(scope, label),
  measureKey: key,
});

export const streakSelection = (
  { name, team }: StreakKind,
  { games }: Streak,
  career?: Career,
): Selection => ({
  title: name,
  ...(team ? { by: "team", groupKey: team.id } : { careerId: career?.id }),
  firstGameId: games[0]?.game.id,
  lastGameId: games.at(-1)?.game.id,
});

type Selected = { subtitle: string; games: LoggedGames; career?: Career; measure?: Measure };

export function select(tables: Tables, selection: Selection): Selected {
  const { careerId, seasonId, by, groupKey, measureKey, bestOnly, firstGameId, lastGameId } = selection;
  const career = careersOf(tables).find(({ id }) => id === careerId);
  const measure =
    career && [...career.role.stats, ...career.role.rates].find(({ key }) => key === measureKey);
  let games = careerId ? (career?.games ?? []) : loggedGames(tables);
  const inGroup = (grouping: Grouping, wanted?: string): LoggedGames =>
    groupGames(tables, games, grouping).find(({ key }) => key === wanted)?.games ?? [];
  const placeOf = (gameId?: string): number => games.findIndex(({ game }) => game.id === gameId);

  if (seasonId) games = inGroup("season", seasonId);
  if (by) games = inGroup(by, groupKey);
  if (measure && bestOnly) games = bestGames(measure, games)?.games ?? [];
  if (firstGameId)
    games = placeOf(firstGameId) < 0 ? [] : games.slice(placeOf(firstGameId), placeOf(lastGameId) + 1);

  const season = tables.season.get(seasonId ?? "");
  const team = tables.team.get((by === "team" ? groupKey : season?.teamId) ?? "");
  return {
    subtitle: dotted(career?.name ?? team?.name ?? "All sports", season?.name),
    games,
    career,
    measure,
  };
}
