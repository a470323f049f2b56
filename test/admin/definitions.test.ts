import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { applicationSchema, FIELD_TYPES, fieldDefSchema } from '@/models/application';
import { readDefinition } from '@/server/src/admin/definitions/readDefinition';
import { findApplication, listApplications } from '@/server/src/applications/applicationsSql';
import { Desk, EXAMPLES } from './desk';

let desk: Desk;
beforeEach(() => void (desk = new Desk()));
afterEach(() => desk.remove());

const examples = readdirSync(EXAMPLES)
  .filter((name) => name.endsWith('.yaml'))
  .map((name) => join(EXAMPLES, name));

const field = (type: string, more = {}) => ({ key: type, label: 'Label', type, ...more });
const seal = field('choice', { options: ['Dry', 'Leaking'] });
const form = (more: object) => ({ id: 'log', name: 'Log', fieldDefs: [field('asset')], ...more });
const fields = (...fieldDefs: object[]) => form({ fieldDefs });
const round = { name: 'Day', assets: ['P-1'], everyHours: 8, startsAt: '06:00', timeZone: 'UTC' };
const state = (key: string) => ({ key, label: key });
const close = { key: 'close', label: 'Close', from: ['open'], to: 'closed' };
const steps = { initial: 'open', states: [state('open'), state('closed')], transitions: [close] };
const flow = (more: object) => form({ isWorkflow: true, workflow: { ...steps, ...more } });

const apply = (definition: object) =>
  `apps apply ${desk.write('log.json', JSON.stringify(definition, null, '\t'))}`;

test.each(examples)('%s applies, and what is shown applies again as no change', async (file) => {
  const { id } = readDefinition(file);
  expect(await desk.ok(['apps', 'apply', file])).toContain(`Added ${id}`);
  desk.write('shown.yaml', await desk.ok(`apps show ${id}`));
  expect(await desk.ok('apps apply shown.yaml')).toContain('unchanged, at version 1');
  expect(await desk.ok('apps list')).toContain(id);
});

test('the examples use every property and every type between them', () => {
  const definitions = examples.map(readDefinition);
  const used = definitions.flatMap(({ fieldDefs }) => fieldDefs);
  expect(new Set(used.map(({ type }) => type))).toEqual(new Set(FIELD_TYPES));
  expect(new Set(used.flatMap(Object.keys))).toEqual(new Set(Object.keys(fieldDefSchema.shape)));
  expect(new Set([...definitions.flatMap(Object.keys), 'serverId', 'configVersion'])).toEqual(
    new Set(Object.keys(applicationSchema.shape)),
  );
});

test.each<[string, object]>([
  ['Did you mean "mobileEnabled"?', form({ mobileenabled: false })],
  ['Did you mean "fieldDefs"?', { id: 'log', name: 'Log', fields: [] }],
  ['Did you mean "number"?', fields(field('numbre'))],
  ['field 1, key: This is missing', fields({ label: 'Label', type: 'text' })],
  ['"text" is repeated', fields(field('text'), field('text'))],
  ['Start with a letter', fields(field('text', { key: '_skipReason' }))],
  ['This name is reserved', fields(field('text', { key: 'constructor' }))],
  ['unit: Does not fit the type text', fields(field('text', { unit: 'bar' }))],
  ['min: 9 is above max', fields(field('number', { min: 9, max: 1 }))],
  ['warnMax: 120 is above max', fields(field('number', { warnMax: 120, max: 100 }))],
  ['Must be at most 10', fields(field('number', { max: 10, default: 11 }))],
  ['max: Use a number', fields(field('number', { max: '1,500' }))],
  ['Use now, or', fields(field('datetime', { default: 'today' }))],
  ['needs a list of options', fields(field('choice'))],
  ['"A" is repeated', fields(field('choice', { options: ['A', 'A '] }))],
  ['Did you mean "Dry"?', fields({ ...seal, default: 'dry' })],
  ['default: Use a list', fields({ ...seal, multiple: true, default: 'Dry' })],
  ['an earlier field', fields(field('text', { showWhen: { field: 'choice', in: ['Dry'] } }), seal)],
  ['not an option', fields(seal, field('text', { showWhen: { field: 'choice', in: ['Wet'] } }))],
  ['titleField: "aset" is not the key of a field', form({ titleField: 'aset' })],
  ['needs a field of type asset', form({ fieldDefs: [seal], rounds: [round] })],
  ['is not a time zone', form({ rounds: [{ ...round, timeZone: 'Europe/Londn' }] })],
  ['"BST" is not a time zone', form({ rounds: [{ ...round, timeZone: 'BST' }] })],
  ['"P-1" is repeated', form({ rounds: [{ ...round, assets: ['P-1', 'p-1'] }] })],
  ['Use a time of day', form({ rounds: [{ ...round, startsAt: '6am' }] })],
  ['needs isWorkflow: true', form({ workflow: steps })],
  ['workflow.initial: "new" is not a state', flow({ initial: 'new' })],
  ['"close", to: "shut" is not a state', flow({ transitions: [{ ...close, to: 'shut' }] })],
  ['"close" is repeated', flow({ transitions: [close, close] })],
  ['state "closed": No transition leads here', flow({ transitions: [] })],
])('refuses with: %s', async (message, definition) => {
  expect(await desk.refused(apply(definition))).toContain(message);
  expect(listApplications(desk.site)).toEqual([]);
});

