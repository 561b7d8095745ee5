import { type Line, readCell } from "../../cells/facts";
import { countOf } from "../../counting";
import { isDated } from "../profiles";
import type { Plan } from "./plan";
import { cellAt, teamIn } from "./rowValues";

/** Where a game takes two rows, a team on each, puts both teams on the first. */
export function withRowPairsJoined(lines: Line[], { slots, form, basis }: Plan): Line[] {
  const [column, other] = slots.flat();
  if (column === undefined || other !== undefined || form !== "names" || basis === "opponents") return lines;
  const teamOn = (line: Line = []): string => teamIn(cellAt(line, column));
  const whenOn = (line: Line = []): string =>
    line.flatMap((cell) => (isDated(cell) ? [cell.text] : [])).join();

  const firsts = new Set<number>();
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    const isOneGame =
      teamOn(line) &&
      teamOn(next) &&
      teamOn(line) !== teamOn(next) &&
      ["", whenOn(line)].includes(whenOn(next));
    if (isOneGame && !firsts.has(index - 1) && line.some(({ times }) => times.length > 0)) firsts.add(index);
  });
  if (
    firsts.size <
    Math.max(
      2,
      0.8 *
        countOf(
          lines.keys(),
          (index) => !firsts.has(index - 1) && teamOn(lines[index]) && whenOn(lines[index]),
        ),
    )
  )
    return lines;
  return lines.map((line, index) => {
    if (!firsts.has(index)) return firsts.has(index - 1) ? [] : line;
    const next = lines[index + 1] ?? [];
    const matchup = {
      ...readCell(`${teamOn(line)} vs ${teamOn(next)}`),
      unclear: [line, next].some((one) => cellAt(one, column).unclear),
    };
    return line.map((cell, at) => (at === column ? matchup : cell));
  });
}
