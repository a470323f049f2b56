import { expect, test } from './support/fixtures';
import { addOperator, GAUGE_CHECK, startShift } from './support/smallPlant';
import {
  addEntry,
  connect,
  editEntry,
  enterLogin,
  expectHomeOf,
  row,
  save,
  syncFromList,
} from './support/steps';

test('a plain HTTP address and a wrong password are refused', async ({ site, phone }) => {
  const user = await addOperator(site);
  phone.expectFailedRequests(/status of 401/);

  await connect(phone, site.url.replace('https', 'http'));
  await expect(phone.role('alert')).toContainText(/https/i);

  await connect(phone);
  await enterLogin(phone, { ...user, password: 'not the password' });
  await phone.sees('Wrong email or password');

  await enterLogin(phone, user);
  await expectHomeOf(phone, user);
});

test('an expired licence makes the app read-only until it is renewed', async ({ site, phone }) => {
  const user = await startShift(site, phone);
  await phone.goOffline();
  await addEntry(phone, { Summary: 'Morning check', Pressure: '7' });

  await site.expireLicence();
  await phone.goOnline();

  await phone.sees('Licence missing or expired');
  await expect(phone.button('New entry')).toBeDisabled();
  await expect(row(phone, 'Morning check')).toContainText('Pending sync');
  await phone.expectAccessible();
  await row(phone, 'Morning check').click();
  await expect(phone.field('Pressure')).not.toBeEditable();
  await phone.tap('Back');
  expect(site.entries(user)).toEqual([]);

  await site.renewLicence();
  await syncFromList(phone, 'Gauge check');

  await expect(row(phone, 'Morning check')).toContainText('Synced');
  await expect(phone.text('Licence missing or expired')).toBeHidden();
  await expect(phone.button('New entry')).toBeEnabled();
  expect(site.entries(user)).toHaveLength(1);
});

test('an ended session keeps the queue and the open form', async ({ site, phone }) => {
  const user = await startShift(site, phone);
  await phone.goOffline();
  await addEntry(phone, { Summary: 'Queued', Pressure: '7' });
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Half typed' });

  site.endSessions(user);
  phone.expectFailedRequests(/status of 401/);
  await phone.goOnline();

  await expect(phone.field('Email')).toHaveValue(user.email);
  await expect(phone.field('Summary')).toBeHidden();
  await enterLogin(phone, user);
  await expect(phone.field('Summary')).toHaveValue('Half typed');
  await phone.fill({ Pressure: '8' });
  await save(phone);
  await expect(row(phone, 'Half typed')).toContainText('Synced');
  expect(site.entries(user)).toMatchObject([
    { createdBy: { id: user.id }, values: { summary: 'Queued' } },
    { createdBy: { id: user.id }, values: { summary: 'Half typed', pressure: 8 } },
  ]);
});

test('a withdrawn right shows on its entry, and Retry works once it is back', async ({
  site,
  phone,
}) => {
  const user = await startShift(site, phone);
  await addEntry(phone, { Summary: 'Main gauge', Pressure: '7' });
  await expect(row(phone, 'Main gauge')).toContainText('Synced');
  await phone.goOffline();
  await editEntry(phone, 'Main gauge', { Pressure: '8' });
  await addEntry(phone, { Summary: 'Spare gauge', Pressure: '5' });

  site.grant(user, GAUGE_CHECK.id, 'view,create');
  await phone.goOnline();

  await expect(row(phone, 'Main gauge')).toContainText(/Error.*edit/);
  await expect(row(phone, 'Spare gauge')).toContainText('Synced');
  await row(phone, 'Main gauge').click();
  await expect(phone.field('Pressure')).toHaveValue('8');
  await phone.expectAccessible();

  site.grant(user, GAUGE_CHECK.id);
  await phone.tap('Retry');

  await phone.sees('Synced');
  expect(site.entries(user).at(-1)?.values).toEqual({ summary: 'Main gauge', pressure: 8 });
});
