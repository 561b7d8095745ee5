import type { GameResult } from "@/records";

import { LOWER, over, rate, reaches, stat, totalOf, WORKLOAD } from "../define";

export const goals = stat("goals", "goal", "G", "gls, goals scored, ginos, tallies");
export const assists = stat("assists", "assist", "A", "ast, asst, apples, helpers");
export const shots = stat("shots", "shot", "S", "sh, sog, shots taken, shots on goal, shots on net");
export const points = stat("points", "point", "P", "pts, g+a", totalOf(goals, assists));
export const hatTricks = stat("hatTricks", "hat trick", "HT", "hatty, hatties, hattrick, hattricks", {
  feat: true,
  derive: reaches(goals, 3),
});
export const turnovers = stat("turnovers", "turnover", "TO", "tov, turns, giveaways", LOWER);
export const yellowCards = stat(
  "yellowCards",
  "yellow card",
  "YC",
  "yellow, yellows, bookings, cautions",
  LOWER,
);
export const redCards = stat("redCards", "red card", "RC", "red, reds, sent off", LOWER);
export const minutes = stat("minutes", "minute", "MIN", "mins, mp, toi, minutes played, time played", {
  ...WORKLOAD,
  type: "time",
});

export const shootingPct = rate(
  "shootingPct",
  "Shooting %",
  "S%",
  "sh%, shooting percentage",
  over(goals, shots),
);

const CREDIT: Record<GameResult, number> = { W: 1, forfeitW: 1, T: 0.5, L: 0, forfeitL: 0 };

export const WIN_RATE = rate("winPct", "Win %", "W%", "win percentage, winning percentage, win rate", {
  of: ({ log }) => log.result && CREDIT[log.result],
  per: () => 1,
  formula: "(Wins + half of ties) ÷ games",
});
