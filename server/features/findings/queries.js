import { sql } from 'kysely';
import { prepared } from '#server/db/prepared.js';
import { ofDates } from '../totals/queries.js';
import { MACHINE_WIN_TYPES } from './paidOverOut.js';

const completed = (db, $) => ofDates(db.selectFrom('cashouts'), $).where(sql`status = 'completed'`);

const userName = (column) => sql`(select "displayName" from users where users.id = ${sql.ref(column)})`;
const customerName = (column) => sql`(select name from customers where customers.id = ${sql.ref(column)})`;

const isMachineWin = sql`type in (${sql.join(MACHINE_WIN_TYPES.map(sql.lit))})`;

const payers = prepared((db, $) =>
  completed(db, $)
    .select(['businessDate', 'staffId'])
    .select(sql`sum(case when ${isMachineWin} then "amountCents" else 0 end)`.as('paidCents'))
    .groupBy(['businessDate', 'staffId']),
);
/** Everyone with a completed cashout on each date. `paidCents` is the part that a machine's OUT should cover. */
export const selectPayers = ({ db, storeId }, from, to) => payers(db, { storeId, from, to });

const repeatedBonuses = prepared((db, $) =>
  db
    .selectFrom(
      completed(db, $)
        .where(sql`type = 'bonus'`)
        .select(['seq', 'businessDate', 'customerId', 'staffId', 'amountCents'])
        .select(sql`count(*) over (partition by "businessDate", "customerId")`.as('count'))
        .as('bonus'),
    )
    .select(['businessDate', 'customerId', 'staffId', 'amountCents'])
    .select([userName('staffId').as('staffName'), customerName('customerId').as('customerName')])
    .where('count', '>', sql.lit(1))
    .orderBy('seq'),
);
/** The completed bonuses of customers who had several on a date, in the order of paying. */
export const selectRepeatedBonuses = ({ db, storeId }, from, to) =>
  repeatedBonuses(db, { storeId, from, to });

const changesSince = (db, $) =>
  db
    .selectFrom('audit_events')
    .where('storeId', '=', $.storeId)
    .where('businessDate', '>=', $.from)
    .where(sql`action = 'customer_changed'`);

const changes = prepared((db, $) =>
  changesSince(db, $)
    .select(['subjectId as customerId', 'actorId as staffId', 'createdAt', 'details'])
    .select(userName('actorId').as('staffName'))
    .orderBy('seq'),
);
/** Every change to a customer from that date until now, oldest first, with its `from` and `to` values. */
export const selectCustomerChanges = async ({ db, storeId }, from) =>
  (await changes(db, { storeId, from })).map(({ details, ...event }) => ({
    ...event,
    ...JSON.parse(details),
  }));

const ofChangedCustomers = prepared((db, $) =>
  completed(db, $)
    .select(['businessDate', 'customerId', 'amountCents', 'createdAt'])
    .where('customerId', 'in', changesSince(db, $).select('subjectId'))
    .orderBy('businessDate')
    .orderBy('seq'),
);
export const selectCashoutsOfChangedCustomers = ({ db, storeId }, from, to) =>
  ofChangedCustomers(db, { storeId, from, to });
