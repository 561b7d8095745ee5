import type { SyncServices } from "@/sync";

export const syncServices: SyncServices = {};
