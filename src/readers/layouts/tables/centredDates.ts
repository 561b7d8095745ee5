import { BLANK, type Line } from "../../cells/facts";
import { shareOf } from "../../counting";
import type { Above } from "../above";
import type { Plan } from "./plan";
import { cellAt } from "./rowValues";

const startOf = (line: Line, plan: Plan): number | null =>
  plan.times.map((at) => cellAt(line, at).times[0]?.time).find(Boolean)?.minutes ?? null;

/**
 * A printed cell that spans a day's rows has its date in the middle of them. A day's times run upwards, so the
 * days can be told apart without the dates. If each then has one date, and often not on top, it is moved there.
 */
export function withDatesOnTop(lines: Line[], plan: Plan, above: Above): Line[] {
  const column = plan.date;
  if (column === undefined || plan.filled.date > 0.75 || above.fromPicture) return lines;
  const days: { top: number; dates: number[] }[] = [];
  let last = Infinity;
  for (const [index, line] of lines.entries()) {
    const start = startOf(line, plan);
    if (start !== null && start < last) days.push({ top: index, dates: [] });
    last = start ?? last;
    if (!line[column]?.date) continue;
    if (days.length === 0) return lines;
    const isHoliday = start === null && line.some((cell, at) => at > column && cell.text);
    if (!isHoliday) days.at(-1)?.dates.push(index);
  }
  const whole = days.filter(({ dates }) => dates.length === 1);
  if (
    days[0]?.dates[0] === days[0]?.top ||
    shareOf(whole, ({ top, dates }) => dates[0] !== top) < 0.6 ||
    days.at(-1)?.dates.length === 0
  )
    return lines;

  const moved = [...lines];
  const put = (index: number, cell = BLANK): void => {
    const line = moved[index] ?? [];
    moved[index] = Array.from({ length: Math.max(line.length, column + 1) }, (_, at) =>
      at === column ? cell : cellAt(line, at),
    );
  };
  for (const { top, dates } of days) {
    const [first] = dates;
    const cell = first === undefined ? undefined : lines[first]?.[column];
    if (first !== undefined) put(first);
    put(top, cell);
  }
  return moved;
}
