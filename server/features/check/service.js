// Recomputes what is stored from the records. It is written apart from the services, in SQL, so that a
// mistake in them is not repeated here.
import { sql } from 'kysely';
import { formatReceiptId } from '#core/codes';
import { formatMoney } from '#core/money';
import { readSnapshot } from '#server/db/transactions.js';

const orZero = (column) => `coalesce(r."${column}", 0)`;
// Null for a draft, whose totals rest on other reports' meters and on its machines as they were at its last save.
const sumOfReadings = (first, second) =>
  `case when r."submittedAt" is not null then (select coalesce(sum(coalesce("${first}", 0) + coalesce("${second}", 0)), 0)
    from machine_readings where "shiftReportId" = r.id) end`;
const payout = (condition = 'true') =>
  `(${orZero('bonusCents')} + (select coalesce(sum("amountCents"), 0) from cashouts
    where "storeId" = r."storeId" and "businessDate" = r."businessDate"
      and "staffId" = r."staffId" and status = 'completed' and ${condition}))`;
const shiftOwner = `'shift report of ' || (select "displayName" from users where id = r."staffId")`;
const sumOfShifts = (column) =>
  `(select coalesce(sum("${column}"), 0) from shift_reports
    where "storeId" = r."storeId" and "businessDate" = r."businessDate" and "submittedAt" is not null)`;

const storedTotals = [
  {
    table: 'shift_reports',
    owner: shiftOwner,
    totals: {
      totalInCents: ['machines IN', sumOfReadings('in1Cents', 'in2Cents')],
      totalOutCents: ['machines OUT', sumOfReadings('out1Cents', 'out2Cents')],
      payoutCents: ['Payout', payout()],
      expectedCashCents: [
        'Expected',
        `r."startCents" + r."extraCents" - r."toSafeCents" - ${payout('seq <= r."countedThroughSeq"')}
          + r."machineCashInDrawer" * (r."totalInCents" - (1 - r."cashoutsPayMachineOut") * r."totalOutCents")`,
      ],
      finalCents: [
        'Final',
        `${orZero('startCents')} + ${orZero('extraCents')} + r."totalInCents" - r."totalOutCents" - r."payoutCents"`,
      ],
    },
  },
  {
    table: 'store_reports',
    owner: `'store report'`,
    totals: {
      totalInCents: ['machines IN', sumOfShifts('totalInCents')],
      totalOutCents: ['machines OUT', sumOfShifts('totalOutCents')],
      profitCents: [
        'Profit',
        `r."totalInCents" - r."totalOutCents" - ${['laborCents', 'bonusCents', 'foodSupplyCents'].map(orZero).join(' - ')}`,
      ],
      finalCents: ['Final', `${orZero('bankStartCents')} + r."profitCents"`],
    },
  },
];

const isLocked = `exists (select 1 from day_locks where "storeId" = r."storeId" and "businessDate" = r."businessDate")`;

// Each rule finds the rows `r` of a table that are wrong, and says why.
const totalRules = storedTotals.flatMap(({ table, owner, totals }) => [
  ...Object.entries(totals).map(([column, [label, expected]]) => ({
    table,
    select: `r."businessDate", ${owner} as owner, r."${column}" as stored, ${expected} as expected`,
    where: `r."${column}" <> ${expected}`,
    describe: (row) =>
      `${row.businessDate}, ${row.owner}: ${label} is ${formatMoney(row.stored)}, but its records give ${formatMoney(row.expected)}`,
  })),
  {
    table,
    select: `r."businessDate", ${owner} as owner, r.status`,
    where: `(r.status = 'locked') <> ${isLocked}`,
    describe: (row) =>
      `${row.businessDate}, ${row.owner}: its status is ${row.status}, which disagrees with the day's lock`,
  },
]);

const shiftRule = (where, problem) => ({
  table: 'shift_reports',
  select: `r."businessDate", ${shiftOwner} as owner`,
  where,
  describe: (row) => `${row.businessDate}, ${row.owner}: ${problem}`,
});

const hasReading = (condition) =>
  `exists (select 1 from machine_readings where "shiftReportId" = r.id and (${condition}))`;

const meterMismatch = ['in1', 'in2', 'out1', 'out2']
  .map((figure) => `"${figure}Cents" <> "${figure}NowCents" - "${figure}BeforeCents"`)
  .join(' or ');

const shiftRules = [
  shiftRule(
    `r."submittedAt" is not null and ${hasReading(meterMismatch)}`,
    'an amount is not its Now less its Before',
  ),
  shiftRule(
    hasReading(`coalesce("meterDate", '') <>
      case when r."submittedAt" is not null and "in1NowCents" is not null then r."businessDate" else '' end`),
    'its running totals are filed under the wrong date',
  ),
  shiftRule(
    `(r."submittedAt" is not null and r."countsDrawer" = 1) <>
      (r."countedCents" + r."toSafeCents" + r."expectedCashCents" + r."countedThroughSeq" is not null)`,
    'its drawer count disagrees with the settings that it was submitted under',
  ),
];

const cashoutRule = (where, problem) => ({
  table: 'cashouts',
  select: 'r.id, r."businessDate"',
  where,
  describe: (row) => `${row.businessDate}, cashout ${formatReceiptId(row.id)}: ${problem}`,
});

const linkRules = [
  {
    table: 'vouchers',
    select: 'r.id, r."amountCents"',
    where: `r.status = 'redeemed' and not exists (select 1 from cashouts
      where id = r."redeemedCashoutId" and "voucherId" = r.id and "amountCents" = r."amountCents")`,
    describe: (row) =>
      `voucher ${row.id} of ${formatMoney(row.amountCents)}: it is redeemed, but no cashout matches it`,
  },
  cashoutRule(
    `r."voucherId" is not null and not exists (select 1 from vouchers where id = r."voucherId" and "redeemedCashoutId" = r.id)`,
    'its voucher is not marked as redeemed by it',
  ),
  cashoutRule(
    `not exists (select 1 from cashout_requests where id = r."clientRequestId" and "retiredAt" is null)`,
    'its request id is missing or retired',
  ),
  cashoutRule(
    `r."businessDate" < r."localDate" and (r."localTime" like '%PM' or r."localTime" like '11:%')`,
    'it was saved after the latest hour at which that day could end',
  ),
  cashoutRule(`r.status = 'pending_approval' and ${isLocked}`, 'it is pending on a locked day'),
  {
    table: 'customers',
    select: 'r.id',
    where: `coalesce(r."lastCashoutDate", '') <>
      coalesce((select max("businessDate") from cashouts where "customerId" = r.id), '')`,
    describe: (row) => `customer ${row.id}: the last cashout date disagrees with their cashouts`,
  },
];

/** One sentence for each stored total or link that disagrees with the records. None means all is well. */
export const checkRecords = (db) =>
  readSnapshot({ db }, async (snapshot) => {
    const mismatches = [];
    for (const { table, select, where, describe } of [...totalRules, ...shiftRules, ...linkRules]) {
      const { rows } = await sql
        .raw(
          `select stores.name as "storeName", ${select} from ${table} r join stores on stores.id = r."storeId" where ${where}`,
        )
        .execute(snapshot.db);
      for (const row of rows) mismatches.push(`${row.storeName}, ${describe(row)}`);
    }
    return mismatches;
  });
