import { memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import type { FieldDef } from '@/models/application';
import { SPACE } from '@/styles/layout';

import { FieldInput } from './fields/FieldInput';
import { useFormStore, useOpenForm } from './FormContext';

interface Props {
  field: FieldDef;
  startsSection: boolean;
  readOnly: boolean;
  scrollTo(row: View): void;
}

/** Listens to its own value and error alone, so that typing redraws no other field. */
export const FieldRow = memo(function FieldRow({
  field,
  startsSection,
  readOnly,
  scrollTo,
}: Props): ReactNode {
  const { editor, spotlight } = useOpenForm();
  const value = useFormStore(({ inputs }) => inputs[field.key]);
  const error = useFormStore(({ errors }) => errors[field.key]);
  const action = useStore(spotlight, (state) => (state.key === field.key ? state.action : null));
  const row = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!action || !row.current) return;
    if (action === 'focus') inputRef.current?.focus();
    else scrollTo(row.current);
    spotlight.setState({ action: null });
  }, [action, scrollTo, spotlight]);

  return (
    <View ref={row} collapsable={false}>
      {startsSection && !!field.section && (
        <Text role="heading" variant="section" color="secondary" style={styles.section}>
          {field.section}
        </Text>
      )}
      <FieldInput
        field={field}
        value={value}
        error={error}
        readOnly={readOnly}
        inputRef={inputRef}
        onChange={(next) => editor.form.set(field.key, next)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { marginTop: SPACE.xs, marginBottom: SPACE.sm },
});
