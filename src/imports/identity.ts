import type { Instant } from "@/lib/time";
import { type Draft, stableId, UNTOUCHED } from "@/records";

import { createTally, type Entry } from "./entries";

/**
 * Gives new games ids that every device derives alike, so that a schedule imported on two is one set of games. The
 * time is part of it: without it, two devices that each saw one half of a doubleheader would merge them and lose a
 * game. A game that has since been moved or renamed still holds its id, and the row then takes the next.
 */
export function createGameIds(draft: Draft, teamId: string): (entry: Entry) => string {
  const nextTurn = createTally();
  return (entry) => {
    const { slot, time } = entry.unedited?.day ? entry.unedited : entry;
    const listed = `${time} ${slot}`;
    for (;;) {
      const id = stableId("game", teamId, listed, nextTurn(listed));
      if (!draft.get("game", id)) return id;
    }
  };
}

/** In seconds, so it loses to every edit as `UNTOUCHED` does, but of two untouched copies the later one wins. */
export const untouchedAt = (now: Instant): Instant => UNTOUCHED + Math.floor(now / 1000);
