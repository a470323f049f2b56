import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { useInputStyles } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/context/ThemeContext';
import { SPACE } from '@/styles/layout';

import { PickerBox } from './PickerBox';
import type { FieldProps } from './types';

export function CheckboxField({ field, value, error, readOnly, onChange }: FieldProps): ReactNode {
  const input = useInputStyles();
  const styles = useStyles();
  const ticked = value === true;
  const icon = ticked ? 'check-square' : 'square';
  if (readOnly)
    return <PickerBox readOnly field={field} error={error} text={ticked ? 'Yes' : 'No'} />;
  return (
    <Touchable
      role="checkbox"
      aria-label={field.label}
      aria-checked={ticked}
      accessibilityHint={error ?? field.hint}
      onPress={() => onChange(!ticked)}
      style={[input.box, styles.box, ticked && styles.ticked, !!error && styles.invalid]}
    >
      <Icon name={icon} size={24} color={ticked ? 'success' : 'secondary'} />
      <Text variant={ticked ? 'strong' : 'body'} color={ticked ? 'success' : 'secondary'}>
        Yes
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  ticked: { borderColor: colors.accent, backgroundColor: colors.successTint },
  invalid: { borderColor: colors.danger },
}));
