import { availabilityOf, changeGame, deleteGame, setAvailability } from "@/games";
import { DAY, MINUTE, momentOf } from "@/lib/time";
import { openCore } from "@/records";
import { planNotifications } from "@/reminders";

import { fakeGlanceStore } from "../../../test/fakes/glance";
import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import { choiceFor, createGlance } from "..";

async function withGame() {
  const { core, clock, tables, device } = await testCore();
  await addTeam(core);
  await addGame(core, "2027-01-13T21:15", { id: "a" });
  const store = fakeGlanceStore();
  const glance = createGlance(core, { glanceStore: store });
  const published = () => glance.reconcile().then(store.snapshot);
  await published();
  function tap(value: "in" | "out") {
    clock.advance(1000);
    store.inbox = [choiceFor(store.snapshot().games[0], value, clock.now())];
  }
  const answer = () => availabilityOf(tables(), "a");
  return { core, clock, tables, device, store, glance, published, tap, answer };
}

describe("the snapshot", () => {
  test("has the next game in finished words", async () => {
    const { core, published } = await withGame();
    await core.records.commit((draft) => draft.put("venue", { id: "rink", name: "Rink 2" }));
    await changeGame(core, "a", { venueId: "rink" });
    expect((await published()).games).toMatchObject([
      {
        link: "laceup://games/a",
        us: { name: "Night Owls", initials: "NO" },
        versus: "vs Otters",
        day: "Wed, Jan 13",
        time: "9:15 pm",
        venue: "Rink 2",
        availability: "unknown",
        captions: { out: "Out · Wed, Jan 13, 9:15 pm" },
        answers: { in: "You're in for Night Owls versus Otters on Wednesday, January 13 at 9:15 pm." },
      },
    ]);
  });

  test("reads the same from now until the game ends, and then moves on", async () => {
    const { core, clock, store, published } = await withGame();
    await addGame(core, "2027-01-20T21:15", { id: "b" });
    const [first] = store.snapshot().games;
    clock.set("2027-01-13T22:14");
    expect((await published()).games[0]).toEqual({ ...first, notifications: first.notifications.slice(1) });
    clock.advance(MINUTE);
    expect((await published()).games).toMatchObject([{ id: "b" }]);
    expect(choiceFor(first, "out", clock.now())).toBeNull();
  });

  test("names the game's zone after the player travels", async () => {
    const { clock, published } = await withGame();
    clock.travel("America/Chicago");
    expect((await published()).games[0].time).toBe("9:15 pm EST");
  });

  test("keeps, for a game marked Out, the very notifications that In would plan", async () => {
    const { core, clock, tables, published } = await withGame();
    const plan = planNotifications({
      tables: tables(),
      settings: core.settings.store.getState(),
      moment: momentOf(clock),
    });
    await setAvailability(core, "a", "out");
    const [game] = (await published()).games;
    expect(plan.upcoming).toMatchObject(game.notifications);
    expect(game.notificationIds).toEqual(["reminder:a", "nudge:a", "moved:a"]);
    await core.settings.change({ remindOnThisDevice: false });
    expect((await published()).games[0].notifications).toEqual([]);
  });

  test("says that there are no games only when none lies beyond it", async () => {
    const { core, clock, published } = await withGame();
    await changeGame(core, "a", { cancelled: true });
    expect(await published()).toMatchObject({ games: [], empty: { title: "No games coming up" } });
    for (let day = 1; day <= 25; day++)
      await addGame(core, "2027-02-01T20:00", { startAt: clock.now() + day * DAY });
    const { games, empty } = await published();
    expect([games.length, empty.detail]).toEqual([24, "Open Laceup to see your next game."]);
  });

  test("follows the records and settings by itself", async () => {
    const { core, store, glance } = await withGame();
    const settled = () => new Promise((resolve) => setTimeout(resolve));
    glance.watch();
    await changeGame(core, "a", { opponent: "Hawks" }).then(settled);
    expect(store.snapshot().games[0].versus).toBe("vs Hawks");
    await core.settings.change({ reminderLeadMin: 30 }).then(settled);
    const [{ notifications, endAt }] = store.snapshot().games;
    expect(notifications[0].fireAt).toBe(endAt - 90 * MINUTE);
  });

  test("is written only when it changes, even across a restart", async () => {
    const { core, clock, device, store, published } = await withGame();
    await changeGame(core, "a", { notes: "Dark jerseys" });
    clock.advance(DAY);
    await published();
    await createGlance(await openCore(device), { glanceStore: store }).reconcile();
    expect(store.writes).toBe(1);
  });

  test("is written by the next pass after a failure", async () => {
    const { core, store, published } = await withGame();
    jest.spyOn(store, "writeSnapshot").mockRejectedValueOnce(new Error("Disk full"));
    await setAvailability(core, "a", "in");
    expect((await published()).games[0].availability).toBe("unknown");
    expect((await published()).games[0].availability).toBe("in");
  });
});

describe("a choice in the inbox", () => {
  test("is saved with the time of its tap, and marked as applied", async () => {
    const { clock, tables, published, tap } = await withGame();
    tap("out");
    const tappedAt = clock.now();
    clock.advance(DAY);
    expect(await published()).toMatchObject({ games: [{ availability: "out" }], applied: [tappedAt] });
    expect(tables().availability.get("a")).toMatchObject({ value: "out", updatedAt: tappedAt });
  });

  test("stays with its own game when another has become the next", async () => {
    const { core, published, tap } = await withGame();
    tap("out");
    await addGame(core, "2027-01-09T10:00");
    expect((await published()).games.map(({ availability }) => availability)).toEqual(["unknown", "out"]);
  });

  test("gives way to a newer one", async () => {
    const { core, clock, published, tap, answer } = await withGame();
    tap("out");
    clock.advance(MINUTE);
    await setAvailability(core, "a", "in");
    expect((await published()).applied).toHaveLength(1);
    expect(answer()).toBe("in");
  });

  test("beats the answer that the player saw, even one from a faster clock", async () => {
    const { core, clock, published, tap, answer } = await withGame();
    await setAvailability(core, "a", "in", clock.now() + DAY);
    await published();
    tap("out");
    await published();
    expect(answer()).toBe("out");
  });

  test("is not applied again to a game that was deleted and imported afresh", async () => {
    const { core, store, published, tap, answer } = await withGame();
    tap("out");
    await published();
    await deleteGame(core, "a");
    await addGame(core, "2027-01-13T21:15", { id: "a" });
    await createGlance(core, { glanceStore: store }).reconcile();
    expect(answer()).toBe("unknown");
  });

  test("is dropped when its game has gone", async () => {
    const { core, tables, published, tap } = await withGame();
    tap("out");
    await deleteGame(core, "a");
    expect((await published()).applied).toHaveLength(1);
    expect(tables().availability.size).toBe(0);
  });

  test("waits when it can't be saved", async () => {
    const { device, published, tap, answer } = await withGame();
    tap("out");
    jest.spyOn(device.database, "runAsync").mockRejectedValueOnce(new Error("Disk full"));
    expect((await published()).applied).toEqual([]);
    await published();
    expect(answer()).toBe("out");
  });
});
