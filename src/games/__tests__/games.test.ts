import { HOUR, momentOf } from "@/lib/time";

import { testCore } from "../../../test/support/device";
import { addGame, addTeam } from "../../../test/support/records";
import {
  availabilityOf,
  changeGame,
  dayOf,
  deleteGame,
  endGameNow,
  endOf,
  knownOpponents,
  markViewed,
  numberInDay,
  setAvailability,
  statusOf,
  upcomingGames,
  waitingGames,
} from "..";
import { saveGame } from "../commands";
import { gameForm, gameFormOf } from "../form";
import { countdownTo } from "../wording";

async function withGame(fields = {}) {
  const player = await testCore();
  await addTeam(player.core);
  return { ...player, game: await addGame(player.core, "2027-01-13T21:15", fields) };
}

const logIt = (core, id) => core.records.commit((draft) => draft.put("log", { id, loggedAt: draft.now }));
const ids = (games) => games.map(({ id }) => id);

describe("status", () => {
  it("is changed until viewed, awaits a log from the end, and viewing edits nothing", async () => {
    const { core, clock, tables, game } = await withGame({ movedFrom: Date.UTC(2027, 0, 14) });
    expect(statusOf(tables(), game, clock.now())).toBe("changed");
    await markViewed(core, game);
    expect([endOf(game) - 1, endOf(game)].map((now) => statusOf(tables(), game, now))).toEqual([
      "scheduled",
      "awaitingLog",
    ]);
    expect(tables().game.get(game.id)).toBe(game);
  });

  it("puts cancelled before logged", async () => {
    const { core, clock, tables, game } = await withGame();
    await logIt(core, game.id);
    expect([game, { ...game, cancelled: true }].map((one) => statusOf(tables(), one, clock.now()))).toEqual([
      "logged",
      "cancelled",
    ]);
  });

  it("awaits a log as soon as the player says the game is over", async () => {
    const { core, clock, tables, game } = await withGame();
    clock.set(game.startAt + 40.5 * 60_000);
    const { result } = await endGameNow(core, game);
    expect([result.durationMin, statusOf(tables(), result, clock.now())]).toEqual([40, "awaitingLog"]);
  });
});

describe("lists", () => {
  it("keep a game upcoming until it ends, unless it is cancelled or its team is archived", async () => {
    const { core, tables, game } = await withGame();
    await addGame(core, "2027-01-20T21:15", { cancelled: true });
    expect(ids(upcomingGames(tables(), game.startAt + 1))).toEqual([game.id]);
    expect(upcomingGames(tables(), endOf(game))).toEqual([]);
    await addTeam(core, { archived: true });
    expect(upcomingGames(tables(), game.startAt)).toEqual([]);
  });

  it("leave Out and logged games off the waiting list, and set apart those over 14 days old", async () => {
    const { core, clock, tables } = await withGame();
    for (const [id, day] of Object.entries({
      old: "2026-12-24",
      recent: "2026-12-26",
      out: "2027-01-02",
      logged: "2027-01-03",
    })) {
      await addGame(core, `${day}T12:00`, { id });
    }
    await setAvailability(core, "out", "out");
    await logIt(core, "logged");
    const { recent, older } = waitingGames(tables(), clock.now());
    expect([ids(recent), ids(older)]).toEqual([["recent"], ["old"]]);
  });

  it("number a doubleheader by the date in the game's own zone", async () => {
    const { core, tables, game } = await withGame();
    expect([dayOf(game), numberInDay(tables(), game)]).toEqual(["2027-01-13", null]);
    const early = await addGame(core, "2027-01-13T18:00");
    expect([early, game].map((one) => numberInDay(tables(), one))).toEqual([1, 2]);
  });

  it("suggest each opponent of a sport once, and never TBD", async () => {
    const { core, tables } = await withGame();
    await addTeam(core, { id: "kicks", sportId: "soccer" });
    await addGame(core, "2027-01-14T20:00", { teamId: "kicks", opponent: "Rovers" });
    for (const [index, opponent] of ["the otters", "Otters 2", "TBD"].entries())
      await addGame(core, `2027-02-0${index + 1}T20:00`, { opponent });
    expect(knownOpponents(tables(), "ice-hockey")).toEqual(["Otters 2", "the otters"]);
  });
});

describe("availability", () => {
  it("lets an old tap give way to a newer choice, even a repeated one", async () => {
    const { core, clock, tables, game } = await withGame();
    await setAvailability(core, game.id, "in");
    const tappedAt = clock.now() + HOUR;
    clock.advance(2 * HOUR);
    await setAvailability(core, game.id, "in");
    await setAvailability(core, game.id, "out", tappedAt);
    expect(availabilityOf(tables(), game.id)).toBe("in");
  });

  it("goes with its game, is not set for one that has gone, and returns on undo", async () => {
    const { core, tables, game } = await withGame();
    await setAvailability(core, game.id, "out");
    const { undo } = await deleteGame(core, game.id);
    await setAvailability(core, game.id, "in");
    expect(tables().availability.size).toBe(0);
    await undo();
    expect(availabilityOf(tables(), game.id)).toBe("out");
  });
});

describe("editing by hand", () => {
  it("keeps the game's zone and what its import said", async () => {
    const { core, clock, game } = await withGame({ zone: "America/Chicago", sourceKey: "uid-1" });
    clock.travel("Europe/London");
    const { result } = await saveGame(core, { ...gameFormOf(game), time: 22 * 60 + 15 });
    expect(result).toMatchObject({
      zone: "America/Chicago",
      sourceKey: "uid-1",
      startAt: game.startAt + HOUR,
    });
  });

  it("needs an opponent, and a time unless the game is past", async () => {
    const { core, game } = await withGame();
    const timeless = { ...gameFormOf(game), time: null };
    expect(["2027-01-13", "2027-01-14"].map((today) => gameForm(today).safeParse(timeless).success)).toEqual([
      false,
      true,
    ]);
    await expect(changeGame(core, game.id, { opponent: " " })).rejects.toThrow("Who are you playing?");
  });
});

it.each([
  ["2026-12-20T10:00", "In 3 weeks"],
  ["2027-01-08T10:00", "In 5 days"],
  ["2027-01-12T23:59", "Tomorrow"],
  ["2027-01-13T18:15", "Tonight · in 3 h"],
  ["2027-01-13T21:00", "Tonight · in 15 min"],
  ["2027-01-13T21:15", "On now"],
])("at %s counts down with %s", async (now, expected) => {
  const { clock, game } = await withGame();
  clock.set(now);
  expect(countdownTo(game, momentOf(clock))).toBe(expected);
});
