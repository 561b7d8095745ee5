import type { Doubt } from "@/imports";
import { isZone } from "@/lib/time";

import { BLANK, type Facts, filledIn, type Line, oneLine, soleKindOf, yearsIn } from "../cells/facts";
import { looseSidesOf, weekdayIn } from "../cells/phrases";
import { isBye, isOtherEvent, isTotal } from "../cells/words";
import { atEachStart, type Entry, newEntry, unclearParts } from "../entry";
import { type ColumnHeading, headingsAfter } from "./columnHeadings";
import { dateIn, noteTitle, type Place } from "./place";
import type { Plan } from "./plan";
import {
  asTime,
  cellAt,
  columnsFor,
  dateCellOf,
  lengthIn,
  nameIn,
  pointsIn,
  realigned,
  resultIn,
  statusIn,
  venueIn,
} from "./rowValues";

type Pairing = Pick<Entry, "kind" | "sides" | "basis"> & { cells: Facts[] };

function pairingIn(line: Line, columns: number[], { form, basis }: Plan): Pairing | null {
  const cells = columns.map((at) => cellAt(line, at));
  const names = cells.map(nameIn);
  const [cell] = cells;
  if (!cell) return { kind: "game", sides: [], basis, cells };
  if (!names.some(Boolean)) return null;
  if (cells.length === 2) return { kind: "game", sides: names, basis, cells };

  const { matchup, phrases, text } = cell;
  const loose = form === "loose" ? looseSidesOf(oneLine(text)) : null;
  if (loose) return { kind: "game", sides: loose, basis, cells };
  if (matchup && (form !== "names" || matchup.sides.length === 1 || !matchup.isAt))
    return {
      kind: "game",
      sides: matchup.sides,
      basis: matchup.isAt && form !== "names" ? "at" : "versus",
      cells,
    };
  if (phrases[0]?.kind === "event") return { kind: "event", sides: names, basis, cells };
  return { kind: "game", sides: names, basis: form === "names" ? basis : "unproven", cells };
}

/** Text in the date column that leaves the date above in force: a ditto mark, a weekday, "Week 3". */
const keepsDate = (cell: Facts): boolean =>
  !/\d[/.-]\d/.test(cell.text) && cell.phrases.every(({ kind }) => kind === "label" || kind === "weekday");

