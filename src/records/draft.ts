import { PlayerError } from "@/lib/errors";
import type { Instant } from "@/lib/time";

import { type RecordInput, type RecordOf, type RecordType, schemas } from "./schemas";
import { type Deletions, type Tables, versionIn } from "./tables";
import { keyOf, type Version } from "./versions";

/** The writes of one command. None of them happens unless all do. */
export type Draft = {
  /** The records as they were before this command. */
  tables: Tables;
  now: Instant;
  /** A record with this command's writes so far. */
  get: <Type extends RecordType>(type: Type, id: string) => RecordOf<Type> | undefined;
  /**
   * Checks a record and writes it. It is stamped `at`, which is now unless given, and always later than the
   * version that it replaces. A record that would come out the same is left alone unless `at` is given.
   */
  put: <Type extends RecordType>(type: Type, record: RecordInput<Type>, at?: Instant) => RecordOf<Type>;
  /** Changes some fields of a record that must exist. */
  patch: <Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<RecordInput<Type>>,
  ) => RecordOf<Type>;
  remove: (type: RecordType, id: string) => void;
};

/**
 * The stamp of a record that any device could have made alike, such as a freshly imported game. It loses to
 * every edit, so an untouched copy never replaces one that the player has worked on.
 */
export const UNTOUCHED: Instant = 0;

export function createDraft(
  tables: Tables,
  deletions: Deletions,
  now: Instant,
): { draft: Draft; writes: Map<string, Version> } {
  const writes = new Map<string, Version>();

  const stamp = (type: RecordType, id: string, at: Instant): Instant =>
    Math.max(at, (versionIn(tables, deletions, type, id)?.updatedAt ?? -1) + 1);

  function get<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    const written = writes.get(keyOf({ type, id }));
    return (written ? (written.data ?? undefined) : tables[type].get(id)) as RecordOf<Type> | undefined;
  }

  function put<Type extends RecordType>(type: Type, record: RecordInput<Type>, at?: Instant): RecordOf<Type> {
    const checked = schemas[type].safeParse(record);
    if (!checked.success) throw new PlayerError(checked.error.issues[0]?.message, { cause: checked.error });
    const { id } = checked.data;
    const current = get(type, id);
    // Spreading the current version and the input first keeps fields that a newer Laceup added.
    const data = { ...current, ...record, ...checked.data, updatedAt: current?.updatedAt } as RecordOf<Type>;
    if (current && at === undefined && JSON.stringify(data) === JSON.stringify(current)) return current;
    data.updatedAt = stamp(type, id, at ?? now);
    writes.set(keyOf({ type, id }), { type, id, updatedAt: data.updatedAt, data });
    return data;
  }

  const draft: Draft = {
    tables,
    now,
    get,
    put,
    patch(type, id, changes) {
      const current = get(type, id);
      if (!current) throw new PlayerError("That has been deleted, so it can't be changed.");
      return put(type, { ...current, ...changes } as RecordInput<typeof type>);
    },
    remove(type, id) {
      if (!get(type, id)) return;
      writes.set(keyOf({ type, id }), { type, id, updatedAt: stamp(type, id, now), data: null });
    },
  };
  return { draft, writes };
}
