import { plural } from "@/lib/text";
import { formatsFor, type Instant, MINUTE, type Moment, wallTimeAt } from "@/lib/time";

import type { Failure } from "./api";
import type { SyncStatus } from "./status";

export type SyncSummary = {
  state: "synced" | "working" | "pending" | "off";
  headline: string;
  /** The headline with its count or its time, for one line in Settings. */
  brief: string;
  detail: string;
};

const FAILURES: Record<Failure, string> = {
  unreachable: "Can't reach the server. Laceup tries again as soon as you're back online.",
  server: "The server isn't taking changes just now. Laceup keeps trying.",
  full: "Your cloud copy is full. Everything is safe on this device.",
  device: "Sync couldn't finish on this device. Nothing is lost, and Laceup keeps trying.",
};

const OFF: Record<Exclude<SyncStatus["mode"], "on">, Omit<SyncSummary, "state">> = {
  noServer: {
    headline: "Sync isn't set up",
    brief: "No sync server in this build",
    detail:
      "This build of Laceup has no sync server, so your games stay on this device. To move them to another, use Export and Restore in Settings.",
  },
  off: {
    headline: "Sync is off",
    brief: "Off",
    detail: "What you change stays on this device until you turn it back on.",
  },
  erased: {
    headline: "Cloud copy erased",
    brief: "Off · cloud copy erased",
    detail: "Sync is off, and everything on this device is still here. Turn sync on to start a new copy.",
  },
};

/** "just now", "today at 9:15 pm", "Wed, Jan 13 at 9:15 pm". */
export function whenSynced(syncedAt: Instant, moment: Moment): string {
  if (moment.now - syncedAt < MINUTE) return "just now";
  const formats = formatsFor(moment);
  const { day, time } = wallTimeAt(syncedAt, moment.zone);
  const named = formats.relativeDay(day);
  return `${named === formats.day(day) ? named : named.toLowerCase()} at ${formats.time(time)}`;
}

export function summaryOf(
  { mode, syncing, failure, pending, syncedAt }: SyncStatus,
  moment: Moment,
): SyncSummary {
  if (mode !== "on") return { state: "off", ...OFF[mode] };
  if (pending > 0 || failure) {
    const changes = plural(pending, "change");
    const waiting = pending > 0 && `${changes} ${syncing && !failure ? "on the way" : "waiting"}.`;
    return {
      state: "pending",
      headline: "Sync pending",
      brief: pending > 0 ? `Sync pending · ${changes}` : "Sync pending",
      detail: [waiting, failure && FAILURES[failure]].filter(Boolean).join(" "),
    };
  }
  if (syncedAt === null) {
    return { state: "working", headline: "Syncing…", brief: "Syncing…", detail: "Fetching your cloud copy." };
  }
  return {
    state: "synced",
    headline: "Up to date",
    brief: `Synced ${whenSynced(syncedAt, moment)}`,
    detail: "Your games are in your private cloud copy.",
  };
}
