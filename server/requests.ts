import { utc } from "@date-fns/utc";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { MIB, Refusal, WIRE_LIMITS, type WireRecord } from "@/sync/wire";

/** `stamp` is `updatedAt` as a number. */
export type StampedRecord = WireRecord & { stamp: number };

const TIMESTAMP_RULE = "must be an ISO 8601 timestamp, such as 2027-01-13T21:15:00.000Z";
const BASE64_RULE = "must be base64 text";

const ISO = /^(\d{4}-\d\d-\d\d)(?:(T\d\d:\d\d)(?:(:\d\d)(\.\d{1,9})?)?(Z|[+-]\d\d(?::?\d\d)?)?)?$/;

/** Epoch milliseconds, with any microseconds as a fraction. No zone means UTC. NaN when it is not ISO 8601. */
function fromTimestamp(text: string): number {
  const [, day, minutes = "", seconds = "", fraction = "0", zone = ""] = ISO.exec(text) ?? [];
  if (!day) return NaN;
  const whole = parseISO(day + minutes + seconds + zone, { in: utc }).getTime();
  return whole + Math.round(Number(fraction) * 1e6) / 1000;
}

// PostgreSQL's text can hold neither NUL nor half of a surrogate pair.
const label = (length: number): z.ZodString => {
  const rule = `must be text of 1 to ${length} characters`;
  return z
    .string(rule)
    .max(length, { error: rule, abort: true })
    .regex(/^[^\0\p{Surrogate}]+$/u, rule);
};

const timestamp = z.string(TIMESTAMP_RULE).transform(fromTimestamp).pipe(z.number(TIMESTAMP_RULE));
const mediaId = label(WIRE_LIMITS.idLength);
const pushBody = z.object({ records: z.array(z.unknown(), "must be a list") }, "must be a JSON object");

const record = z.object(
  {
    id: label(WIRE_LIMITS.idLength),
    type: label(WIRE_LIMITS.typeLength),
    updatedAt: z.string(TIMESTAMP_RULE),
    data: z.string(BASE64_RULE).regex(/^[\w+/-]*={0,2}$/, BASE64_RULE),
  },
  "must be an object with id, type, updatedAt and data",
);

function read<Value>(schema: z.ZodType<Value>, input: unknown, name: string): Value {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const [{ path = [], message = "is not valid" } = {}] = error.issues;
  throw new Refusal("bad_request", `${[name, ...path].join(".")} ${message}.`);
}

export const tooLarge = (): Refusal =>
  new Refusal(
    "too_large",
    `A push holds at most ${WIRE_LIMITS.pushRecords} records and ${WIRE_LIMITS.pushBytes / MIB} MiB, a record's ` +
      `data ${WIRE_LIMITS.dataLength} characters, and a media file ${WIRE_LIMITS.mediaBytes / MIB} MiB.`,
  );

export function readDeviceKey(authorization: string | null | undefined): string {
  const key = /^Bearer +([\w-]{43})=?$/i.exec(authorization ?? "")?.[1];
  if (!key) throw new Refusal("unauthorized");
  return key;
}

/** A `since` or `seen`, in whole milliseconds. One that is left out is 0, which is before everything. */
export const readPosition = (name: "since" | "seen", query: Record<string, unknown>): number =>
  query[name] ? Math.max(0, Math.floor(read(timestamp, query[name], name))) : 0;

export const readMediaId = (id: unknown): string => read(mediaId, id, "id");

/** The latest stamp wins, and of equal stamps the greater `data`, so the order of arrival never matters. */
export const beats = (incoming: StampedRecord, stored: StampedRecord | undefined): boolean =>
  !stored || (incoming.stamp === stored.stamp ? incoming.data > stored.data : incoming.stamp > stored.stamp);

export const slotOf = ({ type, id }: WireRecord): string => `${type}\0${id}`;

/** The records of a push, keeping only the winner where one comes twice. */
export function readPush(body: unknown): StampedRecord[] {
  const { records } = read(pushBody, body, "body");
  if (records.length > WIRE_LIMITS.pushRecords) throw tooLarge();
  const winners = new Map<string, StampedRecord>();
  for (const [index, input] of records.entries()) {
    const name = `records[${index}]`;
    const fields = read(record, input, name);
    if (fields.data.length > WIRE_LIMITS.dataLength) throw tooLarge();
    const stamped = { ...fields, stamp: read(timestamp, fields.updatedAt, `${name}.updatedAt`) };
    const slot = slotOf(stamped);
    if (beats(stamped, winners.get(slot))) winners.set(slot, stamped);
  }
  return [...winners.values()];
}
