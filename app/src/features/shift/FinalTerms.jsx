import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';

export const negativeFinalOf = ({ cashoutsPayMachineOut }) =>
  cashoutsPayMachineOut
    ? {
        title: t('Negative: OUT is subtracted twice'),
        message: t(
          'Cashouts are the machines’ OUT in this store, and Final subtracts both. It need not mean that cash is missing.',
        ),
      }
    : { title: t('Final is negative'), message: t('More went out than Start, Extra and IN together.') };

const FinalTerms = ({ figures, settings }) => (
  <>
    <Line label={t('Start')} cents={figures.startCents ?? 0} />
    <Line label={t('Extra')} sign="+" cents={figures.extraCents ?? 0} />
    <Line label={t('Machines IN')} sign="+" cents={figures.totalInCents} />
    <Line label={t('Machines OUT')} sign="-" cents={figures.totalOutCents} />
    <Line
      label={t('Payout')}
      hint={
        figures.bonusCents
          ? t('With {amount} of Bonus', { amount: formatMoney(figures.bonusCents) })
          : undefined
      }
      sign="-"
      cents={figures.payoutCents}
    />
    <Line total label={t('Final')} cents={figures.finalCents} />
    {figures.finalCents < 0 && <Notice tone="bad" {...negativeFinalOf(settings)} />}
  </>
);

export default FinalTerms;
