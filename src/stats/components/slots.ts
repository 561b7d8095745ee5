import type { ComponentType } from "react";

import type { Career } from "../careers";
import type { LoggedGames } from "../loggedGames";

/** Achievements are built on stats, so the route hands in the part that lists those of some games. */
export type AchievementsSlot = { Achievements: ComponentType<{ games: LoggedGames; career?: Career }> };
