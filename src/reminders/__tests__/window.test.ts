import { changeGame } from "@/games";

import { at, player, SYSTEMS } from "../../../test/simulations/reminders/player";

test("52 weeks arm the soonest 48, and a last notice a day before the next is due", async () => {
  const phone = await player("ios");
  await phone.importWeekly(52);
  const pending = await phone.pending();
  expect(pending).toHaveLength(49);
  expect(pending[0]).toBe("reminder:week1 2027-01-13T19:15");
  expect(pending.slice(-2)).toEqual(["nudge:week24 2027-06-23T22:45", "last 2027-06-29T19:15"]);
});

test("24 weeks fit, and need no last notice", async () => {
  const phone = await player("ios");
  await phone.importWeekly(24);
  expect(await phone.pending()).toHaveLength(48);
});

test("on iOS, pressing the last notice arms the next 48", async () => {
  const phone = await player("ios");
  await phone.importWeekly(52);
  await phone.quit();
  await phone.waitUntil("2027-06-29T20:00");
  await phone.notifee.press("last");
  expect((await phone.pending())[0]).toBe("reminder:week25 2027-06-30T19:15");
  expect(await phone.pending()).toHaveLength(49);
});

test("on Android, deliveries top the window up, so all 104 come with the app never opened", async () => {
  const phone = await player("android");
  await phone.importWeekly(52);
  await phone.quit();
  await phone.waitUntil("2028-02-01T00:00");
  const ids = phone.notifee.deliveries.map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([104, 104]);
  expect(ids).not.toContain("last");
});

test.each(SYSTEMS)(
  "on %s, 20 re-imports of 52 games stay under the cap with the next game armed",
  async (system) => {
    const phone = await player(system);
    let most = 0;
    phone.notifee.fails = () => void (most = Math.max(most, phone.notifee.pending().length));
    for (let round = 0; round < 20; round++) {
      const prefix = `import${round % 3}-`;
      await phone.importWeekly(52, prefix);
      expect((await phone.pending())[0]).toBe(`reminder:${prefix}1 2027-01-13T19:15`);
    }
    expect(most).toBe(49);
  },
);

test("a pass after no change writes nothing, and a moved game at most five times", async () => {
  const { core, reminders, notifee, importWeekly, settle } = await player("android");
  await importWeekly(52);
  await settle();
  notifee.writes = 0;
  await reminders.reconcile();
  expect(notifee.writes).toBe(0);
  await changeGame(core, "week2", { startAt: at("2027-01-21T20:00") });
  await settle();
  expect(notifee.writes).toBe(2);
  await changeGame(core, "week1", { startAt: at("2028-03-01T20:00") });
  await settle();
  expect(notifee.writes).toBe(2 + 5);
});
