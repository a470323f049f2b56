import { exampleApplication, type TestSite } from '@/test/support/testSite';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { addOperator, GAUGE_CHECK } from './support/smallPlant';
import { row, signIn } from './support/steps';

/** The user may create gauge checks and work requests, view audits, and not see surveys. */
async function openPump(site: TestSite, phone: Phone) {
  const [user, colleague] = [await addOperator(site), await addOperator(site, 'Night Operator')];
  await site.addAssets([
    { code: 'B-1', name: 'Boiler', area: 'North' },
    { code: 'P-101', name: 'Feed pump', area: 'North', parent: 'B-1' },
    { code: 'M-7', name: 'Motor', area: 'North', parent: 'P-101' },
  ]);
  const applications = [
    [GAUGE_CHECK, 'view,create'],
    [exampleApplication('work-request'), 'view,create'],
    [{ ...GAUGE_CHECK, id: 'audit', name: 'Audit' }, 'view'],
    [{ ...GAUGE_CHECK, id: 'survey', name: 'Survey' }, 'none'],
  ] as const;
  const values = { asset: site.asset('P-101'), pressure: 7, priority: 'Soon' };
  for (const [definition, rights] of applications) {
    const { id } = site.applyApplication(definition);
    site.grant(user, id, rights);
    site.grant(colleague, id);
    await site.createEntry(colleague, id, { ...values, summary: `In ${id}` });
  }
  await site.createEntry(colleague, 'audit', { ...values, asset: site.asset('P-202') });

  await signIn(phone, user);
  await phone.tap('Find an asset');
  await phone.role('searchbox', 'Search code, name or area').fill('p101');
  await row(phone, 'P-101').click();
  await expect(phone.button(/Night Operator/)).toHaveText([
    /In audit/,
    /In work-request/,
    /In gauge-check/,
  ]);
}

test('an asset shows its place, and the entries that this user may view', async ({
  site,
  phone,
}) => {
  await openPump(site, phone);
  const relatives = (kind: string) => phone.role('group', kind).getByRole('button');
  await phone.expectAccessible();

  await relatives('Contains').click();

  await expect(phone.role('heading', 'M-7')).toBeVisible();
  await expect(relatives('Part of')).toHaveText([/B-1/, /P-101/]);
  await phone.sees('No recent entries');
  await relatives('Part of').first().click();
  await expect(phone.role('heading', 'B-1')).toBeVisible();
});

test('New entry fills the asset in, and holds back a workflow form offline', async ({
  site,
  phone,
}) => {
  await openPump(site, phone);
  const offered = phone.role('dialog').getByRole('button');

  await phone.tap('New entry');

  await expect(offered).toHaveText([/Gauge check/, /Work request/, 'Cancel']);
  await phone.goOffline();
  await phone.sees('Workflow forms need a connection');
  await expect(offered).toHaveText([/Gauge check/, 'Cancel']);
  await phone.expectAccessible();
  await phone.tap('Gauge check');
  await phone.fill({ Summary: 'From the tag', Pressure: '8' });
  await phone.tap('Save');
  await expect(phone.role('heading', 'P-101')).toBeVisible();
  await expect(row(phone, 'From the tag')).toContainText('Pending sync');
});
