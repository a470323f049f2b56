import type { AssetRow } from '@/models/asset';
import { registerOf } from '@/test/support/assetRegister';
import { assetById, countAssets } from './assets';
import { searchAssets } from './assetSearch';
import { beginStaging, dropStaging, stageAssets, swapInStagedAssets } from './assetStaging';

const row = (id: string, name = 'Pump'): AssetRow => [id, `T-${id}`, name, 'Yard', null, true];

test('the old register serves until the new one is swapped in', async () => {
  const sql = await registerOf([row('1', 'Boiler')]);
  await beginStaging(sql);
  await stageAssets(sql, [row('2')]);
  await stageAssets(sql, []);
  await stageAssets(sql, [row('3')]);
  expect(await searchAssets(sql, 'pump')).toEqual([]);
  expect(await countAssets(sql)).toBe(1);

  await swapInStagedAssets(sql);
  expect(await searchAssets(sql, 'pupm')).toHaveLength(2);
  expect(await assetById(sql, '1')).toBeNull();
});

test('what an interrupted download left is not mixed into the next', async () => {
  const sql = await registerOf([]);
  await beginStaging(sql);
  await stageAssets(sql, [row('1')]);
  await beginStaging(sql);
  await stageAssets(sql, [row('2')]);
  await swapInStagedAssets(sql);
  await dropStaging(sql);
  expect((await searchAssets(sql, '')).map(({ id }) => id)).toEqual(['2']);
});

test('each asset is found by its own words, across large pages with retired assets', async () => {
  const rows = Array.from({ length: 5000 }, (_, n): AssetRow => {
    return [`${n}`, `T-${n}`, `Pump no${n}x`, 'Yard', null, n % 7 > 0];
  });
  const sql = await registerOf([row('old')]);
  await beginStaging(sql);
  await stageAssets(sql, rows.slice(0, 2500));
  await stageAssets(sql, rows.slice(2500));
  await swapInStagedAssets(sql);
  for (const id of ['1', '1000', '2500', '4999']) {
    expect(await searchAssets(sql, `no${id}x`)).toMatchObject([{ id }]);
  }
});

test('text is stored as it came, and extra columns are ignored', async () => {
  const name = '6" \\ valve\n["é"] 🙂';
  const sql = await registerOf([
    ['007', '00\n12', name, '', '1', false, 'extra'] as never,
    row('8', 'Fan'),
  ]);
  expect(await assetById(sql, '007')).toEqual({
    id: '007',
    code: '00\n12',
    name,
    area: '',
    parentId: '1',
    active: false,
  });
  expect(await searchAssets(sql, 't8 fan')).toMatchObject([{ id: '8' }]);
});

test.each([
  [[null, 'T-1', 'Pump', 'Yard', null, true]],
  [['1', null, 'Pump', 'Yard', null, true]],
  [['1', 'T-1', null, 'Yard', null, true]],
  [['1', 'T-1', 'Pump', 'Yard', null, 'yes']],
  [['1', 'T-1']],
  [null],
])('the malformed row %j is refused', async (malformed) => {
  await expect(registerOf([malformed as never])).rejects.toThrow();
});

test('a repeated id is refused', async () => {
  await expect(registerOf([row('1'), row('1')])).rejects.toThrow(/UNIQUE/);
});
