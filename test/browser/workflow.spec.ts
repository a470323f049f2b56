import { randomUUID } from 'node:crypto';
import { exampleApplication, type TestSite } from '@/test/support/testSite';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { editEntry, openApplication, pickAsset, row, save, showTab, signIn } from './support/steps';

const SUMMARY = 'Seal leaking';

async function addTeam(site: TestSite) {
  const { id } = site.applyApplication(exampleApplication('work-request'));
  await site.addAssets([{ code: 'P-101', name: 'Feed pump', area: 'North' }]);
  const author = await site.addUser('Day Operator');
  const approver = await site.addUser('Shift Supervisor', { groups: ['supervisors'] });
  for (const user of [author, approver]) site.grant(user, id);
  const values = { summary: SUMMARY, asset: site.asset('P-101'), priority: 'Routine' };
  return { author, approver, raise: () => site.createEntry(author, id, values) };
}

async function openRequests(phone: Phone, user: Parameters<typeof signIn>[1]) {
  await signIn(phone, user);
  await openApplication(phone, 'Work request');
}

function confirm(phone: Phone, step: string) {
  return phone.role('dialog').getByRole('button', { name: step }).click();
}

async function take(phone: Phone, step: string, newState: string) {
  await phone.tap(step);
  await confirm(phone, step);
  await phone.sees(newState);
}

/** From an open request, by way of Sync now, to the same request in its new state. */
async function syncAndReopen(phone: Phone, state: string) {
  await phone.tap('Back');
  await expect(row(phone, SUMMARY)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Sync now');
  await openApplication(phone, 'Work request');
  await row(phone, SUMMARY).filter({ hasText: state }).click();
}

test('a request is raised, returned with a comment, corrected and approved', async ({
  site,
  newPhone,
}) => {
  test.slow();
  const { author, approver } = await addTeam(site);
  const [operator, supervisor] = [await newPhone(), await newPhone()];

  await openRequests(operator, author);
  await operator.tap('New entry');
  await operator.fill({ Summary: SUMMARY, Description: 'It drips' });
  await pickAsset(operator, 'P-101');
  await save(operator);
  await row(operator, SUMMARY).filter({ hasText: 'Raised' }).click();
  await operator.sees('The next step is someone else’s.');
  await expect(operator.button('Approve')).toBeHidden();

  await openRequests(supervisor, approver);
  await row(supervisor, SUMMARY).click();
  await supervisor.tap('Return');
  await confirm(supervisor, 'Return');
  await supervisor.sees('Add a comment that says why');
  await supervisor.expectAccessible();
  await supervisor.fill({ Comment: 'How many drops a minute?' });
  await confirm(supervisor, 'Return');
  await supervisor.sees('Returned');

  await syncAndReopen(operator, 'Returned');
  await operator.sees('How many drops a minute?');
  await operator.expectAccessible();
  await operator.fill({ Description: 'Twelve drops' });
  await expect(operator.button('Resubmit')).toBeDisabled();
  await operator.sees('Save or discard your changes first.');
  await save(operator);
  await expect.poll(() => site.entries(author)[0]?.version).toBe(3);
  await row(operator, SUMMARY).filter({ hasText: 'Synced' }).click();
  await take(operator, 'Resubmit', 'Raised');

  await syncAndReopen(supervisor, 'Raised');
  await take(supervisor, 'Approve', 'Approved');
  await expect(supervisor.button('Save')).toBeHidden();
  expect(site.entries(author)).toMatchObject([
    { version: 5, workflowState: 'approved', values: { description: 'Twelve drops' } },
  ]);

  await supervisor.tap('History');
  await expect(supervisor.role('article')).toHaveText([
    /Approve.*Shift Supervisor.*Captured .*Received /,
    /Resubmit.*Day Operator/,
    /Edited.*Day Operator/,
    /Return.*Shift Supervisor.*How many drops a minute\?/,
    /Created.*Day Operator.*Seal leaking/,
  ]);
  await expect(
    supervisor.role('group', 'Description: from It drips to Twelve drops'),
  ).toBeVisible();
  await supervisor.expectAccessible();
});

test('an approval is refused because the entry changed meanwhile', async ({ site, newPhone }) => {
  const { author, approver, raise } = await addTeam(site);
  const [operator, supervisor] = [await newPhone(), await newPhone()];
  await raise();
  await openRequests(operator, author);
  await openRequests(supervisor, approver);
  await row(supervisor, SUMMARY).click();
  await supervisor.tap('Approve');
  await supervisor.fill({ Comment: 'Do it on Monday' });

  await editEntry(operator, SUMMARY, { Description: 'Replace the whole pump' });
  await expect.poll(() => site.entries(author)[0]?.version).toBe(2);
  supervisor.expectFailedRequests(/409/);

  await confirm(supervisor, 'Approve');

  await supervisor.sees('Day Operator has just changed this entry');
  expect(site.entries(author)).toMatchObject([{ version: 2, workflowState: 'raised' }]);
  await expect(supervisor.field('Description')).toHaveValue('Replace the whole pump');

  await supervisor.sees('Not sent. Kept for “Approve”.');
  await supervisor.tap('Approve');
  await expect(supervisor.field('Comment')).toHaveValue('Do it on Monday');
  await confirm(supervisor, 'Approve');
  await supervisor.sees('Approved');
  await expect(supervisor.text(/^Not sent/)).toBeHidden();
});

test('an offline edit that meets an approval loses nothing', async ({ site, phone }) => {
  const { author, approver, raise } = await addTeam(site);
  const { id, version, values } = await raise();
  await openRequests(phone, author);
  await expect(row(phone, SUMMARY)).toBeVisible();
  await phone.goOffline();
  await editEntry(phone, SUMMARY, { Description: 'The coupling is worn too' });
  await site
    .sessionOf(approver)
    .transition(id, { opId: randomUUID(), transition: 'approve', version });

  await phone.goOnline();

  await expect(row(phone, SUMMARY)).toContainText(/Error.*Approved/);
  expect(site.entries(author)).toMatchObject([{ version: 2, workflowState: 'approved', values }]);
  await phone.reopen();
  await showTab(phone, 'Sync');
  await phone.sees('This entry is locked, because it is now “Approved”');
  await phone.tap('View');
  await expect(phone.field('Description')).toHaveValue('The coupling is worn too');
  await expect(phone.button('Save')).toBeHidden();
});

test('steps and history wait for a connection, and say so', async ({ site, phone }) => {
  const { approver, raise } = await addTeam(site);
  await raise();
  await openRequests(phone, approver);
  await row(phone, SUMMARY).click();

  await phone.goOffline();

  await phone.sees('Changing the state needs a connection.');
  await expect(phone.button('Approve')).toBeDisabled();
  await phone.tap('History');
  await phone.sees('History needs a connection');
  await phone.goOnline();
  await expect(phone.role('article')).toContainText('Created');
});
