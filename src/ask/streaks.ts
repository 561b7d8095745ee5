import { groupBy } from "@/lib/lists";
import type { Role } from "@/sports";
import { type LoggedGames, type Streak, streaksOf, wonOutright } from "@/stats";

import { withAny, WON } from "./filters";
import type { Filter } from "./query";

/** What "my streak" is of: the role's scoring stat, or wins for a role that doesn't score. */
export function usualStreak({ scoring: [scoring] }: Role): Filter {
  return scoring && !scoring.stat.feat ? withAny(scoring.stat) : WON;
}

/** Each list has the longest first. Results run on within a team, and stats across teams. */
export function runsOf(games: LoggedGames, of: Filter): { all: Streak[]; current: Streak[] } {
  const lists = of.kind === "result" ? [...groupBy(games, ({ team }) => team).values()] : [games];
  const found = lists.map((list) => streaksOf(list, of === WON ? wonOutright : of.test));
  const longestFirst = (streaks: Streak[]): Streak[] => streaks.sort((a, b) => b.length - a.length);
  return {
    all: longestFirst(found.flatMap(({ all }) => all)),
    current: longestFirst(
      found.flatMap(({ current }) => (current && !current.games.at(-1)?.team.archived ? current : [])),
    ),
  };
}

export const longestRun = (games: LoggedGames, of: Filter): LoggedGames =>
  runsOf(games, of).all[0]?.games ?? [];
