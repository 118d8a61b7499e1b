import { prepared } from '#server/db/prepared.js';

export const ofDates = (query, $) =>
  query
    .where('storeId', '=', $.storeId)
    .where('businessDate', '>=', $.from)
    .where('businessDate', '<=', $.to);

export const ofPersonsDate = (query, $) =>
  query
    .where('storeId', '=', $.storeId)
    .where('businessDate', '=', $.businessDate)
    .where('staffId', '=', $.staffId);

const reports = prepared((db, $) => ofDates(db.selectFrom('store_reports').selectAll(), $));
export const selectStoreReports = ({ db, storeId }, from, to) => reports(db, { storeId, from, to });

export const findStoreReport = async (scope, date) => (await selectStoreReports(scope, date, date))[0];

export const saveStoreReport = ({ db }, report) =>
  db
    .insertInto('store_reports')
    .values(report)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(report))
    .execute();
