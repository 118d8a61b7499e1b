import { readFileSync } from 'node:fs';
import Fastify from 'fastify';
import * as z from 'zod';
import { errorCatalog } from '#core/errors';
import { apiRoutes } from '../api.js';
import { records, Refusal } from './records.js';
import { repliesOf } from './replies.js';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const PREFIX = '/api/v1';
const referenceTo = (name) => `#/components/schemas/${name}`;

// Zod adds a pattern beside each format and the safe range to each integer, which only bury the rest.
const tidy = ({ jsonSchema }) => {
  if (jsonSchema.format) delete jsonSchema.pattern;
  for (const bound of ['minimum', 'maximum']) {
    if (Math.abs(jsonSchema[bound]) === Number.MAX_SAFE_INTEGER) delete jsonSchema[bound];
  }
};

const withoutHeader = ({ $schema, $id, $defs, ...schema }) => schema;

const toJsonSchema = (schema) => {
  const name = records.get(schema)?.id;
  if (name) return { $ref: referenceTo(name) };
  const generated = withoutHeader(z.toJSONSchema(schema, { io: 'input', metadata: records, override: tidy }));
  return JSON.parse(JSON.stringify(generated).replaceAll('#/$defs/', referenceTo('')));
};

const contentOf = (body) =>
  typeof body === 'string' ? { [body]: {} } : { 'application/json': { schema: toJsonSchema(body) } };

const parametersOf = ({ url, schema }) => {
  const inPath = [...url.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', format: name === 'date' ? 'date' : 'uuid' },
  }));
  const { properties = {}, required = [] } = schema.querystring ? toJsonSchema(schema.querystring) : {};
  const inQuery = Object.entries(properties).map(([name, property]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema: property,
  }));
  return [...inPath, ...inQuery];
};

const CALLERS = {
  anyone: 'Needs no session.',
  user: 'For anyone signed in.',
  member: 'For the store’s staff and managers.',
  manager: 'For managers only.',
};

const operationOf = (route) => {
  const { schema, config } = route;
  const successes = Object.entries(repliesOf(route)).map(([status, body]) => [
    status,
    { description: status === '201' ? 'Created' : 'Done', ...(body && { content: contentOf(body) }) },
  ]);
  return {
    summary: schema.summary,
    description: CALLERS[config.access],
    ...(config.access === 'anyone' && { security: [] }),
    parameters: parametersOf(route),
    ...(schema.body && { requestBody: { content: contentOf(schema.body) } }),
    responses: { ...Object.fromEntries(successes), default: { $ref: '#/components/responses/Error' } },
  };
};

const listRoutes = async () => {
  const routes = [];
  const app = Fastify({ exposeHeadRoutes: false }).decorate('context', {});
  app.addHook('onRoute', (route) => routes.push(route));
  await app.register(apiRoutes, { prefix: PREFIX }).ready();
  return routes;
};

const describeErrors = () =>
  Object.entries(errorCatalog)
    .filter(([, [status]]) => status >= 400)
    .map(([code, [status, message]]) => `- ${status} \`${code}\`: ${message}`)
    .join('\n');

/** The API as OpenAPI 3.1, from the routes and the schemas that validate their requests. */
export const buildOpenApi = async () => {
  const paths = {};
  for (const route of await listRoutes()) {
    const path = route.url.slice(PREFIX.length).replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  const { schemas } = z.toJSONSchema(records, { uri: referenceTo, override: tidy });
  const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
  return {
    openapi: '3.1.0',
    info: { title: 'Store Staff API', version },
    servers: [{ url: PREFIX }],
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: describeErrors(), content: contentOf(Refusal) } },
      schemas: Object.fromEntries(
        Object.entries(schemas).map(([name, schema]) => [name, withoutHeader(schema)]),
      ),
    },
  };
};
