import { sql } from 'kysely';
import { prepared, preparedRow } from '#server/db/prepared.js';
import { STORE_RULE_COLUMNS } from '#server/db/storeRules.js';
import { readingSumsBy } from '../days/queries.js';
import { ofDates } from '../totals/queries.js';

const completed = preparedRow((db, $) =>
  ofDates(db.selectFrom('cashouts'), $)
    .where(sql`status = 'completed'`)
    .select(sql`coalesce(sum("amountCents"), 0)`.as('cents')),
);
export const sumCompletedCashouts = async ({ db, storeId }, from, to) =>
  (await completed(db, { storeId, from, to })).cents;

const ofMachine = prepared((db, $) =>
  readingSumsBy(db, $, 'businessDate').where('machineId', '=', $.machineId).orderBy('businessDate'),
);
/** For each date, the machine's submitted readings added into one. */
export const sumReadingsByDate = ({ db, storeId }, machineId, from, to) =>
  ofMachine(db, { storeId, machineId, from, to });

const storeRules = preparedRow((db, $) =>
  db.selectFrom('stores').select(STORE_RULE_COLUMNS).where('id', '=', $.storeId),
);
export const findStoreRules = ({ db }, storeId) => storeRules(db, { storeId });
