import { gamesInOrder, teamOf } from "@/games";
import { groupBy } from "@/lib/lists";
import { cached, cachedPer } from "@/lib/memo";
import { derived, type Game, type GameLog, type Tables, type Team } from "@/records";
import { type Played, playedOf, type Sport, sportById } from "@/sports";

export type LoggedGame = Played & { game: Game; log: GameLog; team: Team; sport: Sport };

/** Any logged games, the earliest first. Figures are remembered for a list, so one is never edited in place. */
export type LoggedGames = readonly LoggedGame[];

/** The tables that figures are worked out from. */
export const LOG_TABLES = ["game", "team", "log", "sport"] as const;
type LogTables = Pick<Tables, (typeof LOG_TABLES)[number]>;

/** Those of these games that count: logged, and not cancelled. */
export function loggedAmong(tables: LogTables, games: readonly Game[]): LoggedGames {
  const sportOf = cached((team: Team) => sportById(tables, team.sportId));
  const logged: LoggedGame[] = [];
  for (const game of games) {
    const log = tables.log.get(game.id);
    if (!log || game.cancelled) continue;
    const team = teamOf(tables, game);
    const sport = sportOf(team);
    const { regulation, untracked } = playedOf(sport, team, log);
    logged.push({ game, log, team, sport, regulation, untracked });
  }
  return logged;
}

export const loggedGames = derived(LOG_TABLES, (tables) => loggedAmong(tables, gamesInOrder(tables)));

const byTeam = derived(LOG_TABLES, (tables) => groupBy(loggedGames(tables), ({ team }) => team.id));

export const loggedGamesOfTeam = (tables: LogTables, teamId: string): LoggedGames =>
  byTeam(tables).get(teamId) ?? [];

/** The teams of these games, the one that played last first. */
export const teamsIn = cachedPer((games: LoggedGames): readonly Team[] => [
  ...new Set(games.map(({ team }) => team).reverse()),
]);
