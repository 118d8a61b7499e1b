import { formatMoney } from '@store-staff/core/money';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';

export const negativeFinalOf = ({ cashoutsPayMachineOut }) =>
  cashoutsPayMachineOut
    ? {
        title: 'Negative: OUT is subtracted twice',
        message:
          'Cashouts are the machines’ OUT in this store, and Final subtracts both. It need not mean that cash is missing.',
      }
    : { title: 'Final is negative', message: 'More went out than Start, Extra and IN together.' };

const FinalTerms = ({ figures, settings }) => (
  <>
    <Line label="Start" cents={figures.startCents ?? 0} />
    <Line label="Extra" sign="+" cents={figures.extraCents ?? 0} />
    <Line label="Machines IN" sign="+" cents={figures.totalInCents} />
    <Line label="Machines OUT" sign="-" cents={figures.totalOutCents} />
    <Line
      label="Payout"
      hint={figures.bonusCents ? `With ${formatMoney(figures.bonusCents)} of Bonus` : undefined}
      sign="-"
      cents={figures.payoutCents}
    />
    <Line total label="Final" cents={figures.finalCents} />
    {figures.finalCents < 0 && <Notice tone="bad" {...negativeFinalOf(settings)} />}
  </>
);

export default FinalTerms;
