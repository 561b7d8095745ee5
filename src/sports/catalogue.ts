import { cachedPer } from "@/lib/memo";
import { derived, type Tables, type Team } from "@/records";

import { BUILT_IN_SPORTS } from "./builtIn";
import { customSport } from "./custom";
import type { Role, Sport, Stat } from "./types";

const UNKNOWN = customSport({
  id: "unknown",
  name: "Other sport",
  isSetBased: false,
  hasDoubles: false,
  statDefs: [],
});

export const customSports = derived(["sport"], ({ sport }): readonly Sport[] =>
  [...sport.values()].map(customSport).sort((a, b) => a.name.localeCompare(b.name)),
);

export const allSports = derived(["sport"], (tables): readonly Sport[] => [
  ...BUILT_IN_SPORTS,
  ...customSports(tables),
]);

/** Never missing, since a team can sync before its custom sport does. */
export const sportById = (tables: Pick<Tables, "sport">, id: string): Sport =>
  allSports(tables).find((sport) => sport.id === id) ?? UNKNOWN;

/** The roles that a log names. With none it is the team's role, or else the sport's first. */
export function rolesOf(sport: Sport, team: Pick<Team, "role">, roleIds: readonly string[] = []): Role[] {
  const named = sport.roles.filter(({ id }) => roleIds.includes(id));
  return named.length > 0 ? named : [sport.roles.find(({ id }) => id === team.role) ?? sport.roles[0]];
}

/** Every stat that can be entered in any role of a sport, each once. */
export const enteredStats = cachedPer((sport: Sport): readonly Stat[] => {
  const stats = sport.roles.flatMap(({ main, further }) => [...main, ...further]);
  return [...new Map(stats.map((stat) => [stat.key, stat])).values()];
});
