import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerButton } from './PickerButton';
import type { PickerProps } from './types';

/** For iOS: wheels in a sheet, which change nothing until Done. */
export function Picker(props: PickerProps): ReactNode {
  const { scheme } = useTheme();
  const [turnedTo, setTurnedTo] = useState<Date | null>(null);
  const close = (): void => setTurnedTo(null);

  return (
    <>
      <PickerButton {...props} onOpen={setTurnedTo} />
      {turnedTo && (
        <Sheet title={props.label} onClose={close}>
          <DateTimePicker
            mode="datetime"
            display="spinner"
            themeVariant={scheme}
            value={turnedTo}
            onValueChange={(_event, date) => setTurnedTo(date)}
            style={styles.wheels}
          />
          <Button
            label="Done"
            onPress={() => {
              close();
              props.onPick(turnedTo);
            }}
          />
          <Button label="Cancel" variant="outline" onPress={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
