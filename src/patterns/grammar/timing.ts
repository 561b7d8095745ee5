import { readCadence, readCount, readFixed, readLength } from "./amounts";
import { readDates, readEnd, readSkip, readStart } from "./dates";
import type { Reader } from "./phrases";
import { readDayPart, readTimes } from "./times";
import { readWeekdays } from "./weekdays";

/** Where two could read the same words, the earlier one does. */
const READERS = [
  readFixed,
  readCadence,
  readSkip,
  readStart,
  readEnd,
  readDates,
  readWeekdays,
  readLength,
  readCount,
  readDayPart,
  readTimes,
];

/** Any phrase about when the games are. */
export const readTiming: Reader = (scan, at) => {
  for (const reader of READERS) {
    const read = reader(scan, at);
    if (read) return read;
  }
  return null;
};
