import type { IconName, Tint } from "@/components/ui";

import type { TimedKind } from "../kinds";

export const LOOKS: Record<TimedKind, { title: string; icon: IconName; tint: Tint }> = {
  reminder: { title: "Reminder", icon: "alarm-outline", tint: "brand" },
  nudge: { title: "Nudge to log", icon: "create-outline", tint: "gold" },
};
