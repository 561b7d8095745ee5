import { useStore } from "zustand";

import { createRequiredContext } from "@/lib/hooks";

import type { SyncStatus } from "./status";
import type { Sync } from "./sync";

export const [SyncProvider, useSync] = createRequiredContext<Sync>("Sync");

export const useSyncStatus = (): SyncStatus => useStore(useSync().status);
