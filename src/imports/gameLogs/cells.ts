import { deriveResult } from "@/logs";
import { type GameLog, LIMITS } from "@/records";

import type { Doubt } from "../proposal";
import { isBlank, type LogPlan, type Meaning, meaningAs, readCount, readStat, saysSatOut } from "./columns";
import { readDecision } from "./decision";
import { asLogged, readOutcome } from "./outcome";

export type ImportedLog = Omit<GameLog, "id" | "updatedAt" | "loggedAt" | "resultOverridden">;

/** A cell that can't be read is left unknown, and its row is flagged. */
export type LogReading = { log: ImportedLog | null; doubts: readonly Doubt[] };

export const NO_LOG: LogReading = { log: null, doubts: [] };

type Building = ImportedLog & { forfeit: boolean; scoresInOneCell: boolean; hasSets: boolean };

function takeOutcome(log: Building, cell: string, asSets: boolean): boolean {
  const outcome = readOutcome(cell);
  if (!outcome) return false;
  const { scores, ...verdict } = asLogged(outcome, log.hasSets);
  if (
    scores.some(({ our, their }) => Math.max(our, their) > LIMITS.score) ||
    log.sets.length + scores.length > LIMITS.sets
  )
    return false;
  Object.assign(log, verdict);
  if (asSets || scores.length > 1) log.sets.push(...scores);
  else if (scores[0] && log.ourScore === null)
    Object.assign(log, { ourScore: scores[0].our, theirScore: scores[0].their, scoresInOneCell: true });
  return true;
}

function takeDecision(log: Building, cell: string): boolean {
  const decision = readDecision(cell);
  if (!decision) return false;
  Object.assign(log.stats, decision.stats);
  log.result ??= decision.result;
  return true;
}

/** Puts one cell into the log, or says that it can't. */
function take(log: Building, meaning: Meaning, header: string, cell: string): boolean {
  if (meaning === "outcome" || meaning === "sets") return takeOutcome(log, cell, meaning === "sets");
  if (meaning === "decision") return takeDecision(log, cell);
  if (meaning === "partner") {
    log.partner = cell.trim().slice(0, LIMITS.name);
    return true;
  }
  const isScore = typeof meaning === "string";
  const value = (isScore ? readCount(cell) : readStat(meaning, header, cell)) ?? null;
  if (value === null || (isScore && value > LIMITS.score)) return false;
  if (isScore) Object.assign(log, { [meaning]: value, scoresInOneCell: false });
  else log.stats[meaning.key] = value;
  return true;
}

function finished({ forfeit, scoresInOneCell, hasSets, ...log }: Building): ImportedLog {
  const derived = deriveResult(log);
  const result = log.result ?? derived;
  // Many people write the winner's score first, so "L 5-3" was lost 3–5.
  const reversed = result !== derived && result !== "T" && derived !== "T";
  return {
    ...log,
    ...(reversed && scoresInOneCell && { ourScore: log.theirScore, theirScore: log.ourScore }),
    ...(reversed &&
      !forfeit &&
      log.ourScore === null && { sets: log.sets.map(({ our, their }) => ({ our: their, their: our })) }),
    result: forfeit && (result === "W" || result === "L") ? `forfeit${result}` : result,
  };
}

/** The log in a row's cells. Blanks stay unknown, and a row with nothing else has no log. */
export function readLog(
  { roles: inSheet, roleColumn, meanings, alsoTheirScore, hasSets }: LogPlan,
  cells: Readonly<Record<string, string>> = {},
): LogReading {
  const roles = roleColumn?.rolesIn.get(cells[roleColumn.header] ?? "") ?? inSheet.slice(0, 1);
  const filled = Object.entries(cells).flatMap(([header, cell]) => {
    const planned = meanings.get(header);
    const meaning = planned && !isBlank(cell) && meaningAs(roles, planned, header);
    return meaning ? { meaning, header, cell } : [];
  });
  if (filled.some(({ cell }) => saysSatOut(cell))) return NO_LOG;
  const log: Building = {
    ...{ ourScore: null, theirScore: null, result: null, decidedIn: null, partner: null },
    ...{ roles: roles.map(({ id }) => id), stats: {}, sets: [], forfeit: false, scoresInOneCell: false },
    hasSets,
  };
  const doubts: Doubt[] = [];
  for (const { meaning, header, cell } of filled) {
    if (!take(log, meaning, header, cell))
      doubts.push({
        about: "game",
        reason: `Couldn't read “${cell.slice(0, 40)}” under ${header}, so it stays unknown.`,
      });
  }
  const against = filled.find(({ header }) => header === alsoTheirScore);
  if (against && log.ourScore !== null && log.theirScore === null)
    take(log, "theirScore", against.header, against.cell);
  return { log: doubts.length < filled.length ? finished(log) : null, doubts };
}
