import { ERROR_CODES } from '@/models/protocol';
import { allPages } from '@/test/support/siteControls';
import { bothServers, expectRefusal } from './servers';

const REGISTER = [
  { code: 'B-1', name: 'Boiler', area: 'North' },
  { code: 'P-1', name: 'Feed pump', area: 'North', parent: 'B-1' },
  { code: 'P-2', name: 'Old pump', area: 'South', active: false },
];

bothServers('gives the register in pages of rows', async ({ site, operator }) => {
  await site.addAssets(REGISTER);

  const pages = await allPages((cursor) => operator.assets({ cursor, limit: 2 }));

  expect(pages.map(({ rows, total }) => `${rows.length} of ${total}`)).toEqual([
    '2 of 3',
    '1 of 3',
  ]);
  const rows = pages.flatMap((page) => page.rows);
  expect(rows).toEqual([
    [expect.any(String), 'B-1', 'Boiler', 'North', null, true],
    [expect.any(String), 'P-1', 'Feed pump', 'North', rows[0]![0], true],
    [expect.any(String), 'P-2', 'Old pump', 'South', null, false],
  ]);
});

bothServers("gives a user with areas only those areas' assets", async ({ site, join }) => {
  await site.addAssets(REGISTER);
  const southerner = await join('South Operator', { areas: ['South'] });

  const page = await southerner.assets({ cursor: '', limit: 10 });

  expect(page).toMatchObject({ total: 1, more: false });
  expect(page.rows.map(([, code]) => code)).toEqual(['P-2']);
});

bothServers('refuses the next page of a register that changed', async ({ site, operator }) => {
  await site.addAssets(REGISTER);
  const { cursor, assetDbVersion } = await operator.assets({ cursor: '', limit: 2 });

  await site.addAssets([{ code: 'P-3', name: 'New pump', area: 'South' }]);

  await expectRefusal(operator.assets({ cursor, limit: 2 }), 409, ERROR_CODES.registerChanged);
  const changes = await operator.changes({ cursor: '', limit: 1 });
  expect(changes.assetDbVersion).toBeGreaterThan(assetDbVersion);
});
