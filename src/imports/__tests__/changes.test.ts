import { changeGame, endGameNow, setAvailability } from "@/games";
import { fromIsoWallTime } from "@/lib/time";
import { putLog } from "@/logs";
import { saveVenue, venueOf } from "@/venues";

import { addGame, addTeam } from "../../../test/support/records";
import { cautionsOf } from "../cautions";
import { everything, owls, row } from "./support";

const at = (wallTime: string) => fromIsoWallTime(`2027-${wallTime}`, "America/New_York");
const GAME = "01-13 21:15 Otters";

describe("doubtful rows", () => {
  it("start unticked, and can be ticked as they are when complete", async () => {
    const { apply, schedule } = await owls();
    const doubtful = [row(GAME, { doubts: [{ about: "time", reason: "Is 9:15 in the evening?" }] })];
    await apply(doubtful);
    expect(schedule()).toEqual([]);
    await apply(doubtful, everything);
    expect(schedule()).toEqual([GAME]);
  });

  it.each([
    ["? 21:15 Otters", { day: "2027-01-13" }],
    ["01-13 21:15 ?", { opponent: "Otters" }],
    ["01-13 ? Otters", { time: 21 * 60 + 15 }],
    ["1027-01-13 21:15 Otters", { day: "2027-01-13" }],
    [`01-13 21:15 ${"x".repeat(121)}`, { opponent: "Otters" }],
  ])("can't be saved until they are edited: %s", async (line, edit) => {
    const { apply, rows, schedule } = await owls();
    await apply([line], everything);
    expect(schedule()).toEqual([]);
    await apply([line], { edits: new Map([[rows([line])[0].key, edit]]) });
    expect(schedule()).toEqual([GAME]);
  });

  it("include a time that the clocks skip", async () => {
    const { rows } = await owls();
    expect(rows(["03-14 02:30 Otters"])).toMatchObject([
      { ticked: false, tickable: true, doubts: [{ about: "time" }] },
    ]);
  });

  it("don't include past games with no time, which keep their order within the day", async () => {
    const { apply, schedule } = await owls();
    const day = [
      "2026-06-07 ? Zebras",
      "2026-06-07 ? Otters",
      "2026-06-07 ? Otters",
      "2026-06-07 09:00 Hawks",
      "2026-06-07 ? Ants",
    ];
    await apply(day);
    expect(schedule()).toEqual(day);
  });
});

