import type { Application, FieldDef } from './application';
import { asText, type RuleContext, ruleFor } from './fieldRules';
import type { DecimalMark } from './numbers';
import { type AssetValue, assetValueSchema, isEmpty, type Values } from './values';

/** Holds why a round's stop was skipped. No defined field's key starts with an underscore. */
export const SKIP_REASON_FIELD: FieldDef = {
  key: '_skipReason',
  label: 'Reason for skipping',
  type: 'text',
  required: true,
  maxLength: 500,
};

const TITLE_LENGTH = 120;
// SQLite's text ends at a NUL, and garbles half an emoji.
const GAPS = /[\s\p{Cc}\ud800-\udfff]+/gu;

export function assetFieldOf(application: Application): FieldDef | undefined {
  return application.fieldDefs.find((field) => field.type === 'asset');
}

export function assetOf(application: Application, values: Values): AssetValue | undefined {
  const field = assetFieldOf(application);
  return field && values[field.key]
    ? assetValueSchema.safeParse(values[field.key]).data
    : undefined;
}

export function isSkippedStop(application: Application, values: Values): boolean {
  return application.rounds.length > 0 && values[SKIP_REASON_FIELD.key] !== undefined;
}

/** The fields that these values leave showing. A field that depends on a hidden one is hidden. */
export function shownFields(application: Application, values: Values): FieldDef[] {
  const assetField = assetFieldOf(application);
  if (assetField && isSkippedStop(application, values)) {
    return [{ ...assetField, required: true }, SKIP_REASON_FIELD];
  }
  const shown = new Map<string, FieldDef>();
  for (const field of application.fieldDefs) {
    const condition = field.showWhen;
    if (condition) {
      const source = shown.get(condition.field);
      if (!source) continue;
      const answer = values[source.key] ?? (source.type === 'checkbox' ? false : undefined);
      const answers: unknown[] = [answer].flat();
      if (!condition.in.some((wanted) => answers.includes(wanted))) continue;
    }
    shown.set(field.key, field);
  }
  return [...shown.values()];
}

/** The defined fields, then one for each other key in the values, such as a removed field's. */
export function fieldsCovering(application: Application, ...sides: Values[]): FieldDef[] {
  const defined = new Set(application.fieldDefs.map((field) => field.key));
  const others = [...new Set(sides.flatMap(Object.keys))]
    .filter((key) => !defined.has(key))
    .map((key) =>
      key === SKIP_REASON_FIELD.key
        ? SKIP_REASON_FIELD
        : { key, label: key, type: 'removed', required: false },
    );
  return [...application.fieldDefs, ...others];
}

export function defaultValues(application: Application, context: RuleContext): Values {
  return Object.fromEntries(
    application.fieldDefs
      .filter((field) => field.default !== undefined)
      .map((field) => [field.key, ruleFor(field)?.initial?.(field, context) ?? field.default]),
  );
}

/** A value as one line of text; an empty value gives an empty line. */
export function describeValue(field: FieldDef, value: unknown, decimalMark: DecimalMark): string {
  if (isEmpty(value)) return '';
  return ruleFor(field)?.describe(value, field, decimalMark) ?? asText(value);
}

export function titleOf(
  application: Application,
  values: Values,
  decimalMark: DecimalMark,
): string {
  const filled = application.fieldDefs.filter((field) => !isEmpty(values[field.key]));
  const source =
    filled.find((field) => field.key === application.titleField) ??
    filled.find((field) => field.type === 'text') ??
    filled.find((field) => field.type === 'asset');
  if (!source) return application.name;
  const text = describeValue(source, values[source.key], decimalMark).replace(GAPS, ' ').trim();
  return text.length > TITLE_LENGTH ? `${[...text].slice(0, TITLE_LENGTH).join('')}…` : text;
}
