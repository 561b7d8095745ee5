import { type Instant, instantOf, MINUTE, wallTimeAt, type Zone } from "@/lib/time";
import {
  type Button,
  type Category,
  type Channel,
  channelOf,
  type Listed,
  type Press,
  readId,
} from "@/reminders";

import { clock, device } from "../device";
import { persisted } from "../persisted";

export const INEXACT_DELAY_MIN = 45;

export type Held = Listed & { category: Category };
type Pending = Held & { fireAt: Instant; zone: Zone; alarm: "exact" | "inexact" | "lost" };

type CentreState = {
  pending: Pending[];
  /** The latest first. */
  delivered: (Held & { at: Instant })[];
  blocked: Channel[];
  exactAlarms: boolean;
  /** A press closes the app first, and waits in `launchPress` for the next start. */
  coldStart: boolean;
  launchPress: Press | null;
};

/** The pretend phone's notification centre. It has the bad habits of both iOS and Android. */
export const centre = persisted<CentreState>("notifications", {
  pending: [],
  delivered: [],
  blocked: [],
  exactAlarms: true,
  coldStart: false,
  launchPress: null,
});

export const without = <Item extends Held>(items: Item[], id: string): Item[] =>
  items.filter((item) => item.id !== id);

/** It follows the wall clock into another zone, as on iOS, and is late if inexact, as on Android. */
export function arrivalOf({ fireAt, zone, alarm }: Pending, deviceZone: Zone): Instant {
  const { day, time } = wallTimeAt(fireAt, zone);
  const delay = alarm === "inexact" ? INEXACT_DELAY_MIN * MINUTE : 0;
  return instantOf(day, time, deviceZone) + (fireAt % MINUTE) + delay;
}

/** One that is not allowed is dropped without a word. */
export function deliver(held: Held, at: Instant): void {
  const { delivered, blocked } = centre.getState();
  if (device.getState().notifications !== "granted" || blocked.includes(channelOf(readId(held.id).kind)))
    return;
  centre.setState({ delivered: [{ ...held, at }, ...without(delivered, held.id)] });
}

export function deliverWhatIsDue(): void {
  const { zone } = clock.region();
  const { pending } = centre.getState();
  const due = pending.filter((one) => one.alarm !== "lost" && arrivalOf(one, zone) <= clock.now());
  if (due.length === 0) return;
  centre.setState({ pending: pending.filter((one) => !due.includes(one)) });
  for (const one of due.sort((a, b) => a.fireAt - b.fireAt)) deliver(one, arrivalOf(one, zone));
}

/** Android clears the alarms and leaves them listed. The app then starts afresh. */
export function forceStop(): void {
  centre.setState(({ pending }) => ({ pending: pending.map((one) => ({ ...one, alarm: "lost" })) }));
  location.reload();
}

/** The press for the running app, or null when it has gone to start a new one. */
export function pressNotification(id: string, button: Button | null): Press | null {
  const { delivered, coldStart } = centre.getState();
  const press = { id, button, opensApp: button === null || button === "directions" };
  centre.setState({ delivered: without(delivered, id), launchPress: coldStart ? press : null });
  if (coldStart) location.assign("/");
  return coldStart ? null : press;
}
