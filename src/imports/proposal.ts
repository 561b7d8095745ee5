import type { Day, TimeOfDay, Zone } from "@/lib/time";
import type { RecordOf } from "@/records";

/** Why a row is flagged, in the player's words, and which part of it they should look at. */
export type Doubt = { about: "date" | "time" | "opponent" | "venue" | "game"; reason: string };

/** One game as a source gave it. Null is unknown. A row with no doubts starts ticked. */
export type ProposedGame = {
  day: Day | null;
  time: TimeOfDay | null;
  zone: Zone;
  opponent: string | null;
  venue: string | null;
  /** The venue's street address. */
  address?: string;
  durationMin: number | null;
  cancelled: boolean;
  /** The source's own id for the game. */
  sourceKey: string | null;
  /** The text that the row was read from. */
  sourceText: string;
  doubts: Doubt[];
  /** The row's other cells by their headers, where results and stats may be. */
  extras?: Record<string, string>;
};

/** A doubt that one answer settles for every row. */
export type Question = {
  id: string;
  text: string;
  answers: { value: string; label: string }[];
  /** The answer that was taken without asking, which the player can still change. */
  assumed?: string;
};

/** The chosen value of each question, by its id. */
export type Answers = Readonly<Record<string, string>>;

/** What every source of games ends as, before the one review, matcher and apply. */
export type Proposal = Pick<RecordOf<"importBatch">, "sourceType" | "origin" | "listedAs"> & {
  games: ProposedGame[];
  questions: Question[];
  /** What the player should know, such as "Skipped 2 byes and 40 games of other teams". */
  notices: string[];
};
