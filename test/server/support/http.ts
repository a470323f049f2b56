import { randomUUID } from 'node:crypto';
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
