import { compareText, firstIndexWhere, groupBy } from "@/lib/lists";
import { DAY, type Instant, MINUTE } from "@/lib/time";
import { derived, type Game, LIMITS, type Tables } from "@/records";

import { availabilityOf, dayOf, endOf, teamOf } from "./facts";

type GameTables = Pick<Tables, "game" | "team">;

let lastOrder: readonly Game[] = [];

/** It starts from the order that it gave last, because a list that is nearly sorted sorts in one sweep. */
const sortedGames = derived(["game"], ({ game: table }): readonly Game[] => {
  const games = new Set(table.values());
  const unchanged = lastOrder.filter((game) => games.delete(game));
  return (lastOrder = unchanged
    .concat([...games])
    .sort((a, b) => a.startAt - b.startAt || compareText(a.id, b.id)));
});

/** Every game that has a team, the earliest first. */
export const gamesInOrder = derived(["game", "team"], (tables): readonly Game[] =>
  sortedGames(tables).filter(({ teamId }) => tables.team.has(teamId)),
);

const gamesByTeam = derived(["game", "team"], (tables) =>
  groupBy(gamesInOrder(tables), ({ teamId }) => teamId),
);

export const gamesOfTeam = (tables: GameTables, teamId: string): readonly Game[] =>
  gamesByTeam(tables).get(teamId) ?? [];

/** The games that start from `from` up to but not including `until`. */
export function gamesStarting(tables: GameTables, from: Instant, until: Instant = Infinity): readonly Game[] {
  const games = gamesInOrder(tables);
  const indexAt = (instant: Instant): number => firstIndexWhere(games, ({ startAt }) => startAt >= instant);
  return games.slice(indexAt(from), indexAt(until));
}

/** Still to be played or logged: not cancelled, not logged, and not of an archived team. */
export const isOpen = (tables: Tables, game: Game): boolean =>
  !game.cancelled && !tables.log.has(game.id) && !teamOf(tables, game).archived;

/** Open games that have not ended, the soonest first. Games marked Out are among them. */
export const upcomingGames = (tables: Tables, now: Instant): readonly Game[] =>
  gamesStarting(tables, now - LIMITS.minutes * MINUTE).filter(
    (game) => endOf(game) > now && isOpen(tables, game),
  );

const RECENT = 14 * DAY;

/** Open games that have ended and that the player was not Out for, the latest first. */
export function waitingGames(tables: Tables, now: Instant): { recent: Game[]; older: Game[] } {
  const waiting = gamesStarting(tables, -Infinity, now)
    .filter((game) => isOpen(tables, game) && endOf(game) <= now && availabilityOf(tables, game.id) !== "out")
    .reverse();
  const cut = firstIndexWhere(waiting, ({ startAt }) => now - startAt > RECENT);
  return { recent: waiting.slice(0, cut), older: waiting.slice(cut) };
}

/** A game's place among its team's games of that day, from 1. Null unless it is part of a doubleheader. */
export function numberInDay(tables: GameTables, game: Game): number | null {
  const sameDay = gamesStarting(tables, game.startAt - DAY, game.startAt + DAY).filter(
    (other) => other.teamId === game.teamId && !other.cancelled && dayOf(other) === dayOf(game),
  );
  return sameDay.length > 1 && !game.cancelled ? sameDay.findIndex(({ id }) => id === game.id) + 1 : null;
}
