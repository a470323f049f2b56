import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { percentOf } from '@/components/ui/format';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { MediaItem } from '@/models/values';
import { COLUMN, SIZE, SPACE } from '@/styles/layout';

import { MediaStage } from './MediaStage';
import { MediaView } from './MediaView';
import type { MediaFile } from './useMediaFile';

function Absence({ file }: { file: MediaFile }): ReactNode {
  const { state, fraction, download } = file;
  if (state === 'missing') {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="This file is no longer on this phone"
        detail="It never reached the server. Remove it, then take it again."
      />
    );
  }
  if (download.problem) return <ErrorState problem={download.problem} onRetry={download.run} />;
  const percent = percentOf(fraction ?? 0, 1);
  return (
    <>
      <Text variant="strong" centred>
        Downloading, {percent}%
      </Text>
      <ProgressBar label="Downloading" percent={percent} />
    </>
  );
}

interface Props {
  item: MediaItem;
  name: string;
  file: MediaFile;
  onRemove?(): void;
  onClose(): void;
}

export function MediaViewer({ item, name, file, onRemove, onClose }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <MediaStage
      title={name}
      onClose={onClose}
      footer={
        onRemove && (
          <Button
            variant="dangerOutline"
            icon="trash-2"
            label={`Remove ${item.kind}`}
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      {file.uri ? (
        <MediaView kind={item.kind} uri={file.uri} name={name} />
      ) : (
        <View style={styles.absence}>
          <Card style={styles.card}>
            <Absence file={file} />
          </Card>
        </View>
      )}
      {asking && onRemove && (
        <ConfirmSheet
          destructive
          title={`Remove this ${item.kind}?`}
          message="It will no longer be part of this entry."
          confirmLabel="Remove"
          onConfirm={onRemove}
          onClose={() => setAsking(false)}
        />
      )}
    </MediaStage>
  );
}

const styles = StyleSheet.create({
  absence: { ...COLUMN, maxWidth: SIZE.narrowColumn, flex: 1, justifyContent: 'center' },
  card: { gap: SPACE.md },
});
