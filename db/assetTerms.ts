import { normaliseForSearch } from '@/models/searchText';
import { IN_LIST } from './bulk';
import type { Sql } from './database';
import { oneSlipAway } from './oneSlipAway';

const MOST_TERMS = 12;
const MOST_CORRECTIONS = 12;

export interface Term {
  typed: string;
  /** Whether a word of some name or area starts like this. */
  known: boolean;
  /** The register's words that it may be a slip for. */
  corrections: string[];
}

async function wordsWhere(sql: Sql, test: string, value: string, limit: number): Promise<string[]> {
  const rows = await sql.query<{ word: string }>(
    `SELECT word FROM asset_words WHERE word ${test} LIMIT ?`,
    [value, limit],
  );
  return rows.map(({ word }) => word);
}

async function correctionsFor(sql: Sql, typed: string): Promise<string[]> {
  // One slip from a number is another number, and so another asset.
  if (/^\d+$/.test(typed)) return [];
  return wordsWhere(sql, IN_LIST, JSON.stringify(oneSlipAway(typed)), MOST_CORRECTIONS);
}

/** The query's words, the unknown ones with corrections. Longer words rule out more, so they lead. */
export async function termsOf(sql: Sql, query: string): Promise<Term[]> {
  const words = [...new Set(normaliseForSearch(query).split(' '))].slice(0, MOST_TERMS);
  const terms: Term[] = [];
  for (const typed of words.sort((a, b) => b.length - a.length)) {
    const known = (await wordsWhere(sql, 'GLOB ?', `${typed}*`, 1)).length > 0;
    terms.push({ typed, known, corrections: known ? [] : await correctionsFor(sql, typed) });
  }
  return terms;
}

/** A slip can make another real word. Null if doubting the known words adds nothing. */
export async function doubtingKnownWords(sql: Sql, terms: Term[]): Promise<Term[] | null> {
  const doubted: Term[] = [];
  for (const term of terms) {
    doubted.push(
      term.known ? { ...term, corrections: await correctionsFor(sql, term.typed) } : term,
    );
  }
  return doubted.some(({ known, corrections }) => known && corrections.length > 0) ? doubted : null;
}
