import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { failedAs } from '@/api/apiError';
import type { SessionApi } from '@/api/serverApi';
import type { ServerEntry } from '@/models/protocol';
import { MINUTE } from '@/models/time';
import { allPages, createOf, write } from '@/test/support/siteControls';
import { startTestSite, type TestSite } from '@/test/support/testSite';
import { killServers, startServer } from './support/builtServer';
import { READINGS } from './support/forms';
import { addOperator, photoOf } from './support/http';

const KILLS = 50;
const PIECE_BYTES = 32 * 1024;
const FILE_BYTES = 3 * PIECE_BYTES;

/** Work that a phone repeats, on whichever server is up, until it is acknowledged. */
type Job = (session: SessionApi) => Promise<void>;

let site: TestSite;
beforeEach(async () => void (site = await startTestSite()));
afterEach(() => killServers().then(site.close));

const acknowledged: ServerEntry[] = [];
const files = new Map<string, Buffer>();

function entryJob(values = {}): Job {
  const operation = createOf({ ...READINGS, configVersion: 1 }, values);
  return async (session) => void acknowledged.push(await write(session, operation));
}

function photoJob(): Job {
  const bytes = randomBytes(FILE_BYTES);
  const photo = photoOf(FILE_BYTES);
  const attach = entryJob({ photos: [photo] });
  let sent = 0;
  return async (session) => {
    if (sent === 0) await session.beginUpload(photo);
    const held = await session.uploadOffset(photo.remoteKey);
    expect(held).toBeGreaterThanOrEqual(sent);
    for (sent = Number(held); sent < FILE_BYTES;) {
      sent = await session.uploadPiece(
        photo.remoteKey,
        sent,
        bytes.subarray(sent, sent + PIECE_BYTES),
      );
    }
    await attach(session);
    files.set(photo.remoteKey, bytes);
  };
}

function phoneDoing(nextJob: () => Job): Job {
  let job = nextJob();
  return async (session) => {
    try {
      for (; ; job = nextJob()) await job(session);
    } catch (error) {
      if (!failedAs(error, 'unreachable')) throw error;
    }
  };
}

test(
  `all that the server acknowledged is there, once, after ${KILLS} kills`,
  async () => {
    const { token } = await addOperator(site);
    // With no other connection open, each start has to recover the database by itself.
    site.data.close();
    const phones = [entryJob, entryJob, entryJob, photoJob, photoJob].map(phoneDoing);

    for (let kill = 0; kill < KILLS; kill++) {
      const server = await startServer(site);
      const filesBefore = files.size;
      const working = Promise.all(phones.map((phone) => phone(server.api.session(token))));
      while (files.size === filesBefore) {
        if (await Promise.race([working, setTimeout(2)]))
          throw new Error('The server stopped by itself');
      }
      await setTimeout(kill);
      server.signal('SIGKILL');
      await Promise.all([working, server.ended]);
    }

    const session = (await startServer(site)).api.session(token);
    const pages = await allPages((cursor) => session.changes({ cursor, limit: 500 }));
    const stored = new Map(
      pages.flatMap(({ entries }) => entries).map((entry) => [entry.id, entry]),
    );
    expect(acknowledged.map(({ id }) => stored.get(id))).toEqual(acknowledged);
    expect([...stored.values()].filter(({ version }) => version !== 1)).toEqual([]);
    expect(stored.size - acknowledged.length).toBeLessThanOrEqual(phones.length);
    for (const [key, bytes] of files) {
      expect(bytes.equals(await session.mediaPiece(key, 0, FILE_BYTES))).toBe(true);
    }
    const db = new Sqlite(site.data.db.name);
    expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
    db.close();
  },
  10 * MINUTE,
);
