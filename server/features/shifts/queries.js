import { randomUUID } from 'node:crypto';
import { READING_FIELDS } from '#core/formulas';
import { prepared, preparedRow } from '#server/db/prepared.js';
import { writtenRows } from '../totals/writtenRows.js';

const ofPerson = (rows) => {
  const query = preparedRow((db, $) =>
    rows(db, $).selectAll().where('businessDate', '=', $.date).where('staffId', '=', $.staffId),
  );
  return ({ db, storeId }, staffId, date) => query(db, { storeId, staffId, date });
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
export const selectShifts = ({ db, storeId }, from, to = from) => inRange(db, { storeId, from, to });

export const findAuthor = ({ db, storeId }, staffId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('displayName')
    .where('storeId', '=', storeId)
    .where('userId', '=', staffId)
    .executeTakeFirst();

export const saveShift = ({ db }, shift) =>
  db
    .insertInto('shift_reports')
    .values(shift)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(shift))
    .execute();

/** Changes nothing where that person has saved no report for the date. */
export const movePayout = (db, $) =>
  db
    .updateTable('shift_reports')
    .set((eb) => ({
      payoutCents: eb('payoutCents', '+', $.cents),
      finalCents: eb('finalCents', '-', $.cents),
    }))
    .where('storeId', '=', $.storeId)
    .where('businessDate', '=', $.businessDate)
    .where('staffId', '=', $.staffId);

const payoutMove = prepared(movePayout);
export const addToPayout = ({ db, storeId }, { staffId, businessDate }, cents) =>
  payoutMove(db, { storeId, staffId, businessDate, cents });

export const returnShiftToDraft = ({ db }, { id, revision }) =>
  db
    .updateTable('shift_reports')
    .set({
      status: 'draft',
      submittedAt: null,
      payoutAtSubmitCents: null,
      finalAtSubmitCents: null,
      revision: revision + 1,
    })
    .where('id', '=', id)
    .execute();

const ofShift = prepared((db, $) =>
  db.selectFrom('machine_readings').selectAll().where('shiftReportId', '=', $.id),
);
export const selectReadings = async ({ db }, shift) => (shift.id ? ofShift(db, shift) : []);

export const upsertReadings = async ({ db }, shiftReportId, readings) => {
  if (readings.length === 0) return;
  const replacement = (eb) =>
    Object.fromEntries(READING_FIELDS.map((field) => [field, eb.ref(`excluded.${field}`)]));
  await db
    .insertInto('machine_readings')
    .values(readings.map((reading) => ({ id: randomUUID(), shiftReportId, ...reading })))
    .onConflict((conflict) => conflict.columns(['shiftReportId', 'machineId']).doUpdateSet(replacement))
    .execute();
};

export const deleteReadings = async ({ db }, shiftReportId, machineIds) => {
  if (machineIds.length === 0) return;
  await db
    .deleteFrom('machine_readings')
    .where('shiftReportId', '=', shiftReportId)
    .where('machineId', 'in', machineIds)
    .execute();
};
