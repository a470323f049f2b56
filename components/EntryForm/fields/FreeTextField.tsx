import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Input, type InputProps } from '@/components/ui/Input';
import { asText } from '@/models/fieldRules';
import { SIZE } from '@/styles/layout';

import type { FieldProps } from './types';
import { typingProps } from './typingProps';

export function FreeTextField(props: FieldProps): ReactNode {
  const { field, value, readOnly } = props;
  const [textHeight, setTextHeight] = useState(0);
  const roomToType = field.multiline && !readOnly ? 2 * SIZE.control : 0;
  // A phone's box grows with its text by itself.
  const growth = Platform.select<InputProps>({
    web: {
      numberOfLines: 1,
      onContentSizeChange: ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height),
    },
  });
  return (
    <Input
      {...typingProps(props)}
      {...growth}
      // Locked text cannot be scrolled sideways, so it has to wrap.
      multiline={field.multiline || readOnly}
      value={asText(value ?? '')}
      style={{ minHeight: Math.max(roomToType, textHeight) }}
    />
  );
}
