import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import type { Operation, ServerEntry } from '@/models/protocol';
import { systemClock } from '@/models/time';
import type { MediaItem } from '@/models/values';
import { addUser } from '@/server/src/accounts/users';
import type { User } from '@/server/src/accounts/usersSql';
import { storeApplication } from '@/server/src/applications/applications';
import { setGrant } from '@/server/src/applications/grants';
import { applyBatch } from '@/server/src/entries/batch';
import { takeTransition } from '@/server/src/entries/transitions';
import { beginUpload } from '@/server/src/media/uploads';
import { createSite } from '@/server/src/site/site';
import { siteState } from '@/server/src/site/siteSql';
import { rightsIn } from '@/test/support/siteControls';
import { READINGS, REQUESTS } from './forms';

/** The server's logic with no HTTP and no disk: two operators and a lead, who hold every right. */
export async function memorySite() {
  let now = Date.now();
  const fileSizes = new Map<string, number>();
  const flushed: string[] = [];
  const site = createSite({
    db: new Sqlite(':memory:'),
    licenceKey: null,
    clock: { ...systemClock, now: () => now },
    media: {
      create: (key) => void fileSizes.set(key, fileSizes.get(key) ?? 0),
      sizeOf: (key) => fileSizes.get(key) ?? null,
      flush: (key) => void flushed.push(key),
      remove: (key) => void fileSizes.delete(key),
    },
  });
  const readings = storeApplication(site, READINGS).application;
  const requests = storeApplication(site, REQUESTS).application;
  for (const { id } of [readings, requests]) setGrant(site, '@staff', id, rightsIn());
  const member = (name: string, ...groups: string[]) =>
    addUser(site, {
      email: `${name}@plant.example`,
      displayName: name,
      groups: ['staff', ...groups],
    });

  const send = (user: User, ...operations: unknown[]) =>
    applyBatch(site, user, { epoch: siteState(site).epoch, operations }).results;

  return {
    site,
    readings,
    requests,
    fileSizes,
    flushed,
    day: await member('day'),
    night: await member('night'),
    lead: await member('lead', 'leads'),
    wait: (time: number) => void (now += time),
    send,
    write(user: User, operation: Operation) {
      const [result] = send(user, operation);
      if (result?.status !== 200) throw new Error(`Not accepted: ${JSON.stringify(result)}`);
      return result.entry;
    },
    move: (user: User, { id, version }: ServerEntry, transition: string, comment?: string) =>
      takeTransition(site, user, id, { opId: randomUUID(), transition, version, comment }).entry,
    upload(user: User, bytesSent = 10): MediaItem {
      const file = { remoteKey: randomUUID(), mimeType: 'image/jpeg', sizeBytes: 10 };
      beginUpload(site, user, file);
      fileSizes.set(file.remoteKey, bytesSent);
      return { ...file, kind: 'photo' };
    },
  };
}
