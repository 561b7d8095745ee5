import { careersOf, countedStats, figurePhrase, gameFigures, knownHeadlines, milestonesOf } from "..";
import { barsByGame } from "../charts";
import { loggedGames } from "../loggedGames";
import { nearestMilestone } from "../milestones";
import { personalRecords } from "../personalRecords";
import { recordedText } from "../wording";
import { careerFigure, history, withGoals } from "./history";

const withStats = (...lines) => lines.map((stats) => ({ stats }));

describe("totals and averages", () => {
  test("count a zero and leave out a blank", () => {
    const tables = history(withStats({ goals: 2 }, { goals: 0, assists: 3 }, { goals: 1, assists: 0 }));
    expect(careerFigure(tables, "goals")).toMatchObject({ value: 3, recorded: 3, perGame: 1 });
    expect(careerFigure(tables, "assists")).toMatchObject({ value: 3, recorded: 2, perGame: 1.5 });
    expect(careerFigure(tables, "shots")).toMatchObject({ text: "–", recorded: 0, perGame: null });
  });

  test("points are all goals and assists, and their average uses whole games only", () => {
    const points = careerFigure(history(withStats({ goals: 3 }, { goals: 1, assists: 1 }, {})), "points");
    expect(points).toMatchObject({ value: 5, perGame: 2 });
    expect(recordedText(points)).toBe("1 game recorded, 1 in part");
  });

  test("leave out a cancelled game", () => {
    const tables = history([{ stats: { goals: 1 } }, { stats: { goals: 5 }, game: { cancelled: true } }]);
    expect(careerFigure(tables, "goals")).toMatchObject({ value: 1, recorded: 1 });
  });

  test.each([
    ["count", "sum", true, [3, 4], "7"],
    ["decimal", "sum", true, [0.1, 0.2], "0.3"],
    ["count", "avg", true, [180, null, 205], "192.5"],
    ["count", "max", true, [180, 205], "205"],
    ["time", "max", false, [1510, 1495, 1600], "24:55"],
    ["bool", "sum", true, [1, 0, 1], "2"],
    ["bool", "avg", true, [1, 0, 1, 1], "75.0%"],
    ["bool", "max", true, [0, 1], "Yes"],
  ])("a custom %s stat with %s", (type, aggregate, higherIsBetter, values, text) => {
    const statDefs = [{ key: "mine", label: "Mine", type, aggregate, higherIsBetter }];
    const sports = [{ id: "own", name: "Own", isSetBased: false, hasDoubles: false, statDefs }];
    const logs = values.map((mine) => ({ stats: { mine } }));
    expect(careerFigure(history(logs, { sports, teams: [{ sportId: "own" }] }), "mine").text).toBe(text);
  });
});

test("a career is one sport and role across teams, archived or not", () => {
  const tables = history(
    [
      {},
      { game: { teamId: "old" } },
      { roles: ["goalie"] },
      { game: { teamId: "saints" }, roles: ["batter", "pitcher"] },
    ],
    { teams: [{}, { id: "old", archived: true }, { id: "saints", sportId: "softball" }] },
  );
  expect(careersOf(tables).map(({ name, games }) => [name, games.length])).toEqual([
    ["Softball · Batter", 1],
    ["Softball · Pitcher", 1],
    ["Ice hockey · Goalie", 1],
    ["Ice hockey · Skater", 2],
  ]);
});

test("personal records are the best games of higher-is-better stats", () => {
  const [{ role, games }] = careersOf(
    history(withStats({ goals: 3, assists: 0, penaltyMinutes: 12 }, { goals: 1 }, { goals: 3 })),
  );
  expect(
    personalRecords(role, games).map((one) => [
      one.stat.key,
      one.value,
      one.games.map(({ game }) => game.id),
    ]),
  ).toEqual([
    ["goals", 3, ["g0", "g2"]],
    ["points", 3, ["g0", "g2"]],
  ]);
});

test("a milestone belongs to the game that crossed it", () => {
  const [{ role, games }] = careersOf(history(withGoals(9, null, 2, 40)));
  const { reached, next, total } = milestonesOf(countedStats(role)[0], games);
  expect(reached.map(({ target, logged }) => `${target} in ${logged.game.id}`)).toEqual([
    "10 in g2",
    "25 in g3",
    "50 in g3",
  ]);
  expect([total, next]).toEqual([51, 100]);
  expect(nearestMilestone(role, games).stat.key).toBe("goals");
});

test("a chart keeps unknown apart from zero, and marks the best", () => {
  const [{ role, games }] = careersOf(history(withGoals(0, null, 2)));
  expect(barsByGame(role.main[0], games)).toMatchObject([
    { value: 0, best: false },
    { value: null, best: false },
    { value: 2, best: true },
  ]);
});

test("a goalie is summed up by rates, and a skater by totals", () => {
  const summary = (log) => {
    const [{ role, games }] = careersOf(history([log]));
    return knownHeadlines(role, games, 2).map(figurePhrase);
  };
  expect(summary({ roles: ["goalie"], stats: { saves: 28, goalsAgainst: 2 } })).toEqual([
    ".933 SV%",
    "28 saves",
  ]);
  expect(summary({ stats: { goals: 1, assists: 2 } })).toEqual(["1 goal", "2 assists"]);
});

test("a game's line tells nothing that is unknown", () => {
  const lines = loggedGames(
    history(withStats({ goals: 2, penaltyMinutes: 0 }, { goals: 2, assists: 1, penaltyMinutes: 0 })),
  );
  expect(lines.map((logged) => gameFigures(logged).map(figurePhrase))).toEqual([
    ["2 goals", "0 penalty minutes"],
    ["2 goals", "1 assist", "3 points"],
  ]);
});
