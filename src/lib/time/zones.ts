import { cached } from "../memo";
import {
  DAY,
  type Day,
  fromIsoTime,
  type Instant,
  MINUTE,
  type TimeOfDay,
  utcDay,
  utcMidnight,
} from "./days";

/** An IANA zone name, such as `America/New_York`. */
export type Zone = string;
export type WallTime = { day: Day; time: TimeOfDay };

const WEEK = 7 * DAY;

const zoneRules = cached((zone: Zone) => {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone: zone,
    hourCycle: "h23",
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });
  // The digits are read by position because Hermes on iOS mislabels the parts of `formatToParts`.
  const lookUp = (instant: Instant): number => {
    const digits = formatter.format(instant).match(/\d+/g) ?? [];
    const [month = 1, date = 1, year = 0, hour = 0, minute = 0] = digits.map(Number);
    return Date.UTC(year, month - 1, date, hour % 24, minute) - Math.floor(instant / MINUTE) * MINUTE;
  };
  return { lookUp, atWeek: cached((week: number) => lookUp(week * WEEK)) };
});

/** Milliseconds that the zone is ahead of UTC. `Intl` is slow, so a week with no clock change asks it once. */
export function offsetAt(instant: Instant, zone: Zone): number {
  const { lookUp, atWeek } = zoneRules(zone);
  const week = Math.floor(instant / WEEK);
  const offset = atWeek(week);
  return offset === atWeek(week + 1) ? offset : lookUp(instant);
}

export function isZone(name: string): boolean {
  try {
    zoneRules(name);
    return true;
  } catch {
    return false;
  }
}

export function wallTimeAt(instant: Instant, zone: Zone): WallTime {
  const shifted = instant + offsetAt(instant, zone);
  return { day: utcDay(shifted), time: Math.floor((((shifted % DAY) + DAY) % DAY) / MINUTE) };
}

export const dayAt = (instant: Instant, zone: Zone): Day => wallTimeAt(instant, zone).day;

/**
 * A wall time that occurs twice takes the earlier instant. One that the clocks jump over moves forward by the
 * size of the jump and is marked `skipped`.
 */
export function resolveWallTime(
  day: Day,
  time: TimeOfDay,
  zone: Zone,
): { instant: Instant; skipped: boolean } {
  const wall = utcMidnight(day) + time * MINUTE;
  const byOldOffset = wall - offsetAt(wall - DAY, zone);
  if (byOldOffset + offsetAt(byOldOffset, zone) === wall) return { instant: byOldOffset, skipped: false };
  const byNewOffset = wall - offsetAt(wall + DAY, zone);
  const skipped = byNewOffset + offsetAt(byNewOffset, zone) !== wall;
  return { instant: skipped ? byOldOffset : byNewOffset, skipped };
}

export const instantOf = (day: Day, time: TimeOfDay, zone: Zone): Instant =>
  resolveWallTime(day, time, zone).instant;

/** Reads `YYYY-MM-DDTHH:mm` as a wall time in the zone. */
export const fromIsoWallTime = (text: string, zone: Zone): Instant =>
  instantOf(text.slice(0, 10), fromIsoTime(text.slice(11)), zone);
