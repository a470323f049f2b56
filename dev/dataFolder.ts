import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Problem } from '@/models/problem';
import { DAY, systemClock, toInstant } from '@/models/time';
import { installLicence } from '@/server/src/licence/licence';
import { generateIssuerKeys, issueLicence } from '@/server/src/licence/licenceFile';
import { openSite, type SiteOnDisk, sitePaths } from '@/server/src/site/site';
import { type Certificate, createCertificate, isGoodFor } from './certificate';
import { DEMO_ORGANISATION } from './demo/accounts';
import { seedDemoPlant } from './demo/seed';

export const AUTHORITY_FILE = 'dev-authority.crt';
const CERTIFICATE_FILE = 'dev-certificate.json';
const ISSUER_PUBLIC_FILE = 'dev-issuer.pub';
const ISSUER_PRIVATE_FILE = 'dev-issuer.key';
const OWNER_ONLY = { mode: 0o600 };
const LICENCE_LIFE = 3650 * DAY;

/** Kept between runs, so that a phone has to trust it only once. */
export async function keptCertificate(dataDir: string, hosts: string[]): Promise<Certificate> {
  const file = join(dataDir, CERTIFICATE_FILE);
  const kept = existsSync(file) && (JSON.parse(readFileSync(file, 'utf8')) as Certificate);
  if (kept && isGoodFor(kept, hosts)) return kept;

  const certificate = await createCertificate(hosts);
  writeFileSync(join(dataDir, AUTHORITY_FILE), certificate.authority);
  writeFileSync(file, JSON.stringify(certificate), OWNER_ONLY);
  return certificate;
}

/** Works in a side folder, so that an interrupted first run leaves no half-made plant. */
async function createDemoPlant(dataDir: string): Promise<void> {
  const { privateKey, publicKey } = await generateIssuerKeys();
  writeFileSync(join(dataDir, ISSUER_PUBLIC_FILE), publicKey);
  writeFileSync(join(dataDir, ISSUER_PRIVATE_FILE), privateKey, OWNER_ONLY);

  const sideDir = join(dataDir, 'seeding');
  rmSync(sideDir, { recursive: true, force: true });
  const site = openSite({ dataDir: sideDir, licenceKey: publicKey, clock: systemClock });
  const terms = {
    organisation: DEMO_ORGANISATION,
    expiresAt: toInstant(Date.now() + LICENCE_LIFE),
  };
  await installLicence(site, await issueLicence(privateKey, terms));
  await seedDemoPlant(site);
  site.close();
  renameSync(sitePaths(sideDir).database, sitePaths(dataDir).database);
  rmSync(sideDir, { recursive: true });
}

export async function openDemoPlant(dataDir: string): Promise<SiteOnDisk> {
  if (!existsSync(sitePaths(dataDir).database)) await createDemoPlant(dataDir);
  const issuerFile = join(dataDir, ISSUER_PUBLIC_FILE);
  if (!existsSync(issuerFile)) {
    throw new Problem(
      `${dataDir} holds data that is not the demo plant's`,
      'Unset GAUGEBOOK_DATA_DIR, or point it at an empty folder.',
    );
  }
  return openSite({ dataDir, licenceKey: readFileSync(issuerFile, 'utf8'), clock: systemClock });
}
