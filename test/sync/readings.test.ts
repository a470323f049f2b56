import { earlierReadings } from '@/db/readings';
import { roundProgress } from '@/db/rounds';
import { DAY } from '@/models/time';
import { storeApplication } from '@/server/src/applications/applications';
import { APPLICATIONS } from '@/test/simulation/plant';
import { fill, save, setScene } from './scene';

const scene = setScene();
const first = { id: '2', code: 'P-1', name: 'Pump 1' };
const second = { id: '4', code: 'P-3', name: 'Pump 3' };
const round = {
  name: 'Pumps',
  assets: [first.code, second.code],
  everyHours: 8,
  startsAt: '06:00',
  timeZone: 'UTC',
};

async function trendOf(assetId: string) {
  const { reading = [] } = await scene.phone
    .workspace()
    .db.read((sql) => earlierReadings(sql, { applicationId: 'log', assetId, entryId: 'new' }));
  return reading.map(({ value }) => value);
}

beforeEach(async () => {
  const { world, phone } = scene;
  const fieldDefs = [
    ...APPLICATIONS.log.fieldDefs,
    { key: 'asset', label: 'Asset', type: 'asset' },
  ];
  storeApplication(world.server.site(), { ...APPLICATIONS.log, fieldDefs, rounds: [round] });
  await world.finish(phone.workspace().syncNow());
});

test('a reading stays with its asset until a change of asset is saved', async () => {
  const { world, phone, wait } = scene;
  const entryId = await save(phone, { asset: first, reading: 7 });
  await wait();
  await (await fill(phone, { asset: second }, { entryId })).close();

  expect([await trendOf(first.id), await trendOf(second.id)]).toEqual([[7], []]);
  const { stops } = await phone
    .workspace()
    .db.read((sql) => roundProgress(sql, 'log', round, world.clock.now()));
  expect(stops.map(({ entry }) => entry?.id)).toEqual([entryId, undefined]);
});

test("a colleague's clock that is a year ahead does not keep their reading the latest", async () => {
  const { world, phone, wait } = scene;
  const other = await world.addPhone('technician');
  other.clockError = 365 * DAY;
  await save(other, { asset: first, reading: 1 });
  await wait();
  await save(phone, { asset: first, reading: 2 });
  await wait();
  expect(await trendOf(first.id)).toEqual([2, 1]);
});
