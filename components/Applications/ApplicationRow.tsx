import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { formatCount } from '@/components/ui/format';
import { Icon, iconNamed } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/IconBox';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { ApplicationSummary } from '@/db/overview';
import { SPACE } from '@/styles/layout';

interface Props {
  summary: ApplicationSummary;
  syncedAgo: string | null;
}

export function ApplicationRow({
  summary: { application, unsynced, waiting },
  syncedAgo,
}: Props): ReactNode {
  const navigation = useStackNavigation();
  const lastSync = syncedAgo ? `Synced ${syncedAgo}` : 'Not synced yet';
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('EntryList', { applicationId: application.id })}
    >
      <IconBox icon={iconNamed(application.icon)} />
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant="strong">{application.name}</Text>
          <Text variant="caption" color="secondary">
            {application.isWorkflow ? `Workflow · ${lastSync}` : lastSync}
          </Text>
        </View>
        {waiting > 0 && (
          <Tag tone="conflict" icon="inbox" label={`${formatCount(waiting)} waiting for you`} />
        )}
        {unsynced > 0 && (
          <Tag tone="warning" icon="clock" label={`${formatCount(unsynced)} unsynced`} />
        )}
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  words: { flexGrow: 1, maxWidth: '100%' },
});
