import type { FieldDef } from '@/models/application';
import { describeValue } from '@/models/form';
import { mediaIn } from '@/models/media';
import { instantSchema, isEmpty, type MediaItem } from '@/models/values';
import type { Cell } from './sheet';

// A phone states the type, so only those that are safe to open get their extension.
const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['image/heic', 'heic'],
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
  ['video/webm', 'webm'],
  ['video/3gpp', '3gp'],
]);

/** The same in every export, and led by the entry's number so that its files sort together. */
export function mediaFileName(entryNumber: number, { remoteKey, mimeType }: MediaItem): string {
  return `${entryNumber}_${remoteKey}.${EXTENSIONS.get(mimeType.replace(/;.*/, '')) ?? 'bin'}`;
}

export function valueCell(field: FieldDef, value: unknown, entryNumber: number): Cell {
  if (isEmpty(value)) return null;
  if (typeof value === 'number') return value;
  const instant = field.type === 'datetime' && instantSchema.safeParse(value).data;
  if (instant) return new Date(instant);
  const files = mediaIn({ value }).map((item) => mediaFileName(entryNumber, item));
  return files.length > 0 ? files.join(', ') : describeValue(field, value, '.');
}
