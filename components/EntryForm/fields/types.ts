import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { FieldDef } from '@/models/application';

/** What every field type's component gets. Its label, hint and error are drawn around it. */
export interface FieldProps {
  field: FieldDef;
  /** As stored or typed, so of any shape. */
  value: unknown;
  error: string | undefined;
  readOnly: boolean;
  /** For a component that takes typing, so that the form can put the cursor there. */
  inputRef: RefObject<TextInput | null>;
  /** Undefined empties the field. Any call marks the form as touched, which keeps it from being reopened. */
  onChange(value: unknown): void;
}
