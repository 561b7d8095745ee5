import type { Reconciler } from "@/lib/tasks";
import type { Core } from "@/records";

export type GlanceServices = object;
export type Glance = Reconciler;

export const createGlance = (_core: Core, _services: GlanceServices): Glance => ({
  watch: () => () => undefined,
  reconcile: async () => undefined,
});
