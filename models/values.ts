import { z } from 'zod';

export const instantSchema = z.iso.datetime({ offset: true });

export const valuesSchema = z.record(z.string(), z.unknown());
/** By field key. In a draft, a number may still be the text that was typed. */
export type Values = z.infer<typeof valuesSchema>;

export const assetValueSchema = z.object({ id: z.string(), code: z.string(), name: z.string() });
export type AssetValue = z.infer<typeof assetValueSchema>;

export const locationValueSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative(),
  capturedAt: instantSchema,
});
export type LocationValue = z.infer<typeof locationValueSchema>;

export interface LocationStamp extends LocationValue {
  entryId: string;
  fieldKey: string;
}

const mediaItemSchema = z.object({
  remoteKey: z.uuid(),
  kind: z.enum(['photo', 'video']),
  mimeType: z.string(),
  sizeBytes: z.int().nonnegative(),
});
export const mediaValueSchema = z.array(mediaItemSchema);
export type MediaItem = z.infer<typeof mediaItemSchema>;
export type MediaKind = MediaItem['kind'];

/** Zero and `false` are values; whitespace is not. */
export function isEmpty(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  if (Array.isArray(value)) return value.length === 0;
  return value === undefined || value === null;
}

/** Equal as a user would see it: all empty values are alike, and key order does not count. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (isEmpty(a) || isEmpty(b)) return isEmpty(a) && isEmpty(b);
  if (typeof a !== 'object' || typeof b !== 'object') return a === b;
  return changedKeys(a as Values, b as Values).length === 0;
}

export function changedKeys(before: Values, after: Values): string[] {
  return Object.keys({ ...before, ...after }).filter(
    (key) => !isSameValue(before[key], after[key]),
  );
}