describe("what a re-import leaves alone", () => {
  it("never overwrites a known value with a blank or a TBD", async () => {
    const { apply, review } = await owls();
    await apply([row(GAME, { venue: "Rink 2", durationMin: 75 })]);
    for (const line of [GAME, "01-13 ? Otters", "01-13 21:15 ?", "01-13 21:15 TBD"])
      expect(review([line])).toEqual([`[ ] unchanged ${GAME}`]);
  });

  it("never touches notes, availability, logs or highlights", async () => {
    const { core, apply, review, games, tables } = await owls();
    await apply([GAME]);
    const [{ id }] = games();
    await changeGame(core, id, { notes: "Bring pucks" });
    await setAvailability(core, id, "in");
    await core.records.commit((draft) => {
      putLog(draft, { id, ourScore: 5, theirScore: 3 });
      draft.put("highlight", { id: "h", gameId: id, text: "Top corner", createdAt: draft.now });
    });
    const { availability, log, highlight } = tables();
    expect(review(["01-13 22:30 Otters"])).toEqual([`[ ] changed ${GAME} > 01-13 22:30 Otters`]);
    await apply(["01-13 22:30 Otters"], everything);
    expect(games()).toMatchObject([{ id, notes: "Bring pucks", startAt: at("01-13T22:30") }]);
    expect(tables()).toMatchObject({ availability, log, highlight });
  });

  it.each([
    { startAt: at("01-13T21:30") },
    { startAt: at("01-15T19:00") },
    { opponent: "Sea Otters", startAt: at("01-13T20:00") },
    { cancelled: true },
  ])("starts a difference made by hand unticked: %o", async (edit) => {
    const { core, apply, rows, games, schedule } = await owls();
    await apply([GAME]);
    await changeGame(core, games()[0].id, edit);
    await apply([GAME]);
    expect(rows([GAME])).toMatchObject([{ kind: "changed", held: "byHand", ticked: false }]);
    await apply([GAME], everything);
    expect(schedule()).toEqual([GAME]);
  });

  it("takes the league's new time and keeps the player's own venue", async () => {
    const { core, apply, games } = await owls();
    await apply([row(GAME, { venue: "Rink 2" })]);
    await saveVenue(core, { id: "mine", name: "Riverside" });
    await changeGame(core, games()[0].id, { venueId: "mine" });
    await apply([row("01-13 22:30 Otters", { venue: "Rink 2" })]);
    expect(games()).toMatchObject([{ startAt: at("01-13T22:30"), venueId: "mine" }]);
  });

  it("treats an edit made in the review as the player's own next time", async () => {
    const { apply, rows, schedule } = await owls();
    const misread = ["01-18 21:15 0tters"];
    await apply(misread, {
      edits: new Map([[rows(misread)[0].key, { day: "2027-01-13", opponent: "Otters" }]]),
    });
    expect(rows(misread)).toMatchObject([{ held: "byHand", ticked: false }]);
    expect(schedule()).toEqual([GAME]);
  });

  it("follows the league again once it has caught up with the player", async () => {
    const { core, apply, review, games } = await owls();
    await apply([GAME]);
    await changeGame(core, games()[0].id, { startAt: at("01-13T21:30") });
    await apply(["01-13 21:30 Otters"]);
    expect(review(["01-13 22:00 Otters"])).toEqual(["[x] changed 01-13 21:30 Otters > 01-13 22:00 Otters"]);
  });

  it("doesn't mistake a change that was left unticked for the player's own", async () => {
    const { apply, rows } = await owls();
    await apply([GAME]);
    await apply(["01-13 22:30 Otters"], { choose: () => false });
    expect(rows(["01-13 22:30 Otters"])).toMatchObject([{ held: null, ticked: true }]);
  });

  it("fills a hand-added game's blanks and asks about the rest", async () => {
    const { core, apply, games, tables, rows } = await owls();
    await addGame(core, "2027-01-13T21:00");
    const listed = [row(GAME, { venue: "Rink 2" })];
    await apply(listed);
    expect(games()).toMatchObject([{ startAt: at("01-13T21:00") }]);
    expect(venueOf(tables(), games()[0]).name).toBe("Rink 2");
    expect(rows(listed)).toMatchObject([{ fields: ["startAt"], ticked: false }]);
  });

  it("says nothing of a venue that was renamed or a game that ended early", async () => {
    const { core, clock, apply, review, games, tables } = await owls();
    const listed = [row(GAME, { venue: "Rink 2", durationMin: 75 })];
    await apply(listed);
    await saveVenue(core, { ...venueOf(tables(), games()[0]), name: "Riverside, Rink 2" });
    clock.set("2027-01-13T22:00");
    await endGameNow(core, games()[0]);
    expect(review(listed)).toEqual([`[ ] unchanged ${GAME}`]);
  });
});

describe("cautions", () => {
  it("mark a clash with any team's game, and a game outside the season, and leave both ticked", async () => {
    const { core, clock, team, tables, rows } = await owls();
    await addTeam(core, { id: "dinks", name: "Dink Dynasty" });
    const other = await addGame(core, "2027-01-13T20:30", { teamId: "dinks" });
    await addGame(core, "2027-01-20T20:15", { teamId: "dinks" });
    await addGame(core, "2027-01-27T21:15", { teamId: "dinks", cancelled: true });
    await core.records.commit((draft) =>
      draft.put("season", {
        id: "s",
        teamId: "owls",
        name: "Winter",
        startDate: "2027-01-01",
        endDate: "2027-01-31",
      }),
    );
    const listed = rows([GAME, "01-20 21:15 Hawks", "01-27 21:15 Cats", "02-03 21:15 Bears"]);
    const cautions = cautionsOf(tables(), team, listed, clock.now());
    expect(listed.map(({ key }) => cautions.get(key))).toEqual([
      { clash: other, outsideSeason: false },
      undefined,
      undefined,
      { clash: null, outsideSeason: true },
    ]);
    expect(listed.every(({ ticked }) => ticked)).toBe(true);
  });
});
