import { DAY, HOUR, MINUTE, SECOND } from '@/models/time';

/** Milliseconds, or an ISO 8601 instant. */
type Time = number | string;

// Built once, in the phone's locale: making a formatter costs far more than using one.
const COUNT = new Intl.NumberFormat();
const TIME_OF_DAY = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const DAY_OF_YEAR = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const DATE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export function formatCount(count: number): string {
  return COUNT.format(count);
}

/** "1 entry", "1,200 entries". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** Rounded down, so that 100 means finished. */
export function percentOf(done: number, total: number): number {
  return total > 0 ? Math.min(100, Math.floor((100 * done) / total)) : 0;
}

export function initialsOf(name: string): string {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

export function formatTime(time: Time): string {
  return TIME_OF_DAY.format(new Date(time));
}

export function formatDate(time: Time): string {
  return DATE.format(new Date(time));
}

export function formatDateTime(time: Time): string {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

function calendarDaysAgo(time: Time, now: number): number {
  const midnight = (of: Time): number => new Date(of).setHours(0, 0, 0, 0);
  // Rounding absorbs the hour that summer time adds or takes.
  return Math.round((midnight(now) - midnight(time)) / DAY);
}

function formatDay(time: Time, now: number): string {
  const date = new Date(time);
  return (date.getFullYear() === new Date(now).getFullYear() ? DAY_OF_YEAR : DATE).format(date);
}

/** For the corner of a row: "09:41", "Yesterday", "3 Jan". */
export function formatWhen(time: Time, now: number): string {
  const days = calendarDaysAgo(time, now);
  if (days === 0) return formatTime(time);
  return days === 1 ? 'Yesterday' : formatDay(time, now);
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'tomorrow', 0: 'today', 1: 'yesterday' };

/** For a sentence: "today 06:02", "yesterday 22:10", "3 Jan 06:02". */
export function formatMoment(time: Time, now: number): string {
  return `${NEAR_DAYS[calendarDaysAgo(time, now)] ?? formatDay(time, now)} ${formatTime(time)}`;
}

/** "today 06:00 to 18:00", "today 18:00 to tomorrow 06:00". */
export function formatPeriod(start: Time, end: Time, now: number): string {
  const sameDay = calendarDaysAgo(start, now) === calendarDaysAgo(end, now);
  return `${formatMoment(start, now)} to ${sameDay ? formatTime(end) : formatMoment(end, now)}`;
}

/** "30 s", "2 min", "8 h", "3 days". */
export function formatSpan(span: number): string {
  if (span < MINUTE) return `${Math.max(1, Math.floor(span / SECOND))} s`;
  if (span < HOUR) return `${Math.floor(span / MINUTE)} min`;
  return span < DAY ? `${Math.floor(span / HOUR)} h` : countOf(Math.floor(span / DAY), 'day');
}

/** "just now", "2 min ago". A time well ahead of a wrong clock is given in full. */
export function formatAgo(time: Time, now: number): string {
  const age = now - new Date(time).getTime();
  if (age < -5 * MINUTE) return formatDateTime(time);
  return age < MINUTE ? 'just now' : `${formatSpan(age)} ago`;
}
