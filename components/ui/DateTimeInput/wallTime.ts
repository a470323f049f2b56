const pad = (number: number, digits = 2): string => String(number).padStart(digits, '0');

/** What a clock on the wall shows, in the form that an HTML input takes: `2026-10-25T02:30`. */
export function toWallTime(date: Date): string {
  const day = `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
  return `${day}T${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

/**
 * A picker drops the seconds, and cannot tell apart the two passes of the hour that repeats when
 * summer time ends. So a pick that reads the same as the value is not a change.
 */
export function readsTheSame(value: string | undefined, picked: Date): boolean {
  return value !== undefined && toWallTime(new Date(value)) === toWallTime(picked);
}
