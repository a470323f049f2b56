import * as fc from 'fast-check';
import { formatNumber, parseNumber } from './numbers';

const marks = fc.constantFrom('.', ',');

test.each([
  ['0', 0],
  ['-0', 0],
  ['1,5', 1.5],
  [' 1.5 ', 1.5],
  ['.5', 0.5],
  ['7.', 7],
  ['+007', 7],
  ['−18', -18],
  ['- 18', -18],
  ['0,500', 0.5],
  ['1234,567', 1234.567],
  ['1 500', 1500],
  ['1\u202f500,25', 1500.25],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,234,567', 1234567],
  ['1’500', 1500],
  ['٧٫٤', 7.4],
  ['１２', 12],
])('%j is %d on any phone', (typed, value) => {
  expect([parseNumber(typed, '.'), parseNumber(typed, ',')]).toEqual([{ value }, { value }]);
});

test.each([
  '',
  '-',
  '.',
  '1.2.3',
  '1,2,3',
  '1 5',
  '7 bar',
  '1e3',
  '0x10',
  'Infinity',
  '--1',
  '1\n2',
  '10²',
  '½',
])('%j is not a number', (typed) =>
  expect(parseNumber(typed, '.')).toEqual({ error: 'Enter a number' }),
);

test('what could be read two ways names both', () => {
  expect(parseNumber('1,500', '.')).toEqual({
    error: 'This can be read two ways. Type 1500 or 1.500',
  });
  expect(parseNumber('1.500', ',')).toEqual({
    error: 'This can be read two ways. Type 1500 or 1,500',
  });
  expect([parseNumber('1.500', '.'), parseNumber('1,500', ',')]).toEqual([
    { value: 1.5 },
    { value: 1.5 },
  ]);
});

test('a number too long to store exactly is refused, not rounded', () => {
  expect(parseNumber('12345678901234567', '.')).toEqual({ error: 'Use at most 15 digits' });
});

test('a shown number reads back the same', () => {
  const numbers = fc
    .tuple(fc.integer(), fc.nat(12))
    .map(([digits, places]) => Number(`${digits}e-${places}`));
  fc.assert(
    fc.property(numbers, marks, (value, mark) => {
      expect(parseNumber(formatNumber(value, mark), mark)).toEqual({ value });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('any typing gives a message, or a number with the digits that were typed', () => {
  const typing = fc.string({ unit: fc.constantFrom(..."0123456789.,-+ 'e") });
  const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(typing, marks, (typed, mark) => {
      const parsed = parseNumber(typed, mark);
      expect(
        'error' in parsed || significant(formatNumber(parsed.value, mark)) === significant(typed),
      ).toBe(true);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
