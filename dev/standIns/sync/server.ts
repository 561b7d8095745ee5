import {
  MIB,
  type Page,
  type PushReceipt,
  type Receipt,
  receiptOf,
  Refusal,
  toTimestamp,
  WIRE_LIMITS,
} from "@/sync/wire";

import {
  beats,
  readDeviceKey,
  readMediaId,
  readPosition,
  readPush,
  slotOf,
  type StampedRecord,
  tooLarge,
} from "../../../server/requests";
import type { Answer } from "./transport";

type Stored = StampedRecord & { receivedAt: number };

/** `records` is in order of receipt, and `receipts` holds the time of every write. */
type Copy = { records: Map<string, Stored>; media: Map<string, ArrayBuffer>; receipts: number[] };

export type Trouble = { delayMs: number; refusal: "unavailable" | "unauthorized" | null };

/** Set `trouble` to make it slow or failing. Replace `copies` to empty it, or to restore an earlier clone. */
export type StandInServer = { answer: Answer; trouble: Trouble; copies: Map<string, Copy | "erased"> };

const sum = (sizes: number[]): number => sizes.reduce((total, size) => total + size, 0);
const headOf = ({ receipts }: Copy): number => receipts.at(-1) ?? 0;

const wait = (milliseconds: number, signal: AbortSignal): Promise<void> =>
  new Promise((resolve, reject) => {
    setTimeout(resolve, milliseconds);
    signal.addEventListener("abort", () => reject(signal.reason));
  });

async function bodyOf(request: Request, type: string, limit: number): Promise<ArrayBuffer> {
  if (!request.headers.get("content-type")?.startsWith(type)) throw new Refusal("unsupported_type");
  const body = await request.arrayBuffer();
  if (body.byteLength > limit) throw tooLarge();
  return body;
}

function pull(copy: Copy, since: number): Page {
  const records: Page["records"] = [];
  let [until, bytes] = [since, 0];
  for (const { id, type, updatedAt, data, receivedAt } of copy.records.values()) {
    if (receivedAt <= since) continue;
    const full = records.length >= WIRE_LIMITS.pageRecords || bytes >= WIRE_LIMITS.pageBytes;
    if (full && receivedAt > until) return { records, until: toTimestamp(until), more: true };
    records.push({ id, type, updatedAt, data });
    [until, bytes] = [receivedAt, bytes + data.length];
  }
  return { records, until: toTimestamp(Math.max(since, headOf(copy))), more: false };
}

/** The sync server, kept in memory. `quota` is a key's storage in bytes, once for records and once for media. */
export function createStandInServer(quota: number = 100 * MIB): StandInServer {
  let latest = 0;

  function receive(copy: Copy, changed: boolean): Receipt {
    const since = headOf(copy);
    if (changed) copy.receipts.push((latest = Math.max(Date.now(), latest + 1)));
    return receiptOf(since, headOf(copy));
  }

  function push(copy: Copy, records: StampedRecord[]): PushReceipt {
    const stored = (record: StampedRecord): Stored | undefined => copy.records.get(slotOf(record));
    const winners = records.filter((record) => beats(record, stored(record)));
    const lostTies = records.filter((record) => {
      const kept = stored(record);
      return kept?.stamp === record.stamp && beats(kept, record);
    }).length;
    const growth = sum(winners.map((record) => record.data.length - (stored(record)?.data.length ?? 0)));
    const used = sum([...copy.records.values()].map(({ data }) => data.length));
    if (used + growth > quota) throw new Refusal("storage_full");

    const receipt = receive(copy, winners.length > 0);
    for (const record of winners) {
      copy.records.delete(slotOf(record));
      copy.records.set(slotOf(record), { ...record, receivedAt: headOf(copy) });
    }
    return { ...receipt, lostTies };
  }

  async function media(copy: Copy, id: string, request: Request): Promise<Response> {
    if (request.method === "DELETE") return Response.json(receive(copy, copy.media.delete(id)));
    if (request.method === "PUT") {
      const bytes = await bodyOf(request, "application/octet-stream", WIRE_LIMITS.mediaBytes);
      const next = new Map(copy.media).set(id, bytes);
      if (sum([...next.values()].map(({ byteLength }) => byteLength)) > quota)
        throw new Refusal("storage_full");
      copy.media = next;
      return Response.json(receive(copy, true));
    }
    if (!copy.media.has(id)) throw new Refusal("not_found");
    return new Response(copy.media.get(id), { headers: { "content-type": "application/octet-stream" } });
  }

  async function route(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const call = `${request.method} ${pathname}`;
    if (server.trouble.refusal) throw new Refusal(server.trouble.refusal);
    if (call === "GET /health") return Response.json({ status: "ok" });

    const key = readDeviceKey(request.headers.get("authorization"));
    const copy: Copy | "erased" = server.copies.get(key) ?? {
      records: new Map(),
      media: new Map(),
      receipts: [],
    };
    if (call === "DELETE /sync" || call === "POST /sync/resume") {
      if (call === "DELETE /sync") server.copies.set(key, "erased");
      else if (copy === "erased") server.copies.delete(key);
      return new Response(null, { status: 204 });
    }

    const query = Object.fromEntries(searchParams);
    const seen = readPosition("seen", query);
    if (copy === "erased") throw new Refusal("erased");
    if (seen > 0 && !copy.receipts.includes(seen)) throw new Refusal("history_lost");
    server.copies.set(key, copy);

    if (call === "GET /sync/pull") return Response.json(pull(copy, readPosition("since", query)));
    if (call === "POST /sync/push") {
      const body = await bodyOf(request, "application/json", WIRE_LIMITS.pushBytes);
      return Response.json(push(copy, readPush(JSON.parse(new TextDecoder().decode(body)))));
    }
    const mediaId = /^(?:GET|PUT|DELETE) \/media\/([^/]*)$/.exec(call)?.[1];
    if (mediaId === undefined) throw new Refusal("not_found");
    return media(copy, readMediaId(decodeURIComponent(mediaId)), request);
  }

  const server: StandInServer = {
    trouble: { delayMs: 0, refusal: null },
    copies: new Map(),
    async answer(request) {
      if (server.trouble.delayMs > 0) await wait(server.trouble.delayMs, request.signal);
      return route(request).catch((error: Error) => {
        const { status, body } = error instanceof Refusal ? error : new Refusal("bad_request", error.message);
        return Response.json(body, { status });
      });
    },
  };
  return server;
}
