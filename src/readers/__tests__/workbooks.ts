import { utils, write } from "@e965/xlsx";

const JANUARY_13 = 46400;

/** Holds `GAMES`, with dates and times as serials. */
export function workbookOf(bookType, { date1904 = false } = {}) {
  const row = (days, hours, ...names) => [
    { t: "n", v: JANUARY_13 + days - (date1904 ? 1462 : 0), z: "dd/mm/yyyy" },
    { t: "n", v: hours / 24, z: "hh:mm" },
    ...names,
  ];
  const rows = [
    ["Date", "Time", "Opponent", "Rink"],
    row(0, 21.25, "Otters", 2),
    row(7, 20, "Hawks", 1),
    row(14, 19.5, "Polar Kings", 2),
  ];
  const book = utils.book_new();
  utils.book_append_sheet(book, utils.aoa_to_sheet(rows), "Games");
  book.Workbook = { WBProps: { date1904 } };
  return new Uint8Array(write(book, { type: "buffer", bookType, compression: true }));
}
