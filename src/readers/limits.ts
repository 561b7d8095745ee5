import { PlayerError } from "@/lib/errors";

const MB = 1024 * 1024;

export const LIMITS = {
  fileBytes: 25 * MB,
  pages: 50,
  pictures: 20,
  rows: 50_000,
  /** A grid holds several in a row, and a calendar event may repeat. */
  games: 50_000,
  columns: 500,
  cells: 2_000_000,
  /** What a zipped workbook may unpack to. */
  unpackedBytes: 100 * MB,
  /** Elements inside elements, in a web page or a calendar. */
  nesting: 500,
  /** Dates of one repeating calendar event. */
  repeats: 1_000,
} as const;

const figure = (limit: number): string => limit.toLocaleString("en-US");

const REFUSALS = {
  fileBytes: (limit) => `This file is over the limit of ${limit / MB} MB.`,
  pictures: (limit) => `That's over the limit of ${limit} pictures at a time.`,
  rows: (limit) => `This schedule is over the limit of ${figure(limit)} rows.`,
  games: (limit) => `This schedule is over the limit of ${figure(limit)} games.`,
  columns: (limit) => `This schedule is over the limit of ${limit} columns.`,
  cells: (limit) => `This schedule is over the limit of ${figure(limit)} cells.`,
  unpackedBytes: (limit) => `Unpacked, this workbook is over the limit of ${limit / MB} MB.`,
  nesting: (limit) => `This file's nesting is over the limit of ${limit} levels.`,
  repeats: (limit) => `An event in this calendar is over the limit of ${figure(limit)} repeats.`,
} satisfies Partial<Record<keyof typeof LIMITS, (limit: number) => string>>;

export function checkLimit(name: keyof typeof REFUSALS, amount: number): void {
  if (amount > LIMITS[name]) throw new PlayerError(REFUSALS[name](LIMITS[name]));
}
