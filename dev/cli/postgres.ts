import { userInfo } from "node:os";

import { type DatabaseError, escapeIdentifier } from "pg";

import { openPool } from "../../server/database";

const NO_SUCH_DATABASE = "3D000";
/** The second is what the loser of a race to create it gets. */
const DATABASE_EXISTS = ["42P04", "23505"];

export async function runSql<Row extends object>(url: string, sql: string): Promise<Row[]> {
  const pool = openPool(url, 1);
  try {
    return (await pool.query<Row>(sql)).rows;
  } finally {
    await pool.end();
  }
}

/** `DATABASE_URL`, or else the first of the usual ways into a local PostgreSQL that works. */
export async function findPostgres(): Promise<string> {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  for (const host of process.env.PGHOST ? [process.env.PGHOST] : ["/var/run/postgresql", "127.0.0.1"]) {
    for (const user of process.env.PGUSER ? [process.env.PGUSER] : [userInfo().username, "postgres"]) {
      const url = `postgres://${encodeURIComponent(user)}@${encodeURIComponent(host)}/postgres`;
      if (await runSql(url, "SELECT 1").catch(() => null)) return url;
    }
  }
  throw new Error("PostgreSQL can't be reached. Start it, or set DATABASE_URL.");
}

export const withDatabase = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

/** Creates the database that `url` names, unless it is there. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runSql(url, "SELECT 1");
  } catch (error) {
    if ((error as DatabaseError).code !== NO_SUCH_DATABASE) throw error;
    const name = escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
    await runSql(withDatabase(url, "postgres"), `CREATE DATABASE ${name}`).catch((failure: DatabaseError) => {
      if (!DATABASE_EXISTS.includes(failure.code ?? "")) throw failure;
    });
  }
}
