import type { z } from 'zod';
import type { FieldDef, FieldType } from './application';
import { type DecimalMark, formatNumber, parseNumber } from './numbers';
import { DAY, toInstant } from './time';
import {
  assetValueSchema,
  instantSchema,
  type LocationValue,
  locationValueSchema,
  mediaValueSchema,
} from './values';

const DEFAULT_MAX_LENGTH = 4000;

export interface RuleContext {
  now: number;
  decimalMark: DecimalMark;
}

/** All that differs between field types, but for the component that draws one. */
interface FieldRule {
  /** Why a non-empty value is refused, or null. `held` is what the entry already holds there. */
  check(value: unknown, field: FieldDef, context: RuleContext, held: unknown[]): string | null;
  /** A value as one line of text, or undefined where it does not have this type's shape. */
  describe(value: unknown, field: FieldDef, decimalMark: DecimalMark): string | undefined;
  /** Turns typed text into the stored value. */
  parse?(typed: string, context: RuleContext): { value: unknown } | { error: string };
  initial?(field: FieldDef, context: RuleContext): unknown;
}

export function withUnit(value: number, field: FieldDef, decimalMark: DecimalMark): string {
  return formatNumber(value, decimalMark) + (field.unit ? ` ${field.unit}` : '');
}

export function formatCoordinates({ lat, lon }: LocationValue): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

function shapedRule<T>(
  schema: z.ZodType<T>,
  refusal: string,
  describe: (value: T) => string,
): FieldRule {
  return {
    check: (value) => (schema.safeParse(value).success ? null : refusal),
    describe(value) {
      const parsed = schema.safeParse(value);
      return parsed.success ? describe(parsed.data) : undefined;
    },
  };
}

function checkRange(value: number, field: FieldDef, decimalMark: DecimalMark): string | null {
  const min = field.min ?? -Infinity;
  const max = field.max ?? Infinity;
  if (value >= min && value <= max) return null;
  if (max === Infinity) return `Must be at least ${withUnit(min, field, decimalMark)}`;
  if (min === -Infinity) return `Must be at most ${withUnit(max, field, decimalMark)}`;
  return `Must be between ${formatNumber(min, decimalMark)} and ${withUnit(max, field, decimalMark)}`;
}

const RULES: Record<FieldType, FieldRule> = {
  text: {
    check(value, field) {
      if (typeof value !== 'string') return 'Enter text';
      const limit = field.maxLength ?? DEFAULT_MAX_LENGTH;
      // An emoji is two UTF-16 units, and one character to whoever typed it.
      const fits =
        value.length <= limit || (value.length <= 2 * limit && [...value].length <= limit);
      return fits ? null : `Use at most ${limit} characters`;
    },
    describe: (value) => (typeof value === 'string' ? value : undefined),
  },
  number: {
    parse: (typed, { decimalMark }) => parseNumber(typed, decimalMark),
    check: (value, field, { decimalMark }) =>
      typeof value === 'number' && Number.isFinite(value)
        ? checkRange(value, field, decimalMark)
        : 'Enter a number',
    describe: (value, field, decimalMark) =>
      typeof value === 'number' ? withUnit(value, field, decimalMark) : undefined,
  },
  datetime: {
    initial: (field, { now }) => (field.default === 'now' ? toInstant(now) : field.default),
    check(value, _field, { now }, held) {
      const instant = instantSchema.safeParse(value).data;
      if (!instant) return 'Choose a date and time';
      const tooLate = Date.parse(instant) > now + DAY && !held.includes(instant);
      return tooLate ? 'Cannot be more than 24 hours in the future' : null;
    },
    describe(value) {
      const instant = instantSchema.safeParse(value).data;
      return (
        instant && new Date(instant).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' })
      );
    },
  },
  choice: {
    check(value, field, _context, held) {
      const chosen: unknown[] = Array.isArray(value) ? value : [value];
      // A retired option stays valid where it is already used.
      const allowed = new Set([...(field.options ?? []), ...held.flat()]);
      const valid =
        Array.isArray(value) === Boolean(field.multiple) &&
        new Set(chosen).size === chosen.length &&
        chosen.every((option) => typeof option === 'string' && allowed.has(option));
      return valid ? null : 'Choose from the options';
    },
    describe: (value) => (Array.isArray(value) ? value.map(asText).join(', ') : undefined),
  },
  checkbox: {
    check(value, field) {
      if (typeof value !== 'boolean') return 'Tick or clear the box';
      return field.required && !value ? 'Required' : null;
    },
    describe: (value) => (typeof value === 'boolean' ? (value ? 'Yes' : 'No') : undefined),
  },
  asset: shapedRule(assetValueSchema, 'Choose an asset', ({ code, name }) =>
    code === name ? code : `${code} ${name}`,
  ),
  media: shapedRule(mediaValueSchema, 'Attach a photo or a video', (items) =>
    (['photo', 'video'] as const)
      .map((kind) => ({ kind, count: items.filter((item) => item.kind === kind).length }))
      .filter(({ count }) => count > 0)
      .map(({ kind, count }) => `${count} ${kind}${count === 1 ? '' : 's'}`)
      .join(', '),
  ),
  location: shapedRule(
    locationValueSchema,
    'Capture a location',
    (place) => `${formatCoordinates(place)} (±${Math.round(place.accuracyM)} m)`,
  ),
};

const RULE_BY_TYPE = new Map<string, FieldRule>(Object.entries(RULES));

/** Undefined for a type from a newer server, whose values pass through untouched. */
export function ruleFor(field: FieldDef): FieldRule | undefined {
  return RULE_BY_TYPE.get(field.type);
}

export function asText(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}
