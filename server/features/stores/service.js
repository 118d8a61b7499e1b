import { randomUUID } from 'node:crypto';
import { invalidFields } from '#core/errors';
import { insertMembership, insertStore } from './queries.js';

const checkedTimezone = (typed) => {
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone;
    // Intl also swaps some names for their old spelling (Kolkata for Calcutta), so take only its letter case.
    return known.toLowerCase() === typed.toLowerCase() ? known : typed;
  } catch {
    throw invalidFields({ timezone: 'Choose a timezone like America/New_York' });
  }
};

/** Within `writeAccounts`. The scope's user becomes the store's manager. */
export const createStore = async (scope, { id = randomUUID(), name, timezone }) => {
  const store = { id, name, timezone: checkedTimezone(timezone), createdAt: scope.now };
  await insertStore(scope, store);
  await insertMembership({ ...scope, storeId: id }, scope.userId, 'manager');
  return store;
};
