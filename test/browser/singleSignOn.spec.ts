import { generateLogin } from '@/test/support/siteControls';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { addOperator } from './support/smallPlant';
import { connect, expectApplications, expectHomeOf, showTab } from './support/steps';

async function signOn(phone: Phone, { email, password }: { email: string; password: string }) {
  await phone.tap('Single sign-on');
  await phone.fill({ 'Company email': email, 'Company password': password });
  await phone.tap('Continue');
}

test('single sign-on is not offered where it is not set up', async ({ phone }) => {
  await connect(phone);

  await expect(phone.button('Sign in')).toBeVisible();
  await expect(phone.button('Single sign-on')).toBeHidden();
  await phone.expectAccessible();
});

test.describe('with an identity provider', () => {
  test.use({ singleSignOn: true });

  test('each person on a shared phone is asked for their own login', async ({ site, phone }) => {
    const [day, night] = [await addOperator(site), await addOperator(site, 'Night Operator')];
    await connect(phone);

    await signOn(phone, day);
    await expectHomeOf(phone, day);
    await expectApplications(phone, ['Gauge check']);

    await showTab(phone, 'Profiles');
    await phone.tap('Add profile');
    await signOn(phone, night);
    await expectHomeOf(phone, night);
  });

  test('a cancelled login and an identity with no account stay out', async ({ site, phone }) => {
    const visitor = generateLogin('Visitor');
    site.identities.set(visitor.email, visitor.password);
    await connect(phone);

    await phone.tap('Single sign-on');
    await phone.tap('Cancel');
    await phone.sees('Single sign-on did not finish');

    await signOn(phone, visitor);
    await phone.sees('This identity has no account here');
    await expect(phone.button('Sign in')).toBeVisible();
  });
});
