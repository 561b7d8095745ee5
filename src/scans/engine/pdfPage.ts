import { OPS, type PageViewport, type PDFPageProxy, Util } from "pdfjs-dist/legacy/build/pdf.mjs";

import { groupBy } from "@/lib/lists";

import { around, type Box, CAP_HEIGHT, checkPieces, heightOf, type Page, type Piece, widthOf } from "../page";

type Matrix = [number, number, number, number, number, number];
type Run = { str: string; transform: number[]; width: number; fontName: string };

/** What a page draws besides its text. `pictured` is the share of it that pictures cover. */
type Drawing = { rules: Box[]; pictured: number; curves: number; hidesText: boolean };

/** How many numbers follow each step of a path: move, line, two kinds of curve, and close. */
const STEP_LENGTHS = [2, 2, 6, 4, 0];
const [MOVE, LINE, CLOSE] = [0, 1, 4];
const INVISIBLE = 3;
const PICTURES = [OPS.paintImageXObject, OPS.paintImageMaskXObject, OPS.paintInlineImageXObject];

const times = (a: ArrayLike<number>, b: ArrayLike<number>): Matrix => Util.transform(a, b) as Matrix;

function tracePath(path: ArrayLike<number>, [a, b, c, d, e, f]: Matrix, drawing: Drawing): void {
  let start: Box | undefined;
  let here: Box | undefined;
  for (let at = 0; at < path.length;) {
    const step = path[at]!;
    at += 1 + (STEP_LENGTHS[step] ?? 0);
    const [x, y] = [a * path[at - 2]! + c * path[at - 1]! + e, b * path[at - 2]! + d * path[at - 1]! + f];
    const next = step === CLOSE ? start : { left: x, right: x, top: y, bottom: y };
    if (step === MOVE) start = next;
    else if (step !== LINE && step !== CLOSE) drawing.curves++;
    else if (here && next) {
      const line = around([here, next]);
      const sides = [widthOf(line), heightOf(line)];
      if (Math.min(...sides) < 1 && Math.max(...sides) > 5) drawing.rules.push(line);
    }
    here = next;
  }
}

async function drawingOf(page: PDFPageProxy, viewport: PageViewport): Promise<Drawing> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const drawing: Drawing = { rules: [], pictured: 0, curves: 0, hidesText: false };
  const saved: Matrix[] = [];
  let matrix = viewport.transform as Matrix;
  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) matrix = saved.pop() ?? matrix;
    else if (operator === OPS.transform) matrix = times(matrix, args);
    else if (operator === OPS.paintFormXObjectBegin && args[0]) matrix = times(matrix, args[0]);
    else if (operator === OPS.setTextRenderingMode) drawing.hidesText ||= args[0] === INVISIBLE;
    else if (operator === OPS.constructPath && args[0] !== OPS.endPath)
      tracePath(args[1][0] ?? [], matrix, drawing);
    else if (PICTURES.includes(operator)) {
      const area = Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]);
      drawing.pictured += area / (viewport.width * viewport.height);
    }
  });
  return drawing;
}

/** The turn, in degrees, that sets most of the text upright. */
function rotationOf(runs: readonly Run[]): number {
  const byTurn = groupBy(
    runs,
    ({ transform: [a = 1, b = 0] }) => 90 * Math.round((2 * Math.atan2(b, a)) / Math.PI),
  );
  return [...byTurn].sort((a, b) => b[1].length - a[1].length)[0]?.[0] ?? 0;
}

/** Leaves out slanted text, such as a watermark, and text that lies off the page. */
function piecesOf({ str, transform, width, fontName }: Run, viewport: PageViewport): Piece[] {
  const [a, b, , d, left, bottom] = times(viewport.transform, transform);
  const isOnPage = left + width > 0 && left < viewport.width && bottom > 0 && bottom <= viewport.height;
  if (!isOnPage || Math.abs(b) > 0.05 * a || d === 0) return [];
  const top = bottom - CAP_HEIGHT * Math.abs(d);
  return [{ text: str.trim(), left, right: left + width, top, bottom, font: fontName }];
}

/** A page's own text, or null where its schedule could only be in a picture or in letters drawn as shapes. */
export async function textOf(page: PDFPageProxy): Promise<Page | null> {
  const { items } = await page.getTextContent();
  const runs = items.flatMap((item) => ("str" in item && item.str.trim() ? [item] : []));
  const viewport = page.getViewport({ scale: 1, rotation: rotationOf(runs) });
  const pieces = runs.flatMap((run) => piecesOf(run, viewport));
  checkPieces(pieces.length);
  const { rules, pictured, curves, hidesText } = await drawingOf(page, viewport);

  const count = (pattern: RegExp): number => pieces.filter(({ text }) => pattern.test(text)).length;
  // A font with no table of its characters comes out as control codes.
  const isGarbled = count(/[\p{Cc}\p{Co}\uFFFD]{2}/u) > pieces.length / 4;
  // Text hidden behind a scan is another program's OCR, which says nothing of its doubts.
  const isScan = pictured > 0.15 && (hidesText || count(/\d/) < 4);
  return isGarbled || isScan || (curves > 500 && count(/\d/) < 4)
    ? null
    : { width: viewport.width, pieces, rules };
}
