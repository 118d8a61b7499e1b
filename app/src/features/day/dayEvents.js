import { formatMoney } from '@store-staff/core/money';
import { negativeFinalOf } from '@/features/shift/FinalTerms';
import { isCounted } from './labels';

const shiftLink = (date, staffId) => ['StaffShift', { date, staffId }];
const receiptLink = ({ id }) => ['Receipt', { cashoutId: id }];

const negativeStoreFinal = ({ submittedAt, finalCents }) =>
  submittedAt && finalCents < 0
    ? [{ title: 'Negative Final: the store', detail: `Final is ${formatMoney(finalCents)}.` }]
    : [];

const negativeShiftFinals = ({ businessDate, shifts }) =>
  shifts
    .filter((shift) => isCounted(shift) && shift.finalCents < 0)
    .map(({ staffId, staffName, finalCents, settings }) => ({
      title: `Negative Final: ${staffName}`,
      detail: [
        `Final is ${formatMoney(finalCents)}.`,
        settings?.cashoutsPayMachineOut && negativeFinalOf(settings).message,
      ]
        .filter(Boolean)
        .join(' '),
      link: shiftLink(businessDate, staffId),
    }));

export const describeMove = (label, beforeCents, afterCents) =>
  `${label} went from ${formatMoney(beforeCents)} to ${formatMoney(afterCents)}`;

/** What a submitted store report said then, beside what it says now. */
export const describeChangeSinceSubmit = ({ atSubmit, ...report }) =>
  Object.entries({
    totalInCents: 'Machines IN',
    totalOutCents: 'Machines OUT',
    profitCents: 'Profit',
    finalCents: 'Final',
  })
    .filter(([field]) => atSubmit[field] !== report[field])
    .map(([field, label]) => `${describeMove(label, atSubmit[field], report[field])}.`)
    .join(' ');

const changedStoreReport = (report) =>
  report.changedSinceSubmit
    ? [{ title: 'Changed since submit: the store', detail: describeChangeSinceSubmit(report) }]
    : [];

const changedShifts = ({ businessDate, shifts }) =>
  shifts
    .filter(({ changedSinceSubmit }) => changedSinceSubmit)
    .map((shift) => ({
      title: `Changed since submit: ${shift.staffName}`,
      detail: `${describeMove('Payout', shift.payoutAtSubmitCents, shift.payoutCents)}. ${describeMove('Final', shift.finalAtSubmitCents, shift.finalCents)}.`,
      link: shiftLink(businessDate, shift.staffId),
    }));

const reversals = (report) =>
  report.reversals.map((cashout) => ({
    title: `Reversed: ${formatMoney(cashout.amountCents)} to ${cashout.customerName}`,
    detail: `Paid by ${cashout.staffName}, reversed by ${cashout.decidedByName}: “${cashout.decisionReason}”`,
    link: receiptLink(cashout),
  }));

const selfApprovals = (report) =>
  report.selfApprovals.map((cashout) => ({
    title: `Self-approved: ${formatMoney(cashout.amountCents)} to ${cashout.customerName}`,
    detail: `${cashout.staffName} paid it without proof and approved it: “${cashout.reason}”`,
    link: receiptLink(cashout),
  }));

const KINDS = [
  negativeStoreFinal,
  negativeShiftFinals,
  changedStoreReport,
  changedShifts,
  reversals,
  selfApprovals,
];

/** What happens on ordinary days too: `{ title, detail, link }`, a link being a screen and its params. */
export const eventsOf = (report) => KINDS.flatMap((find) => find(report));
