import { useNavigation, useRoute } from '@react-navigation/native';
import { voucherStatusLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Row from '@/components/atoms/Row/Row';
import Text from '@/components/atoms/Text/Text';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import FilterChips from '@/components/molecules/FilterChips/FilterChips';
import HeroCard from '@/components/molecules/HeroCard/HeroCard';
import Notice from '@/components/molecules/Notice/Notice';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import { useOpenIssue, useVoucherList } from '@/data/vouchers';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';
import IssueDialog from './IssueDialog';
import { styles } from './styles';
import VoucherRow from './VoucherRow';
import { describeVouchers } from './wording';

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
  const { openIssue, dismiss } = useOpenIssue();
  const [isIssuing, setIssuing] = useState(false);
  useRefetchOnFocus(query);

  const showIssued = ({ items, replayed }) => {
    setIssuing(false);
    const [{ id, clientRequestId }] = items;
    const origin = replayed ? { replayed } : {};
    if (items.length === 1) navigation.navigate('VoucherDetail', { voucherId: id, ...origin });
    else navigation.navigate('VoucherBatch', { batchId: clientRequestId, ...origin });
  };

  return (
    <Screen
      title="Vouchers"
      subtitle={store.name}
      scroll={false}
      footer={<Button icon="add" label="Issue vouchers" onPress={() => setIssuing(true)} />}
    >
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        renderItem={({ item }) => <VoucherRow voucher={item} />}
        header={
          <>
            {openIssue && !isIssuing && (
              <Notice
                tone="waiting"
                title={`Issuing ${describeVouchers(openIssue)} was not confirmed`}
                message="Trying again cannot issue twice. If it went through, it is in the list below."
              >
                <Row wrap>
                  <Button variant="link" label="Try again" onPress={() => setIssuing(true)} />
                  <Button variant="link" label="Dismiss" onPress={dismiss} />
                </Row>
              </Notice>
            )}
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
      {isIssuing && (
        <IssueDialog openIssue={openIssue} onIssued={showIssued} onClose={() => setIssuing(false)} />
      )}
    </Screen>
  );
};

export default Vouchers;
