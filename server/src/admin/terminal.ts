import type { Readable, Writable } from 'node:stream';
import { SECOND } from '@/models/time';

export interface Streams {
  stdin: Readable & { isTTY?: boolean };
  stdout: Writable;
  stderr: Writable & { isTTY?: boolean };
}

/** Called for every item. `total` is left out where it is not known. */
export type Progress = (doing: string, done: number, total?: number) => void;

/** Results go to standard output, and all else to standard error. */
export interface Terminal {
  say(text: string): void;
  table(rows: string[][]): void;
  warn(text: string): void;
  fail(text: string): void;
  progress: Progress;
}

const CLEAR_LINE = '\r\x1b[K';

export function createTerminal({ stdout, stderr }: Streams): Terminal {
  // A log gets a line now and then; a screen has its last line redrawn.
  const pause = stderr.isTTY ? SECOND / 5 : 2 * SECOND;
  let nextProgressAt = performance.now() + pause;

  function print(stream: Writable, text: string): void {
    if (stderr.isTTY) stderr.write(CLEAR_LINE);
    // Text from a file must not steer the terminal.
    stream.write(`${text.replace(/(?!\n)\p{Cc}/gu, ' ')}\n`);
  }

  return {
    say: (text) => print(stdout, text),
    warn: (text) => print(stderr, `warning: ${text}`),
    fail: (text) => print(stderr, `error: ${text}`),
    table(rows) {
      const widths = (rows[0] ?? []).map((_, column) =>
        rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
      );
      const padded = rows.map((row) => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)));
      print(stdout, padded.map((row) => row.join('  ').trimEnd()).join('\n'));
    },
    progress(doing, done, total) {
      if (performance.now() < nextProgressAt) return;
      nextProgressAt = performance.now() + pause;
      const amounts = total === undefined ? [done] : [done, total];
      const text = `${doing}: ${amounts.map((amount) => amount.toLocaleString('en')).join(' of ')}`;
      stderr.write(stderr.isTTY ? CLEAR_LINE + text : `${text}\n`);
    },
  };
}
