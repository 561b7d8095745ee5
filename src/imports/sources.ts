import { groupBy } from "@/lib/lists";
import type { Game, RecordOf, Tables } from "@/records";

type BatchTables = Pick<Tables, "importBatch">;

const batchesOf = (tables: BatchTables, teamId: string): RecordOf<"importBatch">[] =>
  [...tables.importBatch.values()].filter((batch) => batch.teamId === teamId);

/** What the latest schedule that named the team called it, so that the player is asked only once. */
export function listedNameOf(tables: BatchTables, teamId: string): string | null {
  const naming = batchesOf(tables, teamId).filter(({ listedAs }) => listedAs);
  return naming.sort((a, b) => a.createdAt - b.createdAt).at(-1)?.listedAs ?? null;
}

/** The ids of the team's earlier imports that share a game, a calendar name or an address with a new one. */
export function importsSharing(
  tables: BatchTables,
  teamId: string,
  origin: string | null,
  shared: readonly Game[],
): string[] {
  const byOrigin = batchesOf(tables, teamId).filter((batch) => origin !== null && batch.origin === origin);
  return [
    ...new Set([...byOrigin.map(({ id }) => id), ...shared.flatMap((game) => game.importBatchId ?? [])]),
  ];
}

/** Those imports and every other of the same source, as when three screenshots each overlap only the next. */
export function wholeSource(tables: BatchTables, teamId: string, batchIds: readonly string[]): Set<string> {
  const links = batchesOf(tables, teamId).flatMap(({ id, follows }) =>
    follows.flatMap((earlier) => [
      { from: id, to: earlier },
      { from: earlier, to: id },
    ]),
  );
  const linksFrom = groupBy(links, ({ from }) => from);
  const source = new Set(batchIds);
  // A set's loop also visits what is added during it.
  for (const id of source) for (const { to } of linksFrom.get(id) ?? []) source.add(to);
  return source;
}
