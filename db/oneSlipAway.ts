const KEYS = 'abcdefghijklmnopqrstuvwxyz0123456789';
/** Shorter words are one slip from too many others, and longer ones were not typed by hand. */
const CORRECTABLE = /^.{4,40}$/;

/** Every spelling with one character dropped, added, changed, or swapped with its neighbour. */
export function oneSlipAway(word: string): string[] {
  if (!CORRECTABLE.test(word)) return [];
  const characters = [...word];
  const keys = [...new Set([...KEYS, ...characters])];
  const spellings = keys.map((key) => word + key);
  characters.forEach((character, at) => {
    const before = characters.slice(0, at).join('');
    const next = characters[at + 1] ?? '';
    const rest = characters.slice(at + 2).join('');
    spellings.push(before + next + rest, before + next + character + rest);
    for (const key of keys) {
      spellings.push(before + key + next + rest, before + key + character + next + rest);
    }
  });
  return spellings.filter((spelling) => spelling !== word);
}
