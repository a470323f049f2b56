import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { formatCount, formatDate, formatDateTime } from '@/components/ui/format';
import { Text } from '@/components/ui/Text';
import { useConnection, useGaugebook } from '@/context/GaugebookContext';
import { useQuery } from '@/context/useQuery';
import { countAssets } from '@/db/assets';
import type { Profile, ServerConnection } from '@/models/profile';
import { SPACE } from '@/styles/layout';

import { ChangeServerButton } from './ChangeServerButton';

function describeLicence({ licenceStatus, licenceExpiresAt }: ServerConnection): string {
  if (licenceStatus !== 'valid') return licenceStatus === 'expired' ? 'Expired' : 'Missing';
  return licenceExpiresAt ? `Valid until ${formatDate(licenceExpiresAt)}` : 'Valid';
}

export function ServerCard({ profile: { assetDbDownloadedAt } }: { profile: Profile }): ReactNode {
  const { device } = useGaugebook();
  const server = useConnection((state) => state.server);
  const assets = useQuery(countAssets).data;
  if (!server) return null;

  const details = {
    Organisation: server.organisation,
    Address: server.baseUrl,
    Licence: describeLicence(server),
    'Assets on this phone': assets === undefined ? null : formatCount(assets),
    'Assets downloaded': assetDbDownloadedAt && formatDateTime(assetDbDownloadedAt),
    'Server version': server.serverVersion,
    'App version': device.appVersion,
  };

  return (
    <Card style={styles.card}>
      {Object.entries(details).map(([name, value]) => (
        <View key={name} accessible style={styles.detail}>
          <Text variant="small" color="secondary">
            {name}
          </Text>
          <Text variant="label">{value ?? '–'}</Text>
        </View>
      ))}
      <ChangeServerButton variant="soft" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
  },
});
