import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { Readable, Writable } from 'node:stream';
import type { ServerEntry } from '@/models/protocol';
import { systemClock } from '@/models/time';
import type { MediaItem, Values } from '@/models/values';
import { addUser } from '@/server/src/accounts/users';
import type { User } from '@/server/src/accounts/usersSql';
import { runAdmin } from '@/server/src/admin/runAdmin';
import { requireApplication } from '@/server/src/applications/applications';
import { applyBatch } from '@/server/src/entries/batch';
import { beginUpload } from '@/server/src/media/uploads';
import { openSite, type SiteOnDisk } from '@/server/src/site/site';
import { siteState } from '@/server/src/site/siteSql';

export const EXAMPLES = resolve(__dirname, '../../docs/examples');

/** An administrator at a terminal in an empty folder, with a second connection to the site. */
export class Desk {
  readonly folder = mkdtempSync(join(tmpdir(), 'gaugebook-admin-'));
  readonly dataDir = this.path('data');
  readonly env: Record<string, string> = { GAUGEBOOK_DATA_DIR: this.dataDir };
  private opened?: SiteOnDisk;

  path(name: string) {
    return join(this.folder, name);
  }

  write(name: string, content: string | Buffer) {
    writeFileSync(this.path(name), content);
    return name;
  }

  async run(command: string | string[], input = '') {
    const printed = { out: '', err: '' };
    const into = (name: 'out' | 'err') =>
      new Writable({
        write(chunk, _encoding, done) {
          printed[name] += chunk;
          done();
        },
      });
    const status = await runAdmin(Array.isArray(command) ? command : command.split(' '), {
      env: this.env,
      cwd: this.folder,
      clock: systemClock,
      stdin: Readable.from([input]),
      stdout: into('out'),
      stderr: into('err'),
    });
    return { status, ...printed };
  }

  /** Runs a command that must succeed, and gives all that it printed. */
  async ok(command: string | string[], input?: string) {
    const result = await this.run(command, input);
    if (result.status !== 0) throw new Error(`"${command}" failed: ${result.err}`);
    return result.out + result.err;
  }

  /** Runs a command that must fail without a stack trace, and gives its complaint. */
  async refused(command: string | string[], input?: string) {
    const { status, err } = await this.run(command, input);
    expect(status).toBe(1);
    expect(err).not.toMatch(/^\s+at /m);
    return err;
  }

  get site() {
    return (this.opened ??= openSite({
      dataDir: this.dataDir,
      licenceKey: null,
      clock: systemClock,
    }));
  }

  closeSite() {
    this.opened?.close();
    this.opened = undefined;
  }

  addUser(displayName: string, groups: string[]) {
    const email = `${displayName.toLowerCase()}@example.com`;
    return addUser(this.site, { email, displayName, groups });
  }

  upload(user: User, bytes: string): MediaItem {
    const file = { remoteKey: randomUUID(), mimeType: 'image/jpeg', sizeBytes: bytes.length };
    beginUpload(this.site, user, file);
    writeFileSync(join(this.site.mediaDir, file.remoteKey), bytes);
    return { ...file, kind: 'photo' };
  }

  /** Sends an entry as a phone would: a new one, or a change to `base`. */
  send(
    user: User,
    applicationId: string,
    values: Values,
    { base, at = '2026-03-10T12:00:00.000Z' }: { base?: ServerEntry; at?: string } = {},
  ) {
    const operation = {
      opId: randomUUID(),
      op: base ? 'update' : 'create',
      id: base?.id ?? randomUUID(),
      applicationId,
      configVersion: requireApplication(this.site, applicationId).configVersion,
      version: base?.version ?? 0,
      baseOpId: base?.opId ?? null,
      values,
      createdAt: base?.createdAt ?? at,
      updatedAt: at,
    };
    const { epoch } = siteState(this.site);
    const [result] = applyBatch(this.site, user, { epoch, operations: [operation] }).results;
    if (result?.status !== 200) throw new Error(`The entry was refused: ${result?.message}`);
    return result.entry;
  }

  remove() {
    this.closeSite();
    rmSync(this.folder, { recursive: true });
  }
}
