import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";

import axios, { type CreateAxiosDefaults } from "axios";

import type { Page, WireRecord } from "@/sync/wire";

import { findPostgres, runSql, withDatabase } from "../../dev/cli/postgres";

/** An empty database of its own on the real PostgreSQL. */
export async function createDatabase() {
  const postgres = withDatabase(await findPostgres(), "postgres");
  const name = `laceup_test_${randomBytes(6).toString("hex")}`;
  await runSql(postgres, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`);
  const url = withDatabase(postgres, name);
  return {
    url,
    sql: <Row extends object>(statement: string) => runSql<Row>(url, statement),
    /** Refuses new connections and ends those that it has, or lets them in again. */
    async setReachable(reachable: boolean) {
      await runSql(postgres, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${reachable}`);
      if (reachable) return;
      await runSql(
        postgres,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    /** Every value in every table as text, with base64 also decoded. */
    async dump() {
      const tables = await runSql<{ tablename: string }>(
        url,
        "SELECT * FROM pg_tables WHERE schemaname = 'public'",
      );
      const rows = await Promise.all(
        tables.map(({ tablename }) => runSql(url, `SELECT * FROM ${tablename}`)),
      );
      return rows
        .flat()
        .flatMap((row) => Object.values(row))
        .flatMap((value) => [String(value), Buffer.from(String(value), "base64").toString()])
        .join("\n");
    },
    drop: () => runSql(postgres, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createDatabase>>;

/** Runs the server as `npm run server` does, in a process of its own on a free loopback port. */
export async function runServer(env: Record<string, string>) {
  const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", ...env },
  });
  const closed = once(child, "close");
  let output = "";
  const port = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        const found = /listening on port (\d+)/.exec((output += chunk))?.[1];
        if (found) resolve(found);
      });
    }
    void closed.then(([code]) => reject(new Error(`Exit code ${code}: ${output}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}

/** The real server on an empty database. `close` stops the one and drops the other. */
export async function startTestServer(env: Record<string, string> = {}) {
  const database = await createDatabase();
  const server = await runServer({ DATABASE_URL: database.url, ...env });
  return { ...server, database, close: () => server.stop().then(database.drop) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export const at = (url: string): CreateAxiosDefaults => ({ baseURL: url, proxy: false });

/** A plain HTTP client with a device key, which throws for no status. */
export function plainClient(server: CreateAxiosDefaults, key = randomBytes(32).toString("base64url")) {
  const http = axios.create({ ...server, validateStatus: null, headers: { Authorization: `Bearer ${key}` } });
  const pull = async (since?: string) => (await http.get<Page>("/sync/pull", { params: { since } })).data;
  return {
    key,
    http,
    pull,
    push: (...records: unknown[]) => http.post("/sync/push", { records }),
    async pullAll(since?: string) {
      const pages = [await pull(since)];
      for (const page of pages) if (page.more) pages.push(await pull(page.until));
      return { pages, records: pages.flatMap((page) => page.records), until: pages.at(-1)?.until };
    },
    putMedia: (id: string, bytes: Uint8Array) =>
      http.put(`/media/${encodeURIComponent(id)}`, new Uint8Array(bytes).buffer, {
        headers: { "Content-Type": "application/octet-stream" },
      }),
    getMedia: (id: string) => http.get(`/media/${encodeURIComponent(id)}`, { responseType: "arraybuffer" }),
  };
}

export const wireRecord = (id: string, fields: Partial<Record<keyof WireRecord, unknown>> = {}) => ({
  id,
  type: "game",
  updatedAt: "2027-01-13T21:15:00.000Z",
  data: "AAAA",
  ...fields,
});

export const manyRecords = (prefix: string, count: number, fields = {}) =>
  Array.from({ length: count }, (_, index) => wireRecord(`${prefix}-${index}`, fields));
