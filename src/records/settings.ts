import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { createTaskQueue } from "@/lib/tasks";
import type { Clock } from "@/lib/time";

import type { ReadableStore } from "./records";

/** The part of AsyncStorage that Laceup uses. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

export const MAX_TIMING_MIN = 7 * 1440;

/** A reminder's lead or a nudge's delay, wherever it comes from. */
export const timingMinutes = z.int().min(0).max(MAX_TIMING_MIN);

const settingsSchema = z.object({
  reminderLeadMin: timingMinutes.default(120),
  logNudgeMin: timingMinutes.default(30),
  /** When either of the two above last changed. They sync; every other setting stays on the device. */
  timingUpdatedAt: z.int().default(0),
  remindOnThisDevice: z.boolean().default(true),
  calendarId: z.string().nullable().default(null),
  syncEnabled: z.boolean().default(true),
  appearance: z.enum(["system", "light", "dark"]).default("system"),
});

export type Settings = z.output<typeof settingsSchema>;

export type SettingsStore = {
  store: ReadableStore<Settings>;
  /** Saves first and then changes the store, so a failed write changes nothing. */
  change: (changes: Partial<Settings>) => Promise<void>;
};

const STORAGE_KEY = "settings";

export async function openSettings(storage: KeyValueStorage, clock: Clock): Promise<SettingsStore> {
  const saved = settingsSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "{}"));
  const store = createStore<Settings>(() => saved);
  const enqueue = createTaskQueue();

  const change: SettingsStore["change"] = (changes) =>
    enqueue(async () => {
      const current = store.getState();
      const changesTiming = "reminderLeadMin" in changes || "logNudgeMin" in changes;
      const timingUpdatedAt = changesTiming
        ? Math.max(clock.now(), current.timingUpdatedAt + 1)
        : current.timingUpdatedAt;
      const next = settingsSchema.parse({ ...current, timingUpdatedAt, ...changes });
      await storage.setItem(STORAGE_KEY, JSON.stringify(next));
      store.setState(next, true);
    });

  return { store, change };
}
