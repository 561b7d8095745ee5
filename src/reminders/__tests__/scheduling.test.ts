import { changeGame, deleteGame, setAvailability } from "@/games";
import { deleteTeam } from "@/teams";
import { saveVenue } from "@/venues";

import { at, player, SYSTEMS } from "../../../test/simulations/reminders/player";
import { addGame, addTeam } from "../../../test/support/records";

const WEDNESDAY = "2027-01-13T21:15";
const BOTH = ["reminder:g 2027-01-13T19:15", "nudge:g 2027-01-13T22:45"];

const log = ({ records }) => records.commit((draft) => draft.put("log", { id: "g", loggedAt: draft.now }));
const patchTeam = ({ records }, changes) => records.commit((draft) => draft.patch("team", "owls", changes));

describe.each(SYSTEMS)("on %s", (system) => {
  async function withGame(start = WEDNESDAY, fields = {}) {
    const phone = await player(system);
    await addGame(phone.core, start, { id: "g", ...fields });
    await phone.settle();
    return phone;
  }

  test("a reminder comes at start − lead and a nudge at end + delay, with the app closed", async () => {
    const phone = await withGame();
    await phone.quit();
    await phone.waitUntil("2027-01-20T00:00");
    expect(await phone.delivered()).toEqual(BOTH);
  });

  test("the texts follow the opponent, venue, team name and doubleheader", async () => {
    const { core, notifee, settle } = await withGame();
    await saveVenue(core, { id: "rink", name: "Riverside Rink" });
    await changeGame(core, "g", { opponent: "Hawks", venueId: "rink" });
    await patchTeam(core, { name: "Barn Owls" });
    await addGame(core, "2027-01-13T22:30");
    await settle();
    expect(notifee.pending().map(({ title, body, buttons }) => [title, body, buttons.join()])).toEqual([
      ["Barn Owls vs Hawks", "Game 1 · Wed, Jan 13 at 9:15 pm · Riverside Rink", "In,Out,Directions"],
      ["Barn Owls vs Otters", "Game 2 · Wed, Jan 13 at 10:30 pm", "In,Out"],
      ["How did it go against Hawks?", "Barn Owls · Game 1 · Wed, Jan 13 at 9:15 pm · Riverside Rink", ""],
      ["How did it go against Otters?", "Barn Owls · Game 2 · Wed, Jan 13 at 10:30 pm", ""],
    ]);
  });

  test("the times follow the length and the settings", async () => {
    const { core, pending } = await withGame();
    await changeGame(core, "g", { durationMin: 90 });
    await core.settings.change({ reminderLeadMin: 1440, logNudgeMin: 15 });
    expect(await pending()).toEqual(["reminder:g 2027-01-12T21:15", "nudge:g 2027-01-13T23:00"]);
  });

  const silencers = Object.entries({
    "going Out": (core) => setAvailability(core, "g", "out"),
    cancelling: (core) => changeGame(core, "g", { cancelled: true }),
    deleting: (core) => deleteGame(core, "g"),
    "deleting the team": (core) => deleteTeam(core, "owls"),
    "archiving the team": (core) => patchTeam(core, { archived: true }),
    "logging early": log,
  });

  test.each(silencers)("%s cancels both, and undoing it brings them back", async (_, silence) => {
    const phone = await withGame();
    const { undo } = await silence(phone.core);
    expect(await phone.pending()).toEqual([]);
    await undo();
    await phone.waitUntil("2027-01-14T00:00");
    expect(await phone.delivered()).toEqual(BOTH);
  });

  test.each(silencers)("%s dismisses a reminder that is showing, and no nudge comes", async (_, silence) => {
    const phone = await withGame();
    await phone.waitUntil("2027-01-13T20:00");
    expect(await phone.showing()).toEqual([BOTH[0]]);
    await silence(phone.core);
    expect(await phone.showing()).toEqual([]);
    await phone.waitUntil("2027-01-14T12:00");
    expect(await phone.delivered()).toEqual([BOTH[0]]);
  });

  test("switching this device off clears everything, and on brings it back", async () => {
    const phone = await withGame();
    await phone.waitUntil("2027-01-13T20:00");
    await phone.core.settings.change({ remindOnThisDevice: false });
    expect([await phone.pending(), await phone.showing()]).toEqual([[], []]);
    await phone.core.settings.change({ remindOnThisDevice: true });
    await phone.waitUntil("2027-01-14T00:00");
    expect(await phone.delivered()).toEqual(BOTH);
  });

  test("a game added inside its lead time gets only its nudge", async () => {
    const phone = await withGame("2027-01-08T11:00");
    await phone.waitUntil("2027-01-09T00:00");
    expect(await phone.delivered()).toEqual(["nudge:g 2027-01-08T12:30"]);
  });

  test("two notifications in the same minute both arrive", async () => {
    const phone = await withGame();
    await addTeam(phone.core, { id: "dinks" });
    await addGame(phone.core, WEDNESDAY, { id: "h", teamId: "dinks" });
    await phone.quit();
    await phone.waitUntil("2027-01-13T19:16");
    expect((await phone.showing()).sort()).toEqual([BOTH[0], "reminder:h 2027-01-13T19:15"]);
  });

  test("a game moved twice fires only at its last time", async () => {
    const phone = await withGame();
    await changeGame(phone.core, "g", { startAt: at("2027-01-12T20:00") });
    await phone.settle();
    await changeGame(phone.core, "g", { startAt: at("2027-01-15T18:00") });
    await phone.waitUntil("2027-02-01T00:00");
    expect(await phone.delivered()).toEqual(["reminder:g 2027-01-15T16:00", "nudge:g 2027-01-15T19:30"]);
  });

  test("a reminder already showing goes when the game is postponed, and stays when only a note is added", async () => {
    const phone = await withGame();
    await phone.waitUntil("2027-01-13T20:00");
    await changeGame(phone.core, "g", { notes: "Dark jerseys" });
    expect(await phone.showing()).toEqual([BOTH[0]]);
    await changeGame(phone.core, "g", { startAt: at("2027-01-20T21:15") });
    expect(await phone.showing()).toEqual([]);
    expect(await phone.pending()).toEqual(["reminder:g 2027-01-20T19:15", "nudge:g 2027-01-20T22:45"]);
  });

  test("a game moved from February to April keeps its lead", async () => {
    const phone = await withGame("2027-02-10T21:15");
    await changeGame(phone.core, "g", { startAt: at("2027-04-14T21:15") });
    await phone.waitUntil("2027-04-14T20:00");
    expect(await phone.delivered()).toEqual(["reminder:g 2027-04-14T19:15"]);
  });

  test.each([
    ["forward", "2027-03-13T23:45"],
    ["back", "2027-11-06T23:45"],
  ])("each fires once when the clocks go %s, however often the app is opened", async (_, start) => {
    const phone = await withGame(start, { durationMin: 120 });
    for (let minutes = -180; minutes < 300; minutes += 20) {
      await phone.quit();
      await phone.waitUntil(at(start) + minutes * 60_000);
      phone.notifee.swipeAway("nudge:g");
      await phone.open();
    }
    expect(phone.notifee.deliveries.map(({ id }) => id)).toEqual(["reminder:g", "nudge:g"]);
  });

  test("a game that arrives moved inside its lead time gets one notice at once", async () => {
    const { core, reminders, notifee } = await withGame();
    await addGame(core, "2027-01-20T21:15", { id: "later" });
    await changeGame(core, "g", { startAt: at("2027-01-08T11:00") });
    await reminders.announceMoves(["g", "later", "gone"]);
    await reminders.announceMoves(["g"]);
    expect(notifee.deliveries).toMatchObject([
      {
        title: "Moved: Night Owls vs Otters",
        body: "Now Fri, Jan 8 at 11:00 am",
        at: at("2027-01-08T10:00"),
      },
    ]);
    expect(notifee.showing()).toHaveLength(1);
  });
});
