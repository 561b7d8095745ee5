import { cachedPer } from "@/lib/memo";
import { ALL_LANGUAGES, lengthOf, readTimeRange, tokenize } from "@/lib/reading";
import { DAY, utcDay } from "@/lib/time";

import { BLANK, type Facts, type Line, oneLine, readCell, soleKindOf, type Status } from "../../cells/facts";
import { kindOfPhrase, trimmed } from "../../cells/phrases";
import { isConnector, isNumberedPlace, isUndecided, NUMBERED_PLACE } from "../../cells/words";
import { type Above, monthIn } from "../above";
import { saysUtc } from "../headers";
import type { Plan } from "./plan";

export const cellAt = (line: Line, column: number | undefined): Facts =>
  column === undefined ? BLANK : (line[column] ?? BLANK);

const monthNumbered = (text: string): string | undefined =>
  [...ALL_LANGUAGES.months].find(([, month]) => month === Number(text))?.[0];

/** The date column's cell. There, 1-13, 13 Jan 27, a spreadsheet's serial and the day of a known month are dates too. */
export function dateCellOf(line: Line, plan: Plan, above: Above): Facts {
  const cell = cellAt(line, plan.date);
  const lacksYear =
    cell.date?.date.year === null && /\p{L},? \d\d$/u.test(cell.text) && cell.phrases.length === 1;
  if ((cell.date && !lacksYear) || !cell.text) return cell;
  const { text: monthText } = cellAt(line, plan.month);
  if (monthText) above.month = monthIn(monthText) ?? monthNumbered(monthText) ?? null;
  const spelled = /^[2-6]\d{4}(\.0+)?$/.test(cell.text)
    ? utcDay(Date.UTC(1899, 11, 30) + Number(cell.text) * DAY)
    : cell.text
        .replace(/(?<=\d.* \p{L}{3,9}),? (\d\d)$/u, " '$1")
        .replace(/^(\D*\d\d?)[-.](\d\d?)$/, "$1/$2")
        .replace(/^(\p{L}+\.?,?\s)?(\d\d?(?:st|nd|rd|th)?)$/iu, above.month ? `$1 ${above.month} $2` : "$&");
  const { date, phrases } = readCell(spelled);
  return date && phrases.length === 0 ? { ...cell, date, phrases } : cell;
}

/** In a column of times, 7, 1930, 19.30 and a spreadsheet's fraction of a day are times too. */
const asTime = cachedPer((cell: Facts): Facts => {
  if (cell.times.length > 0 || !/^\d/.test(cell.text) || soleKindOf(cell) === "score") return cell;
  const span = { kind: "time", start: 0, end: cell.text.length, offset: null } as const;
  if (/^0\.\d+$/.test(cell.text)) {
    const time = { minutes: Math.round(Number(cell.text) * 1440) % 1440, half: "24h", bare: false } as const;
    return { ...cell, times: [{ ...span, time, until: null }] };
  }
  const tokens = tokenize(cell.text);
  const read = readTimeRange(tokens, 0);
  return read?.next === tokens.length ? { ...cell, times: [{ ...span, ...read.value }] } : cell;
});

/** A slot's own columns when each slot has as many, or else all of them, the nearest on its left first. */
export function columnsFor(columns: number[], { slots }: Plan, slot: number): number[] {
  if (slots.length === 1 || columns.length < 2) return columns;
  if (columns.length === slots.length) return [...columns].sort((a, b) => a - b).slice(slot, slot + 1);
  const start = slots[slot]?.[0] ?? 0;
  return [...columns.filter((at) => at < start).reverse(), ...columns.filter((at) => at > start)];
}

/** The cell that gives a slot's start: a stamp in the date column, or else a time column. */
export function startIn(line: Line, plan: Plan, slot: number, dateCell: Facts): Facts | undefined {
  const withOffset = (cell: Facts, offset: number | null): Facts => ({
    ...cell,
    times: cell.times.map((time) => ({ ...time, offset })),
  });
  const [stamp] = dateCell.times;
  if (stamp && plan.hasLocalStamps) return withOffset(dateCell, null);
  const column = columnsFor(plan.times, plan, slot).find((at) => asTime(cellAt(line, at)).times.length > 0);
  // Programs write a plain date as its midnight.
  const isTimed = stamp && (stamp.time.minutes > 0 || (stamp.offset !== null && column === undefined));
  const at = isTimed && (stamp.offset !== null || column === undefined) ? plan.date : column;
  if (at === undefined) return undefined;
  const cell = asTime(cellAt(line, at));
  return saysUtc(plan.headers[at] ?? "") && cell.times[0]?.offset === null ? withOffset(cell, 0) : cell;
}

