import * as fc from 'fast-check';
import { DAY, MINUTE, SECOND } from '@/models/time';
import type { Fault } from './link';
import { USERS } from './plant';

const phone = fc.nat(2);
const index = fc.nat(3);
const user = fc.constantFrom(...USERS);
const application = fc.constantFrom('log', 'log', 'diary', 'request', 'request');
const typing = fc.array(fc.constantFrom('note', 'reading', 'photo'), {
  minLength: 1,
  maxLength: 2,
});
const ending = fc.constantFrom('save', 'save', 'save', 'draft', 'saveAndStay', 'stay');
const choice = fc.constantFrom('keepMine', 'takeServer', 'combineMine', 'combineServer');
const delay = fc.constantFrom(SECOND, 10 * SECOND, 20 * SECOND, 2 * MINUTE);
const writes = fc.noBias(fc.nat(14));

const fault = fc.oneof<fc.Arbitrary<Fault>[]>(
  fc.record({
    failure: fc.constantFrom('cut', 'silence', 'garbled', 500, 503),
    arrives: fc.boolean(),
  }),
  fc.record({ requestDelay: delay }),
  fc.record({ replyDelay: delay }),
  fc.record({ repeatAfter: delay }),
);
const call = fc.constantFrom(
  'sendEntries',
  'sendEntries',
  'sendEntries',
  'uploadPiece',
  'beginUpload',
  'changes',
  'assets',
  'transition',
  'status',
  'any',
);

const step = <Kind extends string, Details extends object>(
  weight: number,
  kind: Kind,
  details: { [Key in keyof Details]: fc.Arbitrary<Details[Key]> },
) => ({
  weight,
  arbitrary: fc
    .record(details, { noNullPrototype: true })
    .map((given) => ({ kind, ...(given as Details) })),
});

const action = fc.oneof(
  step(10, 'create', { phone, application, typing, ending }),
  step(22, 'edit', { phone, index, typing, ending }),
  step(3, 'look', { phone, index }),
  step(6, 'carryOn', { phone, typing, ending }),
  step(7, 'resolve', { phone, index, choice }),
  step(3, 'handleError', { phone, index, giveUp: fc.boolean() }),
  step(5, 'transition', { phone, index }),
  step(4, 'switch', {}),
  step(5, 'signInAgain', { phone }),
  step(12, 'syncNow', { phone }),
  step(4, 'loseSignal', { phone, duration: delay }),
  step(12, 'networkFault', { phone, call, fault, times: fc.constantFrom(1, 1, 2, 9) }),
  step(5, 'kill', { phone, writes }),
  step(2, 'fillDisk', { phone, writes, duration: delay }),
  step(1, 'jumpClock', {
    phone,
    error: fc.constantFrom(0, 365 * DAY, -20_000 * DAY, -20 * MINUTE),
  }),
  step(1, 'restartServer', {}),
  step(2, 'backUp', {}),
  step(1, 'restore', { index }),
  step(1, 'endSession', { user }),
  step(1, 'expireLicence', { duration: delay }),
  step(2, 'setRights', {
    user,
    application,
    canView: fc.boolean(),
    canEdit: fc.boolean(),
    canCreate: fc.boolean(),
    duration: fc.option(delay),
  }),
  step(1, 'changeForm', {
    application,
    change: fc.constantFrom('original', 'fieldRemoved', 'fieldRequired'),
  }),
);

/** What happens, each with the time that passes before the next, and how conflicts end at last. */
export const schedules = fc.record({
  steps: fc.array(
    fc.tuple(action, fc.constantFrom(0, 0, 120, 250, SECOND, SECOND, 20 * SECOND, 5 * MINUTE)),
    { maxLength: 80, size: 'max' },
  ),
  finalChoice: choice,
});

export type Schedule = typeof schedules extends fc.Arbitrary<infer T> ? T : never;
export type Action = Schedule['steps'][number][0];
