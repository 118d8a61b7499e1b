import { useRoute } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Line from '@/components/molecules/Line/Line';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useVoidBatch, useVoucherBatch } from '@/data/vouchers';
import HandOut from '@/features/vouchers/HandOut';
import ReplayNotice from '@/features/vouchers/ReplayNotice';
import VoucherRow from '@/features/vouchers/VoucherRow';
import { describeVouchers, voidFailure } from '@/features/vouchers/wording';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';

const VoidAllDialog = ({ batchId, issuedCount, onClose }) => {
  const voiding = useVoidBatch();
  // The question stays as it was asked, also once the batch behind it has been read again.
  const [count] = useState(issuedCount);
  const finish = ({ voidedCount }) => {
    showToast(
      voidedCount > 0
        ? t('{count, plural, one {# voucher voided} other {# vouchers voided}}', { count: voidedCount })
        : t('None of this batch can be redeemed now'),
    );
    onClose();
  };
  return (
    <Dialog
      title={t('Void {count, plural, one {# voucher} other {# vouchers}}?', { count })}
      message={t('Nobody will be able to redeem what is left of this batch. This cannot be undone.')}
      error={voidFailure(voiding.error)}
      confirm={{
        variant: 'danger',
        label: t('action|Void'),
        busy: voiding.isPending,
        busyLabel: t('Voiding…'),
        onPress: () => voiding.mutate(batchId, { onSuccess: finish }),
      }}
      onClose={onClose}
    />
  );
};

const Summary = ({ batch, issued, onVoid }) => {
  const [{ amountCents, issuedByName, issuedAtLabel }] = batch;
  return (
    <SectionCard title={describeVouchers({ count: batch.length, amountCents })}>
      <Line label={t('Issued by')} value={issuedByName} />
      <Line label={t('Issued at')} value={issuedAtLabel} />
      <Line
        label={t('Not yet redeemed')}
        value={t('{count} of {total}', { count: issued.length, total: batch.length })}
      />
      <Line total label={t('Outstanding')} cents={issued.length * amountCents} />
      {issued.length > 0 && (
        <Button variant="dangerLink" icon="ban-outline" label={t('Void all unredeemed')} onPress={onVoid} />
      )}
    </SectionCard>
  );
};

const VoucherBatch = () => {
  const store = useStore();
  const { batchId } = useRoute().params;
  const query = useVoucherBatch(batchId);
  const [isVoiding, setVoiding] = useState(false);
  const issued = query.data?.filter(({ status }) => status === 'issued') ?? [];
  useRefetchOnFocus(query);

  return (
    <Screen
      title={t('Voucher batch')}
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
      {isVoiding && (
        <VoidAllDialog batchId={batchId} issuedCount={issued.length} onClose={() => setVoiding(false)} />
      )}
    </Screen>
  );
};

export default VoucherBatch;
