import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_VOUCHER_BATCH } from '@store-staff/core/limits';
import { formatDecimal } from '@store-staff/core/money';
import { voucherIssueForm } from '@store-staff/core/schemas/vouchers';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import Line from '@/components/molecules/Line/Line';
import MoneyField from '@/components/molecules/MoneyField/MoneyField';
import { useIssueVouchers } from '@/data/voucherIssue';
import { describeVouchers } from './wording';

const NOT_CONFIRMED = 'No connection — not confirmed. Issue again: it cannot issue twice';

const IssueDialog = ({ openIssue, onIssued, onClose }) => {
  const issue = useIssueVouchers();
  const isSending = useRef(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(voucherIssueForm),
    defaultValues: {
      amountCents: openIssue ? formatDecimal(openIssue.amountCents) : '',
      count: String(openIssue?.count ?? 1),
    },
  });
  const order = voucherIssueForm.safeParse(useWatch({ control })).data;

  // The button is disabled only by the next render, and on a slow phone a second tap comes sooner.
  const send = (form) => {
    if (isSending.current) return;
    isSending.current = true;
    issue.mutate(form, { onSuccess: onIssued, onError: () => (isSending.current = false) });
  };

  return (
    <Dialog
      title="Issue vouchers"
      error={issue.error?.code === 'no_connection' ? NOT_CONFIRMED : issue.error?.message}
      confirm={{
        label: 'Issue',
        busy: issue.isPending,
        busyLabel: 'Issuing…',
        onPress: () => handleSubmit(send)(),
      }}
      onClose={onClose}
    >
      <FormField control={control} name="amountCents" as={MoneyField} label="Amount" autoFocus />
      <FormField
        control={control}
        name="count"
        label="How many"
        hint={`Up to ${MAX_VOUCHER_BATCH}. Several print as a sheet to cut up.`}
        inputMode="numeric"
        selectTextOnFocus
      />
      {order && (
        <Line total label="Total" hint={describeVouchers(order)} cents={order.amountCents * order.count} />
      )}
    </Dialog>
  );
};

export default IssueDialog;
