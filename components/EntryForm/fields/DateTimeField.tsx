import type { ReactNode } from 'react';

import { DateTimeInput } from '@/components/ui/DateTimeInput/DateTimeInput';

import type { FieldProps } from './types';

export function DateTimeField({ field, value, error, readOnly, onChange }: FieldProps): ReactNode {
  return (
    <DateTimeInput
      label={field.label}
      value={typeof value === 'string' ? value : undefined}
      disabled={readOnly}
      invalid={!!error}
      onChange={onChange}
    />
  );
}