export function lengthIn(line: Line, plan: Plan, start: Facts | undefined): number | null {
  const [from, until] = [start?.times[0]?.time, asTime(cellAt(line, plan.end)).times[0]?.time];
  if (from && until) return lengthOf(from, from.half === "open" ? { ...until, half: "open" } : until);
  const { text } = cellAt(line, plan.length);
  const clock = /^(\d+(?:\.\d+)?) ?(?::|h[a-z]* ?)(\d\d?)?/i.exec(text);
  if (clock) return Math.round(Number(clock[1]) * 60 + Number(clock[2] ?? 0));
  const amount = parseFloat(text);
  return amount > 0 ? Math.round(amount < 8 ? amount * 60 : amount) : null;
}

/** Joins a park and its field. A bare "3" takes its column's name. */
export function venueIn(line: Line, columns: number[], { headers }: Plan): string | null {
  const parts: string[] = [];
  for (const at of columns.slice(0, 2)) {
    const cell = cellAt(line, at);
    const text = trimmed(
      nameIn(cell)
        .replace(/^(?:home|away) \((.+)\)$/i, "$1")
        .replace(/^(?:@|at )| ?[([](?:map|directions)[)\]].*/gi, ""),
    );
    if (
      !text ||
      isUndecided(text) ||
      /^(?:home|away|final)$/i.test(text) ||
      (cell.status && cell.phrases.length === 0)
    )
      continue;
    const word = /field|rink|court|diamond|pitch|gym|sheet|terrain/i.exec(headers[at] ?? "")?.[0];
    if (!word && (/^[ha]$/i.test(text) || (parts.length > 0 && !NUMBERED_PLACE.test(text)))) continue;
    if (parts[0] && text.includes(parts[0])) parts.pop();
    if (word && /^#?(?:\d\d?[a-z]?|[a-z])$/i.test(text))
      parts.push(`${word[0]?.toUpperCase()}${word.slice(1).toLowerCase()} ${text}`);
    else if (!parts[0]?.includes(text)) parts.push(text);
  }
  return parts.join(" ") || null;
}

/** A cell's text as one name, without the lines that a page puts around it, such as a record or a link. */
const nameIn = cachedPer(({ text, status, phrases }: Facts): string => {
  if (status) return phrases.map((phrase) => (phrase.kind === "matchup" ? text : phrase.text)).join(" ");
  if (!text.includes("\n")) return /[\p{L}\d?]/u.test(text) && !isConnector(text) ? text : "";
  const lines = [...new Set(text.split("\n"))];
  const kinds = lines.map(kindOfPhrase);
  const words = lines.filter((_, index) => !/label|score|number|connector|note/.test(kinds[index] ?? ""));
  if (words.length === 0) return oneLine(text);
  const last = lines.at(-1) ?? "";
  return kinds.at(-1) === "number" ? `${words.join(" ")} ${last}` : words.join(" ");
});

/** No team is called "Court 1", so in the teams' column that heads the games below it. */
export const headsCourt = cachedPer(
  ({ text, matchup }: Facts): boolean => !matchup && isNumberedPlace(text.replace(/ [-–—] .*/, "")),
);

export const teamIn = (cell: Facts): string => (headsCourt(cell) ? "" : nameIn(cell));

export function statusIn(line: Line, plan: Plan, slot: number): Status | null {
  const { text } = cellAt(line, plan.status);
  const isTicked =
    /^cancel/i.test(plan.headers[plan.status ?? -1] ?? "") && /^(?:y|yes|true|1|x)$/i.test(text);
  if (isTicked || /^(?:can|canc|cxl|cancel.*)$/i.test(text)) return "cancelled";
  const isAnothers = (at: number): boolean =>
    plan.slots.some((columns, index) => index !== slot && columns.includes(at));
  return line.find(({ status }, at) => status && !isAnothers(at))?.status ?? null;
}

export function resultIn(line: Line, plan: Plan): string | null {
  const isResult = (cell: Facts): boolean =>
    cell.phrases[0]?.kind === "score" || /^(?:[WLT]|won|win|lost|loss|tie)$/i.test(cell.text);
  return (
    plan.results
      .map((at) => cellAt(line, at))
      .filter(isResult)
      .map(({ text }) => oneLine(text))
      .join(" ") || null
  );
}

export function pointsIn(line: Line, plan: Plan): [number, number] | null {
  const [first = "", second = ""] = plan.points.map((at) => cellAt(line, at).text);
  return /^\d{1,3}$/.test(first) && /^\d{1,3}$/.test(second) ? [Number(first), Number(second)] : null;
}

/** Copying a table drops the cells that span down from above, which pulls the rest of the row to the left. */
export function realigned(line: Line, plan: Plan): Line {
  const [column] = plan.times;
  if (column === undefined || line.length >= plan.width || plan.times.some((at) => line[at]?.times.length))
    return line;
  const found = line.findIndex(({ times }) => times.length > 0);
  const isPulled =
    found >= 0 &&
    found < column &&
    line.length + column - found <= plan.width &&
    !line.some(({ date }) => date);
  return isPulled ? [...Array<Facts>(column - found).fill(BLANK), ...line] : line;
}
