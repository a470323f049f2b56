import { expect, test } from './support/fixtures';
import { attachPhoto } from './support/photos';
import { GAUGE_CHECK, startShift } from './support/smallPlant';
import { addEntry, pickAsset, row, save, syncFromList } from './support/steps';

test("a colleague's photo opens on demand, and outlasts an edit", async ({
  site,
  phone,
  newPhone,
}) => {
  const author = await startShift(site, phone);
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Cracked glass', Pressure: '7' });
  await attachPhoto(phone);
  await save(phone);
  await expect(row(phone, 'Cracked glass')).toContainText('Synced');
  const { values } = site.entries(author)[0]!;

  const second = await newPhone();
  await startShift(site, second, 'Night Operator');
  await row(second, 'Cracked glass').click();
  await expect(second.button('Photo 1, Download')).toBeVisible();
  expect(site.network.seen.join()).not.toContain('/v1/media/');
  await second.tap('Photo 1, Download');

  await expect(second.role('dialog').getByAltText('Photo 1')).toHaveJSProperty(
    'naturalWidth',
    1920,
  );
  await second.tap('Close');
  await second.fill({ Notes: 'Glass ordered' });
  await save(second);
  await expect
    .poll(() => site.entries(author)[0]?.values)
    .toEqual({ ...values, notes: 'Glass ordered' });
});

test("a changed form arrives, and a removed field's value goes back", async ({ site, phone }) => {
  const user = await startShift(site, phone);
  await addEntry(phone, { Summary: 'Main gauge', Pressure: '7', Notes: 'Needle sticks' });
  await expect(row(phone, 'Main gauge')).toContainText('Synced');

  site.applyApplication({
    ...GAUGE_CHECK,
    fieldDefs: [
      ...GAUGE_CHECK.fieldDefs.filter(({ key }) => key !== 'notes'),
      { key: 'temperature', label: 'Temperature', type: 'number' },
    ],
  });
  await site.addAssets([{ code: 'P-303', name: 'New pump', area: 'North' }]);
  await syncFromList(phone, 'Gauge check');

  await row(phone, 'Main gauge').click();
  await phone.fill({ Temperature: '21' });
  await expect(phone.field('Notes')).toBeHidden();
  await pickAsset(phone, 'P-303');
  await save(phone);
  await expect
    .poll(() => site.entries(user))
    .toMatchObject([
      {
        configVersion: 2,
        values: { notes: 'Needle sticks', temperature: 21, asset: site.asset('P-303') },
      },
    ]);
});
