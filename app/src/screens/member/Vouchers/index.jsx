import { useNavigation, useRoute } from '@react-navigation/native';
import { voucherStatusLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';
import Text from '@/components/atoms/Text/Text';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import FilterChips from '@/components/molecules/FilterChips/FilterChips';
import HeroCard from '@/components/molecules/HeroCard/HeroCard';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import { useVoucherList } from '@/data/vouchers';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';
import IssueBar from './IssueBar';
import { styles } from './styles';
import VoucherRow from './VoucherRow';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...Object.entries(voucherStatusLabels).map(([value, label]) => ({ value, label })),
];

const Outstanding = ({ outstandingCents, outstandingCount }) => (
  <HeroCard style={styles.outstanding}>
    <Text variant="strong" tone="inverse">
      Outstanding
    </Text>
    <Text variant="display" tone="inverse" testID="outstanding">
      {formatMoney(outstandingCents)}
    </Text>
    <Text tone="inverse">{countOf(outstandingCount, 'voucher')} not yet redeemed</Text>
  </HeroCard>
);

const NoVouchers = ({ status }) => (
  <EmptyState
    icon="qr-code-outline"
    title={status ? `No ${voucherStatusLabels[status].toLowerCase()} vouchers` : 'No vouchers yet'}
    message={
      status
        ? 'Choose All to see the others.'
        : 'Issue one, then print or share it. Staff scan its QR code to pay it out.'
    }
  />
);

const Vouchers = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const store = useStore();
  const status = FILTERS.find((filter) => filter.value === params?.status)?.value;
  const query = useVoucherList(status);
  useRefetchOnFocus(query);

  return (
    <Screen title="Vouchers" subtitle={store.name} scroll={false} footer={<IssueBar />}>
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        renderItem={({ item }) => <VoucherRow voucher={item} />}
        header={
          <>
            {query.data && <Outstanding {...query.data} />}
            <FilterChips
              label="Status"
              options={FILTERS}
              value={status}
              onChange={(value) => navigation.setParams({ status: value })}
            />
          </>
        }
        empty={<NoVouchers status={status} />}
      />
    </Screen>
  );
};

export default Vouchers;
