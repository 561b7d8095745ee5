import { atMost, OUR_SCORE } from "../checks";
import { LOWER, perGame, role, sport, stat, WORKLOAD } from "../define";
import type { Check, Sport, Stat } from "../types";
import { assists, goals, hatTricks, points, shootingPct, shots } from "./common";
import { goalkeeper, goalsAgainst, minutesInGoal, saves, shutouts } from "./goalkeeping";

const penaltyMinutes = stat(
  "penaltyMinutes",
  "penalty minute",
  "PIM",
  "pims, pen min, penalty mins, penalties",
  LOWER,
);
const plusMinus = stat("plusMinus", "plus-minus/plus-minus", "+/-", "plus minus, plus/minus, +-", {
  signed: true,
});
const powerPlayGoals = stat("powerPlayGoals", "power-play goal", "PPG", "pp, pp goals, powerplay goals");
const shortHandedGoals = stat(
  "shortHandedGoals",
  "short-handed goal",
  "SHG",
  "shorty, shorties, shorthanded goals",
);
const winningGoals = stat(
  "winningGoals",
  "winning goal",
  "GWG",
  "gw, game winner, game winners, game-winning goals",
);
const blocks = stat("blocks", "blocked shot", "BLK", "bs, block, blocks");
const shootoutStops = stat("shootoutStops", "shootout stop", "SOS", "shootout saves");
const shootoutAttempts = stat("shootoutAttempts", "shootout attempt", "SOA", "shootout shots", WORKLOAD);

const winnerNeedsAWin: Check = ({ log }) =>
  log.stats[winningGoals.key] && log.result && log.result !== "W" ? "A winning goal needs a win." : null;

const hockey = (identity: Pick<Sport, "id" | "name" | "icon" | "aliases">, penalties: Stat): Sport =>
  sport({
    ...identity,
    regulation: { length: 60, unit: "minutes" },
    deciders: { overtime: "Overtime", shootout: "Shootout" },
    roles: [
      role("Skater", "skating, skating out, forward, winger, defenceman, defenseman", {
        main: [goals, assists, penalties],
        further: [shots, plusMinus, powerPlayGoals, shortHandedGoals, winningGoals, blocks],
        derived: [points, hatTricks],
        scoring: [goals, points],
        rates: [perGame(points, "P/G"), shootingPct],
        checks: [
          atMost([goals, assists], OUR_SCORE),
          atMost([goals], shots),
          atMost([powerPlayGoals, shortHandedGoals], goals),
          atMost([winningGoals], 1),
          atMost([winningGoals], goals),
          winnerNeedsAWin,
        ],
      }),
      goalkeeper("Goalie", {
        main: [goalsAgainst, saves, minutesInGoal],
        further: [shootoutStops, shootoutAttempts, assists, penalties],
        shutouts,
        checks: [atMost([shootoutStops], shootoutAttempts), atMost([assists], OUR_SCORE)],
      }),
    ],
  });

export const iceHockey = hockey(
  { id: "ice-hockey", name: "Ice hockey", icon: "hockey-sticks", aliases: ["hockey", "ice"] },
  penaltyMinutes,
);

/** Its minor penalties last a minute and a half. */
export const rollerHockey = hockey(
  {
    id: "roller-hockey",
    name: "Roller hockey",
    icon: "rollerblade",
    aliases: ["hockey", "roller", "inline", "inline hockey"],
  },
  { ...penaltyMinutes, type: "decimal" },
);
