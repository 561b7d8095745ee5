import type { Instant, Zone } from "@/lib/time";

export type CalendarAccess = "unasked" | "granted" | "denied";

export type WritableCalendar = { id: string; title: string; account: string };

export type EventDetails = {
  title: string;
  startAt: Instant;
  endAt: Instant;
  zone: Zone;
  location: string;
  notes: string;
};

/** Its id is good only on this device and only for now, so none is ever stored. */
export type ListedEvent = Pick<EventDetails, "startAt" | "endAt" | "notes"> & {
  id: string;
  calendarId: string;
};

export type DeviceCalendar = {
  access: () => Promise<CalendarAccess>;
  requestAccess: () => Promise<unknown>;
  /** Those whose events can be both listed and changed. */
  calendars: () => Promise<WritableCalendar[]>;
  events: (calendarIds: string[], from: Instant, until: Instant) => Promise<ListedEvent[]>;
  create: (calendarId: string, details: EventDetails) => Promise<unknown>;
  update: (eventId: string, details: EventDetails) => Promise<unknown>;
  remove: (eventId: string) => Promise<unknown>;
};

export type CalendarServices = { deviceCalendar: DeviceCalendar };
