import { randomUUID } from 'node:crypto';
import { historySchema } from '@/models/protocol';
import { createOf, send, updateOf, write } from '@/test/support/siteControls';
import { exampleApplication } from '@/test/support/testSite';
import { bothServers, expectRefusal, READINGS } from './servers';

const { workflow } = exampleApplication('work-request');
const REVIEWED = { ...READINGS, isWorkflow: true, workflow };
const SUPERVISORS = { groups: ['supervisors'] };

function ask(transition: string, version: number, comment?: string) {
  return { opId: randomUUID(), transition, version, comment };
}

bothServers('moves an entry through its workflow, on record', async ({ site, operator, join }) => {
  const supervisor = await join('Supervisor', SUPERVISORS);
  const { id } = await write(operator, createOf(site.applyApplication(REVIEWED), { pressure: 7 }));

  await expectRefusal(supervisor.transition(id, ask('return', 1)), 422);
  const returned = await supervisor.transition(id, ask('return', 1, 'Read it again'));
  await write(operator, updateOf(returned.entry, { pressure: 8 }));
  await operator.transition(id, ask('resubmit', 3));
  const approval = ask('approve', 4);
  const approved = await supervisor.transition(id, approval);

  expect(await supervisor.transition(id, approval)).toEqual(approved);
  const { versions } = historySchema.parse(await operator.history(id));
  expect(versions.map((it) => [it.by.displayName, it.workflowState, it.values.pressure])).toEqual([
    ['Operator', 'raised', 7],
    ['Supervisor', 'returned', 7],
    ['Operator', 'returned', 8],
    ['Operator', 'raised', 8],
    ['Supervisor', 'approved', 8],
  ]);
  expect(versions[1]?.transition).toMatchObject({ label: 'Return', comment: 'Read it again' });
});

bothServers('approves only the version seen, then locks it', async ({ site, operator, join }) => {
  const supervisor = await join('Supervisor', SUPERVISORS);
  const seen = await write(operator, createOf(site.applyApplication(REVIEWED), { pressure: 7 }));
  await write(operator, updateOf(seen, { pressure: 8 }));

  await expectRefusal(supervisor.transition(seen.id, ask('approve', 1)), 409);
  const { entry } = await supervisor.transition(seen.id, ask('approve', 2));

  expect(await send(operator, updateOf(entry, { pressure: 9 }))).toMatchObject([{ status: 403 }]);
});

bothServers('lets neither an outsider nor the author approve', async ({ site, operator, join }) => {
  const author = await join('Supervisor', SUPERVISORS);
  const { id } = await write(author, createOf(site.applyApplication(REVIEWED), { pressure: 7 }));

  await expectRefusal(operator.transition(id, ask('approve', 1)), 403);
  await expectRefusal(author.transition(id, ask('approve', 1)), 403);
  await expectRefusal(author.transition('unknown', ask('approve', 1)), 404);
});
