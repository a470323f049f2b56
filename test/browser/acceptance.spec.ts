import { MINUTE } from '@/models/time';
import { exampleApplication } from '@/test/support/testSite';
import { expect, test } from './support/fixtures';
import { attachPhoto, photoOnServer } from './support/photos';
import { addOperator, expectActive, GAUGE_CHECK } from './support/smallPlant';
import {
  addProfile,
  connect,
  editEntry,
  expectApplications,
  expectHomeOf,
  openApplication,
  pickAsset,
  row,
  save,
  showTab,
  signIn,
  storedProfile,
  tapOnProfile,
} from './support/steps';

test('Unreachable server', async ({ site, phone }) => {
  await phone.waitUntilInstalled();
  site.network.cut();
  phone.expectFailedRequests(/net::ERR_/);

  await connect(phone);

  await phone.sees('Server unreachable');
  await expect(phone.field('Server address')).toHaveValue(site.url);
  await expect(phone.field('Email')).toBeHidden();
  await phone.expectAccessible();
});

test('Expired licence', async ({ site, phone }) => {
  await site.expireLicence();

  await connect(phone);

  await phone.sees('Licence missing or expired');
  await expect(phone.field('Server address')).toBeVisible();
  await expect(phone.field('Email')).toBeHidden();
});

test('Visible applications', async ({ site, phone }) => {
  const user = await site.addUser('Day Operator');
  for (const id of ['pump-round', 'shift-log', 'safety-inspection', 'training-record']) {
    site.applyApplication(exampleApplication(id));
    if (id !== 'safety-inspection') site.grant(user, id, 'view');
  }

  await signIn(phone, user);

  await expectApplications(phone, ['Pump round', 'Shift log']);
  await phone.expectAccessible();
});

test('No create permission', async ({ site, phone }) => {
  const author = await addOperator(site);
  await site.createEntry(author, GAUGE_CHECK.id, { summary: 'Morning check', pressure: 7 });
  const reader = await site.addUser('Safety Inspector');
  site.grant(reader, GAUGE_CHECK.id, 'view');
  await signIn(phone, reader);

  await openApplication(phone, 'Gauge check');

  await expect(row(phone, 'Morning check')).toContainText('Day Operator');
  await expect(phone.button('New entry')).toBeHidden();
  await row(phone, 'Morning check').click();
  await expect(phone.field('Pressure')).toHaveValue('7');
  await expect(phone.field('Pressure')).not.toBeEditable();
  await expect(phone.field('Summary')).not.toBeEditable();
  await expect(phone.button(/^(Save|Photo|Video)/)).toHaveCount(0);
  await phone.expectAccessible();
});

test('Offline entry syncs later', async ({ site, phone }) => {
  const user = await addOperator(site);
  await signIn(phone, user);
  await openApplication(phone, 'Gauge check');
  await phone.sees('No entries yet.');

  await phone.goOffline();
  await phone.sees('Offline');
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Morning check', Pressure: '7.4' });
  await pickAsset(phone, 'P-101');
  await save(phone);
  await expect(row(phone, 'Morning check')).toContainText('Pending sync');
  expect(site.entries(user)).toEqual([]);
  await phone.goOnline();

  await expect(row(phone, 'Morning check')).toContainText('Synced', { timeout: MINUTE });
  const values = { summary: 'Morning check', pressure: 7.4, asset: site.asset('P-101') };
  expect(site.entries(user)).toMatchObject([{ serverId: expect.stringMatching(/./), values }]);
  await phone.expectAccessible();
  // History is offered only once the phone holds the server's copy, which carries the server id.
  await row(phone, 'Morning check').click();
  await expect(phone.button('History')).toBeVisible();
});

test('Workflow creation blocked offline', async ({ site, phone }) => {
  const user = await site.addUser('Day Operator');
  site.grant(user, site.applyApplication(exampleApplication('work-request')).id);
  await signIn(phone, user);
  await phone.goOffline();

  await openApplication(phone, 'Work request');

  await expect(phone.button('New entry')).toBeDisabled();
  await phone.sees('Workflow forms need a connection');
  await phone.goOnline();
  await expect(phone.button('New entry')).toBeEnabled();
  await expect(phone.text('Workflow forms need a connection')).toBeHidden();
});

