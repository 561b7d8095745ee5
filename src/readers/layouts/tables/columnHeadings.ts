import { type Facts, type Line, oneLine } from "../../cells/facts";
import { countOf } from "../../counting";
import { roleOf } from "../headers";
import type { Plan } from "./plan";

/** What the top of a column of games says about all of them. */
export type ColumnHeading = { date?: Facts; time?: Facts; venue?: string };

function withCell(
  heading: ColumnHeading,
  cell: Facts,
  isSecondLine: boolean,
  isAlone: boolean,
): ColumnHeading {
  const names = cell.phrases.filter(
    ({ kind }) =>
      kind === "place" || kind === "venue" || (!isAlone && (kind === "name" || kind === "number")),
  );
  const name = roleOf(cell) && !isSecondLine ? "" : oneLine(names.map(({ text }) => text).join(" "));
  return {
    date: cell.date ? cell : heading.date,
    time: cell.times.length > 0 ? cell : heading.time,
    venue: name && isSecondLine && heading.venue ? `${heading.venue} ${name}` : name || heading.venue,
  };
}

/**
 * The headings of a grid's columns after a line that names their venues, times or dates, or null if it does not.
 * A heading reaches to the right over blanks, as a merged cell does, and may run over two lines.
 */
export function headingsAfter(
  line: Line,
  { slots, venues, isByTeam }: Plan,
  headings: ColumnHeading[],
  isSecondLine: boolean,
): ColumnHeading[] | null {
  if (isByTeam) return null;
  const isTitle = (cell: Facts | undefined): boolean =>
    Boolean(cell && /[\p{L}\d]/u.test(cell.text) && !/team|opponent/i.test(roleOf(cell) ?? ""));
  const cells = slots.map(([first = 0, last = first]) => {
    const overVenue = venues.length > 1 && venues.includes(first - 1) ? line[first - 1] : undefined;
    return overVenue?.times.length ? overVenue : line.slice(first, last + 1).find(isTitle);
  });
  const isAlone = slots.length === 1;
  if (
    isAlone
      ? !cells[0]?.phrases.some(({ kind }) => kind === "place") || cells[0].date
      : countOf(cells, Boolean) < 2
  )
    return null;
  let reaching: Facts | undefined;
  return cells.map((cell, slot) => {
    reaching = cell ?? (isSecondLine ? undefined : reaching);
    return reaching
      ? withCell(headings[slot] ?? {}, reaching, isSecondLine && !isAlone, isAlone)
      : (headings[slot] ?? {});
  });
}
