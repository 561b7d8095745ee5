import type { GameLog } from "@/records";
import { setsWonAndLost } from "@/sports";

type Outcome = "W" | "L" | "T";

const compare = (ours: number, theirs: number): Outcome => (ours > theirs ? "W" : ours < theirs ? "L" : "T");

/** From both scores, or else from the majority of sets. Null when neither is known. */
export function deriveResult(
  log: Partial<Pick<GameLog, "ourScore" | "theirScore" | "sets">>,
): Outcome | null {
  const { ourScore = null, theirScore = null, sets = [] } = log;
  if (ourScore !== null && theirScore !== null) return compare(ourScore, theirScore);
  const { won, lost } = setsWonAndLost(sets);
  return sets.length > 0 ? compare(won, lost) : null;
}

export const isForfeit = (result: GameLog["result"]): boolean =>
  result === "forfeitW" || result === "forfeitL";
