import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { isEmpty } from '@/models/values';
import { SPACE } from '@/styles/layout';

import { useOpenForm } from '../FormContext';
import { ChoiceDropdown } from './ChoiceDropdown';
import { PickerBox } from './PickerBox';
import type { FieldProps } from './types';

function optionsIn(value: unknown): string[] {
  return [value]
    .flat()
    .filter((option): option is string => typeof option === 'string' && !isEmpty(option));
}

export function ChoiceField(props: FieldProps): ReactNode {
  const { field, value, error, readOnly, onChange } = props;
  const { editor } = useOpenForm();
  const chosen = optionsIn(value);
  // A retired option stays on offer in the entry that uses it.
  const options = [...new Set([...(field.options ?? []), ...optionsIn(editor.values[field.key])])];

  function toggle(option: string): void {
    const wasChosen = chosen.includes(option);
    if (field.multiple)
      onChange(options.filter((other) => (other === option ? !wasChosen : chosen.includes(other))));
    else onChange(option);
  }

  if (readOnly) return <PickerBox readOnly field={field} error={error} text={chosen.join(', ')} />;
  if (field.display !== 'buttons')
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
      {!field.required && !field.multiple && (
        <IconButton
          variant="box"
          icon="x"
          label={`Clear ${field.label}`}
          disabled={chosen.length === 0}
          onPress={() => onChange(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '30%' },
});
