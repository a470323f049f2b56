import { compactCode, normaliseForSearch } from '@/models/searchText';

export interface Run {
  text: string;
  matched: boolean;
}

/** Cuts the text where the query matches it, ignoring case, accents and punctuation as search does. */
export function matchRuns(text: string, query: string): Run[] {
  const characters = [...text.normalize()];
  const folded = characters.map(compactCode);
  const origins = folded.flatMap((letters, index) => Array<number>(letters.length).fill(index));
  const haystack = folded.join('');
  const whole = compactCode(query);
  const needles = haystack.includes(whole) ? [whole] : normaliseForSearch(query).split(' ');

  const marks = characters.map(() => false);
  for (const needle of needles) {
    const at = needle ? haystack.indexOf(needle) : -1;
    if (at >= 0) marks.fill(true, origins[at], (origins[at + needle.length - 1] ?? 0) + 1);
  }

  const runs: Run[] = [];
  characters.forEach((character, index) => {
    const matched = marks[index] ?? false;
    const last = runs.at(-1);
    if (last?.matched === matched) last.text += character;
    else runs.push({ text: character, matched });
  });
  return runs;
}
