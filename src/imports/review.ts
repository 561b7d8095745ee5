import { availabilityOf, gamesOfTeam } from "@/games";
import { cached } from "@/lib/memo";
import type { Moment } from "@/lib/time";
import type { Game, Tables } from "@/records";
import { venueIdFor } from "@/venues";

import { differencesOf, statedBy } from "./differences";
import { gapsIn, withDoubts } from "./doubts";
import { type Edit, entriesOf, type Entry } from "./entries";
import { type LogReading, NO_LOG, readLog } from "./gameLogs/cells";
import type { LogPlan } from "./gameLogs/columns";
import { match, type Matching } from "./matching";
import type { Pair } from "./pairing";
import type { Doubt, Proposal } from "./proposal";
import type { AddedRow, MatchedRow, Move, RemovedRow, ReviewRow } from "./rows";
import { inHomeZone } from "./travel";

/** A proposal for one team, with what the player has settled about it so far. */
export type Import = {
  teamId: string;
  proposal: Proposal;
  /** By the key of the row. */
  edits?: ReadonlyMap<string, Edit>;
  /** The answers to "Same game, moved?", by the key of the new row. */
  sameGame?: ReadonlyMap<string, boolean>;
  /** Given when the rows' results and stats are to be brought in as logs. */
  logPlan?: LogPlan | null;
  /** Makes seasons for the logs that fall in none. */
  addSeasons?: boolean;
};

export type Review = Pick<Matching, "span" | "follows"> & { rows: ReviewRow[] };

const GUESSED: Doubt = {
  about: "game",
  reason: "The number of games that day has changed, so this was paired by the nearest time.",
};

/** Works out what an import would do, and saves nothing. */
export function reviewOf(
  tables: Tables,
  { now, zone }: Pick<Moment, "now" | "zone">,
  { teamId, proposal, edits, sameGame, logPlan }: Import,
): Review {
  const entries = entriesOf(inHomeZone(proposal.games, gamesOfTeam(tables, teamId), zone), edits);
  const { pairs, moves, missing, span, follows } = match(tables, teamId, proposal.origin, entries);
  const venueIdOf = cached((name: string) => venueIdFor(tables, name));

  function readingOf(entry: Entry, game?: Game): Pick<AddedRow, "key" | "entry" | "stated" | "sourceSaid"> {
    const stated = statedBy(entry, venueIdOf, game);
    const sourceSaid = entry.unedited ? statedBy(entry.unedited, venueIdOf, game) : stated;
    return { key: entry.key, entry, stated, sourceSaid };
  }

  function logIn({ startAt, cancelled, extras }: Entry, game?: Game): LogReading {
    const played = startAt !== null && startAt < now && !cancelled;
    const settled =
      game && (game.cancelled || tables.log.has(game.id) || availabilityOf(tables, game.id) === "out");
    return logPlan && played && !settled ? readLog(logPlan, extras) : NO_LOG;
  }

  function addedRow(entry: Entry, move: Move | null): AddedRow {
    const gaps = gapsIn(entry, now);
    const { log, doubts: unread } = logIn(entry);
    const doubts = [...withDoubts(entry.doubts, gaps), ...unread];
    const [ticked, tickable] = [doubts.length === 0 || entry.unedited !== null, gaps.length === 0];
    return { kind: "added", log, doubts, move, ticked, tickable, ...readingOf(entry) };
  }

  function matchedRows(entry: Entry, { game, guessed }: Pair, move: Move | null): MatchedRow[] {
    const { key, stated, sourceSaid } = readingOf(entry, game);
    const { news, byHand } = differencesOf(game, stated, now);
    const chosen = entry.unedited !== null || move !== null;
    const { log, doubts: unread } = logIn(entry, game);
    // A row with no date has a game only when the player has given it its date before.
    const own = entry.day === null ? entry.doubts.filter(({ about }) => about !== "date") : entry.doubts;
    const doubts = [...own, ...(guessed && !chosen ? [GUESSED] : []), ...unread];
    const row: MatchedRow = {
      kind: "unchanged",
      fields: [],
      held: null,
      ticked: false,
      tickable: false,
      game,
      guessed,
      log,
      doubts,
      move,
      key,
      entry,
      stated,
      sourceSaid,
    };
    if (news.length + byHand.length === 0 && !log) return [row];

    // What the player has just entered or confirmed is not something to protect them from.
    const kept = byHand.filter(
      (field) => stated[field] === sourceSaid[field] && !(move && field === "startAt"),
    );
    const offered = [...news, ...byHand.filter((field) => !kept.includes(field))];
    const change = { ...row, kind: "changed", tickable: true } as const;
    const held = tables.log.has(game.id) ? "logged" : null;
    const ticked = chosen || (!held && doubts.length === 0);
    const rows: MatchedRow[] = [
      { ...change, fields: offered, held, ticked },
      { ...change, key: `by hand ${entry.key}`, fields: kept, held: "byHand", move: null, log: null },
    ];
    return rows.filter((one) => one.fields.length > 0 || one.log);
  }

  const moveFrom = new Map<string, Move>();
  const fromSource = entries.flatMap((entry): ReviewRow[] => {
    const pair = pairs.get(entry.key);
    if (pair) return matchedRows(entry, pair, null);
    const from = moves.get(entry.key);
    if (!from) return [addedRow(entry, null)];
    const move = { from, to: entry, same: sameGame?.get(entry.key) ?? null };
    moveFrom.set(from.id, move);
    return move.same ? matchedRows(entry, { game: from, guessed: false }, move) : [addedRow(entry, move)];
  });

  const removed = missing.flatMap(({ game, covered }): RemovedRow[] => {
    const move = moveFrom.get(game.id) ?? null;
    if (move?.same) return [];
    return [
      { kind: "removed", key: game.id, game, covered, move, doubts: [], ticked: false, tickable: true },
    ];
  });
  return { rows: [...fromSource, ...removed], span, follows };
}
