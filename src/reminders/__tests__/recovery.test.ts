import { changeGame } from "@/games";
import { momentOf } from "@/lib/time";

import { at, player, SYSTEMS } from "../../../test/simulations/reminders/player";
import { notificationsIfIn } from "../plan";

const BOTH = ["reminder:week1 2027-01-13T19:15", "nudge:week1 2027-01-13T22:45"];
const THURSDAY = "2027-01-14T12:00";

async function withGame(system, device = {}) {
  const phone = await player(system);
  Object.assign(phone.notifee, device);
  await phone.importWeekly(1);
  await phone.settle();
  return phone;
}

describe.each(SYSTEMS)("permission on %s", (system) => {
  test("nothing is scheduled until it is granted, and having asked outlasts a restart", async () => {
    const phone = await withGame(system, { permission: "unasked" });
    expect([phone.notifee.writes, phone.reminders.asking.getState()]).toEqual([0, "unasked"]);
    expect(await phone.reminders.askPermission()).toBe(true);
    expect(await phone.pending()).toEqual(BOTH);
    await phone.quit();
    expect((await phone.open()).reminders.asking.getState()).toBe("asked");
  });

  test("a game moved while it is denied does not fire at its old time once it is back", async () => {
    const phone = await withGame(system);
    phone.notifee.permission = "denied";
    await changeGame(phone.core, "week1", { startAt: at("2027-01-20T21:15") });
    await phone.quit();
    phone.notifee.permission = "granted";
    await phone.waitUntil(THURSDAY);
    expect(await phone.delivered()).toEqual([]);
    await phone.open();
    expect(await phone.pending()).toHaveLength(2);
  });

  test("a test reminder shows at once, or says what is in the way", async () => {
    const { reminders, notifee, showing } = await withGame(system);
    await reminders.sendTest();
    expect(await showing()).toEqual(["test 2027-01-08T10:00"]);
    notifee.permission = "denied";
    await expect(reminders.sendTest()).rejects.toThrow("system settings");
  });
});

describe("Android", () => {
  test("a launch re-arms what a force-stop cleared", async () => {
    const phone = await withGame("android");
    await phone.forceStop();
    await phone.open();
    await phone.waitUntil(THURSDAY);
    expect(await phone.delivered()).toEqual(BOTH);
  });

  test("without exact alarms a reminder comes late, and a pass meanwhile leaves it be", async () => {
    const phone = await withGame("android", { exactAlarms: false });
    await phone.quit();
    await phone.waitUntil("2027-01-13T19:30");
    phone.notifee.exactAlarms = true;
    await phone.open();
    await phone.waitUntil(THURSDAY);
    expect(await phone.delivered()).toEqual(["reminder:week1 2027-01-13T19:55", BOTH[1]]);
  });

  test("a late reminder is dropped once its game has started", async () => {
    const phone = await withGame("android", { exactAlarms: false });
    await phone.core.settings.change({ reminderLeadMin: 15 });
    await phone.waitUntil("2027-01-13T21:20");
    await phone.open();
    expect(await phone.pending()).toEqual([BOTH[1]]);
  });

  test("a blocked channel is reported, and unblocking it needs no pass", async () => {
    const phone = await withGame("android", { blockedChannels: new Set(["nudges"]) });
    expect(phone.reminders.health.getState().access.blocked).toEqual(["nudges"]);
    expect(await phone.pending()).toEqual(BOTH);
  });
});

describe("iOS", () => {
  test("a pass in another zone puts everything back on its instant, and names the game's zone", async () => {
    const phone = await withGame("ios");
    phone.clock.travel("America/Los_Angeles");
    await phone.open();
    await phone.waitUntil(THURSDAY);
    expect(await phone.delivered()).toEqual(BOTH);
    expect(phone.notifee.deliveries[0].body).toBe("Wed, Jan 13 at 9:15 pm EST");
  });

  test("a reminder that came early after a flight east does not come again", async () => {
    const phone = await withGame("ios");
    await phone.quit();
    phone.clock.travel("Europe/London");
    await phone.waitUntil(at("2027-01-13T15:00"));
    await phone.open();
    await phone.waitUntil(THURSDAY);
    expect(await phone.delivered()).toEqual(["reminder:week1 2027-01-13T14:15", BOTH[1]]);
  });

  test("a reminder held up by a flight west comes as soon as the app is opened", async () => {
    const phone = await withGame("ios");
    phone.clock.travel("America/Los_Angeles");
    await phone.waitUntil(at("2027-01-13T20:00"));
    await phone.open();
    await phone.waitUntil(THURSDAY);
    expect(await phone.delivered()).toEqual(["reminder:week1 2027-01-13T20:00", BOTH[1]]);
  });

  test("what the widget puts back reads the same, and a pass goes by the device's list", async () => {
    const { core, clock, notifee, reminders, pending } = await withGame("ios");
    const armed = notifee.pending();
    const tables = core.records.store.getState();
    const situation = { tables, settings: core.settings.store.getState(), moment: momentOf(clock) };
    const removeAll = () => armed.forEach(({ id }) => notifee.removeNatively(id));

    removeAll();
    await reminders.reconcile();
    expect(notifee.pending()).toEqual(armed);

    removeAll();
    notificationsIfIn(tables.game.get("week1"), situation).forEach(notifee.addNatively);
    expect(notifee.pending()).toEqual(armed);
    await changeGame(core, "week1", { cancelled: true });
    expect(await pending()).toEqual([]);
  });
});

describe("failing calls", () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] }));
  afterEach(() => jest.useRealTimers());

  test("one that keeps failing holds up no other, is reported, and is tried until it works", async () => {
    const phone = await withGame("android", { fails: (_, given) => given?.id === "reminder:week1" });
    expect(await phone.pending()).toEqual([BOTH[1]]);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(phone.reminders.health.getState().failing).toBe(true);
    phone.notifee.fails = () => false;
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await phone.pending()).toEqual(BOTH);
    expect(phone.reminders.health.getState().failing).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});
