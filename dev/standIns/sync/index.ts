import type { SyncServices } from "@/sync";

export const syncStandIns: SyncServices = {};
