import path from 'node:path';
import { generateSW } from 'workbox-build';
import { HASHED_NAME, NOT_A_SCREEN } from '#server/http/webApp.js';

/** Writes the worker that keeps the built app in `folder` on the phone. It answers nothing for the API. */
export const writeServiceWorker = async (folder) => {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,png,ico,woff2}', 'manifest.json'],
    globIgnores: ['**/extended-*.woff2'],
    dontCacheBustURLsMatching: HASHED_NAME,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [NOT_A_SCREEN],
    // The voucher decoder is as large as the app, and many stores have no vouchers.
    runtimeCaching: [
      {
        urlPattern: ({ url }) => /^\/assets\/.*\.wasm$/.test(url.pathname),
        handler: 'CacheFirst',
        options: { cacheName: 'decoder', expiration: { maxEntries: 2 } },
      },
    ],
    // A new version waits for the user's tap.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    babelPresetEnvTargets: ['chrome >= 80', 'safari >= 14'],
    mode: 'production',
    sourcemap: false,
  });
  // Workbox only warns of a file that it left out, and the app would not open offline without it.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
};
