import { DAY, HOUR, MINUTE, SECOND } from '@/models/time';

import {
  countOf,
  formatAgo,
  formatDate,
  formatDateTime,
  formatMoment,
  formatPeriod,
  formatTime,
  formatWhen,
  initialsOf,
  percentOf,
} from './format';

const justAfterMidnight = new Date(2026, 5, 10, 0, 5).getTime();

test.each([
  [-20 * SECOND, 'just now'],
  [59 * SECOND, 'just now'],
  [2 * MINUTE, '2 min ago'],
  [8 * HOUR + 59 * MINUTE, '8 h ago'],
  [DAY, '1 day ago'],
  [3 * DAY, '3 days ago'],
])('an age of %d ms reads "%s"', (age, words) => {
  expect(formatAgo(justAfterMidnight - age, justAfterMidnight)).toBe(words);
});

test('a time well ahead of the clock is given in full', () => {
  const ahead = justAfterMidnight + DAY;
  expect(formatAgo(ahead, justAfterMidnight)).toBe(formatDateTime(ahead));
});

test('days are counted by the calendar', () => {
  const beforeMidnight = justAfterMidnight - 10 * MINUTE;
  const lastYear = justAfterMidnight - 365 * DAY;
  expect(formatWhen(justAfterMidnight, justAfterMidnight)).toBe(formatTime(justAfterMidnight));
  expect(formatWhen(beforeMidnight, justAfterMidnight)).toBe('Yesterday');
  expect(formatWhen(lastYear, justAfterMidnight)).toBe(formatDate(lastYear));
  expect(formatMoment(justAfterMidnight, beforeMidnight)).toMatch(/^tomorrow /);
});

test('a period names its second day only if it has one', () => {
  const lasting = (span: number) =>
    formatPeriod(justAfterMidnight, justAfterMidnight + span, justAfterMidnight);
  expect(lasting(12 * HOUR)).toMatch(/^today .+ to \d/);
  expect(lasting(DAY)).toMatch(/^today .+ to tomorrow /);
});

test('a percentage reaches 100 only at the end', () => {
  expect([percentOf(999, 1000), percentOf(5, 5), percentOf(0, 0)]).toEqual([99, 100, 0]);
});

test('a count takes the right form of its noun', () => {
  expect([countOf(1, 'entry', 'entries'), countOf(0, 'draft')]).toEqual(['1 entry', '0 drafts']);
});

test.each([
  [' night  shift operator ', 'NO'],
  ['E\u0301lectricien', 'É'],
  ['Technician (Relief) -', 'TR'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
