import { t } from '@store-staff/core/language';
import { View } from 'react-native';
import Text from '@/components/atoms/Text/Text';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import { useCashouts } from '@/data/cashouts';
import CashoutLine from '@/features/cashouts/CashoutRow/CashoutLine';
import { isFreshlyAnswered } from '@/hooks/useServerAnswer';
import { tints } from '@/theme';
import { styles } from './styles';

const RECHECK_MS = 5000;

const newerThan = ({ id }, newestFirst) => {
  const position = newestFirst.findIndex((other) => other.id === id);
  return position === -1 ? newestFirst : newestFirst.slice(0, position);
};

/** While this phone did not know, a colleague may have paid the same customer. */
const LaterCashouts = ({ cashout }) => {
  const query = useCashouts({ customerId: cashout.customerId }, { refetchInterval: RECHECK_MS });
  // A list from before this receipt opened would say "none" without knowing.
  const history = isFreshlyAnswered(query) ? query.data : undefined;
  const later = history && newerThan(cashout, history);

  return (
    <View testID="later-cashouts" style={[styles.later, later?.length > 0 ? tints.bad : tints.neutral]}>
      <SectionLabel title={t('This customer’s later cashouts')} />
      {!later && (
        <Text tone="muted">
          {query.isError ? t('They could not be checked. Ask your colleagues first.') : t('Checking…')}
        </Text>
      )}
      {later?.length === 0 && <Text tone="muted">{t('None, from any phone.')}</Text>}
      {later?.length > 0 && (
        <Text variant="strong" tone="bad">
          {t('If one of these was the same payout, hand over nothing and ask a manager to reverse one.')}
        </Text>
      )}
      {later?.map((other) => (
        <CashoutLine key={other.id} cashout={other} withDate={other.businessDate !== cashout.businessDate} />
      ))}
    </View>
  );
};

export default LaterCashouts;
