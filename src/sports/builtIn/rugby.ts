import { atMost, OUR_SCORE } from "../checks";
import { LOWER, OPTIONAL, rate, role, sport, stat, sum, totalOf, WORKLOAD } from "../define";
import type { Role, Stat } from "../types";
import { assists, redCards, yellowCards } from "./common";

const tries = stat("tries", "try/tries", "T", "meat pies");
const conversions = stat("conversions", "conversion", "C", "con, conv, cons");
const penaltyGoals = stat("penaltyGoals", "penalty goal", "PG", "p, pen, pens, penalties");
const tackles = stat("tackles", "tackle", "TKL", "tackles made");
const dropGoals = stat("dropGoals", "drop goal", "DG", "drop kicks", OPTIONAL);
const kicksAttempted = stat(
  "kicksAttempted",
  "kick attempted/kicks attempted",
  "KA",
  "kicks, kick attempts",
  WORKLOAD,
);
const missedTackles = stat("missedTackles", "missed tackle", "MT", "tackles missed", LOWER);
const turnoversWon = stat("turnoversWon", "turnover won/turnovers won", "TW", "turnovers, jackals, steals");

/** As rugby union scores. */
const WORTH: [number, Stat][] = [
  [5, tries],
  [2, conversions],
  [3, penaltyGoals],
  [3, dropGoals],
];
const points = stat("points", "point", "PTS", "points scored", totalOf(...WORTH));

const RATES = [
  rate("tacklePct", "Tackle %", "TKL%", "tackle percentage, tackle success", {
    of: tackles,
    per: sum(tackles, missedTackles),
    formula: "Tackles ÷ (tackles + missed tackles)",
  }),
  rate("kickPct", "Kick %", "K%", "kicking percentage, kick percentage, kick success", {
    of: sum(conversions, penaltyGoals),
    per: kicksAttempted,
    formula: "(Conversions + penalty goals) ÷ kicks attempted",
  }),
];

const position = (name: string, aliases: string): Role =>
  role(name, aliases, {
    main: [tries, conversions, penaltyGoals, tackles],
    further: [dropGoals, assists, kicksAttempted, missedTackles, turnoversWon, yellowCards, redCards],
    derived: [points],
    scoring: [tries],
    rates: RATES,
    checks: [
      atMost(WORTH, OUR_SCORE),
      atMost([conversions, penaltyGoals], kicksAttempted),
      atMost([redCards], 1),
    ],
  });

export const rugby = sport({
  id: "rugby",
  name: "Rugby",
  aliases: ["rugby union", "sevens"],
  icon: "rugby",
  deciders: { overtime: "Extra time" },
  roles: [
    position("Forward", "prop, hooker, lock, flanker"),
    position("Back", "wing, centre, fullback, scrum-half"),
    position("Kicker", "fly-half, kicking"),
  ],
});
