import type { Reconciler } from "@/lib/tasks";
import type { Core } from "@/records";

export type CalendarServices = object;
export type Calendar = Reconciler;

export const createCalendar = (_core: Core, _services: CalendarServices): Calendar => ({
  watch: () => () => undefined,
  reconcile: async () => undefined,
});
