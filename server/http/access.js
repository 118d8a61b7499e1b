import { AppError } from '#core/errors';
import { id } from '#core/schemas/fields';
import { atPresent } from '#server/db/transactions.js';
import { authenticate } from '#server/features/sessions/service.js';
import { requireManagedStores } from '#server/features/stores/asManager.js';
import { languageOf } from '#server/language.js';

const bearerToken = ({ authorization = '' }) => /^Bearer +(\S+)$/i.exec(authorization)?.[1];

const scopeOf = async ({ db, clock }, request) => {
  const { access } = request.routeOptions.config;
  const language = languageOf(request);
  if (access === 'anyone') return { db, clock, language, address: request.ip };

  const inStore = 'storeId' in request.params;
  const storeId = (inStore && id.safeParse(request.params.storeId).data) || '';
  const caller = await authenticate({ db, clock }, bearerToken(request.headers), storeId);
  const { userId, userName, role, storeName } = caller;
  if (!inStore) {
    const scope = { db, clock, language, userId, userName, sessionId: caller.sessionId };
    if (access === 'manager') await requireManagedStores(scope);
    return scope;
  }
  if (!role || (access === 'manager' && role !== 'manager')) throw new AppError('forbidden');
  return atPresent({ db, clock, language, userId, userName, role, storeId, storeName }, caller);
};

/** Sets `request.scope`, or refuses the caller before the body is read. */
export const enforceAccess = (api) => {
  api.decorateRequest('scope', null);
  api.addHook('onRequest', async (request) => {
    if (!request.is404) request.scope = await scopeOf(api.context, request);
  });
};
