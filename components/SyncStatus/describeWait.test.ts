import { blankRecord, type EntryRecord } from '@/models/entry';
import { withSave } from '@/models/entryEdits';
import { refused } from '@/models/entrySync';
import { afterFailedAttempt } from '@/models/syncItem';
import { MINUTE, SECOND, toInstant } from '@/models/time';

import { describeWait } from './describeWait';

const now = Date.UTC(2027, 0, 8);
const saved = withSave(blankRecord('entry', 'log', toInstant(now)), { load: 42 }, 1, now);

function failed(times: number): EntryRecord {
  if (times === 0) return saved;
  return { ...saved, queue: afterFailedAttempt(failed(times - 1).queue!, 'Busy', now) };
}

test.each([
  ['Queued.', saved, { now: now - 10 * SECOND }],
  ['Queued until there is a connection.', failed(2), { online: false }],
  ['Queued until the licence is renewed.', saved, { licensed: false }],
  ['Trying again in 2 min.', failed(2), {}],
  ['Trying again in 30 s.', failed(2), { now: now + 90 * SECOND }],
  ['Queued.', failed(2), { now: now + 3 * MINUTE }],
  ['Failed after 8 attempts.', failed(8), { online: false }],
  ['Not accepted. Your values are kept on this phone.', refused(saved, 'Locked', now), {}],
])('says "%s"', (words, record, circumstances) => {
  expect(describeWait(record, { online: true, licensed: true, now, ...circumstances })).toBe(words);
});
