import type { CSSProperties, ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';
import { SPACE } from '@/styles/layout';
import { TYPE } from '@/styles/typography';

import type { PickerProps } from './types';
import { toWallTime } from './wallTime';

const STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: `0 ${SPACE.sm}px 0 ${SPACE.lg}px`,
  border: 'none',
  // The box around it shows the focus.
  outline: 'none',
  background: 'none',
  fontFamily: TYPE.body.fontFamily,
  fontSize: TYPE.body.fontSize,
};

export function Picker({ label, date, disabled, onPick, onIncomplete }: PickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      readOnly={disabled}
      // Without a maximum, the year takes six digits and swallows the hour.
      max="9999-12-31T23:59"
      value={date ? toWallTime(date) : ''}
      onChange={({ target }) => onPick(target.value ? new Date(target.value) : undefined)}
      onBlur={({ target }) => onIncomplete(target.validity.badInput)}
      style={{ ...STYLE, color: date ? colors.text : colors.secondary, colorScheme: scheme }}
    />
  );
}
