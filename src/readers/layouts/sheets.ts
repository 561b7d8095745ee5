import { cached } from "@/lib/memo";

import { BLANK, type Facts, type Line, readCell, yearsIn } from "../cells/facts";
import { countOf } from "../counting";
import type { Entry } from "../entry";
import type { Cell, Grid } from "../grid";
import { checkLimit } from "../limits";
import { eachPaced, type Pace, partOf } from "../pace";
import { type Above, monthIn, startDay, topOfSheet } from "./above";
import { blocksOf } from "./blocks";
import { readCards } from "./cards";
import { resolveLegends } from "./legends";
import { type Section, sectionsOf } from "./sections";
import { readTable } from "./tables";
import { rowsOfGames, withoutMonthGrids } from "./unfolding";

/** Below this, the picture reader's text is flagged. */
const CLEAR = 0.6;

/** Its date is the day of printing, and its 1/3 is a page number. */
const isPageFooter = (row: Cell[]): boolean =>
  countOf(row, ({ text }) => text) <= 3 &&
  row.some(({ text }, at) => /\bpage \d+(?: of \d+)?$/i.test(text) || (at === 0 && /^https?:/.test(text)));

/** Puts an "AM" or "PM" that has a cell of its own with the time before it. */
function withHalvesJoined(row: Cell[]): Cell[] {
  const isHalf = (at: number): boolean =>
    /^ ?[ap]\.?m\.?$/i.test(row[at]?.text ?? "") && /\d$/.test(row[at - 1]?.text ?? "");
  return row.map((cell, at) =>
    isHalf(at)
      ? { text: "" }
      : isHalf(at + 1)
        ? { ...cell, text: `${cell.text} ${row[at + 1]?.text}` }
        : cell,
  );
}

/** Where few games have a whole date and time after their own start, that is when they were moved to, or from. */
function withMovesMarked(lines: Line[]): Line[] {
  const isStart = ({ times, phrases }: Facts): boolean => times.length > 0 && phrases.length === 0;
  const moves = lines.map((line) => {
    const dated = line.find(({ date }) => date);
    return dated && isStart(dated) && line.find(isStart) !== dated ? dated : null;
  });
  const count = countOf(moves, Boolean);
  if (count === 0 || count > 0.3 * countOf(lines, (line) => line.some(isStart))) return lines;
  return lines.map((line, index) =>
    line.map((cell) => (cell === moves[index] ? { ...BLANK, text: cell.text, status: "uncertain" } : cell)),
  );
}

/** Pages run on from one another. Worksheets stand alone, and something may be missing between two pictures. */
function aboveSheet({ name, fromPicture = false }: Grid, sheet: number, last: Above): Above {
  if (name === undefined)
    return fromPicture ? topOfSheet(sheet, true, last.years) : { ...last, sheet, fromPicture };
  const above = { ...topOfSheet(sheet, fromPicture, yearsIn(name)), month: monthIn(name), title: name };
  const title = readCell(name);
  if (title.date) startDay(above, title, true);
  return above;
}

/** Finds every game in a source's grids, whatever their layout. */
export async function findEntries(grids: Grid[], pace: Pace): Promise<Entry[]> {
  const read = cached(readCell);
  const factsOf = ({ text, confidence = 1 }: Cell): Facts =>
    !text ? BLANK : confidence < CLEAR ? { ...read(text), unclear: true } : read(text);
  const sheets: Line[][] = [];
  const found: Entry[][] = [];
  let above = topOfSheet(0, false, []);
  let header: Line | null = null;

  for (const [sheet, grid] of grids.entries()) {
    const sheetPace = partOf(pace, sheet, grids.length);
    const written: Line[] = [];
    await eachPaced(grid.rows, partOf(sheetPace, 0, 2), (row) =>
      written.push(isPageFooter(row) ? [] : withHalvesJoined(row).map(factsOf)),
    );
    const lines = withMovesMarked(withoutMonthGrids(written).flatMap(rowsOfGames));
    checkLimit(
      "rows",
      countOf(lines, ({ length }) => length),
    );
    sheets.push(lines);
    above = aboveSheet(grid, sheet, above);

    const sections: Section[] = blocksOf(lines).flatMap((block) => sectionsOf(block, header));
    for (const [index, section] of sections.entries()) {
      const sectionPace = partOf(partOf(sheetPace, 1, 2), index, sections.length);
      found.push(
        (await readTable(section, above, sectionPace)) ??
          (await readCards(section.lines, above, sectionPace)),
      );
      header = section.header;
    }
  }
  return resolveLegends(found.flat(), sheets);
}
