import type { GameLog, GameResult } from "@/records";
import { bestGames, type Career, leastIn, type LoggedGame } from "@/stats";

const RESULT_RANKS: Record<GameResult, number> = { W: 3, T: 2, L: 1, forfeitW: 0, forfeitL: 0 };

const marginOf = ({ ourScore, theirScore, sets }: GameLog): number =>
  ourScore !== null && theirScore !== null
    ? ourScore - theirScore
    : sets.reduce((margin, { our, their }) => margin + our - their, 0);

/**
 * The game that came nearest to the best of these games in each main higher-is-better stat. The result and then
 * the margin settle a tie. Null when no game has anything to go by.
 */
export function bestGameOf({ role, games }: Career): LoggedGame | null {
  const bests = [...new Set([...role.main, ...role.scoring.map(({ stat }) => stat)])]
    .filter(({ direction }) => direction === "higher")
    .map((stat) => ({ stat, best: bestGames(stat, games)?.value ?? 0 }))
    .filter(({ best }) => best > 0);
  const [top] = games
    .map((logged) => ({
      logged,
      showing: bests.reduce((sum, { stat, best }) => sum + (leastIn(stat, logged) ?? 0) / best, 0),
      result: logged.log.result ? RESULT_RANKS[logged.log.result] : 0,
      margin: marginOf(logged.log),
    }))
    .filter(({ showing, result }) => showing > 0 || result > 0)
    .sort((a, b) => b.showing - a.showing || b.result - a.result || b.margin - a.margin);
  return top?.logged ?? null;
}
