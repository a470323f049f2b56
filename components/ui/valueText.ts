import type { FieldDef } from '@/models/application';
import { describeValue } from '@/models/form';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';

/** A field's value in words, for showing outside its form. */
export function valueText(field: FieldDef, value: unknown): string {
  return describeValue(field, value, LOCAL_DECIMAL_MARK) || 'Empty';
}
