import { applicationById } from '@/db/applications';
import { assetById } from '@/db/assets';
import type { Sql } from '@/db/database';
import { readRecords } from '@/db/entryRecords';
import type { Application } from '@/models/application';
import { blankRecord, type EntryRecord, mayEditEntry, shownValuesOf } from '@/models/entry';
import { assetFieldOf, defaultValues } from '@/models/form';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';
import { Problem } from '@/models/problem';
import { toInstant } from '@/models/time';
import type { Values } from '@/models/values';
import type { ProfileContext } from '@/sync/profileContext';

/** With no `entryId` it is a new entry, which `assetId` fills the asset of. */
export interface EntryTarget {
  applicationId: string;
  entryId?: string;
  assetId?: string;
}

/** An entry as it stood when its form opened. */
export interface OpenedEntry {
  application: Application;
  record: EntryRecord;
  values: Values;
  isNew: boolean;
  /** By rights and workflow state. An expired licence locks the form besides. */
  editable: boolean;
}

export async function readOpenedEntry(
  sql: Sql,
  context: ProfileContext,
  target: EntryTarget,
): Promise<OpenedEntry> {
  const permitted = await applicationById(sql, target.applicationId);
  if (!permitted) throw new Problem('This application is no longer available');
  const { application, permission } = permitted;
  const now = context.clock.now();

  if (target.entryId) {
    const [record] = await readRecords(sql, [target.entryId]);
    if (!record) throw new Problem('This entry is no longer on this phone');
    const editable = mayEditEntry(record, application, permission);
    return { application, record, values: shownValuesOf(record), isNew: false, editable };
  }

  const values = defaultValues(application, { now, decimalMark: LOCAL_DECIMAL_MARK });
  const assetField = assetFieldOf(application);
  const asset = target.assetId ? await assetById(sql, target.assetId) : null;
  if (assetField && asset)
    values[assetField.key] = { id: asset.id, code: asset.code, name: asset.name };
  const record = blankRecord(context.newId(), application.id, toInstant(now));
  return { application, record, values, isNew: true, editable: permission.canCreate };
}
