import { fromBase64, toBase64, toBase64url } from "@exodus/bytes/base64.js";
import { utf8fromStringLoose as utf8, utf8toString } from "@exodus/bytes/utf8.js";
import { z } from "zod";

import type { Version } from "@/records";

import type { Bytes, Cipher } from "./services";
import { toTimestamp, type WireRecord } from "./wire";

export type Sealer = {
  /** Of two records with one stamp, the server keeps the one with the higher `rank`. */
  seal: (version: Version, rank?: number) => Promise<WireRecord>;
  /** Null when the record was not sealed with this secret, or has been changed since. */
  open: (record: WireRecord) => Promise<Version | null>;
  mediaIdOf: (photoId: string) => Promise<string>;
  sealPhoto: (photoId: string, jpeg: Uint8Array) => Promise<Uint8Array>;
  openPhoto: (photoId: string, sealed: Bytes) => Promise<Uint8Array | null>;
};

const [NONCE_BYTES, ID_BYTES, KEY_BYTES] = [12, 16, 32];
/** Four digits are themselves base64, and sort as text in the order of their value. */
const RANK_DIGITS = 4;

const contents = z.tuple([z.string(), z.custom<object | null>((data) => typeof data === "object")]);

export const rankOf = ({ data }: WireRecord): number => Number(data.slice(0, RANK_DIGITS));

const RECORDS_AT_ONCE = 100;

/** Seals or opens a few records at a time, so that a tap is answered between one lot and the next. */
export async function inLots<Item, Result>(
  items: Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += RECORDS_AT_ONCE) {
    results.push(...(await Promise.all(items.slice(start, start + RECORDS_AT_ONCE).map(work))));
  }
  return results;
}

const bindingOf = ({ id, type, updatedAt, data }: WireRecord): string =>
  JSON.stringify([id, type, updatedAt, data.slice(0, RANK_DIGITS)]);

export async function createSealer(cipher: Cipher, secret: string): Promise<Sealer> {
  // A hash that leaves the device is cut to half its length or less, so it can't be extended without the secret.
  const keyedHash = async (
    purpose: "key" | "id" | "media" | "nonce",
    text: string,
    length: number,
  ): Promise<Bytes> => (await cipher.sha256(utf8(`${secret}:${purpose}:${text}`))).slice(0, length);

  const aes = await cipher.aes(await keyedHash("key", "", KEY_BYTES));

  return {
    async seal({ type, id, updatedAt, data }, rank = 0) {
      const record = {
        // An id can hold words, and would show which records belong to one game.
        id: toBase64url(await keyedHash("id", JSON.stringify([type, id]), ID_BYTES)),
        type,
        updatedAt: toTimestamp(updatedAt),
        data: String(rank).padStart(RANK_DIGITS, "0"),
      };
      const [binding, plain] = [bindingOf(record), JSON.stringify([id, data])];
      // The nonce follows from the whole message, so sending a version again sends the very same bytes.
      const nonce = await keyedHash("nonce", binding + plain, NONCE_BYTES);
      record.data += toBase64(await aes.seal(utf8(plain), nonce, utf8(binding)));
      return record;
    },
    async open(record) {
      try {
        const plain = await aes.open(fromBase64(record.data.slice(RANK_DIGITS)), utf8(bindingOf(record)));
        const [id, data] = contents.parse(JSON.parse(utf8toString(plain)));
        return { type: record.type, id, updatedAt: Date.parse(record.updatedAt), data };
      } catch {
        return null;
      }
    },
    mediaIdOf: async (photoId) => toBase64url(await keyedHash("media", photoId, ID_BYTES)),
    sealPhoto: async (photoId, jpeg) =>
      aes.seal(jpeg, new Uint8Array(await cipher.randomBytes(NONCE_BYTES)), utf8(photoId)),
    openPhoto: (photoId, sealed) => aes.open(sealed, utf8(photoId)).catch(() => null),
  };
}
