import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { Problem } from '@/models/problem';
import type { OidcSettings } from '@/server/src/accounts/identityProvider';
import { readIssuerKey } from '@/server/src/licence/licenceFile';
import type { SiteOptions } from '@/server/src/site/site';

type Environment = Record<string, string | undefined>;
type SiteSettings = Omit<SiteOptions, 'clock'>;

export interface ServerSettings extends SiteSettings {
  /** Undefined for every address of the machine. */
  host: string | undefined;
  port: number;
  tls: { cert: string; key: string };
  trustedProxies: number;
  oidc: OidcSettings | undefined;
}

const DEFAULT_PORT = 8443;

function optional(env: Environment, name: string): string | undefined {
  return env[name]?.trim() || undefined;
}

function required(env: Environment, name: string, meaning: string): string {
  const value = optional(env, name);
  if (!value) throw new Problem(`${name} is not set`, `Set it to ${meaning}.`);
  return value;
}

function fileText(env: Environment, name: string, meaning: string): string {
  const path = required(env, name, `the path of ${meaning}`);
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    throw new Problem(`${name} names a file that cannot be read`, (error as Error).message);
  }
}

function wholeNumber(env: Environment, name: string, max: number): number | undefined {
  const value = optional(env, name);
  if (value === undefined) return undefined;
  if (!/^\d+$/.test(value) || Number(value) > max) {
    throw new Problem(`${name} must be a whole number from 0 to ${max}, not "${value}"`);
  }
  return Number(value);
}

function httpsAddress(env: Environment, name: string, meaning: string): string {
  const value = required(env, name, meaning);
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Problem(`${name} must be an https:// address, not "${value}"`);
  }
  return value;
}

function readLicenceKey(env: Environment): string {
  return fileText(env, 'GAUGEBOOK_LICENCE_KEY', "the licence issuer's public key, issuer.pub");
}

function readTls(env: Environment): ServerSettings['tls'] {
  const tls = {
    cert: fileText(env, 'GAUGEBOOK_TLS_CERT', "the server's certificate chain, in PEM form"),
    key: fileText(env, 'GAUGEBOOK_TLS_KEY', "the certificate's private key, in PEM form"),
  };
  try {
    if (!tls.cert || !tls.key) throw new Error('One of the files is empty.');
    createSecureContext(tls);
  } catch (error) {
    throw new Problem(
      'GAUGEBOOK_TLS_CERT and GAUGEBOOK_TLS_KEY are not a PEM certificate and its unencrypted key',
      (error as Error).message,
    );
  }
  return tls;
}

function readOidc(env: Environment): OidcSettings | undefined {
  const isWanted = Object.keys(env).some(
    (name) => name.startsWith('GAUGEBOOK_OIDC_') && optional(env, name),
  );
  if (!isWanted) return undefined;
  return {
    issuer: httpsAddress(env, 'GAUGEBOOK_OIDC_ISSUER', "the identity provider's issuer address"),
    clientId: required(env, 'GAUGEBOOK_OIDC_CLIENT_ID', "this server's id at the provider"),
    clientSecret: required(env, 'GAUGEBOOK_OIDC_CLIENT_SECRET', "that client's secret"),
    publicUrl: httpsAddress(env, 'GAUGEBOOK_OIDC_PUBLIC_URL', 'the address that phones connect to'),
    trustEmail: wholeNumber(env, 'GAUGEBOOK_OIDC_TRUST_EMAIL', 1) === 1,
  };
}

/** What the administrator's commands need. */
export function readSiteSettings(env: Environment): SiteSettings {
  return {
    dataDir: resolve(optional(env, 'GAUGEBOOK_DATA_DIR') ?? 'data'),
    licenceKey: optional(env, 'GAUGEBOOK_LICENCE_KEY') ? readLicenceKey(env) : null,
  };
}

export async function readServerSettings(env: Environment): Promise<ServerSettings> {
  const settings = {
    ...readSiteSettings(env),
    host: optional(env, 'GAUGEBOOK_HOST'),
    port: wholeNumber(env, 'GAUGEBOOK_PORT', 65_535) ?? DEFAULT_PORT,
    tls: readTls(env),
    trustedProxies: wholeNumber(env, 'GAUGEBOOK_TRUSTED_PROXIES', 10) ?? 0,
    oidc: readOidc(env),
  };
  await readIssuerKey(readLicenceKey(env));
  return settings;
}
