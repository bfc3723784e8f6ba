import { Unzip, UnzipInflate } from 'fflate';

import { parseColumnLetter } from '../columns/columnLetters';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_UNPACKED_MEGABYTES = 50;
const MAX_CELL_COUNT = 5_000_000;
// Deflate expands at most about 1,000 times, so one chunk unpacks to at most 4 MB.
const CHUNK_BYTES = 4096;
const FILLED_CELL_PATTERN = /<c r="(?<letter>[A-Z]+)(?<rowNumber>\d+)"[^<>/]*>/g;

/** Counts the bytes as they are unpacked, since the sizes that an archive declares may be wrong. */
function unpackEntries(bytes: Buffer): Buffer[] {
  const entries: Uint8Array[][] = [];
  let unpackedByteCount = 0;
  const archive = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    entries.push(chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
      unpackedByteCount += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    if (unpackedByteCount > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new RangeError(`it unpacks to more than the limit of ${MAX_UNPACKED_MEGABYTES} MB`);
    }
  }
  return entries.map((chunks) => Buffer.concat(chunks));
}

/** read-excel-file allocates every cell from A1 to the last filled row and column. */
function countAllocatedCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const { groups = {} } of xml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(groups.rowNumber));
    columnCount = Math.max(columnCount, parseColumnLetter(groups.letter ?? '') + 1);
  }
  return rowCount * columnCount;
}

/** Throws a RangeError if reading the workbook would take too much memory. */
export function checkWorkbookSize(bytes: Buffer): void {
  let cellCount = 0;
  for (const entry of unpackEntries(bytes)) cellCount += countAllocatedCells(entry.toString());
  if (cellCount > MAX_CELL_COUNT) {
    throw new RangeError(
      `its sheets span ${cellCount} cells, and the limit is ${MAX_CELL_COUNT}. Delete the cells far below or beside the table`,
    );
  }
}
