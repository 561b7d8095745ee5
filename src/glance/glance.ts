import { setAvailability } from "@/games";
import { onePassAtATime, type Reconciler } from "@/lib/tasks";
import { type Instant, momentOf } from "@/lib/time";
import type { Core } from "@/records";
import { watchSituation } from "@/reminders";

import { type Choice, parseInbox } from "./inbox";
import { type Snapshot, snapshotOf } from "./snapshot";

export type GlanceServices = {
  /** The two JSON texts that the app shares with native code. Each is null until it is first written. */
  glanceStore: {
    readInbox: () => Promise<string | null>;
    readSnapshot: () => Promise<string | null>;
    /** Also redraws everything that shows it. */
    writeSnapshot: (text: string) => Promise<void>;
  };
};

/** Takes in the choices made outside the app, and then brings the snapshot up to date. */
export type Glance = Reconciler & {
  snapshot: () => Snapshot;
  /** Gives way to a newer choice for the same game. */
  apply: (choice: Choice) => Promise<unknown>;
};

export function createGlance(core: Core, { glanceStore }: GlanceServices): Glance {
  const { records, settings, clock } = core;
  let written: string | null | undefined;
  let applied: Instant[] = [];

  const apply: Glance["apply"] = ({ gameId, value, tappedAt }) =>
    setAvailability(core, gameId, value, tappedAt);

  const snapshot = (): Snapshot =>
    snapshotOf(
      { tables: records.store.getState(), settings: settings.store.getState(), moment: momentOf(clock) },
      applied,
    );

  async function takeChoices(): Promise<void> {
    if (written === undefined) {
      written = await glanceStore.readSnapshot();
      if (written) ({ applied } = JSON.parse(written) as Snapshot);
    }
    const inbox = parseInbox(await glanceStore.readInbox());
    applied = inbox.map(({ tappedAt }) => tappedAt).filter((tappedAt) => applied.includes(tappedAt));
    for (const choice of inbox.filter(({ tappedAt }) => !applied.includes(tappedAt))) {
      await apply(choice);
      applied.push(choice.tappedAt);
    }
  }

  async function publish(): Promise<void> {
    const text = JSON.stringify(snapshot());
    if (text === written) return;
    // A write that fails may have got half way, so the next pass writes whatever it finds.
    written = null;
    await glanceStore.writeSnapshot(text);
    written = text;
  }

  const reconcile = onePassAtATime(async () => {
    // A choice that couldn't be saved waits in the inbox for the next pass, and the widget still moves on.
    await takeChoices().catch(() => undefined);
    await publish().catch(() => undefined);
  });

  return { reconcile, snapshot, apply, watch: () => watchSituation(core, () => void reconcile()) };
}
