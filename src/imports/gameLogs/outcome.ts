import { deriveResult } from "@/logs";
import type { GameLog } from "@/records";
import { setsWonAndLost } from "@/sports";

type ScorePair = GameLog["sets"][number];
type Outcome = Partial<Pick<GameLog, "result" | "decidedIn">> & {
  scores: ScorePair[];
  forfeit?: boolean;
};

const WORDS: [RegExp, Omit<Outcome, "scores">][] = [
  [/^(w|win|won)$/, { result: "W" }],
  [/^(l|loss|lost|lose)$/, { result: "L" }],
  [/^(t|tie|tied|d|draw|drew)$/, { result: "T" }],
  [/^(ot|overtime|aet|et|extra|extras)$/, { decidedIn: "overtime" }],
  [/^(so|shootout|pens|penalties)$/, { decidedIn: "shootout" }],
  [/^(otw|wot)$/, { result: "W", decidedIn: "overtime" }],
  [/^(otl|lot)$/, { result: "L", decidedIn: "overtime" }],
  [/^(sow|wso)$/, { result: "W", decidedIn: "shootout" }],
  [/^(sol|lso)$/, { result: "L", decidedIn: "shootout" }],
  [/^(ff|forfeit|forfeited|default|walkover)$/, { forfeit: true }],
  [/^(reg|regulation|final|f|ft|by|in|on|time|innings)$/, {}],
];

const SCORE = /(\d+)\s*[-–—:]\s*(\d+)/g;
const LONGEST = 100;

/** Reads "W", "L 1-3 (OT)", "Won by forfeit" or "11-7, 8-11". Undefined when the text says anything else. */
export function readOutcome(text: string): Outcome | undefined {
  if (text.length > LONGEST) return undefined;
  const scores = [...text.matchAll(SCORE)].map(([, our, their]) => ({
    our: Number(our),
    their: Number(their),
  }));
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const outcome: Outcome = { scores };
  for (const word of words) {
    const meaning = WORDS.find(([spelling]) => spelling.test(word));
    if (!meaning) return undefined;
    Object.assign(outcome, meaning[1]);
  }
  return scores.length + words.length > 0 ? outcome : undefined;
}

/**
 * Keeps the scores that a log holds. In a sport with sets, "2-1 (25-20, 20-25, 15-10)" opens with their tally. In
 * any other, what follows the score is its periods, a running record or the shootout that settled it.
 */
export function asLogged(outcome: Outcome, hasSets: boolean): Outcome {
  const [first, ...rest] = outcome.scores;
  if (!first || rest.length === 0) return outcome;
  if (hasSets) {
    const { won, lost } = setsWonAndLost(rest);
    const isTally = first.our + first.their === rest.length && [won, lost].includes(first.our);
    return isTally ? { ...outcome, scores: rest } : outcome;
  }
  const isShootout = outcome.decidedIn === "shootout" && first.our === first.their;
  return {
    ...(isShootout && { result: deriveResult({ sets: rest.slice(-1) }) }),
    ...outcome,
    scores: [first],
  };
}
