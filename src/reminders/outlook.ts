import { availabilityOf, teamOf } from "@/games";
import { dayAt, daysBetween, type Formats, type Instant, type Moment } from "@/lib/time";
import type { Game, Settings } from "@/records";

import { channelOf, type TimedKind } from "./kinds";
import { fireTimeOf, type Plan, type Situation } from "./plan";
import type { Health } from "./reconciler";

const BLOCKED = "Blocked in the system settings";

/** When a notification fires on the device's clock: "Today, 7:15 pm", "Sat, 8:00 am" or "Wed, Mar 3, 7:15 pm". */
export function fireTimeText(fireAt: Instant, { now, zone }: Moment, formats: Formats): string {
  const day = dayAt(fireAt, zone);
  const daysOff = daysBetween(dayAt(now, zone), day);
  const named = daysOff > 1 && daysOff < 7 ? formats.day(day, "weekday") : formats.relativeDay(day);
  return `${named}, ${formats.timeAt(fireAt, zone)}`;
}

/** Why this device sends nothing at all, or null. */
export function silenceOfDevice({ remindOnThisDevice }: Settings, { access }: Health): string | null {
  if (!remindOnThisDevice) return "Off on this device";
  return access?.granted === false ? "Notifications are off" : null;
}

/** Why a game has neither reminder nor nudge on any device, or null. */
export function silenceOfGame(game: Game, { tables }: Situation): string | null {
  if (game.cancelled) return "The game is cancelled";
  if (tables.log.has(game.id)) return "You've logged this game";
  if (teamOf(tables, game).archived) return "The team is archived";
  if (!game.timeKnown) return "The game has no start time";
  return availabilityOf(tables, game.id) === "out" ? "You're Out for this game" : null;
}

/** The date through which reminders are armed, or what is in the way. */
export function standingOf(
  plan: Plan,
  { settings, moment }: Situation,
  health: Health,
  formats: Formats,
): string {
  const silence = silenceOfDevice(settings, health);
  const last = plan.upcoming.at(-1);
  if (silence) return silence;
  if (health.failing) return "Some couldn't be set";
  if (health.access?.blocked.length) return BLOCKED;
  if (!last) return "Nothing coming up";
  return `All set through ${formats.day(dayAt(last.fireAt, moment.zone), "short")}`;
}

/** When one of a game's two notifications fires, or why it won't. For a game that nothing silences. */
export function outlookOf(
  kind: TimedKind,
  game: Game,
  { settings, moment }: Situation,
  { access }: Health,
  formats: Formats,
): { fires: boolean; text: string } {
  const fireAt = fireTimeOf(kind, game, settings);
  if (fireAt > moment.now) {
    return access?.blocked.includes(channelOf(kind))
      ? { fires: false, text: BLOCKED }
      : { fires: true, text: fireTimeText(fireAt, moment, formats) };
  }
  const tooClose = moment.now < game.startAt;
  return { fires: false, text: tooClose ? "None to come this close to the game" : "Its time has passed" };
}
