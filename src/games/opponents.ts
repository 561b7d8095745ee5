import { nameKey } from "@/lib/text";
import { derived, type Tables } from "@/records";

import { teamOf } from "./facts";
import { gamesInOrder } from "./lists";

/** An opponent that the league has yet to name. It has no record. */
export const isUnnamed = (opponent: string): boolean => /^t\.?b\.?[dac]\.?$/.test(nameKey(opponent));

const opponentsBySport = derived(["game", "team"], (tables) => {
  const spellings = new Map<string, Set<string>>();
  for (const game of [...gamesInOrder(tables)].reverse()) {
    const { sportId } = teamOf(tables, game);
    spellings.set(sportId, (spellings.get(sportId) ?? new Set<string>()).add(game.opponent));
  }
  return new Map([...spellings].map(([sportId, names]) => [sportId, distinctOpponents(names)]));
});

function distinctOpponents(names: Iterable<string>): string[] {
  const byKey = new Map<string, string>();
  for (const name of names) if (!isUnnamed(name) && !byKey.has(nameKey(name))) byKey.set(nameKey(name), name);
  return [...byKey.values()];
}

/** Each opponent of a sport once, in its latest spelling, the latest first. */
export const knownOpponents = (tables: Pick<Tables, "game" | "team">, sportId: string): readonly string[] =>
  opponentsBySport(tables).get(sportId) ?? [];
