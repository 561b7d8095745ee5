import fc from "fast-check";

import { changeGame, deleteGame } from "@/games";
import { DAY } from "@/lib/time";
import { deleteTeam } from "@/teams";
import { saveVenue, venueOf } from "@/venues";

import { listedNameOf } from "../sources";
import { everything, exchange, owls, proposalOf, row } from "./support";

const SEASON = ["01-13 21:15 Otters", "01-20 19:00 Hawks", "01-20 20:15 Hawks"];

describe("applying", () => {
  it("gives the team's venue and length to rows that name none", async () => {
    const { core, apply, games, tables, review } = await owls({ defaultVenueId: "home", gameLengthMin: 75 });
    await saveVenue(core, { id: "home", name: "Riverside" });
    await apply([
      SEASON[0],
      row(SEASON[1], { venue: "Rink 2", durationMin: 50 }),
      row(SEASON[2], { venue: "RIVERSIDE", durationMin: 0 }),
    ]);
    expect(games().map((game) => [venueOf(tables(), game).name, game.durationMin])).toEqual([
      ["Riverside", 75],
      ["Rink 2", 50],
      ["Riverside", 75],
    ]);
    expect(review([row(SEASON[0], { venue: "Rink 3" })])[0]).toMatch(/^\[x\] changed/);
  });

  it("keeps a calendar's street address apart from the venue's name", async () => {
    const { apply, review, tables } = await owls();
    await apply([
      row(SEASON[0], { venue: "Riverside, Rink 2, 400 River Road, Boston" }),
      row(SEASON[1], { venue: "Iceplex, 2 North" }),
    ]);
    expect([...tables().venue.values()]).toMatchObject([
      { name: "Riverside, Rink 2", address: "400 River Road, Boston" },
      { name: "Iceplex, 2 North", address: null },
    ]);
    expect(review([row(SEASON[0], { venue: "Riverside, Rink 2" })])[0]).toMatch("unchanged");
  });

  it("saves everything or nothing", async () => {
    const { apply, tables, device } = await owls();
    const before = tables();
    const write = jest.spyOn(device.database, "runAsync").mockRejectedValueOnce(new Error("Disk full"));
    const listed = SEASON.map((line) => row(line, { venue: "Rink 2" }));
    await expect(apply(listed)).rejects.toThrow("Disk full");
    expect(tables()).toBe(before);
    await apply(listed);
    expect(write).toHaveBeenCalledTimes(2);
  });

  it("can be undone, and done again", async () => {
    const { apply, schedule, tables } = await owls();
    await apply(SEASON);
    const update = ["01-13 22:30 Otters", SEASON[1], row("01-27 21:15 Cats", { venue: "Rink 2" })];
    const { result, undo } = await apply(update, everything);
    expect(result).toEqual({ added: 1, changed: 1, removed: 1 });
    const updated = schedule();
    await undo();
    expect(schedule()).toEqual(SEASON);
    expect([tables().venue.size, tables().importBatch.size]).toEqual([0, 1]);
    await apply(update, everything);
    expect(schedule()).toEqual(updated);
  });

  it("adds each game once on a double tap", async () => {
    const { apply, schedule } = await owls();
    await Promise.all([apply(SEASON), apply(SEASON)]);
    expect(schedule()).toEqual(SEASON);
  });

  it("refuses when the team has gone", async () => {
    const { core, apply } = await owls();
    await deleteTeam(core, "owls");
    await expect(apply(SEASON)).rejects.toThrow("That team has been deleted");
  });

  it("remembers what the league calls the team", async () => {
    const { apply, tables, clock } = await owls();
    expect(listedNameOf(tables(), "owls")).toBeNull();
    await apply(proposalOf(SEASON, { listedAs: "#4 Owls" }));
    await apply(["02-03 21:15 Bears"]);
    expect(listedNameOf(tables(), "owls")).toBe("#4 Owls");
    clock.advance(DAY);
    await apply(proposalOf(SEASON, { listedAs: "N. Owls" }));
    expect(listedNameOf(tables(), "owls")).toBe("N. Owls");
  });

  it("doesn't overwrite a moved game when a new one takes its old place", async () => {
    const { apply, rows, schedule } = await owls();
    await apply(SEASON);
    const moved = [...SEASON.slice(1), "01-27 21:15 Otters"];
    await apply(moved, { sameGame: new Map([[rows(moved)[2].key, true]]) });
    await apply([SEASON[0], ...moved]);
    expect(schedule()).toEqual([SEASON[0], ...moved]);
  });
});

describe("a row whose date the player filled in", () => {
  const smudged = row("? 21:15 Elks", { doubts: [{ about: "date", reason: "The date couldn't be read." }] });
  const PICTURE = [SEASON[0], smudged, SEASON[1]];
  const dating = (rows) => ({ edits: new Map([[rows(PICTURE)[1].key, { day: "2027-01-16" }]]) });

  it("is neither flagged nor removed when the same picture is imported again", async () => {
    const { apply, rows, review, tables } = await owls();
    await apply(PICTURE, dating(rows));
    expect(review(PICTURE)).toEqual(
      [SEASON[0], "01-16 21:15 Elks", SEASON[1]].map((line) => `[ ] unchanged ${line}`),
    );
    const before = tables();
    await apply(PICTURE);
    expect(tables()).toBe(before);
  });

  it("is remembered when it turned out to be a game that was there already", async () => {
    const { apply, rows, review } = await owls();
    await apply([SEASON[0], "01-16 21:15 Elks", SEASON[1]]);
    await apply(PICTURE, dating(rows));
    expect(review(PICTURE)[1]).toBe("[ ] unchanged 01-16 21:15 Elks");
  });

  it("is asked about again once its game is deleted, and in the next season's schedule", async () => {
    const { core, apply, rows, review, games } = await owls();
    await apply(proposalOf(PICTURE, { origin: "League" }), dating(rows));
    expect(review(proposalOf([smudged, "09-15 19:00 Hawks"], { origin: "League" }))[0]).toBe(
      "[ ] added ? 21:15 Elks",
    );
    await deleteGame(core, games()[1].id);
    expect(review(PICTURE)[1]).toBe("[ ] added ? 21:15 Elks");
  });
});

