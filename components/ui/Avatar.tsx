import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADIUS, SIZE } from '@/styles/layout';

import { initialsOf } from './format';
import { Text } from './Text';

const VARIANTS = {
  brand: { fill: 'brand', ink: 'onBrand' },
  muted: { fill: 'neutralTint', ink: 'neutral' },
  header: { fill: 'card', ink: 'accent' },
} as const;

interface Props {
  name: string;
  size?: number;
  variant?: keyof typeof VARIANTS;
}

export function Avatar({ name, size = SIZE.target, variant = 'brand' }: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, ink } = VARIANTS[variant];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.round,
        backgroundColor: colors[fill],
      }}
    >
      <Text variant={size < SIZE.target ? 'tag' : 'strong'} color={ink} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
