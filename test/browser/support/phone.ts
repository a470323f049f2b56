import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type BrowserContext, chromium, expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { LOOPBACK_HOSTS } from '@/dev/certificate';
import { chromiumTrusting, PHONE_SIZE } from '@/dev/chromium';
import type { TestSite } from '@/test/support/testSite';
import { createWatchdog } from './watchdog';

export type PhoneOptions = NonNullable<Parameters<typeof chromium.launchPersistentContext>[1]>;
type Name = string | RegExp;

// The watchdog reports a request to another host. This keeps it from leaving the machine.
const LOOPBACK_ONLY = ['MAP * ~NOTFOUND', ...LOOPBACK_HOSTS.map((host) => `EXCLUDE ${host}`)];

/** A Chromium of its own, with storage on disk that outlives `close`. Names match whole. */
export class Phone {
  page!: Page;
  context!: BrowserContext;
  private readonly storage = mkdtempSync(join(tmpdir(), 'gaugebook-phone-'));
  private readonly watchdog;
  private offline = false;

  constructor(
    readonly site: Pick<TestSite, 'url' | 'origins' | 'certificate'>,
    private readonly options: PhoneOptions = {},
  ) {
    this.watchdog = createWatchdog(site.origins);
  }

  async open() {
    const { executablePath, args } = chromiumTrusting(this.site.certificate);
    this.context = await chromium.launchPersistentContext(this.storage, {
      executablePath,
      // Whether the sandbox can run is already decided in `args`.
      chromiumSandbox: true,
      viewport: PHONE_SIZE,
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      offline: this.offline,
      ...this.options,
      args: [
        ...args,
        '--no-proxy-server',
        `--host-resolver-rules=${LOOPBACK_ONLY}`,
        ...(this.options.args ?? []),
      ],
    });
    this.watchdog.watch(this.context);
    this.page = await this.openTab(this.context.pages()[0]);
    return this;
  }

  async openTab(blankTab?: Page) {
    const page = blankTab ?? (await this.context.newPage());
    await page.goto(`${this.site.url}/app/`);
    return page;
  }

  close() {
    return this.context.close();
  }

  /** Ends this phone's own processes with no chance to write anything, as the system may. */
  async kill() {
    const browser = await this.context.browser()!.newBrowserCDPSession();
    const { processInfo } = await browser.send('SystemInfo.getProcessInfo');
    const closed = this.context.waitForEvent('close');
    // Playwright starts each browser as the leader of a process group.
    process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
    await closed;
  }

  async reopen() {
    await this.close();
    await this.open();
  }

  /** Closes it for good, and gives the stray requests and console noise of its whole life. */
  async dispose() {
    const faults = this.watchdog.faults();
    await this.context?.close();
    rmSync(this.storage, { recursive: true, force: true, maxRetries: 5 });
    return faults;
  }

  /** Waits for the copy of the app that opens with no connection. */
  async waitUntilInstalled() {
    const isInstalled = () => this.page.evaluate(() => navigator.serviceWorker.controller !== null);
    await expect.poll(isInstalled, { intervals: [100], timeout: 20_000 }).toBe(true);
  }

  /** Flight mode. It lasts through `reopen`. */
  async goOffline() {
    await this.waitUntilInstalled();
    this.expectFailedRequests(/ERR_INTERNET_DISCONNECTED|fetching the script/);
    await this.context.setOffline((this.offline = true));
  }

  goOnline() {
    return this.context.setOffline((this.offline = false));
  }

  /** Allows Chromium's own console line for failures that the test causes, such as /401/. */
  expectFailedRequests(cause: RegExp) {
    this.watchdog.expectFailedRequests(cause);
  }

  role(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name) {
    return this.role('button', name);
  }

  field(name: Name) {
    return this.role('textbox', name);
  }

  /** Screens further down the stack stay in the page, so hidden text is left out. */
  text(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tap(name: Name) {
    return this.button(name).click();
  }

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  sees(text: Name) {
    return expect(this.text(text).first()).toBeVisible();
  }

  /** Fails on any serious or critical finding of axe-core on the screen as it is now. */
  async expectAccessible() {
    await this.page.evaluate(axe.source);
    const findings = async () => {
      const { violations } = await this.page.evaluate<axe.AxeResults>('axe.run()');
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
    };
    // Text that is still fading in has too little contrast, so a finding has to last.
    await expect.poll(findings).toEqual([]);
  }
}
