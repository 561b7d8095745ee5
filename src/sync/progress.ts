import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { KeyValueStorage, ReadableStore } from "@/records";

const timestamp = z.string().nullable().default(null);

const schema = z.object({
  /** The key whose copy the other fields speak of. */
  keyName: z.string().nullable().default(null),
  /** Everything that the server received up to this timestamp has been pulled. */
  since: timestamp,
  /** The latest timestamp that the server gave out. A server that doesn't know it has lost something. */
  seen: timestamp,
  /** Where to pull again from at the next launch, for records that only a newer Laceup can read. */
  skipped: z.object({ since: timestamp }).nullable().default(null),
  /** The names of the other keys whose copies have been merged into this one. */
  merged: z.array(z.string()).default([]),
  photosOnServer: z.array(z.string()).default([]),
  erased: z.boolean().default(false),
  syncedAt: z.number().nullable().default(null),
});

export type ProgressState = z.output<typeof schema>;

export const NO_PROGRESS: ProgressState = schema.parse({});

/** How far this device has got with a cloud copy. Losing it costs a full sync and nothing else. */
export type Progress = ReadableStore<ProgressState> & {
  load: () => Promise<void>;
  save: (changes: Partial<ProgressState>) => Promise<void>;
};

const STORAGE_KEY = "sync/progress";

/** Null when what was stored is missing or damaged. */
export function parseStored<Value>(shape: z.ZodType<Value>, text: string | null): Value | null {
  try {
    return shape.parse(JSON.parse(text ?? ""));
  } catch {
    return null;
  }
}

/** Without `storage`, it lasts only as long as it is held. */
export function createProgress(storage?: KeyValueStorage): Progress {
  const store = createStore(() => NO_PROGRESS);
  return {
    ...store,
    load: async () =>
      store.setState(parseStored(schema, (await storage?.getItem(STORAGE_KEY)) ?? null) ?? {}),
    async save(changes) {
      await storage?.setItem(STORAGE_KEY, JSON.stringify({ ...store.getState(), ...changes }));
      store.setState(changes);
    },
  };
}
