import { randomUUID } from 'node:crypto';
import { request } from 'node:https';
import { setTimeout } from 'node:timers/promises';
import { create } from 'axios';
import type { SessionApi } from '@/api/serverApi';
import type { MediaItem } from '@/models/values';
import { startSession } from '@/server/src/accounts/sessions';
import { requireUser } from '@/server/src/accounts/users';
import { storeApplication } from '@/server/src/applications/applications';
import type { TestSite } from '@/test/support/testSite';
import { READINGS } from './forms';

export const TUS = { 'Tus-Resumable': '1.0.0' };
export const TUS_PIECE = { ...TUS, 'Content-Type': 'application/offset+octet-stream' };

function tokenOf(site: TestSite, { email }: { email: string }) {
  return startSession(site.data, requireUser(site.data, email)).token;
}

/** Adds the Readings application, and a signed-in user with every right in it. */
export async function addOperator(site: TestSite) {
  const user = await site.addUser('Operator');
  const { application } = storeApplication(site.data, READINGS);
  site.grant(user, application.id);
  return { user, application, token: tokenOf(site, user) };
}

/** Sends what the app never would, and gives back every reply as it is. */
export function rawClient(site: TestSite, user?: { email: string }) {
  return create({
    baseURL: site.url,
    allowAbsoluteUrls: false,
    httpsAgent: site.httpsAgent,
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
    headers: user ? { Authorization: `Bearer ${tokenOf(site, user)}` } : {},
  });
}

export function photoOf(sizeBytes: number): MediaItem {
  return { remoteKey: randomUUID(), kind: 'photo', mimeType: 'image/jpeg', sizeBytes };
}

export function creationHeaders({ remoteKey, mimeType, sizeBytes }: MediaItem) {
  const metadata = `id ${btoa(remoteKey)},filetype ${btoa(mimeType)}`;
  return { ...TUS, 'Upload-Length': sizeBytes, 'Upload-Metadata': metadata };
}

export async function uploadPhoto(session: SessionApi, bytes: Uint8Array) {
  const photo = photoOf(bytes.length);
  await session.beginUpload(photo);
  await session.uploadPiece(photo.remoteKey, 0, bytes);
  return photo;
}

/** Promises the whole file, sends only `part`, and gives the open request once that is stored. */
export async function sendPartOfPiece(
  site: TestSite,
  token: string,
  file: MediaItem,
  part: Buffer,
) {
  const piece = request(`${site.url}/v1/uploads/${file.remoteKey}`, {
    method: 'PATCH',
    agent: site.httpsAgent,
    headers: {
      ...TUS_PIECE,
      Authorization: `Bearer ${token}`,
      'Upload-Offset': 0,
      'Content-Length': file.sizeBytes,
    },
  });
  piece.on('error', () => undefined).write(part);
  while (site.data.media.sizeOf(file.remoteKey) !== part.length) await setTimeout(10);
  return piece;
}
