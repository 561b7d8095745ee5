import { warningsFor } from "../checks";
import { played, roleAt } from "./played";

function warnings(path, game) {
  const { sport, role } = roleAt(path);
  return warningsFor([role], played(sport, game));
}

// Each row is a plausible game at the very limit, the change that tips it over, and the warning.
it.each([
  [
    "ice-hockey/skater",
    { us: 5, goals: 3, assists: 2 },
    { assists: 3 },
    /^3 goals and 3 assists .* score of 5/,
  ],
  ["ice-hockey/skater", { us: 2, goals: 2 }, { goals: 22 }, /^22 goals/],
  ["ice-hockey/skater", { goals: 1, shots: 1 }, { goals: 2 }, /1 shot\./],
  ["ice-hockey/skater", { goals: 1, powerPlayGoals: 1 }, { shortHandedGoals: 1 }, /1 goal\./],
  ["ice-hockey/skater", { winningGoals: 1, result: "W" }, { result: "L" }, /needs a win/],
  ["ice-hockey/goalie", { them: 3, goalsAgainst: 3 }, { them: 2 }, /their score of 2/],
  ["ice-hockey/goalie", { saves: 20, goalsAgainst: 2, shotsAgainst: 22 }, { saves: 19 }, /up to 21/],
  ["ice-hockey/goalie", { minutesInGoal: 3900, decidedIn: "overtime" }, { decidedIn: null }, /60 minutes/],
  ["soccer/outfield", { yellowCards: 2, redCards: 1 }, { yellowCards: 3 }, /limit of 2/],
  ["field-hockey/outfield", { shots: 2, shotsOnTarget: 2 }, { shots: 1 }, /on target/],
  ["basketball/player", { points: 9, threes: 3 }, { points: 8 }, /^3 threes/],
  ["basketball/player", { points: 13, fieldGoals: 5, threes: 1, freeThrows: 2 }, { points: 14 }, /up to 13/],
  ["basketball/player", { points: 6, fieldGoals: 5, threes: 1, freeThrows: 0 }, { fouls: 7 }, /^7 fouls/],
  ["softball/batter", { atBats: 0, hits: 0, runs: 2 }, { hits: 1 }, /0 at-bats/],
  ["softball/batter", { hits: 2, doubles: 1, homeRuns: 1 }, { triples: 1 }, /2 hits/],
  ["baseball/batter", { homeRuns: 1, rbi: 1 }, { rbi: 0 }, /0 RBI/],
  ["baseball/pitcher", { outs: 4, strikeoutsThrown: 4 }, { strikeoutsThrown: 5 }, /1\.1 innings/],
  ["baseball/pitcher", { runsAllowed: 2, earnedRuns: 2 }, { earnedRuns: 3 }, /2 runs allowed/],
  ["football/passer", { passAttempts: 9, completions: 9 }, { interceptionsThrown: 1 }, /9 pass attempts/],
  ["football/kicker", { us: 10, fieldGoals: 3, extraPoints: 1 }, { us: 9 }, /score of 9/],
  ["volleyball/hitter", { attackAttempts: 9, kills: 9 }, { attackErrors: 1 }, /9 attack attempts/],
  ["volleyball/libero", { sets: "25-23 26-28 15-9" }, { sets: "25-24" }, /^25–24 is unusual/],
  ["lacrosse/field", { faceOffsWon: 4, faceOffsTaken: 4 }, { faceOffsWon: 5 }, /4 face-offs taken/],
  ["rugby/kicker", { us: 13, tries: 1, conversions: 4 }, { us: 12 }, /score of 12/],
  ["ultimate/cutter", { us: 13, them: 9, pointsPlayed: 22 }, { pointsPlayed: 23 }, /13–9/],
  ["tennis/singles", { sets: "7-6 5-7 10-8" }, { sets: "6-5 7-3" }, /^6–5 and 7–3 are/],
  ["pickleball/doubles", { sets: "11-0 14-12 15-3" }, { sets: "13-9" }, /^13–9/],
])("%s: accepts %j and doubts %j", (path, game, change, warning) => {
  expect(warnings(path, game)).toEqual([]);
  expect(warnings(path, { ...game, ...change })).toEqual([expect.stringMatching(warning)]);
});
