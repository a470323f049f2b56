import { ASSET_SCHEMA } from '@/db/assetSchema';
import { beginStaging, stageAssets, swapInStagedAssets } from '@/db/assetStaging';
import type { AssetRow } from '@/models/asset';
import { memoryDatabases } from './nodeSqlite';

/** A database that holds only these assets, stored as a download stores them. */
export async function registerOf(rows: AssetRow[]) {
  const sql = await memoryDatabases().open('profile');
  await sql.exec(ASSET_SCHEMA);
  await beginStaging(sql);
  await stageAssets(sql, rows);
  await swapInStagedAssets(sql);
  return sql;
}
