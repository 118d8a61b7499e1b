import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { AppError } from '#core/errors';
import { t } from '#core/language';
import { securePages } from './security.js';

// Expo puts a hash of the contents in the name of each bundle and asset.
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export const NOT_A_SCREEN = /^\/(api|assets|_expo)(\/|$)/;

const cacheControlFor = (file) =>
  HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';

const isAppScreen = ({ method, url }) => {
  const [path] = url.split('?');
  return ['GET', 'HEAD'].includes(method) && !NOT_A_SCREEN.test(path) && !extname(path);
};

export const hasWebApp = (webRoot) => Boolean(webRoot) && existsSync(join(webRoot, 'index.html'));

/** Serves the built web app, if there is one. A deep link gets its page; a missing file does not. */
export const serveWebApp = async (app, { webRoot, sentryDsn }) => {
  await securePages(app, sentryDsn);
  const isBuilt = hasWebApp(webRoot);
  if (isBuilt) {
    app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      dotfiles: 'ignore',
      setHeaders: (response, file) =>
        response.setHeader('cache-control', cacheControlFor(file)).setHeader('vary', 'accept-encoding'),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!isAppScreen(request)) throw new AppError('not_found');
    if (isBuilt) return reply.sendFile('index.html');
    throw new AppError('not_found', { message: t('The web app is not built. The API is under /api/v1') });
  });
};
