export type Cell = {
  /** Empty for a gap. A cell of several lines keeps them apart with "\n". */
  text: string;
  /** How sure the picture reader is of the text, from 0 to 1. Absent for text that was not read from pixels. */
  confidence?: number;
};

/** One worksheet, table, page or picture. A cell's index is its column, so gaps are kept as empty cells. */
export type Grid = {
  rows: Cell[][];
  /** A worksheet's name or a table's caption. */
  name?: string;
  /** Pictures lose text without a trace, so a row with no date is flagged rather than given the one above. */
  fromPicture?: boolean;
};
