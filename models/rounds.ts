import type { Round } from './application';
import { DAY, HOUR, MINUTE, SECOND } from './time';

export interface Period {
  start: number;
  end: number;
}

// Periods are counted from a Monday, so that a weekly round starts on one.
const FIRST_MONDAY = Date.UTC(1970, 0, 5);

/** Gives how far the zone's clocks are ahead of UTC at a time. */
function offsetReader(timeZone: string): (time: number) => number {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  return (time) => {
    const [day = 1, month = 1, year = 1970, hour = 0, minute = 0, second = 0] = (
      format.format(time).match(/\d+/g) ?? []
    ).map(Number);
    return (
      Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(time / SECOND) * SECOND
    );
  };
}

/** The period that holds `now`. It follows the plant's wall clock across summer time. */
export function currentPeriod(round: Round, now: number): Period {
  const offsetAt = offsetReader(round.timeZone);
  const [hours = 0, minutes = 0] = round.startsAt.split(':').map(Number);
  const origin = FIRST_MONDAY + hours * HOUR + minutes * MINUTE;
  const length = round.everyHours * HOUR;

  const boundary = (index: number): number => {
    const wall = origin + index * length;
    const byOldOffset = wall - offsetAt(wall - DAY);
    const byNewOffset = wall - offsetAt(wall + DAY);
    // A repeated time counts at its first showing, and a skipped one by the old offset.
    return [byOldOffset, byNewOffset].find((time) => time + offsetAt(time) === wall) ?? byOldOffset;
  };

  let index = Math.floor((now + offsetAt(now) - origin) / length);
  while (boundary(index) > now) index -= 1;
  while (boundary(index + 1) <= now) index += 1;
  return { start: boundary(index), end: boundary(index + 1) };
}
