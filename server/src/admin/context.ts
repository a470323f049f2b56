import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { Problem } from '@/models/problem';
import type { Clock } from '@/models/time';
import { readSiteSettings } from '@/server/src/settings';
import { openSite, type SiteOnDisk, type SiteOptions, sitePaths } from '@/server/src/site/site';
import { createTerminal, type Streams, type Terminal } from './terminal';

/** What the commands are given by whoever runs them. */
export interface Surroundings extends Streams {
  env: Record<string, string | undefined>;
  /** The folder that the command was typed in. */
  cwd: string;
  clock: Clock;
}

export interface Context extends Terminal {
  /** Parses an argument that names a file or a folder. */
  path(typed: string): string;
  readPassword(): Promise<string>;
  siteOptions(): SiteOptions;
  site(): SiteOnDisk;
  /** For the commands that a new site may begin with. */
  siteOrNew(): SiteOnDisk;
  close(): void;
}

async function readPassword({ stdin, stderr }: Streams): Promise<string> {
  // With no output stream, what is typed is not shown.
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  if (stdin.isTTY) stderr.write('Password: ');
  for await (const line of lines) {
    lines.close();
    return line.replace(/^\ufeff/, '');
  }
  throw new Problem('No password came on standard input.');
}

export function createContext(surroundings: Surroundings): Context {
  const { env, cwd, clock } = surroundings;
  const terminal = createTerminal(surroundings);
  const siteOptions = (): SiteOptions => ({ ...readSiteSettings(env), clock });
  let opened: SiteOnDisk | undefined;

  function open(mayCreate: boolean): SiteOnDisk {
    const options = siteOptions();
    const isNew = !existsSync(sitePaths(options.dataDir).database);
    if (isNew && !mayCreate) {
      throw new Problem(
        `There is no site in ${options.dataDir}, or this account may not read it`,
        "Set GAUGEBOOK_DATA_DIR to the server's data folder.",
      );
    }
    opened ??= openSite(options);
    if (isNew) terminal.say(`Started a new site in ${options.dataDir}.`);
    return opened;
  }

  return {
    ...terminal,
    path: (typed) => resolve(cwd, typed),
    readPassword: () => readPassword(surroundings),
    siteOptions,
    site: () => open(false),
    siteOrNew: () => open(true),
    close: () => opened?.close(),
  };
}
