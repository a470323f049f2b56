import { join, resolve } from 'node:path';
import { generateSW } from 'workbox-build';
import { PROJECT_ROOT, runExpo } from './expoCli';

async function buildWeb(folder: string): Promise<void> {
  runExpo(['export', '--platform', 'web', '--output-dir', folder]);

  const { count, size, warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    cacheId: 'gaugebook',
    globDirectory: folder,
    globPatterns: ['**/*'],
    // In place of the default, which would skip the fonts and WebAssembly in assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: 'index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A warning means a file that would be missing offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Offline copy: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}

void buildWeb(resolve(process.argv[2] ?? join(PROJECT_ROOT, 'dist/web')));
