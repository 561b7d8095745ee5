import { cachedPer } from "@/lib/memo";

import { BLANK, type Facts, type Line, readCell } from "../../cells/facts";
import { weekdayIn } from "../../cells/phrases";
import { monthIn } from "../above";

type Part = { kind: "month" | "weekday" | "day"; cell: Facts; row: number; column: number };

const kindOf = cachedPer(({ text, date }: Facts): Part["kind"] | null => {
  if (date || !text || text.length > 20) return null;
  if (monthIn(text)) return "month";
  if (weekdayIn(text) !== null) return "weekday";
  const rest = text.replace(/\b\d\d?(?:st|nd|rd|th)?\b/i, "");
  return rest === "" || weekdayIn(rest) !== null ? "day" : null;
});

const areClose = (a: Part, b: Part): boolean =>
  Math.abs(a.row - b.row) <= 2 && Math.abs(a.column - b.column) <= (a.row === b.row ? 1 : 0);

/** Joins a date that is stacked like a calendar leaf: JAN over 13, 13 over JAN, or WED over 13 under a month's heading. */
export function withStackedDates(written: Line[]): Line[] {
  const parts = written.flatMap((line, row) =>
    line.flatMap((cell, column): Part[] => {
      const kind = kindOf(cell);
      return kind ? [{ kind, cell, row, column }] : [];
    }),
  );
  const lines = [...written];
  const used = new Set<Part>();
  let heading: string | undefined;

  parts.forEach((part, index) => {
    if (part.kind === "month" && part.cell.text.length > 3) heading = part.cell.text;
    if (part.kind !== "day") return;
    const near = [-1, 1, -2, 2]
      .flatMap((step) => parts[index + step] ?? [])
      .filter((other) => !used.has(other) && areClose(part, other));
    const month = near.find(({ kind, cell }) => kind === "month" && !/\d/.test(cell.text));
    const weekday = near.find(({ kind }) => kind === "weekday");
    const weekdayName = weekday?.cell.text ?? /\p{L}{3,}/u.exec(part.cell.text)?.[0] ?? "";
    if (!month && !(heading && weekdayName)) return;
    const joined = readCell(
      `${weekdayName} ${/\d+/.exec(part.cell.text)?.[0]} ${month?.cell.text ?? heading}`,
    );
    if (!joined.date) return;

    const pieces = [part, month, weekday]
      .filter((piece) => piece !== undefined)
      .sort((a, b) => a.row - b.row);
    const date = { ...joined, unclear: pieces.some(({ cell }) => cell.unclear) };
    pieces.forEach((piece, order) => {
      used.add(piece);
      lines[piece.row] = (lines[piece.row] ?? []).map((cell, column) =>
        column !== piece.column ? cell : order === 0 ? date : BLANK,
      );
    });
  });
  return lines;
}
