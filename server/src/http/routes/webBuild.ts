import { relative } from 'node:path';
import { type IRouter, static as serveFiles } from 'express';
import { contentSecurityPolicy } from 'helmet';

// Files in these folders have their content's hash in their names.
const UNCHANGING = /^(_expo|assets)[\\/]/;

const WEB_APP_POLICY = {
  defaultSrc: ["'self'"],
  // SQLite and the code scanner are WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'blob:'],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  // React Native for Web writes its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export function addWebBuildRoutes(app: IRouter, folder: string): void {
  app.use(
    '/app',
    contentSecurityPolicy({ useDefaults: false, directives: WEB_APP_POLICY }),
    serveFiles(folder, {
      setHeaders(response, file) {
        const isUnchanging = UNCHANGING.test(relative(folder, file));
        response.setHeader(
          'Cache-Control',
          isUnchanging ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    }),
  );
}
