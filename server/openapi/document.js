import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { errorCatalog } from '#core/errors';
import { apiRoutes } from '../api.js';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const PREFIX = '/api/v1';

// A pattern beside each format, each integer's safe range and each record's unused input form only bury the rest.
const isNoise = (schema, key) =>
  (key === 'pattern' && schema.format) ||
  Math.abs(schema[key]) === Number.MAX_SAFE_INTEGER ||
  key.endsWith('Input');

const describeErrors = () =>
  Object.entries(errorCatalog)
    .filter(([, [status]]) => status >= 400)
    .map(([code, [status, message]]) => `- ${status} \`${code}\`: ${message}`)
    .join('\n');

/** The API as OpenAPI 3.1 text, from the routes and their schemas. */
export const buildOpenApi = async () => {
  const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
  const app = Fastify().decorate('context', {});
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Store Staff API', version, description: `Error codes:\n\n${describeErrors()}` },
      servers: [{ url: PREFIX }],
      security: [{ accessToken: [] }],
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  await app.register(apiRoutes, { prefix: PREFIX }).ready();
  function withoutNoise(key, value) {
    return isNoise(this, key) ? undefined : value;
  }
  return `${JSON.stringify(app.swagger(), withoutNoise, 2)}\n`;
};
