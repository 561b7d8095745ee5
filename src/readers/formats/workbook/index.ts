import { type CellObject, read, SSF, utils, type WorkBook, type WorkSheet } from "@e965/xlsx";

import { PlayerError } from "@/lib/errors";
import { cached } from "@/lib/memo";
import { DAY, isoTime, utcDay } from "@/lib/time";

import type { Cell, Grid } from "../../grid";
import { checkLimit } from "../../limits";
import { eachPaced, type Pace, partOf } from "../../pace";
import { kindOf } from "../kinds";
import { createRowAdder } from "../rows";
import { recordsOfXls } from "./xls";
import { checkRepeatedCells, unpacked } from "./zip";

const MINUTES_A_DAY = 1440;
/** The most that spreadsheet programs have. */
const ROWS_IN_A_SHEET = 2 ** 20;
const NOT_A_WORKBOOK =
  "Laceup can't open this kind of file. Save it as a PDF or a spreadsheet, or copy its text and paste it.";

function parse(bytes: Uint8Array): WorkBook {
  try {
    const kind = kindOf(bytes);
    if (kind === "text") checkRepeatedCells(bytes);
    const safe = kind === "zip" ? unpacked(bytes) : kind === "oldWorkbook" ? recordsOfXls(bytes) : bytes;
    if (safe.length === 0) throw new PlayerError(NOT_A_WORKBOOK);
    return read(safe, {
      type: "array",
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: ROWS_IN_A_SHEET,
    });
  } catch (error) {
    if (error instanceof PlayerError) throw error;
    throw new PlayerError(
      /password|encrypt/i.test(String(error))
        ? "This workbook is locked with a password. Save a copy without one."
        : "This workbook is damaged or incomplete. Download or save it again.",
    );
  }
}

const partsShownBy = cached((format: string) => {
  const codes = SSF.is_date(format) ? format.replace(/"[^"]*"|\[[^\]]{3,}\]|\\./g, "") : "";
  const hasTime = /[hs]/i.test(codes);
  return {
    date: /[dy]|mmm/i.test(codes),
    time: hasTime,
    isLength: hasTime && (codes.includes("[") || !/h/i.test(codes)),
    half: /a\/p|am\/pm/i.test(codes),
  };
});

/** Dates and times come from their serials, so that neither the sheet's locale nor the device's zone can shift them. */
function textOf(cell: CellObject | undefined, epoch: number): string {
  if (cell?.v === undefined || cell.t === "e") return "";
  if (typeof cell.v !== "number") return String(cell.v);
  const format = String(cell.z ?? "");
  const shown = partsShownBy(format);
  if (!shown.date && !shown.time) return String(Number(cell.v.toPrecision(12)));
  if (shown.isLength) return utils.format_cell(cell);

  const minutes = Math.round(cell.v * MINUTES_A_DAY);
  const [days, time] = [Math.floor(minutes / MINUTES_A_DAY), minutes % MINUTES_A_DAY];
  const day = shown.date && days > 0 ? utcDay(epoch + days * DAY) : "";
  if (day && time === 0) return day;
  // A sheet stores a typed "7:30" as morning, so the half of the day is only known if the cell shows it.
  const clock = shown.half && time < 720 ? `${isoTime(time)} am` : isoTime(time);
  return `${day} ${day || /hh/i.test(format) ? clock : clock.replace(/^0/, "")}`.trim();
}

function cellsOf(sheet: WorkSheet): (CellObject | undefined)[][] {
  const cells = Array.from((sheet["!data"] ?? []) as (CellObject | undefined)[][], (row) => row ?? []);
  while (cells.at(-1)?.every((cell) => cell?.v === undefined)) cells.pop();
  checkLimit("rows", cells.length);
  let filled = 0;
  for (const { s: first, e: last } of sheet["!merges"] ?? []) {
    const below = cells.slice(first.r + 1, last.r + 1);
    checkLimit("cells", (filled += below.length));
    for (const row of below) if (row.length > 0) row[first.c] = cells[first.r]?.[first.c];
  }
  return cells;
}

/** A grid for each visible worksheet. A cell merged down several rows fills them all. */
export async function readWorkbook(bytes: Uint8Array, pace: Pace): Promise<Grid[]> {
  const { SheetNames: names, Sheets: sheets, Workbook: details } = parse(bytes);
  const epoch = details?.WBProps?.date1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const addRow = createRowAdder();
  const grids: Grid[] = [];
  for (const [index, name] of names.entries()) {
    const sheet = sheets[name];
    if (!sheet || details?.Sheets?.[index]?.Hidden) continue;
    const rows: Cell[][] = [];
    await eachPaced(cellsOf(sheet), partOf(pace, index, names.length), (row) =>
      addRow(
        rows,
        row.map((cell) => textOf(cell, epoch)),
      ),
    );
    grids.push({ name, rows });
  }
  return grids;
}
