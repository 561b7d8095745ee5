import { capitalize } from "@/lib/text";
import type { Team } from "@/records";
import { playedOf, type Role, type Sport } from "@/sports";
import {
  figureOf,
  figureText,
  gameNoun,
  headlineFigures,
  isRate,
  winLossNote,
  winLossOf,
  winLossText,
} from "@/stats";

import type { ImportedLog } from "./cells";

/** `recorded` is given when some of the games lack it. */
export type Total = { label: string; value: string; recorded?: number };

/** What the logs add up to, for the player to hold against their own sheet before saving. */
export function totalsOf(
  sport: Sport,
  team: Team,
  roles: readonly Role[],
  logs: readonly ImportedLog[],
): { totals: Total[]; note: string } {
  const games = logs.map((log) => playedOf(sport, team, log));
  const winLoss = winLossOf(games);
  const total = (label: string, value: string | null, recorded: number): Total[] =>
    value === null || recorded === 0 ? [] : [{ label, value, ...(recorded < games.length && { recorded }) }];
  function totalsAs(role: Role): Total[] {
    const played = games.filter((_, index) => logs[index]?.roles.includes(role.id));
    const figures = new Set([
      ...headlineFigures(role, played),
      ...role.further.map((stat) => figureOf(stat, played)),
    ]);
    const suffix = role === roles[0] ? "" : ` as ${role.name.toLowerCase()}`;
    return [...figures].flatMap((figure) => {
      const { measure, recorded } = figure;
      return total((isRate(measure) ? measure.abbr : measure.label) + suffix, figureText(figure), recorded);
    });
  }
  const totals = [
    ...total(capitalize(gameNoun(sport)[1]), `${games.length}`, games.length),
    ...total("Record", winLossText(winLoss), winLoss.decided),
    ...roles.flatMap(totalsAs),
  ];
  return { totals, note: winLossNote(winLoss) };
}
