import { endOf } from "@/games";
import type { Instant } from "@/lib/time";

import { readId } from "./kinds";
import type { Arming, Listed } from "./notifier";
import { notificationOf, type Planned, type Situation } from "./plan";

/** What this pass would arm a notification under. */
type Conditions = Omit<Arming, "dueAt">;

export const readsAlike = (listed: Listed, planned: Planned): boolean =>
  listed.id === planned.id && listed.title === planned.title && listed.body === planned.body;

type Comparison = {
  wanted: readonly Planned[];
  pending: readonly Listed[];
  conditions: Conditions;
  granted: boolean;
  now: Instant;
};

/** The fewest writes that turn the device's pending list into the wanted one. No id is both cancelled and armed. */
export function pendingChanges({ wanted, pending, conditions, granted, now }: Comparison): {
  cancel: string[];
  arm: Planned[];
} {
  const unwanted = new Map(pending.map((listed) => [listed.id, listed]));
  const arm: Planned[] = [];
  for (const planned of wanted) {
    const listed = unwanted.get(planned.id);
    const arming = listed?.arming;
    const ahead = planned.fireAt > now;
    const sameTime = arming?.dueAt === planned.fireAt;
    if (!ahead && !sameTime) continue;
    // iOS keeps a wall time with no zone, so one armed in another zone would fire at the wrong instant.
    const right = listed && sameTime && arming.zone === conditions.zone && readsAlike(listed, planned);
    // Android goes on listing an alarm that a force-stop has cleared. An overdue one is left alone all the same,
    // because it may be about to arrive and would then come twice.
    const doubtful = ahead && (arming?.launch !== conditions.launch || arming.exact !== conditions.exact);
    if (granted && (!right || doubtful)) arm.push(planned);
    // Without permission a wrong one can't be replaced, and would fire if permission came back.
    if (granted || right) unwanted.delete(planned.id);
  }
  return { cancel: [...unwanted.keys()], arm };
}

/** Whether a notification that is showing has stopped being true or useful. */
export function isStale(showing: Listed, situation: Situation): boolean {
  const { kind, gameId } = readId(showing.id);
  if (kind === "last") return true;
  if (kind === "test" || kind === "unsaved" || gameId === null) return false;
  const current = notificationOf(kind, gameId, situation);
  if (!current || !readsAlike(showing, current)) return true;
  const { now } = situation.moment;
  const comesAgain = current.fireAt > now && showing.arming?.dueAt !== current.fireAt;
  return comesAgain || (kind !== "nudge" && now >= endOf(current.game));
}
