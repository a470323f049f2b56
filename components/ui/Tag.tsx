import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { tintOf, type Tone } from '@/styles/colors';
import { RADIUS, SPACE } from '@/styles/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TagProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'neutral' }: TagProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[tintOf(tone)] }]}>
      <Icon name={icon} size={13} color={tone} />
      <Text variant="tag" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
  },
  label: { flexShrink: 1 },
});
