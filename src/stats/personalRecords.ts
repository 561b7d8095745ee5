import type { Role, Stat } from "@/sports";

import { bestGames } from "./figures";
import type { LoggedGame, LoggedGames } from "./loggedGames";

/** `games` holds the game that set it and those that matched it. */
type PersonalRecord = { stat: Stat; value: number; games: LoggedGame[] };

/** The best game in each higher-is-better stat, but for those that a game has once or not at all. */
export const personalRecords = (role: Role, games: LoggedGames): PersonalRecord[] =>
  role.stats.flatMap((stat) => {
    const best = stat.direction === "higher" ? bestGames(stat, games) : null;
    const toBeat = stat.type === "bool" || stat.feat ? 1 : 0;
    return best && best.value > toBeat ? { stat, ...best } : [];
  });
