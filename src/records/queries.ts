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

/** One pass over the pages in order. Going type by type through the index would read each page many times. */
export async function readTables(database: Database): Promise<Tables> {
  const tables = new Map<unknown, Map<string, object>>(RECORD_TYPES.map((type) => [type, new Map()]));
  // Each record follows its type in one flat list. A deletion marker's null drops both.
  const list = await selectJson(database, `'"' || type || '",' || data`, "records");
  for (let index = 0; index < list.length; index += 2) {
    const record = list[index + 1] as { id: string };
    tables.get(list[index])?.set(record.id, record);
  }
  return Object.fromEntries(tables) as Tables;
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
