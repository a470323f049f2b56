import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN, SPACE } from '@/styles/layout';
import { BAR_TEXT_SCALE } from '@/styles/typography';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  /** Its buttons. */
  children?: ReactNode;
}

export function Banner({ icon, title, detail, children }: Props): ReactNode {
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
      {children}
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
