/**
 * The spreadsheet library loops for ever on an .xls file with a damaged formula or chain of sectors. So it is given
 * only the workbook's own stream, found with bounded steps, and only the results of the formulas.
 */

const HEADER = { sectorShift: 30, directory: 48, smallTable: 60, moreTables: 68, tables: 76, size: 512 };
const ENTRY = { start: 116, length: 120, size: 128 };
const SMALL = { sector: 64, below: 4096 };

const FORMULA = { record: 0x06, codeLength: 20 };
const OTHER_RECORDS_WITH_CODE = new Set([0x18, 0x21, 0x23, 0x206, 0x218, 0x221, 0x223, 0x406, 0x4bc]);
const IGNORED_RECORD = 0xc1;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const numbersIn = (bytes: Uint8Array): Int32Array => new Int32Array(Uint8Array.from(bytes).buffer);

function joined(sectors: Uint8Array, size: number, indexes: number[]): Uint8Array {
  if (indexes.length * size > sectors.length + size) throw new Error("More sectors than the file holds");
  const bytes = new Uint8Array(indexes.length * size);
  indexes.forEach((index, at) => bytes.set(sectors.subarray(index * size, (index + 1) * size), at * size));
  return bytes;
}

function chainFrom(start: number, next: (index: number) => number | undefined): number[] {
  const chain = new Set<number>();
  for (let index = start; index >= 0; index = next(index) ?? -1) {
    if (chain.has(index)) throw new Error("A chain of sectors loops");
    chain.add(index);
  }
  return [...chain];
}

function workbookStreamOf(file: Uint8Array): Uint8Array {
  const header = viewOf(file);
  const size = header.getUint16(HEADER.sectorShift, true) === 12 ? 4096 : 512;
  const sectors = file.subarray(size);
  const listAt = (index: number): Int32Array => numbersIn(joined(sectors, size, [index]));
  const lists = chainFrom(header.getInt32(HEADER.moreTables, true), (index) => listAt(index)[size / 4 - 1]);
  const tableSectors = [
    numbersIn(file.subarray(HEADER.tables, HEADER.size)),
    ...lists.map((index) => listAt(index).slice(0, -1)),
  ];
  const table = numbersIn(
    joined(
      sectors,
      size,
      tableSectors.flatMap((list) => [...list]).filter((index) => index >= 0),
    ),
  );
  const streamFrom = (start: number): Uint8Array =>
    joined(
      sectors,
      size,
      chainFrom(start, (index) => table[index]),
    );

  const directory = streamFrom(header.getInt32(HEADER.directory, true));
  const numberAt = (offset: number): number => viewOf(directory).getInt32(offset, true);
  for (let entry = 0; entry < directory.length; entry += ENTRY.size) {
    const name = String.fromCharCode(
      ...directory.subarray(entry, entry + 20).filter((_, at) => at % 2 === 0),
    );
    if (name.startsWith("Encrypt")) throw new Error("The workbook is encrypted");
    if (!/^(?:work)?book\0/i.test(name)) continue;
    const [start, length] = [numberAt(entry + ENTRY.start), numberAt(entry + ENTRY.length)];
    if (length >= SMALL.below) return streamFrom(start).slice(0, length);
    const smallTable = numbersIn(streamFrom(header.getInt32(HEADER.smallTable, true)));
    const chain = chainFrom(start, (index) => smallTable[index]);
    return joined(streamFrom(numberAt(ENTRY.start)), SMALL.sector, chain).slice(0, length);
  }
  return new Uint8Array();
}

/** Empty for a file of the same family that is no workbook, such as a .doc. */
export function recordsOfXls(file: Uint8Array): Uint8Array {
  const stream = workbookStreamOf(file);
  const view = viewOf(stream);
  for (let at = 0; at + 4 <= stream.length; at += 4 + view.getUint16(at + 2, true)) {
    const [record, length] = [view.getUint16(at, true), view.getUint16(at + 2, true)];
    if (record === FORMULA.record && length >= FORMULA.codeLength + 2)
      view.setUint16(at + 4 + FORMULA.codeLength, 0);
    else if (record === FORMULA.record || OTHER_RECORDS_WITH_CODE.has(record))
      view.setUint16(at, IGNORED_RECORD, true);
  }
  return stream;
}
