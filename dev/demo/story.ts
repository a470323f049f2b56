import { createHash } from 'node:crypto';
import type { Values } from '@/models/values';
import type { Role } from './accounts';

interface Saved {
  at: number;
  by: Role;
  /** Only the values that were set or changed. */
  values: Values;
}

export type Moment = Saved | { at: number; by: Role; transition: string; comment?: string };

/** One entry, and what later happened to it. */
export interface Story extends Saved {
  applicationId: string;
  assetCode?: string;
  followUps?: Moment[];
}

/** A number from 0 up to 1 that depends only on the words, so that the demo is repeatable. */
export function chance(...words: (string | number)[]): number {
  return createHash('sha256').update(words.join()).digest().readUInt32BE() / 2 ** 32;
}
