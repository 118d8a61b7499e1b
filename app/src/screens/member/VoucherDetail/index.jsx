import { useNavigation, useRoute } from '@react-navigation/native';
import { formatCode, formatReceiptId } from '@store-staff/core/codes';
import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import Card from '@/components/atoms/Card/Card';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useVoidVoucher, useVoucher, useVoucherBatch } from '@/data/vouchers';
import HandOut from '@/features/vouchers/HandOut';
import ReplayNotice from '@/features/vouchers/ReplayNotice';
import { voidFailure } from '@/features/vouchers/wording';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';
import Face from './Face';

const Facts = ({ voucher }) => {
  const navigation = useNavigation();
  const batchId = voucher.clientRequestId;
  const batchSize = useVoucherBatch(batchId).data?.length;
  return (
    <Card>
      <Line label={t('Issued by')} value={voucher.issuedByName} />
      <Line label={t('Issued at')} value={voucher.issuedAtLabel} />
      {voucher.status === 'redeemed' && (
        <>
          <Line label={t('Redeemed at')} value={voucher.redeemedAtLabel} />
          <Line label={t('Paid to')} value={voucher.customerName} />
          <Line label={t('Paid by')} value={voucher.paidByName} />
          <Line
            label={t('Receipt')}
            value={formatReceiptId(voucher.redeemedCashoutId)}
            onPress={() => navigation.navigate('Receipt', { cashoutId: voucher.redeemedCashoutId })}
          />
        </>
      )}
      {batchSize > 1 && (
        <Line
          label={t('Batch')}
          value={t('{count, plural, one {# voucher} other {# vouchers}}', { count: batchSize })}
          onPress={() => navigation.navigate('VoucherBatch', { batchId }, { pop: true })}
        />
      )}
    </Card>
  );
};

const VoidDialog = ({ voucher, onClose }) => {
  const voiding = useVoidVoucher();
  const confirm = {
    variant: 'danger',
    label: t('action|Void'),
    busy: voiding.isPending,
    busyLabel: t('Voiding…'),
    onPress: () => voiding.mutate(voucher.id, { onSuccess: onClose }),
  };
  return (
    <Dialog
      title={t('Void this {amount} voucher?', { amount: formatMoney(voucher.amountCents) })}
      message={t('Nobody will be able to redeem {code}. This cannot be undone.', {
        code: formatCode(voucher.code),
      })}
      error={voidFailure(voiding.error)}
      confirm={voiding.error?.code === 'already_redeemed' ? undefined : confirm}
      onClose={onClose}
    />
  );
};

const VoucherDetail = () => {
  const store = useStore();
  const query = useVoucher(useRoute().params.voucherId);
  const [isVoiding, setVoiding] = useState(false);
  const isIssued = query.data?.status === 'issued';
  useRefetchOnFocus(query);

  return (
    <Screen
      narrow
      title={t('Voucher')}
      subtitle={store.name}
      onRefresh={query.refetch}
      footer={isIssued && <HandOut vouchers={[query.data]} />}
    >
      <QueryState query={query}>
        {(voucher) => (
          <>
            <ReplayNotice />
            <Face voucher={voucher} />
            {voucher.cashoutStatus === 'rejected' && (
              <Notice
                tone="waiting"
                title={t('Its cashout was reversed')}
                message={t('The voucher stays redeemed. Issue a new one if the customer is still owed.')}
              />
            )}
            <Facts voucher={voucher} />
            {isIssued && (
              <Button
                variant="dangerLink"
                icon="ban-outline"
                label={t('Void voucher')}
                onPress={() => setVoiding(true)}
              />
            )}
            {isVoiding && <VoidDialog voucher={voucher} onClose={() => setVoiding(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default VoucherDetail;
