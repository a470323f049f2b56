import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_ACCOUNTS, DEMO_ORGANISATION, DEMO_PASSWORD } from '@/dev/demo/accounts';
import { AREAS } from '@/dev/demo/areas';
import { createFakeDevice } from '@/test/support/fakeDevice';
import { createFakeServer } from '@/test/support/fakeServer';

/** Each folder with the files that must be in it, so that a missing build cannot pass. */
const BUILDS = [
  { folder: 'dist/web', holds: ['_expo/static/js/web'], script: 'build:web' },
  {
    folder: 'dist/phones',
    holds: ['_expo/static/js/android', '_expo/static/js/ios'],
    script: 'build:phones',
  },
  { folder: 'server/dist', holds: ['main.mjs', 'admin.mjs'], script: 'build:server' },
];

/** Text that only the demo and the fakes hold. A minifier renames code, but leaves text alone. */
async function giveaways(): Promise<string[]> {
  const fakeStatus = await createFakeServer().api.status();
  const fakeCapture = createFakeDevice().captureOf(new Uint8Array());
  return [
    DEMO_PASSWORD,
    DEMO_ORGANISATION,
    ...Object.values(DEMO_ACCOUNTS).map(({ email }) => email),
    ...AREAS.flatMap(({ pumps }) => Object.values(pumps)),
    fakeStatus.organisation,
    `${new URL(fakeCapture.uri).protocol}//`,
  ];
}

function faultsIn({ folder, holds, script }: (typeof BUILDS)[number], texts: string[]): string[] {
  if (!holds.every((part) => existsSync(join(folder, part)))) {
    return [`${folder} is not built. Run "npm run ${script}" first.`];
  }
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((file) => statSync(file).isFile())
    .flatMap((file) => {
      const bytes = readFileSync(file);
      return texts.filter((text) => bytes.includes(text)).map((text) => `${file} holds "${text}"`);
    });
}

async function checkBuilds(): Promise<void> {
  const texts = await giveaways();
  const faults = BUILDS.flatMap((build) => faultsIn(build, texts));
  if (faults.length === 0) return console.log('No build holds a test login, demo data or a fake.');
  console.error(faults.join('\n'));
  process.exitCode = 1;
}

void checkBuilds();
