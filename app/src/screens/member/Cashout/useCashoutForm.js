import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useCustomer } from '@/data/customers';
import { useAttempt } from '@/features/payout/cashoutAttempt';
import { BLANK_FORM, formOf, formSchema } from './formSchema';

/** The form, filled from a link's `customerId` or from an unsaved attempt that outlived the app. */
export const useCashoutForm = (linkedCustomerId) => {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: BLANK_FORM });
  const { getValues, reset, setError } = form;

  const unsaved = useAttempt(({ attempt, cashout }) =>
    cashout || attempt?.request.type === 'voucher' ? null : attempt,
  );
  useEffect(() => {
    if (unsaved && !getValues('customer') && !getValues('amount')) reset(formOf(unsaved));
  }, [getValues, reset, unsaved]);

  const { data: linked, error } = useCustomer(linkedCustomerId);
  useEffect(() => {
    if (!linkedCustomerId || !(linked || error)) return;
    // What was typed for someone else must not pass to this customer.
    if (getValues('customer')?.id !== linkedCustomerId) reset({ ...BLANK_FORM, customer: linked ?? null });
    if (!linked) setError('customer', { message: 'That customer could not be loaded. Choose one here' });
    navigation.setParams({ customerId: undefined });
  }, [error, getValues, linked, linkedCustomerId, navigation, reset, setError]);

  return form;
};
