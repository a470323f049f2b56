import type { AssetRow } from '@/models/asset';
import { compactCode, normaliseForSearch } from '@/models/searchText';
import { ASSET_INDEXES, ASSET_TABLES, createAssetTables } from './assetSchema';
import { selectFromJson } from './bulk';
import type { Sql } from './database';

/** Few enough that a tap never waits long for the JavaScript thread. */
const ROWS_PER_INSERT = 1000;

const INSERT_ASSETS = `INSERT INTO staged_assets (code_key, id, code, name, area, parent_id, active)
  ${selectFromJson(7)}`;
const INSERT_TEXTS = 'INSERT INTO staged_asset_texts (text) SELECT value FROM json_each(?)';
const INSERT_WORDS = 'INSERT OR IGNORE INTO staged_asset_words SELECT value FROM json_each(?)';

export async function dropStaging(sql: Sql): Promise<void> {
  for (const table of ASSET_TABLES) await sql.exec(`DROP TABLE IF EXISTS staged_${table}`);
}

export async function beginStaging(sql: Sql): Promise<void> {
  await dropStaging(sql);
  await sql.exec(createAssetTables('staged_'));
}

/** Adds the normalised form of `words`, and a space, to `before`. */
type AddSpelling = (before: string, words: string) => string;

async function insertAssets(sql: Sql, rows: AssetRow[], addSpelling: AddSpelling): Promise<void> {
  // One of each per row, in the same order, gives an asset and its text the same place.
  const assets: unknown[][] = [];
  const texts: string[] = [];
  // An array pattern would run an iterator for every row, which is slow without a JIT.
  rows.forEach(({ 0: id, 1: code, 2: name, 3: area, 4: parentId, 5: active }) => {
    const key = compactCode(code);
    assets.push([key, id, code, name, area, parentId, active]);
    texts.push(active ? addSpelling(name.split(' ').reduce(addSpelling, ` ${key} `), area) : '');
  });
  await sql.query(INSERT_ASSETS, [JSON.stringify(assets)]);
  await sql.query(INSERT_TEXTS, [JSON.stringify(texts)]);
}

export async function stageAssets(sql: Sql, rows: AssetRow[]): Promise<void> {
  // A register repeats its words and areas, so each is normalised once a page.
  const spellings = new Map<string, string>();
  const addSpelling: AddSpelling = (before, words) => {
    let spelling = spellings.get(words);
    if (spelling === undefined) spellings.set(words, (spelling = `${normaliseForSearch(words)} `));
    return before + spelling;
  };
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await insertAssets(sql, rows.slice(from, from + ROWS_PER_INSERT), addSpelling);
  }
  await sql.query(INSERT_WORDS, [JSON.stringify([...spellings.values()].join('').split(' '))]);
}

/** Indexes are built last, which is quicker than keeping them in order row by row. */
export async function swapInStagedAssets(sql: Sql): Promise<void> {
  for (const table of ASSET_TABLES) {
    await sql.exec(`DROP TABLE ${table}; ALTER TABLE staged_${table} RENAME TO ${table}`);
  }
  await sql.exec(ASSET_INDEXES);
}
