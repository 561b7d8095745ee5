import { changeGame, statusOf } from "@/games";
import { fromIsoWallTime } from "@/lib/time";
import { putLog } from "@/logs";

import { addGame, addTeam } from "../../../test/support/records";
import { everything, owls, proposalOf, row } from "./support";

const at = (wallTime: string) => fromIsoWallTime(`2027-${wallTime}`, "America/New_York");
const SEASON = ["01-13 21:15 Otters", "01-20 21:15 Hawks", "01-27 21:15 Cats", "02-03 21:15 Bears"];

describe("matching on team, date and opponent", () => {
  it("sorts rows into added, changed, removed and unchanged", async () => {
    const { apply, review } = await owls();
    await apply(SEASON);
    expect(
      review(["01-13 21:15 the OTTERS", "01-20 22:30 Hawks", "02-03 21:15 Bears", "02-10 20:00 Elks"]),
    ).toEqual([
      "[ ] unchanged 01-13 21:15 Otters",
      "[x] changed 01-20 21:15 Hawks > 01-20 22:30 Hawks",
      "[ ] unchanged 02-03 21:15 Bears",
      "[x] added 02-10 20:00 Elks",
      "[ ] removed 01-27 21:15 Cats",
    ]);
  });

  it("leaves another team's games out of it", async () => {
    const { core, apply, review } = await owls();
    await addTeam(core, { id: "other", name: "Day Owls" });
    await apply(SEASON, { teamId: "other" });
    expect(review([SEASON[0]])).toEqual(["[x] added 01-13 21:15 Otters"]);
  });

  it("takes a new opponent at an unchanged start as a change", async () => {
    const { apply, review } = await owls();
    await apply(["03-03 19:00 TBD", "03-03 20:00 TBD", "03-10 19:00 Otters"]);
    expect(review(["03-03 19:00 Hawks", "03-03 20:00 TBD", "03-10 19:00 Otters 2"])).toEqual([
      "[x] changed 03-03 19:00 TBD > 03-03 19:00 Hawks",
      "[ ] unchanged 03-03 20:00 TBD",
      "[x] changed 03-10 19:00 Otters > 03-10 19:00 Otters 2",
    ]);
  });

  it("doesn't cancel a game because another at its start is off", async () => {
    const { apply, schedule } = await owls();
    await apply([SEASON[0]]);
    await apply([row("01-13 21:15 Hawks", { cancelled: true })]);
    expect(schedule().sort()).toEqual(["01-13 21:15 Hawks (off)", "01-13 21:15 Otters"]);
  });

  it("sees no moves when a schedule with no zone is read again on a trip", async () => {
    const { apply, review, clock, games } = await owls();
    await apply(SEASON);
    clock.travel("America/Los_Angeles");
    const onTrip = [...SEASON.slice(0, 3), "02-03 22:00 Bears"].map((line) =>
      row(line, { zone: "America/Los_Angeles" }),
    );
    expect(review(onTrip).filter((line) => !line.includes("unchanged"))).toHaveLength(1);
    await apply(onTrip);
    expect(games()[3]).toMatchObject({ startAt: at("02-03T22:00"), zone: "America/New_York" });
  });

  it("sees no change in the same instant written in another zone", async () => {
    const { apply, review } = await owls();
    await apply([SEASON[0]]);
    expect(review([row("01-14 02:15 Otters", { zone: "UTC" })])).toEqual([
      "[ ] unchanged 01-13 21:15 Otters",
    ]);
  });
});

describe("doubleheaders", () => {
  const TWO = ["05-02 10:00 Otters", "05-02 11:30 Otters"];

  it("pairs by the source's id first", async () => {
    const { apply, review } = await owls();
    await apply([row(TWO[0], { sourceKey: "a" }), row(TWO[1], { sourceKey: "b" })]);
    expect(review([row(TWO[1], { sourceKey: "b" }), row("05-02 13:00 Otters", { sourceKey: "a" })])).toEqual([
      "[ ] unchanged 05-02 11:30 Otters",
      "[x] changed 05-02 10:00 Otters > 05-02 13:00 Otters",
    ]);
  });

  it("pairs in time order when both sides have as many", async () => {
    const { apply, review } = await owls();
    await apply(TWO);
    expect(review(["05-02 13:00 Otters", "05-02 11:30 Otters"])).toEqual([
      "[x] changed 05-02 11:30 Otters > 05-02 13:00 Otters",
      "[x] changed 05-02 10:00 Otters > 05-02 11:30 Otters",
    ]);
  });

  it("otherwise pairs equal times, and flags the rest as paired by the nearest", async () => {
    const { apply, review, rows } = await owls();
    await apply(TWO);
    const three = ["05-02 08:00 Otters", "05-02 10:00 Otters", "05-02 12:00 Otters"];
    expect(review(three)).toEqual([
      "[x] added 05-02 08:00 Otters",
      "[ ] unchanged 05-02 10:00 Otters",
      "[ ] changed 05-02 11:30 Otters > 05-02 12:00 Otters",
    ]);
    expect(rows(three)[2].doubts[0].reason).toMatch(/nearest time/);
    expect(review(["05-02 11:00 Otters"])).toEqual([
      "[ ] changed 05-02 11:30 Otters > 05-02 11:00 Otters",
      "[ ] removed 05-02 10:00 Otters",
    ]);
  });

  it("keeps both when the first has lost its time to a final score", async () => {
    const { apply, review } = await owls();
    await apply(TWO);
    expect(review(["05-02 ? Otters", TWO[1]])).toEqual(TWO.map((line) => `[ ] unchanged ${line}`));
  });

  it("flags a game that is listed twice", async () => {
    const { review } = await owls();
    expect(review([TWO[0], TWO[0]])).toEqual([`[x] added ${TWO[0]}`, `[ ] added ${TWO[0]}`]);
  });
});

