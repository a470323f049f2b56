import { type IRouter, json } from 'express';
import { credentialsSchema } from '@/models/protocol';
import { endSession, signIn } from '@/server/src/accounts/sessions';
import { bearerToken, signedIn } from '@/server/src/http/signedIn';
import { signInLimits } from '@/server/src/http/signInLimits';
import { requireLicence } from '@/server/src/licence/licence';
import { parseRequest } from '@/server/src/refusal';
import type { Site } from '@/server/src/site/site';

export function addSessionRoutes(app: IRouter, site: Site): void {
  app
    .post('/v1/sessions', json(), ...signInLimits(site), async (request, response) => {
      await requireLicence(site);
      response.json(await signIn(site, parseRequest(credentialsSchema, request.body)));
    })
    .delete('/v1/sessions/current', signedIn(site), (request, response) => {
      endSession(site, bearerToken(request.headers.authorization));
      response.status(204).end();
    });
}
