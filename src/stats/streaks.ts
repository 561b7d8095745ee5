import { plural } from "@/lib/text";
import { type Role, statValue } from "@/sports";

import { leastIn } from "./figures";
import type { LoggedGame, LoggedGames } from "./loggedGames";

export type Streak = {
  /** The games that extended it, with the unknown ones among them. */
  games: LoggedGames;
  length: number;
};

export type Streaks = {
  all: readonly Streak[];
  /** The one that no later game has ended. */
  current: Streak | null;
  /** Of equally long ones, the first. */
  best: Streak | null;
};

/** Whether a game extends a streak or ends it. Null, for unknown, does neither. */
export type StreakTest = (logged: LoggedGame) => boolean | null;

export function streaksOf(games: LoggedGames, test: StreakTest): Streaks {
  const all: Streak[] = [];
  let [first, last, length] = [0, 0, 0];
  games.forEach((logged, index) => {
    const holds = test(logged);
    if (holds) {
      if (length++ === 0) first = index;
      last = index;
    } else if (holds === false && length > 0) {
      all.push({ games: games.slice(first, last + 1), length });
      length = 0;
    }
  });
  const current = length > 0 ? { games: games.slice(first), length } : null;
  if (current) all.push(current);
  const best = all.reduce<Streak | null>(
    (most, one) => (one.length > (most?.length ?? 0) ? one : most),
    null,
  );
  return { all, current, best };
}

/** A tie ends a win streak, and so does a forfeit of either kind. Win streaks run over one team's games. */
export const wonOutright: StreakTest = ({ log }) => (log.result ? log.result === "W" : null);

/** Scoring streaks run over the games of one sport and role. A goal is a point even when assists are blank. */
export const scoredAtLeast =
  ({ stat, atLeast }: Role["scoring"][number]): StreakTest =>
  (logged) => {
    const value = statValue(stat, logged);
    if (value !== null) return value >= atLeast;
    return (leastIn(stat, logged) ?? 0) >= atLeast || null;
  };

/** "5 games, 1 not recorded". */
export function streakText({ games, length }: Streak): string {
  const gaps = games.length - length;
  return plural(length, "game") + (gaps > 0 ? `, ${gaps} not recorded` : "");
}
