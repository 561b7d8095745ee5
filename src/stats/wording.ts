import { dayOf, RESULTS, scoreOf } from "@/games";
import { capitalize, plural } from "@/lib/text";
import type { Formats } from "@/lib/time";
import { formatRate, formatStat, formatTotal, type Rate, type Sport, statPhrase } from "@/sports";

import { type Figure, isRate, leastIn, type Measure, valueIn } from "./figures";
import { type LoggedGame, type LoggedGames, teamsIn } from "./loggedGames";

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

/** The same for a game in a list, where one that is known in part reads "2+". */
export function gameValueText(measure: Measure, logged: LoggedGame): string {
  const value = valueIn(measure, logged);
  const least = value === null && !isRate(measure) ? leastIn(measure, logged) : null;
  return least ? `${valueText(measure, least)}+` : valueText(measure, value);
}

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
  const { measure, perGame } = figure;
  if (isRate(measure) || perGame === null) return null;
  if (measure.aggregate === "sum") return `${perGameText(figure)} a ${gameNoun(sport)[0]}`;
  return measure.aggregate === "avg" ? "on average" : "at best";
}

/** "8 games recorded", "8 games recorded, 2 in part". */
export const recordedText = ({ recorded, partial }: Figure, sport?: Sport): string =>
  `${plural(recorded, ...gameNoun(sport))} recorded${partial > 0 ? `, ${partial} in part` : ""}`;

/** The formula that was used for these games, or each of them where their teams keep different stats. */
export const formulaText = (rate: Rate, games: LoggedGames): string =>
  [...new Set(teamsIn(games).map(({ untrackedStats }) => rate.formula(untrackedStats)))].join(", or ");

const hasInitials = ({ abbr }: Rate): boolean => /^[A-Z]+$/.test(abbr);

/** "12 goals", ".357 AVG", "58.5% game win rate". */
export function figurePhrase(figure: Pick<Figure, "measure" | "value">): string {
  const { measure, value } = figure;
  if (isRate(measure)) {
    const name = measure.display === "percent" ? measure.label.replace("%", "rate") : measure.label;
    return `${figureText(figure)} ${measure.display === "average" || hasInitials(measure) ? measure.abbr : name.toLowerCase()}`;
  }
  return measure.aggregate === "sum" && value !== null
    ? statPhrase(measure, value)
    : `${measure.label} ${figureText(figure)}`;
}

/** For a screen reader: "Goals, 10, 1.00 a game, 10 games recorded". */
export const figureInWords = (figure: Figure, sport: Sport): string =>
  [
    figure.measure.label,
    figure.value === null ? "unknown" : figureText(figure),
    figureNote(figure, sport),
    recordedText(figure, sport),
  ]
    .filter(Boolean)
    .join(", ");

/** "W 5–3", or as much of it as is known. */
export const outcomeText = ({ log }: LoggedGame): string =>
  [log.result && RESULTS[log.result].letter, scoreOf(log)].filter(Boolean).join(" ");

/** "Oct 7 to Dec 9", from the first of these games to the last. */
export function datesText(games: LoggedGames, formats: Formats): string {
  const days = [...games.slice(0, 1), ...games.slice(-1)].map(({ game }) =>
    formats.day(dayOf(game), "short"),
  );
  return [...new Set(days)].join(" to ");
}

const LONGEST_LABEL = 12;

/** A rate with a long name goes by its initials, such as ERA. */
export const shortLabel = (measure: Measure): string =>
  isRate(measure) && hasInitials(measure) && measure.label.length > LONGEST_LABEL
    ? measure.abbr
    : measure.label;

/** What stands under a figure: "Goal" under 1, "Goals" under 2. */
export const figureCaption = ({ measure, value }: Figure): string =>
  !isRate(measure) && measure.type === "count" && value === 1 && measure.label === capitalize(measure.many)
    ? capitalize(measure.one)
    : shortLabel(measure);
