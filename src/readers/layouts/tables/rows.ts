import { isZone } from "@/lib/time";

import { BLANK, type Facts, filledIn, type Line, oneLine, yearsIn } from "../../cells/facts";
import { type Phrase, weekdayIn } from "../../cells/phrases";
import { isBye, isNumberedPlace, isOtherEvent, isTotal } from "../../cells/words";
import { atEachStart, type Entry, newEntry, unclearParts } from "../../entry";
import { checkLimit } from "../../limits";
import {
  type Above,
  canHeadDay,
  dateOfGame,
  type Dating,
  isSmudge,
  noteTitle,
  startDay,
  undated,
} from "../above";
import { type ColumnHeading, headingsAfter } from "./columnHeadings";
import { isGame, type Pairing, pairingIn } from "./pairings";
import type { Plan } from "./plan";
import {
  cellAt,
  columnsFor,
  dateCellOf,
  lengthIn,
  pointsIn,
  resultIn,
  startIn,
  statusIn,
  venueIn,
} from "./rowValues";

/** A table as it is being read from top to bottom. */
export type Walk = {
  plan: Plan;
  above: Above;
  entries: Entry[];
  headings: ColumnHeading[];
  followsHeading: boolean;
  /** What a blank cell may repeat, until the date changes. */
  ditto: { start?: Facts; venue?: string | null };
  /** The games of the line before, which a note may be about. */
  previous: Entry[];
};

type Row = { line: Line; dateCell: Facts };

const isPlace = ({ kind }: Phrase): boolean => kind === "place" || kind === "venue";

