import type { Application, FieldDef } from './application';
import { type RuleContext, ruleFor } from './fieldRules';
import { shownFields } from './form';
import { MAX_ATTACHMENTS, mediaIn, TOO_MANY_ATTACHMENTS } from './media';
import { isEmpty, type Values } from './values';

/** A message by field key, in the form's order. */
export type FieldErrors = Record<string, string>;

export interface ValidationContext extends RuleContext {
  /** Versions of this entry that were already accepted; a retired option in them stays valid. */
  held: Values[];
}

export interface Validated {
  /** Without empty and hidden fields. Keys that the application does not define are untouched. */
  values: Values;
  errors: FieldErrors;
  valid: boolean;
}

function checkField(field: FieldDef, value: unknown, context: ValidationContext): string | null {
  if (isEmpty(value)) return field.required ? 'Required' : null;
  const held = context.held.map((values) => values[field.key]);
  return ruleFor(field)?.check(value, field, context, held) ?? null;
}

/** The rules that the phone and the server both apply to an entry's values. */
export function validateValues(
  application: Application,
  given: Values,
  context: ValidationContext,
): Validated {
  const shown = shownFields(application, given);
  const shownKeys = new Set(shown.map((field) => field.key));
  const values = { ...given };
  for (const { key } of application.fieldDefs) {
    if (!shownKeys.has(key) || isEmpty(values[key])) delete values[key];
  }

  const tooMuchMedia = mediaIn(values).length > MAX_ATTACHMENTS;
  const errors: FieldErrors = {};
  for (const field of shown) {
    const error =
      tooMuchMedia && field.type === 'media'
        ? TOO_MANY_ATTACHMENTS
        : checkField(field, values[field.key], context);
    if (error) errors[field.key] = error;
  }
  return { values, errors, valid: Object.keys(errors).length === 0 };
}

/** Reads typed text into values. Text that cannot be read stays as typed, beside the reason. */
export function parseInputs(
  application: Application,
  inputs: Values,
  context: RuleContext,
): { values: Values; errors: FieldErrors } {
  const values = { ...inputs };
  const errors: FieldErrors = {};
  for (const field of application.fieldDefs) {
    const typed = inputs[field.key];
    if (typeof typed !== 'string' || isEmpty(typed)) continue;
    const parsed = ruleFor(field)?.parse?.(typed, context) ?? { value: typed };
    if ('error' in parsed) errors[field.key] = parsed.error;
    else values[field.key] = parsed.value;
  }
  return { values, errors };
}

/** Validates a form as it was typed. */
export function validateInputs(
  application: Application,
  inputs: Values,
  context: ValidationContext,
): Validated {
  const parsed = parseInputs(application, inputs, context);
  const validated = validateValues(application, parsed.values, context);
  for (const [key, reason] of Object.entries(parsed.errors)) {
    if (key in validated.errors) validated.errors[key] = reason;
  }
  return validated;
}
