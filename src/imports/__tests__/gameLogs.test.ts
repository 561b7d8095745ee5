import { dayOf, setAvailability } from "@/games";
import { plusDays } from "@/lib/time";
import { putLog, setScores } from "@/logs";
import { sportById } from "@/sports";
import { seasonOn, seasonsOf } from "@/teams";

import { acceptAll } from "../accept";
import { readLog } from "../gameLogs/cells";
import { columnsOf, hasOwnStats, labelOf, proposePlan, withMeaning } from "../gameLogs/columns";
import { totalsOf } from "../gameLogs/totals";
import { exchange, owls, proposalOf, row } from "./support";

/** A game a day from 10 October 2026, with these cells beside it. */
function sheetOf(header: string, ...lines: string[]) {
  const cellsOf = (line: string) =>
    Object.fromEntries(header.split("|").map((name, index) => [name, line.split("|")[index]]));
  return proposalOf(
    lines.map((line, index) => row(`2026-10-${10 + index} ? Otters`, { extras: cellsOf(line) })),
  );
}

async function reading(proposal: ReturnType<typeof sheetOf>, sportId = "ice-hockey") {
  const device = await owls({ sportId, role: null });
  const sport = sportById(device.tables(), sportId);
  const plan = proposePlan(sport, device.team, columnsOf(proposal.games));
  const labels =
    plan && Object.fromEntries([...plan.meanings].map(([header, meaning]) => [header, labelOf(meaning)]));
  const logs = plan && proposal.games.map(({ extras }) => readLog(plan, extras).log);
  return { ...device, sport, plan, labels, logs };
}

