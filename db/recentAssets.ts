import type { Asset } from '@/models/asset';
import { selectAssets } from './assets';
import type { Sql } from './database';

const REMEMBERED = 10;

export async function rememberAsset(sql: Sql, assetId: string): Promise<void> {
  await sql.query('INSERT OR REPLACE INTO recent_assets (asset_id) VALUES (?)', [assetId]);
  await sql.query(
    'DELETE FROM recent_assets WHERE position NOT IN (SELECT position FROM recent_assets ORDER BY 1 DESC LIMIT ?)',
    [REMEMBERED],
  );
}

/** The last one used comes first. */
export function recentAssets(sql: Sql): Promise<Asset[]> {
  return selectAssets(
    sql,
    'JOIN recent_assets ON asset_id = id WHERE active ORDER BY position DESC',
    [],
  );
}
