import type { FieldDef } from '@/models/application';
import { describeValue } from '@/models/form';
import { mediaIn } from '@/models/media';
import { instantSchema, isEmpty, type MediaItem } from '@/models/values';
import { extensionOf } from '@/server/src/media/mediaTypes';
import type { Cell } from './sheet';

/** The same in every export, and led by the entry's number so that its files sort together. */
export function mediaFileName(entryNumber: number, { remoteKey, mimeType }: MediaItem): string {
  return `${entryNumber}_${remoteKey}.${extensionOf(mimeType) ?? 'bin'}`;
}

export function valueCell(field: FieldDef, value: unknown, entryNumber: number): Cell {
  if (isEmpty(value)) return null;
  if (typeof value === 'number') return value;
  const instant = field.type === 'datetime' && instantSchema.safeParse(value).data;
  if (instant) return new Date(instant);
  const files = mediaIn({ value }).map((item) => mediaFileName(entryNumber, item));
  return files.length > 0 ? files.join(', ') : describeValue(field, value, '.');
}
