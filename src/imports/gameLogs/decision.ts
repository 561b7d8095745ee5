import type { GameLog } from "@/records";
import type { Role } from "@/sports";

/** A win, a loss or a save, or else a hold, a blown save or no decision. The record so far may follow. */
const DECISION = /^(?:(b?w|win|won)|(b?l|loss|lost)|(sv?|save)|h|hld|hold|bsv?|nd|no decision)[\s\d(),–-]*$/i;

export const getsDecisions = ({ stats }: Role): boolean => stats.some(({ key }) => key === "pitchingWins");

/** Reads a pitcher's "W(3-0)", "SV" or "ND". Undefined when the text says anything else. */
export function readDecision(text: string): Pick<GameLog, "stats" | "result"> | undefined {
  const [known, won, lost, saved] = DECISION.exec(text.trim()) ?? [];
  if (!known) return undefined;
  return {
    stats: { pitchingWins: won ? 1 : 0, pitchingLosses: lost ? 1 : 0, pitchingSaves: saved ? 1 : 0 },
    result: won || saved ? "W" : lost ? "L" : null,
  };
}
