import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useInputStyles } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/context/ThemeContext';
import { SPACE } from '@/styles/layout';

import type { FieldProps } from './types';

export function CheckboxField({ field, value, error, readOnly, onChange }: FieldProps): ReactNode {
  const input = useInputStyles();
  const styles = useStyles();
  const ticked = value === true;
  const checkbox = { role: 'checkbox', 'aria-label': field.label, 'aria-checked': ticked } as const;
  const content = (
    <>
      <Icon
        name={ticked ? 'check-square' : 'square'}
        size={24}
        color={ticked ? 'accent' : 'secondary'}
      />
      <Text variant="strong" style={styles.label}>
        {field.label}
        {field.required && !readOnly && ' *'}
      </Text>
    </>
  );

  // A disabled control is dimmed, and this answer still has to be read.
  if (readOnly) {
    return (
      <View accessible aria-disabled {...checkbox} style={[input.box, input.locked, styles.box]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...checkbox}
      accessibilityHint={error ?? field.hint}
      onPress={() => onChange(!ticked)}
      style={[input.box, styles.box, ticked && styles.ticked, !!error && styles.invalid]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  label: { flex: 1 },
  ticked: { borderColor: colors.accent, backgroundColor: colors.successTint },
  invalid: { borderColor: colors.danger },
}));
