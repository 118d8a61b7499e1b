import { useNavigation, useRoute } from '@react-navigation/native';
import { msg, t, translated } from '@store-staff/core/language';
import { voucherStatusLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { useState } from 'react';
import Text from '@/components/atoms/Text/Text';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import FilterChips from '@/components/molecules/FilterChips/FilterChips';
import HeroCard from '@/components/molecules/HeroCard/HeroCard';
import PagedList from '@/components/molecules/PagedList/PagedList';
import { useVoucherList } from '@/data/vouchers';
import VoucherRow from '@/features/vouchers/VoucherRow';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import BatchRow from './BatchRow';
import { styles } from './styles';

const filters = () => [
  { value: undefined, label: t('All') },
  ...Object.entries(voucherStatusLabels).map(([value, label]) => ({ value, label })),
];

const NONE_TITLES = translated({
  issued: msg('No issued vouchers'),
  redeemed: msg('No redeemed vouchers'),
  void: msg('No void vouchers'),
});

const Outstanding = ({ cents, count }) => (
  <HeroCard style={styles.outstanding}>
    <Text variant="strong" tone="inverse">
      {t('Outstanding')}
    </Text>
    <Text variant="display" tone="inverse" testID="outstanding">
      {formatMoney(cents)}
    </Text>
    <Text tone="inverse">
      {t('{count, plural, one {# voucher} other {{count} vouchers}} not yet redeemed', { count })}
    </Text>
  </HeroCard>
);

const NoVouchers = ({ status }) => (
  <EmptyState
    icon="qr-code-outline"
    title={status ? NONE_TITLES[status] : t('No vouchers yet')}
    message={
      status
        ? t('Choose All to see the others.')
        : t('Issue one, then print or share it. Staff scan its QR code to pay it out.')
    }
  />
);

const FilteredList = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const status = filters().find((filter) => filter.value === params?.status)?.value;
  const query = useVoucherList(status);
  useRefetchOnFocus(query);

  // The total is the same under every filter, so it stays while the rows of another one load.
  const [outstanding, setOutstanding] = useState(null);
  if (query.data && query.data.outstanding !== outstanding) setOutstanding(query.data.outstanding);

  return (
    <PagedList
      query={query}
      items={query.data?.items ?? []}
      renderItem={({ item }) =>
        item.count > 1 ? <BatchRow batch={item} /> : <VoucherRow voucher={item.voucher ?? item} />
      }
      header={
        <>
          {outstanding && <Outstanding {...outstanding} />}
          <FilterChips
            label={t('Status')}
            options={filters()}
            value={status}
            onChange={(value) => navigation.setParams({ status: value })}
          />
        </>
      }
      empty={<NoVouchers status={status} />}
    />
  );
};

export default FilteredList;
