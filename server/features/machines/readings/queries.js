import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { byFigure } from '#core/readings';
import { dialectOf, prepared } from '#server/db/prepared.js';
import { ofDates } from '../../totals/queries.js';
import { datedReadingIn, FIGURE_COLUMNS, PACKED_COLUMNS, readingIn, typedColumnsOf } from './rows.js';

const ofShift = prepared((db, $) =>
  db.selectFrom('machine_readings').selectAll().where('shiftReportId', '=', $.id),
);
export const selectReadings = async ({ db }, shift) =>
  (shift.id ? await ofShift(db, shift) : []).map((row) => ({
    id: row.id,
    ...readingIn(row),
    noActivity: row.noActivity === 1,
    keepsSecondPair: row.keepsSecondPair === 1,
  }));

export const upsertReadings = async ({ db }, shiftReportId, readings) => {
  if (readings.length === 0) return;
  const replacement = (eb) =>
    Object.fromEntries(
      [...FIGURE_COLUMNS, 'noActivity'].map((column) => [column, eb.ref(`excluded.${column}`)]),
    );
  await db
    .insertInto('machine_readings')
    .values(
      readings.map((reading) => ({
        id: randomUUID(),
        shiftReportId,
        machineId: reading.machineId,
        ...typedColumnsOf(reading),
      })),
    )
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

const updateOf = (db, shift) => db.updateTable('machine_readings').where('shiftReportId', '=', shift.id);

/** Lets later reports find the running totals of a report that was just submitted. */
export const saveMeterDates = ({ db }, shift) =>
  updateOf(db, shift).set({ meterDate: shift.businessDate }).where('in1NowCents', 'is not', null).execute();

/**
 * A draft holds only what was typed, so amounts that were worked out from totals go. An IN 2 or OUT 2 that was
 * submitted keeps its box, even if the machine has lost them since.
 */
export const returnReadingsToDraft = ({ db }, shift) =>
  updateOf(db, shift)
    .set({
      ...byFigure((figure) => sql`case when "in1BeforeCents" is null then ${sql.ref(figure)} end`),
      keepsSecondPair: sql`case when "in2Cents" + "out2Cents" > 0 then 1 else 0 end`,
      meterDate: null,
    })
    .execute();

const submittedShifts = (db) => db.selectFrom('shift_reports as shift').where('submittedAt', 'is not', null);

// A report's readings as one JSON text, which is read in half the time that a row for each takes.
const packedReadings = (db, values) =>
  db
    .selectFrom('machine_readings')
    .select(
      (dialectOf(db) === 'postgres'
        ? sql`cast(json_agg(json_build_array(${sql.join(values)})) as text)`
        : sql`json_group_array(json_array(${sql.join(values)}))`
      ).as('packed'),
    )
    .whereRef('shiftReportId', '=', 'shift.id');

const unpack = (packed) => JSON.parse(packed) ?? [];

const datedShifts = prepared((db, $) =>
  ofDates(submittedShifts(db), $)
    .innerJoin('users', 'users.id', 'staffId')
    .select(['shift.id', 'businessDate', 'staffId', 'displayName as staffName'])
    .select(packedReadings(db, PACKED_COLUMNS.map(sql.ref)).as('packed'))
    .orderBy('businessDate')
    .orderBy('submittedAt')
    .orderBy('staffId'),
);

/** Each with its report's `businessDate`, `staffId` and `staffName`, by date and then by time of submit. */
export const selectDatedReadings = async ({ db, storeId }, from, to) => {
  const readings = [];
  for (const shift of await datedShifts(db, { storeId, from, to }))
    for (const values of unpack(shift.packed)) readings.push(datedReadingIn(values, shift));
  return readings;
};

const lastMeterDates = prepared((db, $) =>
  db
    .selectFrom('machines')
    .select((eb) => [
      'id as machineId',
      eb
        .selectFrom('machine_readings')
        .select(({ fn }) => fn.max('meterDate').as('date'))
        .whereRef('machineId', '=', 'machines.id')
        .where('meterDate', '<', $.date)
        .as('date'),
    ])
    .where('storeId', '=', $.storeId),
);
/** For each machine, the last date before `date` on which its running totals were submitted, or null. */
export const selectLastMeterDates = ({ db, storeId }, date) => lastMeterDates(db, { storeId, date });

const earlierShifts = prepared((db, $) =>
  submittedShifts(db)
    .select('id')
    .where('storeId', '=', $.storeId)
    .where('businessDate', '<', $.date)
    .orderBy('businessDate', 'desc')
    .orderBy('submittedAt', 'desc')
    .orderBy('staffId', 'desc')
    .limit($.limit)
    .offset($.offset),
);
/** A page of the reports that were submitted for dates before `date`, latest first. */
export const selectEarlierShiftIds = async ({ db, storeId }, date, page) =>
  (await earlierShifts(db, { storeId, date, ...page })).map(({ id }) => id);

/** These machines' INs and OUTs in these reports, in the reports' order. */
export const selectAmounts = async ({ db }, shiftIds, machineIds) => {
  const amounts = [sql`"machineId"`, sql`"in1Cents" + "in2Cents"`, sql`"out1Cents" + "out2Cents"`];
  const shifts = await db
    .selectFrom('shift_reports as shift')
    .select(['id', packedReadings(db, amounts).where('machineId', 'in', machineIds).as('packed')])
    .where('id', 'in', shiftIds)
    .execute();
  const packedOf = new Map(shifts.map(({ id, packed }) => [id, packed]));
  return shiftIds
    .flatMap((id) => unpack(packedOf.get(id)))
    .map(([machineId, inCents, outCents]) => ({ machineId, inCents, outCents }));
};
