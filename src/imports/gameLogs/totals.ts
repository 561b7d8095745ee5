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
  role: Role,
  logs: readonly ImportedLog[],
): { totals: Total[]; note: string } {
  const games = logs.map((log) => playedOf(sport, team, log));
  const winLoss = winLossOf(games);
  const figures = new Set([
    ...headlineFigures(role, games),
    ...role.further.map((stat) => figureOf(stat, games)),
  ]);
  const total = (label: string, value: string | null, recorded: number): Total[] =>
    value === null || recorded === 0 ? [] : [{ label, value, ...(recorded < games.length && { recorded }) }];
  const totals = [
    ...total(capitalize(gameNoun(sport)[1]), `${games.length}`, games.length),
    ...total("Record", winLossText(winLoss), winLoss.decided),
    ...[...figures].flatMap((figure) => {
      const { measure, recorded } = figure;
      return total(isRate(measure) ? measure.abbr : measure.label, figureText(figure), recorded);
    }),
  ];
  return { totals, note: winLossNote(winLoss) };
}
