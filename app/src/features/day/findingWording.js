import { formatDate } from '@store-staff/core/dates';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { countOf, formatPhone } from '@store-staff/core/text';

const JUMPS_NAMED = 3;

const toReport = ({ businessDate: date, staffId, machineId }) => ['StaffShift', { date, staffId, machineId }];
const toCashouts = ({ businessDate: date, staffId }) => ['Ledger', { date, staffId, status: 'completed' }];
const toCustomer = ({ businessDate: date, customerId }) => ['CustomerDetail', { customerId, date }];

const describeJump = ({ machineLabel, figure, cents }) =>
  cents > 0
    ? `${machineLabel}, ${figureLabels[figure]}: ${formatMoney(cents)} missed.`
    : `${machineLabel}, ${figureLabels[figure]}: ${formatMoney(-cents)} counted twice.`;

const describeJumps = (jumps) =>
  [
    ...jumps.slice(0, JUMPS_NAMED).map(describeJump),
    ...(jumps.length > JUMPS_NAMED ? [`${countOf(jumps.length, 'jump')} in all.`] : []),
  ].join(' ');

const authorsOf = ({ businessDate, reports }) =>
  reports
    .map(({ staffName, businessDate: date }) =>
      date === businessDate ? staffName : `${staffName} (${formatDate(date, 'short')})`,
    )
    .join(', ');

const KINDS = {
  drawer_off: ({ amountCents, countedCents, expectedCashCents }) => ({
    title: amountCents < 0 ? 'Drawer short' : 'Drawer over',
    detail: `Counted ${formatMoney(countedCents)}, expected ${formatMoney(expectedCashCents)}.`,
    linkOf: toReport,
  }),
  paid_over_out: ({ staffId, paidCents, outCents }) => ({
    title: 'Paid more than OUT',
    detail: staffId
      ? `Paid ${formatMoney(paidCents)}, but that shift’s machines show ${formatMoney(outCents)} OUT.`
      : `The store paid ${formatMoney(paidCents)}, but its machines show ${formatMoney(outCents)} OUT.`,
    linkOf: toCashouts,
  }),
  repeat_bonus: ({ customerName, count, paidByNames }) => ({
    title: 'Repeated bonuses',
    who: paidByNames.join(', '),
    detail: `${customerName} got ${count} bonuses. The first is left out of this amount.`,
    linkOf: toCustomer,
  }),
  unusual_reading: ({ machineLabel, side, usualCents }) => ({
    title: side === 'inCents' ? `Unusual IN: ${machineLabel}` : `Unusual OUT: ${machineLabel}`,
    detail:
      usualCents === null
        ? 'Is this a running total?'
        : `It is usually about ${formatMoney(usualCents)}. Is this a running total?`,
    linkOf: toReport,
  }),
  same_reading: (finding) => ({
    title: `Same reading twice: ${finding.machineLabel}`,
    who: authorsOf(finding),
    detail: `Each report holds IN ${formatMoney(finding.inCents)} and OUT ${formatMoney(finding.outCents)}, and each is counted.`,
    linkOf: toReport,
  }),
  meter_jump: ({ jumps }) => ({
    title: jumps.length === 1 ? 'Meter jump' : 'Meter jumps',
    detail: describeJumps(jumps),
    linkOf: toReport,
  }),
  meter_reset: ({ machineLabel, inCents, outCents, reason }) => ({
    title: `Meter reset: ${machineLabel}`,
    detail: `No meter backs IN ${formatMoney(inCents)} and OUT ${formatMoney(outCents)}: “${reason}”`,
    linkOf: toReport,
  }),
  customer_changed: ({ from, to }) => ({
    title: 'Customer changed after being paid',
    detail: `${from.name}, ${formatPhone(from.phone)}, is now ${to.name}, ${formatPhone(to.phone)}.`,
    linkOf: toCustomer,
  }),
};

// A server can be newer than the app on a phone, and no finding may go missing for that.
const unknownKind = ({ kind }) => ({
  title: kind.replaceAll('_', ' '),
  linkOf: ({ businessDate: date }) => ['DayBreakdown', { date }],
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
