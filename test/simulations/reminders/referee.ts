import { cached } from "@/lib/memo";
import type { Core } from "@/records";

import type { Phone } from "./phone";

// Nothing here comes from src/reminders or src/games: the expectation is worked out afresh from the stored records.

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const WINDOW = 48;

const formatterIn = cached(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      weekday: "short",
      month: "short",
      day: "numeric",
      hour: "numeric",
      minute: "2-digit",
    }),
);

function wallClock(instant: number, zone: string) {
  const [weekday, date, time] = formatterIn(zone).format(instant).split(", ");
  return { day: `${weekday}, ${date}`, time: `at ${time.replace(/\s/, " ").toLowerCase()}` };
}

/** Every notification that the records call for, at any time, by id. */
function calledFor({ records, settings }: Core) {
  const tables = records.store.getState();
  const { reminderLeadMin, logNudgeMin, remindOnThisDevice } = settings.store.getState();
  const all = new Map();
  for (const game of remindOnThisDevice ? tables.game.values() : []) {
    const team = tables.team.get(game.teamId);
    const out = tables.availability.get(game.id)?.value === "out";
    if (!team || team.archived || out || game.cancelled || tables.log.has(game.id)) continue;
    const remindAt = game.startAt - reminderLeadMin * MINUTE;
    const times = {
      reminder: remindAt,
      moved: remindAt,
      nudge: game.startAt + (game.durationMin + logNudgeMin) * MINUTE,
    };
    for (const [kind, dueAt] of Object.entries(times)) {
      const id = `${kind}:${game.id}`;
      all.set(id, { id, kind, dueAt, game, team, tables });
    }
  }
  return all;
}

function tellsTheTruth({ title, body }, { game, team, tables }) {
  const start = wallClock(game.startAt, game.zone);
  const thatDay = [...tables.game.values()]
    .filter(
      (other) =>
        other.teamId === team.id &&
        !other.cancelled &&
        other.startAt >= game.startAt - DAY &&
        other.startAt < game.startAt + DAY,
    )
    .filter((other) => other === game || wallClock(other.startAt, other.zone).day === start.day)
    .sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1));
  const number = thatDay.length > 1 ? `Game ${thatDay.indexOf(game) + 1}` : undefined;
  return (
    [team.name, game.opponent, start.day, start.time].every((fact) => `${title} ${body}`.includes(fact)) &&
    body.match(/Game \d+/)?.[0] === number &&
    body.match(/Rink \d+/)?.[0] === tables.venue.get(game.venueId)?.name
  );
}

/** Watches a phone, and counts what was missed, stale or doubled. */
export function refereeFor({ system, clock, notifee }: Phone) {
  const faults = { missed: 0, stale: 0, doubled: 0 };
  const details: string[] = [];
  const arrived = new Set<string>();
  /** Those that some pass found still in the future. No other may ever arrive. */
  const foreseen = new Set<string>();
  let wanted = new Map();
  let owed = [];
  let lastPassAt = 0;
  let moreThanFit = false;
  let announcing = [];
  /** No pass has run without a failed call since a change of zone or a force-stop. */
  let disturbed = false;

  const keyOf = ({ id, dueAt }) => `${id} due ${dueAt}`;
  const inexact = () => system === "android" && !notifee.exactAlarms;

  function fault(kind: keyof typeof faults, what: string) {
    faults[kind]++;
    details.push(`${kind} on ${system} at ${new Date(clock.now()).toISOString()}: ${what}`);
  }

  function collectMissed() {
    owed = owed.filter((one) => !arrived.has(keyOf(one)));
    for (const one of owed)
      if (one.by < clock.now()) fault("missed", `${one.id}, due ${new Date(one.dueAt).toISOString()}`);
    owed = owed.filter(({ by }) => by >= clock.now());
  }

  function isTimely(at: number, { dueAt }) {
    // iOS goes by the wall clock, and nothing of the app runs to correct it.
    if (system === "ios" && disturbed) return true;
    if (at >= dueAt) return at <= Math.max(dueAt, lastPassAt) + (system === "android" ? HOUR : 0) + MINUTE;
    const { zone } = clock.region();
    return system === "ios" && wallClock(at, zone).time === wallClock(dueAt, zone).time;
  }

  notifee.onDelivery = (delivery) => {
    collectMissed();
    const { id, at } = delivery;
    const expected = wanted.get(id);
    if (id === "last") {
      if (!moreThanFit) fault("stale", "the last notice, with nothing left to arm");
      owed = owed.filter((one) => one.id !== id);
    } else if (!expected || !tellsTheTruth(delivery, expected)) {
      fault("stale", `${id} said "${delivery.title}: ${delivery.body}"`);
    } else if (expected.kind === "moved") {
      if (!announcing.includes(id)) fault("doubled", id);
      announcing = announcing.filter((other) => other !== id);
    } else {
      if (!foreseen.has(keyOf(expected)) || !isTimely(at, expected))
        fault("stale", `${id} came at the wrong time`);
      if (arrived.has(keyOf(expected))) fault("doubled", id);
      arrived.add(keyOf(expected));
    }
  };

  return {
    faults,
    details,
    collectMissed,
    isDisturbed: () => disturbed,
    /** Permission has been withdrawn. */
    release() {
      collectMissed();
      owed = [];
    },
    /** The zone has changed on iOS, or the app was force-stopped on Android. */
    disturb() {
      this.release();
      disturbed = true;
    },
    /** A pass ran with calls failing to the end. It may still have rewritten a late notification. */
    passFailed: () => void (lastPassAt = clock.now()),
    /** Another device has just moved these games. */
    expectMoves(core: Core, gameIds: string[]) {
      wanted = calledFor(core);
      announcing = gameIds
        .map((gameId) => `moved:${gameId}`)
        .filter((id) => wanted.get(id)?.dueAt <= clock.now() && clock.now() < wanted.get(id).game.startAt)
        .filter(() => notifee.permission === "granted");
    },
    /** Something has happened after which a pass must have run to its end. Whether one did is not asked. */
    passWasDue(core: Core) {
      collectMissed();
      const now = (lastPassAt = clock.now());
      disturbed = false;
      wanted = calledFor(core);
      const ahead = [...wanted.values()]
        .filter(({ kind, dueAt }) => kind !== "moved" && dueAt > now)
        .sort((a, b) => a.dueAt - b.dueAt || (a.id < b.id ? -1 : 1));
      const soonest = ahead.slice(0, WINDOW);
      for (const one of ahead) foreseen.add(keyOf(one));
      moreThanFit = ahead.length > WINDOW;
      if (moreThanFit) soonest.push({ id: "last", dueAt: ahead[WINDOW].dueAt });

      // A late alarm is still owed, though a reminder only until its game starts. Rewriting it restarts the wait.
      const late = owed
        .filter(({ id, dueAt }) => dueAt <= now && wanted.get(id)?.dueAt === dueAt)
        .filter(({ id, kind }) => kind === "nudge" || now < wanted.get(id).game.startAt)
        .map((one) => ({ ...one, by: now + HOUR + MINUTE }));
      const coming = soonest.map((one) => ({ ...one, by: one.dueAt + (inexact() ? HOUR : 0) }));
      owed = notifee.permission === "granted" ? [...late, ...coming] : [];

      for (const id of announcing.splice(0)) fault("missed", id);
      for (const showing of notifee.showing()) {
        const expected = wanted.get(showing.id);
        if (!expected || !tellsTheTruth(showing, expected)) fault("stale", `${showing.id} was left showing`);
      }
    },
  };
}
