import { generateKeyPair, SignJWT } from 'jose';
import { createIdentityProvider } from '@/server/src/accounts/identityProvider';

const ISSUER = 'https://provider.invalid';
const CHECKS = { state: 'state', nonce: 'nonce', verifier: 'v'.repeat(43) };
const email = 'operator@plant.example';

/** The email that the server takes from a provider which makes these claims. Nothing is sent. */
async function emailFrom(claims: object, trustEmail: boolean) {
  const identity = { sub: 'operator', auth_time: Math.floor(Date.now() / 1000), ...claims };
  const idToken = await new SignJWT({
    ...identity,
    iss: ISSUER,
    aud: 'gaugebook',
    nonce: CHECKS.nonce,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign((await generateKeyPair('RS256')).privateKey);
  const replies: Record<string, object> = {
    '/.well-known/openid-configuration': {
      issuer: ISSUER,
      token_endpoint: `${ISSUER}/token`,
      userinfo_endpoint: `${ISSUER}/me`,
    },
    '/token': { token_type: 'Bearer', access_token: 'access', id_token: idToken },
    '/me': identity,
  };
  return createIdentityProvider({
    issuer: ISSUER,
    publicUrl: 'https://gaugebook.invalid',
    clientId: 'gaugebook',
    clientSecret: 'unused',
    trustEmail,
    fetch: async (address) => Response.json(replies[new URL(address).pathname]),
  }).verifiedEmail(new URLSearchParams({ code: 'code', state: CHECKS.state }), CHECKS);
}

test.each([
  [true, false, email],
  [false, false, null],
  [undefined, false, null],
  [undefined, true, email],
  [false, true, null],
])('email_verified %s with trustEmail %s gives %s', async (verified, trustEmail, expected) => {
  expect(await emailFrom({ email, email_verified: verified }, trustEmail)).toBe(expected);
});

test('a login that the provider kept from an earlier shift is refused', async () => {
  await expect(
    emailFrom({ email, email_verified: true, auth_time: 1 }, false),
  ).rejects.toMatchObject({
    code: 'OAUTH_JWT_TIMESTAMP_CHECK_FAILED',
  });
});
