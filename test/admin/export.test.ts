import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import type { User } from '@/server/src/accounts/usersSql';
import { readDefinition } from '@/server/src/admin/definitions/readDefinition';
import { takeTransition } from '@/server/src/entries/transitions';
import { Desk, EXAMPLES } from './desk';

let desk: Desk;
let operator: User;

beforeEach(async () => {
  desk = new Desk();
  for (const id of ['pump-round', 'work-request']) {
    await desk.ok(['apps', 'apply', join(EXAMPLES, `${id}.yaml`)]);
    await desk.ok(`grant @crew ${id} view,edit,create`);
  }
  operator = await desk.addUser('Operator', ['crew']);
});
afterEach(() => desk.remove());

const asset = { id: '1', code: '0042', name: 'Feed pump' };
const reading = {
  asset,
  bearingTemperature: 70,
  dischargePressure: 7.4,
  vibration: 0,
  seal: 'Dry',
};
const record = (values = {}, at?: string) =>
  desk.send(operator, 'pump-round', { ...reading, ...values }, { at });

async function exported(options = 'pump-round') {
  await desk.ok(`entries export ${options} --out out.csv`);
  return parse<Record<string, string>>(readFileSync(desk.path('out.csv')), {
    bom: true,
    columns: true,
  });
}

test('a row holds the values, the author, the asset code, the times and the flags', async () => {
  const location = { lat: 51.5, lon: -0.12, accuracyM: 8, capturedAt: '2026-03-10T11:59:00.000Z' };
  const entry = record({ bearingTemperature: -5.5, notes: 'Süd, "loud"\nagain', location });
  desk.send(operator, 'pump-round', { asset, _skipReason: 'Isolated' });

  expect(await exported()).toMatchObject([
    {
      Entry: entry.serverId,
      Created: entry.createdAt,
      Received: entry.receivedAt,
      Author: 'Operator',
      'Asset code': '0042',
      'Bearing temperature (°C)': '-5.5',
      'Vibration (mm/s)': '0',
      'Leak rate (drops/min)': '',
      'Location longitude': '-0.12',
      Notes: 'Süd, "loud"\nagain',
      'Out of range': 'Bearing temperature (°C)',
    },
    { 'Asset code': '0042', 'Reason for skipping': 'Isolated', 'Out of range': '' },
  ]);
});

test('removed fields and unknown keys keep a column, and flags follow the limits of the day', async () => {
  record({ vibration: 9, extra: 'kept' });
  const definition = readDefinition(join(EXAMPLES, 'pump-round.yaml'));
  const fieldDefs = definition.fieldDefs.filter(({ key }) => key !== 'vibration');
  await desk.ok(
    `apps apply ${desk.write('v2.json', JSON.stringify({ ...definition, fieldDefs }))}`,
  );

  const heading = 'Vibration (mm/s, removed)';
  expect(await exported()).toMatchObject([
    { [heading]: '9', extra: 'kept', 'Out of range': heading },
  ]);
});

test('text never becomes a formula, and a workbook keeps numbers and times as such', async () => {
  record({ notes: '=1+1' }, new Date(2026, 6, 1, 6, 30).toISOString());
  expect(await exported()).toMatchObject([{ Notes: "'=1+1" }]);

  await desk.ok('entries export pump-round --out out.xlsx');
  const [headings = [], cells = []] = await readSheet(desk.path('out.xlsx'));
  const row = Object.fromEntries(headings.map((heading, index) => [heading, cells[index]]));
  expect(row).toMatchObject({
    Notes: '=1+1',
    'Asset code': '0042',
    'Discharge pressure (bar)': 7.4,
  });
  expect(Number(row.Created)).toBeCloseTo(Date.UTC(2026, 6, 1, 6, 30), -1);
});

test('the date filter takes whole local days', async () => {
  const times = ['09T23:59', '10T00:00', '11T23:59', '12T00:00'];
  for (const time of times) record({ notes: time }, new Date(`2026-03-${time}`).toISOString());
  const rows = await exported('pump-round --from 2026-03-10 --to 2026-03-11');
  expect(rows.map((row) => row.Notes)).toEqual(['10T00:00', '11T23:59']);
});

test('--media writes each file under the name in its row, and names one that is lost', async () => {
  const photos = ['first', 'second', 'lost'].map((bytes) => desk.upload(operator, bytes));
  record({ photos });
  rmSync(join(desk.site.mediaDir, photos[2]!.remoteKey));

  const [row] = await exported('pump-round --media files');
  const [first, second, lost] = row!['Photos and video']!.split(', ');
  expect(first).toMatch(/\.jpg$/);
  expect(readFileSync(desk.path(`files/${first}`), 'utf8')).toBe('first');
  expect(readFileSync(desk.path(`files/${second}`), 'utf8')).toBe('second');
  expect(await desk.ok('entries export pump-round --out out.csv --media files')).toContain(
    `Missing or damaged on the server: ${lost}`,
  );
});

test('--history gives each change, and each transition with its comment', async () => {
  const supervisor = await desk.addUser('Supervisor', ['crew', 'supervisors']);
  const values = { summary: 'Leak', asset, priority: 'Soon' };
  const { id } = desk.send(operator, 'work-request', values);
  const request = { opId: 'r', transition: 'return', version: 1, comment: 'Which seal?' };
  const { entry: base } = takeTransition(desk.site, supervisor, id, request);
  desk.send(operator, 'work-request', { ...values, summary: 'Gland leak' }, { base });
  desk.send(operator, 'work-request', values);

  const rows = await exported('work-request --history');
  expect(rows).toHaveLength(8);
  expect(rows.slice(2, 6)).toMatchObject([
    { Action: 'Created', State: 'Raised', Field: 'Priority', From: '', To: 'Soon' },
    { Action: 'Return', State: 'Returned', By: 'Supervisor', Field: '', Comment: 'Which seal?' },
    { Action: 'Edited', Version: '3', Field: 'Summary', From: 'Leak', To: 'Gland leak' },
    { Action: 'Created', Entry: '2', Field: 'Summary', From: '', To: 'Leak' },
  ]);
  expect(await exported('work-request')).toMatchObject([
    { State: 'Returned' },
    { State: 'Raised' },
  ]);
});

test.each([
  ['There are: pump-round', 'pumps --out out.csv'],
  ['must end in .csv or .xlsx', 'pump-round --out out.pdf'],
  ['year-month-day', 'pump-round --out out.csv --from 01/02/2026'],
  ['year-month-day', 'pump-round --out out.csv --to 2026-02-30'],
  ['must not be later', 'pump-round --out out.csv --from 2026-02-02 --to 2026-02-01'],
  ['no such file or directory', 'pump-round --out absent/out.csv'],
  ['not a directory', 'pump-round --out out.csv --media out.csv/files'],
])('a failure (%s) leaves an earlier export as it was', async (message, options) => {
  record();
  desk.write('out.csv', 'earlier');
  expect(await desk.refused(`entries export ${options}`)).toContain(message);
  expect(readFileSync(desk.path('out.csv'), 'utf8')).toBe('earlier');
  expect(readdirSync(desk.folder)).toEqual(['data', 'out.csv']);
});
