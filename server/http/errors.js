import { AppError, invalidFields } from '#core/errors';
import { isStorageFailure } from '../db/failures.js';

const toAppError = (error) => {
  if (error instanceof AppError) return error;
  if (error.statusCode === 413) return new AppError('too_large');
  if (error.statusCode < 500) return invalidFields({ body: error.message });
  return new AppError(isStorageFailure(error) ? 'storage_unavailable' : 'internal');
};

export const answerError = (error, request, reply) => {
  const answer = toAppError(error);
  // Only these fields: a database error's others quote the row, which holds customer details.
  if (answer.status >= 500)
    request.log.error({ route: request.routeOptions.url, code: error.code }, error.stack);
  if (answer.details.retryAfterSeconds) reply.header('retry-after', answer.details.retryAfterSeconds);
  return reply.code(answer.status).send(answer.toJSON());
};

export const orNotFound = (record) => {
  if (!record) throw new AppError('not_found');
  return record;
};
