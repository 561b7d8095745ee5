import { setTimeout as sleep } from "node:timers/promises";

import { openPool } from "../database";
import {
  at,
  createDatabase,
  manyRecords,
  plainClient,
  runServer,
  type TestDatabase,
  wireRecord,
} from "./support";

let database: TestDatabase;
const running = [];

async function start(env = {}) {
  const server = await runServer({ DATABASE_URL: database.url, DATABASE_CONNECTIONS: "4", ...env });
  running.push(server);
  return server;
}

beforeAll(async () => void (database = await createDatabase()));
afterEach(() => Promise.all(running.splice(0).map((server) => server.stop())));
afterAll(() => database?.drop());

const idsOf = (records) => records.map(({ id }) => id).sort();

async function untilWaitingOnLocks(count: number) {
  const waiting =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  while ((await database.sql(waiting)).length < count) await sleep(10);
}

/** Holds up any push of the record `slow` at its commit, until the returned function is called. */
async function holdUpSlowCommits() {
  const pool = openPool(database.url, 1);
  const holder = await pool.connect();
  await holder.query(`
    SELECT pg_advisory_lock(1);
    DROP FUNCTION IF EXISTS hold_up CASCADE;
    CREATE FUNCTION hold_up() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER hold_up AFTER INSERT ON records INITIALLY DEFERRED
      FOR EACH ROW WHEN (new.id = 'slow') EXECUTE FUNCTION hold_up()`);
  return () => {
    holder.release();
    return pool.end();
  };
}

test("copies that start together share one database, and a pull skips nothing that they are pushing", async () => {
  const servers = await Promise.all([start(), start()]);
  const reader = plainClient(at(servers[0].url));
  let pushing = true;
  const writers = [..."abcdef"].map(async (name, index) => {
    const writer = plainClient(at(servers[index % 2].url), reader.key);
    for (let round = 0; round < 15; round++) await writer.push(...manyRecords(`${name}${round}`, 20));
  });
  void Promise.all(writers).finally(() => (pushing = false));

  const pulled = [];
  for (let since, last = false; !last;) {
    last = !pushing;
    const { records, until } = await reader.pullAll(since);
    pulled.push(...records);
    since = until;
  }
  expect(pulled).toHaveLength(6 * 15 * 20);
  expect(new Set(idsOf(pulled)).size).toBe(pulled.length);
});

test("a pull never passes a push that commits late", async () => {
  const client = plainClient(at((await start()).url));
  await client.push(wireRecord("first"));
  const release = await holdUpSlowCommits();
  const slow = client.push(wireRecord("slow"));
  await untilWaitingOnLocks(1);
  const quick = client.push(wireRecord("quick"));
  await Promise.race([quick, untilWaitingOnLocks(2)]);
  const meanwhile = await client.pull();
  await Promise.all([release(), slow, quick]);
  const afterwards = await client.pull(meanwhile.until);
  expect(idsOf([...meanwhile.records, ...afterwards.records])).toEqual(["first", "quick", "slow"]);
});

test("killing the server during pushes loses nothing that it acknowledged, and keeps no half of a push", async () => {
  const server = await start();
  const client = plainClient(at(server.url));
  const acknowledged = [];
  const writers = [..."abcd"].map(async (name) => {
    for (let round = 0; ; round++) {
      const records = manyRecords(`${name}${round}`, 50);
      if ((await client.push(...records)).status === 200) acknowledged.push(...idsOf(records));
      if (acknowledged.length >= 1000) void server.stop("SIGKILL");
    }
  });
  await Promise.allSettled(writers);

  const { records } = await plainClient(at((await start()).url), client.key).pullAll();
  const stored = new Set(idsOf(records));
  expect(acknowledged.length).toBeGreaterThanOrEqual(1000);
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(stored.size % 50).toBe(0);
});

test("finishes the push in hand when told to stop, and exits cleanly", async () => {
  const server = await start();
  const client = plainClient(at(server.url));
  const release = await holdUpSlowCommits();
  const pushing = client.push(wireRecord("slow"));
  await untilWaitingOnLocks(1);
  const exitCode = server.stop();
  while ((await client.http.get("/health").catch(() => null))?.status === 200) await sleep(10);
  await release();
  expect((await pushing).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test("answers 503 while the database is away, recovers, and logs no key, address or body", async () => {
  const server = await start();
  const client = plainClient(at(server.url));
  await client.push(wireRecord("private-id"));
  await database.setReachable(false);
  expect((await client.http.get("/health")).status).toBe(503);
  expect((await client.push(wireRecord("private-id"))).data.error).toBe("unavailable");
  expect((await client.getMedia("private-id")).status).toBe(503);
  await database.setReachable(true);
  expect(idsOf((await client.pull()).records)).toEqual(["private-id"]);

  await server.stop();
  expect(server.output()).toContain("POST /sync/push failed");
  for (const secret of [client.key, "127.0.0.1", "private-id"]) expect(server.output()).not.toContain(secret);
});

test("limits the rate of each key, and of each address", async () => {
  const { url } = await start({ REQUESTS_A_MINUTE_PER_KEY: "2", REQUESTS_A_MINUTE_PER_ADDRESS: "4" });
  const [first, second] = [plainClient(at(url)), plainClient(at(url))];
  const responses = [];
  for (const client of [first, first, first, second, second])
    responses.push(await client.http.get("/sync/pull"));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 429, 200, 429]);
  expect(responses[2].data).toEqual({ error: "rate_limited", message: expect.stringContaining("At most 2") });
  expect(Number(responses[2].headers["retry-after"])).toBeGreaterThan(0);
  expect((await first.http.get("/health")).status).toBe(200);
});

test("says which setting is missing or wrong", async () => {
  await expect(start({ DATABASE_URL: "", PORT: "eighty" })).rejects.toThrow(
    /Exit code 1.*DATABASE_URL.*PORT/s,
  );
});
