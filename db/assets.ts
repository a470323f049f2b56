import type { SqlValue } from '@/device/types';
import type { Asset } from '@/models/asset';
import { compactCode } from '@/models/searchText';
import { IN_LIST } from './bulk';
import type { Sql } from './database';

type StoredAsset = Omit<Asset, 'active'> & { active: number };

/** `clauses` is the SQL that follows `FROM assets`. */
export async function selectAssets(
  sql: Sql,
  clauses: string,
  params: SqlValue[],
): Promise<Asset[]> {
  const rows = await sql.query<StoredAsset>(
    `SELECT id, code, name, area, parent_id AS parentId, active FROM assets ${clauses}`,
    params,
  );
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

/** Retired assets count too. */
export async function countAssets(sql: Sql): Promise<number> {
  const [row] = await sql.query<{ count: number }>('SELECT count(*) AS count FROM assets');
  return row?.count ?? 0;
}

export async function assetById(sql: Sql, id: string): Promise<Asset | null> {
  const [asset] = await selectAssets(sql, 'WHERE id = ?', [id]);
  return asset ?? null;
}

function onlyOne(assets: Asset[]): Asset | undefined {
  return assets.length === 1 ? assets[0] : undefined;
}

function meantBy(code: string, lookalikes: Asset[]): Asset | undefined {
  const trimmed = code.trim();
  return (
    lookalikes.find((asset) => asset.code === trimmed) ??
    onlyOne(lookalikes.filter((asset) => asset.code.toLowerCase() === trimmed.toLowerCase())) ??
    (compactCode(code) ? onlyOne(lookalikes) : undefined)
  );
}

/**
 * Keyed by the code as given; retired assets are found too. Case and punctuation are ignored
 * only where that leaves one asset: `P-11-1` and `P-1-11` are different pumps.
 */
export async function assetsByCodes(sql: Sql, codes: string[]): Promise<Map<string, Asset>> {
  const lookalikes = new Map(codes.map((code): [string, Asset[]] => [compactCode(code), []]));
  const candidates = await selectAssets(sql, `WHERE code_key ${IN_LIST}`, [
    JSON.stringify([...lookalikes.keys()]),
  ]);
  for (const asset of candidates) lookalikes.get(compactCode(asset.code))?.push(asset);

  const found = new Map<string, Asset>();
  for (const code of codes) {
    const asset = meantBy(code, lookalikes.get(compactCode(code)) ?? []);
    if (asset) found.set(code, asset);
  }
  return found;
}

export async function assetByCode(sql: Sql, scanned: string): Promise<Asset | null> {
  return (await assetsByCodes(sql, [scanned])).get(scanned) ?? null;
}

/** From the top of the hierarchy down to the parent, as far as this profile's areas reach. */
export async function ancestorsOf(sql: Sql, id: string): Promise<Asset[]> {
  const line = new Map<string, Asset>();
  let nextId: string | null = id;
  while (nextId !== null && !line.has(nextId)) {
    const asset = await assetById(sql, nextId);
    if (!asset) break;
    line.set(asset.id, asset);
    nextId = asset.parentId;
  }
  return [...line.values()].slice(1).reverse();
}

/** The active ones, by code. */
export function childrenOf(sql: Sql, id: string, limit: number): Promise<Asset[]> {
  return selectAssets(sql, 'WHERE parent_id = ? AND active ORDER BY code_key LIMIT ?', [id, limit]);
}

/** The active ones, by code. */
export function listAssets(sql: Sql, limit: number): Promise<Asset[]> {
  return selectAssets(sql, 'WHERE active ORDER BY code_key LIMIT ?', [limit]);
}
