import { createRequiredContext } from "@/lib/hooks";

import type { Sync } from ".";

export const [SyncProvider, useSync] = createRequiredContext<Sync>("Sync");