const isBlank = (line: Line, columns: number[]): boolean =>
  columns.every((at) => /^["”〃]?$/.test(cellAt(line, at).text));

/** `titles` are the header and the line over it, either of which may name each column's venue, time or date. */
export function startWalk(plan: Plan, titles: Line[], above: Above): Walk {
  const headings = titles.reduce<ColumnHeading[]>(
    (found, line) => headingsAfter(line, plan, found, false) ?? found,
    [],
  );
  return { plan, above, entries: [], headings, followsHeading: titles.length > 0, ditto: {}, previous: [] };
}

function readOtherLine(walk: Walk, { line, dateCell }: Row): void {
  const { above, previous } = walk;
  const cells = filledIn(line);
  const [first = BLANK] = cells;
  const isPrintStamp = first.date !== null && first.times.length > 0 && walk.plan.filled.time > 0.9;
  if (isPrintStamp) return;
  noteTitle(above, line);
  const headings = headingsAfter(line, walk.plan, walk.headings, walk.followsHeading);
  Object.assign(walk, {
    headings: headings ?? walk.headings,
    followsHeading: headings !== null,
    previous: [],
  });

  const date = dateCell.date ? dateCell : cells.slice(0, 2).find(canHeadDay);
  const start = headings ? undefined : cells.find(({ times }) => times.length > 0);
  if (!headings && cells.length <= (date ? 2 : 1))
    above.venue = cells.flatMap(({ phrases }) => phrases).find(isPlace)?.text ?? above.venue;
  if (date || start) walk.ditto = { start };
  if (date) startDay(above, date, true);
  else if (isSmudge(line) || dateCell.unclear) above.day = null;
  else if (cells.length <= 2 && cells.some(({ status }) => status) && previous.length === 1)
    previous[0]?.doubts.push({
      about: "game",
      reason: `The line below it says “${oneLine(cells.at(-1)?.text ?? "")}”.`,
    });
  if (cells.some(({ phrases }) => phrases[0]?.kind === "bye")) walk.entries.push(newEntry({ kind: "bye" }));
}

/** Text in the date column that leaves the date above in force: a ditto mark, a weekday, "Week 3". */
const keepsDate = ({ text, phrases, unclear }: Facts): boolean =>
  !unclear && !/\d[/.-]\d/.test(text) && phrases.every(({ kind }) => kind === "label" || kind === "weekday");

function datingOf(
  { above, plan }: Walk,
  { line, dateCell }: Row,
  own: Facts | undefined,
  start: Facts | undefined,
  sides: string[],
): Dating {
  if (!own && !keepsDate(dateCell)) {
    above.day = null;
    return undated(
      dateCell.unclear
        ? "The date couldn't be read."
        : `“${oneLine(dateCell.text)}” couldn't be read as a date.`,
    );
  }
  const dating = dateOfGame(above, { own, start, sides, datedShare: plan.filled.date });
  const weekday = weekdayIn(cellAt(line, plan.weekday).text) ?? (own ? null : weekdayIn(dateCell.text));
  return dating.date && weekday !== null ? { ...dating, date: { ...dating.date, weekday } } : dating;
}

function venueOf(
  { plan, headings, ditto, above }: Walk,
  line: Line,
  slot: number,
  beside: (Facts | undefined)[],
): string | null {
  const columns = columnsFor(plan.venues, plan, slot);
  const phrases = beside
    .flatMap((cell) => cell?.phrases ?? [])
    .map((phrase): Phrase => {
      const isWhere =
        phrase.kind === "matchup" &&
        phrase !== beside[0]?.matchup &&
        phrase.isAt &&
        phrase.sides.length === 1;
      return isWhere ? { kind: "venue", text: phrase.sides.join() } : phrase;
    });
  const own = venueIn(line, columns, plan);
  if (own && above.venue && isNumberedPlace(own)) return `${above.venue} ${own}`;
  return (
    own ??
    (phrases.find(isPlace) ?? phrases.find(({ kind }) => kind === "name" && plan.hasVenuesInCells))?.text ??
    headings[slot]?.venue ??
    (columns.length === 0
      ? above.venue
      : plan.filled.venue < 0.75 && isBlank(line, columns)
        ? (ditto.venue ?? null)
        : null)
  );
}

function readSlot(walk: Walk, row: Row, slot: number, pairing: Pairing): Entry[] {
  const [{ plan, above }, { line, dateCell }, { sides, basis, cells }] = [walk, row, pairing];
  const matchupCell = cells.length === 1 && cells[0]?.matchup ? cells[0] : undefined;
  const ownDate = (plan.date === undefined && plan.isRagged ? line : [dateCell, matchupCell]).find(
    (cell) => cell?.date,
  );
  const ownStart = matchupCell?.times.length
    ? matchupCell
    : (startIn(line, plan, slot, dateCell) ?? walk.headings[slot]?.time);
  if (!isGame(pairing, line, plan, { date: Boolean(ownDate), start: Boolean(ownStart) })) return [];

  const repeatsStart = sides.length === 2 && plan.filled.time < 0.75 && isBlank(line, plan.times);
  const start = ownStart ?? (repeatsStart ? walk.ditto.start : undefined);
  const place = venueOf(walk, line, slot, [matchupCell, ownStart, dateCell]);
  const venue = plan.slots.length > 1 && place === sides[0] ? null : place;
  walk.ditto = { start, venue };

  const { date, sharesDate, doubts } = datingOf(
    walk,
    row,
    ownDate ?? walk.headings[slot]?.date,
    start,
    sides,
  );
  const [type = "", zone = "", year = "", division, key] = [
    plan.type,
    plan.zone,
    plan.year,
    plan.division,
    plan.id,
  ].map((at) => cellAt(line, at).text);
  const years = year ? yearsIn(year) : [];
  const entry = newEntry({
    date,
    sharesDate,
    doubts,
    kind: type && isOtherEvent(type) ? "event" : type && isBye(type) ? "bye" : pairing.kind,
    years: years.length > 0 ? years : above.years,
    zone: /\/|^UTC$/.test(zone) && isZone(zone) ? zone : null,
    durationMin: lengthIn(line, plan, start),
    sides,
    basis,
    scores: pointsIn(line, plan),
    result: resultIn(line, plan),
    venue,
    division: division || null,
    status: statusIn(line, plan, slot) ?? (above.day?.isHeading ? above.day.cell.status : null),
    key: key || null,
    title: above.title,
    sheet: above.sheet,
    cells:
      ownDate || !date || !above.day
        ? line
        : [...plan.headers.map((_, at) => cellAt(line, at)), above.day.cell],
    otherColumns: plan.slots.length === 1 ? plan.others : null,
  });
  if (above.fromPicture)
    entry.doubts.push(
      ...unclearParts({ time: [start], opponent: cells, venue: plan.venues.map((at) => line[at]) }),
    );
  return atEachStart(entry, start);
}

export function readRow(walk: Walk, line: Line): void {
  const { plan, above } = walk;
  const dateCell = dateCellOf(line, plan, above);
  if (
    !dateCell.date &&
    (line.every(({ text }) => !text) || line.some(({ text }) => text.length < 20 && isTotal(text)))
  ) {
    walk.previous = [];
    return;
  }
  if (dateCell.date && dateCell.text !== above.day?.cell.text) walk.ditto = {};

  const row = { line, dateCell };
  const pairings = plan.slots.map((columns) => pairingIn(line, columns, plan));
  const headsColumns =
    plan.slots.length > 1 &&
    plan.form !== "names" &&
    pairings.every((pairing) => !pairing || pairing.basis === "unproven");
  const games = headsColumns
    ? []
    : pairings.flatMap((pairing, slot) => (pairing ? readSlot(walk, row, slot, pairing) : []));
  if (games.length === 0) return readOtherLine(walk, row);
  checkLimit("games", walk.entries.push(...games));
  walk.previous = games;
  walk.followsHeading = false;
}
