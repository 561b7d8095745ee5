import { type Page, type PushReceipt, toTimestamp, WIRE_LIMITS, type WireRecord } from "@/sync/wire";

import { type Access, findCopy, writeToCopy } from "./copies";
import type { StampedRecord } from "./requests";

// Every part of a statement reads the table as it was before the statement, so `stored` is the old row.
const PUSH = `
  WITH incoming AS (
    SELECT * FROM json_to_recordset($3)
    AS given (id text COLLATE "C", type text COLLATE "C", "updatedAt" text, stamp float8, data text COLLATE "C")
  ), written AS (
    INSERT INTO records (copy_id, received_at, id, type, updated_at, stamp, data)
    SELECT $1, $2, id, type, "updatedAt", stamp, data FROM incoming
    ON CONFLICT (copy_id, id, type) DO UPDATE
    SET received_at = $2, updated_at = excluded.updated_at, stamp = excluded.stamp, data = excluded.data
    WHERE (excluded.stamp, excluded.data) > (records.stamp, records.data)
    RETURNING id, type, size
  )
  SELECT
    (SELECT sum(size - coalesce(
       (SELECT size FROM records stored WHERE (copy_id, id, type) = ($1, written.id, written.type)), 0))
     FROM written) AS growth,
    (SELECT count(*) FROM incoming WHERE CASE WHEN (id, type) NOT IN (SELECT id, type FROM written) THEN
       (SELECT stamp = incoming.stamp AND data > incoming.data
        FROM records stored WHERE (copy_id, id, type) = ($1, incoming.id, incoming.type)) END) AS "lostTies"`;

export async function pushRecords(access: Access, records: StampedRecord[]): Promise<PushReceipt> {
  let lostTies = 0;
  const receipt = await writeToCopy(access, async (client, copyId, receivedAt) => {
    const { rows } = await client.query(PUSH, [copyId, receivedAt, JSON.stringify(records)]);
    const outcome = rows[0] as { growth: number | null; lostTies: number };
    lostTies = outcome.lostTies;
    return outcome.growth === null ? null : { recordBytes: outcome.growth };
  });
  return { ...receipt, lostTies };
}

// The records of one push share their time, so a page holds whole pushes.
const PAGE_END = `
  SELECT last, EXISTS (SELECT FROM records WHERE copy_id = $1 AND received_at > last AND received_at <= $3) AS more
  FROM (
    SELECT max(received_at) AS last FROM (
      SELECT received_at, sum(size) OVER (ORDER BY received_at ROWS UNBOUNDED PRECEDING) - size AS bytes_before
      FROM records WHERE copy_id = $1 AND received_at > $2 AND received_at <= $3
      ORDER BY received_at LIMIT ${WIRE_LIMITS.pageRecords}
    ) earliest WHERE bytes_before < ${WIRE_LIMITS.pageBytes}
  ) page`;

const PAGE = `
  SELECT id, type, updated_at AS "updatedAt", data FROM records
  WHERE copy_id = $1 AND received_at > $2 AND received_at <= $3 ORDER BY received_at`;

/** Reads no further than the head that it found. A record that is replaced meanwhile moves past that head. */
export async function pullRecords(access: Access, since: number): Promise<Page> {
  const copy = await findCopy(access);
  if (!copy || copy.head <= since) return { records: [], until: toTimestamp(since), more: false };
  const { rows } = await access.pool.query(PAGE_END, [copy.id, since, copy.head]);
  const { last, more } = rows[0] as { last: number; more: boolean };
  const until = more ? last : copy.head;
  const page = await access.pool.query<WireRecord>(PAGE, [copy.id, since, until]);
  return { records: page.rows, until: toTimestamp(until), more };
}
