import { currentPeriod } from './rounds';
import { toInstant } from './time';

test.each([
  [
    'a day shift',
    12,
    '06:00',
    'Europe/Berlin',
    '2027-01-11T05:00',
    '2027-01-11T05:00',
    '2027-01-11T17:00',
  ],
  [
    'the night before it',
    12,
    '06:00',
    'Europe/Berlin',
    '2027-01-11T04:59',
    '2027-01-10T17:00',
    '2027-01-11T05:00',
  ],
  [
    'the short night in spring',
    12,
    '06:00',
    'Europe/Berlin',
    '2027-03-28T02:00',
    '2027-03-27T17:00',
    '2027-03-28T04:00',
  ],
  [
    'the long night in autumn',
    12,
    '06:00',
    'Europe/Berlin',
    '2027-10-31T04:30',
    '2027-10-30T16:00',
    '2027-10-31T05:00',
  ],
  [
    'a start in the repeated hour',
    24,
    '02:30',
    'Europe/Berlin',
    '2027-10-31T01:10',
    '2027-10-31T00:30',
    '2027-11-01T01:30',
  ],
  [
    'a start in the skipped hour',
    24,
    '02:30',
    'Europe/Berlin',
    '2027-03-28T01:10',
    '2027-03-27T01:30',
    '2027-03-28T01:30',
  ],
  [
    'midnight on a half-hour zone',
    8,
    '00:00',
    'Asia/Kolkata',
    '2027-01-11T18:40',
    '2027-01-11T18:30',
    '2027-01-12T02:30',
  ],
  [
    'a week, from Monday',
    168,
    '07:00',
    'America/Chicago',
    '2027-01-15T00:00',
    '2027-01-11T13:00',
    '2027-01-18T13:00',
  ],
])('%s', (_name, everyHours, startsAt, timeZone, now, ...expected) => {
  const { start, end } = currentPeriod(
    { name: '', assets: [], everyHours, startsAt, timeZone },
    Date.parse(`${now}Z`),
  );
  expect([start, end].map((time) => toInstant(time).slice(0, 16))).toEqual(expected);
});
