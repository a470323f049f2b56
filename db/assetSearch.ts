import type { Asset } from '@/models/asset';
import { compactCode, normaliseForSearch } from '@/models/searchText';
import { listAssets, selectAssets } from './assets';
import type { Sql } from './database';
import { oneSlipAway } from './oneSlipAway';
import { rankShortlist } from './rankShortlist';

const SHORTLIST = 50;
const LONGEST_QUERY = 200;
const MOST_TERMS = 12;
const MOST_CORRECTIONS = 12;
/** Shorter words are one slip from too many others, and longer ones were not typed by hand. */
const CORRECTABLE = /^.{4,40}$/;

// Normalised text holds no GLOB wildcard, so what a user types is only ever matched as text.
const anywhere = (text: string): string => `*${text}*`;
const wordStart = (text: string): string => `* ${text}*`;
const wholeWord = (text: string): string => `* ${text} *`;

/** A typed word, and the register's words that it may be a slip for. */
interface Term {
  typed: string;
  corrections: string[];
}

function codesStartingWith(sql: Sql, key: string): Promise<Asset[]> {
  return selectAssets(sql, 'WHERE code_key BETWEEN ? AND ? AND active ORDER BY code_key LIMIT ?', [
    key,
    key && `${key}\u{10ffff}`,
    SHORTLIST,
  ]);
}

/** Best first: a piece of the code, then whole words, then word starts, then the shortest text. */
function holdingEveryTerm(sql: Sql, terms: Term[], key: string): Promise<Asset[]> {
  const conditions = terms.map(
    ({ corrections }) =>
      `(code_key GLOB ? OR words GLOB ?${' OR words GLOB ?'.repeat(corrections.length)})`,
  );
  const closeness = terms.map(() => '(words GLOB ?) + (words GLOB ?)');
  return selectAssets(
    sql,
    `WHERE ${conditions.join(' AND ')} AND active
     ORDER BY code_key GLOB ? DESC, ${closeness.join(' + ')} DESC, length(words), code_key
     LIMIT ?`,
    [
      ...terms.flatMap(({ typed, corrections }) => [
        anywhere(typed),
        anywhere(typed),
        ...corrections.map(wholeWord),
      ]),
      anywhere(key),
      ...terms.flatMap(({ typed }) => [wholeWord(typed), wordStart(typed)]),
      SHORTLIST,
    ],
  );
}

function slipsOf(typed: string): string {
  return JSON.stringify(CORRECTABLE.test(typed) ? oneSlipAway(typed) : []);
}

async function allowingForSlips(sql: Sql, words: string[], key: string): Promise<Asset[]> {
  const terms: Term[] = [];
  for (const typed of words) {
    const known = await sql.query<{ word: string }>(
      'SELECT word FROM asset_words WHERE word IN (SELECT value FROM json_each(?)) LIMIT ?',
      [slipsOf(typed), MOST_CORRECTIONS],
    );
    terms.push({ typed, corrections: known.map(({ word }) => word) });
  }
  const corrected = terms.some(({ corrections }) => corrections.length > 0);
  const byWords = corrected ? await holdingEveryTerm(sql, terms, key) : [];
  const byCode = await selectAssets(
    sql,
    'WHERE code_key IN (SELECT value FROM json_each(?)) AND active ORDER BY code_key LIMIT ?',
    [slipsOf(key), SHORTLIST],
  );
  return [...byWords, ...byCode];
}

async function matchingText(sql: Sql, query: string, forgiving: boolean): Promise<Asset[]> {
  const key = compactCode(query);
  const words = [...new Set(normaliseForSearch(query).split(' '))].slice(0, MOST_TERMS);
  const terms = words.map((typed) => ({ typed, corrections: [] }));
  const asTyped = await holdingEveryTerm(sql, terms, key);
  return asTyped.length === 0 && forgiving ? allowingForSlips(sql, words, key) : asTyped;
}

/** The active assets that best match, codes first. With nothing typed, the first by code. */
export async function searchAssets(sql: Sql, typed: string): Promise<Asset[]> {
  const query = typed.trim().slice(0, LONGEST_QUERY);
  if (!query) return listAssets(sql, SHORTLIST);

  const key = compactCode(query);
  const byCode = await codesStartingWith(sql, key);
  const exact = byCode.filter((asset) => asset.code === query);
  if (!key) return exact;

  const sameButForCase = byCode.filter((asset) => asset.code.toLowerCase() === query.toLowerCase());
  const byText =
    byCode.length < SHORTLIST ? await matchingText(sql, query, byCode.length === 0) : [];
  const ranked = rankShortlist(byText, query, ({ code, name, area }) => `${code} ${name} ${area}`);
  const inOrder = [...exact, ...sameButForCase, ...byCode, ...ranked];
  return [...new Map(inOrder.map((asset) => [asset.id, asset])).values()].slice(0, SHORTLIST);
}
