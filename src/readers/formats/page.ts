import { Parser } from "htmlparser2";

import { wordSet } from "@/lib/reading";

import { isConnector } from "../cells/words";
import type { Cell, Grid } from "../grid";
import { checkLimit, LIMITS } from "../limits";
import type { Pace } from "../pace";
import { createRowAdder } from "./rows";

const CHUNK = 32_768;
const UNSEEN = wordSet("script style template select datalist textarea svg iframe nav del s strike");
const BLOCKS =
  wordSet(`address article aside blockquote br button caption center dd details div dl dt fieldset figure
  footer form h1 h2 h3 h4 h5 h6 header hr li main ol p pre section summary title ul`);
const CARDS = wordSet("li article section hr");
/** A cell with more lines than this holds a part of the page rather than a value. */
const MOST_LINES_IN_A_CELL = 8;

type Attributes = Record<string, string>;
/** Where text is going: the page itself or one table cell. Each line is a row, of one cell unless it came from a table. */
type Flow = { lines: string[][]; line: string; span: { rows: number; columns: number } };
type Table = { cells: Flow[]; hanging: ({ text: string; rows: number } | undefined)[] };

const spanOf = (value: string | undefined, most: number): number =>
  Math.min(Math.max(Number(value) || 1, 1), most);

const newFlow = ({ rowspan, colspan }: Attributes = {}): Flow => ({
  lines: [],
  line: "",
  span: { rows: spanOf(rowspan, LIMITS.rows), columns: Math.floor(spanOf(colspan, 50)) },
});

function endLine(flow: Flow): void {
  const line = flow.line.trim();
  if (line) flow.lines.push([line]);
  flow.line = "";
}

/** The rows that a table row gives: itself, or the contents of its cells if it only lays out the page. */
function endRow(table: Table): string[][] {
  const cells = table.cells.splice(0);
  if (cells.length === 0) return [];
  const laysOut = ({ lines }: Flow): boolean =>
    lines.length > MOST_LINES_IN_A_CELL || (lines.length > 2 && lines.some((line) => line.length > 1));
  const isAlone =
    cells.length === 1 && cells[0]?.span.rows === 1 && !table.hanging.some((cell) => cell?.rows);
  if (isAlone || cells.some(laysOut)) return cells.flatMap(({ lines }) => lines);

  const row: string[] = [];
  const takeHanging = (): void => {
    for (let above = table.hanging[row.length]; above?.rows; above = table.hanging[row.length]) {
      above.rows--;
      row.push(above.text);
    }
  };
  for (const { lines, span } of cells) {
    takeHanging();
    const text = lines.flat().join("\n");
    table.hanging[row.length] = { text, rows: Math.floor(span.rows) - 1 };
    row.push(text, ...Array<string>(span.columns - 1).fill(""));
  }
  takeHanging();
  return [row];
}

/**
 * The page's text in order, as one grid: a row for each table row, and a row of one cell for each other line.
 * Elements that sit side by side in a line are parted by "\n". Nothing in the page is run or fetched.
 */
export async function readPage(html: string, pace: Pace): Promise<Grid> {
  const page = newFlow();
  const flows = [page];
  const tables: Table[] = [{ cells: [], hanging: [] }];
  const rows: Cell[][] = [];
  const addRow = createRowAdder();
  let [depth, unseenFrom, preformatted, cellCount, justClosed] = [0, Infinity, 0, 0, false];

  const flow = (): Flow => flows.at(-1) ?? page;
  const flushRow = (): void => {
    const table = tables.at(-1) as Table;
    if (table.cells.length > 0) checkLimit("cells", (cellCount += table.hanging.length));
    for (const row of endRow(table)) flow().lines.push(row);
  };

  const parser = new Parser({
    onopentag(name, attributes) {
      checkLimit("nesting", ++depth);
      if (depth > unseenFrom) return;
      if (UNSEEN.has(name)) unseenFrom = depth;
      else if (name === "td" || name === "th") flows.push(newFlow(attributes));
      else if (name === "tr") flushRow();
      else if (name === "table" || BLOCKS.has(name)) endLine(flow());
      else if (justClosed && name !== "sup") flow().line += "\n";
      if (name === "table") tables.push({ cells: [], hanging: [] });
      if (name === "pre") preformatted++;
      justClosed = false;
    },
    ontext(text) {
      if (depth >= unseenFrom) return;
      const [first = "", ...others] = preformatted ? text.split("\n") : [text.replace(/\s+/g, " ")];
      flow().line += justClosed && isConnector(first.trim()) ? `\n${first}` : first;
      for (const line of others) {
        endLine(flow());
        flow().line = line;
      }
      if (text.trim()) justClosed = false;
    },
    onclosetag(name) {
      const wasUnseen = depth >= unseenFrom;
      if (depth-- === unseenFrom) unseenFrom = Infinity;
      if (wasUnseen) return;
      justClosed = true;
      if (name === "pre") preformatted--;
      if (name === "td" || name === "th") {
        endLine(flow());
        if (flows.length > 1) checkLimit("columns", tables.at(-1)?.cells.push(flows.pop() as Flow) ?? 0);
      } else if (name === "tr" || name === "table") flushRow();
      else if (BLOCKS.has(name)) endLine(flow());
      if (name === "table" && tables.length > 1) tables.pop();
      if (CARDS.has(name) && flow() === page) page.lines.push([]);
    },
  });

  const keepLines = (): void => page.lines.splice(0).forEach((line) => addRow(rows, line));
  for (let at = 0; at < html.length; at += CHUNK) {
    await pace(at / html.length);
    parser.write(html.slice(at, at + CHUNK));
    keepLines();
  }
  parser.end();
  endLine(page);
  keepLines();
  return { rows };
}
