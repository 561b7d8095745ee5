import { dotted } from "@/lib/text";
import { derived, gameIdsOfTeam, type Tables, type Team } from "@/records";
import { sportById } from "@/sports";

export const teamsByName = derived(["team"], ({ team }): readonly Team[] =>
  [...team.values()].sort((a, b) => a.name.localeCompare(b.name)),
);

export const activeTeams = derived(["team"], (tables): readonly Team[] =>
  teamsByName(tables).filter(({ archived }) => !archived),
);

/** The team to start a form on without asking: the player's only active one. */
export function onlyTeam(tables: Tables): Team | undefined {
  const teams = activeTeams(tables);
  return teams.length === 1 ? teams[0] : undefined;
}

/** "Ice hockey · Skater". */
export function sportAndRole(tables: Tables, team: Team): string {
  const sport = sportById(tables, team.sportId);
  return dotted(sport.name, sport.roles.length > 1 && sport.roles.find(({ id }) => id === team.role)?.name);
}

/** What deleting a team would take with it. */
export function holdingsOf(tables: Tables, teamId: string): { games: number; logs: number; photos: number } {
  const gameIds = gameIdsOfTeam(tables, teamId);
  return {
    games: gameIds.size,
    logs: [...gameIds].filter((id) => tables.log.has(id)).length,
    photos: [...tables.highlight.values()].filter(({ gameId, photoId }) => photoId && gameIds.has(gameId))
      .length,
  };
}
