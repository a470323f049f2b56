import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { StackRoutes } from '@/components/routes';
import type { UnsentComments } from '@/components/Workflow/unsentComments';
import type { EntryEditor } from '@/services/entryEditor';
import type { FormState } from '@/services/formState';

import type { Spotlight } from './spotlight';

export type FormParams = StackRoutes['EntryForm'];

/** One opening of an entry. It never changes, so reading it makes no field render again. */
export interface OpenForm {
  /** Differs from one opening to the next. */
  serial: number;
  editor: EntryEditor;
  params: FormParams;
  spotlight: Spotlight;
  comments: UnsentComments;
  /** Who changed the entry, where this opening replaced an outdated one. */
  updatedBy?: string;
}

export const FormContext = createContext<OpenForm | null>(null);

export function useOpenForm(): OpenForm {
  const form = use(FormContext);
  if (!form) throw new Error('FormContext is missing');
  return form;
}

export function useFormStore<Part>(select: (state: FormState) => Part): Part {
  return useStore(useOpenForm().editor.form.store, select);
}

export function isTouched(editor: EntryEditor): boolean {
  return editor.form.store.getState().inputs !== editor.values;
}
