import { type Facts, filledIn, type Line } from "../../cells/facts";
import { countOf, shareOf } from "../../counting";
import type { Entry } from "../../entry";
import { eachPaced, type Pace } from "../../pace";
import type { Above } from "../above";
import { isDated } from "../profiles";
import type { Section } from "../sections";
import { withDatesOnTop } from "./centredDates";
import { type Plan, planOf } from "./plan";
import { withRowPairsJoined } from "./rowPairs";
import { readRow, startWalk, type Walk } from "./rows";
import { cellAt, headsCourt, realigned } from "./rowValues";

/** Without a header, lines are a table when most of those among the games are games, with their dates or times. */
function isTable(written: Line[], { slots, form }: Plan): boolean {
  const [column = 0] = slots.flat();
  const lines = written.filter((line) => column === 0 || !headsCourt(cellAt(line, column)));
  if (
    slots.length > 1 &&
    lines.some(
      (line) => countOf(line, ({ matchup }) => matchup && (matchup.sides.length === 2 || !matchup.isAt)) > 1,
    )
  )
    return true;
  const holdsTeams = (line: Line): boolean =>
    slots.some((columns) =>
      columns.every((at) => (form === "matchups" ? line[at]?.matchup : line[at]?.text)),
    );
  const isHeading = (line: Line): boolean =>
    filledIn(line).every(
      ({ date, times, phrases }) => times.length === 0 && (date || phrases[0]?.kind === "label"),
    );
  const isGame = lines.map((line) => holdsTeams(line) && filledIn(line).length > 1);
  const games = lines.filter((_, index) => isGame[index]);
  const isWholeCard = (cell: Facts): boolean =>
    isDated(cell) && countOf(cell.phrases, ({ kind }) => kind === "name") > 1;
  if (shareOf(games, (line) => line.some(isWholeCard)) > 0.5) return false;
  if (games.length < 0.6 * countOf(lines, (line) => line.some(({ times }) => times.length > 0))) return false;
  const firstDated = lines.findIndex((line) => line.some(isDated));
  const among = lines.slice(isGame.indexOf(true, firstDated), isGame.lastIndexOf(true) + 2);
  const others = countOf(among, (line) => !isHeading(line)) - games.length;
  return others < 0.6 * games.length && countOf(games, (line) => line.some(isDated)) >= 0.3 * games.length;
}

/** No date stands over the first game, and one stands under the last. */
function hasDatesBelow({ entries, above }: Walk): boolean {
  return (
    entries[0]?.date === null && above.day !== null && above.day.isHeading && above.day.played.size === 0
  );
}

/** The games of a section that is a table, or null if it is not one. */
export async function readTable(
  { header, overHeader, lines: written }: Section,
  above: Above,
  pace: Pace,
): Promise<Entry[] | null> {
  const draft = planOf(written, header);
  if (!draft) return null;
  const lines = withRowPairsJoined(
    written.map((line) => realigned(line, draft)),
    draft,
  );
  const plan = lines.some((line, index) => line !== written[index]) ? planOf(lines, header) : draft;
  if (!plan || !(header || isTable(lines, plan))) return null;

  const walk = startWalk(plan, header ? [overHeader, header] : [], { ...above });
  await eachPaced(withDatesOnTop(lines, plan, above), pace, (line) => readRow(walk, line));
  if (!walk.entries.some(({ date, time }) => date ?? time) || (!header && hasDatesBelow(walk))) return null;
  Object.assign(above, walk.above);
  return walk.entries;
}
