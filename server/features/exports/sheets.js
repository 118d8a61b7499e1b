import { summarizeCashouts } from '#core/cashoutTotals';
import { formatReceiptId } from '#core/codes';
import { SHIFT_FIELDS, STORE_FIELDS } from '#core/formulas';
import { cashoutStatusLabels, cashoutTypeLabels, figureLabels, reportStatusLabels } from '#core/messages';
import { selectCashoutsAfter } from '../cashouts/queries.js';
import { summarizeDays } from '../days/history.js';
import { machineBreakdown } from '../days/machines.js';
import { describePeople } from '../days/people.js';
import { findLock } from '../locks/dayLocks.js';
import { selectMachines } from '../machines/queries.js';
import { selectShifts } from '../shifts/queries.js';
import { selectDayGroups } from '../totals/cashouts.js';
import { dateByDate, field, ROWS_PER_BATCH } from './parts.js';
import { voucherSheet } from './voucherSheet.js';

const yesOrNo = (isSo) => (isSo ? 'Yes' : 'No');
const figures = (names) => Object.fromEntries(names.map((name) => [figureLabels[name], field(name)]));

const machineColumns = { 'Machines IN': field('totalInCents'), 'Machines OUT': field('totalOutCents') };

const cashoutColumns = {
  'Completed cashouts': ({ cashouts }) => cashouts.completedCents,
  'Of which bonus cashouts': ({ cashouts }) => cashouts.byType.bonus,
  'Pending cashouts': ({ cashouts }) => cashouts.pendingCents,
  'Rejected cashouts': ({ cashouts }) => cashouts.rejectedCents,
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
    'Calendar date': field('localDate'),
  },
  async *batches(scope, from, to) {
    let last = { businessDate: from, seq: 0 };
    while (last) {
      const rows = await selectCashoutsAfter(scope, last, to, ROWS_PER_BATCH);
      yield rows;
      last = rows.at(-1);
    }
  },
};

/** Only what the day's totals hold of someone without a submitted report, so that the columns add up to them. */
const uncounted = ({ businessDate, staffName, state, payoutCents, cashouts, note }) => ({
  businessDate,
  staffName,
  status: state,
  payoutCents,
  cashouts,
  note,
});

const shiftStatusLabels = { ...reportStatusLabels, missing: 'No report' };

const shifts = {
  columns: {
    Date: field('businessDate'),
    Staff: field('staffName'),
    Status: ({ status }) => shiftStatusLabels[status],
    Counted: ({ submittedAt }) => yesOrNo(submittedAt),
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
    const people = describePeople(scope, date, await selectShifts(scope, date), groups);
    return people.map((person) => (person.submittedAt ? person : uncounted(person)));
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
    Note: field('note'),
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

const machines = {
  columns: {
    Date: field('businessDate'),
    Machine: field('label'),
    IN: field('inCents'),
    OUT: field('outCents'),
    Net: field('netCents'),
    'Day locked': ({ lock }) => yesOrNo(lock),
    UUID: field('machineId'),
  },
  batches: dateByDate(async (scope, date) => {
    const day = { businessDate: date, lock: await findLock(scope, date) };
    const breakdown = await machineBreakdown(scope, await selectMachines(scope), date, date);
    return breakdown.map((machine) => ({ ...day, ...machine }));
  }),
};

export const sheets = { cashouts, shifts, days, machines, vouchers: voucherSheet };
