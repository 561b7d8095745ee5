import type { Team } from "@/records";
import { formatRate, formatTotal, playedOf, rateOver, type Role, type Sport, statValue } from "@/sports";
import { winLossNote, winLossOf, winLossText } from "@/stats";

import type { ImportedLog } from "./cells";

export type Total = { label: string; value: string; /** Given when some games lack it. */ recorded?: number };

const RATES_SHOWN = 3;

/** What the logs add up to, for the player to hold against their own sheet before saving. */
export function totalsOf(sport: Sport, team: Team, role: Role, logs: readonly ImportedLog[]): { totals: Total[]; note: string } {
  const games = logs.map((log) => playedOf(sport, team, log));
  const winLoss = winLossOf(games);
  const record = winLossText(winLoss);
  const total = (label: string, value: string, recorded: number): Total[] =>
    recorded === 0 ? [] : [{ label, value, ...(recorded < games.length && { recorded }) }];

  const sums = role.stats.flatMap((stat) => {
    const values = stat.aggregate === "sum" ? games.flatMap((game) => statValue(stat, game) ?? []) : [];
    return total(stat.label, formatTotal(stat, values.reduce((sum, value) => sum + value, 0)), values.length);
  });
  const rates = role.rates.slice(0, RATES_SHOWN).flatMap((rate) => {
    const { value, recorded } = rateOver(rate, games);
    return total(rate.abbr, formatRate(rate, value), recorded);
  });
  const headline = [...total("Games", `${games.length}`, games.length), ...total("Record", record ?? "", winLoss.decided)];
  return { totals: [...headline, ...rates, ...sums], note: winLossNote(winLoss) };
}
