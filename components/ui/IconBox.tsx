import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { tintOf, type Tone } from '@/styles/colors';
import { SIZE } from '@/styles/layout';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconBox({ icon, size = SIZE.target, tone }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.round(size * 0.28),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tone ? tintOf(tone) : 'iconBox'],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.47)} color={tone ?? 'accent'} />
    </View>
  );
}
