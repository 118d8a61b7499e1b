import { sql } from 'kysely';
import { prepared, preparedRow } from '#server/db/prepared.js';
import { ofDates, ofPersonsDate } from '../totals/queries.js';
import { writtenRows } from '../totals/writtenRows.js';

const pastDrafts = prepared((db, $) =>
  writtenRows(db, $, 'shift_reports')
    .select('businessDate')
    .where('staffId', '=', $.userId)
    .where(sql`status = 'draft'`)
    .where('businessDate', '<', $.today),
);
export const selectOwnPastDrafts = (scope) => pastDrafts(scope.db, scope);

const finished = prepared((db, $) =>
  ofDates(db.selectFrom('day_locks'), $)
    .select('businessDate')
    .unionAll(
      ofDates(db.selectFrom('shift_reports'), $)
        .select('businessDate')
        .where('staffId', '=', $.userId)
        .where(sql`status = 'submitted'`),
    ),
);
/** The dates that are locked, or for which the caller has submitted. */
export const selectFinishedDates = ({ db, storeId, userId }, from, to) =>
  finished(db, { storeId, userId, from, to });

const ownCashout = preparedRow((db, $) =>
  ofPersonsDate(db.selectFrom('cashouts'), $)
    .select('seq')
    .where(sql`status <> 'rejected'`)
    .limit(sql.lit(1)),
);
export const hasPaidOn = async ({ db, storeId, userId }, businessDate) =>
  Boolean(await ownCashout(db, { storeId, staffId: userId, businessDate }));

const setUpSteps = preparedRow((db, $) => {
  const rowsOf = (table) => db.selectFrom(table).select('storeId').where('storeId', '=', $.storeId);
  return db
    .selectFrom('stores')
    .select(({ exists, or }) => [
      exists(rowsOf('machines')).as('machines'),
      'settingsReviewed as settings',
      or([exists(rowsOf('invitations')), exists(rowsOf('memberships').where('userId', '<>', $.userId))]).as(
        'staff',
      ),
      exists(rowsOf('customers')).as('customers'),
    ])
    .where('id', '=', $.storeId)
    .where('setUpListDismissed', '=', 0);
});
export const selectSetUpSteps = (scope) => setUpSteps(scope.db, scope);
