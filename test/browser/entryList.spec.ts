import { DAY, systemClock } from '@/models/time';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { addOperator, GAUGE_CHECK, startShift } from './support/smallPlant';
import { addEntry, openApplication, row, signIn, startingWith } from './support/steps';

function expectRows(phone: Phone, titles: string[]) {
  return expect(phone.button(/ You /)).toHaveText(titles.map(startingWith));
}

test('a list narrows by search and by status, and home counts what is unsent', async ({
  site,
  phone,
}) => {
  const user = await addOperator(site);
  await site.createEntry(user, GAUGE_CHECK.id, {
    summary: 'Seal weeping',
    pressure: 4,
    asset: site.asset('P-202'),
  });
  await signIn(phone, user);
  await openApplication(phone, GAUGE_CHECK.name);
  await expectRows(phone, ['Seal weeping']);
  await phone.goOffline();
  await addEntry(phone, { Summary: 'Gauge fogged', Pressure: '5' });
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Half done' });
  await phone.tap('Save draft');
  await expectRows(phone, ['Half done', 'Gauge fogged', 'Seal weeping']);
  await phone.expectAccessible();

  const byStatus = { Draft: 'Half done', 'Pending sync': 'Gauge fogged', Synced: 'Seal weeping' };
  for (const [status, title] of Object.entries(byStatus)) {
    await phone.role('radio', status).click();
    await expectRows(phone, [title]);
  }
  await phone.role('radio', 'Conflict').click();
  await phone.sees('No entries match');
  await phone.tap('Show all');
  await phone.role('searchbox').fill('p202');
  await expectRows(phone, ['Seal weeping']);

  await phone.tap('Back');
  await expect(row(phone, GAUGE_CHECK.name)).toContainText('2 unsynced');
  await phone.expectAccessible();
  await phone.tap('1 Pending sync');
  await expectRows(phone, ['Gauge fogged']);
});

test('a long list pages to its end, and then loads older entries on demand', async ({
  site,
  phone,
}) => {
  const user = await addOperator(site);
  site.data.clock = { ...systemClock, now: () => Date.now() - 100 * DAY };
  await site.createEntry(user, GAUGE_CHECK.id, { summary: 'Last season', pressure: 1 });
  site.data.clock = systemClock;
  for (let number = 1; number <= 90; number += 1) {
    await site.createEntry(user, GAUGE_CHECK.id, { summary: `Check ${number}`, pressure: number });
  }
  await signIn(phone, user);
  await openApplication(phone, GAUGE_CHECK.name);
  await phone.sees('90 entries');
  await expect(phone.text('Check 1')).toBeHidden();

  await expect(async () => {
    await row(phone, 'Check').last().scrollIntoViewIfNeeded();
    expect(await phone.text('Check 1').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await phone.tap('Load older entries');
  await phone.sees('Last season');
  await phone.sees('The server has nothing older.');
});

test("the browser's back button steps back through the screens, keeping what was typed", async ({
  site,
  phone,
}) => {
  await startShift(site, phone);
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Half done' });
  expect(phone.page.url()).toBe(`${site.url}/app/`);

  await phone.page.goBack();
  await expect(row(phone, 'Half done')).toContainText('Draft');
  await phone.page.goBack();
  await expect(phone.role('heading', 'Applications')).toBeVisible();
});
