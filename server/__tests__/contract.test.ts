import { randomBytes } from "node:crypto";

import { MIB, WIRE_LIMITS } from "@/sync/wire";

import { createStandInServer } from "../../dev/standIns/sync/server";
import { through } from "../../dev/standIns/sync/transport";
import { at, manyRecords, plainClient, startTestServer, wireRecord } from "./support";

const SERVERS = {
  async "the real server"() {
    const { url, close } = await startTestServer({ RECORDS_MIB_PER_KEY: "3", MEDIA_MIB_PER_KEY: "3" });
    return { address: at(url), close };
  },
  "the stand-in": async () => ({ address: through(createStandInServer(3 * MIB).answer), close: () => {} }),
};

const refusal = ({ status, data }) => [status, data.error];

describe.each(Object.entries(SERVERS))("%s", (_name, start) => {
  let server;
  let client;
  beforeAll(async () => void (server = await start()));
  afterAll(() => server?.close());
  beforeEach(() => void (client = plainClient(server.address)));

  test("answers /health without a key", async () => {
    const { status, data } = await client.http.get("/health", { headers: { Authorization: null } });
    expect([status, data]).toEqual([200, { status: "ok" }]);
  });

  test("hands records back exactly as they were pushed", async () => {
    const records = [
      wireRecord("plain"),
      wireRecord("plain", { type: "log", data: "" }),
      wireRecord(`Équipe 🏒 "x"/'; DROP TABLE records; \\`, { type: "Some future type" }),
      wireRecord("漢".repeat(WIRE_LIMITS.idLength), { data: randomBytes(5000).toString("base64") }),
      ...[
        "1970-01-01T00:00:00.000Z",
        "1969-12-31T23:59:59Z",
        "2027-01-13T21:15:00-05:00",
        "2027-01-13T21:15:00.123456+0530",
        "2027-01-13T21:15",
        "9999-12-31",
      ].map((updatedAt) => wireRecord(updatedAt, { updatedAt })),
    ];
    expect((await client.push(...records)).status).toBe(200);
    const page = await client.pull();
    expect(page).toEqual({
      records: expect.arrayContaining(records),
      until: expect.any(String),
      more: false,
    });
    expect(page.records).toHaveLength(records.length);
    expect(new Date(page.until).toISOString()).toBe(page.until);
  });

  test("goes by order of receipt, so an old edit that is pushed late still arrives", async () => {
    const empty = await client.pull();
    await client.push(wireRecord("this morning"));
    const { until, records } = await client.pull(empty.until);
    expect(records).toHaveLength(1);
    expect(await client.pull(until)).toEqual({ records: [], until, more: false });
    const late = wireRecord("last night", { updatedAt: "2001-01-01T00:00:00Z" });
    await client.push(late);
    expect((await client.pull(until)).records).toEqual([late]);
    expect((await client.pull("")).records).toHaveLength(2);
  });

  test.each([
    [{ updatedAt: "2027-01-13T21:15:00.001Z" }, { data: "zzzz" }],
    [{ updatedAt: "2027-01-13T21:15:00.000001Z" }, { data: "zzzz" }],
    [{ updatedAt: "2027-01-13T17:00:00-05:00" }, { data: "zzzz" }],
    [{ data: "aAAA" }, { data: "ZAAA" }],
  ])("keeps %j over %j in whatever order they come", async (winning, losing) => {
    const [winner, loser] = [wireRecord("a", winning), wireRecord("a", losing)];
    for (const pushes of [[[winner], [loser]], [[loser], [winner]], [[winner, loser]], [[loser, winner]]]) {
      const each = plainClient(server.address);
      for (const records of pushes) await each.push(...records);
      expect((await each.pull()).records).toEqual([winner]);
    }
  });

  test("changes nothing for a repeated, stale or empty push, and counts lost ties", async () => {
    const kept = wireRecord("a", { data: "BBBB" });
    const { until } = (await client.push(kept)).data;
    const unchanged = { since: until, until, lostTies: 0 };
    expect((await client.push(kept)).data).toEqual(unchanged);
    expect((await client.push()).data).toEqual(unchanged);
    expect((await client.push(wireRecord("a", { updatedAt: "2020-01-01" }))).data).toEqual(unchanged);
    expect((await client.push(wireRecord("a"))).data).toEqual({ ...unchanged, lostTies: 1 });
    expect(await client.pull(until)).toEqual({ records: [], until, more: false });
  });

  test.each([
    ["many records", 700, "AAAA"],
    ["large records", 1, "A".repeat(400_000)],
  ])("gives %s a page at a time, each once", async (_what, perPush, data) => {
    for (const prefix of "abcde") await client.push(...manyRecords(prefix, perPush, { data }));
    const { pages, records } = await client.pullAll();
    expect(pages.length).toBeGreaterThan(1);
    expect(records).toHaveLength(5 * perPush);
    expect(new Set(records.map(({ id }) => id)).size).toBe(5 * perPush);
  });

  test("stores, replaces and deletes media", async () => {
    const id = "a photo/é.jpg";
    expect((await client.getMedia(id)).status).toBe(404);
    for (const bytes of [randomBytes(300_000), randomBytes(10)]) {
      expect((await client.putMedia(id, bytes)).status).toBe(200);
      const { headers, data } = await client.getMedia(id);
      expect(headers["content-type"]).toBe("application/octet-stream");
      expect(Buffer.from(data).equals(bytes)).toBe(true);
    }
    await client.http.delete(`/media/${encodeURIComponent(id)}`);
    expect((await client.getMedia(id)).status).toBe(404);
  });

  test("keeps each key's data to itself", async () => {
    const other = plainClient(server.address);
    await client.push(wireRecord("a"));
    await client.putMedia("photo", Buffer.from("mine"));
    expect((await other.pull()).records).toEqual([]);
    expect((await other.getMedia("photo")).status).toBe(404);
    await other.push(wireRecord("a", { updatedAt: "2030-01-01" }));
    await other.putMedia("photo", Buffer.from("theirs"));
    await other.http.delete("/sync");
    expect((await client.pull()).records).toEqual([wireRecord("a")]);
    expect(Buffer.from((await client.getMedia("photo")).data).toString()).toBe("mine");
  });

  test.each([
    null,
    "Bearer",
    "Bearer short",
    `Bearer ${"a".repeat(44)}`,
    `Bearer ${"+".repeat(43)}`,
    `Basic ${"a".repeat(43)}`,
  ])("answers 401 on every route to the header %j", async (Authorization) => {
    const routes = ["POST /sync/push", "GET /sync/pull", "DELETE /sync", "POST /sync/resume"];
    for (const route of [...routes, "PUT /media/a", "GET /media/a", "DELETE /media/a"]) {
      const [method, url] = route.split(" ");
      const response = await client.http.request({ method, url, headers: { Authorization } });
      expect(refusal(response)).toEqual([401, "unauthorized"]);
    }
  });

  test.each([
    ["id", ""],
    ["id", 7],
    ["id", "a\0b"],
    ["id", "\ud83c"],
    ["id", "a".repeat(WIRE_LIMITS.idLength + 1)],
    ["type", "🏒".repeat(1_000_000)],
    ["type", undefined],
    ["updatedAt", "yesterday"],
    ["updatedAt", "2027-02-30T00:00:00Z"],
    ["updatedAt", 1799875000000],
    ["data", "not base64!"],
    ["data", null],
  ])("names a bad %s (case %#) and stores none of that push", async (name, value) => {
    const response = await client.push(wireRecord("good"), wireRecord("bad", { [name]: value }));
    expect(refusal(response)).toEqual([400, "bad_request"]);
    expect(response.data.message).toContain(`records[1].${name} must be`);
    expect((await client.pull()).records).toEqual([]);
  });

  test("refuses other malformed requests clearly", async () => {
    const send = (url, method, type, data) =>
      client.http.request({ url, method, data, headers: { "Content-Type": type }, transformRequest: [] });
    for (const body of ['{"records": [', "", "null", "[]", '{"records": {}}', '{"records": [null]}']) {
      expect(refusal(await send("/sync/push", "POST", "application/json", body))).toEqual([
        400,
        "bad_request",
      ]);
    }
    expect(refusal(await send("/sync/push", "POST", "text/plain", "{}"))).toEqual([415, "unsupported_type"]);
    expect(refusal(await send("/media/a", "PUT", "application/json", "{}"))).toEqual([
      415,
      "unsupported_type",
    ]);
    for (const url of [
      "/sync/pull?since=soon",
      "/sync/pull?seen=12",
      "/media/%00",
      "/media/%E9",
      `/media/${"a".repeat(300)}`,
    ]) {
      expect(refusal(await client.http.get(url))).toEqual([400, "bad_request"]);
    }
    expect(refusal(await client.http.get("/sync/nothing"))).toEqual([404, "not_found"]);
  });

  test("refuses what is over a size limit", async () => {
    const largest = "A".repeat(WIRE_LIMITS.dataLength);
    for (const response of [
      await client.push(...manyRecords("a", WIRE_LIMITS.pushRecords + 1)),
      await client.push(wireRecord("a", { data: `${largest}AAAA` })),
      await client.push(...manyRecords("a", 9, { data: largest })),
      await client.putMedia("a", new Uint8Array(WIRE_LIMITS.mediaBytes + 1)),
    ]) {
      expect(refusal(response)).toEqual([413, "too_large"]);
    }
    expect((await client.push(wireRecord("a", { data: largest }))).status).toBe(200);
  });

  test("refuses a key that is out of storage, until it frees some", async () => {
    const data = "A".repeat(500_000);
    expect((await client.putMedia("a", new Uint8Array(2 * MIB))).status).toBe(200);
    expect((await client.putMedia("a", new Uint8Array(2 * MIB))).status).toBe(200);
    expect(refusal(await client.putMedia("b", new Uint8Array(2 * MIB)))).toEqual([413, "storage_full"]);
    expect((await client.push(...manyRecords("a", 6, { data }))).status).toBe(200);
    expect(refusal(await client.push(wireRecord("b", { data })))).toEqual([413, "storage_full"]);
    expect((await client.pullAll()).records).toHaveLength(6);

    await client.http.delete("/media/a");
    await client.push(wireRecord("a-0", { updatedAt: "2030-01-01" }));
    expect((await client.putMedia("b", new Uint8Array(2 * MIB))).status).toBe(200);
    expect((await client.push(wireRecord("b", { data }))).status).toBe(200);
  });

  test("refuses an erased key until it resumes, and then knows none of its old timestamps", async () => {
    const seen = (await client.push(wireRecord("a"))).data.until;
    await client.putMedia("photo", randomBytes(10));
    const pullHavingSeen = () => client.http.get("/sync/pull", { params: { seen } });
    expect((await pullHavingSeen()).status).toBe(200);

    const emptyJson = { data: "", headers: { "Content-Type": "application/json" }, transformRequest: [] };
    expect((await client.http.delete("/sync", emptyJson)).status).toBe(204);
    expect(refusal(await client.push(wireRecord("a")))).toEqual([410, "erased"]);
    expect(refusal(await client.putMedia("photo", randomBytes(10)))).toEqual([410, "erased"]);
    expect(refusal(await pullHavingSeen())).toEqual([410, "erased"]);

    expect((await client.http.post("/sync/resume")).status).toBe(204);
    expect((await client.getMedia("photo")).status).toBe(404);
    await client.push(wireRecord("b"));
    expect((await client.pull()).records).toEqual([wireRecord("b")]);
    expect(refusal(await pullHavingSeen())).toEqual([409, "history_lost"]);
  });
});
