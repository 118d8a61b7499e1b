import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@store-staff/core/language';
import { MAX_VOUCHER_BATCH } from '@store-staff/core/limits';
import { formatDecimal } from '@store-staff/core/money';
import { voucherIssueForm } from '@store-staff/core/schemas/vouchers';
import { useForm, useWatch } from 'react-hook-form';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import Line from '@/components/molecules/Line/Line';
import MoneyField from '@/components/molecules/MoneyField/MoneyField';
import Notice from '@/components/molecules/Notice/Notice';
import { describeVouchers } from '@/features/vouchers/wording';

const IssueDialog = ({ start, notice, isBusy, onIssue, onClose }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(voucherIssueForm),
    defaultValues: {
      amountCents: start ? formatDecimal(start.amountCents) : '',
      count: String(start?.count ?? 1),
    },
  });
  const order = voucherIssueForm.safeParse(useWatch({ control })).data;

  return (
    <Dialog
      title={t('Issue vouchers')}
      confirm={{
        label: t('Issue'),
        busy: isBusy,
        busyLabel: t('Issuing…'),
        onPress: () => handleSubmit(onIssue)(),
      }}
      onClose={onClose}
    >
      {notice && <Notice tone="bad" title={notice.title} message={notice.message} />}
      <FormField control={control} name="amountCents" as={MoneyField} label={t('Amount')} autoFocus />
      <FormField
        control={control}
        name="count"
        label={t('How many')}
        hint={t('Up to {max}. Several print as a sheet to cut up.', { max: MAX_VOUCHER_BATCH })}
        inputMode="numeric"
        selectTextOnFocus
      />
      {order && (
        <Line
          total
          label={t('Total')}
          hint={describeVouchers(order)}
          cents={order.amountCents * order.count}
        />
      )}
    </Dialog>
  );
};

export default IssueDialog;
