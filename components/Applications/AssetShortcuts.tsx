import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/styles/layout';

export function AssetShortcuts(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <View style={styles.row}>
      <Card dense style={styles.search} onPress={() => navigation.navigate('FindAsset')}>
        <Icon name="search" color="secondary" />
        <Text color="secondary" style={styles.label}>
          Find an asset
        </Text>
      </Card>
      <IconButton
        variant="box"
        icon="scan"
        label="Scan a tag"
        onPress={() => navigation.navigate('FindAsset', { scan: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  search: {
    flex: 1,
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  label: { flex: 1 },
});
