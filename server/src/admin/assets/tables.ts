import { createReadStream, readFileSync } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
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

interface CsvLayout {
  delimiter: string;
  /** The number of cells in most rows, where that is known. */
  width?: number;
  /** Forgives quotes, which a wrong delimiter may leave unpaired. */
  isTrial?: boolean;
}

const LONGEST_ROW = 100_000;

async function* textOf(file: string, encoding: string): AsyncGenerator<string> {
  const notText = new Problem(
    `${file} is not ${encoding} text`,
    'Save it as "CSV UTF-8", or name its encoding: --encoding windows-1252 suits Excel\'s plain CSV in Western languages, and --encoding utf-16 its Unicode Text.',
  );
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const bytes of createReadStream(file, { highWaterMark: LONGEST_ROW })) {
      const text = decoder.decode(bytes, { stream: true });
      if (text.includes('\0')) throw notText;
      // The parser's own limit does not count delimiters.
      if (bytes.length === LONGEST_ROW && !/[\r\n]/.test(text)) {
        throw new Problem(`${file} has a row that is longer than ${LONGEST_ROW} characters.`);
      }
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
  { delimiter, width = 1, isTrial = false }: CsvLayout,
): AsyncGenerator<Cell[]> {
  // The parser is several times slower on rows that are not as wide as its first, which may be
  // a title. So it is given an empty row of the usual width first, and told to drop it.
  async function* primedText(): AsyncGenerator<string> {
    yield `${Array(width).fill('""').join(delimiter)}\n`;
    yield* textOf(file, encoding);
  }
  const parser = parse({
    from: 2,
    delimiter,
    skip_records_with_error: isTrial,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    // An inch mark, as in 6" valve, is not a quote.
    relax_quotes: true,
    trim: true,
    max_record_size: LONGEST_ROW,
  });
  try {
    // A failure on either side reaches the reader through the parser.
    yield* pipeline(primedText(), parser, () => undefined);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Problem(
      `${file}: row ${parser.info.records} cannot be read`,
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
