import type { ReactNode } from 'react';

import { Input } from '@/components/ui/Input';
import { asText } from '@/models/fieldRules';

import type { FieldProps } from './types';
import { typingProps } from './typingProps';

export function FreeTextField(props: FieldProps): ReactNode {
  const { field, value, readOnly } = props;
  return (
    <Input
      {...typingProps(props)}
      // Locked text cannot be scrolled sideways, so it has to wrap.
      multiline={field.multiline || readOnly}
      value={asText(value ?? '')}
      style={readOnly && { minHeight: 0 }}
    />
  );
}
