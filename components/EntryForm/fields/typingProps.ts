import type { InputProps } from '@/components/ui/Input';

import type { FieldProps } from './types';

type TypingProps = InputProps & { 'aria-required': boolean; 'aria-invalid': boolean };

/** What the inputs of all typed fields have in common. */
export function typingProps({
  field,
  error,
  readOnly,
  inputRef,
  onChange,
}: FieldProps): TypingProps {
  return {
    ref: inputRef,
    'aria-label': field.label,
    'aria-required': field.required,
    'aria-invalid': !!error,
    accessibilityHint: error ?? field.hint,
    autoComplete: 'off',
    tone: error ? 'danger' : undefined,
    placeholder: readOnly ? 'Empty' : undefined,
    readOnly,
    onChangeText: onChange,
  };
}
