import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Input, type InputProps } from '@/components/ui/Input';
import { asText } from '@/models/fieldRules';
import { SIZE } from '@/styles/layout';

import type { FieldProps } from './types';
import { typingProps } from './typingProps';

/** About what the narrowest phone shows on one line. */
const LINE_LENGTH = 28;

export function FreeTextField(props: FieldProps): ReactNode {
  const { field, value, readOnly, inputRef } = props;
  const text = asText(value ?? '');
  // Decided once, since a change would replace the input under the cursor.
  const [openedLong] = useState(text.length > LINE_LENGTH);
  const [textHeight, setTextHeight] = useState(0);
  const roomToType = field.multiline && !readOnly ? 2 * SIZE.control : 0;
  // A phone's box grows with its text by itself.
  const growth = Platform.select<InputProps>({
    web: {
      numberOfLines: 1,
      onContentSizeChange: ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height),
    },
  });
  const wrappedLine: InputProps = {
    enterKeyHint: 'done',
    blurOnSubmit: true,
    onSubmitEditing: () => inputRef.current?.blur(),
  };
  return (
    <Input
      {...typingProps(props)}
      {...growth}
      {...(openedLong && !field.multiline && wrappedLine)}
      // Locked text cannot be scrolled sideways, so it has to wrap.
      multiline={field.multiline || readOnly || openedLong}
      value={text}
      style={{ minHeight: Math.max(roomToType, textHeight) }}
    />
  );
}
