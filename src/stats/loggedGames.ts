import { gamesInOrder, teamOf } from "@/games";
import { groupBy } from "@/lib/lists";
import { derived, type Game, type GameLog, type Tables, type Team } from "@/records";

/** What every figure is worked out from. It need not be stored: an import can make its own. */
export type LoggedGame = { game: Game; log: GameLog; team: Team };

/** Any logged games, the earliest first. */
export type LoggedGames = readonly LoggedGame[];

/** Those of these games that count: logged, and not cancelled. */
export function loggedAmong(tables: Pick<Tables, "team" | "log">, games: readonly Game[]): LoggedGames {
  const logged: LoggedGame[] = [];
  for (const game of games) {
    const log = tables.log.get(game.id);
    if (log && !game.cancelled) logged.push({ game, log, team: teamOf(tables, game) });
  }
  return logged;
}

export const loggedGames = derived(["game", "team", "log"], (tables) =>
  loggedAmong(tables, gamesInOrder(tables)),
);

const byTeam = derived(["game", "team", "log"], (tables) =>
  groupBy(loggedGames(tables), ({ team }) => team.id),
);

export const loggedGamesOfTeam = (tables: Tables, teamId: string): LoggedGames =>
  byTeam(tables).get(teamId) ?? [];
