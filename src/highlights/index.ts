import type { Reconciler } from "@/lib/tasks";
import type { Core } from "@/records";

export type HighlightServices = object;
export type Photos = Reconciler;

export const createPhotos = (_core: Core, _services: HighlightServices): Photos => ({
  watch: () => () => undefined,
  reconcile: async () => undefined,
});
