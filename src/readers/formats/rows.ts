import type { Cell } from "../grid";
import { checkLimit } from "../limits";

/** Adds a row of texts to a grid's rows. */
export type AddRow = (rows: Cell[][], texts: readonly (string | undefined)[]) => void;

/** Holds one source to the limits as its rows arrive. A run of empty rows becomes one, and counts for nothing. */
export function createRowAdder(): AddRow {
  const gap: Cell = { text: "" };
  let [rowCount, cellCount] = [0, 0];
  return (rows, texts) => {
    let width = texts.length;
    while (width > 0 && !texts[width - 1]?.trim()) width--;
    if (width === 0 && !rows.at(-1)?.length) return;
    if (width > 0) checkLimit("rows", ++rowCount);
    checkLimit("columns", width);
    checkLimit("cells", (cellCount += width));
    const row: Cell[] = [];
    for (let column = 0; column < width; column++) {
      const text = texts[column];
      row.push(text ? { text } : gap);
    }
    rows.push(row);
  };
}
