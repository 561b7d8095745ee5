import { useStore } from "zustand";

import { createRequiredContext, useMoment } from "@/lib/hooks";
import { useSettings, useTables } from "@/records/hooks";

import type { Situation } from "./plan";
import type { Health } from "./reconciler";
import type { Reminders } from "./reminders";

export const [RemindersProvider, useReminders] = createRequiredContext<Reminders>("Reminders");

export const useHealth = (): Health => useStore(useReminders().health);

export function useSituation(): Situation {
  return { tables: useTables(), settings: useSettings(), moment: useMoment() };
}
