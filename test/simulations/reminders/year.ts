import { withGlobal } from "@sinonjs/fake-timers";

import { DAY, HOUR, MINUTE } from "@/lib/time";

import { seededRandom } from "../../../dev/sample/random";
import type { Simulation } from "../runner";
import { editsFor, weighted } from "./edits";
import { reminderPhone } from "./phone";
import { refereeFor } from "./referee";

const ZONES = [
  "America/New_York",
  "America/Los_Angeles",
  "Europe/London",
  "Asia/Kolkata",
  "Australia/Sydney",
];
/** Enough failed calls in a row to outlast the tries that a pass makes at once. */
const LONGEST_OUTAGE = 12;
const RETRIES_TAKE_MS = 20_000;

/** One player's random year on one phone. Odd seeds are iPhones. */
export const reminderYear: Simulation = async (seed) => {
  const random = seededRandom(seed);
  const phone = await reminderPhone(seed % 2 ? "ios" : "android");
  const { clock, notifee } = phone;
  const isAndroid = phone.system === "android";
  const referee = refereeFor(phone);
  const edits = editsFor(random);
  const timers = withGlobal(globalThis).install({ toFake: ["setTimeout", "clearTimeout"] });
  const activity = { edits: 0, "failed calls": 0, restarts: 0, "force-stops": 0, trips: 0, deliveries: 0 };

  let outage = { calls: 0, chance: 0 };
  notifee.lateness = () => random.int(0, 60) * MINUTE;
  notifee.exactAlarms = random.chance(0.5);
  notifee.fails = () =>
    outage.calls > 0 && random.chance(outage.chance) && outage.calls-- > 0 && ++activity["failed calls"] > 0;

  /** Does something that must lead to a pass, at times with notifier calls failing, and lets the retries run. */
  async function expectingPass(act: () => Promise<unknown>) {
    if (random.chance(0.15))
      outage = { calls: random.int(1, LONGEST_OUTAGE), chance: random.pick([0.05, 0.3, 1]) };
    const result = await act();
    await phone.settle();
    if (timers.countTimers() > 0) await timers.tickAsync(RETRIES_TAKE_MS);
    outage.calls = 0;
    referee.passWasDue((await phone.running()).core);
    return result;
  }

  async function visit() {
    const { core, reminders } = await expectingPass(phone.open);
    for (let count = random.int(0, 4); count > 0; count--, activity.edits++) {
      const done = await expectingPass(() => edits.any(core));
      if (done && random.chance(0.15)) await expectingPass(done.undo);
    }
    if (!random.chance(0.15)) return;
    await expectingPass(async () => {
      const moved = await edits.pullMove(core);
      referee.expectMoves(core, moved);
      await reminders.announceMoves(moved);
    });
  }

  async function pressSomething() {
    const shown = random.pick(notifee.showing());
    const button = shown && random.pick([undefined, ...shown.buttons])?.toLowerCase();
    if (shown) await expectingPass(() => notifee.press(shown.id, button));
  }

  async function forceStop() {
    activity["force-stops"]++;
    await phone.forceStop();
    if (isAndroid) referee.disturb();
  }

  /** The player opens the app in each zone before flying on. See "Limits" in docs/reminders.md. */
  async function travel() {
    if (referee.isDisturbed()) await visit();
    activity.trips++;
    if (!isAndroid) referee.disturb();
    clock.travel(random.pick(ZONES.filter((zone) => zone !== clock.region().zone)));
  }

  /** A visit in which calls never stop failing, which leaves the repair to the next one. */
  async function failThroughout() {
    if (!referee.isDisturbed()) return;
    outage = { calls: Infinity, chance: 0.1 };
    await phone.open();
    await phone.quit();
    outage.calls = 0;
    referee.passFailed();
  }

  async function deny() {
    referee.release();
    notifee.permission = "denied";
    if (isAndroid) await phone.quit();
  }

  /** Android ends the process and clears its alarms when this is withdrawn. */
  async function toggleExactAlarms() {
    notifee.exactAlarms = !notifee.exactAlarms;
    if (isAndroid && !notifee.exactAlarms) await forceStop();
  }

  const happenings = [
    [20, visit],
    [5, pressSomething],
    [4, () => notifee.showing().forEach(({ id }) => notifee.swipeAway(id))],
    [3, () => phone.quit().then(() => activity.restarts++)],
    [1, forceStop],
    [2, travel],
    [2, failThroughout],
    [1, deny],
    [6, () => (notifee.permission = "granted")],
    [1, toggleExactAlarms],
  ];

  /** Often close to the next notification, and now and then long enough away for the window to run out. */
  function nextMoment() {
    const now = clock.now();
    const nextDue = notifee.pending().find(({ at }) => at > now)?.at ?? now;
    const moment = weighted(random, [
      [30, nextDue + random.int(-90, 90) * MINUTE],
      [15, now + random.int(1, 6 * HOUR)],
      [25, now + random.int(1, 10 * DAY)],
      [1, now + random.int(60, 200) * DAY],
    ]);
    return Math.ceil(Math.max(moment, now) / MINUTE) * MINUTE + 10_000;
  }

  async function waitUntil(moment: number) {
    // Each delivery wakes the app on Android, which must top the window up.
    for (let at; isAndroid && (at = notifee.nextAlarmAt()) <= moment;) {
      const before = notifee.deliveries.length;
      await phone.waitUntil(at);
      if (notifee.deliveries.length > before) referee.passWasDue((await phone.running()).core);
    }
    await phone.waitUntil(moment);
  }

  try {
    const end = clock.now() + 365 * DAY;
    await expectingPass(async () => edits.addSeason((await phone.open()).core));
    while (clock.now() < end) {
      await waitUntil(nextMoment());
      await weighted(random, happenings)();
    }
    referee.collectMissed();
  } finally {
    await phone.quit();
    timers.uninstall();
    phone.device.database.close();
  }
  activity.deliveries = notifee.deliveries.length;
  return { activity, faults: referee.faults, details: referee.details };
};