test('Validation', async ({ site, phone }) => {
  await signIn(phone, await addOperator(site));
  await openApplication(phone, 'Gauge check');
  await phone.tap('New entry');

  await phone.fill({ Pressure: '150' });
  await phone.tap('Save');

  await expect(phone.role('alert').filter({ hasText: '100' })).toBeVisible();
  await expect(phone.field('Pressure')).toHaveValue('150');
  await phone.expectAccessible();
  await phone.tap('Back');
  await expect(row(phone, 'Gauge check')).toContainText('Draft');
  await phone.tap('Back');
  await showTab(phone, 'Sync');
  await phone.sees('Nothing waiting');
  expect(site.network.seen).not.toContain('POST /v1/entries');
});

test('Photo attachment', async ({ site, newPhone }) => {
  const user = await addOperator(site);
  const phone = await newPhone({ permissions: ['camera'] });
  await signIn(phone, user);
  await openApplication(phone, 'Gauge check');
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Cracked glass', Pressure: '7' });

  await attachPhoto(phone);
  await expect(phone.button('Photo 1, Pending')).toBeVisible();
  await save(phone);

  await expect(row(phone, 'Cracked glass')).toContainText('Synced');
  await row(phone, 'Cracked glass').click();
  await expect(phone.button('Photo 1, Uploaded')).toBeVisible();
  const stored = await photoOnServer(site, phone, site.entries(user)[0]!);
  expect(stored).toMatchObject({ width: 1920, height: 1440 });
});

test('Location denied', async ({ site, phone }) => {
  const user = await addOperator(site);
  // Granting an empty list denies every permission.
  await phone.context.grantPermissions([]);
  await signIn(phone, user);
  await openApplication(phone, 'Gauge check');
  await phone.tap('New entry');

  await phone.tap(/^Location/);

  await phone.sees('Location not permitted');
  await phone.fill({ Summary: 'Morning check', Pressure: '7' });
  await save(phone);
  await expect(row(phone, 'Morning check')).toContainText('Synced');
  expect(site.entries(user)[0]?.values).toEqual({ summary: 'Morning check', pressure: 7 });
});

test('Profile switch', async ({ site, phone }) => {
  const day = await addOperator(site, 'Day Operator', { areas: ['North'] });
  const night = await site.addUser('Night Operator', { areas: ['South'] });
  site.grant(night, site.applyApplication(exampleApplication('shift-log')).id);
  await signIn(phone, night);
  await addProfile(phone, day);
  const downloadedAt = async () =>
    Date.parse((await storedProfile(phone, night))!.assetDbDownloadedAt!);
  const firstDownload = await downloadedAt();
  const download = site.network.hold(/GET \/v1\/assets/);

  await tapOnProfile(phone, night, 'Switch');

  await download.reached;
  await expect(phone.role('progressbar')).toBeVisible();
  await phone.sees(/^\d+%$/);
  await phone.expectAccessible();
  download.release();
  await expectHomeOf(phone, night);
  expect(await downloadedAt()).toBeGreaterThan(firstDownload);
  await expectApplications(phone, ['Shift log']);
  await expectActive(phone, night, 'P-202');
});

test('Conflict', async ({ site, phone }) => {
  const [day, night] = [await addOperator(site), await addOperator(site, 'Night Operator')];
  const entry = await site.createEntry(day, GAUGE_CHECK.id, { summary: 'Main gauge', pressure: 7 });
  await signIn(phone, day);
  await openApplication(phone, 'Gauge check');
  await expect(row(phone, 'Main gauge')).toBeVisible();
  await phone.goOffline();
  await editEntry(phone, 'Main gauge', { Pressure: '11' });
  await site.editEntry(night, entry, { pressure: 22 });

  await phone.goOnline();

  await expect(row(phone, 'Main gauge')).toContainText('Conflict');
  await phone.tap('Back');
  await showTab(phone, 'Sync');
  await phone.sees('11');
  await phone.sees('22');
  await phone.expectAccessible();
  await phone.tap('Take server');
  await showTab(phone, 'Applications');
  await openApplication(phone, 'Gauge check');
  await expect(row(phone, 'Main gauge')).toContainText('Synced');
  await row(phone, 'Main gauge').click();
  await expect(phone.field('Pressure')).toHaveValue('22');
  expect(site.entries(day)).toMatchObject([{ version: 2, values: { pressure: 22 } }]);
});
