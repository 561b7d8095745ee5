import { compareText } from "@/lib/lists";
import type { Instant } from "@/lib/time";

/** Names one version of one record. `type` may be one that only a newer Laceup knows. */
export type VersionRef = { type: string; id: string; updatedAt: Instant };

/** One state of one record, as it is stored, synced and exported. Null `data` is a deletion marker. */
export type Version = VersionRef & { data: object | null };

const sortKeys = (_key: string, value: unknown): unknown =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)))
    : value;

/** The latest stamp wins. Equal stamps are settled by content, so every device picks the same one. */
export function supersedes(incoming: Version, current: Version | undefined): boolean {
  if (!current) return true;
  if (incoming.updatedAt !== current.updatedAt) return incoming.updatedAt > current.updatedAt;
  return JSON.stringify(incoming.data, sortKeys) > JSON.stringify(current.data, sortKeys);
}

export const keyOf = ({ type, id }: { type: string; id: string }): string => `${type}/${id}`;
