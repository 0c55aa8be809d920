import { generateSW } from 'workbox-build';

/**
 * Precaches the whole web build. A new version waits until every tab of the old one has closed, so
 * an update never reloads a page under an edit or removes a chunk that an open page still needs.
 */
async function generateServiceWorker(buildDirectory = 'dist'): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: buildDirectory,
    globPatterns: ['**/*'],
    // The default ignores node_modules, under which Expo exports the fonts.
    globIgnores: ['metadata.json'],
    swDest: `${buildDirectory}/service-worker.js`,
    navigateFallback: '/index.html',
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker precaches ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

void generateServiceWorker(process.argv[2]);
