import { DAY, toInstant } from '@/models/time';
import { installLicence, licenceState, requireLicence } from '@/server/src/licence/licence';
import { generateIssuerKeys, issueLicence } from '@/server/src/licence/licenceFile';
import { storeLicence } from '@/server/src/site/siteSql';
import { memorySite } from './support/memorySite';

async function siteWithIssuer() {
  const [{ site, wait }, issuer] = await Promise.all([memorySite(), generateIssuerKeys()]);
  const issue = (days: number, key = issuer.privateKey) =>
    issueLicence(key, {
      organisation: 'Test Works',
      expiresAt: toInstant(site.clock.now() + days * DAY),
    });
  return { site: { ...site, licenceKey: issuer.publicKey }, wait, issue };
}

test("a licence expires by the server's clock, and a renewal applies at once", async () => {
  const { site, wait, issue } = await siteWithIssuer();
  await expect(requireLicence(site)).rejects.toMatchObject({ status: 402 });

  expect(await installLicence(site, await issue(1))).toMatchObject({
    organisation: 'Test Works',
    licenceStatus: 'valid',
  });
  wait(DAY);
  expect((await licenceState(site)).licenceStatus).toBe('expired');
  expect((await installLicence(site, await issue(1))).licenceStatus).toBe('valid');
});

test('a licence that an editor has wrapped still installs', async () => {
  const { site, issue } = await siteWithIssuer();
  const wrapped = `\uFEFF${(await issue(1)).replace(/.{60}/g, '$&\r\n')}\r\n`;

  expect((await installLicence(site, wrapped)).licenceStatus).toBe('valid');
});

test("another issuer's licence, or an altered one, counts for nothing", async () => {
  const { site, issue } = await siteWithIssuer();
  const [header, , signature] = (await issue(1)).split('.');
  const altered = [header, (await issue(999)).split('.')[1], signature].join('.');

  for (const text of [altered, await issue(1, (await generateIssuerKeys()).privateKey), 'text']) {
    await expect(installLicence(site, text)).rejects.toThrow('not a licence signed by the issuer');
    storeLicence(site, text);
    expect((await licenceState(site)).licenceStatus).toBe('missing');
  }
});
