import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { themedStyles } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACE } from '@/styles/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
  /** `checkbox` where several can be on at once. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  /** As high as an input, for an answer in a form. */
  large?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  icon,
  large,
  disabled,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onBrand' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, large && styles.large, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant={large ? 'strong' : 'label'} color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.box,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.iconBox,
  },
  large: { minHeight: SIZE.control },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
