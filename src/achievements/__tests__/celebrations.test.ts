import { history, putTeam, putWeek, withGoals, withResults } from "@/stats/__tests__/history";

import { testCore } from "../../../test/support/device";
import { markAllCelebrated, together, watchAchievements } from "../celebrations";
import { achievementsOfSport } from "../derive";

/** Without points, which rise with every goal. */
const titlesOf = (achievements) =>
  achievements.map(({ title }) => title).filter((title) => !/point/.test(title));
const achieved = (logs, kind) =>
  achievementsOfSport(history(logs), "ice-hockey").filter((one) => one.kind === kind);

describe("achievements", () => {
  test("a record must beat an earlier value", () => {
    expect(titlesOf(achieved(withGoals(null, 2, 2, 1), "record"))).toEqual([]);
    expect(titlesOf(achieved(withGoals(0, 1, 3), "record"))).toEqual([
      "First goal",
      "3 goals in a game",
      "First hat trick",
    ]);
  });

  test.each([
    ["WW", []],
    ["WWWLWWW", ["3 wins in a row"]],
    ["WWWTWWWWW", ["3 wins in a row", "5 wins in a row"]],
    ["WWFW", []],
    ["WW?WW", []],
    ["WWW?W", ["3 wins in a row"]],
    ["WW?WWLWWW", []],
  ])("the streaks of %s", (results, titles) => {
    expect(titlesOf(achieved(withResults(results), "streak"))).toEqual(titles);
  });

  test("games played have milestones, and penalty minutes only quiet ones that come last", () => {
    const all = together([], achieved(Array(10).fill({ stats: { penaltyMinutes: 2 } }), "milestone"));
    expect(all).toMatchObject([
      { title: "10 games played", quiet: false },
      { title: "10 career penalty minutes", quiet: true },
    ]);
  });
});

describe("celebrations", () => {
  afterEach(() => jest.useRealTimers());

  /** A device with these logs. Each action resolves to the sheets that it brought. */
  async function player(logs) {
    jest.useRealTimers();
    const { records } = (await testCore()).core;
    await records.commit((draft) => {
      putTeam(draft);
      logs.forEach((log, week) => putWeek(draft, week, log));
    });
    jest.useFakeTimers();
    const sheets = [];
    watchAchievements(records, (achievements) => sheets.push(titlesOf(achievements)));
    async function sheetsAfter(work) {
      await work;
      await jest.runAllTimersAsync();
      return sheets.splice(0);
    }
    const commit = (command) => sheetsAfter(records.commit(command));
    const score = (week, goals) => commit((draft) => putWeek(draft, week, { stats: { goals } }));
    return { records, sheetsAfter, commit, score };
  }

  test("one save shows all that it achieved in one sheet, and the next shows none of it", async () => {
    const { score } = await player(withGoals(3, 0, 3, 3));
    expect(await score(4, 4)).toEqual([["10 career goals", "4 goals in a game", "3-game goal streak"]]);
    expect(await score(5, 0)).toEqual([]);
  });

  test("a milestone that is withdrawn and reached again doesn't show twice", async () => {
    const { score } = await player(withGoals(9, 0));
    expect(await score(2, 2)).toEqual([["10 career goals"]]);
    expect(await score(2, 0)).toEqual([]);
    expect(await score(3, 1)).toEqual([]);
  });

  test("correcting an old typo doesn't replay the records that it hid", async () => {
    const { score } = await player(withGoals(30, 0, 2, 0, 3, 0, 4));
    expect(await score(0, 3)).toEqual([]);
  });

  test("a game logged late counts, though a later game crosses the milestone", async () => {
    const { score } = await player(withGoals(5, 0, null, 0, 4));
    expect(await score(2, 1)).toEqual([["10 career goals"]]);
  });

  test("a whole history shows only where each series ended up", async () => {
    const { commit } = await player([]);
    const sheets = await commit((draft) => {
      for (let week = 0; week < 60; week++) putWeek(draft, week, { stats: { goals: week % 3 } });
    });
    expect(sheets).toEqual([["50 career goals", "50 games played", "2 goals in a game"]]);
  });

  test("deleting a loss shows no streak", async () => {
    const { commit } = await player(withResults("WWLWW"));
    expect(await commit((draft) => draft.remove("log", "g2"))).toEqual([]);
  });

  test("undoing a deletion shows nothing that was marked as celebrated", async () => {
    const { records, commit, sheetsAfter } = await player(withGoals(9, 1));
    await commit(markAllCelebrated);
    const deletion = records.commit((draft) => draft.remove("log", "g1"));
    await sheetsAfter(deletion);
    expect(await sheetsAfter((await deletion).undo())).toEqual([]);
  });

  test("the other device shows nothing when the logs arrive, or when it enters one of them anew", async () => {
    const phone = await player(withGoals(9));
    expect(await phone.score(1, 1)).toEqual([["10 career goals"]]);
    const versions = await phone.records.versions(await phone.records.unsynced());
    const tablet = await player([]);
    const firstPage = versions.filter(({ type }) => type !== "seenAchievement");
    expect(await tablet.sheetsAfter(tablet.records.merge(firstPage, true))).toEqual([]);
    await tablet.records.merge(versions, true);
    await tablet.score(1, 0);
    expect(await tablet.score(1, 1)).toEqual([]);
  });
});
