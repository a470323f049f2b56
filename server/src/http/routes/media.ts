import { type IRouter, type RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createTusServer } from '@/server/src/http/tusServer';
import { requireLicence } from '@/server/src/licence/licence';
import { requireViewableMedia } from '@/server/src/media/attachments';
import type { SiteOnDisk } from '@/server/src/site/site';

export function addMediaRoutes(app: IRouter, site: SiteOnDisk, logger: Logger): void {
  const tus = createTusServer(site, logger);
  const upload: RequestHandler = async (request, response) => {
    await requireLicence(site);
    await tus.handle(request, response);
  };
  app
    .post('/v1/uploads', upload)
    .patch('/v1/uploads/:key', upload)
    .head('/v1/uploads/:key', (request, response) => tus.handle(request, response))
    .get('/v1/media/:key', (request, response) => {
      const file = requireViewableMedia(site, response.locals.user, request.params.key);
      response
        .attachment()
        .type(file.mimeType)
        .sendFile(file.remoteKey, { root: site.mediaDir, cacheControl: false });
    });
}
