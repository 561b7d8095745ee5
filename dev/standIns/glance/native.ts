import { type Choice, choiceFor, OPEN_THE_APP, type Snapshot } from "@/glance";
import type { Instant } from "@/lib/time";

import { clock } from "../device";
import { persisted } from "../persisted";
import { centre } from "../reminders/centre";

type Shared = {
  snapshot: string | null;
  inbox: string | null;
  /** The app doesn't hear of a choice, and finds it at its next start. */
  appClosed: boolean;
};

/** The pretend App Group. The rest of this file does what the Swift does, and never sees the records. */
export const shared = persisted<Shared>("glance", { snapshot: null, inbox: null, appClosed: false });

/** The games that are left, with the choices that the app has yet to take in laid over them. */
export function shownAt(
  now: Instant,
  { snapshot, inbox }: Shared,
): Omit<Snapshot, "applied"> & { waiting: Choice[] } {
  if (!snapshot) return { games: [], empty: OPEN_THE_APP, waiting: [] };
  const { games, empty, applied } = JSON.parse(snapshot) as Snapshot;
  const waiting = (JSON.parse(inbox ?? "[]") as Choice[]).filter(
    ({ tappedAt }) => !applied.includes(tappedAt),
  );
  const overlaid = games.map((game) => {
    const newer = waiting.find(({ gameId, tappedAt }) => gameId === game.id && tappedAt > game.chosenAt);
    return newer ? { ...game, availability: newer.value, chosenAt: newer.tappedAt } : game;
  });
  return { games: overlaid.filter(({ endAt }) => endAt > now), empty, waiting };
}

export function choose(gameId: string, value: Choice["value"]): void {
  const now = clock.now();
  const { games, waiting } = shownAt(now, shared.getState());
  const game = games.find(({ id }) => id === gameId);
  if (!game) return;
  const others = waiting.filter((choice) => choice.gameId !== gameId);
  shared.setState({ inbox: JSON.stringify([...others, choiceFor(game, value, now)]) });

  const restored = value === "in" ? game.notifications.filter(({ fireAt }) => fireAt > now) : [];
  const ids = value === "in" ? restored.map(({ id }) => id) : game.notificationIds;
  const { zone } = clock.region();
  centre.setState(({ pending, delivered }) => ({
    pending: [
      ...pending.filter(({ id }) => !ids.includes(id)),
      ...restored.map((planned) => ({ ...planned, zone, arming: null, alarm: "exact" as const })),
    ],
    delivered: delivered.filter(({ id }) => !ids.includes(id)),
  }));
}
