import type { Played, Role, Stat } from "@/sports";

import { type Figure, figureOf, type Measure } from "./figures";

const LEADING_RATES = 2;

const isGood = ({ direction }: Stat): boolean => direction === "higher";

/** Such a rate repeats what stands beside its stat's total. */
const isPlainAverage = ({ key }: Measure): boolean => key.endsWith("PerGame");

/**
 * A role's figures in the order that players quote them. Rates lead where the sport's first is more than an
 * average, as for a goalie or a batter. A main stat is there even when it was never recorded.
 */
export function headlineFigures(role: Role, games: readonly Played[]): Figure[] {
  const ratesLead = role.rates[0] && !isPlainAverage(role.rates[0]);
  const measures = new Set<Measure>([
    ...(ratesLead ? role.rates.slice(0, LEADING_RATES) : []),
    ...role.main.filter(isGood),
    ...role.derived.filter(isGood),
    ...role.main,
    ...role.further.filter(isGood),
  ]);
  return [...measures]
    .map((measure) => figureOf(measure, games))
    .filter(({ measure, value }) => value !== null || role.main.some((stat) => stat === measure));
}
