import { strFromU8, unzipSync, zipSync } from "fflate";

import { checkLimit } from "../../limits";

const LINK = [..."hyperlink "].map((letter) => letter.charCodeAt(0));
const [OPEN, PREFIX, UNDERSCORE] = [..."<:_"].map((letter) => letter.charCodeAt(0));

/** The library makes a cell for every place that a link covers, which can be the whole sheet. */
function disableLinks(sheet: Uint8Array): void {
  const [first = 0] = LINK;
  for (let at = sheet.indexOf(first); at >= 0; at = sheet.indexOf(first, at + 1)) {
    const isTag = sheet[at - 1] === OPEN || sheet[at - 1] === PREFIX;
    if (isTag && LINK.every((code, offset) => sheet[at + offset] === code)) sheet[at] = UNDERSCORE ?? 0;
  }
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
    else if (/worksheets/i.test(name)) disableLinks(file);
  }
  const isWorkbook = Object.keys(files).some((name) => /^(xl[/\\]|content\.xml)/i.test(name));
  return isWorkbook ? zipSync(files, { level: 0 }) : new Uint8Array();
}
