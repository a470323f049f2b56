import isEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { formatWhen } from '@/components/ui/format';
import { OutOfRangeTag } from '@/components/ui/OutOfRangeTag';
import { StatusTag } from '@/components/ui/StatusTag';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import { Text } from '@/components/ui/Text';
import type { ListedEntry } from '@/db/entries';
import { SKIP_REASON_FIELD } from '@/models/form';
import { mediaIn } from '@/models/media';
import { SPACE } from '@/styles/layout';

interface Props {
  entry: ListedEntry;
  now: number;
  /** For a list that spans applications. */
  showApplication?: boolean;
}

/** Compared by value, since a change to one entry has the whole list read again. */
export const EntryRow = memo(function EntryRow({ entry, now, showApplication }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { id: entryId, applicationId, status, outOfRange, workflowLabel } = entry;
  const origin = [showApplication && entry.applicationName, entry.area, entry.authorName ?? 'You'];
  const attached = mediaIn(entry.values).length;

  function open(): void {
    if (status === 'conflict') navigation.navigate('Conflict', { entryId });
    else navigation.navigate('EntryForm', { applicationId, entryId });
  }

  return (
    <Card dense onPress={open} style={styles.card}>
      <View>
        <View style={styles.top}>
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {entry.title}
          </Text>
          <Text variant="caption" color="secondary">
            {formatWhen(entry.createdAt, now)}
          </Text>
        </View>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {origin.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <TagRow>
        <StatusTag status={status} hasDraft={entry.record.draft !== null} />
        {!!workflowLabel && <Tag icon="flag" label={workflowLabel} />}
        <OutOfRangeTag count={outOfRange} />
        {SKIP_REASON_FIELD.key in entry.values && <Tag icon="skip-forward" label="Skipped" />}
        {attached > 0 && <Tag icon="image" label={`${attached} attached`} />}
      </TagRow>
      {status === 'error' && !!entry.lastError && (
        <Text variant="caption" color="danger">
          {entry.lastError}
        </Text>
      )}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  title: { flex: 1 },
});
