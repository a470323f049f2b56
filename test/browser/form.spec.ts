import { storeApplication } from '@/server/src/applications/applications';
import { exampleApplication } from '@/test/support/testSite';
import { expect, test } from './support/fixtures';
import { defineForm, NOTE, openCamera, tapThrice } from './support/forms';
import { editEntry, row, save } from './support/steps';

test('triple taps make one form, one camera and one entry', async ({ site, phone }) => {
  const form = await defineForm(site, [NOTE, { key: 'media', label: 'Media', type: 'media' }]);
  await form.openList(phone);
  await tapThrice(phone, 'New entry');
  await phone.fill({ Note: 'Once' });

  let cameras = 0;
  phone.page.on('filechooser', () => (cameras += 1));
  const [camera] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    tapThrice(phone, 'Photo'),
  ]);
  await camera.element().dispatchEvent('cancel');
  await tapThrice(phone, 'Save');

  await expect(row(phone, 'Once')).toContainText('Synced');
  expect(site.entries(form.user)).toMatchObject([{ version: 1, values: { note: 'Once' } }]);
  expect(cameras).toBe(1);
});

test('a negative needs no minus key, zero stays zero and blank stays blank', async ({
  site,
  phone,
}) => {
  const form = await defineForm(site, [
    { key: 'freezer', label: 'Freezer', type: 'number', min: -40, max: 10 },
    { key: 'leaks', label: 'Leaks', type: 'number', min: 0, required: true },
    { key: 'spare', label: 'Spare', type: 'number' },
  ]);
  await form.openList(phone);
  await phone.tap('New entry');
  await phone.tap('Change the sign of Freezer');
  await phone.page.keyboard.type('18\n0\n');
  await expect(phone.field('Spare')).toBeFocused();
  await expect(phone.button('Change the sign of Leaks')).toHaveCount(0);
  await save(phone);
  await form.expectOnServer({ freezer: -18, leaks: 0 });
});

test('a time in the repeated hour outlasts edits of another field', async ({ site, phone }) => {
  const form = await defineForm(site, [NOTE, { key: 'at', label: 'At', type: 'datetime' }]);
  const secondHalfPastOne = '2024-10-27T01:30:27.000Z';
  await form.addOnServer({ note: 'Trip', at: secondHalfPastOne });
  await form.openList(phone);
  await editEntry(phone, 'Trip', { Note: 'Trip, reset' });
  await form.expectOnServer({ note: 'Trip, reset', at: secondHalfPastOne });
});

test('each tap takes a fresh position, and an old one is never passed off as new', async ({
  site,
  newPhone,
}) => {
  const form = await defineForm(site, [{ key: 'where', label: 'Where', type: 'location' }]);
  const phone = await newPhone({
    permissions: ['geolocation'],
    geolocation: { latitude: 51.5, longitude: -0.1, accuracy: 12 },
  });
  await form.openList(phone);
  await phone.tap('New entry');
  await phone.tap(/^Where/);
  await phone.sees('51.50000, -0.10000');
  await phone.context.setGeolocation({ latitude: 51.50027, longitude: -0.1, accuracy: 8 });
  await phone.tap(/^Where/);
  await phone.sees('51.50027, -0.10000');
  await phone.sees(/^±8 m · /);

  await phone.context.setGeolocation(null);
  await phone.tap(/^Where/);
  await phone.sees('No position within 10 seconds');
  await phone.context.setGeolocation({ latitude: 51.6, longitude: -0.1, accuracy: 3 });
  await phone.tap('Try with GPS');
  await phone.sees('51.60000, -0.10000');
  await save(phone);
  await form.expectOnServer({
    where: { lat: 51.6, lon: -0.1, accuracyM: 3, capturedAt: expect.any(String) },
  });
});

test('eight fields survive the app dying behind the camera, and a retake is asked for', async ({
  site,
  phone,
}) => {
  const fields = [...'abcdefgh'].map((key) => ({
    key,
    label: `Point ${key}`,
    type: 'text' as const,
  }));
  const form = await defineForm(site, [...fields, { key: 'media', label: 'Media', type: 'media' }]);
  await form.openList(phone);
  await phone.tap('New entry');
  await phone.fill(Object.fromEntries(fields.map(({ key, label }) => [label, key])));
  await openCamera(phone, 'Photo');
  await phone.reopen();

  await expect(phone.text('The app closed while the camera was open')).toBeInViewport();
  for (const { key, label } of fields) await expect(phone.field(label)).toHaveValue(key);
});

