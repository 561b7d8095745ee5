import { type Facts, filledIn, type Line, oneLine, soleKindOf } from "../../cells/facts";
import { looseSidesOf } from "../../cells/phrases";
import { isPlaceholder, isUndecided } from "../../cells/words";
import { countOf } from "../../counting";
import type { Entry } from "../../entry";
import { isDated } from "../profiles";
import type { Plan } from "./plan";
import { cellAt, teamIn } from "./rowValues";

/** Who plays in one slot of a row, and the cells that say so. */
export type Pairing = Pick<Entry, "kind" | "sides" | "basis"> & { cells: Facts[] };

function pairingInCell(cell: Facts, { form, basis }: Plan): Omit<Pairing, "cells"> {
  const { matchup, phrases, text } = cell;
  const loose = form === "loose" ? looseSidesOf(oneLine(text)) : null;
  if (loose) return { kind: "game", sides: loose, basis };
  // In a column of names, "Men at Work" is one team.
  if (matchup && (form !== "names" || matchup.sides.length === 1 || !matchup.isAt))
    return { kind: "game", sides: matchup.sides, basis: matchup.isAt && form !== "names" ? "at" : "versus" };
  const kind = phrases[0]?.kind === "event" ? "event" : "game";
  return { kind, sides: [teamIn(cell)], basis: form === "names" ? basis : "unproven" };
}

export function pairingIn(line: Line, columns: number[], plan: Plan): Pairing | null {
  const cells = columns.map(
    (at) =>
      (plan.isRagged && !line[at]?.matchup ? line.find(({ matchup }) => matchup) : undefined) ??
      cellAt(line, at),
  );
  const isHeading = (cell: Facts): boolean =>
    isDated(cell) && cell.phrases.every(({ kind }) => kind === "label");
  if (cells.some(isHeading)) return null;
  const [first, second] = cells;
  if (!cells.some(teamIn)) {
    const isOnlySlot = !second && plan.slots.length === 1 && plan.form === "names";
    return isOnlySlot ? { kind: "game", sides: [], basis: plan.basis, cells: [] } : null;
  }
  if (!first || second) return { kind: "game", sides: cells.map(teamIn), basis: plan.basis, cells };
  const pairing = { ...pairingInCell(first, plan), cells };
  const rowTitle =
    plan.slots.length > 1 && first.matchup && soleKindOf(cellAt(line, 0)) === "name"
      ? line[0]?.text
      : undefined;
  const owner = pairing.sides.length === 1 && (plan.isByTeam ? plan.headers[columns[0] ?? 0] : rowTitle);
  return owner
    ? { ...pairing, sides: [isPlaceholder(owner) ? `${owner} team` : owner, ...pairing.sides] }
    : pairing;
}

/** Tells a game from a title or a note that happens to lie in the teams' columns. */
export function isGame(
  { sides, basis }: Pairing,
  line: Line,
  plan: Plan,
  has: { date: boolean; start: boolean },
): boolean {
  if (sides.length === 0) {
    const figures = countOf(line, (cell) => /number|score/.test(soleKindOf(cell) ?? ""));
    return has.date && (has.start || figures > (basis === "unproven" ? 0 : 1));
  }
  if (has.start || basis === "versus" || basis === "at") return true;
  const isWord = ({ text, status }: Facts): boolean => /^\D+$/.test(text) && !status && !isUndecided(text);
  if ([plan.date, plan.times[0]].every((at) => isWord(cellAt(line, at)))) return false;
  if (sides.length === 2) return sides.every(Boolean) && (has.date || !plan.isByTeam);
  return plan.form === "names" && (has.date || filledIn(line).length > 2);
}
