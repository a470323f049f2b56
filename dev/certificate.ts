import { createHash, X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import { generate } from 'selfsigned';
import { DAY } from '@/models/time';

export const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** All in PEM. */
export interface Certificate {
  key: string;
  cert: string;
  /** What a client trusts. Its own key is never kept, so it vouches for this certificate alone. */
  authority: string;
}

export async function createCertificate(hosts = LOOPBACK_HOSTS): Promise<Certificate> {
  const shared = {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - DAY),
    notAfterDate: new Date(Date.now() + 365 * DAY),
  } as const;
  const authority = await generate([{ name: 'commonName', value: 'Gaugebook development' }], {
    ...shared,
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  const server = await generate([{ name: 'commonName', value: 'localhost' }], {
    ...shared,
    ca: { key: authority.private, cert: authority.cert },
    extensions: [
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: hosts.map((host) =>
          isIP(host) ? { type: 7, ip: host } : { type: 2, value: host },
        ),
      },
    ],
  });
  return { key: server.private, cert: server.cert, authority: authority.cert };
}

export function isGoodFor({ cert }: Certificate, hosts: string[]): boolean {
  const parsed = new X509Certificate(cert);
  return (
    Date.parse(parsed.validTo) > Date.now() + DAY &&
    hosts.every((host) => (isIP(host) ? parsed.checkIP(host) : parsed.checkHost(host)))
  );
}

/** The name by which Chromium is told to trust one key. */
export function spkiFingerprint({ cert }: Certificate): string {
  const publicKey = new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(publicKey).digest('base64');
}
