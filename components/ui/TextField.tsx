import type { ReactNode } from 'react';

import { FieldFrame, type FieldLabels } from './FieldFrame';
import { Input, type InputProps } from './Input';

export function TextField({
  label,
  required,
  hint,
  error,
  tone,
  ...input
}: FieldLabels & InputProps): ReactNode {
  return (
    <FieldFrame label={label} required={required} hint={hint} error={error}>
      <Input
        aria-label={label}
        aria-required={required}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        tone={error ? 'danger' : tone}
        {...input}
      />
    </FieldFrame>
  );
}
