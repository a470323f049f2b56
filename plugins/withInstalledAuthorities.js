const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE = 'network_security_config';

// Debug builds load their JavaScript from Metro, which speaks plain HTTP.
const CLEARTEXT_BY_SOURCE_SET = { main: false, debug: true, debugOptimized: true };

/** @type {(cleartext: boolean) => string} */
const securityConfig = (cleartext) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/**
 * Makes Android trust the certificate authorities that an organisation has installed on the phone,
 * which it ignores by default, and refuse unencrypted traffic.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withInstalledAuthorities(config) {
  const withReference = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE}`;
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

  return withDangerousMod(withReference, [
    'android',
    async (mod) => {
      for (const [sourceSet, cleartext] of Object.entries(CLEARTEXT_BY_SOURCE_SET)) {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, `${RESOURCE}.xml`), securityConfig(cleartext));
      }
      return mod;
    },
  ]);
};