describe("which column is which", () => {
  it("goes by labels, abbreviations and nicknames, and leaves out rates and what is worked out", async () => {
    const { labels } = await reading(
      sheetOf("GF|GA|GOALS|a|PTS|pen_min|+/-|S%|Notes", "5|3|2|1|3|4|-1|25%|Fun"),
    );
    expect(Object.keys(labels)).toEqual(["GF", "GA", "GOALS", "a", "pen_min", "+/-"]);
    expect(labels).toMatchObject({ GF: "Our score", GA: "Their score", GOALS: "Goals", a: "Assists" });
  });

  it("reads each row in the role that a Position column names", async () => {
    const sheet = sheetOf("Position|AB|H|IP", "Batter|4|2|", "Pitcher||7|5.2", "|3|1|");
    const { logs, sport, team, plan } = await reading(sheet, "softball");
    expect(logs.map(({ roles, stats }) => [roles, stats])).toEqual([
      [["batter"], { atBats: 4, hits: 2 }],
      [["pitcher"], { hitsAllowed: 7, outs: 17 }],
      [["batter"], { atBats: 3, hits: 1 }],
    ]);
    expect(totalsOf(sport, team, plan.roles, logs).totals).toEqual(
      expect.arrayContaining([
        { label: "Hits", value: "3", recorded: 2 },
        { label: "Hits allowed as pitcher", value: "7", recorded: 1 },
      ]),
    );
  });

  it("takes several scores in a cell as sets only in a sport that has them, and never their tally", async () => {
    const cells = ["W 5-3 (2-1, 1-1, 2-1)", "2-2 (3-4 pens)", "L 1-4 (10-3)"];
    expect((await reading(sheetOf("Result", ...cells), "soccer")).logs).toMatchObject([
      { ourScore: 5, theirScore: 3, result: "W", sets: [] },
      { ourScore: 2, theirScore: 2, result: "L", decidedIn: "shootout", sets: [] },
      { ourScore: 1, theirScore: 4, result: "L", sets: [] },
    ]);
    const { logs } = await reading(sheetOf("Result", "L 2-1 (25-20, 20-25, 10-15)"), "volleyball");
    expect([logs[0].result, setScores(logs[0])]).toEqual(["L", "25–20, 20–25, 10–15"]);
  });

  it("reads a pitcher's decision, and never takes the record after it for a score", async () => {
    const sheet = sheetOf("Dec|IP", "W(1-0)|6", "L (1-1)|5.2", "S(1)|1", "ND|4", "|7");
    const { logs, sport, team, plan } = await reading(sheet, "baseball");
    expect(logs.map(({ result, ourScore, stats }) => [result, ourScore, stats.pitchingWins])).toEqual([
      ["W", null, 1],
      ["L", null, 0],
      ["W", null, 0],
      [null, null, 0],
      [null, null, undefined],
    ]);
    expect(totalsOf(sport, team, plan.roles, logs).totals).toEqual(
      expect.arrayContaining(
        ["Pitching wins", "Pitching losses", "Saves"].map((label) => ({ label, value: "1", recorded: 4 })),
      ),
    );
    expect((await reading(sheetOf("Dec|SV", "W|30", "L|22"))).labels.Dec).toBe("Result or score");
  });

  it("takes PF and PA as the score only when both are there", async () => {
    expect((await reading(sheetOf("PF|PA|PTS", "61|55|12"), "basketball")).logs[0]).toMatchObject({
      ourScore: 61,
      theirScore: 55,
    });
    expect((await reading(sheetOf("PF|PTS", "3|12"), "basketball")).logs[0].stats).toEqual({
      fouls: 3,
      points: 12,
    });
    expect((await reading(sheetOf("PA|AB", "5|4"), "baseball")).labels).toEqual({ AB: "At-bats" });
  });

  it("takes a goalie's GA beside GF as both a stat and their score", async () => {
    const { logs } = await reading(sheetOf("GF|GA|SV|SA", "5|3|27|30"));
    expect(logs[0]).toMatchObject({ result: "W", theirScore: 3, stats: { goalsAgainst: 3 } });
  });

  it("leaves out a running total, whichever way the rows run", async () => {
    const lines = ["1|1", "3|2", "3|0", "4|1", "6|2", "7|1", "8|1"];
    for (const ordered of [lines, [...lines].reverse()])
      expect((await reading(sheetOf("Goals|G", ...ordered))).labels).toEqual({ G: "Goals" });
  });

  it("takes the role that the columns point to", async () => {
    const { logs } = await reading(
      sheetOf("IP|H|R|ER|BB|SO|ERA|AB|2B|3B|SB|HBP|SF", "5.2|4|1|1|1|7|1.59|21|0|0|0|0|0"),
      "baseball",
    );
    expect(logs[0]).toMatchObject({
      roles: ["pitcher"],
      stats: { outs: 17, hitsAllowed: 4, strikeoutsThrown: 7 },
    });
    expect((await reading(sheetOf("AB|H|R|BB|SO", "4|2|1|0|1"), "baseball")).plan.roles[0].id).toBe("batter");
  });

  it("reads time as minutes, as a clock, or as seconds when the header says so", async () => {
    for (const [header, cell] of [
      ["MIN", "59.5"],
      ["TOI", "59:30"],
      ["seconds_played", "3570"],
    ])
      expect((await reading(sheetOf(`Saves|${header}`, `30|${cell}`))).logs[0].stats.minutesInGoal).toBe(
        3570,
      );
  });

  it("knows results by their cells, but prefers the team's to a goalie's own decision", async () => {
    expect((await reading(sheetOf("How it went", "W", "L"))).logs).toMatchObject([
      { result: "W" },
      { result: "L" },
    ]);
    expect((await reading(sheetOf("decision|team_result", "L|W", "L|L"))).logs[0].result).toBe("W");
  });

  it("offers nothing for a plain schedule, and leaves a league's scores for the player to switch on", async () => {
    expect((await reading(sheetOf("Division|G|Score", "C|Sam|"))).plan).toBeNull();
    expect(hasOwnStats((await reading(sheetOf("Our score|Their score", "4|2"))).plan)).toBe(false);
  });

  it("can be changed, and a stat then has one column", async () => {
    const sheet = sheetOf("G|Snipes", "1|2");
    const { plan } = await reading(sheet);
    const changed = withMeaning(plan, "Snipes", plan.meanings.get("G"));
    expect([...changed.meanings.keys()]).toEqual(["Snipes"]);
    expect(readLog(changed, sheet.games[0].extras).log.stats).toEqual({ goals: 2 });
  });
});

describe("a result", () => {
  it.each([
    ["W3-0", { result: "W", ourScore: 3, theirScore: 0 }],
    ["L 5–3", { result: "L", ourScore: 3, theirScore: 5 }],
    ["2:2", { result: "T", ourScore: 2, theirScore: 2 }],
    ["lost 2-3 (OT)", { result: "L", ourScore: 2, decidedIn: "overtime" }],
    ["SOL", { result: "L", ourScore: null, decidedIn: "shootout" }],
    ["Won by forfeit", { result: "forfeitW" }],
  ])("is read from %s", async (cell, log) => {
    expect((await reading(sheetOf("Result", cell))).logs[0]).toMatchObject(log);
  });

  it("comes from sets, which never fill in the scores", async () => {
    const sets = [
      { our: 11, their: 7 },
      { our: 8, their: 11 },
      { our: 11, their: 9 },
    ];
    for (const sheet of [
      sheetOf("Score|Partner", "11-7, 8-11, 11-9|Priya"),
      sheetOf("Game 1|Game 2|Game 3|With", "11-7|8-11|11-9|Priya"),
    ])
      expect((await reading(sheet, "pickleball")).logs[0]).toMatchObject({
        sets,
        result: "W",
        ourScore: null,
        partner: "Priya",
      });
  });

  it("turns sets round that were written from the winner's side", async () => {
    const { logs } = await reading(sheetOf("Result", "L 6-4 7-6(5)"), "tennis");
    expect(logs[0].sets).toEqual([
      { our: 4, their: 6 },
      { our: 6, their: 7 },
    ]);
  });
});

