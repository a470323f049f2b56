import { createStore, type StoreApi } from 'zustand/vanilla';
import { LOCAL_DECIMAL_MARK } from '@/models/numbers';
import type { Problem } from '@/models/problem';
import type { Clock } from '@/models/time';
import { type FieldErrors, type Validated, validateInputs } from '@/models/validation';
import type { Values } from '@/models/values';
import type { OpenedEntry } from './openEntry';

export interface FormState {
  /** As typed: a number is text until it is stored. */
  inputs: Values;
  errors: FieldErrors;
  /** Set while what is on screen could not be stored as a draft. */
  draftProblem: Problem | null;
}

/** An open form's values and inline errors. A field subscribes to its own key alone. */
export interface Form {
  store: StoreApi<FormState>;
  set(key: string, value: unknown): void;
  /** Shows one field's error, as when the user leaves it. */
  checkField(key: string): void;
  /** Shows every error. */
  validate(inputs?: Values): Validated;
}

export function createForm({ application, record, values }: OpenedEntry, clock: Clock): Form {
  const store = createStore<FormState>(() => ({ inputs: values, errors: {}, draftProblem: null }));
  // Only what the server holds, since that is all that it will make allowance for.
  const held = record.server ? [record.server.values] : [];
  const check = (inputs = store.getState().inputs): Validated =>
    validateInputs(application, inputs, {
      now: clock.now(),
      decimalMark: LOCAL_DECIMAL_MARK,
      held,
    });

  return {
    store,
    set(key, value) {
      store.setState(({ inputs, errors }) => {
        const { [key]: answered, ...others } = errors;
        return { inputs: { ...inputs, [key]: value }, errors: answered ? others : errors };
      });
    },
    checkField(key) {
      const error = check().errors[key];
      if (error) store.setState(({ errors }) => ({ errors: { ...errors, [key]: error } }));
    },
    validate(inputs) {
      const validated = check(inputs);
      store.setState({ errors: validated.errors });
      return validated;
    },
  };
}
