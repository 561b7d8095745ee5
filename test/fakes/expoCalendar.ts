/** `expo-calendar/legacy` over one calendar account, with the quirks of both platforms. */

const FOUR_YEARS = 4 * 365 * 86_400_000;

const fresh = () => ({
  status: "undetermined",
  answer: "granted",
  failingTitle: null,
  writes: 0,
  nextId: 1,
  events: [],
  calendars: [
    { id: "home", title: "Home", allowsModifications: true, isVisible: true, source: { name: "me" } },
    { id: "work", title: "Work", allowsModifications: true, isVisible: true, source: { name: "me" } },
    {
      id: "holidays",
      title: "Holidays",
      allowsModifications: false,
      isVisible: true,
      source: { name: "feed" },
    },
  ],
});

export const account = fresh();
export const resetAccount = () => void Object.assign(account, fresh());

/** Hands every event another's id, as a resync may. */
export function shuffleIds() {
  const ids = account.events.map(({ id }) => id);
  account.events.forEach((event, index) => (event.id = ids[(index + 1) % ids.length]));
}

function requireAccess() {
  if (account.status !== "granted") throw new Error("Calendar permission is required to do this operation");
}

function save(event, details) {
  requireAccess();
  if (details.title === account.failingTitle) throw new Error("Event could not be saved");
  account.writes++;
  return Object.assign(event, details, {
    startDate: details.startDate.toISOString(),
    endDate: details.endDate.toISOString(),
  });
}

function find(id) {
  const event = account.events.find((one) => one.id === id);
  if (!event) throw new Error(`Event with id ${id} could not be found`);
  return event;
}

export const EntityTypes = { EVENT: "event" };

export const getCalendarPermissionsAsync = async () => ({ status: account.status });

export async function requestCalendarPermissionsAsync() {
  if (account.status === "undetermined") account.status = account.answer;
  return { status: account.status };
}

export async function getCalendarsAsync(entityType) {
  requireAccess();
  if (entityType !== "event") throw new Error("Reminders permission is required to do this operation");
  return account.calendars;
}

export async function getEventsAsync(calendarIds, from, until) {
  requireAccess();
  if (calendarIds.length === 0) throw new Error("getEventsAsync needs at least one calendar");
  const end = Math.min(until.getTime(), from.getTime() + FOUR_YEARS);
  const listed = account.calendars
    .filter(({ id, isVisible }) => isVisible && calendarIds.includes(id))
    .map(({ id }) => id);
  return account.events
    .filter((event) => listed.includes(event.calendarId))
    .filter((event) => Date.parse(event.startDate) >= from.getTime() && Date.parse(event.endDate) <= end)
    .map((event) => ({ ...event }));
}

export async function createEventAsync(calendarId, details) {
  const event = save({ id: String(account.nextId++), calendarId, notes: null }, details);
  account.events.push(event);
  return event.id;
}

export const updateEventAsync = async (id, details) => save(find(id), details).id;

export async function deleteEventAsync(id) {
  requireAccess();
  account.writes++;
  account.events.splice(account.events.indexOf(find(id)), 1);
}
