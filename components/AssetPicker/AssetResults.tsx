import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useQuery } from '@/context/useQuery';
import { searchAssets } from '@/db/assetSearch';
import type { Sql } from '@/db/database';
import { recentAssets } from '@/db/recentAssets';
import type { Asset } from '@/models/asset';
import { SPACE } from '@/styles/layout';

import { AssetRow } from './AssetRow';

/** A string is a heading. */
type Row = Asset | string;

async function readRows(sql: Sql, query: string): Promise<Row[]> {
  const found = await searchAssets(sql, query);
  const recent = query ? [] : await recentAssets(sql);
  if (recent.length === 0) return found;
  const others = found.filter((asset) => !recent.some(({ id }) => id === asset.id));
  return ['Recent', ...recent, ...(others.length > 0 ? ['By code', ...others] : [])];
}

interface Props {
  query: string;
  onAsset(asset: Asset): void;
}

export function AssetResults({ query, onAsset }: Props): ReactNode {
  const { data, problem, retry } = useQuery((sql) => readRows(sql, query), [query], {
    keepPrevious: true,
  });

  function emptyState(): ReactNode {
    if (problem) return <ErrorState problem={problem} onRetry={retry} />;
    if (!data) return <Skeleton />;
    return query ? (
      <EmptyState
        icon="search"
        title="No asset matches"
        detail="Try a part of its code, or fewer words."
      />
    ) : (
      <EmptyState
        icon="box"
        title="No assets on this phone"
        detail="Ask your administrator to add the assets of your areas."
      />
    );
  }

  return (
    <ScreenList
      data={data}
      keyExtractor={(row) => (typeof row === 'string' ? row : `asset ${row.id}`)}
      contentContainerStyle={styles.list}
      ListEmptyComponent={<View>{emptyState()}</View>}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text role="heading" variant="section" color="secondary" style={styles.heading}>
            {item}
          </Text>
        ) : (
          <AssetRow asset={item} query={query} onPress={() => onAsset(item)} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.sm },
  heading: { marginTop: SPACE.sm },
});
