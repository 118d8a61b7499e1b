import { zodResolver } from '@hookform/resolvers/zod';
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

const ACTIONS = {
  reject: {
    verb: 'Reject',
    done: 'Cashout rejected',
    schema: rejectionSchema,
    reasonLabel: 'Reason (optional)',
    effect: ({ staffName }) => `It stays in the history and never counts in ${staffName}’s Payout.`,
  },
  reverse: {
    verb: 'Reverse',
    done: 'Cashout reversed',
    schema: reversalSchema,
    reasonLabel: 'Reason',
    effect: ({ staffName, type }) =>
      `It stays in the history and leaves ${staffName}’s Payout.${type === 'voucher' ? ' Its voucher stays redeemed.' : ''}`,
  },
};

/** Asks a manager why, then rejects or reverses the cashout, as `action` says. */
const DecisionDialog = ({ cashout, action, onClose }) => {
  const { verb, done, schema, reasonLabel, effect } = ACTIONS[action];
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
      title={`${verb} ${formatMoney(cashout.amountCents)} for ${cashout.customerName}?`}
      error={describeFailure(decision.error)}
      onClose={close}
      confirm={
        isFinal ? undefined : { label: verb, variant: 'danger', busy: decision.isPending, onPress: decide }
      }
    >
      <Text align="center">{effect(cashout)} This cannot be undone.</Text>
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
