import { t } from '@store-staff/core/language';
import Card from '@/components/atoms/Card/Card';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import CashoutLine from '@/features/cashouts/CashoutRow/CashoutLine';
import { useChosenCustomer } from '@/features/payout/useCounter';

/** What this customer has had today, from any phone. Asking now also readies the summary's repeat warning. */
const CustomerToday = ({ customer }) => {
  const { data } = useChosenCustomer(customer.id);
  const cashouts = data?.items.filter((cashout) => cashout.businessDate === data.today) ?? [];
  if (cashouts.length === 0) return null;
  return (
    <Card testID="customer-today">
      <SectionLabel title={t('{name} today', { name: customer.name.split(' ')[0] })} />
      {cashouts.map((cashout) => (
        <CashoutLine key={cashout.id} cashout={cashout} />
      ))}
    </Card>
  );
};

export default CustomerToday;
