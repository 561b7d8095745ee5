import { calendarServices } from "@/device/calendar";
import { changeGame, deleteGame } from "@/games";
import { DAY, HOUR } from "@/lib/time";
import { deleteTeam } from "@/teams";

import { account, createEventAsync, resetAccount, shuffleIds } from "../../../test/fakes/expoCalendar";
import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { createCalendar } from "..";

jest.mock("expo-calendar/legacy", () => jest.requireActual("../../../test/fakes/expoCalendar"));

beforeEach(resetAccount);

async function newDevice() {
  const { core, clock } = await testCore();
  const calendar = createCalendar(core, calendarServices);
  calendar.watch();
  await calendar.requestAccess();
  await core.settings.change({ calendarId: "home" });
  return { core, clock, calendar, status: calendar.status.getState };
}

/** Waits for the passes that watching has started, without starting one. */
const settled = () => new Promise((resolve) => setTimeout(resolve));

async function phoneWithEvent() {
  const phone = await newDevice();
  await addTeam(phone.core);
  const game = await addGame(phone.core, "2027-01-13T21:15", { notes: "door code 4417" });
  await phone.calendar.setLinked(game.id, true);
  await settled();
  return { ...phone, game };
}

async function sync(from, to) {
  await to.core.records.merge(await from.core.records.versions(await from.core.records.unsynced()), true);
  await settled();
}

const starts = () => account.events.map(({ startDate }) => startDate);

it("writes one event with its zone, no alarm and none of the player's notes", async () => {
  const { status } = await phoneWithEvent();
  expect(account.events).toMatchObject([
    {
      calendarId: "home",
      title: "Night Owls vs Otters",
      startDate: "2027-01-14T02:15:00.000Z",
      timeZone: "America/New_York",
      alarms: [],
    },
  ]);
  expect(JSON.stringify(account.events)).not.toContain("door code");
  expect(status().calendars.map(({ id }) => id)).toEqual(["home", "work"]);
});

it("writes nothing when nothing changed", async () => {
  const { calendar } = await phoneWithEvent();
  await calendar.reconcile();
  expect(account.writes).toBe(1);
});

it("moves the event after every id has changed, and never touches another", async () => {
  const { core, game } = await phoneWithEvent();
  const lookalike = {
    title: "Night Owls vs Otters",
    startDate: new Date(game.startAt),
    endDate: new Date(game.startAt + HOUR),
  };
  await createEventAsync("home", lookalike);
  await createEventAsync("home", { ...lookalike, notes: "laceup://games/a-housemates-game?by=their-phone" });
  shuffleIds();
  await changeGame(core, game.id, { startAt: game.startAt + 90 * DAY });
  await settled();
  expect(starts()).toEqual([
    "2027-04-14T02:15:00.000Z",
    "2027-01-14T02:15:00.000Z",
    "2027-01-14T02:15:00.000Z",
  ]);
});

it.each([
  ["is cancelled", ({ core, game }) => changeGame(core, game.id, { cancelled: true })],
  ["is deleted", ({ core, game }) => deleteGame(core, game.id)],
  ["loses its team", ({ core }) => deleteTeam(core, "owls")],
  ["has its team archived", ({ core }) => addTeam(core, { archived: true })],
  ["is switched off", ({ calendar, game }) => calendar.setLinked(game.id, false)],
])("removes the event when the game %s", async (_name, act) => {
  await act(await phoneWithEvent());
  await settled();
  expect(account.events).toEqual([]);
});

it("brings the event back when a deletion is undone", async () => {
  const { core, game } = await phoneWithEvent();
  const { undo } = await deleteGame(core, game.id);
  await settled();
  await undo();
  await settled();
  expect(account.events).toHaveLength(1);
});

it("moves events to a newly chosen calendar", async () => {
  const { core } = await phoneWithEvent();
  await core.settings.change({ calendarId: "work" });
  await settled();
  expect(account.events).toMatchObject([{ calendarId: "work" }]);
});

it("covers a team's later games however far off, but not its past ones or one switched off", async () => {
  const { core, calendar, game, status } = await phoneWithEvent();
  await calendar.setLinked("owls", true);
  await calendar.setLinked(game.id, false);
  for (const start of ["2026-12-02T12:00", "2027-02-03T12:00", "2032-02-04T12:00"])
    await addGame(core, start);
  await settled();
  await calendar.reconcile();
  expect(starts()).toEqual(["2027-02-03T17:00:00.000Z", "2032-02-04T17:00:00.000Z"]);
  expect(status().deleted).toEqual([]);
});

it("offers an event that the player deleted, and makes it again only when asked", async () => {
  const { calendar, game, status } = await phoneWithEvent();
  account.events = [];
  await calendar.reconcile();
  expect([account.events, status().deleted]).toEqual([[], [game.id]]);
  await calendar.setLinked(game.id, true);
  await settled();
  expect([account.events.length, status().deleted]).toEqual([1, []]);
});

it("waits while the calendar is hidden, and catches up when it is shown", async () => {
  const { core, calendar, game, status } = await phoneWithEvent();
  account.calendars[0].isVisible = false;
  await changeGame(core, game.id, { startAt: game.startAt + HOUR });
  await settled();
  expect(status().deleted).toEqual([]);
  account.calendars[0].isVisible = true;
  await calendar.reconcile();
  expect(starts()).toEqual(["2027-01-14T03:15:00.000Z"]);
});

it("keeps one event with a phone and a tablet on one calendar, whichever takes over", async () => {
  const phone = await phoneWithEvent();
  const tablet = await newDevice();
  await sync(phone, tablet);
  await changeGame(tablet.core, phone.game.id, { startAt: phone.game.startAt + HOUR });
  await sync(tablet, phone);
  expect([starts(), account.writes]).toEqual([["2027-01-14T03:15:00.000Z"], 2]);

  await tablet.calendar.setLinked(phone.game.id, true);
  await changeGame(tablet.core, phone.game.id, { startAt: phone.game.startAt + 2 * HOUR });
  await settled();
  await sync(tablet, phone);
  expect(starts()).toEqual(["2027-01-14T04:15:00.000Z"]);
});

it("carries on past an event that can't be saved, says so, and tries again", async () => {
  const { core, calendar, status } = await phoneWithEvent();
  account.failingTitle = "Night Owls vs Hawks";
  await addGame(core, "2027-01-20T21:15", { opponent: "Hawks" });
  await addGame(core, "2027-01-27T21:15");
  await calendar.setLinked("owls", true);
  await settled();
  expect([account.events.length, status().behind]).toEqual([2, true]);
  account.failingTitle = null;
  await calendar.reconcile();
  expect([account.events.length, status().behind]).toEqual([3, false]);
});

it("reports denied access and writes nothing", async () => {
  account.answer = "denied";
  const { status } = await phoneWithEvent();
  expect([status().access, account.writes]).toEqual(["denied", 0]);
});
