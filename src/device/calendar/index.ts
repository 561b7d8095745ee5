import * as Calendar from "expo-calendar/legacy";

import type { CalendarServices, DeviceCalendar, EventDetails, ListedEvent } from "@/calendar";
import { DAY } from "@/lib/time";

/** iOS cuts a longer range short at four years, without a word. */
const LONGEST_RANGE = 3 * 365 * DAY;

/** Reminders are Laceup's own, so an event gets no alarm. */
const toEvent = ({ startAt, endAt, zone, ...texts }: EventDetails): Partial<Calendar.Event> => ({
  ...texts,
  startDate: new Date(startAt),
  endDate: new Date(endAt),
  timeZone: zone,
  allDay: false,
  alarms: [],
});

const fromEvent = ({ id, calendarId, startDate, endDate, notes }: Calendar.Event): ListedEvent => ({
  id,
  calendarId,
  startAt: new Date(startDate).getTime(),
  endAt: new Date(endDate).getTime(),
  notes: notes ?? "",
});

const deviceCalendar: DeviceCalendar = {
  async access() {
    const { status } = await Calendar.getCalendarPermissionsAsync();
    return status === "undetermined" ? "unasked" : status;
  },
  requestAccess: Calendar.requestCalendarPermissionsAsync,
  async calendars() {
    const all = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    // A hidden Android calendar lists as empty, which would look as if the player had deleted every event.
    return all
      .filter(({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false)
      .map(({ id, title, source }) => ({ id, title, account: source.name }));
  },
  async events(calendarIds, from, until) {
    const byId = new Map<string, ListedEvent>();
    for (let start = from; start < until; start += LONGEST_RANGE) {
      // Android lists only events that lie wholly inside a range, so ranges overlap by the longest game.
      const end = Math.min(until, start + LONGEST_RANGE + DAY);
      for (const event of await Calendar.getEventsAsync(calendarIds, new Date(start), new Date(end))) {
        byId.set(event.id, fromEvent(event));
      }
    }
    return [...byId.values()];
  },
  create: (calendarId, details) => Calendar.createEventAsync(calendarId, toEvent(details)),
  update: (eventId, details) => Calendar.updateEventAsync(eventId, toEvent(details)),
  remove: (eventId) => Calendar.deleteEventAsync(eventId),
};

export const calendarServices: CalendarServices = { deviceCalendar };
