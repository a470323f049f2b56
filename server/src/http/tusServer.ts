import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { FileStore } from '@tus/file-store';
import { ERRORS, Server, Upload } from '@tus/server';
import type { Logger } from 'pino';
import { authenticate } from '@/server/src/accounts/sessions';
import type { User } from '@/server/src/accounts/usersSql';
import { findUpload } from '@/server/src/media/mediaSql';
import { beginUpload, resumeUpload } from '@/server/src/media/uploads';
import { Refusal } from '@/server/src/refusal';
import type { SiteOnDisk } from '@/server/src/site/site';
import { explain } from './errors';
import { bearerToken } from './signedIn';

/** Keeps only the bytes. All else about an upload is in the database, and so in its backups. */
class SiteFileStore extends FileStore {
  private readonly site: SiteOnDisk;

  constructor(site: SiteOnDisk) {
    super({ directory: site.mediaDir });
    this.site = site;
    this.extensions = ['creation'];
  }

  /** `beginUpload` has made the file, which `FileStore` would empty on a repeated POST. */
  override async create(upload: Upload): Promise<Upload> {
    return upload;
  }

  override async getUpload(id: string): Promise<Upload> {
    const size = findUpload(this.site, id)?.sizeBytes;
    const offset = size === undefined ? null : this.site.media.sizeOf(id);
    if (offset === null) throw ERRORS.FILE_NOT_FOUND;
    return new Upload({ id, size, offset });
  }
}

export function createTusServer(site: SiteOnDisk, logger: Logger): Server {
  const userOf = ({ headers }: Pick<Request, 'headers'>): User =>
    authenticate(site, bearerToken(headers.get('authorization')));

  return new Server({
    path: '/v1/uploads',
    datastore: new SiteFileStore(site),
    relativeLocation: true,
    allowedOrigins: [],

    namingFunction(_request, metadata) {
      if (!metadata?.id) throw new Refusal(400, 'bad_request', 'Upload-Metadata needs an id');
      return metadata.id;
    },

    async onUploadCreate(request, { id, size = 0, metadata }) {
      // Bytes sent with a repeated POST would be written over those already held.
      if (request.headers.get('content-type') === 'application/offset+octet-stream') {
        throw new Refusal(400, 'bad_request', "Send the file's bytes with PATCH");
      }
      const file = { remoteKey: id, sizeBytes: size, mimeType: metadata?.filetype ?? '' };
      beginUpload(site, userOf(request), file);
      return {};
    },

    async onIncomingRequest(request, id) {
      if (request.method !== 'POST') resumeUpload(site, userOf(request), id);
    },

    // Flushing here, off the main thread, leaves little for the entry's own flush to wait on.
    async onUploadFinish(_request, { id }) {
      const file = await open(join(site.mediaDir, id));
      await file.sync().finally(() => file.close());
      return {};
    },

    onResponseError(_request, error) {
      // tus answers 501 to an extension that is turned off, which is the caller's mistake.
      const failure =
        'status_code' in error
          ? new Refusal(
              error.status_code === 501 ? 400 : error.status_code,
              'upload_failed',
              error.body.trim(),
            )
          : error;
      const { status, code, message } = explain(failure, logger);
      return { status_code: status, body: JSON.stringify({ code, message }) };
    },
  });
}
