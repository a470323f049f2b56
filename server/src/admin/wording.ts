import { distance } from 'fastest-levenshtein';

const LISTED = 20;

export function count(amount: number, one: string, many = `${one}s`): string {
  return `${amount.toLocaleString('en')} ${amount === 1 ? one : many}`;
}

/** In quotes, with line breaks and terminal escapes made visible. */
export function quote(value: unknown): string {
  return JSON.stringify(value);
}

/** The first few items, and how many more there are. */
export function listSome(items: readonly (string | number)[]): string {
  const shown = items.slice(0, LISTED).join(', ');
  const rest = items.length - LISTED;
  return rest > 0 ? `${shown} and ${rest.toLocaleString('en')} more` : shown;
}

/** A sentence that offers the nearest known word, or all of them where none is near. */
export function suggest(typed: string, known: readonly string[]): string {
  const gap = (word: string): number => distance(typed.toLowerCase(), word.toLowerCase());
  const [nearest] = [...known].sort((a, b) => gap(a) - gap(b));
  if (nearest === undefined) return 'There are none to choose from.';
  return gap(nearest) <= Math.ceil(nearest.length / 3)
    ? `Did you mean ${quote(nearest)}?`
    : `Choose from ${listSome(known.map(quote))}.`;
}
