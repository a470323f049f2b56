import * as fc from 'fast-check';
import { applicationWith } from '@/test/support/applicationWith';
import { FIELD_TYPES } from './application';
import { titleOf } from './form';
import { DAY, toInstant } from './time';
import { validateInputs } from './validation';
import type { Values } from './values';

const now = Date.UTC(2027, 0, 11);
const context = { now, decimalMark: '.' as const, held: [] };
const check = (field: object, value: unknown, held: Values[] = []) =>
  validateInputs(applicationWith({ it: field }), { it: value }, { ...context, held });

test.each([
  [{ type: 'number', required: true }, '0', { it: 0 }],
  [{ type: 'number' }, ' ', {}],
  [{ type: 'number', min: -40, max: 10 }, '-18', { it: -18 }],
  [{ type: 'text', maxLength: 2 }, '👍👍', { it: '👍👍' }],
  [{ type: 'checkbox' }, false, { it: false }],
  [{ type: 'choice', options: ['A', 'B'], multiple: true }, ['B', 'A'], { it: ['B', 'A'] }],
  [{ type: 'signature' }, { strokes: [1] }, { it: { strokes: [1] } }],
])('%j takes %j', (field, typed, values) =>
  expect(check(field, typed)).toEqual({ values, errors: {}, valid: true }),
);

test.each([
  [{ type: 'text', required: true }, ' \n', 'Required'],
  [{ type: 'checkbox', required: true }, false, 'Required'],
  [{ type: 'number', max: 100, unit: 'bar' }, '150', 'Must be at most 100 bar'],
  [{ type: 'number', min: 0, max: 10 }, '-1', 'Must be between 0 and 10'],
  [{ type: 'number' }, '1,500', 'This can be read two ways. Type 1500 or 1.500'],
  [{ type: 'choice', options: ['A'] }, ['A'], 'Choose from the options'],
  [{ type: 'datetime' }, '2027-02-30T00:00:00Z', 'Choose a date and time'],
  [
    { type: 'location' },
    { lat: 91, lon: 0, accuracyM: 1, capturedAt: toInstant(now) },
    'Capture a location',
  ],
])('%j refuses %j', (field, typed, error) =>
  expect(check(field, typed).errors).toEqual({ it: error }),
);

test('text is limited to 4,000 characters unless the field says otherwise', () => {
  expect([4000, 4001].map((length) => check({ type: 'text' }, 'x'.repeat(length)).valid)).toEqual([
    true,
    false,
  ]);
});

test('a retired option is valid only where it is already used', () => {
  const field = { type: 'choice', options: ['New'] };
  expect([check(field, 'Old').valid, check(field, 'Old', [{ it: 'Old' }]).valid]).toEqual([
    false,
    true,
  ]);
});

test('a time is kept exactly, and refused only past 24 hours ahead', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: -9000 * DAY, max: 3 * DAY }), fc.constantFrom(DAY, DAY + 1)),
      (ahead) => {
        const it = toInstant(now + ahead);
        expect(check({ type: 'datetime' }, it)).toMatchObject({
          values: { it },
          valid: ahead <= DAY,
        });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('no value of any shape crashes validation or a title', () => {
  const types = fc.constantFrom(...FIELD_TYPES);
  fc.assert(
    fc.property(types, fc.jsonValue(), (type, it) => {
      const { errors, valid } = check({ type }, it);
      expect(valid).toBe(errors.it === undefined);
      expect(titleOf(applicationWith({ it: { type } }, { titleField: 'it' }), { it }, '.')).toEqual(
        expect.any(String),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a hidden field is neither required nor saved, and a removed one is kept', () => {
  const application = applicationWith({
    leaking: { type: 'checkbox' },
    where: {
      type: 'choice',
      options: ['Seal'],
      required: true,
      showWhen: { field: 'leaking', in: [true] },
    },
    rate: { type: 'number', required: true, showWhen: { field: 'where', in: ['Seal'] } },
  });
  const typed = { where: 'Seal', rate: 'fast', removed: ' ' };
  expect(validateInputs(application, typed, context)).toEqual({
    values: { removed: ' ' },
    errors: {},
    valid: true,
  });
  expect(validateInputs(application, { ...typed, leaking: true }, context).errors).toEqual({
    rate: 'Enter a number',
  });
});

test('a skipped stop holds only its asset and reason, and only in an application with rounds', () => {
  const fields = { asset: { type: 'asset' }, reading: { type: 'number', required: true } };
  const rounds = [
    { name: 'Pumps', assets: ['P-1'], everyHours: 12, startsAt: '06:00', timeZone: 'UTC' },
  ];
  const skip = { asset: { id: '1', code: 'P-1', name: 'Pump' }, _skipReason: 'Isolated' };
  const withRounds = applicationWith(fields, { rounds });
  expect(validateInputs(withRounds, { ...skip, reading: 1 }, context)).toEqual({
    values: skip,
    errors: {},
    valid: true,
  });
  expect(validateInputs(withRounds, { ...skip, _skipReason: '' }, context).valid).toBe(false);
  expect(validateInputs(applicationWith(fields), skip, context).errors).toEqual({
    reading: 'Required',
  });
});

test('the title is the title field, the first text, the asset or the application', () => {
  const fields = {
    asset: { type: 'asset' },
    note: { type: 'text' },
    load: { type: 'number', unit: 't/h' },
  };
  const application = applicationWith(fields, { titleField: 'load' });
  const asset = { id: '1', code: 'P-1', name: 'Pump' };
  const titles = [{ asset, note: 'a', load: 0 }, { asset, note: ' a\nb ' }, { asset }, {}].map(
    (values) => titleOf(application, values, '.'),
  );
  expect(titles).toEqual(['0 t/h', 'a b', 'P-1 Pump', 'Form']);
});
