import type { Pool, PoolClient } from "pg";

import { type Receipt, receiptOf, Refusal } from "@/sync/wire";

import { inTransaction } from "./database";

export type Usage = { recordBytes: number; mediaBytes: number };

/** One request's way to its key's copy. `seen` is the latest time that the caller was given, or 0. */
export type Access = { pool: Pool; quota: Usage; keyHash: Buffer; seen: number };

type Copy = Usage & { id: number; head: number; erased: boolean; remembered: boolean };

const RECEIPTS_KEPT = 10_000;

const COPY = `id, head, erased, record_bytes AS "recordBytes", media_bytes AS "mediaBytes",
  EXISTS (SELECT FROM receipts WHERE copy_id = copies.id AND received_at = $2) AS remembered`;

function check(copy: Copy | undefined, seen: number): void {
  if (copy?.erased) throw new Refusal("erased");
  if (seen > 0 && !copy?.remembered) throw new Refusal("history_lost");
}

/** Undefined for a key that has never written. */
export async function findCopy({ pool, keyHash, seen }: Access): Promise<Copy | undefined> {
  const { rows } = await pool.query<Copy>(
    { name: "find copy", text: `SELECT ${COPY} FROM copies WHERE key_hash = $1` },
    [keyHash, seen],
  );
  check(rows[0], seen);
  return rows[0];
}

/**
 * Runs one write to a key's copy. `write` says how much the copy grew, or null when it changed nothing.
 *
 * The copy's row is locked from before the write gets its time until it commits. So a key's writes commit in the
 * order of their times, and no pull can pass one that is still to commit.
 */
export const writeToCopy = (
  { pool, quota, keyHash, seen }: Access,
  write: (client: PoolClient, copyId: number, receivedAt: number) => Promise<Partial<Usage> | null>,
): Promise<Receipt> =>
  inTransaction(pool, async (client) => {
    const { rows } = await client.query(
      {
        name: "lock copy",
        text: `INSERT INTO copies (key_hash) VALUES ($1) ON CONFLICT (key_hash) DO UPDATE SET head = copies.head
       RETURNING ${COPY}, greatest(head + 1, floor(extract(epoch FROM clock_timestamp()) * 1000))::bigint AS next`,
      },
      [keyHash, seen],
    );
    const copy = rows[0] as Copy & { next: number };
    check(copy, seen);

    const growth = await write(client, copy.id, copy.next);
    if (!growth) return receiptOf(copy.head, copy.head);
    for (const [kind, bytes] of Object.entries(growth) as [keyof Usage, number][]) {
      if (bytes > 0 && copy[kind] + bytes > quota[kind]) throw new Refusal("storage_full");
    }
    await client.query(
      {
        name: "move head",
        text: `WITH moved AS (
         UPDATE copies
         SET head = $2, writes = writes + 1, record_bytes = record_bytes + $3, media_bytes = media_bytes + $4
         WHERE id = $1 RETURNING id, writes % ${RECEIPTS_KEPT}, head
       )
       INSERT INTO receipts (copy_id, slot, received_at) SELECT * FROM moved
       ON CONFLICT (copy_id, slot) DO UPDATE SET received_at = excluded.received_at`,
      },
      [copy.id, copy.next, growth.recordBytes ?? 0, growth.mediaBytes ?? 0],
    );
    return receiptOf(copy.head, copy.next);
  });

/** Deletes all that a key has stored, and leaves a marker that refuses it until it resumes. */
export const eraseCopy = ({ pool, keyHash }: Access): Promise<void> =>
  inTransaction(pool, async (client) => {
    const { rows } = await client.query<{ id: number }>(
      `INSERT INTO copies (key_hash, erased) VALUES ($1, true)
       ON CONFLICT (key_hash) DO UPDATE SET erased = true, head = 0, writes = 0, record_bytes = 0, media_bytes = 0
       RETURNING id`,
      [keyHash],
    );
    for (const table of ["records", "media", "receipts"]) {
      await client.query(`DELETE FROM ${table} WHERE copy_id = $1`, [rows[0]?.id]);
    }
  });

export async function resumeCopy({ pool, keyHash }: Access): Promise<void> {
  await pool.query("UPDATE copies SET erased = false WHERE key_hash = $1 AND erased", [keyHash]);
}
