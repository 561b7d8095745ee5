import { cachedPer } from "@/lib/memo";
import { type Played, type Rate, rateOver, rateParts, type Stat, statValue } from "@/sports";

export type Measure = Stat | Rate;

export const isRate = (measure: Measure): measure is Rate => "terms" in measure;

export type Figure = {
  measure: Measure;
  /** A rate, or a stat's total, average or best, as its sport says. Null when nothing was recorded. */
  value: number | null;
  /** The games that have the stat, or all the inputs of the rate. */
  recorded: number;
  /** Further games that add a part to a total, as goals do to points when assists are blank. */
  partial: number;
  /** A stat's average over the games recorded. */
  perGame: number | null;
};

const columns = cachedPer((games: readonly Played[]) =>
  cachedPer((measure: Measure) => games.map((played) => valueIn(measure, played))),
);

/** One game's value. Null is unknown. */
export const valueIn = (measure: Measure, played: Played): number | null =>
  isRate(measure) ? rateOver(measure, [played]).value : statValue(measure, played);

/** Each game's value, in the order of the games. */
export const valuesIn = (measure: Measure, games: readonly Played[]): readonly (number | null)[] =>
  columns(games)(measure);

/** What a game is known to add to a stat: its value, or else the parts of it that were entered. */
export const leastIn = (stat: Stat, played: Played): number | null =>
  statValue(stat, played) ?? stat.knownPart?.(played) ?? null;

/** `leastIn` for each game. */
export function leastValuesIn(stat: Stat, games: readonly Played[]): readonly (number | null)[] {
  const values = valuesIn(stat, games);
  return stat.knownPart ? games.map((played, index) => values[index] ?? leastIn(stat, played)) : values;
}

/** A game with no at-bats has no average of its own, and still counts towards the career's. */
export const countsTowards = (measure: Measure, played: Played): boolean =>
  (isRate(measure) ? rateParts(measure, played) : statValue(measure, played)) !== null;

/** Workload has no better, so its higher value counts as that. */
export const isBetter = ({ direction }: Pick<Measure, "direction">, value: number, than: number): boolean =>
  direction === "lower" ? value < than : value > than;

/** The best of the values that are known. */
export const bestAmong = (
  measure: Pick<Measure, "direction">,
  values: readonly (number | null)[],
): number | null =>
  values.reduce(
    (best, value) => (value !== null && (best === null || isBetter(measure, value, best)) ? value : best),
    null,
  );

function tally(values: readonly (number | null)[]): { total: number; count: number } {
  let [total, count] = [0, 0];
  for (const value of values) {
    if (value === null) continue;
    total += value;
    count++;
  }
  return { total, count };
}

function statFigure(stat: Stat, games: readonly Played[]): Figure {
  const values = valuesIn(stat, games);
  const whole = tally(values);
  const all = stat.knownPart ? tally(leastValuesIn(stat, games)) : whole;
  const perGame = whole.count > 0 ? whole.total / whole.count : null;
  const total = all.count > 0 ? all.total : null;
  const value =
    stat.aggregate === "sum" ? total : stat.aggregate === "avg" ? perGame : bestAmong(stat, values);
  return { measure: stat, value, recorded: whole.count, partial: all.count - whole.count, perGame };
}

const figures = cachedPer((games: readonly Played[]) =>
  cachedPer((measure: Measure): Figure =>
    isRate(measure)
      ? { measure, ...rateOver(measure, games), partial: 0, perGame: null }
      : statFigure(measure, games),
  ),
);

/** A stat or a rate over any games. A game in which it is unknown changes nothing. */
export const figureOf = (measure: Measure, games: readonly Played[]): Figure => figures(games)(measure);

/** The best single-game value, or with `direction` the highest or lowest, and every game that has it. */
export function bestGames<Game extends Played>(
  measure: Measure,
  games: readonly Game[],
  direction: Measure["direction"] = measure.direction,
): { value: number; games: Game[] } | null {
  const values =
    isRate(measure) || direction === "lower" ? valuesIn(measure, games) : leastValuesIn(measure, games);
  const value = bestAmong({ direction }, values);
  return value === null ? null : { value, games: games.filter((_, index) => values[index] === value) };
}
