import { atMost, type Ceiling, OUR_SCORE } from "../checks";
import { LOWER, perGame, role, sport, stat, sum, totalOf, WORKLOAD } from "../define";
import type { Role } from "../types";
import { assists, goals, turnovers } from "./common";

const blocks = stat("blocks", "block", "D", "ds, blk, defensive plays");
const drops = stat("drops", "drop", "DRP", "", LOWER);
const throwaways = stat("throwaways", "throwaway", "TA", "throw aways", LOWER);
const callahans = stat("callahans", "Callahan", "CAL");
const pointsPlayed = stat("pointsPlayed", "point played/points played", "PP", "", WORKLOAD);
const scores = stat("points", "score", "G+A", "points, pts", {
  label: "Goals + assists",
  ...totalOf(goals, assists),
});
const plusMinus = stat("plusMinus", "plus-minus/plus-minus", "+/-", "plus minus, plus/minus", {
  signed: true,
  derive: sum(goals, assists, blocks, [-1, turnovers]),
});

const bothScores: Ceiling = ({ log: { ourScore, theirScore } }) =>
  ourScore === null || theirScore === null
    ? null
    : { most: ourScore + theirScore, words: `a game that ended ${ourScore}–${theirScore}` };

const position = (name: string, aliases: string): Role =>
  role(name, aliases, {
    main: [goals, assists, blocks, turnovers],
    further: [drops, throwaways, callahans, pointsPlayed],
    derived: [scores, plusMinus],
    scoring: [goals, scores],
    rates: [perGame(scores, "G+A/G")],
    checks: [
      atMost([goals, assists], OUR_SCORE),
      atMost([callahans], goals),
      atMost([drops, throwaways], turnovers),
      atMost([pointsPlayed], bothScores),
    ],
  });

export const ultimate = sport({
  id: "ultimate",
  name: "Ultimate",
  aliases: ["frisbee", "ultimate frisbee", "disc"],
  icon: "disc",
  roles: [position("Cutter", "cutting"), position("Handler", "handling")],
});
