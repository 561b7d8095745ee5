import type { IconName, Tint } from "@/components/ui";

import type { SyncSummary } from "../wording";

export const LOOKS: Record<SyncSummary["state"], { icon: IconName; tint: Tint }> = {
  synced: { icon: "cloud-done-outline", tint: "brand" },
  working: { icon: "sync-outline", tint: "brand" },
  pending: { icon: "cloud-upload-outline", tint: "gold" },
  off: { icon: "cloud-offline-outline", tint: "muted" },
};
