import { expect, test } from './support/fixtures';
import { defineForm, NOTE } from './support/forms';
import { row, save } from './support/steps';

test('leaving keeps a draft, which can be discarded, and an untouched form leaves none', async ({
  site,
  phone,
}) => {
  const form = await defineForm(site, [NOTE, { key: 'level', label: 'Level', type: 'number' }]);
  await form.openList(phone);
  await phone.tap('New entry');
  await phone.fill({ Note: 'Half done', Level: '1,500' });
  await phone.page.goBack();
  await expect(row(phone, 'Half done')).toContainText('Draft');

  await phone.tap('New entry');
  await expect(phone.field('Note')).toBeEmpty();
  await phone.tap('Back');
  await row(phone, 'Half done').click();
  await expect(phone.field('Level')).toHaveValue('1,500');
  await phone.fill({ Level: '2' });
  await phone.tap('Discard draft');
  await phone.tap('Discard');
  await phone.sees('No entries yet.');
});

test("a colleague's change reopens an untouched form, and never a touched one", async ({
  site,
  phone,
}) => {
  const form = await defineForm(site, [NOTE]);
  const colleague = await site.addUser('Night Operator');
  site.grant(colleague, form.application.id);
  const first = await form.addOnServer({ note: 'First' });
  await form.openList(phone);
  await row(phone, 'First').click();

  await phone.goOffline();
  const second = await site.editEntry(colleague, first, { note: 'Second' });
  await phone.goOnline();
  await phone.sees('Night Operator has just changed this entry');
  await expect(phone.field('Note')).toHaveValue('Second');

  await phone.goOffline();
  await phone.fill({ Note: 'Mine' });
  await site.editEntry(colleague, second, { note: 'Third' });
  await Promise.all([phone.page.waitForResponse(/v1\/changes/), phone.goOnline()]);
  await phone.expectAccessible();
  await save(phone);
  await expect(row(phone, 'Mine')).toContainText('Conflict');
  await form.expectOnServer({ note: 'Third' });
});
