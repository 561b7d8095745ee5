import { createStore, type StoreApi } from "zustand/vanilla";

import { PlayerError } from "@/lib/errors";
import { createTaskQueue } from "@/lib/tasks";
import type { Clock } from "@/lib/time";

import { type Database, migrate } from "./database";
import { createDraft, type Draft } from "./draft";
import * as queries from "./queries";
import { isRecordType, type RecordType, schemas } from "./schemas";
import { type Tables, versionIn, withVersions } from "./tables";
import { keyOf, supersedes, type Version, type VersionRef } from "./versions";

export type ReadableStore<State> = Omit<StoreApi<State>, "setState">;

export type Committed<Result = void> = {
  result: Result;
  /** Puts back what the command changed, leaving any record that has been changed again since. */
  undo: () => Promise<unknown>;
};

type CommitListener = (before: Tables, after: Tables) => void;

export type Records = {
  store: ReadableStore<Tables>;
  /** Runs a command on the latest records, saves its writes in one transaction, and then changes the store. */
  commit: <Result>(command: (draft: Draft) => Result) => Promise<Committed<Result>>;
  /** Hears of each command on this device that wrote something, but not of merges. Returns a way to stop. */
  onCommit: (listener: CommitListener) => () => void;
  /**
   * Takes in versions made elsewhere, keeping their stamps. Those that win are saved in one transaction, and
   * those that break their schema are handed back. `synced` says that the server has them already.
   */
  merge: (
    versions: readonly Version[],
    synced: boolean,
  ) => Promise<{ applied: Version[]; invalid: Version[] }>;
  /** The stored versions of these records, deletion markers included. */
  versions: (keys: readonly { type: string; id: string }[]) => Promise<Version[]>;
  unsynced: () => Promise<VersionRef[]>;
  /** Notes that the server has these very versions. A record that has changed again stays unsynced. */
  markSynced: (refs: readonly VersionRef[]) => Promise<void>;
  markNoneSynced: () => Promise<void>;
};

/** Fills in defaults and keeps whatever a newer Laceup added. Null when the record breaks its schema. */
function checked(version: Version): Version | null {
  const { type, id, updatedAt, data } = version;
  if (!data || !isRecordType(type)) return version;
  const parsed = schemas[type].safeParse({ ...data, id });
  return parsed.success ? { type, id, updatedAt, data: { ...data, ...parsed.data, updatedAt } } : null;
}

export async function openRecords(database: Database, clock: Clock): Promise<Records> {
  await migrate(database);
  const [initial, deletions] = await Promise.all([
    queries.readTables(database),
    queries.readDeletions(database),
  ]);
  const store = createStore<Tables>(() => initial);
  const enqueue = createTaskQueue();
  const commitListeners = new Set<CommitListener>();

  async function save(versions: Version[], synced: boolean): Promise<void> {
    if (versions.length === 0) return;
    await queries.writeVersions(database, versions, synced);
    for (const version of versions) if (!version.data) deletions.set(keyOf(version), version.updatedAt);
    store.setState(withVersions(store.getState(), versions), true);
  }

  const commit: Records["commit"] = (command) =>
    enqueue(async () => {
      const before = store.getState();
      const { draft, writes } = createDraft(before, deletions, clock.now());
      const result = command(draft);
      await save([...writes.values()], false);
      if (writes.size > 0) for (const listener of commitListeners) listener(before, store.getState());
      return { result, undo: () => commit((next) => revert(next, [...writes.values()], before)) };
    });

  function revert(draft: Draft, written: Version[], before: Tables): void {
    let overtaken = 0;
    for (const { type, id, updatedAt } of written as (VersionRef & { type: RecordType })[]) {
      const previous = before[type].get(id);
      if (versionIn(draft.tables, deletions, type, id)?.updatedAt !== updatedAt) overtaken++;
      else if (previous) draft.put(type, previous);
      else draft.remove(type, id);
    }
    if (overtaken > 0 && overtaken === written.length)
      throw new PlayerError("That has changed since, so it can't be undone.");
  }

  const merge: Records["merge"] = (versions, synced) =>
    enqueue(async () => {
      const unknown = versions.filter(({ type }) => !isRecordType(type));
      const keptWhole = unknown.length > 0 ? await queries.readVersions(database, unknown) : [];
      const stored = new Map(keptWhole.map((version) => [keyOf(version), version]));
      const winners = new Map<string, Version>();
      const invalid: Version[] = [];
      for (const incoming of versions) {
        const { type, id } = incoming;
        const key = keyOf(incoming);
        const version = checked(incoming);
        const current = isRecordType(type)
          ? versionIn(store.getState(), deletions, type, id)
          : stored.get(key);
        if (!version) invalid.push(incoming);
        else if (supersedes(version, winners.get(key) ?? current)) winners.set(key, version);
      }
      const applied = [...winners.values()];
      await save(applied, synced);
      return { applied, invalid };
    });

  return {
    store,
    commit,
    onCommit(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
    merge,
    versions: (keys) => enqueue(() => queries.readVersions(database, keys)),
    unsynced: () => enqueue(() => queries.readUnsynced(database)),
    markSynced: (refs) => enqueue(() => queries.writeSynced(database, refs)),
    markNoneSynced: () => enqueue(() => queries.writeNoneSynced(database)),
  };
}
