import type { Draft } from "./draft";
import type { Tables } from "./tables";

const SHARING_A_GAMES_ID = ["game", "availability", "viewing", "log", "calendarLink"] as const;

export function gameIdsOfTeam(tables: Tables, teamId: string): Set<string> {
  const ids = new Set<string>();
  for (const game of tables.game.values()) if (game.teamId === teamId) ids.add(game.id);
  return ids;
}

/** Removes games with every record that belongs to them. */
export function removeGames(draft: Draft, gameIds: ReadonlySet<string>): void {
  for (const id of gameIds) for (const type of SHARING_A_GAMES_ID) draft.remove(type, id);
  for (const { id, gameId } of draft.tables.highlight.values())
    if (gameIds.has(gameId)) draft.remove("highlight", id);
}

/** Removes a team with its seasons and games. */
export function removeTeam(draft: Draft, teamId: string): void {
  removeGames(draft, gameIdsOfTeam(draft.tables, teamId));
  for (const season of draft.tables.season.values())
    if (season.teamId === teamId) draft.remove("season", season.id);
  draft.remove("calendarLink", teamId);
  draft.remove("team", teamId);
  for (const batch of draft.tables.importBatch.values())
    if (batch.teamId === teamId) draft.remove("importBatch", batch.id);
}
