import { gamesOfTeam } from "@/games";
import type { Day } from "@/lib/time";
import type { Game, Tables } from "@/records";

import { type Entry, isDated } from "./entries";
import { likelyMoves, movesById } from "./moves";
import { asImported, type Pair, pairUp, slotOf } from "./pairing";
import { importsSharing, wholeSource } from "./sources";
import { gamesDatedByHand } from "./undated";

/** How an import's rows, each named by its key, stand to the team's games. */
export type Matching = {
  pairs: ReadonlyMap<string, Pair>;
  /** The missing game that a new row may be, on another date. */
  moves: ReadonlyMap<string, Game>;
  /** Games that earlier imports of the same source brought and that this one lacks. */
  missing: { game: Game; covered: boolean }[];
  /** The first and last dates of the import. */
  span: { first: Day; last: Day } | null;
  /** The ids of the earlier imports that this one follows on from. */
  follows: string[];
};

export function match(
  tables: Tables,
  teamId: string,
  origin: string | null,
  entries: readonly Entry[],
): Matching {
  const dated = entries.filter(isDated);
  const days = [...new Set(dated.map(({ day }) => day))].sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return { pairs: new Map(), moves: new Map(), missing: [], span: null, follows: [] };

  const teamGames = gamesOfTeam(tables, teamId);
  const pairs = pairUp(dated, teamGames);
  const paired = new Set([...pairs.values()].map(({ game }) => game));
  const added = dated.filter(
    ({ key, time, opponent, cancelled }) =>
      !pairs.has(key) && time !== null && opponent !== null && !cancelled,
  );
  const unlisted = teamGames.filter(
    (game) => game.importBatchId !== null && !game.cancelled && !paired.has(game) && !tables.log.has(game.id),
  );

  const certain = movesById(added, unlisted);
  // One too many on a listed date, as when each device imported its own copy, ties its import to this one too.
  const slots = new Set(unlisted.length > 0 ? dated.map(slotOf) : []);
  const spare = unlisted.filter((game) => slots.has(asImported(game).slot));
  const follows = importsSharing(tables, teamId, origin, [...paired, ...certain.values(), ...spare]);
  const source = wholeSource(tables, teamId, follows);
  for (const [key, game] of gamesDatedByHand(tables, source, entries, first)) {
    if (!paired.has(game)) pairs.set(key, { game, guessed: false });
    paired.add(game);
  }
  const missing = unlisted
    .filter((game) => source.has(game.importBatchId ?? "") && !paired.has(game))
    .map((game) => ({ game, covered: first <= asImported(game).day && asImported(game).day <= last }));

  // Moving a season's first game shortens the dates that it covers. A screenshot of one month says nothing of the rest.
  const holdsMostOfSource = pairs.size > missing.length;
  const linked = new Set(certain.values());
  const likely = likelyMoves(
    added.filter(({ key }) => !certain.has(key)),
    missing.flatMap(({ game, covered }) => ((covered || holdsMostOfSource) && !linked.has(game) ? game : [])),
  );
  return { pairs, moves: new Map([...certain, ...likely]), missing, span: { first, last }, follows };
}
