import { history, withResults } from "@/stats/__tests__/history";

import { reviewOf } from "../review";

// The first two weeks are the fall's, the break has no game, and the rest are the winter's.
const SEASONS = [
  { id: "fall", startDate: "2026-01-01" },
  { id: "break", startDate: "2026-01-16" },
  { id: "winter", startDate: "2026-01-20" },
];

function review(logs, seasonId, team = {}) {
  const tables = history(logs, { seasons: SEASONS, teams: [team] });
  return reviewOf(tables, tables.team.get("owls"), tables.season.get(seasonId));
}

const LOGS = [
  { result: "W", stats: { goals: 4, penaltyMinutes: 4 } },
  { result: "W", stats: { goals: 0, penaltyMinutes: 2 } },
  { result: "W", stats: { goals: 1, penaltyMinutes: 0 } },
  { result: "W", stats: { goals: 1, assists: 1, penaltyMinutes: 0 } },
  { result: "L", stats: { goals: 2, assists: 1 } },
  { result: "T", stats: { goals: 0, assists: 0 } },
];

test("a season's best game and streaks come from its own games", () => {
  const { bestGame, longestStreaks } = review(LOGS, "winter");
  expect(bestGame.game.id).toBe("g4");
  expect(longestStreaks.map(({ kind, streak }) => `${kind.name}: ${streak.length}`)).toEqual([
    "Win streak: 2",
    "Goal streak: 3",
    "Point streak: 3",
  ]);
});

test("it is compared a game with the last season that was played, and unknown is not judged", () => {
  const { season, comparisons } = review(LOGS, "winter").earlier;
  expect(season.id).toBe("fall");
  expect(comparisons.slice(0, 3)).toEqual([
    { label: "Win %", before: "100.0%", now: "62.5%", change: { rose: false, isBetter: false } },
    { label: "Goals a game", before: "2.00", now: "1.00", change: { rose: false, isBetter: false } },
    { label: "Assists a game", before: "–", now: "0.67", change: null },
  ]);
});

test("a lower goals-against average is better", () => {
  const logs = [4, 2, 1].map((goalsAgainst) => ({ stats: { goalsAgainst, minutesInGoal: 3600 } }));
  expect(review(logs, "winter", { role: "goalie" }).earlier.comparisons).toContainEqual({
    label: "GAA",
    before: "3.00",
    now: "1.00",
    change: { rose: false, isBetter: true },
  });
});

test("with no stats the best game is the widest win, and never a forfeit", () => {
  const scores = [
    { ourScore: 2, theirScore: 1 },
    { ourScore: 6, theirScore: 1 },
  ];
  expect(review(scores, "fall").bestGame.game.id).toBe("g1");
  expect(review(withResults("F?"), "fall").bestGame).toBeNull();
});

test("a first season has nothing to compare with, and one with no games has no review", () => {
  expect(review(LOGS, "fall").earlier).toBeNull();
  expect(review(LOGS, "break")).toBeNull();
});
