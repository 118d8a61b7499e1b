import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import ListCard from '@/components/molecules/ListCard/ListCard';
import { describeDecision, statusPill } from '../cashoutLooks';
import { formatSavedAt } from '../savedAt';
import { Amount, Marks } from './parts';

/**
 * A cashout in a list; a tap opens its receipt as a copy. `withDate` is for a list of many dates, and
 * `ofCustomer` for one customer's history, where the date takes the name's place.
 */
const CashoutRow = ({ cashout, withDate, ofCustomer }) => {
  const navigation = useNavigation();
  const { type, status, localTime, staffName } = cashout;
  const pill = statusPill(cashout);
  const decision = describeDecision(cashout);
  const moment = formatSavedAt(cashout);
  const isMarked = type !== 'normal' || status !== 'completed';

  return (
    <ListCard
      testID="cashout-row"
      tone={status === 'completed' ? 'info' : pill.tone}
      title={ofCustomer ? moment : cashout.customerName}
      subtitle={
        ofCustomer
          ? t('Paid by {staffName}', { staffName })
          : `${withDate ? moment : localTime} · ${staffName}`
      }
      right={<Amount cashout={cashout} variant="heading" />}
      onPress={() => navigation.navigate('Receipt', { cashoutId: cashout.id })}
    >
      {isMarked && (
        <Row wrap>
          <Marks cashout={cashout} />
        </Row>
      )}
      {decision ? (
        <Text variant="caption" tone="muted">
          {decision}
        </Text>
      ) : null}
    </ListCard>
  );
};

export default CashoutRow;
