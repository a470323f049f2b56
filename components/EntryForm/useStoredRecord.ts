import { useQuery } from '@/context/useQuery';
import { readRecords } from '@/db/entryRecords';
import type { EntryRecord } from '@/models/entry';

import { useOpenForm } from './FormContext';

/** The open entry as it is stored now, which autosave and sync both change under the form. */
export function useStoredRecord(): EntryRecord {
  const { entryId, record } = useOpenForm().editor;
  return useQuery((sql) => readRecords(sql, [entryId]), [entryId]).data?.[0] ?? record;
}
