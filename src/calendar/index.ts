export { type Calendar, createCalendar } from "./calendar";
export type { CalendarServices, DeviceCalendar, EventDetails, ListedEvent } from "./deviceCalendar";
