import { AppError } from '#core/errors';
import { msg } from '#core/language';
import { writeAccounts } from '#server/db/transactions.js';
import { codeDigest, randomCode } from '#server/secrets.js';
import { startSession } from '../sessions/service.js';
import { createStore } from '../stores/service.js';
import { findByCode, wrongCode } from '../users/codes.js';
import { hashPassword } from '../users/passwords.js';
import {
  anyUserExists,
  deleteSetupCodes,
  insertSetupCode,
  insertUser,
  selectSetupCode,
} from '../users/queries.js';

const wrongSetupCode = wrongCode(msg('This is not the set-up code. Open the link that the server printed'));

const refuseIfSetUp = async (scope) => {
  if (await anyUserExists(scope)) throw new AppError('already_set_up');
};

/** A new code, or null once an account exists. Codes printed by other runs stay good until one is used. */
export const issueSetupCode = (context) =>
  writeAccounts(context, async (scope) => {
    if (await anyUserExists(scope)) return null;
    const code = randomCode();
    await insertSetupCode(scope, codeDigest(code));
    return code;
  });

/** A new store and a new account as its manager, signed in. `precondition` runs in the same transaction. */
export const createStoreWithManager = async (
  context,
  { storeName, timezone, password, ...account },
  precondition,
) => {
  const passwordHash = await hashPassword(password);
  return writeAccounts(context, async (scope) => {
    await precondition?.(scope);
    await deleteSetupCodes(scope);
    const userId = await insertUser(scope, { ...account, passwordHash });
    await createStore({ ...scope, userId }, { name: storeName, timezone });
    return startSession(scope, userId);
  });
};

export const setUp = async (scope, { code, ...details }) => {
  await refuseIfSetUp(scope);
  await findByCode(scope, () => selectSetupCode(scope, codeDigest(code)), wrongSetupCode);
  return createStoreWithManager(scope, details, refuseIfSetUp);
};
