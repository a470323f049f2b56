import type { IncomingMessage } from 'node:http';
import { expect, test } from './support/fixtures';
import { attachPhoto, photoOnServer } from './support/photos';
import { expectActive, sharePhone, startShift } from './support/smallPlant';
import { addEntry, expectHomeOf, openApplication, row, save, tapOnProfile } from './support/steps';

test('the app reopens with no connection, and its pending entry syncs later', async ({
  site,
  phone,
}) => {
  const user = await startShift(site, phone);
  await phone.goOffline();
  await addEntry(phone, { Summary: 'Before closing', Pressure: '7' });

  await phone.reopen();

  await phone.sees('Offline');
  await expect(row(phone, 'Gauge check')).toContainText('1 unsynced');
  await openApplication(phone, 'Gauge check');
  await expect(row(phone, 'Before closing')).toContainText('Pending sync');
  await addEntry(phone, { Summary: 'After opening', Pressure: '8' });
  await phone.goOnline();
  await expect(row(phone, 'After opening')).toContainText('Synced');
  expect(site.entries(user).map(({ values }) => values.pressure)).toEqual([7, 8]);
});

test('a browser killed just after Save keeps the profile and the entry', async ({
  site,
  phone,
}) => {
  await startShift(site, phone);
  await phone.goOffline();
  await addEntry(phone, { Summary: 'Last reading', Pressure: '7' });

  await phone.kill();
  await phone.open();

  await openApplication(phone, 'Gauge check');
  await expect(row(phone, 'Last reading')).toContainText('Pending sync');
});

test('closing while typing leaves a draft with every value', async ({ site, phone }) => {
  await startShift(site, phone);
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Half typed', Pressure: '7.4' });
  await phone.field('Notes').pressSequentially('The needle st');
  // The promise under test: typing is stored within a second.
  await phone.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await expect(phone.button('Discard draft')).toBeVisible();

  await phone.reopen();

  await openApplication(phone, 'Gauge check');
  await expect(row(phone, 'Half typed')).toContainText('Draft');
  await row(phone, 'Half typed').click();
  await expect(phone.field('Pressure')).toHaveValue('7.4');
  await expect(phone.field('Notes')).toHaveValue('The needle st');
});

test('closing during an upload resumes it mid-file', async ({ site, phone }) => {
  const user = await startShift(site, phone);
  const offsets: number[] = [];
  const laterPiece = site.network.hold(({ method, headers }: IncomingMessage) => {
    if (method !== 'PATCH') return false;
    offsets.push(Number(headers['upload-offset']));
    return offsets.length === 2;
  });
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Cracked glass', Pressure: '7' });
  await attachPhoto(phone);
  await save(phone);
  await laterPiece.reached;

  await phone.reopen();

  await openApplication(phone, 'Gauge check');
  await expect(row(phone, 'Cracked glass')).toContainText('Synced');
  const [, interrupted, resumed] = offsets;
  expect(interrupted).toBeGreaterThan(0);
  expect(resumed).toBe(interrupted);
  const [entry, ...duplicates] = site.entries(user);
  const { width, sizeBytes } = await photoOnServer(site, phone, entry!);
  expect(width).toBe(1920);
  expect(entry?.values).toMatchObject({ photos: [{ sizeBytes }] });
  expect(duplicates).toEqual([]);
});

test('closing during a switch leaves the previous profile active', async ({ site, phone }) => {
  const { day, night } = await sharePhone(site, phone);
  const download = site.network.hold(/GET \/v1\/assets/);
  await tapOnProfile(phone, night, 'Switch');
  await download.reached;

  await phone.reopen();

  await expectActive(phone, day, 'P-101');
  download.release();
  await tapOnProfile(phone, night, 'Switch');
  await expectHomeOf(phone, night);
  await expectActive(phone, night, 'P-202');
});

test('a second tab explains itself, and takes over when the first closes', async ({
  site,
  phone,
}) => {
  await startShift(site, phone);
  await phone.goOffline();
  await addEntry(phone, { Summary: 'First tab', Pressure: '7' });
  const firstTab = phone.page;

  phone.page = await phone.openTab();

  await phone.sees('Gaugebook is open in another tab');
  await phone.expectAccessible();
  await firstTab.close();
  await openApplication(phone, 'Gauge check');
  await expect(row(phone, 'First tab')).toContainText('Pending sync');
});
