import ICAL from "ical.js";

import { PlayerError } from "@/lib/errors";

import { checkLimit, LIMITS } from "../../limits";
import type { CalendarZones, Stamp } from "./zones";

const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const LONGEST_INTERVAL = 366;
/** How far past its start an event that never ends is followed. The review shows only the next 52 weeks. */
const ENDLESS_YEARS = 10;

type Parts = ICAL.Recur["parts"];

/**
 * Takes from a daily or weekly rule the parts that only narrow it, and returns them as a test. The library would
 * search for ever for a date that they rule out, such as February 30.
 */
function takeNarrowing(rule: ICAL.Recur): (time: ICAL.Time) => boolean {
  const { BYDAY, BYMONTH, BYMONTHDAY, BYHOUR, BYMINUTE, BYSETPOS } = rule.parts;
  if (rule.freq === "YEARLY") return () => true;
  const isMonthly = rule.freq === "MONTHLY";
  const kept: Parts = {
    BYHOUR,
    BYMINUTE,
    ...(rule.freq !== "DAILY" && { BYDAY }),
    ...(isMonthly && { BYMONTHDAY, BYSETPOS }),
  };
  rule.parts = Object.fromEntries(Object.entries(kept).filter(([, values]) => values));
  return (time) =>
    (!BYMONTH || BYMONTH.includes(time.month)) &&
    (!BYMONTHDAY ||
      isMonthly ||
      BYMONTHDAY.some(
        (day) => day === time.day || day === time.day - 1 - ICAL.Time.daysInMonth(time.month, time.year),
      )) &&
    (!BYDAY || rule.freq !== "DAILY" || BYDAY.includes(WEEKDAYS[time.dayOfWeek() - 1] ?? ""));
}

/** The starts that a rule gives, by the wall clock of the event's own zone. */
export function startsBy(
  written: ICAL.Recur,
  start: Stamp,
  zones: CalendarZones,
): { starts: Stamp[]; isEndless: boolean } {
  if (!/DAILY|WEEKLY|MONTHLY|YEARLY/.test(written.freq) || written.interval > LONGEST_INTERVAL)
    throw new PlayerError(
      "An event in this calendar repeats outside the limits: at most daily, with an interval of up to 366.",
    );
  const rule = written.clone();
  const { count, until } = rule;
  Object.assign(rule, { count: null, until: null });
  const fits = takeNarrowing(rule);
  const isEndless = !count && !until;
  const untilWall = until?.isDate ? `${until.toString()}T23:59` : until?.toString().slice(0, 16);
  const end = untilWall
    ? zones.instantOf({ wall: untilWall, tzid: until?.toString().endsWith("Z") ? "UTC" : start.tzid })
    : Infinity;

  const first =
    start.wall.length === 10
      ? ICAL.Time.fromDateString(start.wall)
      : ICAL.Time.fromDateTimeString(`${start.wall}:00`);
  const iterator = rule.iterator(first);
  const starts: Stamp[] = [];
  for (let misses = 0; misses <= LONGEST_INTERVAL && starts.length !== count; misses++) {
    const time = iterator.next() as ICAL.Time | null;
    if (
      !time ||
      time.year > 9999 ||
      (isEndless && (time.year > first.year + ENDLESS_YEARS || starts.length === LIMITS.repeats))
    )
      break;
    const stamp = { wall: time.toString().slice(0, 16), tzid: start.tzid };
    if (until && zones.instantOf(stamp) > end) break;
    if (!fits(time)) continue;
    checkLimit("repeats", starts.push(stamp));
    misses = 0;
  }
  return { starts, isEndless };
}
