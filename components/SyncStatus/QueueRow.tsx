import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { percentOf } from '@/components/ui/format';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusTag } from '@/components/ui/StatusTag';
import { TagRow } from '@/components/ui/TagRow';
import { Text } from '@/components/ui/Text';
import { TitleLine } from '@/components/ui/TitleLine';
import { Touchable } from '@/components/ui/Touchable';
import { useSync } from '@/context/WorkspaceContext';
import type { EntryInApplication } from '@/db/entryApplications';
import { isRefused } from '@/models/entry';
import { SPACE } from '@/styles/layout';

import { describeWait, type Circumstances } from './describeWait';
import { RefusalActions, RetryButton } from './RowActions';

interface Props extends EntryInApplication {
  circumstances: Circumstances;
  onOpen(): void;
}

export function QueueRow(props: Props): ReactNode {
  const { entry, application, permission, circumstances, onOpen } = props;
  const upload = useSync((sync) =>
    sync.upload?.entryId === entry.id && entry.item?.state === 'queued' ? sync.upload : null,
  );
  const progress = upload && {
    label: `Uploading ${upload.kind} ${upload.position} of ${upload.count}`,
    percent: percentOf(upload.fraction, 1),
  };
  const error = progress ? null : entry.lastError;
  const mayAct = error !== null && circumstances.licensed;
  const refused = isRefused(entry.record);

  return (
    <Card dense style={styles.card}>
      <View style={styles.row}>
        <Touchable onPress={() => onOpen()} style={styles.words}>
          <TitleLine title={entry.title}>
            {progress && (
              <Text variant="small" color="secondary">
                {progress.percent}%
              </Text>
            )}
          </TitleLine>
          <TagRow>
            <StatusTag status={entry.status} />
            <Text variant="caption" color="secondary" style={styles.origin}>
              {permission.canView
                ? application.name
                : `${application.name} is no longer open to you.`}
            </Text>
          </TagRow>
          {!!error && (
            <Text variant="caption" color={entry.status === 'error' ? 'danger' : 'warning'}>
              {error}
            </Text>
          )}
          <Text variant="caption" color="secondary">
            {progress?.label ?? describeWait(entry.record, circumstances)}
          </Text>
        </Touchable>
        {mayAct && !refused && <RetryButton entryId={entry.id} />}
      </View>
      {progress && <ProgressBar {...progress} />}
      {mayAct && refused && <RefusalActions {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.xs },
  origin: { flexShrink: 1, alignSelf: 'center' },
});
