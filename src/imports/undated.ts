import { dayOf } from "@/games";
import { type Day, daysBetween } from "@/lib/time";
import { type Game, type RecordOf, stableId, type Tables } from "@/records";

import type { Entry } from "./entries";
import type { ReviewRow } from "./rows";

/** In days. A row that reads the same in a schedule that starts this much later is another season's game. */
const LONGEST_LEAD = 31;

const digestOf = ({ key }: Entry): string => stableId("row", key);

/** What an import remembers of the rows that came with no date and were given one. */
export const datedByHandIn = (
  rows: readonly ReviewRow[],
  gameIdOf: (row: ReviewRow) => string | undefined,
): RecordOf<"importBatch">["datedByHand"] =>
  rows.flatMap((row) => {
    if (row.kind === "removed" || row.entry.unedited?.day !== null) return [];
    const gameId = gameIdOf(row);
    return gameId ? { row: digestOf(row.entry), gameId } : [];
  });

/** The games that rows with no date became in these earlier imports, by the key of the row. */
export function gamesDatedByHand(
  tables: Tables,
  batchIds: Iterable<string>,
  entries: readonly Entry[],
  firstDay: Day,
): Map<string, Game> {
  const known = new Map<string, Game>();
  for (const id of batchIds) {
    for (const { row, gameId } of tables.importBatch.get(id)?.datedByHand ?? []) {
      const game = tables.game.get(gameId);
      if (game && daysBetween(dayOf(game), firstDay) <= LONGEST_LEAD) known.set(row, game);
    }
  }
  const games = new Map<string, Game>();
  for (const entry of known.size > 0 ? entries : []) {
    const game = entry.day === null && known.get(digestOf(entry));
    if (game) games.set(entry.key, game);
  }
  return games;
}
