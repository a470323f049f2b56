import type { Site } from '@/server/src/site/site';

interface AssetRows {
  /** The rows as they go on the wire. SQLite writes them faster than JavaScript could read them. */
  json: string;
  count: number;
  lastId: number | null;
}

const IN_AREAS = `(@areas = '[]' OR area COLLATE NOCASE IN (SELECT value FROM json_each(@areas)))`;

export function countAssets(site: Site, areas: string[]): number {
  // With no condition at all, SQLite counts without reading the rows.
  return site
    .sql(`SELECT count(*) FROM assets ${areas.length > 0 ? `WHERE ${IN_AREAS}` : ''}`)
    .pluck()
    .get({ areas: JSON.stringify(areas) }) as number;
}

export function assetsAfter(site: Site, areas: string[], after: number, limit: number): AssetRows {
  return site
    .sql(
      `SELECT count(*) AS count, max(id) AS lastId, json_group_array(json_array(
         CAST(id AS TEXT), code, name, area, CAST(parent_id AS TEXT),
         json(iif(active, 'true', 'false'))
       )) AS json
       FROM (SELECT * FROM assets WHERE id > @after AND ${IN_AREAS} ORDER BY id LIMIT @limit)`,
    )
    .get({ areas: JSON.stringify(areas), after, limit }) as AssetRows;
}