describe("a game on another date", () => {
  const MOVED = [SEASON[0], "01-22 19:00 Hawks", ...SEASON.slice(2)];

  it("is removed and added, linked by a question", async () => {
    const { apply, review, rows, games } = await owls();
    await apply(SEASON);
    expect(review(MOVED)).toEqual(
      expect.arrayContaining(["[x] added 01-22 19:00 Hawks", "[ ] removed 01-20 21:15 Hawks"]),
    );
    const linked = rows(MOVED).filter(({ move }) => move);
    expect(linked.map(({ kind, move }) => [kind, move.from.id, move.same])).toEqual([
      ["added", games()[1].id, null],
      ["removed", games()[1].id, null],
    ]);
  });

  it("stays the same game, with its notes, on Yes", async () => {
    const { core, apply, rows, games, tables, clock, schedule } = await owls();
    await apply(SEASON);
    const { id } = games()[1];
    await changeGame(core, id, { notes: "Dark jerseys" });
    await apply(MOVED, { sameGame: new Map([[rows(MOVED)[1].key, true]]) });
    expect(schedule()).toEqual(MOVED);
    expect(games()[1]).toMatchObject({ id, notes: "Dark jerseys", movedFrom: at("01-20T21:15") });
    expect(statusOf(tables(), games()[1], clock.now())).toBe("changed");
  });

  it("becomes a second game on No", async () => {
    const { apply, rows, schedule } = await owls();
    await apply(SEASON);
    await apply(MOVED, { sameGame: new Map([[rows(MOVED)[1].key, false]]), ...everything });
    expect(schedule().slice(1, 3)).toEqual(["01-20 21:15 Hawks (off)", "01-22 19:00 Hawks"]);
  });

  it("is found when the opening game goes to the end of the season", async () => {
    const { apply, rows, games } = await owls();
    await apply(SEASON);
    expect(rows([...SEASON.slice(1), "02-10 21:15 Otters"])[3].move.from).toBe(games()[0]);
  });

  it("is found by its id alone, but not by last year's game number", async () => {
    const { apply, rows, games } = await owls();
    await apply([row(SEASON[0], { sourceKey: "1" })]);
    expect(rows([row("02-10 21:15 Otters", { sourceKey: "1" })])[0].move.from).toBe(games()[0]);
    expect(rows([row("2028-01-12 21:15 Otters", { sourceKey: "1" })])).toMatchObject([
      { kind: "added", move: null },
    ]);
  });

  it("isn't suggested for the return games in a screenshot of a later month", async () => {
    const { apply, rows } = await owls();
    await apply(SEASON);
    expect(rows([SEASON[3], "02-10 21:15 Otters", "02-17 21:15 Hawks"]).filter(({ move }) => move)).toEqual(
      [],
    );
  });
});

describe("removed games", () => {
  it("come only from the same source: a shared game, calendar name or address", async () => {
    const { apply, review } = await owls();
    await apply(proposalOf(SEASON, { origin: "Winter league", sourceType: "ics" }));
    const cup = ["01-16 10:00 Elks", "01-23 10:00 Moose"];
    expect(review(cup)).toHaveLength(2);
    expect(review(proposalOf(cup, { origin: "Winter league" }))).toContain("[ ] removed 01-20 21:15 Hawks");
    expect(review(proposalOf([SEASON[0], ...cup], { sourceType: "image" }))).toContain(
      "[ ] removed 01-20 21:15 Hawks",
    );
  });

  it("are found through imports that each overlap only the next", async () => {
    const { apply, review } = await owls();
    await apply(SEASON.slice(0, 2));
    await apply(SEASON.slice(1));
    expect(review([SEASON[1], "01-30 10:00 Elks"])).toContain("[ ] removed 01-27 21:15 Cats");
  });

  it("are folded away outside the dates that the import covers", async () => {
    const { apply, review } = await owls();
    await apply(SEASON);
    expect(review(SEASON.slice(1, 3)).slice(2)).toEqual([
      "[ ] beyond 01-13 21:15 Otters",
      "[ ] beyond 02-03 21:15 Bears",
    ]);
  });

  it("are never logged or hand-added ones, even once a schedule has listed them", async () => {
    const { core, apply, review, games } = await owls();
    await addGame(core, "2027-01-27T21:15", { opponent: "Cats" });
    await apply(SEASON);
    await core.records.commit((draft) => putLog(draft, { id: games()[1].id, result: "W" }));
    expect(review([SEASON[0], SEASON[3]])).toHaveLength(2);
  });

  it("are cancelled only when ticked, and come back when the league lists them again", async () => {
    const { apply, review, schedule } = await owls();
    await apply(SEASON);
    const shorter = [SEASON[0], ...SEASON.slice(2)];
    await apply(shorter);
    expect(schedule()).toEqual(SEASON);
    await apply(shorter, everything);
    expect(schedule()[1]).toBe("01-20 21:15 Hawks (off)");
    expect(review(shorter)).toHaveLength(3);
    await apply(SEASON);
    expect(schedule()).toEqual(SEASON);
  });
});
