import { groupBy } from "@/lib/lists";
import type { Instant } from "@/lib/time";
import { type Draft, stableId, UNTOUCHED } from "@/records";

import { type Entry, isDated } from "./entries";
import { inTimeOrder, slotOf } from "./pairing";
import type { ReviewRow } from "./rows";

const asListed = (entry: Entry): Entry => (entry.unedited?.day ? entry.unedited : entry);

/**
 * Gives new games ids that every device derives alike, so that a schedule imported on two is one set of games. As
 * in matching, a game is its date, its opponent and its turn among so many, whatever its time. A game that has
 * since been moved or renamed still holds its id, and the row then takes the next.
 */
export function createGameIds(
  draft: Draft,
  teamId: string,
  rows: readonly ReviewRow[],
): (entry: Entry) => string {
  const listed = rows.flatMap((row) => ("entry" in row ? asListed(row.entry) : [])).filter(isDated);
  const turns = new Map<Entry, string>();
  for (const ofSlot of groupBy(inTimeOrder(listed), slotOf).values())
    ofSlot.forEach((entry, turn) => turns.set(entry, `${turn}/${ofSlot.length}`));

  return (entry) => {
    const source = asListed(entry);
    for (let attempt = 0; ; attempt++) {
      const id = stableId("game", teamId, source.slot, turns.get(source) ?? "", attempt);
      if (!draft.get("game", id)) return id;
    }
  };
}

/** In seconds, so it loses to every edit as `UNTOUCHED` does, but of two untouched copies the later one wins. */
export const untouchedAt = (now: Instant): Instant => UNTOUCHED + Math.floor(now / 1000);
