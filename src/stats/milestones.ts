import type { Role, Stat } from "@/sports";

import { leastValuesIn } from "./figures";
import type { LoggedGame, LoggedGames } from "./loggedGames";

const STAT_TARGETS = [10, 25, 50, 100, 250, 500];
const GAME_TARGETS = [10, 50, 100];

/** Tenths don't add up exactly, and a total that is shown as 10 has reached 10. */
const ROUNDING = 1e-9;

export const GAMES_PLAYED: Stat = {
  key: "gamesPlayed",
  label: "Games played",
  one: "game played",
  many: "games played",
  abbr: "GP",
  aliases: [],
  type: "count",
  direction: "higher",
  aggregate: "sum",
  derive: () => 1,
};

export type Milestones = {
  stat: Stat;
  total: number;
  /** Each with the game that took the total to it or past it. */
  reached: readonly { target: number; logged: LoggedGame }[];
  /** Null once the last has been reached. */
  next: number | null;
};

export function milestonesOf(
  stat: Stat,
  games: LoggedGames,
  targets: readonly number[] = stat === GAMES_PLAYED ? GAME_TARGETS : STAT_TARGETS,
): Milestones {
  const values = leastValuesIn(stat, games);
  const reached: Milestones["reached"][number][] = [];
  let total = 0;
  let next = targets[0];
  games.forEach((logged, index) => {
    total += values[index] ?? 0;
    while (next !== undefined && total + ROUNDING >= next) {
      reached.push({ target: next, logged });
      next = targets[reached.length];
    }
  });
  return { stat, total, reached, next: next ?? null };
}

const isCounted = ({ aggregate, type, signed }: Stat): boolean =>
  aggregate === "sum" && type !== "time" && type !== "innings" && !signed;

/** The stats that have milestones, the most talked about first. */
export const countedStats = ({ main, derived, further }: Role): Stat[] =>
  [...main, GAMES_PLAYED, ...derived, ...further].filter(isCounted);

/** The milestones worth working towards: those of the higher-is-better stats that are under way. */
export const milestonesAhead = (role: Role, games: LoggedGames): Milestones[] =>
  countedStats(role)
    .filter(({ direction }) => direction === "higher")
    .map((stat) => milestonesOf(stat, games))
    .filter(({ total }) => total > 0);

export const progressOf = ({ total, next }: Milestones): number => (next === null ? 1 : total / next);

export const nearestMilestone = (role: Role, games: LoggedGames): Milestones | undefined =>
  milestonesAhead(role, games)
    .filter(({ next }) => next !== null)
    .sort((a, b) => progressOf(b) - progressOf(a))[0];
