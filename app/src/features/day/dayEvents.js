import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { negativeFinalOf } from '@/features/shift/FinalTerms';
import { isCounted, totalLabels } from './labels';

const shiftLink = (date, staffId) => ({ name: 'StaffShift', params: { date, staffId } });
const receiptLink = ({ id }) => ({ name: 'Receipt', params: { cashoutId: id } });

const negativeStoreFinal = ({ submittedAt, finalCents }) =>
  submittedAt && finalCents < 0
    ? [
        {
          title: t('Negative Final: the store'),
          detail: t('Final is {amount}.', { amount: formatMoney(finalCents) }),
        },
      ]
    : [];

const negativeShiftFinals = ({ businessDate, shifts }) =>
  shifts
    .filter((shift) => isCounted(shift) && shift.finalCents < 0)
    .map(({ staffId, staffName, finalCents, settings }) => ({
      title: t('Negative Final: {staffName}', { staffName }),
      detail: [
        t('Final is {amount}.', { amount: formatMoney(finalCents) }),
        settings.cashoutsPayMachineOut && negativeFinalOf(settings).message,
      ]
        .filter(Boolean)
        .join(' '),
      link: shiftLink(businessDate, staffId),
    }));

export const describeMove = (label, beforeCents, afterCents) =>
  t('{label} went from {before} to {after}', {
    label,
    before: formatMoney(beforeCents),
    after: formatMoney(afterCents),
  });

/** What a submitted store report said then, beside what it says now. */
export const describeChangeSinceSubmit = ({ atSubmit, ...report }) =>
  ['totalInCents', 'totalOutCents', 'profitCents', 'finalCents']
    .filter((field) => atSubmit[field] !== report[field])
    .map((field) => `${describeMove(totalLabels[field], atSubmit[field], report[field])}.`)
    .join(' ');

const changedStoreReport = (report) =>
  report.changedSinceSubmit
    ? [{ title: t('Changed since submit: the store'), detail: describeChangeSinceSubmit(report) }]
    : [];

const changedShifts = ({ businessDate, shifts }) =>
  shifts
    .filter(({ changedSinceSubmit }) => changedSinceSubmit)
    .map((shift) => ({
      title: t('Changed since submit: {staffName}', { staffName: shift.staffName }),
      detail: `${describeMove(t('Payout'), shift.payoutAtSubmitCents, shift.payoutCents)}. ${describeMove(t('Final'), shift.finalAtSubmitCents, shift.finalCents)}.`,
      link: shiftLink(businessDate, shift.staffId),
    }));

const reversals = (report) =>
  report.reversals.map((cashout) => ({
    title: t('Reversed: {amount} to {customerName}', {
      amount: formatMoney(cashout.amountCents),
      customerName: cashout.customerName,
    }),
    detail: t('Paid by {staffName}, reversed by {decidedByName}: “{decisionReason}”', {
      staffName: cashout.staffName,
      decidedByName: cashout.decidedByName,
      decisionReason: cashout.decisionReason,
    }),
    link: receiptLink(cashout),
  }));

const selfApprovals = (report) =>
  report.selfApprovals.map((cashout) => ({
    title: t('Self-approved: {amount} to {customerName}', {
      amount: formatMoney(cashout.amountCents),
      customerName: cashout.customerName,
    }),
    detail: t('{staffName} paid it without proof and approved it: “{reason}”', {
      staffName: cashout.staffName,
      reason: cashout.reason,
    }),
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
