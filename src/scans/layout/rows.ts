import { around, DOUBTED, emOf, median, middleY, overlapX, type Piece, widthOf } from "../page";
import { isUpright, type Line } from "./lines";
import { cellOf, isWrapped, landmarksIn, repeatsItself, type Sheet, type Stack, stacksOf } from "./stacks";

/** What lies above a line: white space in ems, and perhaps a rule. */
type Gap = { size: number; ruled: boolean };

/** The lines from `start` up to `end`. */
type Run = { start: number; end: number };

/** From one baseline to the capitals below it, in ems: the most inside a row, and the least between whole lines. */
const [WIDEST_LEADING, TIGHTEST_LEADING] = [1.25, 0.22];
const MOST_LINES_IN_CELL = 5;

const EDGE: Gap = { size: Infinity, ruled: false };

function gapsOf({ lines, rules }: Sheet): Gap[] {
  const level = rules.filter((rule) => !isUpright(rule));
  return lines.map((line, index) => {
    const above = lines[index - 1];
    if (!above) return EDGE;
    const phrases = [...above.phrases, ...line.phrases];
    const between = level.filter((rule) => rule.top > middleY(above) && rule.top < middleY(line));
    // An underline is no longer than its own words.
    const ruledOff = phrases.filter((phrase) =>
      between.some((rule) => overlapX(rule, phrase) > widthOf(phrase) / 2),
    );
    const ruled = ruledOff.length > 0.7 * phrases.length;
    return { size: (line.top - above.bottom) / median(phrases.map(emOf)), ruled };
  });
}

function splitWhere({ start, end }: Run, parts: (index: number) => boolean): Run[] {
  const runs: Run[] = [];
  for (let index = start; index < end; index++) {
    if (index === start || parts(index)) runs.push({ start: index, end: index });
    runs.at(-1)!.end++;
  }
  return runs;
}

const hasLandmark = ({ phrases }: Line): boolean => phrases.some((phrase) => landmarksIn(phrase).length > 0);

/** A date or a card's title over the lines that it heads, which keep their own rows. */
function startsWithHeading(
  [first, ...rest]: readonly Line[],
  stacks: readonly Stack[],
  sheet: Sheet,
): boolean {
  const { phrases } = first!;
  const opening = stacks[0]!.phrases;
  const isDated = opening[0] === phrases[0] && landmarksIn(phrases[0]!).includes("date");
  const isListBelow = rest.every(
    (line) => !hasLandmark(line) && line.phrases.every((phrase) => opening.includes(phrase)),
  );
  if (
    isDated &&
    (phrases.length === 1 || (isListBelow && cellOf(stacks[0]!, stacks, sheet).text.includes("\n")))
  )
    return true;
  return (
    phrases.length === 1 && rest.length === 1 && !stacks.every((stack) => isWrapped(stack, stacks, sheet))
  );
}

/** Whether several lines are one row of a table or a list, in which some cells take more than a line. */
function isOneRow({ start, end }: Run, gaps: readonly Gap[], sheet: Sheet): boolean {
  if (end - start > 3 * MOST_LINES_IN_CELL) return false;
  const lines = sheet.lines.slice(start, end);
  const stacks = stacksOf(lines);
  if (stacks.length < 2) return false;
  if (stacks.some((stack) => stack.phrases.length > MOST_LINES_IN_CELL || repeatsItself(stack))) return false;

  // Cells centred on one another have lines that interleave.
  const widest = Math.max(...gaps.slice(start + 1, end).map(({ size }) => size));
  if (widest < TIGHTEST_LEADING) return true;
  if (gaps[start + 1]!.size >= TIGHTEST_LEADING && startsWithHeading(lines, stacks, sheet)) return false;

  const outer = [gaps[start] ?? EDGE, gaps[end] ?? EDGE];
  const isWide = ({ size }: Gap): boolean => size > widest + 0.2;
  const isRagged = stacks.some(({ phrases }) => phrases.length < lines.length);
  const hasGame = lines.some(hasLandmark);
  if (outer.every(isWide) && (isRagged || hasGame)) return true;

  // With even spacing, only text that had no room left above is taken for a wrap.
  const tall = stacks.filter(({ phrases }) => phrases.length > 1);
  const isBoxed = outer.every((gap) => gap.ruled || isWide(gap));
  const hasTail =
    hasGame &&
    lines[0]!.phrases.length === stacks.length &&
    tall.length <= stacks.length / 2 &&
    tall[0] !== stacks[0];
  return (isBoxed || hasTail) && isRagged && tall.every((stack) => isWrapped(stack, stacks, sheet));
}

/** Parts a run at its widest gaps, again and again, until each part is one row. */
function rowsIn(run: Run, gaps: readonly Gap[], sheet: Sheet): Run[] {
  if (run.end - run.start === 1 || isOneRow(run, gaps, sheet)) return [run];
  const widest = Math.max(...gaps.slice(run.start + 1, run.end).map(({ size }) => size));
  const parts = splitWhere(run, (index) => !(gaps[index]!.size < widest - 0.15));
  const rows: Run[] = [];
  for (const row of parts.flatMap((part) => rowsIn(part, gaps, sheet))) {
    // Where all lines are evenly spaced, the tail of a wrapped cell comes out as a row of its own.
    const last = rows.at(-1);
    if (last && row.end - row.start === 1 && isOneRow({ start: last.start, end: row.end }, gaps, sheet))
      last.end = row.end;
    else rows.push(row);
  }
  return rows;
}

/** Whether a line of the row could lie just out of the picture's view, with no rule to show that the row has ended. */
function isAtEdge(cells: readonly Piece[], em: number, { view, rules }: Sheet): boolean {
  if (!view || cells.length < 2) return false;
  const row = around(cells);
  const isOpen = (top: number, bottom: number): boolean =>
    bottom - top < em &&
    !rules.some((rule) => rule.top > top && rule.bottom < bottom && overlapX(rule, row) > widthOf(row) / 2);
  return isOpen(view.top, row.top) || isOpen(row.bottom, view.bottom);
}

/** The page's rows of cells. An empty row marks a break, such as the one between two cards. */
export function rowsOf(sheet: Sheet): Piece[][] {
  const gaps = gapsOf(sheet);
  const runs = splitWhere(
    { start: 0, end: gaps.length },
    (index) => gaps[index]!.ruled || gaps[index]!.size > WIDEST_LEADING,
  ).flatMap((run) => rowsIn(run, gaps, sheet));
  const usual = median(runs.slice(1).map(({ start }) => gaps[start]!.size));
  const stacked = runs.map(({ start, end }) => stacksOf(sheet.lines.slice(start, end)));
  const hasTallCells = stacked.some((stacks) => stacks.some(({ phrases }) => phrases.length > 1));
  return stacked.flatMap((stacks, index) => {
    const { start } = runs[index]!;
    let cells = stacks.map((stack) => cellOf(stack, stacks, sheet));
    if (hasTallCells && isAtEdge(cells, emOf(stacks[0]!.phrases[0]!), sheet)) {
      cells = cells.map((cell) => ({ ...cell, confidence: Math.min(cell.confidence ?? 1, DOUBTED) }));
    }
    return start > 0 && gaps[start]!.size > 1.3 * usual + 0.6 ? [[], cells] : [cells];
  });
}
