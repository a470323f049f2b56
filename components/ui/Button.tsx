import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/styles/colors';
import { RADIUS, SIZE, SPACE } from '@/styles/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'brand', border: 'brand', ink: 'onBrand' },
  outline: { fill: 'clear', border: 'accent', ink: 'accent' },
  soft: { fill: 'iconBox', border: 'border', ink: 'text' },
  plain: { fill: 'clear', border: 'clear', ink: 'accent' },
  danger: { fill: 'dangerFill', border: 'dangerFill', ink: 'onBrand' },
  dangerOutline: { fill: 'clear', border: 'danger', ink: 'danger' },
} satisfies Record<string, Record<'fill' | 'border' | 'ink', ColorName>>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For a button inside a row. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, border, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  compact: { minHeight: SIZE.target, borderRadius: RADIUS.box },
  label: { flexShrink: 1 },
});