describe("bringing logs in", () => {
  const SHEET = sheetOf("Result|G|A", "W 5-3|2|", "L 1-2 OT|0|1", "||", "W 4-0|DNP|DNP");

  it("leaves blanks unknown, in the logs and in the totals shown first", async () => {
    const { core, team, sport, plan, logs, games, tables } = await reading(SHEET);
    const { totals, note } = totalsOf(sport, team, plan.roles, logs.filter(Boolean));
    expect(totals).toEqual(
      expect.arrayContaining([
        { label: "Games", value: "2" },
        { label: "Record", value: "1-1-0" },
        { label: "Goals", value: "2" },
        { label: "Assists", value: "1", recorded: 1 },
      ]),
    );
    expect(note).toBe("1 loss in OT/SO");
    await acceptAll(core, team, SHEET);
    expect(games().map(({ id }) => tables().log.get(id)?.stats)).toEqual([
      { goals: 2 },
      { goals: 0, assists: 1 },
      undefined,
      undefined,
    ]);
  });

  it("flags a cell that it can't read", async () => {
    const sheet = sheetOf("G|Our score", "1|4", "two|3", "0|1000");
    const { rows, plan } = await reading(sheet);
    expect(rows(sheet, { logPlan: plan })).toMatchObject([
      { ticked: true },
      {
        ticked: false,
        log: { ourScore: 3 },
        doubts: [{ reason: "Couldn't read “two” under G, so it stays unknown." }],
      },
      { ticked: false, log: { ourScore: null } },
    ]);
  });

  it("logs games that are already saved, but not logged ones, ones sat out or ones to come", async () => {
    const sheet = sheetOf("G", "1", "2", "3", "0");
    const { core, clock, apply, plan, games, tables } = await reading(sheet);
    await apply(sheet);
    await core.records.commit((draft) => putLog(draft, { id: games()[1].id, stats: { goals: 9 } }));
    await setAvailability(core, games()[2].id, "out");
    clock.set("2026-10-12T23:00");
    await apply(sheet, { logPlan: plan });
    expect(games().map(({ id }) => tables().log.get(id)?.stats.goals)).toEqual([1, 9, undefined, undefined]);
    const once = tables();
    await apply(sheet, { logPlan: plan });
    expect(tables()).toBe(once);
  });

  it("makes seasons for the years that have none, and gives old games no usual venue", async () => {
    const { core, team, tables, games } = await owls({ defaultVenueId: "home" });
    await core.records.commit((draft) =>
      draft.put("season", { id: "s", teamId: "owls", name: "Now", startDate: "2026-09-01" }),
    );
    const weekly = (first: string, weeks: number) =>
      Array.from({ length: weeks }, (_, week) =>
        row(`${plusDays(first, 7 * week)} ? Otters`, { extras: { G: "1" } }),
      );
    await acceptAll(
      core,
      team,
      proposalOf([
        ...weekly("2020-03-01", 60),
        ...weekly("2024-10-06", 24),
        ...weekly("2025-06-01", 12),
        ...weekly("2026-09-06", 4),
      ]),
    );
    expect(seasonsOf(tables(), "owls").map(({ name }) => name)).toEqual([
      "Now",
      "Summer 2025",
      "2024–25",
      "Winter 2021",
      "2020",
    ]);
    expect(games().filter((game) => game.venueId || !seasonOn(tables(), "owls", dayOf(game)))).toEqual([]);
  });

  it("never replaces a log that was typed on the other device", async () => {
    const [phone, tablet] = [await owls(), await owls({}, { now: "2027-01-09T10:00" })];
    await phone.apply(SHEET);
    const [{ id }] = phone.games();
    await phone.core.records.commit((draft) => putLog(draft, { id, stats: { goals: 3 } }));
    await acceptAll(tablet.core, tablet.team, SHEET);
    await exchange(phone, tablet);
    expect(tablet.tables().log.get(id).stats).toEqual({ goals: 3 });
  });
});
