import { type Played, type Role, rolesOf, type Stat, WIN_RATE } from "@/sports";

import { type Figure, figureOf, type Measure } from "./figures";
import type { LoggedGame } from "./loggedGames";

const LEADING_RATES = 2;

const isGood = ({ direction }: Stat): boolean => direction === "higher";

/** Such a rate repeats what stands beside its stat's total. */
const isPlainAverage = ({ key }: Measure): boolean => key.endsWith("PerGame");

/** In the order that players quote them. Rates lead where the first is more than an average, as for a goalie. */
function headlineMeasures({ rates, main, derived, further }: Role): Set<Measure> {
  const own = rates.filter(({ key }) => key !== WIN_RATE.key);
  const ratesLead = own[0] && !isPlainAverage(own[0]);
  return new Set([
    ...(ratesLead ? own.slice(0, LEADING_RATES) : []),
    ...main.filter(isGood),
    ...derived.filter(isGood),
    ...main,
    ...further.filter(isGood),
  ]);
}

/** A role's figures, the most quoted first. A main stat is there even when it was never recorded. */
export const headlineFigures = (role: Role, games: readonly Played[]): Figure[] =>
  [...headlineMeasures(role)]
    .map((measure) => figureOf(measure, games))
    .filter(({ measure, value }) => value !== null || role.main.some((stat) => stat === measure));

/** What has something to chart: the first good main stat, the headline figures, then the other rates. */
export const chartedMeasures = (role: Role, games: readonly Played[]): Measure[] =>
  [
    ...new Set([
      ...role.main.filter(isGood).slice(0, 1),
      ...headlineMeasures(role),
      ...role.rates.filter((rate) => !isPlainAverage(rate)),
    ]),
  ].filter((measure) => figureOf(measure, games).value !== null);

/** The first few headline figures that have a value. */
export function knownHeadlines(role: Role, games: readonly Played[], count: number): Figure[] {
  const known: Figure[] = [];
  for (const measure of headlineMeasures(role)) {
    const figure = figureOf(measure, games);
    if (figure.value !== null) known.push(figure);
    if (known.length === count) break;
  }
  return known;
}

const A_LINE = 3;

/**
 * What is worth telling of one game: its main stats and their sum, then anything further that went
 * well. Zeros only fill up a short line.
 */
export function gameFigures(logged: LoggedGame): Figure[] {
  const roles = rolesOf(logged.sport, logged.team, logged.log.roles);
  const known = (stats: Stat[]): Figure[] =>
    [...new Set(stats)].map((stat) => figureOf(stat, [logged])).filter(({ recorded }) => recorded > 0);
  const main = known(roles.flatMap((role) => role.main));
  const extras = known(
    roles.flatMap(({ derived, further }) => [
      ...derived.filter(({ knownPart }) => knownPart),
      ...further.filter(isGood),
    ]),
  );
  const told = [...main, ...extras].filter(({ value }) => value !== 0);
  const zeros = main.filter(({ value }) => value === 0).slice(0, Math.max(0, A_LINE - told.length));
  return [...main, ...extras].filter((figure) => told.includes(figure) || zeros.includes(figure));
}
