import { quote } from '../wording';
import { readYesOrNo } from '../yesOrNo';
import { type Attribute, type Columns, type Header, textIn } from './columns';
import type { Cell } from './tables';

/** An attribute that is left out keeps what the register has. */
export interface RegisterRow {
  code: string;
  name?: string;
  area?: string;
  /** The parent's code, or blank for none. */
  parent?: string;
  active?: boolean;
  /** Its number in the file, where that is not its place in the list. */
  row?: number;
  /** Why it could not be read. */
  fault?: { cause: string; detail?: string };
}

const TOTAL_ROW = /^(grand |sub-?)?totals?(:.*| \d.*)?$/i;

const isBlank = (cell: Cell): boolean => textIn(cell) === '';

/** How a spreadsheet has spoilt a code, if it has. */
function damageTo(cell: Cell | undefined, padsNumbers: boolean): string | undefined {
  if (cell instanceof Date) return 'has become a date (format the column as text and retype it)';
  if (typeof cell === 'number' && padsNumbers) {
    return 'is a number whose leading zeros may be only a cell format (save the sheet as CSV)';
  }
  if (/^\d([.,]\d+)?E\+\d+$/i.test(String(cell))) {
    return 'has been rounded to the like of 1.2E+11 (format the column as text and retype it)';
  }
  return undefined;
}

/** Gives null for a row that holds no asset. */
export function rowReader(
  { headings }: Header,
  columns: Columns,
  padsNumbers: boolean,
): (cells: Cell[], row: number) => RegisterRow | null {
  return (cells, row) => {
    // A report that runs over pages repeats its header.
    const isHeader = headings.every((heading, index) => heading === textIn(cells[index]));
    if (isHeader || cells.every(isBlank)) return null;

    const text = (attribute: Attribute): string | undefined => {
      const column = columns[attribute];
      return column === undefined ? undefined : textIn(cells[column]);
    };
    const answer = text('active');
    const asset: RegisterRow = {
      row,
      code: text('code') ?? '',
      name: text('name'),
      area: text('area'),
      parent: text('parent'),
      active: answer ? readYesOrNo(answer) : undefined,
    };

    if (TOTAL_ROW.test(asset.code)) return null;

    if (answer && asset.active === undefined) {
      const cause = 'Active is neither yes nor no (--active none ignores the column)';
      asset.fault = { cause, detail: quote(answer) };
    }
    for (const attribute of ['parent', 'code'] as const) {
      const damage = damageTo(cells[columns[attribute] ?? -1], padsNumbers);
      if (damage) asset.fault = { cause: `The ${attribute} ${damage}` };
    }
    if (!cells.slice(headings.length).every(isBlank)) {
      asset.fault = {
        cause: 'There are more cells than headings (text with a comma needs quotes)',
      };
    }
    return asset;
  };
}
