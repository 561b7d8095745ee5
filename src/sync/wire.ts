import { z } from "zod";

/** A record as it travels. The server can't read `data`, and hands every field back exactly as it came. */
const recordSchema = z.object({ id: z.string(), type: z.string(), updatedAt: z.string(), data: z.string() });
export const pageSchema = z.object({ records: z.array(recordSchema), until: z.string(), more: z.boolean() });
/** The server's latest timestamp for this key before a write, and after it. */
export const receiptSchema = z.object({ since: z.string(), until: z.string() });
/** `lostTies` counts the records that lost to a stored one with the same `updatedAt`. */
export const pushReceiptSchema = receiptSchema.extend({ lostTies: z.int() });

export type WireRecord = z.output<typeof recordSchema>;
export type Page = z.output<typeof pageSchema>;
export type Receipt = z.output<typeof receiptSchema>;
export type PushReceipt = z.output<typeof pushReceiptSchema>;

const KIB = 1024;
export const MIB = 1024 * KIB;

export const WIRE_LIMITS = {
  idLength: 256,
  typeLength: 100,
  dataLength: 512 * KIB,
  pushRecords: 1000,
  pushBytes: 4 * MIB,
  mediaBytes: 10 * MIB,
  /** A page ends with the push that takes it to either of these. */
  pageRecords: 1000,
  pageBytes: MIB,
} as const;

const STATUSES = {
  bad_request: 400,
  unauthorized: 401,
  not_found: 404,
  history_lost: 409,
  erased: 410,
  too_large: 413,
  storage_full: 413,
  unsupported_type: 415,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof STATUSES;

const USUAL_MESSAGES: Partial<Record<RefusalCode, string>> = {
  unauthorized: "Send the device key, 32 bytes in base64url, as a bearer token.",
  not_found: "There is nothing at this address.",
  history_lost: "The server no longer has what it had at `seen`. Push everything again, without `seen`.",
  erased: "This key's copy was erased. POST /sync/resume starts a new one.",
  storage_full: "This key has used all its storage.",
  unsupported_type: "Send records as application/json and media as application/octet-stream.",
};

/** A request that the server turns down. It is sent as `{ error, message }`. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: { error: RefusalCode; message: string };

  constructor(error: RefusalCode, message: string = USUAL_MESSAGES[error] ?? error) {
    super(message);
    this.status = STATUSES[error];
    this.body = { error, message };
  }
}

export const toTimestamp = (instant: number): string => new Date(instant).toISOString();

export const receiptOf = (since: number, until: number): Receipt => ({
  since: toTimestamp(since),
  until: toTimestamp(until),
});
