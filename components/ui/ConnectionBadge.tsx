import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useConnection } from '@/context/GaugebookContext';
import { themedStyles } from '@/context/ThemeContext';
import { useSync } from '@/context/WorkspaceContext';
import { RADIUS, SPACE } from '@/styles/layout';
import { BAR_TEXT_SCALE } from '@/styles/typography';

import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { Online: 'wifi', Offline: 'wifi-off', Syncing: 'refresh-cw' } as const;

export function ConnectionBadge(): ReactNode {
  const styles = useStyles();
  const online = useConnection((state) => state.online);
  const whenOnline = useSync((sync) => sync.running) ? 'Syncing' : 'Online';
  const state = online ? whenOnline : 'Offline';
  return (
    <View style={styles.badge}>
      <Icon name={ICONS[state]} size={14} color="onBrand" />
      <Text variant="tag" color="onBrand" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {state}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + SPACE.xxs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.headerBadge,
  },
}));
