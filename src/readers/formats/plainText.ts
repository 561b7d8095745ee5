import Papa from "papaparse";

import { PlayerError } from "@/lib/errors";
import { findDatesAndTimes } from "@/lib/reading";

import { bestOf, commonest, countOf, shareOf } from "../counting";
import type { Cell, Grid } from "../grid";
import { checkLimit } from "../limits";
import { createRowAdder } from "./rows";

const SAMPLE_LINES = 80;
const SAMPLE_CHARACTERS = 40_000;
const PHRASE = /\S+(?: \S+)*/g;

/** How many of the sample's lines a separator cuts into cells, counting most those of the usual width. */
function fitOf(sample: string, delimiter: string): { cut: number; even: number; width: number } {
  const widths = Papa.parse<string[]>(sample, { delimiter }).data.map((row) => row.length);
  const width = commonest(widths.filter((count) => count > 1)) ?? 0;
  return {
    cut: shareOf(widths, (count) => count > 1),
    even: shareOf(widths, (count) => count === width),
    width,
  };
}

/** Commas as a writer puts them, with a space after, rather than as a spreadsheet does. */
function hasProseCommas(sample: string): boolean {
  const unquoted = sample.replace(/"[^"\n]*"/g, "x");
  return countOf(unquoted.matchAll(/, /g), Boolean) > 4 * countOf(unquoted.matchAll(/,(?! )/g), Boolean);
}

function delimiterOf(lines: string[]): string | null {
  const sample = lines.join("\n");
  const fits = ["\t", "|", ";", ","]
    .filter((delimiter) => delimiter !== "," || !hasProseCommas(sample))
    .map((delimiter) => ({ delimiter, ...fitOf(sample, delimiter) }))
    .filter(({ cut }) => cut >= 0.25);
  return bestOf(fits, ({ cut, width }) => cut * width)?.delimiter ?? null;
}

function withoutCommasInDates(line: string): string {
  if (line.length > 1000) return line;
  return findDatesAndTimes(line).reduce(
    (text, { start, end }) =>
      text.slice(0, start) + text.slice(start, end).replace(/,/g, " ") + text.slice(end),
    line,
  );
}

/**
 * The lines as a table with commas, when nearly all have as many parts, with or without the commas in dates.
 * A list of matchups needs no columns.
 */
function asCommaTable(text: string, lines: string[]): string | null {
  if (lines.some((line) => /\bvs?\.? [^,]/i.test(line))) return null;
  const tight = (line: string): string => line.replace(/, +"/g, ',"');
  const ways = [tight, (line: string) => withoutCommasInDates(tight(line))].map((tidy) => ({
    tidy,
    ...fitOf(lines.map(tidy).join("\n"), ","),
  }));
  const best = bestOf(ways.reverse(), ({ even }) => even);
  const isTable =
    best && ways.every(({ cut }) => cut >= 0.5) && best.width >= 3 && best.even >= 0.85 * best.cut;
  return isTable ? text.replace(/.+/g, best.tidy) : null;
}

function eachDelimitedRow(text: string, delimiter: string, add: (texts: string[]) => void): void {
  let count = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step: ({ data, errors }) => {
      count++;
      if (errors.length > 0 && data.some((cell) => cell.trim().includes("\n")))
        throw new PlayerError(
          `A quotation mark in row ${count} is never closed, so the rows after it run together.`,
        );
      add(data);
    },
  });
}

/** Where the columns start, in a table that is lined up with spaces. */
function columnStartsOf(lines: string[]): number[] {
  const starts = lines.map((line) => [...line.matchAll(PHRASE)].map(({ index }) => index));
  const wide = starts.filter(({ length }) => length >= 3);
  if (wide.length < 0.4 * lines.length) return [0];
  return bestOf(wide, ({ length }) => length) ?? [0];
}

function alignedCells(line: string, starts: number[]): string[] {
  if (starts.length === 1) return [line];
  const phrases = [...line.matchAll(PHRASE)];
  checkLimit("columns", Math.max(phrases.length, starts.length));
  if (phrases.length === starts.length) return phrases.map(([phrase]) => phrase);
  const cells: string[] = [];
  for (const { 0: phrase, index } of phrases) {
    const nearest = bestOf(starts.keys(), (column) => -Math.abs((starts[column] ?? 0) - index)) ?? 0;
    cells[Math.max(nearest, cells.length)] = phrase;
  }
  return cells;
}

/** Reads CSV and its kin, tables lined up with spaces, and lists, which become a cell a line. */
export function readPlainText(source: string): Grid {
  const text = source.replace(/\r\n?|[\u2028\u2029]/g, "\n");
  const lines = text
    .slice(0, SAMPLE_CHARACTERS)
    .split("\n")
    .filter((line) => /[\p{L}\d]/u.test(line))
    .slice(0, SAMPLE_LINES);
  const rows: Cell[][] = [];
  const addRow = createRowAdder();
  const add = (texts: string[]): void => addRow(rows, texts);

  const delimiter = delimiterOf(lines);
  const table = delimiter ? text : asCommaTable(text, lines);
  if (table) eachDelimitedRow(table, delimiter ?? ",", add);
  else {
    const starts = columnStartsOf(lines);
    for (const [line] of text.matchAll(/^.*$/gm)) add(alignedCells(line, starts));
  }
  return { rows };
}
