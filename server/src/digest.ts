import { createHash, randomBytes } from 'node:crypto';

const TAG_LENGTH = 16;

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** A short text that changes whenever the value does. */
export function tagOf(value: unknown): string {
  return sha256(JSON.stringify(value)).slice(0, TAG_LENGTH);
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}
