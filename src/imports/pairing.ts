import { dayOf } from "@/games";
import { groupBy } from "@/lib/lists";
import { cachedPer } from "@/lib/memo";
import { nameKey } from "@/lib/text";
import { type Day, dayAt, type Instant } from "@/lib/time";
import type { Game } from "@/records";

import { type DatedEntry, slotFor } from "./entries";

/** Where a row or a saved game stands in a schedule. */
type Place = { day: Day; startAt: Instant; opponentKey: string; slot: string; sourceKey: string | null };

export type Placed = Place & { game: Game };

/** `guessed` when only the nearness of their times says that the two belong together. */
export type Pair = { game: Game; guessed: boolean };

function placed(game: Game, day: Day, { startAt, opponent }: Pick<Game, "startAt" | "opponent">): Placed {
  const opponentKey = nameKey(opponent);
  return { game, day, startAt, opponentKey, slot: slotFor(day, opponentKey), sourceKey: game.sourceKey };
}

export const asSaved = cachedPer((game: Game): Placed => placed(game, dayOf(game), game));

/** Where its source last had a game, by which it is still found after the player has moved or renamed it. */
export function asImported(game: Game): Placed {
  const { startAt, opponent } = game.imported ?? game;
  if (startAt === game.startAt && opponent === game.opponent) return asSaved(game);
  return placed(game, dayAt(startAt, game.zone), { startAt, opponent });
}

export const slotOf = ({ slot }: Pick<Place, "slot">): string => slot;

export const inTimeOrder = <Item extends Place>(items: readonly Item[]): Item[] =>
  [...items].sort((a, b) => a.startAt - b.startAt);

type Sides = { entries: readonly DatedEntry[]; games: readonly Placed[] };
type Join = (entry: DatedEntry, game: Game) => void;

/** Joins rows and games that have the same key, one to one and in order, and returns the rest. */
export function joinBy(
  { entries, games }: Sides,
  keyOf: (place: DatedEntry | Placed) => string | number | null,
  join: Join,
): Sides {
  const waiting = groupBy([...games].reverse(), keyOf);
  waiting.delete(null);
  const joined = new Set<DatedEntry | Placed>();
  for (const entry of entries) {
    const saved = waiting.get(keyOf(entry))?.pop();
    if (!saved) continue;
    join(entry, saved.game);
    joined.add(entry).add(saved);
  }
  const isLeft = (item: DatedEntry | Placed): boolean => !joined.has(item);
  return { entries: entries.filter(isLeft), games: games.filter(isLeft) };
}

/** Gives each of the few the nearest of the many that keeps both in order. With as many of each, that is in turn. */
function nearestInOrder<Few extends Place, Many extends Place>(
  few: readonly Few[],
  many: readonly Many[],
): [Few, Many][] {
  let next = 0;
  return few.map((one, index) => {
    const distanceTo = (at: number): number => Math.abs((many[at] as Many).startAt - one.startAt);
    const lastAllowed = many.length - few.length + index;
    while (next < lastAllowed && distanceTo(next + 1) < distanceTo(next)) next++;
    return [one, many[next++] as Many];
  });
}

/** A start says nothing about who plays there once the game is off, or when its time is only a stand-in. */
function liveStart(place: DatedEntry | Placed): Instant | null {
  const isLive =
    "game" in place ? place.game.timeKnown && !place.game.cancelled : place.time !== null && !place.cancelled;
  return isLive ? place.startAt : null;
}

const sourceKeyOf = ({ sourceKey }: Place): string | null => sourceKey;

/** Pairs rows with a team's games, one to one: by date and opponent, and what is left by an unchanged start. */
export function pairUp(entries: readonly DatedEntry[], teamGames: readonly Game[]): Map<string, Pair> {
  const pairs = new Map<string, Pair>();
  const slots = new Set(entries.map(slotOf));
  const free = new Set(teamGames);
  const join = (entry: DatedEntry, game: Game, guessed = false): void => {
    pairs.set(entry.key, { game, guessed });
    free.delete(game);
  };

  function joinSlot(slot: Sides): void {
    let left = slot.entries.some(sourceKeyOf) ? joinBy(slot, sourceKeyOf, join) : slot;
    const uneven = left.entries.length !== left.games.length;
    if (uneven) left = joinBy(left, ({ startAt }) => startAt, join);
    const [rows, games] = [inTimeOrder(left.entries), inTimeOrder(left.games)];
    if (rows.length <= games.length)
      for (const [entry, { game }] of nearestInOrder(rows, games)) join(entry, game, uneven);
    else for (const [{ game }, entry] of nearestInOrder(games, rows)) join(entry, game, uneven);
  }

  const unpaired = (): DatedEntry[] => entries.filter(({ key }) => !pairs.has(key));
  function asListed(game: Game): Placed {
    const listed = asImported(game);
    return slots.has(listed.slot) ? listed : asSaved(game);
  }

  for (const place of [asListed, asSaved]) {
    const gamesIn = groupBy(
      [...free].map(place).filter(({ slot }) => slots.has(slot)),
      slotOf,
    );
    for (const [slot, ofSlot] of groupBy(unpaired(), slotOf)) {
      const games = gamesIn.get(slot);
      if (games?.length === 1 && ofSlot.length === 1)
        join(ofSlot[0] as DatedEntry, (games[0] as Placed).game);
      else if (games) joinSlot({ entries: ofSlot, games });
    }
  }
  for (const place of [asImported, asSaved])
    joinBy({ entries: unpaired(), games: [...free].map(place) }, liveStart, join);
  return pairs;
}
