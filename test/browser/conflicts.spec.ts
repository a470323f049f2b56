import { mediaIn } from '@/models/media';
import type { Values } from '@/models/values';
import type { TestSite } from '@/test/support/testSite';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { attachPhoto } from './support/photos';
import { addOperator, GAUGE_CHECK } from './support/smallPlant';
import { editEntry, openApplication, row, save, showTab, signIn } from './support/steps';

const TITLE = 'Main gauge';

async function addSharedEntry(site: TestSite) {
  const [day, night] = [await addOperator(site), await addOperator(site, 'Night Operator')];
  await site.createEntry(day, GAUGE_CHECK.id, { summary: TITLE, pressure: 7 });
  const onServer = () => site.entries(day)[0]!;
  const editAsNight = (changes: Values) => site.editEntry(night, onServer(), changes);
  return { day, night, onServer, editAsNight };
}

async function takeEntryOffline(phone: Phone, user: Parameters<typeof signIn>[1]) {
  await signIn(phone, user);
  await openApplication(phone, 'Gauge check');
  await expect(row(phone, TITLE)).toBeVisible();
  await phone.goOffline();
}

/** Ends on the Sync tab, with the conflict showing. */
async function causeConflict(
  site: TestSite,
  phone: Phone,
  mine: Record<string, string>,
  theirs: Values,
) {
  const shared = await addSharedEntry(site);
  await takeEntryOffline(phone, shared.day);
  await editEntry(phone, TITLE, mine);
  await shared.editAsNight(theirs);
  await phone.tap('Back');
  await showTab(phone, 'Sync');
  await phone.goOnline();
  await phone.sees(/^Night Operator changed this /);
  await phone.sees('Online');
  return shared;
}

test('two offline edits of different fields are combined in two taps', async ({
  site,
  newPhone,
}) => {
  test.slow();
  const { day, night, onServer } = await addSharedEntry(site);
  const [first, second] = [await newPhone(), await newPhone()];
  const edits = [
    [first, night, { Pressure: '9' }],
    [second, day, { Notes: 'Glass cracked' }],
  ] as const;
  for (const [phone, user, typed] of edits) {
    await takeEntryOffline(phone, user);
    await row(phone, TITLE).click();
    await phone.fill(typed);
    await attachPhoto(phone);
    await save(phone);
  }
  await first.goOnline();
  await expect.poll(() => onServer().version).toBe(2);
  await second.goOnline();
  await row(second, TITLE).filter({ hasText: 'Conflict' }).click();
  await expect(second.button(/^Photo 1/)).toHaveCount(2);

  await second.tap('Combine');
  await second.expectAccessible();
  await second.tap('Save combined');

  await expect(row(second, TITLE)).toContainText('Synced');
  expect(onServer().values).toMatchObject({ pressure: 9, notes: 'Glass cracked' });
  expect(mediaIn(onServer().values)).toHaveLength(2);
});

test('Combine asks only about a field that both changed', async ({ site, phone }) => {
  const mine = { Pressure: '11', Notes: 'Glass cracked' };
  const { onServer } = await causeConflict(site, phone, mine, { pressure: 22 });
  await phone.tap('Show 1 matching field');
  await expect(phone.role('group', /^Mine: /)).toHaveText(['11', 'Glass cracked', TITLE]);

  await phone.tap('Combine');
  await expect(phone.role('radio', 'Mine: Glass cracked')).toBeChecked();
  await phone.tap('Save combined');
  await expect(phone.text('Pick one')).toHaveCount(1);
  await phone.role('radio', 'Server: 22').click();
  await phone.tap('Save combined');

  await phone.sees('Nothing waiting');
  expect(onServer().values).toEqual({ summary: TITLE, pressure: 22, notes: 'Glass cracked' });
});

test('a combination that is not valid names the field, and can be corrected', async ({
  site,
  phone,
}) => {
  const { onServer } = await causeConflict(site, phone, { Notes: 'Cracked' }, { pressure: 22 });
  const permit = { key: 'permit', label: 'Permit', type: 'text', required: true } as const;
  site.applyApplication({
    ...GAUGE_CHECK,
    name: 'Gauge test',
    fieldDefs: [...GAUGE_CHECK.fieldDefs, permit],
  });
  await showTab(phone, 'Applications');
  await phone.tap('Sync now');
  await expect(row(phone, 'Gauge test')).toBeVisible();
  await showTab(phone, 'Sync');

  await phone.tap('Combine');
  await phone.tap('Save combined');

  await expect(phone.role('dialog')).toContainText(/Permit.*Required/);
  await phone.tap('Correct my side');
  await phone.fill({ Permit: 'PTW-7' });
  await phone.tap('Save');
  await phone.sees('PTW-7');
  await phone.tap('Combine');
  await phone.tap('Save combined');
  await phone.sees('Nothing waiting');
  expect(onServer().values).toMatchObject({ pressure: 22, notes: 'Cracked', permit: 'PTW-7' });
});

test('Take server asks before it drops a draft', async ({ site, phone }) => {
  await causeConflict(site, phone, { Pressure: '11' }, { pressure: 22 });
  await row(phone, TITLE).click();
  await phone.fill({ Notes: 'Half a thought' });
  await phone.tap('Save draft');
  await phone.sees('You also have a draft of this entry');

  await phone.tap('Take server');
  await phone.tap('Take server and drop draft');

  await phone.sees('Nothing waiting');
  await showTab(phone, 'Applications');
  await openApplication(phone, 'Gauge check');
  await expect(row(phone, TITLE)).toContainText('Synced');
});

test.describe('A silent overwrite', () => {
  test('Keep mine asks again about an edit that the phone had not seen', async ({
    site,
    phone,
  }) => {
    const shared = await causeConflict(site, phone, { Pressure: '11' }, { pressure: 22 });
    await shared.editAsNight({ pressure: 33 });

    await phone.button('Keep mine').dblclick();

    await phone.sees('It changed again before your choice arrived');
    await expect(phone.role('group', 'Server: 33')).toBeVisible();
    expect(shared.onServer().values.pressure).toBe(33);

    await phone.reopen();
    await openApplication(phone, 'Gauge check');
    await row(phone, TITLE).click();
    await phone.sees('It changed again before your choice arrived');
    await phone.tap('Keep mine');
    await expect(row(phone, TITLE)).toContainText('Synced');
    expect(shared.onServer().values.pressure).toBe(11);
  });

  test('an edit downloaded while the conflict shows must be looked at first', async ({
    site,
    phone,
  }) => {
    const shared = await causeConflict(site, phone, { Pressure: '11' }, { pressure: 22 });
    await shared.editAsNight({ pressure: 33 });

    await phone.tap('Sync now');

    await phone.sees('Night Operator changed this entry meanwhile');
    await expect(phone.role('group', 'Server: 22')).toBeVisible();
    for (const choice of ['Keep mine', 'Take server', 'Combine']) {
      await expect(phone.button(choice)).toBeDisabled();
    }
    await phone.expectAccessible();
    await phone.tap('Show latest');
    await expect(phone.role('group', 'Server: 33')).toBeVisible();
    await expect(phone.button('Keep mine')).toBeEnabled();
  });
});
