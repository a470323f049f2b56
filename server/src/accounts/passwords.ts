import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

// One of OWASP's equally strong settings: at 16 MB each, a whole shift can sign in at once.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

interface StoredPassword {
  cost: typeof COST;
  salt: string;
  key: string;
}

function derive(password: string, salt: string, cost: typeof COST): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose an accented letter.
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, cost, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64');
  const key = (await derive(password, salt, COST)).toString('base64');
  return JSON.stringify({ cost: COST, salt, key } satisfies StoredPassword);
}

export async function matchesPassword(password: string, hash: string | null): Promise<boolean> {
  if (hash === null) {
    // Takes as long as a real check, so that timing does not tell which accounts exist.
    await hashPassword(password);
    return false;
  }
  const { cost, salt, key } = JSON.parse(hash) as StoredPassword;
  return timingSafeEqual(await derive(password, salt, cost), Buffer.from(key, 'base64'));
}
