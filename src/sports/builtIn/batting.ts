import { atMost, OUR_SCORE } from "../checks";
import { LOWER, OPTIONAL, over, rate, reaches, role, stat, sum, totalOf, WORKLOAD } from "../define";
import type { Stat } from "../types";

const atBats = stat("atBats", "at-bat", "AB", "abs, at bat, at bats", WORKLOAD);
const hits = stat("hits", "hit", "H", "base hits, knocks");
const runs = stat("runs", "run", "R", "runs scored");
const rbi = stat("rbi", "RBI/RBI", "RBI", "rbis, bi, ribbie, ribbies, runs batted in");
const homeRuns = stat("homeRuns", "home run", "HR", "hrs, homer, homers, homeruns, dinger, dingers, bombs");
const doubles = stat("doubles", "double", "2B", "two-baggers");
const triples = stat("triples", "triple", "3B", "three-baggers");
const walks = stat("walks", "walk", "BB", "bases on balls");
const strikeouts = stat("strikeouts", "strikeout", "K", "so, ks, struck out, strike outs", LOWER);
const stolenBases = stat("stolenBases", "stolen base", "SB", "steal, steals", OPTIONAL);
const hitByPitch = stat("hitByPitch", "hit by pitch/hit by pitch", "HBP", "hp, beaned, plunked", OPTIONAL);
const sacrificeFlies = stat(
  "sacrificeFlies",
  "sacrifice fly/sacrifice flies",
  "SF",
  "sac fly, sac flies",
  OPTIONAL,
);
const errors = stat("errors", "error", "E", "err, fielding errors", LOWER);
const totalBases = stat(
  "totalBases",
  "total base",
  "TB",
  "bases",
  totalOf(hits, doubles, [2, triples], [3, homeRuns]),
);
const multiHitGames = stat("multiHitGames", "multi-hit game", "MHG", "", {
  feat: true,
  derive: reaches(hits, 2),
});

const ON_BASE = [hits, walks, hitByPitch];
const CHANCES = [atBats, walks, hitByPitch, sacrificeFlies];

const added = (stats: Stat[], untracked: readonly string[]): string =>
  stats.flatMap(({ key, abbr }) => (untracked.includes(key) ? [] : abbr)).join(" + ");

const onBase = rate("obp", "On-base %", "OBP", "on base percentage, on-base percentage, on base", {
  of: sum(...ON_BASE),
  per: sum(...CHANCES),
  display: "average",
  formula: (untracked) => `(${added(ON_BASE, untracked)}) ÷ (${added(CHANCES, untracked)})`,
});
const slugging = rate("slg", "Slugging", "SLG", "slugging percentage", over(totalBases, atBats, "average"));

export const batter = role("Batter", "batting, hitter, at the plate", {
  main: [atBats, hits, runs, rbi, homeRuns],
  further: [doubles, triples, walks, strikeouts, sacrificeFlies, errors, stolenBases, hitByPitch],
  derived: [totalBases, multiHitGames],
  scoring: [hits, runs],
  rates: [
    rate("avg", "Batting average", "AVG", "ba, batting avg, hitting", over(hits, atBats, "average")),
    onBase,
    slugging,
    rate("ops", "On-base plus slugging", "OPS", "on base plus slugging", {
      terms: [...onBase.terms, ...slugging.terms],
      display: "average",
      formula: "On-base % + slugging",
    }),
  ],
  checks: [
    atMost([doubles, triples, homeRuns], hits),
    atMost([hits, strikeouts], atBats),
    atMost([homeRuns], runs),
    atMost([homeRuns], rbi),
    atMost([runs], OUR_SCORE),
    atMost([rbi], OUR_SCORE),
  ],
});
