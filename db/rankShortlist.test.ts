import { rankShortlist } from './rankShortlist';

const rank = (texts: string[], query: string) => rankShortlist(texts, query, (text) => text);

test('the phrase comes first, then a near spelling, and nothing is dropped', () => {
  expect(rank(['Valve', 'Seal leek', 'Fan', 'Pump séal LEAK'], 'seal leak')).toEqual([
    'Pump séal LEAK',
    'Seal leek',
    'Valve',
    'Fan',
  ]);
});

test('equally good rows keep their order', () => {
  const texts = ['North yard feed pump', 'Pump B', 'A pump'];
  expect(rank(texts, 'pump')).toEqual(texts);
  expect(rank(texts, ' ? ')).toEqual(texts);
});
