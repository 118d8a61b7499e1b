import { useNavigation, useRoute } from '@react-navigation/native';
import { messages } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import Notice from '@/components/molecules/Notice/Notice';
import { shortName } from '@/features/customers/shortName';
import { useAttempt, useCashier } from './cashoutAttempt';
import { nameOf } from './wording';

const Unknown = ({ attempt, error, mayHaveLeft }) => {
  if (!error) {
    return (
      <Notice
        tone="waiting"
        title="Checking your last cashout"
        message={`Don’t pay ${nameOf(attempt)} yet.`}
      />
    );
  }
  if (error.code !== 'no_connection') {
    const message = `${error.message}. Don’t pay yet: ${nameOf(attempt)} is being checked.`;
    return <Notice tone="bad" title="Cashout not confirmed" message={message} />;
  }
  const message = mayHaveLeft
    ? `Don’t pay yet. ${nameOf(attempt)} is checked when the connection returns.`
    : 'This phone is offline. Save again once it is connected.';
  return <Notice tone="bad" title={messages.cashoutNotSaved} message={message} />;
};

/** What became of the last Save, until it is dealt with. Without a `flow` it suits any screen. */
const PayNotice = ({ flow }) => {
  const navigation = useNavigation();
  const route = useRoute();
  const cashier = useCashier();
  const state = useAttempt();
  const { status, attempt, cashout } = state;

  if (status === 'unknown') return <Unknown {...state} />;
  if (flow?.refusal) {
    return <Notice tone="bad" {...flow.refusal} action={{ label: 'Dismiss', onPress: flow.clearRefusal }} />;
  }
  // Typed in as a normal cashout, the amount would be paid and the voucher would still be good.
  if (status === 'retired' && attempt.request.type === 'voucher' && route.name !== 'Scanner') {
    return (
      <Notice
        tone="waiting"
        icon="refresh"
        title="Checked: nothing was saved"
        message={`The voucher of ${nameOf(attempt)} was not redeemed. Open it to Save again.`}
        action={{ label: 'Open voucher', onPress: () => navigation.navigate('Scanner') }}
      />
    );
  }
  if (status === 'retired') {
    return (
      <Notice
        tone="waiting"
        icon="refresh"
        title="Checked: nothing was saved"
        message={`${nameOf(attempt)} is not on record. To pay it, Confirm and Save again.`}
        action={{ label: 'Dismiss', onPress: () => cashier.acknowledge(attempt.id) }}
      />
    );
  }
  if (status === 'seen') {
    return (
      <Notice
        title="Your last cashout was saved"
        message={`${formatMoney(cashout.amountCents)} for ${shortName(cashout.customerName)} at ${cashout.localTime}. Don’t enter it again.`}
        action={{
          label: 'Open receipt',
          onPress: () => navigation.navigate('Receipt', { cashoutId: cashout.id }),
        }}
      />
    );
  }
  return null;
};

export default PayNotice;
