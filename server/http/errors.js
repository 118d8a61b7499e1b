import { AppError, invalidFields } from '#core/errors';
import { inLanguage, t } from '#core/language';
import { isDiskFull, isStorageFailure } from '../db/failures.js';
import { languageOf } from '../language.js';

// Fastify's own messages quote the address or the header that was sent.
const MAX_MESSAGE_LENGTH = 200;

const tooLarge = ({ bodyLimit }) =>
  new AppError('too_large', {
    message: () => t('This is too large to send. The limit is {size} KB', { size: bodyLimit / 1024 }),
  });

export const diskFull = () =>
  new AppError('storage_unavailable', { message: t('The server’s disk is full. Tell whoever runs it') });

const toAppError = (error, request) => {
  if (error instanceof AppError) return error;
  if (error.statusCode === 413) return tooLarge(request.routeOptions);
  if (error.statusCode < 500) return invalidFields({ body: error.message.slice(0, MAX_MESSAGE_LENGTH) });
  if (isDiskFull(error)) return diskFull();
  return new AppError(isStorageFailure(error) ? 'storage_unavailable' : 'internal');
};

export const answerError = (error, request, reply) => {
  const answer = toAppError(error, request);
  // Only these fields: a database error's others quote the row, which holds customer details.
  if (answer.status >= 500)
    request.log.error({ route: request.routeOptions.url, code: error.code }, error.stack);
  if (answer.details.retryAfterSeconds) reply.header('retry-after', answer.details.retryAfterSeconds);
  return reply.code(answer.status).send(inLanguage(languageOf(request), () => answer.toJSON()));
};
