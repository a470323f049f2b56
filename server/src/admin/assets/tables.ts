import { createReadStream, readFileSync } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, type Options, parse } from 'csv-parse';
import { Problem } from '@/models/problem';

/** Text, but for what a workbook holds as a number, a date or a tick. Null where empty. */
export type Cell = string | number | boolean | Date | null;

/** Every row from the first, empty ones too, so that rows keep the numbers a spreadsheet shows. */
export type Rows = AsyncIterable<Cell[]> | Iterable<Cell[]>;

export interface Workbook {
  sheets: { name: string; rows: Cell[][] }[];
  /** Some cell format shows 42 as 00042. The reader cannot tell which cells use it. */
  padsNumbers: boolean;
}

const LONGEST_ROW = 100_000;

async function* textOf(file: string, encoding: string): AsyncGenerator<string> {
  const notText = new Problem(
    `${file} is not ${encoding} text`,
    'Save it as "CSV UTF-8", or name its encoding: --encoding windows-1252 suits Excel\'s plain CSV in Western languages, and --encoding utf-16 its Unicode Text.',
  );
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const bytes of createReadStream(file)) {
      const text = decoder.decode(bytes, { stream: true });
      if (text.includes('\0')) throw notText;
      yield text;
    }
    yield decoder.decode();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? notText : error;
  }
}

export async function* csvRows(
  file: string,
  encoding: string,
  dialect: Pick<Options, 'delimiter' | 'skip_records_with_error'>,
): AsyncGenerator<Cell[]> {
  const parser = parse({
    ...dialect,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    // An inch mark, as in 6" valve, is not a quote.
    relax_quotes: true,
    trim: true,
    max_record_size: LONGEST_ROW,
  });
  try {
    // A failure on either side reaches the reader through the parser.
    yield* pipeline(textOf(file, encoding), parser, () => undefined);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Problem(
      `${file}: row ${parser.info.records + 1} cannot be read`,
      `A quotation mark in it is out of place or not closed, or the row is longer than ${LONGEST_ROW} characters.`,
    );
  }
}

export async function openWorkbook(file: string): Promise<Workbook> {
  // Loaded only here, to keep every other command quick to start.
  const { strFromU8, unzipSync } = await import('fflate');
  const { default: readWorkbook } = await import('read-excel-file/node');
  const bytes = readFileSync(file);
  try {
    const styles = unzipSync(bytes, { filter: ({ name }) => name === 'xl/styles.xml' });
    const sheets = await readWorkbook(bytes);
    return {
      sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rows: data as Cell[][] })),
      padsNumbers: Object.values(styles).some((xml) => /formatCode="00/.test(strFromU8(xml))),
    };
  } catch {
    throw new Problem(
      `${file} cannot be read as an .xlsx workbook`,
      'Save it again as an Excel Workbook with no password, or as CSV.',
    );
  }
}
