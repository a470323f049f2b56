import * as fc from 'fast-check';
import { compactCode, normaliseForSearch } from './searchText';

test.each([
  ['  Feed   PUMP, No. 2 ', 'feed pump no 2'],
  ['Naâma', 'naama'],
  ['Naa\u0302ma', 'naama'],
  ['Großkraftwerk Łódź–Øst', 'grosskraftwerk lodz ost'],
  ['İZMİR ılıca', 'izmir ilica'],
  ['Насос №３', 'насос no3'],
  ['冷却ポンプ、東', '冷却ポンプ 東'.normalize('NFKD')],
  ['पंप/२', 'पंप २'],
  ['a\tb\nc\0d', 'a b c d'],
  ['%_*?[]', ''],
])('%j is searched as %j', (text, expected) => {
  expect(normaliseForSearch(text)).toBe(expected);
});

test('a code is the same however it is punctuated', () => {
  expect(['10-P-1042A', '10p 1042a', '10.P/1042‑A'].map(compactCode)).toEqual(
    Array(3).fill('10p1042a'),
  );
});

test('no text leaves a wildcard or a stray space', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      expect(normaliseForSearch(text)).not.toMatch(/[%_*?[\]\\]|^ | $| {2}/);
    }),
  );
});
