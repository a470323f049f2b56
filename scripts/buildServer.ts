import { resolve } from 'node:path';
import { buildSync } from 'esbuild';

// Bundles the server's own code with models/. Its packages stay in node_modules.
buildSync({
  absWorkingDir: resolve(__dirname, '..'),
  entryPoints: { main: 'server/src/main.ts', admin: 'server/src/admin/main.ts' },
  outdir: 'server/dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  logLevel: 'info',
});
