import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { byFigure } from '#core/readings';
import { USUAL_READINGS } from '#core/unusualReadings';
import { prepared } from '#server/db/prepared.js';
import { ofDates } from '../../totals/queries.js';
import { FIGURE_COLUMNS, readingIn, typedColumnsOf } from './rows.js';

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
export const dateMeters = ({ db }, shift) =>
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
const withReadings = (query) => query.innerJoin('machine_readings', 'shiftReportId', 'shift.id');

const authors = prepared((db, $) =>
  ofDates(submittedShifts(db), $)
    .innerJoin('users', 'users.id', 'staffId')
    .select(['shift.id', 'businessDate', 'staffId', 'displayName as staffName'])
    .orderBy('businessDate')
    .orderBy('submittedAt')
    .orderBy('staffId'),
);

const figures = prepared((db, $) =>
  withReadings(ofDates(submittedShifts(db), $)).select(['shiftReportId', 'machineId', ...FIGURE_COLUMNS]),
);

/** Each with its report's `businessDate`, `staffId` and `staffName`, by date and then by time of submit. */
export const selectDatedReadings = async ({ db, storeId }, from, to) => {
  const shifts = await authors(db, { storeId, from, to });
  const shiftOf = new Map(shifts.map(({ id, ...author }) => [id, { author, readings: [] }]));
  for (const row of await figures(db, { storeId, from, to })) {
    const { author, readings } = shiftOf.get(row.shiftReportId);
    readings.push(Object.assign(readingIn(row), author));
  }
  return [...shiftOf.values()].flatMap(({ readings }) => readings);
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

const AMOUNT_OF_SIDE = { inCents: sql`"in1Cents" + "in2Cents"`, outCents: sql`"out1Cents" + "out2Cents"` };

/** By machine: its latest non-zero INs or OUTs before `date`, oldest first. */
export const selectEarlierAmounts = async ({ db, storeId }, machineIds, side, date) => {
  if (machineIds.length === 0) return new Map();
  const latest = withReadings(submittedShifts(db))
    .select([AMOUNT_OF_SIDE[side].as('cents'), 'businessDate', 'submittedAt', 'staffId'])
    .where('storeId', '=', storeId)
    .where('businessDate', '<', date)
    .whereRef('machineId', '=', 'machines.id')
    .where(AMOUNT_OF_SIDE[side], '>', sql.lit(0))
    .orderBy('businessDate', 'desc')
    .orderBy('submittedAt', 'desc')
    .orderBy('staffId', 'desc')
    .limit(sql.lit(USUAL_READINGS));
  const listed = sql`string_agg(cast(cents as text), ',' order by "businessDate", "submittedAt", "staffId")`;
  const rows = await db
    .selectFrom('machines')
    .select(['id', db.selectFrom(latest.as('latest')).select(listed.as('amounts')).as('amounts')])
    .where('id', 'in', machineIds)
    .execute();
  return new Map(rows.map(({ id, amounts }) => [id, amounts?.split(',').map(Number)]));
};
