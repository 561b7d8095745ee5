import axios, { type AxiosRequestConfig, type CreateAxiosDefaults, isAxiosError } from "axios";
import { z } from "zod";

import type { Bytes } from "./services";
import {
  type Page,
  pageSchema,
  type PushReceipt,
  pushReceiptSchema,
  type Receipt,
  receiptSchema,
  type RefusalCode,
  type WireRecord,
} from "./wire";

const TIMEOUT_MS = 15_000;

/** `seen` is the latest timestamp that the server has given this device. */
export type Caller = { token: string; seen?: string | null };

export type SyncApi = {
  push: (caller: Caller, records: WireRecord[]) => Promise<PushReceipt>;
  pull: (caller: Caller, since: string | null) => Promise<Page>;
  putMedia: (caller: Caller, id: string, bytes: Uint8Array) => Promise<Receipt>;
  /** Null when the server doesn't have it. */
  getMedia: (caller: Caller, id: string) => Promise<Bytes | null>;
  deleteMedia: (caller: Caller, id: string) => Promise<Receipt>;
  erase: (caller: Caller) => Promise<unknown>;
  resume: (caller: Caller) => Promise<unknown>;
};

const statusOf = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined;

export const refusalOf = (error: unknown): RefusalCode | undefined =>
  isAxiosError<{ error?: RefusalCode } | null>(error) ? error.response?.data?.error : undefined;

/** The server won't take what was sent, though it may take something else. */
export const isContentRefused = (error: unknown): boolean => [400, 413, 415].includes(statusOf(error) ?? 0);

export function passOverRefusal(error: unknown): void {
  if (!isContentRefused(error)) throw error;
}

export type Failure = "unreachable" | "server" | "full" | "device";

export function failureOf(error: unknown): Failure {
  // A reply of the wrong shape comes from something in between, such as a Wi-Fi sign-in page.
  if (error instanceof z.ZodError) return "unreachable";
  if (!isAxiosError(error)) return "device";
  if (refusalOf(error) === "storage_full") return "full";
  return error.response ? "server" : "unreachable";
}

export function createApi(server: CreateAxiosDefaults): SyncApi {
  const http = axios.create({ timeout: TIMEOUT_MS, ...server });

  async function call({ token, seen }: Caller, request: AxiosRequestConfig): Promise<unknown> {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    return (await http.request({ ...request, headers, params: { ...request.params, seen } })).data;
  }

  return {
    push: (caller, records) =>
      call(caller, { method: "POST", url: "/sync/push", data: { records } }).then(pushReceiptSchema.parse),
    pull: (caller, since) => call(caller, { url: "/sync/pull", params: { since } }).then(pageSchema.parse),
    putMedia: (caller, id, bytes) =>
      call(caller, {
        method: "PUT",
        url: `/media/${id}`,
        headers: { "Content-Type": "application/octet-stream" },
        // axios sends the whole buffer behind a view, so the bytes get one of their own.
        data: new Uint8Array(bytes).buffer,
      }).then(receiptSchema.parse),
    getMedia: (caller, id) =>
      call(caller, { url: `/media/${id}`, responseType: "arraybuffer" }).then(
        (body) => new Uint8Array(body as ArrayBuffer),
        (error: unknown) => (statusOf(error) === 404 ? null : Promise.reject(error)),
      ),
    deleteMedia: (caller, id) =>
      call(caller, { method: "DELETE", url: `/media/${id}` }).then(receiptSchema.parse),
    erase: (caller) => call(caller, { method: "DELETE", url: "/sync" }),
    resume: (caller) => call(caller, { method: "POST", url: "/sync/resume" }),
  };
}
