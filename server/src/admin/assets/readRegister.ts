import { Problem } from '@/models/problem';
import { checkInputFile } from '../textFile';
import { listSome, quote, suggest } from '../wording';
import {
  ATTRIBUTES,
  chooseColumns,
  type ColumnChoices,
  findHeader,
  type Header,
  textIn,
} from './columns';
import { type RegisterRow, rowReader } from './registerRow';
import { csvRows, openWorkbook, type Rows } from './tables';

export interface ReadOptions extends ColumnChoices {
  sheet?: string;
  encoding?: string;
}

export interface Register {
  /** The heading that each attribute was read from. */
  headings: ColumnChoices;
  rows: AsyncIterable<RegisterRow>;
}

interface Table {
  rows: Rows;
  header: Header;
  padsNumbers: boolean;
}

const CSV_MEGABYTES = 200;
const WORKBOOK_MEGABYTES = 25;
const DELIMITERS = [',', ';', '\t', '|'];

/** The delimiter is the one under which the file has the best header. */
async function csvTable(file: string, options: ReadOptions): Promise<Table> {
  checkInputFile(file, CSV_MEGABYTES);
  if (options.sheet) throw new Problem(`${file} is not a workbook`, 'Leave --sheet out.');
  const { encoding = 'UTF-8' } = options;
  const tables = await Promise.all(
    DELIMITERS.map(async (delimiter) => {
      const trial = csvRows(file, encoding, { delimiter, isTrial: true });
      const header = await findHeader(trial, options);
      const rows = csvRows(file, encoding, { delimiter, width: header.headings.length });
      return { header, rows, padsNumbers: false };
    }),
  );
  return tables.reduce((best, table) => (table.header.score > best.header.score ? table : best));
}

async function workbookTable(file: string, options: ReadOptions): Promise<Table> {
  checkInputFile(file, WORKBOOK_MEGABYTES);
  const { sheets, padsNumbers } = await openWorkbook(file);
  const tables = await Promise.all(
    sheets.map(async (sheet) => ({
      ...sheet,
      header: await findHeader(sheet.rows, options),
      padsNumbers,
    })),
  );

  const wanted = options.sheet;
  if (wanted !== undefined) {
    const named = tables.find(({ name }) => textIn(name).toLowerCase() === wanted.toLowerCase());
    const names = tables.map(({ name }) => textIn(name));
    if (!named) throw new Problem(`${file} has no sheet ${quote(wanted)}`, suggest(wanted, names));
    return named;
  }

  const withCodes = tables.filter(({ header }) => header.hasCode);
  const likely = withCodes.length > 0 ? withCodes : tables.filter(({ header }) => header.row > 0);
  if (likely.length > 1) {
    const names = listSome(likely.map(({ name }) => quote(name)));
    throw new Problem(`${file} has several sheets: ${names}`, 'Choose with --sheet NAME.');
  }
  if (!likely[0]) throw new Problem(`${file} is empty.`);
  return likely[0];
}

/** Finds the header and the columns of a CSV file or a workbook. The rows are read as they are used. */
export async function readRegister(file: string, options: ReadOptions = {}): Promise<Register> {
  const open = /\.(xls[xmb]?|ods|numbers)$/i.test(file) ? workbookTable : csvTable;
  const { header, rows, padsNumbers } = await open(file, options);
  const columns = chooseColumns(file, header, options);
  const read = rowReader(header, columns, padsNumbers);

  async function* assetRows(): AsyncGenerator<RegisterRow> {
    let row = 0;
    for await (const cells of rows) {
      const asset = ++row > header.row && read(cells, row);
      if (asset) yield asset;
    }
  }

  const headings = ATTRIBUTES.map((name) => [name, header.headings[columns[name] ?? -1]]);
  return { headings: Object.fromEntries(headings), rows: assetRows() };
}