/** Reads a table's rows in order, carrying dates, times and venues down. It adds to `entries`. */
export function createRowReader(
  plan: Plan,
  header: Line | null,
  place: Place,
  entries: Entry[],
): (line: Line) => void {
  let headings: ColumnHeading[] = (header && headingsAfter(header, plan, [], false)) ?? [];
  let followsHeading = header !== null;
  let above: { time?: Facts; venue?: string | null; sides?: string[]; entries: Entry[] } = { entries: [] };

  function readOtherLine(line: Line, dateCell: Facts): void {
    const cells = filledIn(line);
    if (cells.length === 0) return;
    noteTitle(place, line);
    const next = headingsAfter(line, plan, headings, followsHeading);
    followsHeading = next !== null;
    headings = next ?? headings;
    const date = dateCell.date
      ? dateCell
      : cells.slice(0, 2).find((cell) => cell.date && cell.date.start < 30);
    const [first = BLANK] = cells;
    if (date && !next?.some((heading) => heading.date === date))
      Object.assign(place, { date, isHeading: true });
    else if (!next && cells.length === 1 && /place|venue/.test(soleKindOf(first) ?? ""))
      place.venue = first.phrases[0]?.text ?? null;
    else if (cells.length <= 2 && cells.some(({ status }) => status) && above.entries.length === 1)
      above.entries[0]?.doubts.push({
        about: "game",
        reason: `The line below it says “${oneLine(cells.at(-1)?.text ?? "")}”.`,
      });
    if (cells.some(({ phrases }) => phrases[0]?.kind === "bye")) entries.push(newEntry({ kind: "bye" }));
    const time = next ? undefined : cells.find(({ times }) => times.length > 0);
    above = date || time ? { time, entries: [] } : { ...above, entries: [] };
  }

  function carriedDate(dateCell: Facts, { sides }: Pairing): { cell: Facts | null; doubt?: string } {
    if (!keepsDate(dateCell)) {
      place.date = null;
      return { cell: null, doubt: `“${oneLine(dateCell.text)}” couldn't be read as a date.` };
    }
    const isUsuallyDated = plan.filled.date > 0.75;
    if (place.fromPicture && (!place.isHeading || isUsuallyDated))
      return { cell: null, doubt: "The date couldn't be read." };
    const isRematch = sides.every((side) => above.sides?.includes(side));
    const isOdd = place.date && isUsuallyDated && !dateCell.text && !isRematch;
    return {
      cell: place.date,
      doubt: isOdd ? "This row has no date, so it was given the one above." : undefined,
    };
  }

  function startIn(line: Line, slot: number, dateCell: Facts, { cells }: Pairing): Facts | undefined {
    const [stamp] = dateCell.times;
    const printed = columnsFor(plan.times, plan, slot)
      .map((at) => asTime(cellAt(line, at)))
      .find(({ times }) => times.length > 0);
    if (stamp && plan.hasLocalStamps) return { ...dateCell, times: [{ ...stamp, offset: null }] };
    const isMidnight = stamp?.time.minutes === 0;
    if (stamp && (stamp.offset === null ? !printed && !isMidnight : !printed || !isMidnight)) return dateCell;
    return (
      (cells.length === 1 ? cells.find(({ times }) => times.length > 0) : undefined) ??
      printed ??
      headings[slot]?.time
    );
  }

  function readGame(line: Line, slot: number, dateCell: Facts, pairing: Pairing): Entry[] {
    const { kind, sides, basis, cells } = pairing;
    const ownDate = dateCell.date ? dateCell : cells.find(({ date, matchup }) => date && matchup);
    const ownStart = startIn(line, slot, dateCell, pairing);
    const isWhole = sides.length === 2 && sides.every(Boolean);
    const isMarked = basis === "versus" || basis === "at";
    const hasCompany = filledIn(line).length > cells.length + 1;
    if (
      !isWhole &&
      !isMarked &&
      !ownStart &&
      !(sides.length < 2 && plan.form === "names" && (ownDate || (hasCompany && sides.length === 1)))
    )
      return [];
    if (
      !isMarked &&
      cells.some(
        ({ date, times, phrases }) =>
          (date || times.length > 0) && phrases.every((phrase) => phrase.kind === "label"),
      )
    )
      return [];

    const heading = headings[slot];
    const { cell: when, doubt } =
      (ownDate ?? heading?.date)
        ? { cell: ownDate ?? heading?.date, doubt: undefined }
        : carriedDate(dateCell, pairing);
    const isBlank = (columns: number[]): boolean =>
      columns.every((at) => /^["”〃]?$/.test(cellAt(line, at).text));
    const start =
      ownStart ?? (isBlank(plan.times) && plan.filled.time < 0.75 && isWhole ? above.time : undefined);
    const venueColumns = columnsFor(plan.venues, plan, slot);
    const venue =
      venueIn(line, venueColumns, plan) ??
      (cells.length === 1
        ? cells[0]?.phrases.find((phrase) => phrase.kind === "venue" || (isMarked && phrase.kind === "place"))
            ?.text
        : null) ??
      ownStart?.phrases.find((phrase) => phrase.kind === "place" || phrase.kind === "venue")?.text ??
      heading?.venue ??
      (isBlank(venueColumns) && plan.filled.venue < 0.75 ? above.venue : null) ??
      (plan.venues.length === 0 ? place.venue : null);
    const { date, doubts } = dateIn(
      when,
      weekdayIn(cellAt(line, plan.weekday).text) ?? weekdayIn(dateCell.date ? "" : dateCell.text),
    );
    const [{ text: zone }, years] = [
      cellAt(line, plan.zone),
      plan.year === undefined ? [] : yearsIn(cellAt(line, plan.year).text),
    ];
    const unclear: Doubt[] = place.fromPicture
      ? unclearParts({
          date: [when],
          time: [start],
          opponent: cells,
          venue: venueColumns.map((at) => line[at]),
        })
      : [];

    const entry = newEntry({
      kind: isOtherEvent(cellAt(line, plan.type).text)
        ? "event"
        : isBye(cellAt(line, plan.type).text)
          ? "bye"
          : kind,
      date,
      years: years.length > 0 ? years : place.years,
      zone: zone.includes("/") && isZone(zone) ? zone : null,
      durationMin: lengthIn(line, plan, start),
      sides,
      basis,
      scores: pointsIn(line, plan),
      result: resultIn(line, plan),
      venue,
      division: cellAt(line, plan.division).text || null,
      status:
        statusIn(
          plan.slots.length > 1
            ? line.map((cell, at) =>
                plan.slots.some((other, index) => index !== slot && other.includes(at)) ? BLANK : cell,
              )
            : line,
          plan,
        ) ??
        when?.status ??
        null,
      key: cellAt(line, plan.id).text || null,
      doubts: [...(doubt ? [{ about: "date" as const, reason: doubt }] : []), ...doubts, ...unclear],
      sheet: place.sheet,
      cells: line,
      otherColumns: plan.slots.length === 1 ? plan.others : null,
    });
    Object.assign(above, { time: start, venue, sides });
    return atEachStart(entry, start);
  }

  return (written) => {
    const line = realigned(written, plan);
    const dateCell = dateCellOf(line, plan, place);
    if (!dateCell.date && line.some(({ text }) => text.length < 20 && isTotal(text))) return;
    if (dateCell.date && dateCell.text !== place.date?.text) above = { entries: [] };
    const pairings = plan.slots.map((columns) => pairingIn(line, columns, plan));
    const isHeading =
      plan.slots.length > 1 &&
      plan.form !== "names" &&
      pairings.every((pairing) => !pairing || pairing.basis === "unproven");
    const games = isHeading
      ? []
      : pairings.flatMap((pairing, slot) => (pairing ? readGame(line, slot, dateCell, pairing) : []));
    if (games.length === 0) return readOtherLine(line, dateCell);
    if (dateCell.date) Object.assign(place, { date: dateCell, isHeading: false });
    followsHeading = false;
    above.entries = games;
    entries.push(...games);
  };
}
