import { useState } from 'react';

import { useQuery, type Query } from '@/context/useQuery';
import { visibleApplications } from '@/db/applications';
import { ancestorsOf, assetById, childrenOf } from '@/db/assets';
import type { Sql } from '@/db/database';
import type { Application } from '@/models/application';
import type { Asset } from '@/models/asset';
import { assetFieldOf } from '@/models/form';

const FIRST_CHILDREN = 3;
const MORE_CHILDREN = 40;

export interface AssetPage {
  asset: Asset;
  ancestors: Asset[];
  children: Asset[];
  hasMoreChildren: boolean;
  /** Where this user may create an entry about an asset. */
  offered: Application[];
}

async function readPage(sql: Sql, id: string, childLimit: number): Promise<AssetPage | null> {
  const asset = await assetById(sql, id);
  if (!asset) return null;
  const children = await childrenOf(sql, id, childLimit + 1);
  return {
    asset,
    ancestors: await ancestorsOf(sql, id),
    children: children.slice(0, childLimit),
    hasMoreChildren: children.length > childLimit,
    offered: (await visibleApplications(sql))
      .filter(({ application, permission }) => permission.canCreate && assetFieldOf(application))
      .map(({ application }) => application),
  };
}

/** Read as one, so that no late part pushes the rest from under a finger. */
export function useAssetPage(id: string): Query<AssetPage | null> & { showMoreChildren(): void } {
  const [limit, setLimit] = useState(FIRST_CHILDREN);
  const query = useQuery((sql) => readPage(sql, id, limit), [id, limit], { keepPrevious: true });
  return { ...query, showMoreChildren: () => setLimit(limit + MORE_CHILDREN) };
}
