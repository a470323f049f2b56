import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/styles/colors';
import { TYPE, type TextVariant } from '@/styles/typography';

/** Without this, a browser lets one long word push past the edge, where a phone would break it. */
const CONTAINED = { minWidth: 0, maxWidth: '100%' } as const;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        CONTAINED,
        TYPE[variant],
        { color: colors[color] },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
