import Fuse from 'fuse.js';
import { normaliseForSearch } from '@/models/searchText';

/** Puts first the rows that read most like the query. Ties and the rest keep their order. */
export function rankShortlist<T>(rows: T[], query: string, textOf: (row: T) => string): T[] {
  const phrase = normaliseForSearch(query);
  if (rows.length < 2 || !phrase) return rows;

  const texts = rows.map((row) => normaliseForSearch(textOf(row)));
  const fuse = new Fuse(texts, { ignoreLocation: true, ignoreFieldNorm: true, threshold: 0.2 });
  const places = new Map(fuse.search(phrase).map(({ refIndex }, place) => [refIndex, place]));
  return rows
    .map((row, index) => ({ row, place: places.get(index) ?? rows.length + index }))
    .sort((a, b) => a.place - b.place)
    .map(({ row }) => row);
}
