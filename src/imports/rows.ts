import { groupBy } from "@/lib/lists";
import { cachedPer } from "@/lib/memo";
import type { Game, Team } from "@/records";

import type { Field, Scheduled } from "./differences";
import type { Entry } from "./entries";
import type { ImportedLog } from "./gameLogs/cells";
import type { Pair } from "./pairing";
import type { Doubt } from "./proposal";

/** "Same game, moved?", asked on both the missing game and the new row. Null until it is answered. */
export type Move = { from: Game; to: Entry; same: boolean | null };

type Shared = {
  key: string;
  /** Whether it starts ticked. */
  ticked: boolean;
  tickable: boolean;
  doubts: readonly Doubt[];
  move: Move | null;
};

type FromSource = Shared & {
  entry: Entry;
  stated: Partial<Scheduled>;
  /** `stated` without the player's edit. */
  sourceSaid: Partial<Scheduled>;
  /** The log that ticking it would write. */
  log: ImportedLog | null;
};

export type AddedRow = FromSource & { kind: "added" };

/** A game that both the league and the player have changed gets a row for each, so that they are ticked apart. */
export type MatchedRow = FromSource &
  Pair & {
    kind: "changed" | "unchanged";
    fields: readonly Field[];
    /** Why a sure change starts unticked. */
    held: "byHand" | "logged" | null;
  };

/** `covered` when the game is within the dates of the import, so that its absence means something. */
export type RemovedRow = Shared & { kind: "removed"; game: Game; covered: boolean };

export type ReviewRow = AddedRow | MatchedRow | RemovedRow;

/** The rows that the player has ticked or unticked, by key. */
export type Ticks = ReadonlyMap<string, boolean>;

export const isTicked = (row: ReviewRow, ticks: Ticks): boolean =>
  row.tickable && (ticks.get(row.key) ?? row.ticked);

/** Where a new game is played when its row doesn't say. Today's usual venue says nothing of a season long over. */
export const usualVenueId = (team: Team, { log }: AddedRow): string | null =>
  log ? null : team.defaultVenueId;

/** Where a row is listed. A missing game beyond the import's dates is folded away, unless it seems to have moved. */
export const sectionOf = (row: ReviewRow): ReviewRow["kind"] | "beyond" =>
  row.kind === "removed" && !row.covered && !row.move ? "beyond" : row.kind;

/** A row with no date stays after the one that it followed in the source, which helps to place it. */
function inDateOrder(rows: readonly ReviewRow[]): ReviewRow[] {
  let startAt = Number.MIN_SAFE_INTEGER;
  return rows
    .map((row) => ({ row, startAt: (startAt = ("entry" in row ? row.entry : row.game).startAt ?? startAt) }))
    .sort((a, b) => a.startAt - b.startAt)
    .map(({ row }) => row);
}

export const sectionsOf = cachedPer((rows: readonly ReviewRow[]) => groupBy(inDateOrder(rows), sectionOf));
