import { plural } from "@/lib/text";
import { formatRate, formatStat, formatTotal, type Rate, type Sport } from "@/sports";

import { type Figure, isRate, type Measure } from "./figures";
import { type LoggedGames, teamsIn } from "./loggedGames";

/** A figure over several games: 12, .357, 140.1. A yes/no stat gives a count, a share or a yes. */
export function figureText({ measure, value }: Pick<Figure, "measure" | "value">): string {
  if (isRate(measure)) return formatRate(measure, value);
  if (measure.type === "bool" && measure.aggregate === "avg")
    return formatRate({ display: "percent" }, value);
  return measure.aggregate === "max" ? formatStat(measure, value) : formatTotal(measure, value);
}

/** One game's value. */
export const valueText = (measure: Measure, value: number | null): string =>
  isRate(measure) ? formatRate(measure, value) : formatStat(measure, value);

/** A stat's average: 1.50, 58:20, 5.2 innings. */
export function perGameText({ measure, perGame }: Figure): string {
  const isWhole = !isRate(measure) && (measure.type === "time" || measure.type === "innings");
  return isWhole
    ? formatTotal(measure, perGame && Math.round(perGame))
    : formatRate({ display: "hundredths" }, perGame);
}

/** Where a sport has sets, "game" means a part of the match. */
export const gameNoun = (sport?: Sport): [one: string, many: string] =>
  sport?.setNoun ? ["match", "matches"] : ["game", "games"];

/** What stands beside a stat's figure: "1.50 a game", "on average" or "at best". */
export function figureNote(figure: Figure, sport: Sport): string | null {
  const { measure, value } = figure;
  if (isRate(measure) || value === null) return null;
  if (measure.aggregate === "sum") return `${perGameText(figure)} a ${gameNoun(sport)[0]}`;
  return measure.aggregate === "avg" ? "on average" : "at best";
}

/** "8 games recorded". */
export const recordedText = ({ recorded }: Pick<Figure, "recorded">, sport?: Sport): string =>
  `${plural(recorded, ...gameNoun(sport))} recorded`;

/** The formula that was used for these games, or each of them where their teams keep different stats. */
export const formulaText = (rate: Rate, games: LoggedGames): string =>
  [...new Set(teamsIn(games).map(({ untrackedStats }) => rate.formula(untrackedStats)))].join(", or ");
