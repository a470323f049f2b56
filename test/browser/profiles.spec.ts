import { HOUR } from '@/models/time';
import { expect, test } from './support/fixtures';
import { addOperator, sharePhone } from './support/smallPlant';
import { expectHomeOf, showTab, signIn, tapOnProfile } from './support/steps';

test('the chosen theme is remembered', async ({ site, phone }) => {
  const ink = () => phone.text('Theme').evaluate((text) => getComputedStyle(text).color);
  await signIn(phone, await addOperator(site));
  await showTab(phone, 'Profiles');
  const lightInk = await ink();
  await phone.role('radio', 'Dark').click();
  await expect.poll(ink).not.toBe(lightInk);

  await phone.page.reload();
  await showTab(phone, 'Profiles');
  await expect(phone.role('radio', 'Dark')).toBeChecked();
  expect(await ink()).not.toBe(lightInk);
  await phone.expectAccessible();
});

test('Sign-in offers the remaining profiles, and another server once there are none', async ({
  site,
  phone,
}) => {
  const confirm = () => phone.role('dialog').getByRole('button', { name: 'Sign out' }).click();
  const { day, night } = await sharePhone(site, phone);
  await tapOnProfile(phone, day, 'Sign out');
  await confirm();

  await phone.sees('On this phone');
  await phone.expectAccessible();
  await phone.tap('Change server');
  await phone.sees(/sign everyone out first/);
  await phone.tap('Cancel');
  await phone.tap('Switch');
  await expectHomeOf(phone, night);

  await tapOnProfile(phone, night, 'Sign out');
  await confirm();
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.tap('Change server');
  await expect(phone.field('Server address')).toBeVisible();
  await expect(phone.role('dialog')).toBeHidden();
});

test('a touch outside the profile menu closes it, and presses nothing', async ({ site, phone }) => {
  await signIn(phone, await addOperator(site));
  const { x, y } = (await phone.button('0 Drafts').boundingBox())!;
  await phone.tap(/Profile menu/);
  await expect(phone.role('dialog')).toBeVisible();
  await phone.page.touchscreen.tap(x + 30, y + 30);
  await expect(phone.role('dialog')).toBeHidden();
  await expect(phone.role('heading', 'Applications')).toBeVisible();
});

test('a user with no applications is told so', async ({ site, phone }) => {
  await signIn(phone, await site.addUser('Visitor'));
  await phone.sees('No applications are configured for mobile for your account.');
});

test('a wrong clock is pointed out until it is put right', async ({ site, phone }) => {
  await phone.page.clock.setSystemTime(Date.now() + 3.5 * HOUR);
  await signIn(phone, await addOperator(site));
  await phone.sees('This phone’s clock is 3 h ahead');

  await phone.page.clock.setSystemTime(Date.now());
  await phone.tap('Sync now');
  await expect(phone.text(/This phone’s clock/)).toBeHidden();
});
