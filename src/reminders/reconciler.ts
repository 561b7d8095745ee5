import { createStore } from "zustand/vanilla";

import { onePassAtATime, type Reconciler } from "@/lib/tasks";
import { MINUTE } from "@/lib/time";
import type { Core, ReadableStore } from "@/records";

import type { Access, Notifier } from "./notifier";
import { createPass } from "./pass";
import { watchSituation } from "./watch";

/** A headless task ends when its pass does, so the first tries don't wait. */
const TRIES_AT_ONCE = 3;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 5 * MINUTE;

export type Health = {
  /** Null until the device has answered. */
  access: Access | null;
  /** The latest pass left something undone. */
  failing: boolean;
};

export type ReminderReconciler = Reconciler & {
  health: ReadableStore<Health>;
  /** Takes the games that another device moved. Each that is now inside its lead time gets one notice at once. */
  announceMoves: (gameIds: readonly string[]) => Promise<void>;
};

export function createReconciler(core: Core, notifier: Notifier): ReminderReconciler {
  const health = createStore<Health>(() => ({ access: null, failing: false }));
  const pass = createPass(core, notifier);
  const moved = new Set<string>();
  let watching = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let wait = FIRST_WAIT_MS;

  const reconcile = onePassAtATime(async () => {
    clearTimeout(retry);
    const next = { ...health.getState(), failing: true };
    for (let tries = 0; next.failing && tries < TRIES_AT_ONCE; tries++) {
      try {
        next.access = await notifier.access();
        next.failing = !(await pass(next.access, moved));
      } catch {
        // The device couldn't be read, which calls for the same as a failed write: another try.
      }
    }
    if (JSON.stringify(next) !== JSON.stringify(health.getState())) health.setState(next);
    if (next.failing && watching) retry = setTimeout(() => void reconcile(), wait);
    wait = next.failing ? Math.min(wait * 2, LONGEST_WAIT_MS) : FIRST_WAIT_MS;
  });

  function watch(): () => void {
    watching = true;
    const stop = watchSituation(core, () => void reconcile());
    return () => {
      watching = false;
      clearTimeout(retry);
      stop();
    };
  }

  function announceMoves(gameIds: readonly string[]): Promise<void> {
    for (const gameId of gameIds) moved.add(gameId);
    return reconcile();
  }

  return { health, reconcile, watch, announceMoves };
}
