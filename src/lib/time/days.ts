import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addMonths } from "date-fns/addMonths";

import { cached } from "../memo";

/** A calendar date with no zone, as `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = string;
/** Minutes since midnight on a wall clock. */
export type TimeOfDay = number;
/** Milliseconds since the Unix epoch. */
export type Instant = number;
export type DayParts = { year: number; month: number; date: number };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const twoDigits = (value: number): string => (value < 10 ? `0${value}` : String(value));

/** The instant at which a day starts in UTC. */
export const utcMidnight = cached((day: Day): Instant => Date.parse(day));

const daySince1970 = cached((days: number): Day => {
  const date = new Date(days * DAY);
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
});

export const utcDay = (instant: Instant): Day => daySince1970(Math.floor(instant / DAY));

export const daysInMonth = (year: number, month: number): number =>
  (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY;

/** Months run from 1. Null when there is no such date, or its year does not have four digits. */
export function dayFrom(year: number, month: number, date: number): Day | null {
  const day = utcDay(Date.UTC(year, month - 1, date));
  const parts = partsOf(day);
  return day.length === 10 && parts.year === year && parts.month === month && parts.date === date
    ? day
    : null;
}

export const partsOf = cached((day: Day): Readonly<DayParts> => ({
  year: Number(day.slice(0, 4)),
  month: Number(day.slice(5, 7)),
  date: Number(day.slice(8, 10)),
}));

/** 0 is Sunday. 1970 began on a Thursday. */
export const weekdayOf = (day: Day): number => (((utcMidnight(day) / DAY) % 7) + 11) % 7;

export const plusDays = (day: Day, days: number): Day => utcDay(utcMidnight(day) + days * DAY);

export const plusMonths = (day: Day, months: number): Day =>
  utcDay(addMonths(new UTCDateMini(utcMidnight(day)), months).getTime());

export const daysBetween = (from: Day, to: Day): number => (utcMidnight(to) - utcMidnight(from)) / DAY;

/** The first date with this weekday that is on or after `day`. */
export const nextWeekday = (day: Day, weekday: number): Day =>
  plusDays(day, (weekday - weekdayOf(day) + 7) % 7);

/** `HH:mm`, for files and tools. Screens use `Formats`. */
export const isoTime = (time: TimeOfDay): string =>
  `${twoDigits(Math.floor(time / 60))}:${twoDigits(time % 60)}`;

export const fromIsoTime = (text: string): TimeOfDay =>
  Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5));
