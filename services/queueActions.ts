import { updateRecords } from '@/db/entryRecords';
import type { Application } from '@/models/application';
import { isLicensed } from '@/models/appState';
import { validateCombined } from '@/models/combine';
import type { EntryRecord } from '@/models/entry';
import {
  retried,
  withCombined,
  withMineKept,
  withRefusalGivenUp,
  withServerTaken,
} from '@/models/entryEdits';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';
import type { ServerEntry } from '@/models/protocol';
import type { FieldErrors } from '@/models/validation';
import type { Values } from '@/models/values';
import type { SyncEngine } from '@/sync/engine';
import type { ProfileContext } from '@/sync/profileContext';
import { licenceInvalid } from './connection';

/** What a user can decide about an entry in the queue. `shown` is the server's copy on screen. */
export interface QueueActions {
  retry(entryId: string): Promise<void>;
  /** Gives up a change that the server refused. */
  giveUp(entryId: string): Promise<void>;
  keepMine(shown: ServerEntry): Promise<void>;
  takeServer(entryId: string): Promise<void>;
  /** Gives the errors if the combined values are not valid, and then changes nothing. */
  combine(
    shown: ServerEntry,
    application: Application,
    values: Values,
  ): Promise<FieldErrors | null>;
}

export function createQueueActions(
  { db, clock, stores }: ProfileContext,
  engine: SyncEngine,
): QueueActions {
  async function decide(
    entryId: string,
    change: (record: EntryRecord, now: number) => EntryRecord,
  ): Promise<void> {
    if (!isLicensed(stores.connection.getState())) throw licenceInvalid();
    await db.write((sql) => updateRecords(sql, [entryId], (record) => change(record, clock.now())));
    void engine.sync();
  }

  return {
    retry: (entryId) => decide(entryId, retried),
    giveUp: (entryId) => decide(entryId, withRefusalGivenUp),
    keepMine: (shown) => decide(shown.id, (record, now) => withMineKept(record, shown, now)),
    takeServer: (entryId) => decide(entryId, withServerTaken),
    async combine(shown, application, combined) {
      const context = { now: clock.now(), decimalMark: LOCAL_DECIMAL_MARK };
      const { values, errors, valid } = validateCombined(
        application,
        combined,
        shown.values,
        context,
      );
      if (!valid) return errors;
      const { configVersion } = application;
      await decide(shown.id, (record, now) =>
        withCombined(record, shown, { values, configVersion }, now),
      );
      return null;
    },
  };
}
