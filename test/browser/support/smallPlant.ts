import { expect } from '@playwright/test';
import type { DefinitionInput, Membership, TestUser } from '@/test/support/siteControls';
import type { TestSite } from '@/test/support/testSite';
import type { Phone } from './phone';
import { addProfile, expectHomeOf, openApplication, showTab, signIn } from './steps';

export const GAUGE_CHECK = {
  id: 'gauge-check',
  name: 'Gauge check',
  fieldDefs: [
    { key: 'summary', label: 'Summary', type: 'text' },
    { key: 'pressure', label: 'Pressure', type: 'number', required: true, max: 100 },
    { key: 'asset', label: 'Asset', type: 'asset' },
    { key: 'photos', label: 'Photos', type: 'media' },
    { key: 'location', label: 'Location', type: 'location' },
    { key: 'notes', label: 'Notes', type: 'text' },
  ],
} satisfies DefinitionInput;

/** Gives the site Gauge check and two pumps, and adds a user with every right to it. */
export async function addOperator(site: TestSite, name = 'Day Operator', membership?: Membership) {
  site.applyApplication(GAUGE_CHECK);
  await site.addAssets([
    { code: 'P-101', name: 'Feed pump', area: 'North' },
    { code: 'P-202', name: 'Cooling pump', area: 'South' },
  ]);
  const user = await site.addUser(name, membership);
  site.grant(user, GAUGE_CHECK.id);
  return user;
}

/** Signs a new operator in on a fresh phone, and opens Gauge check's list. */
export async function startShift(site: TestSite, phone: Phone, name?: string) {
  const user = await addOperator(site, name);
  await signIn(phone, user);
  await openApplication(phone, GAUGE_CHECK.name);
  return user;
}

/** Two operators on one phone, each with a pump of their own. The day operator is active. */
export async function sharePhone(site: TestSite, phone: Phone) {
  const day = await addOperator(site, 'Day Operator', { areas: ['North'] });
  const night = await addOperator(site, 'Night Operator', { areas: ['South'] });
  await signIn(phone, night);
  await addProfile(phone, day);
  return { day, night };
}

/** Checks whose home screen it is, and that their register holds this one pump. */
export async function expectActive(phone: Phone, user: TestUser, assetCode: string) {
  await showTab(phone, 'Applications');
  await expectHomeOf(phone, user);
  await phone.tap('Find an asset');
  await expect(phone.button(/P-\d+/)).toHaveText([new RegExp(assetCode)]);
  await phone.tap(/^(Back|Close)$/);
}
