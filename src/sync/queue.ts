import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { onePassAtATime } from "@/lib/tasks";
import { type Core, keyOf, type ReadableStore, type Version, type VersionRef } from "@/records";

import { parseStored } from "./progress";

/**
 * The ids of the records that are waiting to be pushed. A record is flagged in the same transaction that writes
 * it, and the queue is rebuilt from those flags, so a crash or a failed write here loses nothing.
 */
export type Queue = ReadableStore<readonly string[]> & {
  load: () => Promise<void>;
  repair: () => Promise<void>;
  versionsOf: (ids: readonly string[]) => Promise<Version[]>;
  markSent: (versions: readonly VersionRef[]) => Promise<void>;
};

const STORAGE_KEY = "sync/queue";

/** Games go last, so that each arrives to find its team, its log and its In or Out in place. */
const gamesLast = (refs: VersionRef[]): VersionRef[] => [
  ...refs.filter(({ type }) => type !== "game"),
  ...refs.filter(({ type }) => type === "game"),
];

function recordAt(key: string): { type: string; id: string } {
  const slash = key.indexOf("/");
  return { type: key.slice(0, slash), id: key.slice(slash + 1) };
}

export function createQueue({ records, storage }: Core): Queue {
  const store = createStore<readonly string[]>(() => []);
  return {
    ...store,
    async load() {
      const saved = await storage.getItem(STORAGE_KEY).catch(() => null);
      store.setState(parseStored(z.array(z.string()), saved) ?? [], true);
    },
    repair: onePassAtATime(async () => {
      const ids = gamesLast(await records.unsynced()).map(keyOf);
      store.setState(ids, true);
      await storage.setItem(STORAGE_KEY, JSON.stringify(ids)).catch(() => undefined);
    }),
    versionsOf: (ids) => records.versions(ids.map(recordAt)),
    async markSent(versions) {
      await records.markSynced(versions);
      const sent = new Set(versions.map(keyOf));
      store.setState((ids) => ids.filter((id) => !sent.has(id)), true);
    },
  };
}
