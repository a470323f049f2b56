import type { TestSite } from '@/test/support/testSite';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { attachPhoto } from './support/photos';
import { addOperator, GAUGE_CHECK } from './support/smallPlant';
import { openApplication, row, save, showTab, signIn } from './support/steps';

const TITLE = 'Main gauge';

/** Ends offline on the Sync tab, with one entry in the queue. */
async function queueEntry(site: TestSite, phone: Phone, photos = 0) {
  const user = await addOperator(site);
  await signIn(phone, user);
  await openApplication(phone, 'Gauge check');
  await phone.goOffline();
  await phone.tap('New entry');
  await phone.fill({ Summary: TITLE, Pressure: '7' });
  for (let taken = 0; taken < photos; taken++) await attachPhoto(phone);
  await save(phone);
  await phone.tap('Back');
  await showTab(phone, 'Sync');
  await phone.sees('Queued until there is a connection.');
  return user;
}

test('an upload shows which photo is going, and how far it is', async ({ site, phone }) => {
  await queueEntry(site, phone, 2);
  const files = new Set<string | undefined>();
  const midSecondFile = site.network.hold(
    ({ method, url, headers }) =>
      method === 'PATCH' && files.add(url).size === 2 && headers['upload-offset'] !== '0',
  );

  await phone.goOnline();

  await midSecondFile.reached;
  await expect(row(phone, TITLE)).toContainText(/[1-9]\d?%.*Uploading photo 2 of 2/);
  await phone.expectAccessible();
  midSecondFile.release();
  await phone.sees('Everything saved is on the server');
  await phone.expectAccessible();
});

test('a failing server shows the error and the next attempt, and Retry sends', async ({
  site,
  phone,
}) => {
  const user = await queueEntry(site, phone);
  phone.expectFailedRequests(/503/);
  await phone.context.route('**/v1/**', (route) => route.fulfill({ status: 503 }));

  await phone.goOnline();

  await expect(row(phone, TITLE)).toContainText(/\(503\).*Trying again in \d/);
  await phone.sees('The last sync did not finish');
  await phone.expectAccessible();
  await phone.context.unrouteAll();
  await phone.tap('Retry');
  await phone.sees('Nothing waiting');
  await expect(phone.text('The last sync did not finish')).toBeHidden();
  expect(site.entries(user)).toHaveLength(1);
});

test('an unsent entry of a withdrawn application can be read, and given up', async ({
  site,
  phone,
}) => {
  site.grant(await queueEntry(site, phone), GAUGE_CHECK.id, 'none');

  await phone.goOnline();

  await phone.sees('Gauge check is no longer open to you.');
  await phone.expectAccessible();
  await phone.tap('View');
  await expect(phone.field('Pressure')).toHaveValue('7');
  await phone.tap('Back');
  await phone.tap('Give up');
  await phone.tap('Cancel');
  await phone.sees('1 in the queue');
  await phone.tap('Give up');
  await phone.tap('Give up change');
  await phone.sees('Nothing waiting');
});
