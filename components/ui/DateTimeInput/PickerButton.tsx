import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACE } from '@/styles/layout';

import { formatDateTime } from '../format';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { PickerProps } from './types';

/** Shows the value on a phone, and opens the system's picker. */
export function PickerButton({
  label,
  date,
  disabled,
  onOpen,
}: PickerProps & { onOpen(startAt: Date): void }): ReactNode {
  const placeholder = disabled ? 'Empty' : 'Choose date and time';
  const text = date ? formatDateTime(date.getTime()) : placeholder;
  const shared = { 'aria-label': label, 'aria-valuetext': text, style: styles.value };
  const content = (
    <>
      <Icon name="calendar" color="secondary" />
      <Text color={date ? 'text' : 'secondary'} style={styles.text}>
        {text}
      </Text>
    </>
  );

  function open(): void {
    Keyboard.dismiss();
    onOpen(date ?? new Date());
  }

  // A disabled button would fade the value, which must stay easy to read.
  return disabled ? (
    <View accessible {...shared}>
      {content}
    </View>
  ) : (
    <Touchable onPress={open} {...shared}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  text: { flex: 1 },
});
