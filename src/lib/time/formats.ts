import { cached } from "../memo";
import { plural } from "../text";
import type { Moment } from "./clock";
import { type Day, daysBetween, type Instant, MINUTE, type TimeOfDay, utcMidnight } from "./days";
import { dayAt, offsetAt, wallTimeAt, type Zone } from "./zones";

const DAY_STYLES = {
  /** Jan 13 */
  short: { month: "short", day: "numeric" },
  /** Wed, Jan 13 */
  medium: { weekday: "short", month: "short", day: "numeric" },
  /** Wednesday, January 13 */
  long: { weekday: "long", month: "long", day: "numeric" },
  /** Jan 13, 2027 */
  withYear: { month: "short", day: "numeric", year: "numeric" },
  weekdayInitial: { weekday: "narrow" },
  weekday: { weekday: "short" },
  weekdayLong: { weekday: "long" },
  month: { month: "short" },
  monthLong: { month: "long" },
  monthAndYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const NEARBY_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

export type Formats = {
  /** A style that has the day of the month gains the year when it is not this year. */
  day: (day: Day, style?: keyof typeof DAY_STYLES) => string;
  /** Yesterday, Today, Tomorrow, or the date. */
  relativeDay: (day: Day) => string;
  /** 9:15 pm or 21:15. */
  time: (time: TimeOfDay) => string;
  /** The wall time in `zone`, which is named when its clocks differ from the device's. */
  timeAt: (instant: Instant, zone: Zone) => string;
};

const formatterByKey = cached((key: string) => {
  const [locale, options] = JSON.parse(key) as [string, Intl.DateTimeFormatOptions];
  return new Intl.DateTimeFormat(locale, { timeZone: "UTC", ...options });
});

export function formatsFor({ now, zone: deviceZone, locale, uses24Hours }: Moment): Formats {
  const today = dayAt(now, deviceZone);
  const write = (instant: Instant, options: Intl.DateTimeFormatOptions): string =>
    formatterByKey(JSON.stringify([locale, options])).format(instant);

  const writeTime = (instant: Instant, options?: Intl.DateTimeFormatOptions): string =>
    write(instant, { hour: "numeric", minute: "2-digit", hourCycle: uses24Hours ? "h23" : "h12", ...options })
      .replace(/\s/g, " ")
      .replace(/\b[AP]M\b/, (half) => half.toLowerCase());

  const day: Formats["day"] = (value, style = "medium") => {
    const options = DAY_STYLES[style];
    const needsYear = "day" in options && !value.startsWith(today.slice(0, 4));
    return write(utcMidnight(value), needsYear ? { ...options, year: "numeric" } : options);
  };
  const time: Formats["time"] = (value) => writeTime(value * MINUTE);

  return {
    day,
    time,
    relativeDay: (value) => NEARBY_DAYS[daysBetween(today, value)] ?? day(value),
    timeAt: (instant, zone) =>
      offsetAt(instant, zone) === offsetAt(instant, deviceZone)
        ? time(wallTimeAt(instant, zone).time)
        : writeTime(instant, { timeZone: zone, timeZoneName: "short" }),
  };
}

/** 45 min, 2 h, 1 h 30 min, 1 day. */
export function formatMinutes(total: number): string {
  const [days, hours, minutes] = [Math.floor(total / 1440), Math.floor(total / 60) % 24, total % 60];
  const parts = [days && plural(days, "day"), hours && `${hours} h`, minutes && `${minutes} min`];
  return parts.filter(Boolean).join(" ") || "0 min";
}
