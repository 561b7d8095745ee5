import { strFromU8, unzipSync, zipSync } from "fflate";

import { checkLimit } from "../../limits";

const LINK = [..."hyperlink "].map((letter) => letter.charCodeAt(0));
const [OPEN, CLOSE = 0, PREFIX, UNDERSCORE] = [..."<>:_"].map((letter) => letter.charCodeAt(0));
const VALUE_END = /^[/:][vt]$/;
const CELL_BYTES = 2000;

/** The library makes a cell for every place that a link covers, which can be the whole sheet. */
function disableLinks(sheet: Uint8Array): void {
  const [first = 0] = LINK;
  for (let at = sheet.indexOf(first); at >= 0; at = sheet.indexOf(first, at + 1)) {
    const isTag = sheet[at - 1] === OPEN || sheet[at - 1] === PREFIX;
    if (isTag && LINK.every((code, offset) => sheet[at + offset] === code)) sheet[at] = UNDERSCORE ?? 0;
  }
}

/** The number of the last row with a value, for a quick refusal. A sheet's stated size counts formatted blanks too. */
function lastRowOf(sheet: Uint8Array): number {
  const before = (at: number, length: number): string =>
    String.fromCharCode(...sheet.subarray(Math.max(0, at - length), at));
  let at = sheet.length;
  while (at > 0 && !VALUE_END.test(before(at, 2))) at = sheet.lastIndexOf(CLOSE, at - 1);
  return at > 0 ? Number(/^[^]* r="[A-Z]*(\d+)"/.exec(before(at, CELL_BYTES))?.[1] ?? 0) : 0;
}

/** OpenDocument writes a run of equal cells once, with a count. */
export function checkRepeatedCells(content: Uint8Array): void {
  let [cells, rows] = [0, 1];
  for (const [tag, kind] of strFromU8(content, true).matchAll(/<table:table-(row|cell)\b[^<>]*>/g)) {
    const count = Number(/-repeated="(\d+)"/.exec(tag)?.[1] ?? 1);
    if (kind === "row") rows = count;
    else if (!tag.endsWith("/>") || tag.includes("value-type")) checkLimit("cells", (cells += rows * count));
  }
}

/**
 * Unpacks within the limits and packs again without compression, leaving out pictures. The spreadsheet library's
 * own unpacking has no limit, and can loop for ever on a damaged file. Empty if it is no workbook.
 */
export function unpacked(bytes: Uint8Array): Uint8Array {
  let total = 0;
  const files = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/(\.(xml|rels|bin|rdf)|^mimetype)$/i.test(name)) return false;
      checkLimit("unpackedBytes", (total += Math.max(size, originalSize)));
      return true;
    },
  });
  for (const [name, file] of Object.entries(files)) {
    if (/^content\.xml/i.test(name)) checkRepeatedCells(file);
    else if (/worksheets/i.test(name)) {
      checkLimit("rows", lastRowOf(file));
      disableLinks(file);
    }
  }
  const isWorkbook = Object.keys(files).some((name) => /^(xl[/\\]|content\.xml)/i.test(name));
  return isWorkbook ? zipSync(files, { level: 0 }) : new Uint8Array();
}
