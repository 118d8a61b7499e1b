import { preparedRow } from '#server/db/prepared.js';
import { STORE_RULE_COLUMNS } from '#server/db/storeRules.js';
import { activeAnywhere } from '../users/queries.js';

/** Runs at every request. `role` is null unless the user is active in that store. */
export const selectCaller = preparedRow((db, $) =>
  db
    .selectFrom('token_pairs as pair')
    .innerJoin('users', 'users.id', 'pair.userId')
    .leftJoin('memberships as member', (join) =>
      join
        .onRef('member.userId', '=', 'pair.userId')
        .on('member.storeId', '=', $.storeId)
        .on((is) => is('member.active', '=', is.lit(1))),
    )
    .leftJoin('stores', 'stores.id', 'member.storeId')
    .select((query) => [
      'pair.userId',
      'pair.sessionId',
      'pair.seed',
      'users.displayName as userName',
      'member.role',
      'stores.name as storeName',
      ...STORE_RULE_COLUMNS,
      activeAnywhere(query, 'pair.userId'),
    ])
    .where('pair.accessHash', '=', $.accessHash)
    .where('pair.accessExpiresAt', '>', $.now),
);

export const selectPairByRefresh = ({ db, now }, refreshHash) =>
  db
    .selectFrom('token_pairs')
    .selectAll()
    .where('refreshHash', '=', refreshHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

export const selectNextPair = ({ db }, { sessionId, generation }) =>
  db
    .selectFrom('token_pairs')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('generation', '=', generation + 1)
    .executeTakeFirst();

export const insertPair = ({ db }, pair) => db.insertInto('token_pairs').values(pair).execute();

export const updatePair = ({ db }, accessHash, changes) =>
  db.updateTable('token_pairs').set(changes).where('accessHash', '=', accessHash).execute();

export const deleteSession = ({ db }, sessionId) =>
  db.deleteFrom('token_pairs').where('sessionId', '=', sessionId).execute();

export const deleteSessionsOf = ({ db }, userId, { except = '' } = {}) =>
  db.deleteFrom('token_pairs').where('userId', '=', userId).where('sessionId', '<>', except).execute();
