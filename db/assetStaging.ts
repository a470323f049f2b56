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
  const vocabulary = new Set<string>();
  const searchable = rows.map(([id, code, name, area, parentId, active]) => {
    const words = normaliseForSearch(`${name} ${area}`);
    for (const word of words.split(' ')) vocabulary.add(word);
    return [compactCode(`${code}`), ` ${words} `, active, id, code, name, area, parentId];
  });
  await sql.query(
    `INSERT INTO staged_assets (code_key, words, active, id, code, name, area, parent_id)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3,
            value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM json_each(?)`,
    [JSON.stringify(searchable)],
  );
  await sql.query('INSERT OR IGNORE INTO staged_asset_words SELECT value FROM json_each(?)', [
    JSON.stringify([...vocabulary]),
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
