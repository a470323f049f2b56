import { MESSAGES } from '@/models/messages';
import { Problem } from '@/models/problem';
import type { ServerStatus } from '@/models/protocol';
import { Refusal } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';
import { siteState, storeLicence } from '@/server/src/site/siteSql';
import { type Licence, verifyLicence } from './licenceFile';

export type LicenceState = Pick<
  ServerStatus,
  'organisation' | 'licenceStatus' | 'licenceExpiresAt'
>;

async function verified(site: Site, text: string | null): Promise<Licence | null> {
  if (!text || !site.licenceKey) return null;
  const { licences } = site.parsed;
  if (!licences.has(text)) licences.set(text, await verifyLicence(site.licenceKey, text));
  return licences.get(text) ?? null;
}

export async function licenceState(site: Site): Promise<LicenceState> {
  const licence = await verified(site, siteState(site).licence);
  if (!licence) return { organisation: '', licenceStatus: 'missing', licenceExpiresAt: null };
  return {
    organisation: licence.organisation,
    licenceStatus: site.clock.now() < Date.parse(licence.expiresAt) ? 'valid' : 'expired',
    licenceExpiresAt: licence.expiresAt,
  };
}

/** Takes any licence that the issuer signed, an expired one too. */
export async function installLicence(site: Site, fileText: string): Promise<LicenceState> {
  if (!site.licenceKey) {
    throw new Problem('GAUGEBOOK_LICENCE_KEY is not set', 'Point it at the issuer.pub file.');
  }
  // Mail programs and editors wrap long lines.
  const text = fileText.replace(/\s/g, '');
  if (!(await verified(site, text))) {
    throw new Problem(
      'This is not a licence signed by the issuer in GAUGEBOOK_LICENCE_KEY',
      'Check that the file is whole, and that the key is from the same issuer.',
    );
  }
  storeLicence(site, text);
  return licenceState(site);
}

/** Comes before every sign-in and every write. */
export async function requireLicence(site: Site): Promise<void> {
  if ((await licenceState(site)).licenceStatus !== 'valid') {
    throw new Refusal(402, 'licence_invalid', MESSAGES.licenceInvalid);
  }
}
