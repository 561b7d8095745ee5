import type { PoolClient } from "pg";

import { type Receipt, Refusal } from "@/sync/wire";

import { type Access, findCopy, writeToCopy } from "./copies";

/** The size of the row that a statement touched, or 0. */
async function sizeOf(client: PoolClient, statement: string, values: unknown[]): Promise<number> {
  const { rows } = await client.query<{ size: number }>(`${statement} RETURNING size`, values);
  return rows[0]?.size ?? 0;
}

const DELETE = "DELETE FROM media WHERE copy_id = $1 AND id = $2";
const INSERT = "INSERT INTO media (copy_id, id, bytes) VALUES ($1, $2, $3)";

export const putMedia = (access: Access, id: string, bytes: Buffer): Promise<Receipt> =>
  writeToCopy(access, async (client, copyId) => {
    const freed = await sizeOf(client, DELETE, [copyId, id]);
    return { mediaBytes: (await sizeOf(client, INSERT, [copyId, id, bytes])) - freed };
  });

export const deleteMedia = (access: Access, id: string): Promise<Receipt> =>
  writeToCopy(access, async (client, copyId) => {
    const freed = await sizeOf(client, DELETE, [copyId, id]);
    return freed > 0 ? { mediaBytes: -freed } : null;
  });

export async function getMedia(access: Access, id: string): Promise<Buffer> {
  const copy = await findCopy(access);
  const { rows } = await access.pool.query<{ bytes: Buffer }>(
    "SELECT bytes FROM media WHERE copy_id = $1 AND id = $2",
    [copy?.id, id],
  );
  if (!rows[0]) throw new Refusal("not_found");
  return rows[0].bytes;
}
