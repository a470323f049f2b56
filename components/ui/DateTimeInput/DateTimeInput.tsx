import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { themedStyles } from '@/context/ThemeContext';
import { SPACE } from '@/styles/layout';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useInputStyles } from '../Input';
import { Notice } from '../Notice';
import { Picker } from './Picker';
import { readsTheSame } from './wallTime';

interface Props {
  /** The accessible name. A `FieldFrame` shows it. */
  label: string;
  /** An ISO 8601 instant in UTC. */
  value: string | undefined;
  onChange(value: string | undefined): void;
  disabled?: boolean;
  invalid?: boolean;
}

export function DateTimeInput({
  label,
  value,
  onChange,
  disabled = false,
  invalid,
}: Props): ReactNode {
  const input = useInputStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [incomplete, setIncomplete] = useState(false);
  // Half-typed text is not part of the value, so only a new picker is rid of it.
  const [timesCleared, setTimesCleared] = useState(0);
  const date = value && !Number.isNaN(Date.parse(value)) ? new Date(value) : undefined;

  function pick(picked: Date | undefined): void {
    setIncomplete(false);
    if (!picked || !readsTheSame(value, picked)) onChange(picked?.toISOString());
  }

  function setToNow(): void {
    setIncomplete(false);
    onChange(new Date().toISOString());
  }

  function clear(): void {
    setTimesCleared(timesCleared + 1);
    setFocused(false);
    pick(undefined);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            input.box,
            styles.box,
            disabled && input.locked,
            invalid && styles.invalid,
            focused && styles.focused,
          ]}
        >
          <Picker
            key={timesCleared}
            label={label}
            date={date}
            disabled={disabled}
            onPick={pick}
            onIncomplete={setIncomplete}
          />
          {!disabled && (!!value || incomplete) && (
            <IconButton icon="x" label="Clear" onPress={clear} />
          )}
        </View>
        {!disabled && <Button label="Now" variant="soft" onPress={setToNow} style={styles.now} />}
      </View>
      {incomplete && !date && (
        <Notice
          tone="warning"
          title="Fill in both the date and the time, or it is saved as empty"
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  // A browser's input cannot wrap, so on a narrow screen Now drops to a line of its own.
  box: { flexGrow: 100, flexShrink: 1, flexBasis: Platform.select({ web: 276, default: 180 }) },
  now: { flexGrow: 1 },
  invalid: { borderColor: colors.danger },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
