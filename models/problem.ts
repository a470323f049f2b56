/** A failure worded for the user: what happened, and what to do about it. */
export class Problem extends Error {
  readonly detail: string | undefined;

  constructor(message: string, detail?: string) {
    super(message);
    this.name = 'Problem';
    this.detail = detail;
  }
}

export function storageFull(): Problem {
  return new Problem('This phone is out of storage', 'Free some space, then try again.');
}

// SQLite, Android, iOS and browsers each say it in their own words.
const STORAGE_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i;
const DAMAGED = /disk image is malformed|file is not a database/i;

export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const cause = String(error);
  if (DAMAGED.test(cause)) {
    return new Problem(
      'This profile’s data is damaged',
      'Sign out and sign in again. Whatever was synced comes back from the server.',
    );
  }
  return STORAGE_FULL.test(cause) ? storageFull() : new Problem('Something went wrong', cause);
}

export function toSentence({ message, detail }: Problem): string {
  return detail ? `${message.replace(/\.$/, '')}. ${detail}` : message;
}
