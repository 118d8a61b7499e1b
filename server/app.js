import Fastify, { LogController } from 'fastify';
import { MAX_BODY_BYTES } from '#core/limits';
import { apiRoutes } from './api.js';
import { answerError } from './http/errors.js';
import { serveWebApp } from './http/webApp.js';
import { createMailer } from './mail/mailer.js';

/**
 * Builds the server without listening. `clock` is the only source of time. `publicUrl` is the origin for links
 * in mail, which without one carries only the code.
 */
export const buildApp = async ({
  db,
  clock = () => new Date(),
  logger = false,
  dataDir,
  webRoot,
  publicUrl = null,
  smtpUrl,
  mailFrom,
}) => {
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
  });
  const mailer = await createMailer({ smtpUrl, mailFrom, dataDir, clock, log: app.log });
  app.decorate('context', { db, clock, dataDir, mailer, publicUrl });
  app.addHook('onClose', () => mailer.drain());
  app.setErrorHandler(answerError);
  app.register(apiRoutes, { prefix: '/api/v1' });
  serveWebApp(app, webRoot);
  return app;
};
