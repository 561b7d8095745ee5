import { distance } from "fastest-levenshtein";

import type { Doubt, ProposedGame } from "@/imports";
import { groupBy } from "@/lib/lists";
import { cached } from "@/lib/memo";

import { teamKey } from "./names";
import { NO_HALF } from "./starts";

export type Placed = { game: ProposedGame; sheet: number };

const hasStart = ({ game }: Placed): boolean => game.day !== null && game.time !== null;

const flawsOf = ({ game }: Placed): number =>
  2 * game.doubts.length +
  [game.day, game.day, game.time, game.opponent, game.venue].filter((part) => part === null).length;

function readAlike(a: string, b: string): boolean {
  const [first, second] = [teamKey(a), teamKey(b)];
  return (
    first.startsWith(second) ||
    second.startsWith(first) ||
    distance(first, second) <= Math.max(first.length, second.length) / 4
  );
}

/** Nothing that both state differs, and they share enough to be one game seen in two pictures. */
function isSameSight({ game: a }: Placed, { game: b }: Placed): boolean {
  // A doubt that both have, such as a missing year, says nothing against either's reading.
  const isShared = ({ reason }: Doubt): boolean =>
    [a, b].every(({ doubts }) => doubts.some((doubt) => doubt.reason === reason));
  const sure = <Value>(game: ProposedGame, about: string, value: Value): Value | null =>
    game.doubts.some((doubt) => doubt.about === about && !isShared(doubt)) ? null : value;
  const [x, y] = [a, b].map(
    (game) =>
      [
        sure(game, "date", game.day),
        sure(game, "time", game.time),
        sure(game, "opponent", game.opponent),
      ] as const,
  );
  const agreements = [0, 1, 2].flatMap((part) => {
    const [first = null, second = null] = [x?.[part], y?.[part]];
    if (first === null || second === null) return [];
    return [part === 2 ? readAlike(String(first), String(second)) : first === second];
  });
  return agreements.every(Boolean) && agreements.length >= (x?.[2] && y?.[2] ? 1 : 2);
}

/** A game that two pictures both show is kept once, from the clearer. One cut by an edge gives way to a whole one. */
function withoutOverlaps(games: Placed[]): Placed[] {
  const sheets = [...groupBy(games, ({ sheet }) => sheet).values()];
  const atEdge = new Set(
    sheets.flatMap((sheet) => [
      sheet[0],
      sheet.at(-1),
      ...sheet.slice(
        0,
        Math.max(
          0,
          sheet.findIndex(({ game }) => game.day),
        ),
      ),
    ]),
  );
  const byDay = groupBy(games, ({ game }) => game.day);
  const dropped = new Set<Placed>();
  for (const one of [...games].reverse().sort((a, b) => flawsOf(b) - flawsOf(a))) {
    const others = atEdge.has(one) ? games : one.game.day ? (byDay.get(one.game.day) ?? []) : [];
    if (
      others.some(
        (other) =>
          other.sheet !== one.sheet && !dropped.has(other) && other.game.day && isSameSight(one, other),
      )
    )
      dropped.add(one);
  }
  return games.filter((one) => !dropped.has(one));
}

/** A source may list its games twice, once without am or pm. Rows of one log that differ in a score are two games. */
function withoutCopies(games: Placed[]): Placed[] {
  const keyOf = cached(teamKey);
  const isCopy = ({ game, sheet }: Placed, best: Placed): boolean =>
    (game.time === best.game.time || game.doubts.includes(NO_HALF)) &&
    (sheet !== best.sheet || !game.extras || !best.game.extras || game.sourceText === best.game.sourceText);
  const alike = groupBy(
    games.filter(hasStart),
    ({ game }) => `${game.day} ${(game.time ?? 0) % 720} ${game.cancelled} ${keyOf(game.opponent ?? "")}`,
  );
  const dropped = new Set(
    [...alike.values()].flatMap((copies) => {
      const [best, ...others] = copies.sort((a, b) => flawsOf(a) - flawsOf(b)) as [Placed, ...Placed[]];
      return others.filter((other) => isCopy(other, best));
    }),
  );
  return games.filter((one) => !dropped.has(one));
}

/** Keeps each game once, and flags different games that start at the same moment. */
export function withoutRepeats(placed: Placed[], fromPictures: boolean): ProposedGame[] {
  const kept = withoutCopies(fromPictures ? withoutOverlaps(placed) : placed);
  const starts = groupBy(kept.filter(hasStart), ({ game }) => `${game.day} ${game.time} ${game.cancelled}`);
  for (const { game } of [...starts.values()].filter(({ length }) => length > 1).flat())
    game.doubts.push({ about: "time", reason: "Another of these games starts at the same time." });
  return kept.map(({ game }) => game);
}
