import { availabilityOf, setAvailability } from "@/games";
import { saveVenue } from "@/venues";

import { player, SYSTEMS } from "../../../test/simulations/reminders/player";
import { addGame } from "../../../test/support/records";

/** A phone whose app was closed before the game's notifications came. */
async function closedUntil(system, wallTime = "2027-01-13T19:20") {
  const phone = await player(system);
  await saveVenue(phone.core, { id: "rink", name: "Riverside Rink" });
  await addGame(phone.core, "2027-01-13T21:15", { id: "g", venueId: "rink" });
  await phone.waitUntil(wallTime);
  await phone.quit();
  async function outcome() {
    const { core, reminders } = await phone.running();
    return {
      availability: availabilityOf(core.records.store.getState(), "g"),
      destination: reminders.destination.getState(),
    };
  }
  return { ...phone, outcome };
}

const toGame = { screen: "Game", gameId: "g", withDirections: false };

describe.each(SYSTEMS)("from a cold start on %s", (system) => {
  test.each([
    ["reminder:g", undefined, "2027-01-13T19:20", toGame],
    ["reminder:g", "directions", "2027-01-13T19:20", { ...toGame, withDirections: true }],
    ["nudge:g", undefined, "2027-01-13T23:00", { ...toGame, screen: "LogGame" }],
  ])("%s, button %s, leads to its screen once", async (id, button, wallTime, destination) => {
    const phone = await closedUntil(system, wallTime);
    const { opensApp } = await phone.notifee.press(id, button);
    expect([opensApp, (await phone.outcome()).destination]).toEqual([true, destination]);

    const { reminders } = await phone.running();
    reminders.clearDestination();
    await reminders.followLaunchPress();
    expect((await phone.outcome()).destination).toBeNull();
  });

  test("Out is saved and the nudge cancelled before the handler ends", async () => {
    const { notifee, outcome } = await closedUntil(system);
    await notifee.press("reminder:g", "out");
    expect(notifee.pending()).toEqual([]);
    expect(await outcome()).toEqual({ availability: "out", destination: system === "ios" ? toGame : null });
  });

  test("a repeated event does not undo a later choice", async () => {
    const phone = await closedUntil(system);
    const { repeat } = await phone.notifee.press("reminder:g", "in");
    expect((await phone.outcome()).availability).toBe("in");
    await setAvailability((await phone.running()).core, "g", "out");
    await repeat();
    expect((await phone.outcome()).availability).toBe("out");
  });

  test("a choice that can't be saved says so", async () => {
    const { notifee, device } = await closedUntil(system);
    device.database.failWrites = true;
    await notifee.press("reminder:g", "out");
    expect(notifee.showing()).toMatchObject([{ title: "Couldn't mark you Out" }]);
  });
});

test("a button for a game that has gone saves nothing", async () => {
  const { core, reminders, showing } = await player("android");
  await reminders.press({ id: "reminder:gone", button: "out", opensApp: false });
  expect([core.records.store.getState().availability.size, await showing()]).toEqual([0, []]);
});
