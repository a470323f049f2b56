import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN, SPACE } from '@/styles/layout';
import { BAR_TEXT_SCALE } from '@/styles/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** A lasting warning, for a ground in the `banner` colour. */
export function Banner({ icon, title, detail }: BannerProps): ReactNode {
  useAnnouncement(title);
  return (
    <View role="alert" style={styles.banner}>
      <Icon name={icon} color="onBrand" />
      <View style={styles.words}>
        <Text variant="label" color="onBrand" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="onBrand" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
});
