import { SKIP_REASON_FIELD } from '@/models/form';
import { DAY, HOUR, toInstant } from '@/models/time';
import type { AssetValue } from '@/models/values';
import { createOf, type TestUser, write } from '@/test/support/siteControls';
import { exampleApplication, type TestSite } from '@/test/support/testSite';
import { cameraShowing } from './support/fakeCamera';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openApplication, pickAsset, row, signIn } from './support/steps';

const ROUND = 'Morning round';
const CODES = ['P-101', 'P-102', 'P-103', 'P-104', 'P-105', 'P-106'];
const READINGS = ['Bearing temperature', 'Discharge pressure', 'Vibration'];

/** Six pumps with three days of readings, and a round whose period began six hours ago. */
async function setUpPlant(site: TestSite) {
  await site.addAssets([
    ...[...CODES, 'P-900'].map((code) => ({ code, name: 'Feed pump', area: 'Boiler house' })),
    { code: 'P-000', name: 'Old pump', area: 'Boiler house', active: false },
  ]);
  const startsAt = toInstant(Date.now() - 6 * HOUR).slice(11, 16);
  const application = site.applyApplication({
    ...exampleApplication('pump-round'),
    rounds: [{ name: ROUND, assets: CODES, everyHours: 24, startsAt, timeZone: 'UTC' }],
  });
  const day = await site.addUser('Day Operator');
  const night = await site.addUser('Night Operator');
  for (const user of [day, night]) site.grant(user, application.id);

  const session = site.sessionOf(night);
  for (const code of CODES) {
    for (const daysAgo of [3, 2, 1]) {
      const values = {
        asset: site.asset(code),
        bearingTemperature: 70 + daysAgo,
        dischargePressure: 7.3,
        vibration: 2.1,
        seal: 'Dry',
      };
      const at = toInstant(Date.now() - daysAgo * DAY);
      await write(session, { ...createOf(application, values), createdAt: at, updatedAt: at });
    }
  }
  return { day, night };
}

function todaysStops(site: TestSite, user: TestUser) {
  return Object.fromEntries(
    site
      .entries(user)
      .filter(
        ({ createdAt, createdBy }) =>
          createdBy.id === user.id && Date.now() - Date.parse(createdAt) < HOUR,
      )
      .map(({ values: { asset, ...others } }) => [(asset as AssetValue).code, others]),
  );
}

async function openRound(phone: Phone, user: TestUser) {
  await signIn(phone, user);
  await openApplication(phone, 'Pump round');
  await expect(row(phone, 'P-106').first()).toBeVisible();
  await row(phone, ROUND).click();
}

function expectStop(phone: Phone, position: number) {
  return phone.sees(`Pump round · stop ${position} of 6`);
}

/** On the keypad alone: each value ends with its Next key. */
async function keyIn(phone: Phone, ...values: string[]) {
  for (const [index, value] of values.entries()) {
    await expect(phone.field(READINGS[index]!)).toBeFocused();
    await phone.page.keyboard.type(`${value}\n`);
  }
}

