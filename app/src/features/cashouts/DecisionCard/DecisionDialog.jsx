import { zodResolver } from '@hookform/resolvers/zod';
import { msg, t, translated } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { rejectionSchema, reversalSchema } from '@store-staff/core/schemas/cashouts';
import { useForm } from 'react-hook-form';
import Text from '@/components/atoms/Text/Text';
import Dialog from '@/components/molecules/Dialog/Dialog';
import FormField from '@/components/molecules/FormField/FormField';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useDecideCashout } from '@/data/cashouts';
import { useStoreApi } from '@/data/storeScope';
import { describeFailure } from './describeFailure';

const ACTIONS = translated({
  reject: {
    verb: msg('Reject'),
    question: (amount, name) => t('Reject {amount} for {name}?', { amount, name }),
    done: msg('Cashout rejected'),
    schema: rejectionSchema,
    reasonLabel: msg('Reason (optional)'),
    effect: ({ staffName }) =>
      t('It stays in the history and never counts in {staffName}’s Payout. This cannot be undone.', {
        staffName,
      }),
  },
  reverse: {
    verb: msg('Reverse'),
    question: (amount, name) => t('Reverse {amount} for {name}?', { amount, name }),
    done: msg('Cashout reversed'),
    schema: reversalSchema,
    reasonLabel: msg('Reason'),
    effect: ({ staffName, type }) =>
      type === 'voucher'
        ? t(
            'It stays in the history and leaves {staffName}’s Payout. Its voucher stays redeemed. This cannot be undone.',
            { staffName },
          )
        : t('It stays in the history and leaves {staffName}’s Payout. This cannot be undone.', { staffName }),
  },
});

/** Asks a manager why, then rejects or reverses the cashout, as `action` says. */
const DecisionDialog = ({ cashout, action, onClose }) => {
  const { verb, question, done, schema, reasonLabel, effect } = ACTIONS[action];
  const api = useStoreApi();
  const decision = useDecideCashout(cashout.id);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });

  const decide = handleSubmit(({ reason }) =>
    decision.mutate(
      { action, reason },
      {
        onSuccess: () => {
          onClose();
          showToast(done);
        },
      },
    ),
  );
  // Refreshed only now, or the cashout would leave its list and take the refusal with it.
  const close = () => {
    if (decision.isError) api.invalidate();
    onClose();
  };

  const isFinal = decision.error?.status === 409;
  return (
    <Dialog
      title={question(formatMoney(cashout.amountCents), cashout.customerName)}
      error={describeFailure(decision.error)}
      onClose={close}
      confirm={
        isFinal ? undefined : { label: verb, variant: 'danger', busy: decision.isPending, onPress: decide }
      }
    >
      <Text align="center">{effect(cashout)}</Text>
      <FormField
        control={control}
        name="reason"
        label={reasonLabel}
        autoFocus={action === 'reverse'}
        onSubmitEditing={decide}
      />
    </Dialog>
  );
};

export default DecisionDialog;
