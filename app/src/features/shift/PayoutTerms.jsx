import { useNavigation } from '@react-navigation/native';
import { msg, t, translated } from '@store-staff/core/language';
import Line from '@/components/molecules/Line/Line';
import { unpaidOf } from '@/features/cashouts/unpaid';

const TYPE_LABELS = translated({
  voucher: msg('Voucher cashouts'),
  normal: msg('Normal cashouts'),
  bonus: msg('Bonus cashouts'),
  without_proof: msg('Without proof cashouts'),
});

/** Payout as the sum it is. Each kind of cashout opens the ledger; `onLeave` is called first. */
const PayoutTerms = ({ report, bonusCents, payoutCents, onLeave }) => {
  const navigation = useNavigation();
  const { businessDate: date, staffId, cashouts } = report;
  const openLedger = (filter) => () => {
    onLeave?.();
    navigation.navigate('Ledger', { date, staffId, ...filter });
  };
  const paidTypes = Object.entries(cashouts.byType).filter(([, cents]) => cents > 0);
  const { rejectedCents, reversedCents } = unpaidOf(cashouts);
  const takenBack = (label, cents) => (
    <Line
      label={label}
      hint={t('Not in Payout, though the cash may have left the drawer')}
      tone="bad"
      cents={cents}
      onPress={openLedger({ status: 'rejected' })}
    />
  );

  return (
    <>
      {paidTypes.length === 0 && <Line label={t('Cashouts')} cents={0} onPress={openLedger()} />}
      {paidTypes.map(([type, cents]) => (
        <Line
          key={type}
          label={TYPE_LABELS[type]}
          cents={cents}
          onPress={openLedger({ type, status: 'completed' })}
        />
      ))}
      <Line
        label={t('Shift Bonus')}
        {...(bonusCents === undefined ? { value: '—' } : { cents: bonusCents ?? 0 })}
      />
      <Line total label={t('Payout')} {...(payoutCents === null ? { value: '—' } : { cents: payoutCents })} />
      {cashouts.pendingCents > 0 && (
        <Line
          label={t('Pending')}
          hint={t('Not in Payout until approved')}
          tone="waiting"
          cents={cashouts.pendingCents}
          onPress={openLedger({ status: 'pending_approval' })}
        />
      )}
      {rejectedCents > 0 && takenBack(t('Rejected'), rejectedCents)}
      {reversedCents > 0 && takenBack(t('Reversed'), reversedCents)}
    </>
  );
};

export default PayoutTerms;
