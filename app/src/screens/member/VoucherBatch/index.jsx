import { useRoute } from '@react-navigation/native';
import { formatDate } from '@store-staff/core/dates';
import { countOf } from '@store-staff/core/text';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Line from '@/components/molecules/Line/Line';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useVoidVouchers, useVoucherBatch } from '@/data/vouchers';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import HandOut from '@/screens/member/VoucherDetail/HandOut';
import ReplayNotice from '@/screens/member/VoucherDetail/ReplayNotice';
import VoucherRow from '@/screens/member/Vouchers/VoucherRow';
import { describeVouchers, voidFailure } from '@/screens/member/Vouchers/wording';
import { useStore } from '@/session/store';

const VoidAllDialog = ({ vouchers, onClose }) => {
  const voiding = useVoidVouchers();
  const finish = (voidedCount) => {
    showToast(`${countOf(voidedCount, 'voucher')} voided`);
    onClose();
  };
  return (
    <Dialog
      title={`Void ${countOf(vouchers.length, 'voucher')}?`}
      message="Nobody will be able to redeem what is left of this batch. This cannot be undone."
      error={voidFailure(voiding.error)}
      confirm={{
        variant: 'danger',
        label: 'Void',
        busy: voiding.isPending,
        busyLabel: 'Voiding…',
        onPress: () =>
          voiding.mutate(
            vouchers.map(({ id }) => id),
            { onSuccess: finish },
          ),
      }}
      onClose={onClose}
    />
  );
};

const Summary = ({ batch, issued, onVoid }) => {
  const [{ amountCents, issuedDate }] = batch;
  return (
    <SectionCard title={describeVouchers({ count: batch.length, amountCents })}>
      <Line label="Issued on" value={formatDate(issuedDate, 'withYear')} />
      <Line label="Not yet redeemed" value={`${issued.length} of ${batch.length}`} />
      <Line total label="Outstanding" cents={issued.length * amountCents} />
      {issued.length > 0 && (
        <Button variant="dangerLink" icon="ban-outline" label="Void all unredeemed" onPress={onVoid} />
      )}
    </SectionCard>
  );
};

const VoucherBatch = () => {
  const store = useStore();
  const query = useVoucherBatch(useRoute().params.batchId);
  const [isVoiding, setVoiding] = useState(false);
  const issued = query.data?.filter(({ status }) => status === 'issued') ?? [];
  useRefetchOnFocus(query);

  return (
    <Screen
      title="Voucher batch"
      subtitle={store.name}
      scroll={false}
      footer={issued.length > 0 && <HandOut vouchers={issued} />}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <VoucherRow voucher={item} />}
        header={
          query.data && (
            <>
              <ReplayNotice />
              <Summary batch={query.data} issued={issued} onVoid={() => setVoiding(true)} />
            </>
          )
        }
      />
      {isVoiding && <VoidAllDialog vouchers={issued} onClose={() => setVoiding(false)} />}
    </Screen>
  );
};

export default VoucherBatch;
