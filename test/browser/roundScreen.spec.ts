import { SKIP_REASON_FIELD } from '@/models/form';
import { HOUR, toInstant } from '@/models/time';
import type { TestSite } from '@/test/support/testSite';
import { cameraShowing } from './support/fakeCamera';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { connect, enterLogin, openApplication, row, signIn } from './support/steps';

/** A colleague has read the first stop and skipped the second, two hours into a period of eight. */
async function addReadings(site: TestSite, rights?: string) {
  const codes = ['P-1', 'P-2', 'P-3', 'P-4'];
  await site.addAssets([...codes, 'P-9'].map((code) => ({ code, name: 'Pump', area: 'North' })));
  const startsAt = toInstant(Date.now() - 2 * HOUR).slice(11, 16);
  const { id } = site.applyApplication({
    id: 'readings',
    name: 'Readings',
    fieldDefs: [
      { key: 'asset', label: 'Asset', type: 'asset', required: true },
      { key: 'pressure', label: 'Pressure', type: 'number', warnMax: 9 },
    ],
    rounds: [
      {
        name: 'North pumps',
        assets: [...codes, 'GONE-1'],
        everyHours: 8,
        startsAt,
        timeZone: 'UTC',
      },
    ],
  });
  const [user, colleague] = [
    await site.addUser('Day Operator'),
    await site.addUser('Night Operator'),
  ];
  site.grant(user, id, rights);
  site.grant(colleague, id);
  await site.createEntry(colleague, id, { asset: site.asset('P-1'), pressure: 12 });
  await site.createEntry(colleague, id, {
    asset: site.asset('P-2'),
    [SKIP_REASON_FIELD.key]: 'Isolated',
  });
  return user;
}

async function openRound(site: TestSite, phone: Phone, rights?: string) {
  await signIn(phone, await addReadings(site, rights));
  await openApplication(phone, 'Readings');
  await row(phone, 'North pumps').filter({ hasText: '2 of 4' }).click();
  await expect(phone.role('heading', 'North pumps')).toBeVisible();
}

test('during a first download, nothing is said to be empty or undone', async ({ site, phone }) => {
  // Signing in asks for one entry, and the download proper for more.
  const download = site.network.hold(/v1.changes.*limit=\d\d/);
  await connect(phone);
  await enterLogin(phone, await addReadings(site));
  await openApplication(phone, 'Readings');
  await phone.sees('Entries are still arriving');
  await phone.role('searchbox').fill('nothing like this');
  await expect(phone.button(/P-1/)).toBeHidden();
  await expect(phone.text(/^(\d+|No) entr/)).toBeHidden();

  await phone.role('searchbox').clear();
  await row(phone, 'North pumps').filter({ hasText: '? of 4' }).click();
  await phone.sees('Some stops may be done already.');
  await phone.expectAccessible();

  download.release();
  await phone.sees('2 of 4');
  await expect(phone.text('Entries are still arriving')).toBeHidden();
});

test('a round shows who did each stop, and offers a reader no way to add to it', async ({
  site,
  phone,
}) => {
  await openRound(site, phone, 'view');

  await expect(phone.button(/P-\d/)).toHaveText([
    /P-1.*Done by Night Operator.*1 out of range/,
    /P-2.*Skipped by Night Operator.*Isolated/,
  ]);
  await phone.sees('P-3');
  await phone.sees(/outside your areas: GONE-1/);
  await expect(phone.button(/Continue round|Scan a tag/)).toHaveCount(0);
  await phone.expectAccessible();
});

test('Continue reopens the draft left at a stop', async ({ site, phone }) => {
  await openRound(site, phone);
  await phone.tap('Continue round');
  await phone.fill({ Pressure: '7.5' });
  await phone.tap('Back');
  await expect(phone.button(/^3 P-3/)).toContainText('Draft');

  await phone.tap('Continue round');

  await expect(phone.field('Pressure')).toHaveValue('7.5');
});

test('a round starts afresh when its period ends on screen', async ({ site, phone }) => {
  await phone.context.clock.install();
  await phone.page.reload();
  await openRound(site, phone);
  await expect(phone.button('Continue round')).toBeVisible();

  await phone.context.clock.fastForward(7 * HOUR);

  await phone.sees('0 of 4');
  await expect(phone.button('Start round')).toBeVisible();
});

for (const [title, code, outcome] of [
  ['a scan jumps to its stop', 'P-4', /stop\s4\sof\s4/],
  ['a scanned tag that is not on the round says so', 'P-9', /not on this round/],
] as const) {
  test(title, async ({ site, newPhone }) => {
    const phone = await newPhone(await cameraShowing(code));
    await openRound(site, phone);

    await phone.tap('Scan a tag');

    await phone.sees(outcome);
  });
}