test('the picker finds Naâma without its accent, and then offers it as recent', async ({
  site,
  phone,
}) => {
  await site.addAssets([
    { code: 'DZ-1', name: 'Adrar', area: 'Algeria' },
    { code: 'DZ-2', name: 'Naâma', area: 'Algeria' },
  ]);
  const form = await defineForm(site, [{ key: 'asset', label: 'Asset', type: 'asset' }]);
  await form.openList(phone);
  await phone.tap('New entry');
  await phone.tap(/^Asset/);
  await expect(phone.role('searchbox', 'Search code, name or area')).toBeFocused();
  await phone.page.keyboard.type('naama');
  const offered = phone.role('dialog').getByRole('button', { name: /^DZ-/ });
  await expect(offered).toHaveText([/Naâma/]);
  await phone.expectAccessible();
  await offered.click();
  await save(phone);
  await form.expectOnServer({ asset: site.asset('DZ-2') });

  await phone.tap('New entry');
  await phone.tap(/^Asset/);
  await expect(offered).toHaveText([/Naâma/, /Adrar/]);
});

test('a follow-up shows with its answer, and once hidden is neither required nor saved', async ({
  site,
  phone,
}) => {
  const form = await defineForm(site, exampleApplication('safety-inspection').fieldDefs);
  await form.openList(phone);
  await phone.tap('New entry');
  await phone.tap(/^Kind of inspection/);
  await phone.expectAccessible();
  await phone.role('radio', 'Cold store').click();
  await phone.fill({ 'Cold store temperature': '-20' });
  await phone.tap(/^Kind of inspection/);
  await phone.role('radio', 'Machine guards').click();
  await expect(phone.field('Cold store temperature')).toHaveCount(0);

  await phone.tap(/^Hazards found/);
  await phone.role('checkbox', 'Trip hazard').click();
  await phone.role('checkbox', 'Blocked exit').click();
  await phone.tap('Done');
  await phone.role('checkbox', 'Action needed').click();
  await phone.role('checkbox', 'I left the area safe').click();
  await phone.tap('Save');
  await phone.sees('Required');
  await phone.expectAccessible();
  await phone.role('checkbox', 'Action needed').click();
  await save(phone);
  await form.expectOnServer({
    kind: 'Machine guards',
    inspectedAt: expect.any(String),
    hazards: ['Blocked exit', 'Trip hazard'],
    actionNeeded: false,
    leftSafe: true,
  });
});

test('an optional button answer is taken back by a later tap, and not by a double tap', async ({
  site,
  phone,
}) => {
  const form = await defineForm(site, [
    {
      key: 'seal',
      label: 'Seal',
      type: 'choice',
      display: 'buttons',
      options: ['Dry', 'Wet'],
      default: 'Dry',
    },
  ]);
  await form.openList(phone);
  await phone.tap('New entry');
  await phone.role('radio', 'Dry').click();
  await expect(phone.role('radio', 'Dry')).not.toBeChecked();
  await phone.role('radio', 'Wet').evaluate(async (button: HTMLElement) => {
    button.click();
    await Promise.resolve();
    button.click();
  });
  await save(phone);
  await form.expectOnServer({ seal: 'Wet' });
});

test('a failed Save scrolls to the first error of 300 fields', async ({ site, phone }) => {
  const form = await defineForm(
    site,
    Array.from({ length: 300 }, (_, index) => ({
      key: `point${index}`,
      label: `Point ${index}`,
      type: 'number' as const,
      required: index === 150 || index === 290,
    })),
  );
  await form.openList(phone);
  await phone.tap('New entry');
  for (const label of ['Point 150', 'Point 290']) {
    await phone.tap('Save');
    await expect(phone.field(label)).toBeInViewport({ ratio: 1 });
    await expect(phone.text('Required').first()).toBeInViewport();
    await phone.field(label).hover();
    await phone.page.mouse.wheel(0, -50_000);
    await expect(phone.field('Point 0')).toBeInViewport();
    await phone.tap('Save');
    await expect(phone.field(label)).toBeInViewport({ ratio: 1 });
    await phone.fill({ [label]: '1' });
  }
  await save(phone);
  await form.expectOnServer({ point150: 1, point290: 1 });
});

test('an unknown type, a removed field and a retired option all show, and go back unchanged', async ({
  site,
  phone,
}) => {
  const seal = { key: 'seal', label: 'Seal', type: 'choice' as const, options: ['Dry', 'Damp'] };
  const trade = { ...seal, key: 'trade', label: 'Trade', options: ['Civil'] };
  const form = await defineForm(site, [
    NOTE,
    seal,
    trade,
    { ...NOTE, key: 'permit', label: 'Permit' },
  ]);
  const kept = { seal: 'Damp', permit: 'PTW-77', signature: { strokes: 3 } };
  await form.addOnServer({ note: 'Signed', trade: 'Civil', ...kept });
  const changed = form.redefine([NOTE, { ...seal, options: ['Dry'] }, trade]);
  const signature = { key: 'signature', label: 'Signature', type: 'signature', required: false };
  storeApplication(site.data, { ...changed, fieldDefs: [...changed.fieldDefs, signature] });

  await form.openList(phone);
  await row(phone, 'Signed').click();
  await phone.sees('Update Gaugebook to fill in this field. Its value is kept.');
  await phone.sees('PTW-77');
  await phone.sees('Damp');
  await phone.tap('Clear Trade');
  await save(phone);
  await form.expectOnServer({ note: 'Signed', ...kept });
});
