import { InvalidArgumentError } from 'commander';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { instantSchema } from '@/models/values';

/** Parses an instant, or a date, which is completed with `timeOfDay`. */
export function instantAt(timeOfDay: string): (typed: string) => string {
  return (typed) => {
    if (instantSchema.safeParse(typed).success) return new Date(typed).toISOString();
    if (z.iso.date().safeParse(typed).success) {
      return new Date(`${typed}T${timeOfDay}`).toISOString();
    }
    throw new InvalidArgumentError(
      'Give a real date as year-month-day, such as 2027-01-31, or a time such as 2027-01-31T06:00:00Z.',
    );
  };
}

/** Parses `A,B`. The empty list takes a word, so that an unset shell variable cannot mean it. */
export function listOr(wordForEmpty: string): (typed: string) => string[] {
  return (typed) => {
    const items = parse(typed, { trim: true, relax_quotes: true }).flat().filter(Boolean);
    if (items.length === 0) throw new InvalidArgumentError(`Give a list, or "${wordForEmpty}".`);
    return items.join().toLowerCase() === wordForEmpty ? [] : items.map((item) => item.normalize());
  };
}

export function encodingName(typed: string): string {
  try {
    return new TextDecoder(typed).encoding;
  } catch {
    throw new InvalidArgumentError('Give an encoding such as utf-8, utf-16 or windows-1252.');
  }
}
