import { WIN_RATE } from "@/sports";
import {
  type Career,
  careersIn,
  figureOf,
  figureText,
  gameNoun,
  isBetter,
  isRate,
  knownHeadlines,
  type LoggedGames,
  type Measure,
  perGameText,
  shortLabel,
} from "@/stats";

export type Comparison = {
  label: string;
  before: string;
  now: string;
  /** Null when either is unknown, when they read the same, and for workload. */
  change: { rose: boolean; isBetter: boolean } | null;
};

const FIGURES = 4;

/** Totals are compared a game, since one season may be shorter, or still under way. */
function compare(measure: Measure, earlier: LoggedGames, games: LoggedGames): Comparison {
  const isTotal = !isRate(measure) && measure.aggregate === "sum";
  const read = (among: LoggedGames): { value: number | null; text: string } => {
    const figure = figureOf(measure, among);
    return isTotal
      ? { value: figure.perGame, text: perGameText(figure) }
      : { ...figure, text: figureText(figure) };
  };
  const [before, now] = [read(earlier), read(games)];
  const isJudged = before.text !== now.text && measure.direction !== "workload";
  return {
    label: isTotal ? `${measure.label} a ${gameNoun(games[0]?.sport)[0]}` : shortLabel(measure),
    before: before.text,
    now: now.text,
    change:
      isJudged && before.value !== null && now.value !== null
        ? { rose: now.value > before.value, isBetter: isBetter(measure, now.value, before.value) }
        : null,
  };
}

/** The win rate of two seasons, and the main figures of one role in them. */
export function compareSeasons(earlier: LoggedGames, games: LoggedGames, career: Career): Comparison[] {
  const earlierInRole = careersIn(earlier).find(({ id }) => id === career.id)?.games ?? [];
  const own = knownHeadlines(career.role, career.games, FIGURES)
    .filter(({ measure }) => measure.key !== WIN_RATE.key)
    .map(({ measure }) => compare(measure, earlierInRole, career.games));
  return [compare(WIN_RATE, earlier, games), ...own];
}
