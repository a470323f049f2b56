import { readFileSync, statSync } from 'node:fs';
import { Problem } from '@/models/problem';

const MEGABYTE = 1024 * 1024;
const TEXT_MEGABYTES = 1;

export function checkInputFile(file: string, maxMegabytes: number): void {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) throw new Problem(`There is no file ${file}.`);
  if (!stats.isFile()) throw new Problem(`${file} is not a file.`);
  if (stats.size === 0) throw new Problem(`${file} is empty.`);
  if (stats.size > maxMegabytes * MEGABYTE) {
    throw new Problem(`${file} is larger than the limit of ${maxMegabytes} MB.`);
  }
}

/** A small UTF-8 file, without its byte-order mark and with plain line ends. */
export function readTextFile(file: string): string {
  checkInputFile(file, TEXT_MEGABYTES);
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new Problem(`${file} is not UTF-8 text`, 'Save it again with the UTF-8 encoding.');
  }
}
