import { userInfo } from "node:os";

import { defaults, Pool, type PoolClient, TypeOverrides, types } from "pg";
import Postgrator from "postgrator";

const CONNECT_TIMEOUT_MS = 10_000;
/** A copy of the server that hangs must not hold a key's lock for ever. */
const IDLE_TRANSACTION_MS = 30_000;

export function openPool(connectionString: string, max: number): Pool {
  // An address without a user means the system's user, which pg knows only from USER.
  if (!/@|user=/.test(connectionString)) defaults.user ||= userInfo().username;
  // Every bigint here is a time or a count, far below 2^53.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    max,
    types: parsers,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
  });
  // A connection that drops fails its own query, if it has one, and the pool replaces it.
  const ignore = (): void => undefined;
  return pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
}

export async function inTransaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN ISOLATION LEVEL READ COMMITTED");
    const result = await work(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK");
    throw error;
  } finally {
    client.release();
  }
}

/** Copies of the server that start together take turns. */
export const migrate = (pool: Pool): Promise<void> =>
  inTransaction(pool, async (client) => {
    await client.query("SELECT pg_advisory_xact_lock(hashtext('laceup migrations'))");
    await new Postgrator({
      driver: "pg",
      migrationPattern: `${__dirname.replaceAll("\\", "/")}/migrations/*.sql`,
      newline: "LF",
      execQuery: (sql) => client.query(sql),
    }).migrate();
  });
