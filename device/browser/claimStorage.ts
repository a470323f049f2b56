import { SECOND } from '@/models/time';

/** After a reload, the page that is closing may hold the lock for a moment. */
const HANDOVER_MS = SECOND / 2;

/** SQLite's files can be open in one tab only, so the lock is held until the page closes. */
export async function claimStorage(onWait: () => void): Promise<void> {
  const waiting = setTimeout(onWait, HANDOVER_MS);
  await new Promise<void>((claimed, failed) => {
    navigator.locks
      .request('gaugebook-storage', () => {
        claimed();
        return new Promise<never>(() => undefined);
      })
      .catch(failed);
  }).finally(() => clearTimeout(waiting));

  // Not awaited: Firefox asks the user, and work must not wait for the answer.
  void navigator.storage.persist();
}
