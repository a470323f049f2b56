import type { Asset } from '@/models/asset';
import { registerOf } from '@/test/support/assetRegister';
import { ancestorsOf, assetByCode, assetsByCodes, childrenOf, listAssets } from './assets';

const plant = () =>
  registerOf([
    ['site', 'SITE', 'Works', 'Yard', 'elsewhere', true],
    ['unit', 'U-10', 'Crude unit', 'Yard', 'site', true],
    ['a', 'P-11-1', 'Pump', 'Yard', 'unit', true],
    ['b', 'P-1-11', 'Pump', 'Yard', null, true],
    ['c', '10-P-1042A', 'Pump', 'Yard', 'unit', true],
    ['old', '00-OLD', 'Pump', 'Yard', 'unit', false],
    ['x', 'X', 'Loop', 'Yard', 'y', true],
    ['y', 'Y', 'Loop', 'Yard', 'x', true],
  ]);
const ids = (assets: Asset[]) => assets.map(({ id }) => id);

test.each([
  ['P-1-11', 'b'],
  ['p-11-1\n', 'a'],
  ['10p1042a', 'c'],
  ['00-OLD', 'old'],
  ['P111', undefined],
  ['10-P-1042', undefined],
  ['', undefined],
])('scanning %j gives %s', async (scanned, id) => {
  expect((await assetByCode(await plant(), scanned))?.id).toBe(id);
});

test('several codes are keyed as they were given', async () => {
  const found = await assetsByCodes(await plant(), ['u10', 'U-10', 'unknown']);
  expect([...found].map(([code, { id }]) => `${code} ${id}`)).toEqual(['u10 unit', 'U-10 unit']);
});

test('ancestors run from the top, and stop at a missing parent or a circle', async () => {
  const sql = await plant();
  expect(ids(await ancestorsOf(sql, 'c'))).toEqual(['site', 'unit']);
  expect(ids(await ancestorsOf(sql, 'x'))).toEqual(['y']);
  expect(await ancestorsOf(sql, 'unknown')).toEqual([]);
});

test('lists hold active assets by code, up to the limit', async () => {
  const sql = await plant();
  expect(ids(await childrenOf(sql, 'unit', 5))).toEqual(['c', 'a']);
  expect(ids(await listAssets(sql, 1))).toEqual(['c']);
});
