import { cached } from "@/lib/memo";

import { BLANK, filledIn, type Line, readCell, yearsIn } from "../cells/facts";
import { countOf } from "../counting";
import type { Entry } from "../entry";
import type { Grid } from "../grid";
import { eachPaced, type Pace, partOf } from "../pace";
import { blocksOf } from "./blocks";
import { readCards } from "./cards";
import { withDatesOnTop } from "./centredDates";
import { tableHeadedBy } from "./headers";
import { resolveLegends } from "./legends";
import { type Place, startOfSheet } from "./place";
import { type Plan, planOf } from "./plan";
import { isDated } from "./profiles";
import { createRowReader } from "./table";

/** Below this, the picture reader's text is flagged. */
const CLEAR = 0.6;

type Section = { header: Line | null; lines: Line[] };

const textOf = (line: Line | null): string | undefined => line?.map(({ text }) => text).join("\t");

/** Starts a section at each header, but for one that repeats the last, as on a new page. */
function sectionsOf(lines: Line[], inherited: Line | null): Section[] {
  let section: Section = { header: null, lines: [] };
  const sections = [section];
  for (const line of lines) {
    const kind = tableHeadedBy(line);
    if (!kind) section.lines.push(line);
    else if (textOf(line) !== textOf(section.header))
      sections.push((section = { header: kind === "games" ? line : null, lines: [] }));
  }
  const [first] = sections as [Section];
  const rows = first.lines.filter((line) => filledIn(line).length > 2);
  const fits = (line: Line): boolean => line.length === inherited?.length && line.some(isDated);
  if (countOf(rows, fits) > rows.length / 2) first.header = inherited;
  return sections;
}

/** Without a header, lines are a table when most of those among the games are games, each with its date or time. */
function isTable(lines: Line[], { slots, form }: Plan): boolean {
  const holdsTeams = (line: Line): boolean =>
    slots.some((columns) =>
      columns.every((at) => (form === "matchups" ? line[at]?.matchup : line[at]?.text)),
    );
  if (
    slots.length > 1 &&
    lines.some((line) => countOf(line, ({ matchup }) => matchup?.sides.length === 2) > 1)
  )
    return true;
  const isGame = lines.map((line) => holdsTeams(line) && filledIn(line).length > 1);
  const among = lines.slice(isGame.indexOf(true), isGame.lastIndexOf(true) + 2);
  const games = lines.filter((_, index) => isGame[index]);
  const isHeading = (line: Line): boolean =>
    filledIn(line).every(
      ({ date, times, phrases }) => times.length === 0 && (date || phrases[0]?.kind === "label"),
    );
  const others = countOf(among, (line) => !isHeading(line)) - games.length;
  return others < 0.6 * games.length && countOf(games, (line) => line.some(isDated)) >= 0.3 * games.length;
}

async function readSection({ header, lines }: Section, place: Place, pace: Pace): Promise<Entry[]> {
  const plan = planOf(lines, header);
  if (plan && (header || isTable(lines, plan))) {
    const entries: Entry[] = [];
    const before = { ...place };
    await eachPaced(withDatesOnTop(lines, plan, place), pace, createRowReader(plan, header, place, entries));
    if (entries.some(({ date, time }) => date ?? time)) return entries;
    Object.assign(place, before);
  }
  return readCards(lines, place);
}

/** Finds every game in a source's grids, whatever their layout. */
export async function findEntries(grids: Grid[], pace: Pace): Promise<Entry[]> {
  const read = cached(readCell);
  const sheets: Line[][] = [];
  const found: Entry[][] = [];
  let place = startOfSheet(0, false, []);
  let header: Line | null = null;

  for (const [sheet, { rows, name, fromPicture = false }] of grids.entries()) {
    const sheetPace = partOf(pace, sheet, grids.length);
    const lines: Line[] = [];
    await eachPaced(rows, partOf(sheetPace, 0, 2), (row) =>
      lines.push(
        row.map(({ text, confidence = 1 }) =>
          !text ? BLANK : confidence < CLEAR ? { ...read(text), unclear: true } : read(text),
        ),
      ),
    );
    sheets.push(lines);
    // Pages run on from one another. Worksheets stand alone, and something may be missing between two pictures.
    if (name !== undefined)
      place = {
        ...startOfSheet(sheet, fromPicture, yearsIn(name)),
        date: read(name).date && read(name),
        isHeading: true,
      };
    else place = fromPicture ? startOfSheet(sheet, true, place.years) : { ...place, sheet, fromPicture };

    const sections: Section[] = blocksOf(lines).flatMap((block) => sectionsOf(block, header));
    for (const [index, section] of sections.entries()) {
      found.push(await readSection(section, place, partOf(partOf(sheetPace, 1, 2), index, sections.length)));
      header = section.header;
    }
  }
  return resolveLegends(found.flat(), sheets);
}
