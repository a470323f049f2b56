import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PHONE_SSO_REDIRECT } from '@/models/protocol';
import withInstalledAuthorities from '@/plugins/withInstalledAuthorities';
import { runExpo } from '@/scripts/expoCli';

const introspected = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], 'pipe'));
const { manifest } = introspected._internal.modResults.android.manifest;
const { infoPlist } = introspected._internal.modResults.ios;
const [application] = manifest.application;

test('Android asks only for the permissions in use', () => {
  const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android allows no backup and no cleartext', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'false',
    'android:networkSecurityConfig': '@xml/network_security_config',
  });
});

test('Android trusts installed authorities, and only a debug build may reach Metro', async () => {
  const project = mkdtempSync(join(tmpdir(), 'gaugebook-android-'));
  const config = withInstalledAuthorities({ name: 'Gaugebook', slug: 'gaugebook' });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot: project } });
  const [release, debug] = ['main', 'debug'].map((sourceSet) =>
    readFileSync(join(project, `app/src/${sourceSet}/res/xml/network_security_config.xml`), 'utf8'),
  );
  rmSync(project, { recursive: true });

  expect(release).toMatch(/cleartextTrafficPermitted="false".*src="system".*src="user"/s);
  expect(debug).toContain('cleartextTrafficPermitted="true"');
});

test('iOS asks only for the permissions in use, each with its reason', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ownSentence = expect.stringMatching(/^Gaugebook .+\.$/);

  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: ownSentence,
    NSLocalNetworkUsageDescription: ownSentence,
    NSLocationWhenInUseUsageDescription: ownSentence,
    NSMicrophoneUsageDescription: ownSentence,
  });
  expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('iOS keeps App Transport Security on', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('both systems hand the single sign-on redirect to the app', () => {
  const [scheme] = PHONE_SSO_REDIRECT.split(':');

  expect(JSON.stringify(application.activity)).toContain(`"android:scheme":"${scheme}"`);
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
});
