import { createWriteStream } from 'node:fs';
import { extname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type { Cell as WorkbookCell } from 'write-excel-file/node';
import { Problem } from '@/models/problem';
import { MINUTE } from '@/models/time';
import { count } from '../wording';

export type Cell = string | number | Date | null;

export interface Sheet {
  headings: string[];
  rows: Iterable<Cell[]>;
}

type SheetWriter = (sheet: Sheet, file: string) => Promise<void>;

// A workbook is built in memory.
const WORKBOOK_CELLS = 3_000_000;
const WRITE_BUFFER_BYTES = 1024 * 1024;
const COLUMN_WIDTH = 20;

function* withHeadings({ headings, rows }: Sheet): Generator<Cell[]> {
  yield headings;
  yield* rows;
}

const writeCsv: SheetWriter = (sheet, file) =>
  pipeline(
    withHeadings(sheet),
    stringify({
      // Excel reads a file as UTF-8 only if it starts with the mark.
      bom: true,
      record_delimiter: 'windows',
      escape_formulas: true,
      quoted_match: /[\r\n\t;]/,
      cast: { date: (date) => date.toISOString() },
    }),
    createWriteStream(file, { highWaterMark: WRITE_BUFFER_BYTES }),
  );

function toWorkbookCell(cell: Cell): WorkbookCell {
  if (!(cell instanceof Date)) return cell;
  // A workbook's times have no zone, so they are written as this machine's clock shows them.
  const value = new Date(cell.getTime() - cell.getTimezoneOffset() * MINUTE);
  return { value, type: Date, format: 'yyyy-mm-dd hh:mm:ss' };
}

const writeWorkbook: SheetWriter = async ({ headings, rows }, file) => {
  const data: WorkbookCell[][] = [headings.map((value) => ({ value, fontWeight: 'bold' }))];
  for (const row of rows) {
    if (data.length * headings.length > WORKBOOK_CELLS) {
      throw new Problem(
        `A workbook takes at most ${count(WORKBOOK_CELLS, 'cell')}`,
        'Export to .csv, or choose fewer days with --from and --to.',
      );
    }
    data.push(row.map(toWorkbookCell));
  }
  const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  // Loaded only here, to keep every other command quick to start.
  const { default: writeExcelFile } = await import('write-excel-file/node');
  await writeExcelFile(data, {
    sheet: `Entries (${zone.split('/').at(-1)} time)`,
    stickyRowsCount: 1,
    columns: headings.map(({ length }) => ({ width: Math.max(COLUMN_WIDTH, length + 2) })),
  }).toFile(file);
};

export function sheetWriterFor(file: string): SheetWriter {
  const extension = extname(file).toLowerCase();
  if (extension === '.csv') return writeCsv;
  if (extension === '.xlsx') return writeWorkbook;
  throw new Problem(`The name ${file} must end in .csv or .xlsx.`);
}
