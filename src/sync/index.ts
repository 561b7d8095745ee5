import type { Reconciler } from "@/lib/tasks";
import type { Core } from "@/records";

export type SyncServices = object;
export type Sync = Reconciler;

export const createSync = (_core: Core, _services: SyncServices): Sync => ({
  watch: () => () => undefined,
  reconcile: async () => undefined,
});
