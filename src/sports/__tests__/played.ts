import { BUILT_IN_SPORTS } from "../builtIn";
import { playedOf } from "../figures";

/** Finds a role by a path such as `softball/batter`. */
export function roleAt(path) {
  const [sportId, roleId] = path.split("/");
  const sport = BUILT_IN_SPORTS.find(({ id }) => id === sportId);
  return { sport, role: sport.roles.find(({ id }) => id === roleId) };
}

/** A game from its stats, with `us`, `them`, `sets` such as "11-7 8-11" and its team's settings beside them. */
export function played(
  sport,
  {
    us = null,
    them = null,
    result = null,
    decidedIn = null,
    sets,
    regulation = null,
    untracked = [],
    ...stats
  },
) {
  const scores = (sets?.split(" ") ?? []).map((set) => set.split("-").map(Number));
  return playedOf(
    sport,
    { regulation, untrackedStats: untracked },
    {
      ourScore: us,
      theirScore: them,
      result,
      decidedIn,
      stats,
      sets: scores.map(([our, their]) => ({ our, their })),
    },
  );
}
