import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryRow } from '@/components/EntryList/EntryRow';
import type { StackProps } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FirstDownloadNotice } from '@/components/ui/FirstDownloadNotice';
import { Header } from '@/components/ui/Header';
import { IconBox } from '@/components/ui/IconBox';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import { Text } from '@/components/ui/Text';
import { usePullToSync } from '@/components/ui/useSyncNow';
import { useConnection } from '@/context/GaugebookContext';
import { useNow } from '@/context/useNow';
import { usePagedQuery } from '@/context/usePagedQuery';
import { listEntries } from '@/db/entries';
import type { Application } from '@/models/application';
import { isLicensed } from '@/models/appState';
import type { Asset } from '@/models/asset';
import { SPACE } from '@/styles/layout';

import { Hierarchy } from './Hierarchy';
import { NewEntrySheet } from './NewEntrySheet';
import { useAssetPage } from './useAssetPage';

function About({ asset, children }: { asset: Asset; children: ReactNode }): ReactNode {
  return (
    <View style={styles.about}>
      <Card style={styles.card}>
        <IconBox icon="box" />
        <View style={styles.words}>
          <Text variant="strong">{asset.name}</Text>
          <TagRow>
            {!!asset.area && <Tag icon="map-pin" label={asset.area} />}
            {!asset.active && <Tag icon="archive" tone="warning" label="Retired" />}
          </TagRow>
        </View>
      </Card>
      {children}
      <SectionTitle>Recent entries</SectionTitle>
      <FirstDownloadNotice />
    </View>
  );
}

export function AssetScreen({ navigation, route }: StackProps<'Asset'>): ReactNode {
  const { assetId } = route.params;
  const now = useNow();
  const licensed = useConnection(isLicensed);
  const [choosing, setChoosing] = useState(false);
  const query = useAssetPage(assetId);
  const entries = usePagedQuery((sql, limit) => listEntries(sql, { assetId }, limit), [assetId]);

  const page = query.data;
  const { asset, offered = [] } = page ?? {};
  const mayCreate = asset?.active && licensed && offered.length > 0;

  function create({ id: applicationId }: Application): void {
    setChoosing(false);
    navigation.navigate('EntryForm', { applicationId, assetId });
  }

  return (
    <Screen
      footer={
        mayCreate && <Button label="New entry" icon="plus" onPress={() => setChoosing(true)} />
      }
    >
      <Header
        title={asset?.code ?? 'Asset'}
        subtitle={asset ? 'Asset' : undefined}
        onBack={navigation.goBack}
        overlapped
      />
      <ScreenList
        data={asset && entries.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryRow entry={item} now={now} showApplication />}
        onEndReached={entries.loadMore}
        refreshControl={usePullToSync()}
        ListHeaderComponent={
          page && (
            <About asset={page.asset}>
              <Hierarchy page={page} onShowMore={query.showMoreChildren} />
            </About>
          )
        }
        ListEmptyComponent={
          asset ? (
            <QueryFallback query={entries}>
              <EmptyState
                icon="inbox"
                title="No recent entries"
                detail="What is recorded for this asset shows here."
              />
            </QueryFallback>
          ) : (
            <QueryFallback query={query}>
              <EmptyState
                icon="box"
                title="This asset is not on this phone"
                detail="It may be outside your areas."
              />
            </QueryFallback>
          )
        }
      />
      {choosing && asset && (
        <NewEntrySheet
          assetCode={asset.code}
          applications={offered}
          onChoose={create}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { gap: SPACE.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.xs },
});
