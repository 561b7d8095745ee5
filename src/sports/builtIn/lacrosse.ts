import { atMost, OUR_SCORE } from "../checks";
import { LOWER, over, perGame, rate, role, sport, stat, WORKLOAD } from "../define";
import { assists, goals, hatTricks, points, shootingPct, shots, turnovers } from "./common";
import { goalkeeper, goalsAgainst, minutesInGoal, saves, shutouts } from "./goalkeeping";

const groundBalls = stat("groundBalls", "ground ball", "GB", "gbs, loose balls");
const penaltyTime = stat("penaltyTime", "penalty minute", "PEN", "pim, penalties", {
  ...LOWER,
  label: "Penalty time",
  type: "time",
});
const causedTurnovers = stat("causedTurnovers", "caused turnover", "CT", "cto, takeaways");
const faceOffsWon = stat(
  "faceOffsWon",
  "face-off won/face-offs won",
  "FOW",
  "dc, faceoffs won, draws won, draw controls",
);
const faceOffsTaken = stat(
  "faceOffsTaken",
  "face-off taken/face-offs taken",
  "FO",
  "fot, faceoffs, draws taken",
  WORKLOAD,
);

export const lacrosse = sport({
  id: "lacrosse",
  name: "Lacrosse",
  aliases: ["lax"],
  icon: "racquetball",
  regulation: { length: 60, unit: "minutes" },
  roles: [
    role("Field", "field player, attack, midfield, middie, defender", {
      main: [goals, assists, groundBalls, penaltyTime],
      further: [shots, causedTurnovers, turnovers, faceOffsWon, faceOffsTaken],
      derived: [points, hatTricks],
      scoring: [goals, points],
      rates: [
        perGame(points, "P/G"),
        shootingPct,
        rate(
          "faceOffPct",
          "Face-off %",
          "FO%",
          "faceoff percentage, draw percentage",
          over(faceOffsWon, faceOffsTaken),
        ),
      ],
      checks: [
        atMost([goals, assists], OUR_SCORE),
        atMost([goals], shots),
        atMost([faceOffsWon], faceOffsTaken),
      ],
    }),
    goalkeeper("Goalie", {
      main: [goalsAgainst, saves, minutesInGoal],
      further: [groundBalls, stat("clears", "clear", "CLR")],
      shutouts,
      hasStreak: false,
    }),
  ],
});
