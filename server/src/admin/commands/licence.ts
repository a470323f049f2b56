import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Command } from 'commander';
import { Problem } from '@/models/problem';
import { installLicence, type LicenceState, licenceState } from '@/server/src/licence/licence';
import { generateIssuerKeys, issueLicence } from '@/server/src/licence/licenceFile';
import { siteState } from '@/server/src/site/siteSql';
import type { Context } from '../context';
import { readTextFile } from '../textFile';
import { instantAt } from './arguments';
import { examples } from './help';

interface IssueOptions {
  key: string;
  organisation: string;
  expires: string;
  out: string;
}

function describe({ organisation, licenceStatus, licenceExpiresAt }: LicenceState): string {
  return licenceStatus === 'valid'
    ? `The licence for ${organisation} is valid until ${licenceExpiresAt}.`
    : `The licence for ${organisation} expired at ${licenceExpiresAt}. Nobody can sign in or send entries.`;
}

async function keygen(context: Context, folder: string): Promise<void> {
  const [privateFile, publicFile] = [join(folder, 'issuer.key'), join(folder, 'issuer.pub')];
  const taken = [privateFile, publicFile].find((file) => existsSync(file));
  if (taken) {
    throw new Problem(
      `${taken} already exists`,
      'A new key would void the licences issued with it, so choose another folder.',
    );
  }
  const { privateKey, publicKey } = await generateIssuerKeys();
  mkdirSync(folder, { recursive: true });
  writeFileSync(privateFile, `${privateKey}\n`, { mode: 0o600 });
  writeFileSync(publicFile, `${publicKey}\n`);
  context.say(`Wrote ${privateFile}, which signs licences. Keep it secret.`);
  context.say(`Wrote ${publicFile}. Point the server's GAUGEBOOK_LICENCE_KEY at it.`);
}

async function issue(context: Context, options: IssueOptions): Promise<void> {
  const { key, expires, out } = options;
  const organisation = options.organisation.trim();
  if (!organisation) throw new Problem("Give the organisation's name after --organisation.");
  if (/\.(key|pub)$/.test(out) || out === key) {
    throw new Problem(`${out} is the name of a key`, 'Give --out a name such as site.licence.');
  }
  const licence = await issueLicence(readTextFile(key), { organisation, expiresAt: expires });
  writeFileSync(out, `${licence}\n`);
  context.say(`Wrote ${out}: a licence for ${organisation} until ${expires}.`);
}

async function install(context: Context, file: string): Promise<void> {
  const text = readTextFile(file);
  context.say(`Installed. ${describe(await installLicence(context.siteOrNew(), text))}`);
}

async function show(context: Context): Promise<void> {
  const site = context.site();
  const state = await licenceState(site);
  if (state.licenceStatus !== 'missing') return context.say(describe(state));
  if (!siteState(site).licence) return context.say('The licence is missing: none is installed.');
  throw new Problem(
    'A licence is installed, but it cannot be checked',
    "Point GAUGEBOOK_LICENCE_KEY at its issuer's issuer.pub file.",
  );
}

export function addLicenceCommands(program: Command, context: Context): void {
  const licence = program
    .command('licence')
    .description('issue, install and check licences')
    .addHelpText('after', examples('licence install example.licence'));

  licence
    .command('keygen')
    .description("make an issuer's key pair: issuer.key and issuer.pub")
    .requiredOption('--out <dir>', 'the folder to write them to', context.path)
    .addHelpText('after', examples('licence keygen --out issuer'))
    .action(({ out }: { out: string }) => keygen(context, out));

  licence
    .command('issue')
    .description('sign a licence for an organisation')
    .requiredOption('--key <file>', "the issuer's private key", context.path)
    .requiredOption('--organisation <name>', 'the name that phones show')
    .requiredOption('--expires <date>', 'its last day, in UTC', instantAt('23:59:59.999Z'))
    .requiredOption('--out <file>', 'the licence file to write', context.path)
    .addHelpText(
      'after',
      examples(
        'licence issue --key issuer/issuer.key --organisation "Example Works" --expires 2030-12-31 --out example.licence',
      ),
    )
    .action((options: IssueOptions) => issue(context, options));

  licence
    .command('install')
    .description('install a licence in place of the present one; needs GAUGEBOOK_LICENCE_KEY')
    .argument('<file>', 'the licence file', context.path)
    .addHelpText('after', examples('licence install example.licence'))
    .action((file: string) => install(context, file));

  licence
    .command('show')
    .description('show whose licence is installed, and until when')
    .addHelpText('after', examples('licence show'))
    .action(() => show(context));
}
