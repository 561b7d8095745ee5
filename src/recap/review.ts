import { highlightsOf } from "@/highlights";
import type { Highlight, Season, Tables, Team } from "@/records";
import {
  type Career,
  careersIn,
  gamesOfSeason,
  type LoggedGame,
  type LoggedGames,
  scoringStreaksIn,
  type Streak,
  type StreakKind,
  winStreaksIn,
} from "@/stats";
import { seasonsOf } from "@/teams";

import { bestGameOf } from "./bestGame";
import { compareSeasons, type Comparison } from "./comparison";

export type Review = {
  team: Team;
  season: Season;
  games: LoggedGames;
  /** The season's games in each role, the most played first. */
  roles: readonly Career[];
  bestGame: LoggedGame | null;
  longestStreaks: { kind: StreakKind; streak: Streak; career?: Career }[];
  highlights: Highlight[];
  /** The team's last season before it that has a logged game. */
  earlier: { season: Season; games: LoggedGames; comparisons: Comparison[] } | null;
};

function seasonBefore(tables: Tables, season: Season): { season: Season; games: LoggedGames } | null {
  const seasons = seasonsOf(tables, season.teamId);
  for (const earlier of seasons.slice(seasons.indexOf(season) + 1)) {
    const games = gamesOfSeason(tables, earlier);
    if (games.length > 0) return { season: earlier, games };
  }
  return null;
}

const longestOf = (kinds: StreakKind[], career?: Career): Review["longestStreaks"] =>
  kinds.flatMap((kind) => (kind.best && kind.best.length > 1 ? { kind, streak: kind.best, career } : []));

/** Null until the season has a logged game. */
export function reviewOf(tables: Tables, team: Team, season: Season): Review | null {
  const games = gamesOfSeason(tables, season);
  const roles = careersIn(games).sort((a, b) => b.games.length - a.games.length);
  const [main] = roles;
  if (!main) return null;
  const earlier = seasonBefore(tables, season);
  return {
    team,
    season,
    games,
    roles,
    bestGame: bestGameOf(main),
    longestStreaks: [
      ...longestOf(winStreaksIn(tables, { season, games })),
      ...longestOf(scoringStreaksIn({ career: main, games: main.games }), main),
    ],
    highlights: games.flatMap(({ game }) => highlightsOf(tables, game.id)).reverse(),
    earlier: earlier && { ...earlier, comparisons: compareSeasons(earlier.games, games, main) },
  };
}
