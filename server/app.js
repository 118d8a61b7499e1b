import Fastify from 'fastify';
import { MAX_BODY_BYTES } from '#core/limits';
import { apiRoutes } from './api.js';
import { answerError } from './http/errors.js';

/** Builds the server without listening. `clock` is the only source of time. */
export const buildApp = async ({ db, clock = () => new Date(), logger = false }) => {
  const app = Fastify({ logger, disableRequestLogging: true, bodyLimit: MAX_BODY_BYTES });
  app.decorate('context', { db, clock });
  app.setErrorHandler(answerError);
  app.register(apiRoutes, { prefix: '/api/v1' });
  return app;
};
