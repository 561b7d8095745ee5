import type { Cell, Grid } from "@/readers";

import type { Page } from "../page";
import { columnsOf } from "./columns";
import { linesOf } from "./lines";
import { rowsOf } from "./rows";
import { unwrapped } from "./sentences";

/** Sets positioned text in rows and columns. */
export function gridOf(page: Page): Grid {
  const found = rowsOf({ ...page, lines: unwrapped(linesOf(page), page.width) });
  const columns = columnsOf(found);
  const rows = found.map((row, rowIndex) => {
    const places = columns[rowIndex]!;
    return Array.from({ length: Math.max(-1, ...places) + 1 }, (_, column): Cell => {
      const { text = "", confidence } = row[places.indexOf(column)] ?? {};
      return confidence === undefined ? { text } : { text, confidence };
    });
  });
  return { rows, fromPicture: page.view !== undefined };
}
