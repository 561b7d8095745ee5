import { gamesInOrder, teamOf, waitingGames } from "@/games";
import { nameKey } from "@/lib/text";
import type { Instant } from "@/lib/time";
import type { Game, Tables } from "@/records";

/** Each partner in a sport once, in their latest spelling, the latest first. */
export function knownPartners(tables: Tables, sportId: string): string[] {
  const spellings = new Set<string>();
  for (const game of [...gamesInOrder(tables)].reverse()) {
    const partner = tables.log.get(game.id)?.partner;
    if (partner && teamOf(tables, game).sportId === sportId) spellings.add(partner);
  }
  const seen = new Set<string>();
  return [...spellings].filter((name) => !seen.has(nameKey(name)) && seen.add(nameKey(name)));
}

/** The earliest other recent game that is waiting, so that streaks build in order, or else the latest older one. */
export function nextToLog(tables: Tables, now: Instant, gameId: string): Game | undefined {
  const { recent, older } = waitingGames(tables, now);
  const isOther = ({ id }: Game): boolean => id !== gameId;
  return recent.findLast(isOther) ?? older.find(isOther);
}
