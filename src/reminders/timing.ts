import { formatMinutes } from "@/lib/time";
import type { Settings } from "@/records";

import type { TimedKind } from "./kinds";

export const TIMINGS = {
  reminder: { setting: "reminderLeadMin", label: "Remind me before a game", presets: [60, 120, 1440] },
  nudge: { setting: "logNudgeMin", label: "Nudge me to log after it ends", presets: [15, 30, 60] },
} satisfies Record<TimedKind, { setting: keyof Settings; label: string; presets: number[] }>;

/** "2 h before a game", "30 min after it ends". */
export function timingText(kind: TimedKind, settings: Settings): string {
  const minutes = settings[TIMINGS[kind].setting];
  if (minutes === 0) return kind === "reminder" ? "As a game starts" : "As soon as it ends";
  return `${formatMinutes(minutes)} ${kind === "reminder" ? "before a game" : "after it ends"}`;
}
