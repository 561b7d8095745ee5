import { RESULTS } from "@/games";
import { dotted, listOf, plural } from "@/lib/text";
import type { GameLog, GameResult } from "@/records";
import { type Played, WIN_RATE } from "@/sports";

import { figureOf } from "./figures";
import type { LoggedGames } from "./loggedGames";

export type WinLoss = {
  wins: number;
  losses: number;
  ties: number;
  /** The games that have a result. */
  decided: number;
  /** Those of the wins and losses that came in overtime or a shootout. */
  extraWins: number;
  extraLosses: number;
  forfeits: number;
};

/** Forfeits count as wins and losses. A game with no result counts as nothing. */
export function winLossOf(games: readonly { log: Pick<GameLog, "result" | "decidedIn"> }[]): WinLoss {
  const all = { W: 0, L: 0, T: 0 };
  const extra = { W: 0, L: 0, T: 0 };
  let forfeits = 0;
  for (const { log } of games) {
    if (!log.result) continue;
    const { letter } = RESULTS[log.result];
    all[letter]++;
    if (letter !== log.result) forfeits++;
    else if (log.decidedIn) extra[letter]++;
  }
  return {
    wins: all.W,
    losses: all.L,
    ties: all.T,
    decided: all.W + all.L + all.T,
    extraWins: extra.W,
    extraLosses: extra.L,
    forfeits,
  };
}

/** "8-3-1", or null when no game has a result. */
export const winLossText = ({ wins, losses, ties, decided }: WinLoss): string | null =>
  decided > 0 ? `${wins}-${losses}-${ties}` : null;

/** "71% win rate", with a tie as half a win. */
export function winRateText(games: readonly Played[]): string | null {
  const { value } = figureOf(WIN_RATE, games);
  return value === null ? null : `${Math.round(value * 100)}% win rate`;
}

/** What W-L-T leaves unsaid: "1 win and 6 losses in OT/SO · 2 forfeits". Empty when there is nothing. */
export function winLossNote({ extraWins, extraLosses, forfeits }: WinLoss): string {
  const extra = [
    extraWins > 0 ? plural(extraWins, "win") : "",
    extraLosses > 0 ? plural(extraLosses, "loss", "losses") : "",
  ].filter(Boolean);
  return dotted(extra.length > 0 && `${listOf(extra)} in OT/SO`, forfeits > 0 && plural(forfeits, "forfeit"));
}

/** The latest results, the earliest of them first. */
export function recentForm(games: LoggedGames, count: number = 5): GameResult[] {
  const results: GameResult[] = [];
  for (let index = games.length - 1; index >= 0 && results.length < count; index--) {
    const result = games[index]?.log.result;
    if (result) results.unshift(result);
  }
  return results;
}
