import Card from '../../../components/atoms/Card/Card';
import Text from '../../../components/atoms/Text/Text';
import SectionLabel from '../../../components/molecules/SectionLabel/SectionLabel';
import { useCashouts } from '../../../data/cashouts';
import CashoutLine from '../shared/CashoutRow/CashoutLine';

const RECHECK_MS = 5000;

/** While this phone did not know, a colleague may have paid the same customer. */
const LaterCashouts = ({ cashout }) => {
  const query = useCashouts({ customerId: cashout.customerId }, { refetchInterval: RECHECK_MS });
  // A list from before this receipt opened would say "none" without knowing.
  const history = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  const later = history?.filter(({ id, createdAt }) => id !== cashout.id && createdAt >= cashout.createdAt);

  return (
    <Card testID="later-cashouts" invalid={later?.length > 0}>
      <SectionLabel title="This customer’s later cashouts" />
      {!later && (
        <Text tone="muted">
          {query.isError ? 'They could not be checked. Ask your colleagues first.' : 'Checking…'}
        </Text>
      )}
      {later?.length === 0 && <Text tone="muted">None, from any phone.</Text>}
      {later?.length > 0 && (
        <Text variant="strong" tone="bad">
          If one of these was the same payout, hand over nothing and ask a manager to reverse one.
        </Text>
      )}
      {later?.map((other) => (
        <CashoutLine key={other.id} cashout={other} withDate={other.businessDate !== cashout.businessDate} />
      ))}
    </Card>
  );
};

export default LaterCashouts;
