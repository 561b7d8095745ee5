import { NOON } from "@/games";
import { groupBy } from "@/lib/lists";
import { cached } from "@/lib/memo";
import { nameKey } from "@/lib/text";
import { type Day, type Instant, resolveWallTime } from "@/lib/time";

import { gapsIn, vetted, withDoubts } from "./doubts";
import type { Doubt, ProposedGame } from "./proposal";

/** The fields of a row that the player changed in the review. Saving none still confirms the row. */
export type Edit = Partial<Pick<ProposedGame, "day" | "time" | "opponent" | "venue" | "durationMin">>;

/** A proposed game with the player's edit, ready to be matched. */
export type Entry = ProposedGame & {
  /** Stays the same when an answer has the source read again. */
  key: string;
  opponentKey: string;
  /** Null without a date. Without a time, it only orders the game within its day. */
  startAt: Instant | null;
  slot: string;
  /** The row as the source gave it, when the player has edited it. */
  unedited: Entry | null;
};

export type DatedEntry = Entry & { day: Day; startAt: Instant };

export const isDated = (entry: Entry): entry is DatedEntry => entry.startAt !== null;

/** A date and an opponent, which only the games of a doubleheader share. */
export const slotFor = (day: Day | null, opponentKey: string): string => `${day} ${opponentKey}`;

/** Returns a function that says how many times it has been given this text before. */
export function createTally(): (text: string) => number {
  const counts = new Map<string, number>();
  return (text) => {
    const before = counts.get(text) ?? 0;
    counts.set(text, before + 1);
    return before;
  };
}

const REPEATED: Doubt = { about: "game", reason: "This game is listed twice." };
const SKIPPED: Doubt = { about: "time", reason: "The clocks skip that time, so it was moved forward." };

/** A game with no time starts just after the row before it, so that the day keeps the source's order. */
function setStarts(entries: Entry[]): Entry[] {
  for (const [day, ofDay] of groupBy(entries, (entry) => entry.day)) {
    if (day === null) continue;
    const firstTime = ofDay.find(({ time }) => time !== null)?.time ?? null;
    const opening = firstTime === null ? NOON : Math.max(0, firstTime - 1);
    let previous: Instant | null = null;
    for (const entry of ofDay) {
      const { instant, skipped } = resolveWallTime(day, entry.time ?? opening, entry.zone);
      previous = entry.startAt = entry.time === null && previous !== null ? previous + 1 : instant;
      if (skipped && entry.time !== null) entry.doubts = withDoubts(entry.doubts, [SKIPPED]);
    }
  }
  return entries;
}

export function entriesOf(
  games: readonly ProposedGame[],
  edits: ReadonlyMap<string, Edit> = new Map(),
): Entry[] {
  const keyOfName = cached(nameKey);
  function entryOf(game: ProposedGame, key: string, unedited: Entry | null): Entry {
    const row = vetted(game);
    const opponentKey = keyOfName(game.opponent ?? "");
    return Object.assign(row, {
      key,
      opponentKey,
      startAt: null,
      slot: slotFor(row.day, opponentKey),
      unedited,
    });
  }

  const [sameText, sameGame] = [createTally(), createTally()];
  const read = setStarts(
    games.map((game) => entryOf(game, `${sameText(game.sourceText)} ${game.sourceText}`, null)),
  );
  for (const entry of read) {
    const { day, time, slot, sourceKey, cancelled } = entry;
    if (day !== null && time !== null && !cancelled && sameGame(`${time} ${slot} ${sourceKey}`) > 0)
      entry.doubts.push(REPEATED);
  }
  if (edits.size === 0) return read;
  return setStarts(
    read.map((entry) => {
      const edit = edits.get(entry.key);
      if (!edit) return { ...entry };
      const address = "venue" in edit ? undefined : entry.address;
      return entryOf({ ...entry, ...edit, address, doubts: [] }, entry.key, entry);
    }),
  );
}

/** The rows as a team with no games would be shown them. One with no doubts starts ticked. */
export const asFirstImport = (games: readonly ProposedGame[], now: Instant): ProposedGame[] =>
  entriesOf(games).map((entry) => ({ ...entry, doubts: withDoubts(entry.doubts, gapsIn(entry, now)) }));
