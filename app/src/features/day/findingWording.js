import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { formatPhone } from '@store-staff/core/text';

const JUMPS_NAMED = 3;

const toReport = ({ businessDate: date, staffId, machineId }) => ({
  name: 'StaffShift',
  params: { date, staffId, machineId },
});
const toCashouts = ({ businessDate: date, staffId }) => ({
  name: 'Ledger',
  params: { date, staffId, status: 'completed' },
});
const toCustomer = ({ businessDate: date, customerId }) => ({
  name: 'CustomerDetail',
  params: { customerId, date },
});

const describeJump = ({ machineLabel, figure, cents }) =>
  cents > 0
    ? t('{machine}, {figure}: {amount} missed.', {
        machine: machineLabel,
        figure: figureLabels[figure],
        amount: formatMoney(cents),
      })
    : t('{machine}, {figure}: {amount} counted twice.', {
        machine: machineLabel,
        figure: figureLabels[figure],
        amount: formatMoney(-cents),
      });

const describeJumps = (jumps) =>
  [
    ...jumps.slice(0, JUMPS_NAMED).map(describeJump),
    ...(jumps.length > JUMPS_NAMED
      ? [t('{count, plural, one {# jump} other {# jumps}} in all.', { count: jumps.length })]
      : []),
  ].join(' ');

const authorsOf = ({ businessDate, reports }) =>
  reports
    .map(({ staffName, businessDate: date }) =>
      date === businessDate ? staffName : `${staffName} (${formatDate(date, 'short')})`,
    )
    .join(', ');

const KINDS = {
  drawer_off: ({ amountCents, countedCents, expectedCashCents }) => ({
    title: amountCents < 0 ? t('Drawer short') : t('Drawer over'),
    detail: t('Counted {amount}, expected {expectedCash}.', {
      amount: formatMoney(countedCents),
      expectedCash: formatMoney(expectedCashCents),
    }),
    linkOf: toReport,
  }),
  paid_over_out: ({ staffId, paidCents, outCents }) => ({
    title: t('Paid more than OUT'),
    detail: staffId
      ? t('Paid {amount}, but that shift’s machines show {out} OUT.', {
          amount: formatMoney(paidCents),
          out: formatMoney(outCents),
        })
      : t('The store paid {amount}, but its machines show {out} OUT.', {
          amount: formatMoney(paidCents),
          out: formatMoney(outCents),
        }),
    linkOf: toCashouts,
  }),
  repeat_bonus: ({ customerName, count, paidByNames }) => ({
    title: t('Repeated bonuses'),
    who: paidByNames.join(', '),
    detail: t(
      '{customerName} got {count, plural, one {# bonus} other {# bonuses}}. This sums all but the first.',
      { customerName, count },
    ),
    linkOf: toCustomer,
  }),
  unusual_reading: ({ machineLabel, side, usualCents }) => ({
    title:
      side === 'inCents'
        ? t('Unusual IN: {machineLabel}', { machineLabel })
        : t('Unusual OUT: {machineLabel}', { machineLabel }),
    detail:
      usualCents === null
        ? t('Is this a running total?')
        : t('It is usually about {amount}. Is this a running total?', { amount: formatMoney(usualCents) }),
    linkOf: toReport,
  }),
  same_reading: (finding) => ({
    title: t('Same reading twice: {machineLabel}', { machineLabel: finding.machineLabel }),
    who: authorsOf(finding),
    detail: t('Each report holds IN {amount} and OUT {out}, and each is counted.', {
      amount: formatMoney(finding.inCents),
      out: formatMoney(finding.outCents),
    }),
    linkOf: toReport,
  }),
  meter_jump: ({ jumps }) => ({
    title: t('{count, plural, one {Meter jump} other {Meter jumps}}', { count: jumps.length }),
    detail: describeJumps(jumps),
    linkOf: toReport,
  }),
  meter_reset: ({ machineLabel, inCents, outCents, reason }) => ({
    title: t('Meter reset: {machineLabel}', { machineLabel }),
    detail: t('No meter backs IN {amount} and OUT {out}: “{reason}”', {
      amount: formatMoney(inCents),
      out: formatMoney(outCents),
      reason,
    }),
    linkOf: toReport,
  }),
  customer_changed: ({ from, to }) => ({
    title: t('Customer changed after being paid'),
    detail: t('{name}, {phone}, is now {newName}, {newPhone}.', {
      name: from.name,
      phone: formatPhone(from.phone),
      newName: to.name,
      newPhone: formatPhone(to.phone),
    }),
    linkOf: toCustomer,
  }),
};

// A server can be newer than the app on a phone, and no finding may go missing for that.
const unknownKind = ({ kind }) => ({
  title: kind.replaceAll('_', ' '),
  linkOf: ({ businessDate: date }) => ({ name: 'DayBreakdown', params: { date } }),
});

/** `{ title, who, amount, detail, link }`. The link is the screen that holds its evidence, and its params. */
export const describeFinding = (finding) => {
  const { linkOf, ...words } = (KINDS[finding.kind] ?? unknownKind)(finding);
  return {
    who: finding.staffName,
    amount: formatMoney(Math.abs(finding.amountCents)),
    link: linkOf(finding),
    ...words,
  };
};
