import Fastify, { LogController } from 'fastify';
import { MINUTE_MS } from '#core/dates';
import { MAX_BODY_BYTES } from '#core/limits';
import { apiRoutes } from './api.js';
import { answerError } from './http/errors.js';
import { refusePlainHttp } from './http/security.js';
import { serveWebApp } from './http/webApp.js';
import { createMailer } from './mail/mailer.js';

/**
 * Builds the server without listening. `clock` is the only source of time. `publicUrl` is the origin for links
 * in mail, which without one carries only the code. `https` and `trustProxy` are Fastify's.
 */
export const buildApp = async ({
  db,
  clock = () => new Date(),
  logger = false,
  dataDir,
  webRoot,
  sentryDsn,
  publicUrl = null,
  smtpUrl,
  mailFrom,
  https,
  trustProxy,
  demo = false,
}) => {
  const app = Fastify({
    https,
    trustProxy,
    logger,
    // A request's address may hold a customer's name or a one-time code.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  const mailer = await createMailer({ smtpUrl, mailFrom, dataDir, clock, log: app.log });
  app.decorate('context', { db, clock, dataDir, mailer, publicUrl, demo, backups: { isFailing: false } });
  app.addHook('onClose', () => mailer.drain());
  app.setErrorHandler(answerError);
  if (!demo) refusePlainHttp(app);
  app.register(apiRoutes, { prefix: '/api/v1' });
  app.register(serveWebApp, { webRoot, sentryDsn });
  return app;
};
