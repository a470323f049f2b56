import { exampleApplication } from '@/test/support/testSite';
import { expect, test } from './support/fixtures';
import { addOperator, expectActive, sharePhone, startShift } from './support/smallPlant';
import {
  addEntry,
  addProfile,
  enterLogin,
  expectHomeOf,
  openApplication,
  showTab,
  signIn,
  storedProfile,
  tapOnProfile,
} from './support/steps';

const ASSET_DOWNLOAD = /GET \/v1\/assets/;

test('a switch that cannot finish leaves the previous profile whole', async ({ site, phone }) => {
  const { day, night } = await sharePhone(site, phone);

  await test.step('cancelled', async () => {
    const download = site.network.hold(ASSET_DOWNLOAD);
    await tapOnProfile(phone, night, 'Switch');
    await download.reached;
    await phone.tap('Cancel');
    download.release();
    await expectActive(phone, day, 'P-101');
  });

  await test.step('cut off', async () => {
    site.network.cut(ASSET_DOWNLOAD);
    phone.expectFailedRequests(/net::ERR_.*\/v1\/assets/);
    await tapOnProfile(phone, night, 'Switch');
    await phone.sees('Server unreachable');
    await expectActive(phone, day, 'P-101');
  });

  await test.step('offline', async () => {
    await phone.goOffline();
    await tapOnProfile(phone, night, 'Switch');
    await phone.sees('Connect to switch profile');
    await phone.expectAccessible();
    await expectActive(phone, day, 'P-101');
  });
});

test('switching to a protected profile or an approver takes a sign-in', async ({ site, phone }) => {
  const operator = await addOperator(site);
  const supervisor = await site.addUser('Shift Supervisor', { groups: ['supervisors'] });
  site.grant(supervisor, site.applyApplication(exampleApplication('work-request')).id);
  await signIn(phone, supervisor);
  await addProfile(phone, operator);
  await showTab(phone, 'Profiles');
  await phone.role('switch', 'Protect my profile').click();
  await expect(phone.role('switch', 'Protect my profile')).toBeChecked();

  for (const user of [supervisor, operator]) {
    await tapOnProfile(phone, user, 'Switch');
    await phone.sees('This profile is protected');
    await expect(phone.field('Email')).toHaveValue(user.email);
    await enterLogin(phone, user);
    await expectHomeOf(phone, user);
  }
});

test('signing out warns of unsent work, and can send it first', async ({ site, phone }) => {
  const user = await startShift(site, phone);
  const sessions = () => site.data.sql('SELECT 1 FROM sessions').all();
  await phone.goOffline();
  await addEntry(phone, { Pressure: '7' });
  await phone.tap('Back');

  await tapOnProfile(phone, user, 'Sign out');

  const sheet = phone.role('dialog');
  await expect(sheet).toContainText('1 unsent entry would be lost');
  await sheet.getByRole('button', { name: 'Sync now' }).click();
  await expect(sheet).toContainText('Server unreachable');
  await phone.expectAccessible();
  await phone.goOnline();
  expect(sessions()).toHaveLength(1);
  await sheet.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(phone.button('Sign in')).toBeVisible();
  expect(site.entries(user)).toHaveLength(1);
  expect(await storedProfile(phone, user)).toBeUndefined();
  await expect.poll(sessions).toEqual([]);
});

test('a draft is removed at sign-out only when the user says so', async ({ site, phone }) => {
  const user = await startShift(site, phone);
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Unfinished' });
  await phone.tap('Save draft');
  await expect(phone.button('New entry')).toBeVisible();
  await phone.tap('Back');

  await tapOnProfile(phone, user, 'Sign out');
  await phone.sees('1 draft would be lost');
  await phone.tap('Cancel');
  await expect(phone.role('group', user.displayName)).toContainText('1 draft');

  await tapOnProfile(phone, user, 'Sign out');
  await phone.tap('Discard and sign out');
  await enterLogin(phone, user);
  await openApplication(phone, 'Gauge check');
  await phone.sees('No entries yet.');
});
