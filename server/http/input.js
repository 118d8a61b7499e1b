import { AppError, parseOrThrow } from '#core/errors';
import { body, businessDate, id } from '#core/schemas/fields';

// `?status=` means no filter, as an HTML form would send it.
const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

const validatorCompiler =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      return {
        value: parseOrThrow(schema, httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {})),
      };
    } catch (error) {
      return { error };
    }
  };

const dateParameter = body({ date: businessDate });

// Path parameters mean the same in every route: `date` is a business date, and `id` or `staffId` a record.
const checkPathParameters = async ({ params }) => {
  if ('date' in params) parseOrThrow(dateParameter, params);
  for (const name of ['id', 'staffId'].filter((key) => key in params)) {
    params[name] = id.safeParse(params[name]).data;
    if (!params[name]) throw new AppError('not_found');
  }
};

/** Validates requests with the core's schemas. */
export const acceptInput = (api) => {
  api.setValidatorCompiler(validatorCompiler);
  api.addHook('preValidation', checkPathParameters);

  // Many clients name JSON as the content type of an action that has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
};
