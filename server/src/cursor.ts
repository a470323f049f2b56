import type { z } from 'zod';
import { Refusal } from './refusal';

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Null for the empty cursor. A cursor says only where to go on, never what may be seen. */
export function readCursor<T>(schema: z.ZodType<T>, cursor: string): T | null {
  if (cursor === '') return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(400, 'bad_cursor', 'Send the cursor of the last reply, or an empty one');
  }
}
