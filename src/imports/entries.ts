import { NOON } from "@/games";
import { groupBy } from "@/lib/lists";
import { cached } from "@/lib/memo";
import { nameKey } from "@/lib/text";
import { type Day, type Instant, instantOf } from "@/lib/time";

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
  /** How many rows before it have the same date, time and opponent. */
  repeat: number;
  /** The row as the source gave it, when the player has edited it. */
  unedited: Entry | null;
};

export type DatedEntry = Entry & { day: Day; startAt: Instant };

export const isDated = (entry: Entry): entry is DatedEntry => entry.startAt !== null;

/** Returns a function that says how many times it has been given this text before. */
function createTally(): (text: string) => number {
  const counts = new Map<string, number>();
  return (text) => {
    const before = counts.get(text) ?? 0;
    counts.set(text, before + 1);
    return before;
  };
}

const REPEATED: Doubt = { about: "game", reason: "This game is listed twice." };

/** A game with no time starts just after the row before it, so that the day keeps the source's order. */
function setStarts(entries: Entry[]): Entry[] {
  for (const [day, ofDay] of groupBy(entries, (entry) => entry.day)) {
    if (day === null) continue;
    const firstTime = ofDay.find(({ time }) => time !== null)?.time ?? null;
    const opening = firstTime === null ? NOON : Math.max(0, firstTime - 1);
    let previous: Instant | null = null;
    for (const entry of ofDay) {
      previous = entry.startAt =
        entry.time === null && previous !== null
          ? previous + 1
          : instantOf(day, entry.time ?? opening, entry.zone);
    }
  }
  return entries;
}

export function entriesOf(
  games: readonly ProposedGame[],
  edits: ReadonlyMap<string, Edit> = new Map(),
): Entry[] {
  const keyOfName = cached(nameKey);
  const entryOf = (game: ProposedGame, key: string, unedited: Entry | null): Entry =>
    Object.assign(vetted(game), {
      key,
      opponentKey: keyOfName(game.opponent ?? ""),
      startAt: null,
      repeat: 0,
      unedited,
    });

  const [sameText, sameSlot, sameGame] = [createTally(), createTally(), createTally()];
  const read = setStarts(
    games.map((game) => entryOf(game, `${sameText(game.sourceText)} ${game.sourceText}`, null)),
  );
  for (const entry of read) {
    const { day, time, opponentKey, sourceKey, cancelled } = entry;
    const slot = `${day} ${time} ${opponentKey}`;
    entry.repeat = sameSlot(slot);
    if (day !== null && time !== null && !cancelled && sameGame(`${slot} ${sourceKey}`) > 0)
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
