import { Problem } from '@/models/problem';
import { listSome, quote, suggest } from '../wording';
import type { Cell, Rows } from './tables';

export const ATTRIBUTES = ['code', 'name', 'area', 'parent', 'active'] as const;
export type Attribute = (typeof ATTRIBUTES)[number];

/** The headings that the administrator named. `none` leaves an attribute out. */
export type ColumnChoices = Partial<Record<Attribute, string>>;
export type Columns = Partial<Record<Attribute, number>>;

export interface Header {
  row: number;
  headings: string[];
  hasCode: boolean;
  /** Higher the more it looks like a header. */
  score: number;
}

const ROWS_SEARCHED = 50;
const THING = '(asset|equipment|equip|tag)';
const IDENTIFIER = '(code|id|tag|number|num|no|nr)';

const USUAL_HEADINGS: Record<Attribute, RegExp> = {
  code: new RegExp(`^(code|id|kks|assetnum|${THING}${IDENTIFIER}?)$`),
  name: new RegExp(`^${THING}?(name|description|desc|designation|title)$`),
  area: new RegExp(`^(${THING}|plant|process|functional)?(area|location|zone)(name)?$`),
  parent: new RegExp(`^(parent|superior|superordinate)${THING}?${IDENTIFIER}?$`),
  active: new RegExp(`^(is|${THING})?(active|enabled|inservice|inuse|status)$`),
};

export function textIn(cell: Cell | undefined): string {
  return String(cell ?? '')
    .normalize()
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function fold(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** The columns that could hold an attribute: the closest kind of match that there is. */
function candidates(headings: string[], attribute: Attribute, choices: ColumnChoices): number[] {
  const chosen = choices[attribute];
  if (chosen === 'none') return [];
  const tests: ((heading: string) => boolean)[] =
    chosen === undefined
      ? [(h) => fold(h) === attribute, (h) => USUAL_HEADINGS[attribute].test(fold(h))]
      : [(h) => h === textIn(chosen), (h) => fold(h) === fold(textIn(chosen))];
  const matches = tests.map((test) => headings.flatMap((h, index) => (h && test(h) ? index : [])));
  return matches.find((found) => found.length > 0) ?? [];
}

/** The row near the top that looks most like a header, which passes over titles and empty rows. */
export async function findHeader(rows: Rows, choices: ColumnChoices): Promise<Header> {
  let best: Header = { row: 0, headings: [], hasCode: false, score: 0 };
  let row = 0;
  for await (const cells of rows) {
    if (++row > ROWS_SEARCHED) break;
    const headings = cells.map(textIn);
    const found = ATTRIBUTES.filter((name) => candidates(headings, name, choices).length > 0);
    const hasCode = found.includes('code');
    const width = headings.filter(Boolean).length;
    // Width only breaks ties.
    const score = (hasCode ? found.length : 0) + width / (width + 1);
    if (score > best.score) best = { row, headings, hasCode, score };
  }
  return best;
}

export function chooseColumns(file: string, { headings }: Header, choices: ColumnChoices): Columns {
  const named = headings.filter(Boolean);
  const columns: Columns = {};
  const doubts: string[] = [];
  for (const attribute of ATTRIBUTES) {
    const found = candidates(headings, attribute, choices);
    const chosen = choices[attribute];
    if (found.length === 1) {
      columns[attribute] = found[0];
    } else if (found.length > 1) {
      const rivals = found.map((index) => quote(headings[index]));
      const cure = new Set(rivals).size > 1 ? `Choose with --${attribute} COLUMN` : 'Rename one';
      doubts.push(`The ${attribute} could be in ${rivals.join(' or ')}. ${cure}.`);
    } else if (chosen !== undefined && chosen !== 'none') {
      doubts.push(`--${attribute}: no column is named ${quote(chosen)}. ${suggest(chosen, named)}`);
    } else if (attribute === 'code') {
      const all = listSome(named.map(quote)) || 'none';
      doubts.push(`Name the column of asset codes with --code COLUMN. The headings found: ${all}.`);
    }
  }
  if (doubts.length === 0) return columns;
  throw new Problem([`The columns of ${file} are not clear.`, ...doubts].join('\n  '));
}
