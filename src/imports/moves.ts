import { isUnnamed } from "@/games";
import { DAY } from "@/lib/time";
import type { Game } from "@/records";

import type { DatedEntry } from "./entries";
import { asImported, inTimeOrder, joinBy, type Placed } from "./pairing";

/** Leagues use their game numbers again each season, so an id this far off is another game's. */
const FURTHEST_MOVE = 150 * DAY;

const identityOf = ({ sourceKey, opponentKey }: DatedEntry | Placed): string | null =>
  sourceKey === null ? null : `${opponentKey} ${sourceKey}`;

/** The games that the source's own ids show on another date, by the key of their new row. */
export function movesById(added: readonly DatedEntry[], unmatched: readonly Game[]): Map<string, Game> {
  const moves = new Map<string, Game>();
  const latestFirst = unmatched.map(asImported).reverse();
  joinBy({ entries: added, games: latestFirst }, identityOf, (entry, game) => {
    if (Math.abs(entry.startAt - game.startAt) <= FURTHEST_MOVE) moves.set(entry.key, game);
  });
  return moves;
}

/** The missing games that a new row may be: one against the same opponent, or an unnamed one on the same date. */
export function likelyMoves(added: readonly DatedEntry[], missing: readonly Game[]): Map<string, Game> {
  const moves = new Map<string, Game>();
  const link = (entry: DatedEntry, game: Game): void => void moves.set(entry.key, game);
  const sides = { entries: inTimeOrder(added), games: missing.map(asImported) };
  const { entries, games } = joinBy(sides, ({ opponentKey }) => opponentKey, link);
  joinBy(
    { entries, games: games.filter(({ opponentKey }) => isUnnamed(opponentKey)) },
    ({ day }) => day,
    link,
  );
  return moves;
}
