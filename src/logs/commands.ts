import { type HighlightEntry, putHighlights } from "@/highlights";
import { PlayerError } from "@/lib/errors";
import type { Instant } from "@/lib/time";
import type { Committed, Core, Draft, GameLog, RecordInput } from "@/records";
import { rolesOf, sportById } from "@/sports";

import { deriveResult } from "./result";

/** `id` is the game's. A `result` is an override where it differs from what the scores or sets say. */
export type LogInput = Omit<RecordInput<"log">, "resultOverridden" | "loggedAt"> &
  Partial<Pick<GameLog, "loggedAt">>;

/** Writes a game's whole log, stamped as `draft.put` stamps it. Without roles it takes the team's. */
export function putLog(draft: Draft, input: LogInput, at?: Instant): GameLog {
  const game = draft.get("game", input.id);
  const team = game && draft.get("team", game.teamId);
  if (!team) throw new PlayerError("This game has been deleted, so it can't be logged.");
  const derived = deriveResult(input);
  const result = input.result ?? derived;
  return draft.put(
    "log",
    {
      ...input,
      result,
      resultOverridden: result !== derived,
      roles: rolesOf(sportById(draft.tables, team.sportId), team, input.roles).map(({ id }) => id),
      stats: Object.fromEntries(Object.entries(input.stats ?? {}).filter(([, value]) => value !== null)),
      loggedAt: input.loggedAt ?? draft.get("log", input.id)?.loggedAt ?? draft.now,
    },
    at,
  );
}

export const saveLog = (
  { records }: Core,
  input: LogInput,
  highlights: readonly HighlightEntry[],
): Promise<Committed> =>
  records.commit((draft) => {
    putLog(draft, input);
    putHighlights(draft, input.id, highlights);
    // A cancelled game counts for nothing, and this one was played after all.
    draft.patch("game", input.id, { cancelled: false });
  });

/** The game's highlights stay. */
export const deleteLog = ({ records }: Core, gameId: string): Promise<Committed> =>
  records.commit((draft) => draft.remove("log", gameId));
