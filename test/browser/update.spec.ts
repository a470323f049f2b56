import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support/fixtures';
import { startShift } from './support/smallPlant';
import { openApplication, row } from './support/steps';

const NEXT_TITLE = 'Gaugebook, next release';

test.use({
  webBuildDir: async ({ webBuildDir }, provide, testInfo) => {
    const copy = testInfo.outputPath('web');
    cpSync(webBuildDir, copy, { recursive: true });
    await provide(copy);
  },
});

/** Changes the page, and its revision in the service worker's list, as a new build would. */
function deployNextRelease(folder: string) {
  const edit = (name: string, from: RegExp, to: string) =>
    writeFileSync(join(folder, name), readFileSync(join(folder, name), 'utf8').replace(from, to));
  edit('index.html', /(?<=<title>)[^<]+/, NEXT_TITLE);
  edit('sw.js', /(?<="index\.html",revision:")\w+/, 'next');
}

test('an update waits for the user, and keeps the draft', async ({ site, phone, webBuildDir }) => {
  await startShift(site, phone);
  await phone.waitUntilInstalled();
  await phone.tap('New entry');
  await phone.fill({ Summary: 'Half typed' });

  deployNextRelease(webBuildDir);
  await phone.page.evaluate(
    async () => void (await (await navigator.serviceWorker.ready).update()),
  );

  await phone.sees('An update is ready');
  await phone.fill({ Pressure: '7.4' });
  await phone.tap('Restart');

  await expect(phone.page).toHaveTitle(NEXT_TITLE);
  await openApplication(phone, 'Gauge check');
  await row(phone, 'Half typed').click();
  await expect(phone.field('Pressure')).toHaveValue('7.4');
});
