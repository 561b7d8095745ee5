import { PlayerError } from "@/lib/errors";
import { groupBy } from "@/lib/lists";
import { momentOf } from "@/lib/time";
import { putLog } from "@/logs";
import { type Committed, type Core, type Draft, type Game, type Team, UNTOUCHED } from "@/records";
import { ensureVenue } from "@/venues";

import { fieldsOf, type Scheduled } from "./differences";
import { missingSeasons } from "./gameLogs/seasons";
import { createGameIds, untouchedAt } from "./identity";
import { type Import, reviewOf } from "./review";
import { type AddedRow, type MatchedRow, type RemovedRow, type ReviewRow, usualVenueId } from "./rows";
import { listedNameOf } from "./sources";
import { datedByHandIn } from "./undated";

export type Applied = { added: number; changed: number; removed: number };

function add(draft: Draft, team: Team, importBatchId: string, row: AddedRow, id: string): Game {
  const { entry, stated, sourceSaid } = row;
  const scheduled = {
    venueId: usualVenueId(team, row),
    durationMin: team.gameLengthMin,
    ...stated,
  } as Scheduled;
  const game = {
    ...scheduled,
    id,
    teamId: team.id,
    zone: entry.zone,
    timeKnown: entry.time !== null,
    importBatchId,
    sourceKey: entry.sourceKey,
    imported: { ...scheduled, ...sourceSaid },
  };
  return draft.put("game", game, entry.unedited ? draft.now : untouchedAt(draft.now));
}

/** Takes the ticked rows of one game, and notes what the source now says about it. */
function update(draft: Draft, rows: readonly MatchedRow[], isTaken: (row: ReviewRow) => boolean): void {
  const { game, entry, stated, sourceSaid, guessed } = rows[0] as MatchedRow;
  const taken = rows.filter(isTaken).flatMap(({ fields }) => fields);
  if (taken.length === 0 && entry.doubts.length > 0) return;
  // Sure news that was left unticked is not noted, so it is offered again. A guess that was turned down is.
  const declined = rows.flatMap((row) =>
    isTaken(row) || guessed || row.held === "byHand" ? [] : row.fields,
  );
  const { opponent, startAt, durationMin, venueId, cancelled } = game.imported ?? game;
  const before = { opponent, startAt, durationMin, venueId, cancelled };
  const imported = { ...before, ...sourceSaid, ...fieldsOf(before, declined) };
  const noted = { ...game, imported, sourceKey: entry.sourceKey ?? game.sourceKey };

  if (taken.length > 0) {
    const moved = { zone: entry.zone, timeKnown: true, movedFrom: game.timeKnown ? game.startAt : null };
    draft.put("game", { ...noted, ...fieldsOf(stated, taken), ...(taken.includes("startAt") && moved) });
  } else if (
    noted.sourceKey !== game.sourceKey ||
    JSON.stringify(imported) !== JSON.stringify(game.imported)
  ) {
    draft.put("game", noted, UNTOUCHED);
  }
}

function addVenues(draft: Draft, taken: readonly ReviewRow[]): void {
  const entries = taken.flatMap((row) =>
    row.kind === "added" || (row.kind === "changed" && row.fields.includes("venueId")) ? row.entry : [],
  );
  for (const [name, playedThere] of groupBy(entries, ({ venue }) => venue)) {
    if (name === null) continue;
    const venue = ensureVenue(draft, name);
    const address = playedThere.find((entry) => entry.address)?.address;
    if (address && !venue.address) draft.put("venue", { ...venue, address }, UNTOUCHED);
  }
}

function cancel(draft: Draft, { game: { id, imported } }: RemovedRow): void {
  draft.patch("game", id, { cancelled: true, imported: imported && { ...imported, cancelled: true } });
}

/**
 * Saves the rows that `isChosen` picks, in one transaction. They are matched again inside it, so that neither a
 * second tap nor a sync that has just arrived can add a game twice.
 */
export const applyImport = (
  { records, clock, newId }: Core,
  subject: Import,
  isChosen: (row: ReviewRow) => boolean,
): Promise<Committed<Applied>> =>
  records.commit((draft) => {
    const team = draft.get("team", subject.teamId);
    if (!team) throw new PlayerError("That team has been deleted, so nothing was imported.");
    const { rows, follows } = reviewOf(draft.tables, momentOf(clock), subject);
    const isTaken = (row: ReviewRow): boolean => row.tickable && isChosen(row);
    const taken = rows.filter(isTaken);
    const batchId = newId();
    const idFor = createGameIds(draft, team.id);
    const gameIds = new Map<ReviewRow, string>();
    const applied = { added: 0, changed: 0, removed: 0 };

    for (const row of taken) {
      if (row.kind !== "unchanged") applied[row.kind]++;
      if (row.kind === "removed") {
        cancel(draft, row);
        continue;
      }
      const { id } = row.kind === "added" ? add(draft, team, batchId, row, idFor(row.entry)) : row.game;
      gameIds.set(row, id);
      if (row.log) putLog(draft, { ...row.log, id }, UNTOUCHED);
    }
    const matched = rows.filter((row) => "fields" in row);
    for (const ofGame of groupBy(matched, ({ game }) => game).values()) update(draft, ofGame, isTaken);
    addVenues(draft, taken);
    if (subject.addSeasons)
      for (const season of missingSeasons(draft.tables, team.id, taken))
        draft.put("season", season, UNTOUCHED);

    const { sourceType, origin, listedAs } = subject.proposal;
    const datedByHand = datedByHandIn(rows, (row) => ("fields" in row ? row.game.id : gameIds.get(row)));
    const isNewName = listedAs !== null && listedAs !== listedNameOf(draft.tables, team.id);
    if (taken.length > 0 || datedByHand.length > 0 || isNewName) {
      const batch = { id: batchId, teamId: team.id, createdAt: draft.now, itemCount: taken.length };
      draft.put("importBatch", { ...batch, sourceType, origin, listedAs, follows, datedByHand });
    }
    return applied;
  });
