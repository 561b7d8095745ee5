import type { CalendarServices, EventDetails, ListedEvent } from "@/calendar";

import { device, requestPermission } from "../device";
import { persisted } from "../persisted";

type StoredEvent = EventDetails & ListedEvent;

export const CALENDARS = [
  { id: "personal", title: "Personal", account: "On this device" },
  { id: "family", title: "Family", account: "Shared" },
];

export const calendarApp = persisted<{ events: StoredEvent[] }>("calendar", { events: [] });

async function change(edit: (events: StoredEvent[]) => StoredEvent[]): Promise<void> {
  if (device.getState().calendar !== "granted") throw new Error("Calendar permission is required");
  calendarApp.setState(({ events }) => ({ events: edit(events) }));
}

export const calendarStandIns: CalendarServices = {
  deviceCalendar: {
    access: async () => device.getState().calendar,
    requestAccess: async () => requestPermission("calendar"),
    calendars: async () => CALENDARS,
    /** Every listing hands out new ids, as a phone may after its calendar has synced. */
    async events(calendarIds, from, until) {
      await change((events) => events.map((event) => ({ ...event, id: crypto.randomUUID() })));
      const { events } = calendarApp.getState();
      return events.filter(
        ({ calendarId, startAt, endAt }) =>
          calendarIds.includes(calendarId) && startAt >= from && endAt <= until,
      );
    },
    create: (calendarId, details) =>
      change((events) => [...events, { ...details, calendarId, id: crypto.randomUUID() }]),
    update: (id, details) =>
      change((events) => events.map((event) => (event.id === id ? { ...event, ...details } : event))),
    remove: (id) => change((events) => events.filter((event) => event.id !== id)),
  },
};
