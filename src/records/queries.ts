import type { Database } from "./database";
import { RECORD_TYPES } from "./schemas";
import type { Deletions, Tables } from "./tables";
import { keyOf, type Version, type VersionRef } from "./versions";

const NAMING = `'{"type":' || json_quote(type) || ',"id":' || json_quote(id) || ',"updatedAt":' || updated_at`;
const REF = `${NAMING} || '}'`;
const VERSION = `${NAMING} || ',"data":' || coalesce(data, 'null') || '}'`;

/** Rows come back as one JSON text, because crossing to native code costs more for each row than for each byte. */
async function selectJson<Item>(
  database: Database,
  item: string,
  from: string,
  params: string[] = [],
): Promise<Item[]> {
  const sql = `SELECT group_concat(${item}) AS items FROM ${from}`;
  const [row] = await database.getAllAsync<{ items: string | null }>(sql, params);
  return JSON.parse(`[${row?.items ?? ""}]`) as Item[];
}

export async function readTables(database: Database): Promise<Tables> {
  const entries = RECORD_TYPES.map(async (type) => {
    const table = new Map<string, object>();
    for (const record of await selectJson<{ id: string }>(database, "data", "records WHERE type = ?", [
      type,
    ])) {
      table.set(record.id, record);
    }
    return [type, table];
  });
  return Object.fromEntries(await Promise.all(entries)) as Tables;
}

export async function readDeletions(database: Database): Promise<Deletions> {
  const markers = await selectJson<VersionRef>(database, REF, "records WHERE data IS NULL");
  return new Map(markers.map((marker) => [keyOf(marker), marker.updatedAt]));
}

export const readVersions = (
  database: Database,
  keys: readonly { type: string; id: string }[],
): Promise<Version[]> =>
  selectJson(
    database,
    VERSION,
    "records WHERE (type, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))",
    [JSON.stringify(keys.map(({ type, id }) => [type, id]))],
  );

/** In the order in which they are stored, so that a batch of them lies on a few pages. */
export const readUnsynced = (database: Database): Promise<VersionRef[]> =>
  selectJson(database, REF, "(SELECT type, id, updated_at FROM records WHERE NOT synced ORDER BY +rowid)");

/** One statement, and so one transaction, however many records it holds. */
export async function writeVersions(
  database: Database,
  versions: readonly Version[],
  synced: boolean,
): Promise<void> {
  const rows = versions.map(({ type, id, updatedAt, data }) => [type, id, updatedAt, data]);
  await database.runAsync(
    `INSERT OR REPLACE INTO records (type, id, updated_at, data, synced)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ? FROM json_each(?)`,
    [Number(synced), JSON.stringify(rows)],
  );
}

export async function writeSynced(database: Database, refs: readonly VersionRef[]): Promise<void> {
  await database.runAsync(
    `UPDATE records SET synced = 1
     WHERE (type, id, updated_at) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    [JSON.stringify(refs.map(({ type, id, updatedAt }) => [type, id, updatedAt]))],
  );
}

export const writeNoneSynced = (database: Database): Promise<void> =>
  database.execAsync("UPDATE records SET synced = 0 WHERE synced");
