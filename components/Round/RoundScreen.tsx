import { useState, type ReactNode } from 'react';

import { AssetScanner } from '@/components/AssetPicker/AssetScanner';
import { useCreationBlock } from '@/components/EntryList/useCreationBlock';
import type { StackProps } from '@/components/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePullToSync } from '@/components/ui/useSyncNow';
import { useNow } from '@/context/useNow';
import { useQuery } from '@/context/useQuery';
import { applicationById } from '@/db/applications';
import { nextStop, stopAt, type Stop } from '@/db/rounds';

import { RoundOverview } from './RoundOverview';
import { stopRoute } from './stopRoute';
import { StopRow } from './StopRow';
import { useRoundProgress } from './useRoundProgress';

export function RoundScreen({ navigation, route }: StackProps<'Round'>): ReactNode {
  const { applicationId, round: name } = route.params;
  const now = useNow();
  const [scanning, setScanning] = useState(false);
  const definition = useQuery((sql) => applicationById(sql, applicationId), [applicationId]);
  const { application, permission } = definition.data ?? {};
  const round = application?.rounds.find((other) => permission?.canView && other.name === name);
  const query = useRoundProgress(applicationId, round, now);
  const block = useCreationBlock(application);

  const progress = query.data;
  const next = progress && nextStop(progress);
  const mayWalk = permission?.canCreate && !block;

  function open(stop: Stop): void {
    setScanning(false);
    navigation.navigate('EntryForm', stopRoute(applicationId, name, stop));
  }

  const footer = next && permission?.canCreate && (
    <>
      <Text variant="small" color="secondary" centred numberOfLines={2}>
        {block ??
          (progress.counted
            ? `Next: ${next.asset.code} ${next.asset.name}`
            : 'Some stops may be done already.')}
      </Text>
      {mayWalk && (
        <Button
          label={progress.done > 0 || next.draftId ? 'Continue round' : 'Start round'}
          icon="arrow-right"
          onPress={() => open(next)}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <Header
        title={name}
        subtitle={application?.name}
        onBack={navigation.goBack}
        overlapped
        actions={
          mayWalk &&
          progress && (
            <IconButton
              variant="header"
              icon="scan"
              label="Scan a tag"
              onPress={() => setScanning(true)}
            />
          )
        }
      />
      <ScreenList
        tabIndex={0}
        data={progress?.stops}
        keyExtractor={({ position }) => String(position)}
        renderItem={({ item }) => (
          <StopRow
            stop={item}
            isNext={item === next && !!progress?.counted}
            now={now}
            onPress={mayWalk || item.entry ? () => open(item) : undefined}
          />
        )}
        refreshControl={usePullToSync()}
        ListHeaderComponent={progress && <RoundOverview progress={progress} now={now} />}
        ListEmptyComponent={
          <QueryFallback query={round ? query : definition}>
            <EmptyState
              icon="map"
              title={
                round ? 'This round has no stops for you' : 'This round is no longer available'
              }
              detail="Ask your administrator if you expected to walk it."
            />
          </QueryFallback>
        }
      />
      {scanning && progress && (
        <AssetScanner
          onAsset={(asset) => open(stopAt(progress, asset))}
          onClose={() => setScanning(false)}
        />
      )}
    </Screen>
  );
}
