const MB = 1024 * 1024;

export const LIMITS = {
  fileBytes: 25 * MB,
  pages: 50,
  pictures: 20,
  rows: 50_000,
  cells: 2_000_000,
  /** What a zipped workbook may unpack to. */
  unpackedBytes: 100 * MB,
  /** Elements inside elements, in a web page or a calendar. */
  nesting: 500,
  /** Dates of one repeating calendar event. */
  repeats: 1_000,
} as const;
