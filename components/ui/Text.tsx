import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { themedStyles } from '@/context/ThemeContext';
import type { ColorName } from '@/styles/colors';
import { TYPE, type TextVariant } from '@/styles/typography';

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
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      style={[styles.contained, variants[variant], inks[color], centred && styles.centred, style]}
    />
  );
}

// In a browser a style sheet becomes classes once, where a plain object is converted at every render.
const variants = StyleSheet.create(TYPE);
const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({
  // Without this, a browser lets one long word push past the edge, where a phone would break it.
  contained: { minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
