import { momentOf } from "@/lib/time";
import type { Core } from "@/records";

import { isStale, pendingChanges, readsAlike } from "./changes";
import { type EarlyArrivals, openEarlyArrivals } from "./earlyArrivals";
import type { Access, Notifier } from "./notifier";
import { moveNoticeOf, type Planned, planNotifications } from "./plan";

/** How far ahead an overdue notification is put when it has to be rewritten. */
const SHORTLY_MS = 5000;

/** Tries every item, whatever becomes of the others, and says whether all went well. */
async function tryEach<Item>(items: readonly Item[], write: (item: Item) => Promise<void>): Promise<boolean> {
  const outcomes = await Promise.allSettled(items.map(write));
  return outcomes.every(({ status }) => status === "fulfilled");
}

/**
 * Brings the device into line with the plan, and says whether every write worked. Each game in `moved` is taken
 * out once it has had its notice or turns out to need none.
 */
type Pass = (access: Access, moved: Set<string>) => Promise<boolean>;

export function createPass({ records, settings, storage, clock, newId }: Core, notifier: Notifier): Pass {
  const launch = newId();
  let opened: EarlyArrivals | undefined;

  return async ({ granted, exactAlarms }, moved) => {
    const early = (opened ??= await openEarlyArrivals(storage));
    // In this order, one that fires meanwhile is on a list and in the past, and so never looks lost.
    const pending = await notifier.pending();
    const showing = await notifier.showing();
    const moment = momentOf(clock);
    const situation = { tables: records.store.getState(), settings: settings.store.getState(), moment };
    const conditions = { zone: moment.zone, exact: exactAlarms, launch };
    early.observe(pending, moment);

    if (!situation.settings.remindOnThisDevice) {
      moved.clear();
      if (pending.length + showing.length > 0) await notifier.cancelAll();
      for (const { id } of pending) early.note(id, null);
      await early.save();
      return true;
    }

    async function cancel(id: string): Promise<void> {
      await notifier.cancel(id);
      early.note(id, null);
    }

    async function arm({ id, fireAt: dueAt, title, body, category }: Planned): Promise<void> {
      const arming = { ...conditions, dueAt };
      const fireAt = dueAt > moment.now ? dueAt : clock.now() + SHORTLY_MS;
      await notifier.schedule(id, fireAt, title, body, { category, arming });
      early.note(id, arming);
    }

    async function announce(gameId: string): Promise<void> {
      const notice = granted && moveNoticeOf(gameId, situation);
      if (notice && !showing.some((listed) => readsAlike(listed, notice))) {
        await notifier.show(notice.id, notice.title, notice.body, notice.category);
      }
      moved.delete(gameId);
    }

    const { overdue, upcoming, lastNotice } = planNotifications(situation);
    const wanted = [...overdue, ...upcoming, ...(lastNotice ? [lastNotice] : [])].filter(
      (planned) => !early.includes(planned),
    );
    const changes = pendingChanges({ wanted, pending, conditions, granted, now: moment.now });
    const stale = showing.filter((listed) => isStale(listed, situation));
    const movedSoFar = [...moved];
    // Cancelling comes before arming, so that iOS is never over its limit.
    const outcomes = [
      await tryEach(changes.cancel, cancel),
      await tryEach(stale, ({ id }) => notifier.dismiss(id)),
      await tryEach(changes.arm, arm),
      await tryEach(movedSoFar, announce),
    ];
    await early.save();
    return outcomes.every(Boolean);
  };
}
