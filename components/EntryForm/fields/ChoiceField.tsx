import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useSettled } from '@/components/ui/useSettled';
import { isEmpty } from '@/models/values';
import { SPACE } from '@/styles/layout';

import { useOpenForm } from '../FormContext';
import { ChoiceDropdown } from './ChoiceDropdown';
import { LockedValue } from './LockedValue';
import type { FieldProps } from './types';
import { useVoiceOver } from './useVoiceOver';

function optionsIn(value: unknown): string[] {
  return [value]
    .flat()
    .filter((option): option is string => typeof option === 'string' && !isEmpty(option));
}

export function ChoiceField(props: FieldProps): ReactNode {
  const { field, value, readOnly, onChange } = props;
  const { editor } = useOpenForm();
  const chosen = optionsIn(value);
  // A retired option stays on offer in the entry that uses it.
  const options = [...new Set([...(field.options ?? []), ...optionsIn(editor.values[field.key])])];

  // Tapping the chosen button takes an optional answer back, which a double tap must not do.
  const settled = useSettled(value, value) === value;
  // The dropdown library makes its whole list one element, inside which VoiceOver cannot move.
  const buttons = useVoiceOver() || field.display === 'buttons';
  const mayClear = buttons && settled && !field.required;

  function toggle(option: string): void {
    const wasChosen = chosen.includes(option);
    if (field.multiple)
      onChange(options.filter((other) => (other === option ? !wasChosen : chosen.includes(other))));
    else onChange(wasChosen && mayClear ? undefined : option);
  }

  if (readOnly) return <LockedValue field={field} value={value} />;
  if (!buttons)
    return <ChoiceDropdown {...props} options={options} chosen={chosen} onOption={toggle} />;
  return (
    <View
      role={field.multiple ? 'group' : 'radiogroup'}
      aria-label={field.label}
      style={styles.buttons}
    >
      {options.map((option) => (
        <Chip
          key={option}
          large
          role={field.multiple ? 'checkbox' : 'radio'}
          icon={field.multiple ? (chosen.includes(option) ? 'check-square' : 'square') : undefined}
          label={option}
          selected={chosen.includes(option)}
          onPress={() => toggle(option)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '30%' },
});
