import { dotted } from "@/lib/text";
import { derived } from "@/records";
import { type Role, rolesOf, type Sport } from "@/sports";

import { LOG_TABLES, type LoggedGame, type LoggedGames, loggedGames } from "./loggedGames";

/** The games of one sport and role, across teams. Its name is "Ice hockey · Skater". */
export type Career = { id: string; name: string; sport: Sport; role: Role; games: LoggedGames };

const lastStart = ({ games }: Career): number => games.at(-1)?.game.startAt ?? 0;

/** Splits any games by sport and role, the one played last first. A game played in two roles is in both. */
export function careersIn(games: LoggedGames): Career[] {
  const bySport = new Map<Sport, Map<Role, LoggedGame[]>>();
  for (const logged of games) {
    const { sport, team, log } = logged;
    const byRole = bySport.get(sport) ?? new Map<Role, LoggedGame[]>();
    bySport.set(sport, byRole);
    for (const role of rolesOf(sport, team, log.roles)) {
      if (!byRole.has(role)) byRole.set(role, []);
      byRole.get(role)?.push(logged);
    }
  }
  const careers = [...bySport].flatMap(([sport, byRole]) =>
    [...byRole].map(([role, own]) => ({
      id: `${sport.id}/${role.id}`,
      name: dotted(sport.name, sport.roles.length > 1 && role.name),
      sport,
      role,
      games: own,
    })),
  );
  return careers.sort((a, b) => lastStart(b) - lastStart(a) || b.games.length - a.games.length);
}

export const careersOf = derived(LOG_TABLES, (tables): readonly Career[] => careersIn(loggedGames(tables)));
