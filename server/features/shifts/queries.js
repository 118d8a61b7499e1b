import { prepared, preparedRow } from '#server/db/prepared.js';
import { returnReadingsToDraft } from '../machines/readings/queries.js';
import { ofPersonsDate } from '../totals/queries.js';
import { writtenRows } from '../totals/writtenRows.js';
import { rowOf, shiftIn } from './rows.js';

const ofPerson = (rows) => {
  const query = preparedRow((db, $) =>
    rows(db, $).selectAll().where('businessDate', '=', $.date).where('staffId', '=', $.staffId),
  );
  return async ({ db, storeId }, staffId, date) => {
    const row = await query(db, { storeId, staffId, date });
    return row && shiftIn(row);
  };
};
export const findShift = ofPerson((db, $) => db.selectFrom('shift_reports').where('storeId', '=', $.storeId));

/** As `findShift`, but a draft that is all blank again is not found. */
export const findWrittenShift = ofPerson((db, $) => writtenRows(db, $, 'shift_reports'));

const inRange = prepared((db, $) =>
  writtenRows(db, $, 'shift_reports', 'shift')
    .innerJoin('users', 'users.id', 'shift.staffId')
    .leftJoin('memberships as member', (join) =>
      join.onRef('member.userId', '=', 'shift.staffId').onRef('member.storeId', '=', 'shift.storeId'),
    )
    .selectAll('shift')
    .select(['users.displayName as staffName', 'member.active as authorActive'])
    .where('shift.businessDate', '>=', $.from)
    .where('shift.businessDate', '<=', $.to)
    .orderBy('shift.businessDate')
    .orderBy('shift.staffId'),
);
export const selectShifts = async ({ db, storeId }, from, to = from) =>
  (await inRange(db, { storeId, from, to })).map(shiftIn);

const latestCashouts = prepared((db, $) => {
  const paid = ofPersonsDate(db.selectFrom('cashouts'), $);
  const lastTime = paid.select(({ fn }) => fn.max('createdAt').as('createdAt'));
  return paid.select(['id', 'createdAt']).where('createdAt', '=', lastTime).orderBy('seq');
});
/** More than one only where they share a millisecond. */
export const selectLatestCashouts = ({ db, storeId }, staffId, businessDate) =>
  latestCashouts(db, { storeId, staffId, businessDate });

export const findAuthor = ({ db, storeId }, staffId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['displayName', 'active'])
    .where('storeId', '=', storeId)
    .where('userId', '=', staffId)
    .executeTakeFirst();

export const findUserName = async ({ db }, id) =>
  (await db.selectFrom('users').select('displayName').where('id', '=', id).executeTakeFirst()).displayName;

export const saveShift = ({ db }, shift) =>
  db
    .insertInto('shift_reports')
    .values(rowOf(shift))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(rowOf(shift)))
    .execute();

/** Changes nothing where that person has saved no report for the date. */
export const movePayout = (db, $) =>
  ofPersonsDate(db.updateTable('shift_reports'), $).set((eb) => ({
    payoutCents: eb('payoutCents', '+', $.cents),
    finalCents: eb('finalCents', '-', $.cents),
  }));

const payoutMove = prepared(movePayout);
export const addToPayout = ({ db, storeId }, { staffId, businessDate }, cents) =>
  payoutMove(db, { storeId, staffId, businessDate, cents });

export const returnShiftToDraft = async (tx, shift) => {
  await tx.db
    .updateTable('shift_reports')
    .set({
      status: 'draft',
      submittedAt: null,
      payoutAtSubmitCents: null,
      finalAtSubmitCents: null,
      expectedCashCents: null,
      countedThroughSeq: null,
      finishedBy: null,
      revision: shift.revision + 1,
    })
    .where('id', '=', shift.id)
    .execute();
  await returnReadingsToDraft(tx, shift);
};
