import { validatorCompiler } from 'fastify-type-provider-zod';
import { AppError, invalidFields } from '#core/errors';
import { t } from '#core/language';
import { MAX_MACHINES } from '#core/limits';
import { body, businessDate, id } from '#core/schemas/fields';

// Path parameters mean the same in every route: `date` is a business date, and any other is a record's ID.
const describePath = ({ url, schema }) => {
  const names = url.match(/(?<=:)\w+/g);
  if (names)
    schema.params = body(
      Object.fromEntries(names.map((name) => [name, name === 'date' ? businessDate : id])),
    );
};

// `?status=` means no filter, as an HTML form would send it, and no body means an empty one.
const fillBlanks = async (request) => {
  const { schema } = request.routeOptions;
  if (schema?.body) request.body ??= {};
  if (schema?.querystring)
    request.query = Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
};

// Well above any real list. zod would describe every entry's problem first, with all other requests waiting.
const MAX_ENTRIES = 2 * MAX_MACHINES;

const refuseLongLists = async (request) => {
  if (!request.routeOptions.schema?.body || Object.getPrototypeOf(request.body) !== Object.prototype) return;
  for (const [field, value] of Object.entries(request.body)) {
    if (value instanceof Object && Object.keys(value).length > MAX_ENTRIES)
      throw invalidFields({ [field]: t('This list has too many entries') });
  }
};

const toRefusal = (problems, part) => {
  const fields = {};
  for (const { instancePath, message } of problems)
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
  return part === 'params' && !fields.date ? new AppError('not_found') : invalidFields(fields);
};

/** Validates requests with the core's schemas. */
export const acceptInput = (api) => {
  api.setValidatorCompiler(validatorCompiler);
  api.setSchemaErrorFormatter(toRefusal);
  // The tests hold answers to their schemas. Doing so here would turn a saved cashout into a 500.
  api.setSerializerCompiler(() => JSON.stringify);
  api.addHook('onRoute', describePath);
  api.addHook('preValidation', fillBlanks);
  api.addHook('preValidation', refuseLongLists);

  // Many clients name JSON as the content type of an action that has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
};

/** Bodies arrive as bytes, which decide what an upload is: Windows, for one, calls a CSV an Excel file. */
export const acceptUploads = (api) => {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, bytes) => bytes);
};