test('names the file, line and field of every fault at once', async () => {
  const lines = ['id: log', 'fieldDefs:', '  - key: a', '    label: A', '    type: text'];
  desk.write('log.yaml', [...lines, '    requird: true'].join('\r\n'));
  const complaint = await desk.refused('apps apply log.yaml');
  expect(complaint).toContain('log.yaml:1: name: This is missing.');
  expect(complaint).toContain(
    'log.yaml:6: field "a": "requird" is not a property here. Did you mean "required"?',
  );
});

test.each<[string, string | Buffer]>([
  ['log.yaml:2: This cannot be read', 'id: log\nid: other'],
  ['log.yaml:2: Put text that starts with *', 'id: log\nname: *Urgent'],
  ['its own file', 'id: log\n---\nid: other'],
  ['is not UTF-8', Buffer.from('name: Chaudière', 'latin1')],
  ['larger than the limit', '#'.repeat(2 ** 20 + 1)],
  ['Use properties', '# only a comment'],
])('an unreadable file gives: %s', async (message, content) => {
  expect(await desk.refused(`apps apply ${desk.write('log.yaml', content)}`)).toContain(message);
});

test('reads YAML as it was meant: codes keep their zeros, and yes is true', async () => {
  desk.write(
    'log.yaml',
    `\ufeffid: log
name: Log
fieldDefs:
  - { key: asset, label: Asset, type: Asset, required: yes, hint: }
  - { key: grade, label: 2024, type: choice, options: [1, 2.50, Yes, No, True] }
  - { key: level, label: Level, type: number, max: "7,5" }
rounds:
  - { name: Day, assets: [0042, 1E3], everyHours: 8, startsAt: 06:00, timeZone: Asia/Kolkata }`,
  );
  expect(await desk.ok('apps apply log.yaml')).toContain('2 stops with no active asset');
  expect(findApplication(desk.site, 'log')).toMatchObject({
    fieldDefs: [
      { type: 'asset', required: true },
      { label: '2024', options: ['1', '2.50', 'Yes', 'No', 'True'] },
      { max: 7.5 },
    ],
    rounds: [{ assets: ['0042', '1E3'] }],
  });
});

test('takes isWorkflow alone, null properties and a configVersion of its own', async () => {
  const plain = field('text', { min: null, max: null, maxLength: null, options: null });
  await desk.ok(apply(form({ isWorkflow: true, configVersion: 7, fieldDefs: [plain] })));
  expect(findApplication(desk.site, 'log')).toMatchObject({ isWorkflow: true, configVersion: 1 });
});

test('a key cannot come back with another type, even after its removal', async () => {
  await desk.ok(apply(fields(field('text', { key: 'level' }))));
  expect(await desk.ok(apply(fields(seal)))).toContain('version 2');
  const complaint = await desk.refused(apply(fields(field('number', { key: 'level' }))));
  expect(complaint).toContain('field "level", type: It was text in version 1');
  expect(findApplication(desk.site, 'log')?.configVersion).toBe(2);
});

test('a state that entries are in can lose its way in, but cannot be removed', async () => {
  await desk.ok(apply(flow({})));
  await desk.ok('grant @crew log view,create');
  desk.send(await desk.addUser('Fitter', ['crew']), 'log', {});

  const withoutOpen = flow({ initial: 'closed', states: [state('closed')], transitions: [] });
  expect(await desk.refused(apply(withoutOpen))).toContain('still in the state "open"');
  expect(await desk.ok(apply(flow({ initial: 'closed' })))).toContain('version 2');
});
