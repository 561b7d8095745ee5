import type { CalendarServices } from "@/calendar";

export const calendarStandIns: CalendarServices = {};
