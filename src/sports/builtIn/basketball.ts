import { atMost, OUR_SCORE } from "../checks";
import { LOWER, over, perGame, rate, role, sport, stat, sum, WORKLOAD } from "../define";
import { statValue } from "../figures";
import { statPhrase } from "../text";
import type { Check, Reading } from "../types";
import { turnovers } from "./common";

const points = stat("points", "point", "PTS", "p, pt, points scored");
const threes = stat("threes", "three", "3PM", "3p, 3pt, 3s, 3fg, three-pointers, three pointers, treys");
const rebounds = stat("rebounds", "rebound", "REB", "r, trb, rebs, boards");
const assists = stat("assists", "assist", "AST", "a, asst, dimes");
const fouls = stat("fouls", "foul", "PF", "f, personal fouls", LOWER);
const steals = stat("steals", "steal", "STL", "st");
const blocks = stat("blocks", "block", "BLK", "bs, blocked shots, swats");
const fieldGoals = stat("fieldGoals", "field goal", "FGM", "fg, field goals made, baskets, buckets");
const fieldGoalAttempts = stat("fieldGoalAttempts", "field goal attempt", "FGA", "shots", WORKLOAD);
const threeAttempts = stat("threeAttempts", "three-point attempt", "3PA", "3fga, threes attempted", WORKLOAD);
const freeThrows = stat("freeThrows", "free throw", "FTM", "ft, free throws made");
const freeThrowAttempts = stat("freeThrowAttempts", "free throw attempt", "FTA", "", WORKLOAD);

/** Ten steals or blocks don't go unnoticed, so the three remembered stats are enough to rule a game out. */
const doubleFigures =
  (needed: number): Reading =>
  (played) => {
    const values = [points, rebounds, assists, steals, blocks].map((each) => statValue(each, played));
    if (values.filter((value) => value !== null && value >= 10).length >= needed) return 1;
    return values.slice(0, 3).includes(null) ? null : 0;
  };

const pointsFromBaskets = sum([2, fieldGoals], threes, freeThrows);
const pointsInOnesAndTwos = sum(fieldGoals, threes, freeThrows);

const basketsAddUp: Check = (played) => {
  const [entered, counted] = [statValue(points, played), pointsFromBaskets(played)];
  if (entered === null || counted === null) return null;
  return entered === counted || entered === pointsInOnesAndTwos(played)
    ? null
    : `Your baskets and free throws add up to ${counted}, not ${statPhrase(points, entered)}.`;
};

export const basketball = sport({
  id: "basketball",
  name: "Basketball",
  aliases: ["hoops", "bball"],
  icon: "basketball",
  roles: [
    role("Player", "", {
      main: [points, threes, rebounds, assists, fouls],
      further: [
        steals,
        blocks,
        turnovers,
        fieldGoals,
        fieldGoalAttempts,
        threeAttempts,
        freeThrows,
        freeThrowAttempts,
      ],
      derived: [
        stat("doubleDoubles", "double-double", "DD", "dd2, double double, double doubles", {
          feat: true,
          derive: doubleFigures(2),
        }),
        stat("tripleDoubles", "triple-double", "TD", "td3, triple double, triple doubles", {
          feat: true,
          derive: doubleFigures(3),
        }),
      ],
      scoring: [points, { stat: points, atLeast: 10 }],
      rates: [
        perGame(points, "PPG", "tenths"),
        perGame(rebounds, "RPG", "tenths"),
        perGame(assists, "APG", "tenths"),
        rate(
          "fieldGoalPct",
          "Field goal %",
          "FG%",
          "field goal percentage, shooting percentage",
          over(fieldGoals, fieldGoalAttempts),
        ),
        rate("threePct", "Three-point %", "3P%", "3pt%, three point percentage", over(threes, threeAttempts)),
        rate(
          "freeThrowPct",
          "Free throw %",
          "FT%",
          "free throw percentage",
          over(freeThrows, freeThrowAttempts),
        ),
        rate("effectivePct", "Effective field goal %", "eFG%", "efg, effective field goal percentage", {
          of: sum(fieldGoals, [0.5, threes]),
          per: fieldGoalAttempts,
          formula: "(FGM + 0.5 × 3PM) ÷ FGA",
        }),
        rate("trueShootingPct", "True shooting %", "TS%", "true shooting", {
          of: points,
          per: sum([2, fieldGoalAttempts], [2 * 0.44, freeThrowAttempts]),
          formula: "PTS ÷ (2 × (FGA + 0.44 × FTA))",
        }),
      ],
      checks: [
        atMost([points], OUR_SCORE),
        atMost([[3, threes]], points),
        basketsAddUp,
        atMost([fieldGoals], fieldGoalAttempts),
        atMost([threes], threeAttempts),
        atMost([freeThrows], freeThrowAttempts),
        atMost([threes], fieldGoals),
        atMost([fouls], 6),
      ],
    }),
  ],
});
