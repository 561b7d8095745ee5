import { capitalize } from "@/lib/text";
import type { Season, Tables, Team } from "@/records";
import type { Role } from "@/sports";

import type { Career } from "./careers";
import { gamesOfSeason } from "./groups";
import { type LoggedGames, loggedGamesOfTeam, teamsIn } from "./loggedGames";
import { scoredAtLeast, type Streaks, streaksOf, wonOutright } from "./streaks";

/** What a screen of stats covers: a career, or its part of one season. */
export type Scope = { career: Career; season?: Season; games: LoggedGames };

/** Only a win streak has a team. */
export type StreakKind = Streaks & { name: string; team?: Team };

/** "goal streak", "10+ point streak". */
export const scoringStreakName = ({ stat, atLeast }: Role["scoring"][number]): string =>
  `${atLeast > 1 ? `${atLeast}+ ` : ""}${stat.one} streak`;

/** A team's wins run on whatever role the player had. The team that played last is first. */
export const winStreaksIn = (tables: Tables, { season, games }: Omit<Scope, "career">): StreakKind[] =>
  teamsIn(games).map((team) => ({
    name: "Win streak",
    team,
    ...streaksOf(season ? gamesOfSeason(tables, season) : loggedGamesOfTeam(tables, team.id), wonOutright),
  }));

export const scoringStreaksIn = ({ career, games }: Scope): StreakKind[] =>
  career.role.scoring.map((scoring) => ({
    name: capitalize(scoringStreakName(scoring)),
    ...streaksOf(games, scoredAtLeast(scoring)),
  }));
