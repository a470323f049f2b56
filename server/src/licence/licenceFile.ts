import {
  CompactSign,
  compactVerify,
  exportPKCS8,
  exportSPKI,
  generateKeyPair,
  importPKCS8,
  importSPKI,
} from 'jose';
import { z } from 'zod';
import { Problem } from '@/models/problem';
import { instantSchema } from '@/models/values';

const ALGORITHM = 'Ed25519';

const licenceSchema = z.object({ organisation: z.string(), expiresAt: instantSchema });
export type Licence = z.infer<typeof licenceSchema>;

/** Both keys as PEM text. */
export async function generateIssuerKeys(): Promise<{ privateKey: string; publicKey: string }> {
  const { privateKey, publicKey } = await generateKeyPair(ALGORITHM, { extractable: true });
  return { privateKey: await exportPKCS8(privateKey), publicKey: await exportSPKI(publicKey) };
}

/** The text of a licence file: a compact JSON Web Signature. */
export async function issueLicence(privateKey: string, licence: Licence): Promise<string> {
  const key = await importPKCS8(privateKey.trim(), ALGORITHM).catch(() => {
    throw new Problem("This is not an issuer's private key", 'Use the issuer.key file.');
  });
  return new CompactSign(new TextEncoder().encode(JSON.stringify(licenceSchema.parse(licence))))
    .setProtectedHeader({ alg: ALGORITHM })
    .sign(key);
}

export function readIssuerKey(publicKey: string): ReturnType<typeof importSPKI> {
  return importSPKI(publicKey.trim(), ALGORITHM).catch(() => {
    throw new Problem(
      "GAUGEBOOK_LICENCE_KEY is not an issuer's public key",
      'Point it at the issuer.pub file.',
    );
  });
}

/** Null unless the text is a licence that this issuer signed. */
export async function verifyLicence(publicKey: string, text: string): Promise<Licence | null> {
  const key = await readIssuerKey(publicKey);
  try {
    const { payload } = await compactVerify(text, key, { algorithms: [ALGORITHM] });
    return licenceSchema.parse(JSON.parse(new TextDecoder().decode(payload)));
  } catch {
    return null;
  }
}
