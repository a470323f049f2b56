import * as fc from 'fast-check';
import type { AssetRow } from '@/models/asset';
import { registerOf } from '@/test/support/assetRegister';
import { searchAssets } from './assetSearch';
import type { Sql } from './database';

function row(code: string, name: string, area = 'Tank farm', active = true): AssetRow {
  return [code, code, name, area, null, active];
}

let sql: Sql;
const search = async (query: string) => (await searchAssets(sql, query)).map(({ code }) => code);

beforeAll(async () => {
  sql = await registerOf([
    ...Array.from({ length: 300 }, (_, n) => row(`K-7${n}`, `Feed pumphouse fan ${n}`)),
    row('10-P-1042A', 'Boiler feed pump', 'Utilities'),
    row('20-P-2000', 'Boiler feed pump', 'Crude unit'),
    row('20-P-2001', 'Boiler feed pump', 'Crude unit', false),
    row('30-E-1024A', 'Preheater'),
    row('DZ-1', 'Naâma', 'Algeria'),
    row('RU-1', 'Питательный насос'),
    row('K-7', 'Air compressor'),
    row('V-11-1', 'Valve'),
    row('V-1-11', 'Valve'),
    row('#', 'Spare'),
  ]);
});

test.each([
  ['10-P-1042A', '10-P-1042A'],
  [' 10p1042a ', '10-P-1042A'],
  ['p1042', '10-P-1042A'],
  ['P-1042', '10-P-1042A'],
  ['1042 pump', '10-P-1042A'],
  ['10-P-1024A', '10-P-1042A'],
  ['pump utilities boiler', '10-P-1042A'],
  ['crude pum', '20-P-2000'],
  ['crude bolier', '20-P-2000'],
  ['compresor', 'K-7'],
  ['air comprassor', 'K-7'],
  ['fan 29', 'K-729'],
  ['naama', 'DZ-1'],
  ['NAÂMA', 'DZ-1'],
  ['НАСОС', 'RU-1'],
  ['наоссс', undefined],
  ['наосс', 'RU-1'],
  ['k7', 'K-7'],
  ['V-11-1', 'V-11-1'],
  ['v-1-11', 'V-1-11'],
  ['#', '#'],
])('%j finds %s first', async (query, code) => {
  expect((await search(query))[0]).toBe(code);
});

test('whole words win over hundreds of earlier partial matches', async () => {
  const found = await search('feed pump');
  expect(found.slice(0, 2).sort()).toEqual(['10-P-1042A', '20-P-2000']);
  expect(found).toHaveLength(50);
});

test('a retired asset is never offered', async () => {
  for (const query of ['20-P-2001', 'crude', 'crdue', '']) {
    expect(await search(query)).not.toContain('20-P-2001');
  }
});

test.each(['%', '_', '*', '[q-z]*', "'; DROP TABLE assets; --", 'z'.repeat(100_000)])(
  'wildcards, SQL and pasted text are only text (%#)',
  async (query) => {
    expect(await search(query)).toEqual([]);
  },
);

test('any text gives a list without repeats', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (query) => {
      const found = await search(query);
      expect(new Set(found).size).toBe(found.length);
    }),
  );
});
