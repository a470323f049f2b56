import type { ReadingsByField } from '@/db/readings';
import type { FieldDef } from '@/models/application';
import { suggestForSlip, type Reading } from '@/models/readings';
import type { Values } from '@/models/values';

export interface Slip {
  field: FieldDef;
  typed: number;
  meant: number;
  last: Reading;
}

/** `accepted` holds the values that were saved before, or that the user has stood by. */
export function findSlip(
  fields: FieldDef[],
  values: Values,
  accepted: Values,
  readings: ReadingsByField,
): Slip | null {
  for (const field of fields) {
    const typed = values[field.key];
    if (!field.trend || typeof typed !== 'number' || typed === accepted[field.key]) continue;
    const earlier = readings[field.key] ?? [];
    const meant = suggestForSlip(typed, earlier);
    if (meant !== null && earlier[0]) return { field, typed, meant, last: earlier[0] };
  }
  return null;
}
