import { firstIndexWhere } from "@/lib/lists";

import { type Box, widthOf } from "../page";

type Span = { left: number; right: number };

/** Counts the spans that a place lies inside. */
function coverage(spans: readonly Span[]): (x: number) => number {
  const lefts = spans.map(({ left }) => left).sort((a, b) => a - b);
  const rights = spans.map(({ right }) => right).sort((a, b) => a - b);
  return (x) => firstIndexWhere(lefts, (left) => left >= x) - firstIndexWhere(rights, (right) => right > x);
}

/** The places that part neighbouring cells in more rows than they cut through a cell, from left to right. */
function guttersOf(rows: readonly Box[][]): number[] {
  const cells = rows.filter((row) => row.length > 1).flat();
  const cut = coverage(cells);
  const edges = [...new Set(cells.flatMap(({ left, right }) => [left, right]))].sort((a, b) => a - b);
  const places = edges.slice(1).map((edge, index) => {
    const x = (edges[index]! + edge) / 2;
    return { x, cuts: cut(x), width: edge - edges[index]! };
  });
  let gaps = rows
    .flatMap((row) => row.slice(1).map((cell, index) => ({ left: row[index]!.right, right: cell.left })))
    .filter(({ left, right }) => left < right);

  const gutters: number[] = [];
  for (;;) {
    const parted = coverage(gaps);
    let best = { x: NaN, gain: 0, width: Infinity };
    for (const { x, cuts, width } of places) {
      const gain = parted(x) - cuts;
      if (gain > best.gain || (gain === best.gain && width > best.width)) best = { x, gain, width };
    }
    if (best.gain === 0) return gutters.sort((a, b) => a - b);
    gutters.push(best.x);
    gaps = gaps.filter(({ left, right }) => best.x < left || best.x > right);
  }
}

/** The column of each cell. One that spans several takes the first, and no two of a row share one. */
export function columnsOf(rows: readonly Box[][]): number[][] {
  const gutters = guttersOf(rows);
  const bands = rows.map((row) =>
    row.map((cell) => firstIndexWhere(gutters, (x) => x > cell.left + widthOf(cell) / 5)),
  );
  const widths = new Array<number>(gutters.length + 1).fill(1);
  const placed = bands.map((row) =>
    row.map((band, index) => {
      const slot = index - row.indexOf(band);
      widths[band] = Math.max(widths[band]!, slot + 1);
      return { band, slot };
    }),
  );
  const starts = widths.map((_, band) => widths.slice(0, band).reduce((sum, width) => sum + width, 0));
  return placed.map((row) => row.map(({ band, slot }) => starts[band]! + slot));
}
