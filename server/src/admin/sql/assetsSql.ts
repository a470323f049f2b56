import type { Site } from '@/server/src/site/site';

export interface StoredAsset {
  id: number;
  code: string;
  name: string;
  area: string;
  parentId: number | null;
  active: number;
}

export function findAsset(site: Site, code: string): StoredAsset | undefined {
  return site
    .sql<StoredAsset>(
      'SELECT id, code, name, area, parent_id AS parentId, active FROM assets WHERE code = ?',
    )
    .get(code);
}

export function storedParentOf(site: Site, id: number): number | null {
  const parent = site.sql<number | null>('SELECT parent_id FROM assets WHERE id = ?').pluck();
  return parent.get(id) ?? null;
}

/**
 * Later additions are numbered by the clock. A restored server would otherwise give a new asset
 * the id of a forgotten one, which entries on phones still hold.
 */
export function firstFreeAssetId(site: Site): number {
  const last = site.sql<number | null>('SELECT max(id) FROM assets').pluck().get();
  return last ? Math.max(last + 1, Math.floor(site.clock.now())) : 1;
}

export function listAreas(site: Site): string[] {
  return site.sql<string>("SELECT DISTINCT area FROM assets WHERE area <> ''").pluck().all();
}

/** Gets the rows ready without the write lock, so that `commit` needs it for one statement only. */
export function withStagedAssets(
  site: Site,
  assets: StoredAsset[],
  commit: (store: () => void) => void,
): void {
  site.db.exec(
    'CREATE TEMP TABLE staged_assets (id INTEGER PRIMARY KEY, code, name, area, parent_id, active)',
  );
  try {
    const stage = site.db.prepare('INSERT INTO staged_assets VALUES (?, ?, ?, ?, ?, ?)');
    site.read(() => {
      for (const a of assets) stage.run(a.id, a.code, a.name, a.area, a.parentId, a.active);
    });
    commit(() =>
      site.db.exec(
        `INSERT INTO assets (id, code, name, area, parent_id, active)
         SELECT * FROM staged_assets WHERE true
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, area = excluded.area,
           parent_id = excluded.parent_id, active = excluded.active`,
      ),
    );
  } finally {
    site.db.exec('DROP TABLE staged_assets');
  }
}
