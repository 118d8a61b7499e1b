// Each sheet: its columns, and its rows in small batches. In a column, a number is always cents.
import { summarizeCashouts } from '#core/cashoutTotals';
import { formatReceiptId } from '#core/codes';
import { datesFromTo } from '#core/dates';
import { SHIFT_FIELDS, STORE_FIELDS } from '#core/formulas';
import { cashoutStatusLabels, cashoutTypeLabels, figureLabels, reportStatusLabels } from '#core/messages';
import { readSnapshot } from '#server/db/transactions.js';
import { selectCashoutsAfter } from '../cashouts/queries.js';
import { summarizeDays } from '../days/history.js';
import { findLock } from '../locks/dayLocks.js';
import { selectShifts } from '../shifts/queries.js';
import { selectDayGroups } from '../totals/cashouts.js';

const CASHOUTS_PER_BATCH = 250;

const field = (name) => (row) => row[name];
const figures = (names) => Object.fromEntries(names.map((name) => [figureLabels[name], field(name)]));

const machineColumns = { 'Machines IN': field('totalInCents'), 'Machines OUT': field('totalOutCents') };

const cashoutColumns = {
  'Completed cashouts': ({ cashouts }) => cashouts.completedCents,
  'Of which bonus cashouts': ({ cashouts }) => cashouts.byType.bonus,
  'Pending cashouts': ({ cashouts }) => cashouts.pendingCents,
  'Rejected cashouts': ({ cashouts }) => cashouts.rejectedCents,
};

const dateByDate = (rowsOf) =>
  async function* (scope, from, to) {
    for (const date of datesFromTo(from, to)) yield readSnapshot(scope, (snapshot) => rowsOf(snapshot, date));
  };

const cashouts = {
  columns: {
    Date: field('businessDate'),
    Time: field('localTime'),
    'Cashout ID': ({ id }) => formatReceiptId(id),
    Type: ({ type }) => cashoutTypeLabels[type],
    Status: ({ status }) => cashoutStatusLabels[status],
    Amount: field('amountCents'),
    Customer: field('customerName'),
    'Paid by': field('staffName'),
    Note: field('note'),
    Reason: field('reason'),
    Decision: field('decision'),
    'Decided by': field('decidedByName'),
    'Decision reason': field('decisionReason'),
    'Saved at (UTC)': field('createdAt'),
    UUID: field('id'),
    'Calendar date': (row) => row.localDate ?? row.businessDate,
  },
  async *batches(scope, from, to) {
    let last = { businessDate: from, seq: 0 };
    while (last) {
      const rows = await selectCashoutsAfter(scope, last, to, CASHOUTS_PER_BATCH);
      yield rows;
      last = rows.at(-1);
    }
  },
};

const shifts = {
  columns: {
    Date: field('businessDate'),
    Staff: field('staffName'),
    Status: ({ status }) => reportStatusLabels[status],
    Counted: ({ submittedAt }) => (submittedAt ? 'Yes' : 'No'),
    ...figures(SHIFT_FIELDS),
    ...machineColumns,
    Payout: field('payoutCents'),
    Final: field('finalCents'),
    ...cashoutColumns,
    'Payout at submit': field('payoutAtSubmitCents'),
    'Final at submit': field('finalAtSubmitCents'),
    Note: field('note'),
    'To safe': field('toSafeCents'),
    'Drawer counted': field('countedCents'),
    'Drawer expected': field('expectedCashCents'),
    'Over or short': field('overShortCents'),
  },
  batches: dateByDate(async (scope, date) => {
    const groups = await selectDayGroups(scope, date);
    return (await selectShifts(scope, date))
      .map((shift) => ({ ...shift, cashouts: summarizeCashouts(groups, { staffId: shift.staffId }) }))
      .sort((a, b) => a.staffName.localeCompare(b.staffName));
  }),
};

const days = {
  columns: {
    Date: field('businessDate'),
    Status: ({ status }) => reportStatusLabels[status],
    ...machineColumns,
    ...figures(STORE_FIELDS),
    Profit: field('profitCents'),
    Final: field('finalCents'),
    ...cashoutColumns,
    'Locked by': ({ lock }) => lock?.lockedByName,
    'Lock reason': ({ lock }) => lock?.reason,
  },
  batches: dateByDate(async (scope, date) => {
    const [day] = await summarizeDays(scope, date, date);
    if (day.status === 'none') return [];
    return [
      {
        ...day,
        cashouts: summarizeCashouts(await selectDayGroups(scope, date)),
        lock: await findLock(scope, date),
      },
    ];
  }),
};

export const sheets = { cashouts, shifts, days };
