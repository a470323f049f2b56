import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSettled } from '@/components/ui/useSettled';
import { themedStyles } from '@/context/ThemeContext';
import type { FieldDef } from '@/models/application';
import { asText } from '@/models/fieldRules';
import { shownFields } from '@/models/form';
import { formatNumber, LOCAL_DECIMAL_MARK, parseNumber } from '@/models/numbers';
import { rangeWarning } from '@/models/readings';
import { isEmpty } from '@/models/values';
import type { EntryEditor } from '@/services/entryEditor';
import { RADIUS, SPACE } from '@/styles/layout';
import { TYPE } from '@/styles/typography';

import { isTouched, useOpenForm } from '../FormContext';
import { LastReading } from './LastReading';
import type { FieldProps } from './types';
import { typingProps } from './typingProps';

function shownNumbers({ application, form }: EntryEditor): FieldDef[] {
  return shownFields(application, form.store.getState().inputs).filter(
    ({ type }) => type === 'number',
  );
}

function isFirstToRead(editor: EntryEditor, field: FieldDef): boolean {
  return (
    !isTouched(editor) &&
    shownNumbers(editor).find(({ key }) => isEmpty(editor.values[key])) === field
  );
}

function withSignChanged(text: string): string {
  const digits = text.replace(/^\s*[-−–+]?/, '');
  return /^\s*[-−–]/.test(text) ? digits : `-${digits}`;
}

export function NumberField(props: FieldProps): ReactNode {
  const { field, value, error, readOnly, inputRef, onChange } = props;
  const styles = useStyles();
  const { editor, params, spotlight } = useOpenForm();
  const [autoFocus, setAutoFocus] = useState(
    () => !!params.round && !readOnly && isFirstToRead(editor, field),
  );

  const text =
    typeof value === 'number' ? formatNumber(value, LOCAL_DECIMAL_MARK) : asText(value ?? '');
  const parsed = parseNumber(text, LOCAL_DECIMAL_MARK);
  const reading = 'value' in parsed ? parsed.value : undefined;
  const outOfRange = error ? null : rangeWarning(field, reading, LOCAL_DECIMAL_MARK);
  // The 7 on the way to 74 is no reason for a warning.
  const warning = useSettled(outOfRange, outOfRange) === outOfRange ? outOfRange : null;

  function moveToNextNumber(): void {
    const numbers = shownNumbers(editor);
    const next = numbers[numbers.indexOf(field) + 1];
    if (next) spotlight.setState({ key: next.key, action: 'focus' });
    else inputRef.current?.blur();
  }

  function changeSign(): void {
    onChange(withSignChanged(text));
    inputRef.current?.focus();
  }

  return (
    <>
      <Input
        {...typingProps(props)}
        {...(warning && { tone: 'warning' })}
        value={text}
        inputMode="decimal"
        enterKeyHint="next"
        autoFocus={autoFocus}
        // iOS builds the input anew when its page scrolls back in, and would focus it again.
        onFocus={() => setAutoFocus(false)}
        // Browsers do not know `submitBehavior`, which replaces this on phones.
        blurOnSubmit={false}
        onSubmitEditing={moveToNextNumber}
        onBlur={() => !readOnly && !isEmpty(text) && editor.form.checkField(field.key)}
        style={text !== '' && styles.figure}
        trailing={
          <View style={styles.trailing}>
            {!!field.unit && (
              <Text color="secondary" style={styles.unit}>
                {field.unit}
              </Text>
            )}
            {/* Many number pads have no minus. */}
            {!readOnly && (field.min ?? -Infinity) < 0 && (
              <Touchable
                aria-label={`Change the sign of ${field.label}`}
                onPress={changeSign}
                style={styles.sign}
              >
                <Text variant="strong" color="accent">
                  +/−
                </Text>
              </Touchable>
            )}
          </View>
        }
      />
      {!!warning && <Notice tone="warning" title={warning} />}
      {field.trend && !error && <LastReading field={field} current={reading} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: { fontFamily: TYPE.figure.fontFamily, fontSize: TYPE.heading.fontSize },
  trailing: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', paddingEnd: 3 },
  unit: { flexShrink: 1, paddingEnd: SPACE.md },
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.box,
    backgroundColor: colors.iconBox,
  },
}));
