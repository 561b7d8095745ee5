import type { Reconciler } from "@/lib/tasks";
import type { Core } from "@/records";

export type ReminderServices = object;
export type Reminders = Reconciler;

export const createReminders = (_core: Core, _services: ReminderServices): Reminders => ({
  watch: () => () => undefined,
  reconcile: async () => undefined,
});
