import { createContext, use, type ReactNode } from 'react';

import { useQuery } from '@/context/useQuery';
import type { Sql } from '@/db/database';
import { earlierReadings, type ReadingsByField } from '@/db/readings';
import { assetOf } from '@/models/form';
import type { Reading } from '@/models/readings';
import type { EntryEditor } from '@/services/entryEditor';

import { useFormStore, useOpenForm } from './FormContext';

const ReadingsContext = createContext<ReadingsByField | undefined>(undefined);

export async function readEarlierReadings(
  sql: Sql,
  { application, entryId }: EntryEditor,
  assetId: string | undefined,
): Promise<ReadingsByField> {
  if (!assetId || !application.fieldDefs.some((field) => field.trend)) return {};
  return earlierReadings(sql, { applicationId: application.id, assetId, entryId });
}

/** Reads the chosen asset's earlier readings once for all fields. */
export function ReadingsProvider({ children }: { children: ReactNode }): ReactNode {
  const { editor } = useOpenForm();
  const assetId = useFormStore(({ inputs }) => assetOf(editor.application, inputs)?.id);
  const { data } = useQuery((sql) => readEarlierReadings(sql, editor, assetId), [assetId]);
  return <ReadingsContext value={data}>{children}</ReadingsContext>;
}

/** Newest first. */
export function useEarlierReadings(fieldKey: string): Reading[] {
  return use(ReadingsContext)?.[fieldKey] ?? [];
}
