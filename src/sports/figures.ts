import type { Team } from "@/records";

import type { Fraction, Played, Rate, Sport, Stat } from "./types";

export const regulationOf = (sport: Sport, team: Pick<Team, "regulation">): number | null =>
  team.regulation ?? sport.regulation?.length ?? null;

export const playedOf = (
  sport: Sport,
  team: Pick<Team, "regulation" | "untrackedStats">,
  log: Played["log"],
): Played => ({
  log,
  regulation: regulationOf(sport, team),
  untracked: team.untrackedStats,
});

/** One game's value of an entered or derived stat. Null is unknown. */
export const statValue = (stat: Stat, played: Played): number | null =>
  played.log.stats[stat.key] ?? stat.derive?.(played) ?? null;

/** What one game adds to each term of a rate, or null unless it has all of the rate's inputs. */
export function rateParts(rate: Rate, played: Played): Fraction[] | null {
  const parts: Fraction[] = [];
  for (const [above, below] of rate.terms) {
    const numerator = above(played);
    const denominator = numerator === null ? null : below(played);
    if (numerator === null || denominator === null) return null;
    parts.push([numerator, denominator]);
  }
  return parts;
}

/** A rate over the games that have all its inputs, and how many those are. With a zero denominator it is null. */
export function rateOver(rate: Rate, games: Iterable<Played>): { value: number | null; recorded: number } {
  const sums = rate.terms.map(() => ({ above: 0, below: 0 }));
  let recorded = 0;
  for (const played of games) {
    const parts = rateParts(rate, played);
    if (!parts) continue;
    recorded += 1;
    sums.forEach((sum, term) => {
      const part = parts[term] as Fraction;
      sum.above += part[0];
      sum.below += part[1];
    });
  }
  if (sums.some(({ below }) => below === 0)) return { value: null, recorded };
  return { value: sums.reduce((total, { above, below }) => total + above / below, 0), recorded };
}
