import { useStore } from "zustand";

import { createRequiredContext } from "@/lib/hooks";
import { useSettings } from "@/records/hooks";

import type { Calendar, CalendarStatus } from "./calendar";
import type { WritableCalendar } from "./deviceCalendar";

export const [CalendarProvider, useCalendar] = createRequiredContext<Calendar>("Calendar");

/** `chosen` is missing until a calendar is picked, and again if that one is hidden or removed. */
export function useCalendarStatus(): CalendarStatus & { chosen: WritableCalendar | undefined } {
  const status = useStore(useCalendar().status);
  const { calendarId } = useSettings();
  return { ...status, chosen: status.calendars.find(({ id }) => id === calendarId) };
}
