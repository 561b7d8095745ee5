import { cachedPer } from "@/lib/memo";
import { type Day, type Instant, MINUTE, type WallTime, wallTimeAt } from "@/lib/time";
import type { Availability, Game, Tables, Team } from "@/records";

export type GameStatus = "scheduled" | "changed" | "cancelled" | "awaitingLog" | "logged";

/** When a game starts on the clocks of its own zone. */
export const wallTimeOf = cachedPer((game: Game): WallTime => wallTimeAt(game.startAt, game.zone));

/** A game's date for matching and stats, which is its date in its own zone. */
export const dayOf = (game: Game): Day => wallTimeOf(game).day;

export const endOf = (game: Pick<Game, "startAt" | "durationMin">): Instant =>
  game.startAt + game.durationMin * MINUTE;

export const availabilityOf = (tables: Pick<Tables, "availability">, gameId: string): Availability =>
  tables.availability.get(gameId)?.value ?? "unknown";

/** A game whose team was deleted on another device counts as gone. */
export function gameById(tables: Pick<Tables, "game" | "team">, gameId: string): Game | undefined {
  const game = tables.game.get(gameId);
  return game && tables.team.has(game.teamId) ? game : undefined;
}

/** For a game that came from `gameById` or one of the lists, which hold only games with a team. */
export const teamOf = (tables: Pick<Tables, "team">, game: Game): Team =>
  tables.team.get(game.teamId) as Team;

export function statusOf(tables: Pick<Tables, "log" | "viewing">, game: Game, now: Instant): GameStatus {
  if (game.cancelled) return "cancelled";
  if (tables.log.has(game.id)) return "logged";
  if (now >= endOf(game)) return "awaitingLog";
  const unseenMove = game.movedFrom !== null && tables.viewing.get(game.id)?.startAt !== game.startAt;
  return unseenMove ? "changed" : "scheduled";
}
