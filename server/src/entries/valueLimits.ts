import { MAX_ATTACHMENTS, mediaIn, TOO_MANY_ATTACHMENTS } from '@/models/media';
import { LIMITS } from '@/models/protocol';
import type { Values } from '@/models/values';

const MAX_VALUES_MEGABYTES = 2;

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

/** Why these values are more than any form may hold, or null. Covers keys that no field defines. */
export function limitRefusal(values: Values): string | null {
  if (isDeeperThan(LIMITS.valueDepth, values)) {
    return `Values can be nested at most ${LIMITS.valueDepth} deep`;
  }
  if (Buffer.byteLength(JSON.stringify(values)) > MAX_VALUES_MEGABYTES * 1024 * 1024) {
    return `An entry's values can take at most ${MAX_VALUES_MEGABYTES} MB`;
  }
  return mediaIn(values).length > MAX_ATTACHMENTS ? TOO_MANY_ATTACHMENTS : null;
}
