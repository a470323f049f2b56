import type { Asset } from '@/models/asset';
import { compactCode } from '@/models/searchText';
import { listAssets, selectAssets } from './assets';
import { doubtingKnownWords, type Term, termsOf } from './assetTerms';
import { IN_LIST } from './bulk';
import type { Sql } from './database';
import { oneSlipAway } from './oneSlipAway';
import { rankShortlist } from './rankShortlist';

const SHORTLIST = 50;
const LONGEST_QUERY = 200;
const BEST_FIRST = 'ORDER BY in_code DESC, merit DESC, size, place';

// Normalised text holds no GLOB wildcard, so what a user types is only ever matched as text.
const anywhere = (text: string): string => `*${text}*`;
const wordStart = (text: string): string => `* ${text}*`;
const wholeWord = (text: string): string => `* ${text} *`;

function codesWhere(sql: Sql, test: string, value: string): Promise<Asset[]> {
  const clauses = `WHERE code_key ${test} AND active ORDER BY code_key LIMIT ${SHORTLIST}`;
  return selectAssets(sql, clauses, [value]);
}

const anyOf = (patterns: string[]): string => `(${patterns.map(() => 'text GLOB ?').join(' OR ')})`;

/** Best first: a piece of the code, then whole words, then word starts, then the shortest text. */
function holdingEveryTerm(sql: Sql, terms: Term[], key: string): Promise<Asset[]> {
  const needs = terms.map(({ typed, corrections }) => [
    anywhere(typed),
    ...corrections.map(wholeWord),
  ]);
  const merits = terms.flatMap(({ typed, corrections }) => [
    [wholeWord(typed)],
    [wordStart(typed), ...corrections.map(wholeWord)],
  ]);
  const shortlist = `
    SELECT place, instr(text, ?) BETWEEN 1 AND instr(substr(text, 2), ' ') AS in_code,
      ${merits.map(anyOf).join(' + ')} AS merit, length(text) AS size
    FROM asset_texts WHERE ${needs.map(anyOf).join(' AND ')} ${BEST_FIRST} LIMIT ${SHORTLIST}`;
  const params = [key, ...merits.flat(), ...needs.flat()];
  return selectAssets(sql, `JOIN (${shortlist}) USING (place) ${BEST_FIRST}`, params);
}

/** What holds the query's words, then the codes one slip away unless a code holds it as typed. */
async function matchesFor(sql: Sql, query: string, key: string): Promise<Asset[]> {
  const terms = await termsOf(sql, query);
  const asTyped = await holdingEveryTerm(sql, terms, key);
  if (asTyped[0] && compactCode(asTyped[0].code).includes(key)) return asTyped;

  const doubted = asTyped.length === 0 && (await doubtingKnownWords(sql, terms));
  const byWords = doubted ? await holdingEveryTerm(sql, doubted, key) : asTyped;
  // The short pieces of a mistyped code turn up by chance in other assets; spaced words seldom do.
  if (byWords.length > 0 && query.includes(' ')) return byWords;
  return [...(await codesWhere(sql, IN_LIST, JSON.stringify(oneSlipAway(key)))), ...byWords];
}

/** The active assets that best match, codes first. With nothing typed, the first by code. */
export async function searchAssets(sql: Sql, typed: string): Promise<Asset[]> {
  const query = typed.trim().slice(0, LONGEST_QUERY);
  if (!query) return listAssets(sql, SHORTLIST);

  const key = compactCode(query);
  const byCode = await codesWhere(sql, key ? 'GLOB ?' : '= ?', key && `${key}*`);
  const exact = byCode.filter(({ code }) => code === query);
  if (!key) return exact;

  const byText = byCode.length < SHORTLIST ? await matchesFor(sql, query, key) : [];
  const inOrder = [
    ...exact,
    ...byCode.filter(({ code }) => code.toLowerCase() === query.toLowerCase()),
    ...byCode,
    ...rankShortlist(byText, query, ({ code, name, area }) => `${code} ${name} ${area}`),
  ];
  return [...new Map(inOrder.map((asset) => [asset.id, asset])).values()].slice(0, SHORTLIST);
}
