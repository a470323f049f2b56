import type { Application, FieldDef } from './application';
import { fieldsCovering } from './form';
import { isSameValue, type Values } from './values';

export interface FieldChange {
  field: FieldDef;
  from: unknown;
  to: unknown;
}

export function changesBetween(
  application: Application,
  before: Values,
  after: Values,
): FieldChange[] {
  return fieldsCovering(application, before, after)
    .map((field) => ({ field, from: before[field.key], to: after[field.key] }))
    .filter(({ from, to }) => !isSameValue(from, to));
}
