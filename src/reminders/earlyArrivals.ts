import { type Instant, instantOf, type Moment, wallTimeAt, type Zone } from "@/lib/time";
import type { KeyValueStorage } from "@/records";

import type { Arming, Listed } from "./notifier";
import type { Planned } from "./plan";

const STORAGE_KEY = "reminders/armed";

type Entry = { id: string; dueAt: Instant; zone: Zone; arrived?: true };

/**
 * iOS fires by the wall clock, so a notification arrives early after a flight east, or when it is due in the hour
 * that repeats as the clocks go back. By the pending list alone it would look lost, be armed again and come twice.
 */
export type EarlyArrivals = {
  /** Takes the device's list. Whatever has left it and whose wall time has passed has arrived. */
  observe: (pending: readonly Listed[], moment: Moment) => void;
  includes: (planned: Planned) => boolean;
  /** Notes that a notification was armed or, with null, cancelled. */
  note: (id: string, arming: Arming | null) => void;
  save: () => Promise<void>;
};

function wallTimeHasPassed({ dueAt, zone }: Entry, moment: Moment): boolean {
  const { day, time } = wallTimeAt(dueAt, zone);
  return instantOf(day, time, moment.zone) <= moment.now;
}

export async function openEarlyArrivals(storage: KeyValueStorage): Promise<EarlyArrivals> {
  let saved = (await storage.getItem(STORAGE_KEY)) ?? "[]";
  const entries = JSON.parse(saved) as Entry[];
  let arrived = entries.filter((entry) => entry.arrived);
  const armed = new Map(entries.filter((entry) => !entry.arrived).map((entry) => [entry.id, entry]));

  const note: EarlyArrivals["note"] = (id, arming) => {
    if (arming) armed.set(id, { id, dueAt: arming.dueAt, zone: arming.zone });
    else armed.delete(id);
  };

  return {
    note,
    observe(pending, moment) {
      for (const { id } of pending) armed.delete(id);
      for (const gone of armed.values()) {
        if (wallTimeHasPassed(gone, moment)) arrived.push({ ...gone, arrived: true });
      }
      arrived = arrived.filter(({ dueAt }) => dueAt > moment.now);
      armed.clear();
      for (const { id, arming } of pending) note(id, arming);
    },
    includes: ({ id, fireAt }) => arrived.some((entry) => entry.id === id && entry.dueAt === fireAt),
    async save() {
      const text = JSON.stringify([...arrived, ...armed.values()]);
      if (text !== saved) await storage.setItem(STORAGE_KEY, text);
      saved = text;
    },
  };
}
