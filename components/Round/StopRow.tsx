import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { formatMoment } from '@/components/ui/format';
import { Icon } from '@/components/ui/Icon';
import { OutOfRangeTag } from '@/components/ui/OutOfRangeTag';
import { StatusTag } from '@/components/ui/StatusTag';
import { Tag } from '@/components/ui/Tag';
import { TagRow } from '@/components/ui/TagRow';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/context/ThemeContext';
import type { Stop } from '@/db/rounds';
import { RADIUS, SPACE } from '@/styles/layout';

interface Props {
  stop: Stop;
  isNext: boolean;
  now: number;
  onPress?(): void;
}

export function StopRow({ stop, isNext, now, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { position, asset, entry, skipReason, draftId } = stop;
  const read = entry && !skipReason;
  const status = entry?.status ?? (draftId ? 'draft' : 'synced');
  const outOfRange = entry?.outOfRange ?? 0;

  return (
    <Card dense onPress={onPress} style={[styles.card, isNext && styles.next]}>
      <View style={[styles.position, read && styles.read]}>
        <Text variant="label" color={read ? 'success' : 'text'}>
          {position}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {asset.code}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {[asset.name, asset.area].filter(Boolean).join(' · ')}
        </Text>
        {entry && (
          <View style={styles.outcome}>
            <Icon
              name={read ? 'check' : 'skip-forward'}
              size={16}
              color={read ? 'success' : 'warning'}
            />
            <Text variant="caption" style={styles.words}>
              {read ? 'Done' : 'Skipped'} by {entry.authorName ?? 'you'},{' '}
              {formatMoment(entry.createdAt, now)}
            </Text>
          </View>
        )}
        {!!skipReason && (
          <Text variant="caption" numberOfLines={3}>
            {skipReason}
          </Text>
        )}
        {(isNext || status !== 'synced' || outOfRange > 0) && (
          <View style={styles.tags}>
            <TagRow>
              {isNext && <Tag tone="success" icon="arrow-right" label="Next" />}
              {status !== 'synced' && <StatusTag status={status} />}
              <OutOfRangeTag count={outOfRange} />
            </TagRow>
          </View>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color="secondary" />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.md },
  next: { borderColor: colors.accent },
  position: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.box,
    backgroundColor: colors.iconBox,
  },
  read: { backgroundColor: colors.successTint },
  words: { flex: 1, gap: SPACE.xxs },
  outcome: { flexDirection: 'row', gap: SPACE.xs },
  tags: { paddingTop: SPACE.xs },
}));
