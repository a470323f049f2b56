import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { themedStyles, useTheme } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACE } from '@/styles/layout';
import { TYPE } from '@/styles/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Colours the border. */
  tone?: 'warning' | 'danger';
  /** Inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  tone,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  const highlight = colors[tone ?? 'accent'];
  return (
    <View
      style={[
        styles.box,
        rest.readOnly && styles.locked,
        (focused || tone) && { borderColor: highlight },
        focused && { boxShadow: `0 0 0 1px ${highlight}` },
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        // iOS brings a multiline input above the keyboard only if it does not scroll itself.
        scrollEnabled={false}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, rest.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

/** `box` and `locked` also dress the pickers that look like an input. */
export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  locked: { borderColor: colors.border, backgroundColor: colors.iconBox },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * SIZE.control, paddingVertical: SPACE.lg, textAlignVertical: 'top' },
}));
