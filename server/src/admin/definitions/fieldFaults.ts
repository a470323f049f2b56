import type { FieldType } from '@/models/application';
import { ruleFor } from '@/models/fieldRules';
import { isEmpty } from '@/models/values';
import type { DefinedField } from './definitionSchema';
import { type Fault, type Path, repeats, unlessAmong, within } from './fault';

const TYPES_BY_PROPERTY: [keyof DefinedField, FieldType[]][] = [
  ['min', ['number']],
  ['max', ['number']],
  ['warnMin', ['number']],
  ['warnMax', ['number']],
  ['unit', ['number']],
  ['trend', ['number']],
  ['maxLength', ['text']],
  ['multiline', ['text']],
  ['options', ['choice']],
  ['multiple', ['choice']],
  ['display', ['choice']],
  ['default', ['text', 'number', 'datetime', 'choice', 'checkbox']],
];

const RISING_LIMITS = ['min', 'warnMin', 'warnMax', 'max'] as const;

function* misplacedProperties(field: DefinedField): Generator<Fault> {
  for (const [property, types] of TYPES_BY_PROPERTY) {
    if (!isEmpty(field[property]) && !types.includes(field.type)) {
      const message = `Does not fit the type ${field.type}. It is for ${types.join(', ')} fields`;
      yield { path: [property], message };
    }
  }
}

function* crossedLimits(field: DefinedField): Generator<Fault> {
  let lower = { name: '', value: -Infinity };
  for (const name of RISING_LIMITS) {
    const value = field[name];
    if (typeof value !== 'number') continue;
    if (lower.value > value) {
      yield { path: [lower.name], message: `${lower.value} is above ${name}, which is ${value}` };
    }
    lower = { name, value };
  }
}

/** Why the field could never hold this single answer. */
function* impossibleAnswer(field: DefinedField, answer: unknown, path: Path): Generator<Fault> {
  if (typeof answer !== 'string' && (field.type === 'choice' || field.type === 'text')) {
    yield { path, message: `Put ${String(answer)} in quotes, because "${field.key}" holds text` };
  } else if (field.type === 'choice') {
    yield* unlessAmong(String(answer), field.options ?? [], `an option of "${field.key}"`, path);
  } else if (field.type === 'checkbox') {
    if (typeof answer !== 'boolean') yield { path, message: 'Use true or false' };
  } else {
    const refusal = ruleFor(field)?.check(answer, field, { now: Date.now(), decimalMark: '.' }, []);
    const advice =
      field.type === 'datetime' ? 'Use now, or a past time such as 2026-01-31T06:00:00Z' : refusal;
    if (refusal) yield { path, message: `"${field.key}" cannot hold ${String(answer)}. ${advice}` };
  }
}

function* invalidDefault(field: DefinedField): Generator<Fault> {
  const path = ['default'];
  if (field.default === undefined || (field.type === 'datetime' && field.default === 'now')) return;
  if (Array.isArray(field.default) !== Boolean(field.multiple)) {
    yield { path, message: field.multiple ? 'Use a list, such as [A, B]' : 'Use a single value' };
    return;
  }
  if (Array.isArray(field.default)) yield* repeats(field.default, () => path);
  for (const answer of [field.default].flat()) yield* impossibleAnswer(field, answer, path);
}

function* invalidCondition({ showWhen }: DefinedField, earlier: DefinedField[]): Generator<Fault> {
  if (!showWhen) return;
  const source = earlier.find(({ key }) => key === showWhen.field);
  if (!source) {
    const keys = earlier.map(({ key }) => key);
    yield* unlessAmong(showWhen.field, keys, 'the key of an earlier field', ['field']);
  } else if (!['choice', 'checkbox', 'text', 'number'].includes(source.type)) {
    yield { path: ['field'], message: 'Name a choice, checkbox, text or number field' };
  } else {
    for (const answer of showWhen.in) yield* impossibleAnswer(source, answer, ['in']);
  }
}

function* faultsOfField(field: DefinedField, fields: DefinedField[]): Generator<Fault> {
  const misplaced = [...misplacedProperties(field)];
  if (misplaced.length > 0) return yield* misplaced;
  yield* crossedLimits(field);
  if (field.type === 'choice' && isEmpty(field.options)) {
    yield { path: ['options'], message: 'A choice needs a list of options' };
  }
  yield* repeats(field.options ?? [], (index) => ['options', index]);
  if (field.trend && !fields.some(({ type }) => type === 'asset')) {
    yield { path: ['trend'], message: 'A trend follows one asset, so add a field of type asset' };
  }
  yield* invalidDefault(field);
  yield* within(['showWhen'], invalidCondition(field, fields.slice(0, fields.indexOf(field))));
}

export function* fieldFaults(fields: DefinedField[]): Generator<Fault> {
  const keys = fields.map(({ key }) => key);
  yield* repeats(keys, (index) => [index, 'key']);
  for (const [index, field] of fields.entries()) {
    yield* within([index], faultsOfField(field, fields));
  }
}
