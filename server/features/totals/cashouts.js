// Cashouts added up by the database into groups, which the core's `summarizeCashouts` turns into totals.
import { sql } from 'kysely';
import { prepared, preparedRow } from '#server/db/prepared.js';
import { ofDates, ofPersonsDate } from './queries.js';

const groupedBy = (db, columns) =>
  db
    .selectFrom('cashouts')
    .select([...columns, 'type', 'status'])
    .select(({ fn }) => [fn.countAll().as('count'), fn.sum('amountCents').as('amountCents')])
    .select(sql`sum(case when decision = 'reversed' then "amountCents" else 0 end)`.as('reversedCents'))
    .groupBy([...columns, 'type', 'status']);

const ofCustomer = prepared((db, $) => groupedBy(db, []).where('customerId', '=', $.customerId));
export const selectCustomerGroups = ({ db }, customerId) => ofCustomer(db, { customerId });

const staffName = (eb) =>
  eb.selectFrom('users').select('displayName').whereRef('users.id', '=', 'cashouts.staffId').as('staffName');

const ofEachDay = prepared((db, $) =>
  ofDates(groupedBy(db, ['businessDate', 'staffId']), $).select(staffName),
);
export const selectDatedGroups = ({ db, storeId }, from, to) => ofEachDay(db, { storeId, from, to });

const ofDay = prepared((db, $) =>
  groupedBy(db, ['staffId'])
    .select(staffName)
    .where('storeId', '=', $.storeId)
    .where('businessDate', '=', $.date)
    .orderBy('staffId')
    .orderBy('type')
    .orderBy('status'),
);
export const selectDayGroups = ({ db, storeId }, date) => ofDay(db, { storeId, date });

const completedBy = preparedRow((db, $) =>
  ofPersonsDate(db.selectFrom('cashouts'), $)
    .select(sql`coalesce(sum("amountCents"), 0)`.as('cents'))
    .where('status', '=', 'completed'),
);
export const sumCompleted = async ({ db, storeId }, staffId, businessDate) =>
  (await completedBy(db, { storeId, staffId, businessDate })).cents;

const timesOf = prepared((db, $) =>
  ofDates(db.selectFrom('cashouts'), $)
    .select(['businessDate', 'createdAt', 'status', 'amountCents'])
    .where('staffId', '=', $.staffId)
    .orderBy('businessDate')
    .orderBy('seq'),
);
export const selectCashoutTimes = ({ db, storeId }, staffId, from, to) =>
  timesOf(db, { storeId, staffId, from, to });

const pending = preparedRow((db, $) =>
  db
    .selectFrom('cashouts')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('storeId', '=', $.storeId)
    .where(sql`status = 'pending_approval'`),
);
/** Of every date, since yesterday's may still wait for a decision. */
export const countPending = async (scope) => (await pending(scope.db, scope)).count;

const anyOn = preparedRow((db, $) =>
  db
    .selectFrom('cashouts')
    .select('seq')
    .where('storeId', '=', $.storeId)
    .where('businessDate', '=', $.date)
    .limit(sql.lit(1)),
);
export const hasCashouts = async ({ db, storeId }, date) => Boolean(await anyOn(db, { storeId, date }));
