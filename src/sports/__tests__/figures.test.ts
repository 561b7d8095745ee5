import { rateOver, statValue } from "../figures";
import { formatRate } from "../text";
import { played, roleAt } from "./played";

it.each([
  ["ice-hockey/skater", "points", { goals: 2, assists: 1 }, 3],
  ["ice-hockey/skater", "points", { goals: 2 }, null],
  ["ice-hockey/skater", "hatTricks", { goals: 4 }, 1],
  ["ice-hockey/skater", "hatTricks", { goals: 2 }, 0],
  ["ice-hockey/goalie", "saves", { shotsAgainst: 30, goalsAgainst: 2 }, 28],
  ["ice-hockey/goalie", "goalsAgainst", { shotsAgainst: 30, saves: 31 }, null],
  ["ice-hockey/goalie", "shutouts", { goalsAgainst: 0, minutesInGoal: 3582 }, 1],
  ["ice-hockey/goalie", "shutouts", { goalsAgainst: 0, minutesInGoal: 1200 }, 0],
  ["ice-hockey/goalie", "shutouts", { goalsAgainst: 0, minutesInGoal: 2700, regulation: 45 }, 1],
  ["ice-hockey/goalie", "shutouts", { goalsAgainst: 0, them: 3 }, 0],
  ["ice-hockey/goalie", "shutouts", { goalsAgainst: 0, them: 1, result: "L", decidedIn: "shootout" }, 1],
  ["ice-hockey/goalie", "shutouts", { them: 0 }, null],
  ["basketball/player", "doubleDoubles", { points: 12, rebounds: 10 }, 1],
  ["basketball/player", "doubleDoubles", { points: 12, rebounds: 9 }, null],
  ["basketball/player", "doubleDoubles", { points: 12, rebounds: 9, assists: 2 }, 0],
  ["softball/batter", "totalBases", { hits: 4, doubles: 1, triples: 1, homeRuns: 1 }, 10],
  ["football/kicker", "kickingPoints", { fieldGoals: 2, extraPoints: 3 }, 9],
  ["football/defense", "defensivePoints", { defensiveTouchdowns: 1, safeties: 1 }, 8],
  ["flag-football/player", "points", { touchdowns: 2, touchdownPasses: 3, conversionPoints: 1 }, 13],
  ["volleyball/hitter", "points", { kills: 8, aces: 2, blocks: 1, sharedBlocks: 3 }, 12.5],
  ["rugby/kicker", "points", { tries: 1, conversions: 3, penaltyGoals: 2, dropGoals: 1 }, 20],
  ["rugby/kicker", "points", { tries: 1, conversions: 3, penaltyGoals: 2, untracked: ["dropGoals"] }, 17],
  ["ultimate/handler", "plusMinus", { goals: 0, assists: 2, blocks: 1, turnovers: 5 }, -2],
  ["tennis/singles", "gamesWon", { sets: "6-4 3-6 10-8" }, 10],
  ["tennis/singles", "gamesLost", { sets: "6-4 3-6 10-8" }, 10],
  ["tennis/singles", "decidersWon", { sets: "6-4 3-6 10-8" }, 1],
  ["tennis/singles", "decidersWon", { sets: "6-4 6-3 6-2" }, 0],
  ["pickleball/doubles", "pickles", { sets: "11-0 0-11 11-9" }, 1],
])("works out %s %s from %j", (path, key, game, expected) => {
  const { sport, role } = roleAt(path);
  expect(
    statValue(
      role.stats.find((stat) => stat.key === key),
      played(sport, game),
    ),
  ).toBe(expected);
});

it("knows part of a total whose other parts are blank", () => {
  const { sport, role } = roleAt("rugby/back");
  expect(role.derived[0].knownPart(played(sport, { tries: 2, conversions: 1 }))).toBe(12);
});

function rateOf(path, key, games) {
  const { sport, role } = roleAt(path);
  const rate = role.rates.find((each) => each.key === key);
  const { value, recorded } = rateOver(
    rate,
    games.map((game) => played(sport, game)),
  );
  return [formatRate(rate, value), recorded];
}

it("pools a rate over the games that have all its inputs", () => {
  const games = [{ atBats: 1, hits: 1 }, { atBats: 5, hits: 1 }, { hits: 3 }, { atBats: 4 }];
  expect(rateOf("baseball/batter", "avg", games)).toEqual([".333", 2]);
  expect(rateOf("baseball/batter", "avg", [{ atBats: 0, hits: 0 }])).toEqual(["–", 1]);
});

it("weighs each game by its own team's regulation length", () => {
  const games = [
    { goalsAgainst: 3, minutesInGoal: 3600 },
    { goalsAgainst: 3, minutesInGoal: 1200, regulation: 40 },
  ];
  expect(rateOf("ice-hockey/goalie", "gaa", games)).toEqual(["4.00", 2]);
  expect(rateOf("softball/pitcher", "era", [{ earnedRuns: 2, outs: 14 }])).toEqual(["3.00", 1]);
});

it("does without the stats that a team doesn't keep, and says so", () => {
  const game = { atBats: 3, hits: 1, walks: 1 };
  const untracked = ["hitByPitch", "sacrificeFlies"];
  expect(rateOf("softball/batter", "obp", [game])).toEqual(["–", 0]);
  expect(rateOf("softball/batter", "obp", [{ ...game, untracked }])).toEqual([".500", 1]);
  expect(roleAt("softball/batter").role.rates[1].formula(untracked)).toBe("(H + BB) ÷ (AB + BB)");
});
