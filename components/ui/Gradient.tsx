import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

export function Gradient(props: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      {...props}
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
    />
  );
}
