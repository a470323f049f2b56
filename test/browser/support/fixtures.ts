import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startTestSite, type TestSite } from '@/test/support/testSite';
import { Phone, type PhoneOptions } from './phone';

interface Fixtures {
  webBuildDir: string;
  singleSignOn: boolean;
  /** A real server for this test alone, licensed and empty. */
  site: TestSite;
  /** Opens the app on one more freshly installed phone. */
  newPhone(options?: PhoneOptions): Promise<Phone>;
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  webBuildDir: [resolve(process.env.GAUGEBOOK_WEB_BUILD ?? 'dist/web'), { option: true }],
  singleSignOn: [false, { option: true }],

  site: async ({ webBuildDir, singleSignOn }, provide) => {
    if (!existsSync(join(webBuildDir, 'sw.js'))) {
      throw new Error(`${webBuildDir} holds no finished web build. Run "npm run build:web" first.`);
    }
    const site = await startTestSite({ webBuildDir, singleSignOn });
    await provide(site);
    await site.close();
  },

  newPhone: async ({ site }, provide, testInfo) => {
    const phones: Phone[] = [];
    await provide((options) => {
      const phone = new Phone(site, options);
      phones.push(phone);
      return phone.open();
    });

    if (testInfo.status !== testInfo.expectedStatus) {
      await Promise.allSettled(
        phones.map(({ page }, index) =>
          page?.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) }),
        ),
      );
    }
    const faults = await Promise.all(phones.map((phone) => phone.dispose()));
    expect(faults.flat(), 'requests to other hosts, and console errors or warnings').toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});

export { expect };
