import type { Core } from "@/records";

import type { EventDetails } from "./deviceCalendar";

type WrittenEvent = { calendarId: string; details: EventDetails };

/** What this device has put in the calendar, by game. It tells an event that was deleted from one never made. */
export type Ledger = { deviceId: string; written: Record<string, WrittenEvent> };

const STORAGE_KEY = "calendar";

export async function readLedger({ storage, newId }: Core): Promise<Ledger> {
  const saved = await storage.getItem(STORAGE_KEY);
  return saved ? (JSON.parse(saved) as Ledger) : { deviceId: newId(), written: {} };
}

export const writeLedger = ({ storage }: Core, ledger: Ledger): Promise<void> =>
  storage.setItem(STORAGE_KEY, JSON.stringify(ledger));