describe("on two devices", () => {
  it("gives one set of games, and an untouched copy never replaces an edited one", async () => {
    const [phone, tablet] = [await owls(), await owls({}, { now: "2027-01-09T10:00" })];
    await phone.apply(SEASON, { edits: new Map([[phone.rows(SEASON)[1].key, { time: 18 * 60 }]]) });
    await changeGame(phone.core, phone.games()[0].id, { notes: "Dark jerseys" });
    await tablet.apply(SEASON);
    await exchange(phone, tablet);
    expect(tablet.games()).toEqual(phone.games());
    expect(tablet.schedule()).toEqual([SEASON[0], "01-20 18:00 Hawks", SEASON[2]]);
    expect(tablet.games()[0].notes).toBe("Dark jerseys");
  });

  it("keeps both times of a game that was retimed in between, and offers the old one as Removed", async () => {
    const retimed = ["01-13 20:00 Otters", ...SEASON.slice(1)];
    const [phone, tablet] = [await owls(), await owls({}, { now: "2027-01-09T10:00" })];
    await phone.apply(SEASON);
    await tablet.apply(retimed);
    await exchange(phone, tablet);
    expect(phone.schedule()).toEqual([retimed[0], ...SEASON]);
    expect(phone.review(retimed).at(-1)).toBe(`[ ] removed ${SEASON[0]}`);
  });

  it.each([
    ["all of it", SEASON],
    ["the other half", SEASON.slice(0, 2)],
  ])(
    "loses no game when one device took half of a doubleheader and the other took %s",
    async (_name, taken) => {
      const [phone, tablet] = [await owls(), await owls()];
      await phone.apply([SEASON[2]]);
      await tablet.apply(taken);
      await exchange(phone, tablet);
      expect(phone.schedule()).toEqual(SEASON);
    },
  );

  it("brings a deleted game back everywhere when it is imported again", async () => {
    const [phone, tablet] = [await owls(), await owls()];
    await phone.apply(SEASON);
    await deleteGame(phone.core, phone.games()[0].id);
    await exchange(phone, tablet);
    await tablet.apply(SEASON);
    await exchange(phone, tablet);
    expect(phone.schedule()).toEqual(SEASON);
  });
});

describe("any schedule", () => {
  const rowWith = (times: string[], opponents: string[]) =>
    fc
      .record({
        day: fc.constantFrom("2026-11-01", "01-02", "01-13", "03-14"),
        time: fc.constantFrom(...times),
        opponent: fc.constantFrom(...opponents),
        venue: fc.constantFrom(null, "Rink 1", "Rink 2"),
        durationMin: fc.constantFrom(null, 50, 90),
      })
      .map(({ day, time, opponent, ...rest }) => row(`${day} ${time} ${opponent}`, rest));
  const scheduleOf = (one) =>
    fc
      .tuple(
        fc.uniqueArray(one, {
          maxLength: 14,
          selector: ({ time, sourceText }) => (time === null ? {} : sourceText),
        }),
        fc.boolean(),
      )
      .map(([rows, numbered]) =>
        rows.map((game, index) => ({ ...game, sourceKey: numbered ? `${index}` : null })),
      );
  const TIMES = ["01:30", "10:00", "11:30", "21:15"];
  const ragged = scheduleOf(rowWith([...TIMES, "?"], ["Otters", "Hawks", "TBD", "?"]));
  const complete = scheduleOf(rowWith(TIMES, ["Otters", "Hawks", "Cats"]));
  const holds = (property) => fc.assert(property, { seed: 20270108, numRuns: 60 });

  it("changes nothing when it is imported twice", () =>
    holds(
      fc.asyncProperty(ragged, async (listed) => {
        const { apply, tables } = await owls();
        await apply(listed);
        const once = tables();
        await apply(listed);
        expect(tables()).toBe(once);
      }),
    ));

  it("changes nothing when it is imported twice over an earlier one", () =>
    holds(
      fc.asyncProperty(complete, complete, async (earlier, listed) => {
        const { apply, tables } = await owls();
        await apply(earlier);
        await apply(listed);
        const once = tables();
        await apply(listed);
        expect(tables()).toBe(once);
      }),
    ));

  it("leaves exactly its own games standing when every row is ticked", () =>
    holds(
      fc.asyncProperty(complete, complete, async (earlier, listed) => {
        fc.pre(listed.length > 0);
        const { apply, schedule } = await owls();
        await apply(proposalOf(earlier, { origin: "League" }));
        await apply(proposalOf(listed, { origin: "League" }), everything);
        expect(
          schedule()
            .filter((line) => !line.endsWith("(off)"))
            .sort(),
        ).toEqual(listed.map(({ sourceText }) => sourceText).sort());
      }),
    ));

  it("is one set of games after two devices import it and sync", () =>
    holds(
      fc.asyncProperty(ragged, async (listed) => {
        const [phone, tablet] = [await owls(), await owls()];
        await Promise.all([phone.apply(listed), tablet.apply(listed)]);
        const alone = phone.schedule();
        await exchange(phone, tablet);
        expect(tablet.games()).toEqual(phone.games());
        expect(phone.schedule()).toEqual(alone);
      }),
    ));
});