test('a round is walked offline with a scan, a warning, a slip and a skip, and a colleague finishes it', async ({
  site,
  newPhone,
}) => {
  const { day, night } = await setUpPlant(site);
  const phone = await newPhone(await cameraShowing('P-104'));
  await openRound(phone, day);
  await phone.goOffline();
  await phone.tap('Start round');
  let taps = 0;
  await phone.page.exposeFunction('countTap', () => (taps += 1));
  await phone.page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await test.step('a plain stop takes its three values and one tap', async () => {
    await expectStop(phone, 1);
    await phone.sees('Last: 71 °C, 1 day ago');
    await keyIn(phone, '86.5', '7.2', '2.0');
    await phone.sees('Above the normal range of 40 to 80 °C');
    await expect(phone.role('img', 'Trend: 73; 72; 71; 86.5')).toBeVisible();
    await phone.expectAccessible();
    await phone.tap('Save and next');
    await expectStop(phone, 2);
    expect(taps).toBe(1);
  });

  await test.step('a slipped decimal point is queried, and changed only if asked', async () => {
    await keyIn(phone, '72', '74', '21');
    await phone.tap('Save and next');
    await phone.sees('Did you mean 7.4?');
    await phone.tap('Use 7.4 bar');
    await phone.sees('Did you mean 2.1?');
    await phone.tap('Keep 21 mm/s');
    await expectStop(phone, 3);
  });

  await test.step('a scanned stop takes two taps', async () => {
    taps = 0;
    await phone.tap('Scan Asset');
    await expectStop(phone, 4);
    await keyIn(phone, '70', '7.1', '2.2');
    await phone.tap('Save and next');
    await expectStop(phone, 5);
    expect(taps).toBe(2);
  });

  await test.step('a skip needs a reason', async () => {
    await phone.tap('Skip');
    await phone.tap('Skip stop');
    await phone.sees('Give a reason');
    await phone.role('radio', 'Under repair').click();
    await phone.expectAccessible();
    await phone.tap('Skip stop');
    await expectStop(phone, 6);
    await phone.tap('Back');
    await phone.sees('4 of 6');
  });

  expect(todaysStops(site, day)).toEqual({});
  await phone.goOnline();
  await expect
    .poll(() => todaysStops(site, day))
    .toEqual({
      'P-101': { bearingTemperature: 86.5, dischargePressure: 7.2, vibration: 2, seal: 'Dry' },
      'P-102': { bearingTemperature: 72, dischargePressure: 7.4, vibration: 21, seal: 'Dry' },
      'P-104': { bearingTemperature: 70, dischargePressure: 7.1, vibration: 2.2, seal: 'Dry' },
      'P-105': { [SKIP_REASON_FIELD.key]: 'Under repair' },
    });

  await test.step('the next shift is led to the two stops that are left', async () => {
    const second = await newPhone();
    await openRound(second, night);
    await second.sees('4 of 6');
    await second.tap('Continue round');
    for (const position of [3, 6]) {
      await expectStop(second, position);
      await keyIn(second, '71', '7.3', '2.1');
      await second.tap('Save and next');
    }
    await second.sees('6 of 6');
    await expect.poll(() => Object.keys(todaysStops(site, night))).toEqual(['P-103', 'P-106']);
  });
});

test('a stop keeps its draft through a detour, and a skipped one can be read later', async ({
  site,
  phone,
}) => {
  const { day } = await setUpPlant(site);
  await openRound(phone, day);
  await phone.tap('Start round');
  await keyIn(phone, '72');
  await pickAsset(phone, 'P-106');
  await expectStop(phone, 6);
  await phone.tap('Skip');
  await phone.fill({ 'Reason for skipping': 'Scaffold in the way' });
  await phone.tap('Skip stop');

  await expectStop(phone, 1);
  await expect(phone.field('Bearing temperature')).toHaveValue('72');
  await expect(phone.field('Discharge pressure')).toBeFocused();

  await pickAsset(phone, 'P-106');
  await phone.tap('Take readings now');
  await keyIn(phone, '70', '7.1', '2.2');
  await phone.tap('Save and next');
  await expect.poll(() => todaysStops(site, day)['P-106']).toMatchObject({ vibration: 2.2 });
});

for (const [code, message] of [
  ['NO-SUCH-TAG', 'Unknown code'],
  ['P-000', 'P-000 is retired'],
  ['P-900', 'P-900 is not on this round'],
] as const) {
  test(`a scan says "${message}", and leaves typing open`, async ({ site, newPhone }) => {
    const { day } = await setUpPlant(site);
    const phone = await newPhone(await cameraShowing(code));
    await openRound(phone, day);
    await phone.tap('Start round');
    await phone.tap('Scan Asset');
    await phone.sees(message);
    await phone.expectAccessible();
    await phone.role('searchbox', 'Search code, name or area').fill('p103');
    await phone.role('dialog').getByRole('button', { name: 'P-103' }).click();
    await expectStop(phone, 3);
  });
}
