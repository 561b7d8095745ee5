import type { CalendarServices } from "@/calendar";

export const calendarServices: CalendarServices = {};
