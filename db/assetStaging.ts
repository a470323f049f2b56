import type { AssetRow } from '@/models/asset';
import { compactCode, normaliseForSearch } from '@/models/searchText';
import { ASSET_INDEXES, assetTables } from './assetSchema';
import type { Sql } from './database';

export async function dropStaging(sql: Sql): Promise<void> {
  await sql.exec('DROP TABLE IF EXISTS staged_assets; DROP TABLE IF EXISTS staged_asset_words');
}

export async function beginStaging(sql: Sql): Promise<void> {
  await dropStaging(sql);
  await sql.exec(assetTables('staged_'));
}

export async function stageAssets(sql: Sql, rows: AssetRow[]): Promise<void> {
  // A register repeats its words and areas, so each is normalised once a page.
  const spellings = new Map<string, string>();
  const withSpelling = (before: string, text: string): string => {
    let spelling = spellings.get(text);
    if (spelling === undefined) spellings.set(text, (spelling = `${normaliseForSearch(text)} `));
    return before + spelling;
  };
  // Indexing, because destructuring runs an iterator per row where there is no JIT.
  const searchable = rows.map((row) => {
    const key = compactCode(row[1]);
    const words = withSpelling(row[2].split(' ').reduce(withSpelling, ` ${key} `), row[3]);
    return [row[0], row[1], row[2], row[3], row[4], row[5], key, words];
  });
  await sql.query(
    `INSERT INTO staged_assets (id, code, name, area, parent_id, active, code_key, words)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3,
            value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM json_each(?)`,
    [JSON.stringify(searchable)],
  );
  await sql.query('INSERT OR IGNORE INTO staged_asset_words SELECT value FROM json_each(?)', [
    JSON.stringify([...spellings.values()].join('').split(' ')),
  ]);
}

/** Indexes are built last, which is quicker than keeping them in order row by row. */
export async function swapInStagedAssets(sql: Sql): Promise<void> {
  await sql.exec(`
    DROP TABLE assets;
    DROP TABLE asset_words;
    ALTER TABLE staged_assets RENAME TO assets;
    ALTER TABLE staged_asset_words RENAME TO asset_words;
    ${ASSET_INDEXES}`);
}
