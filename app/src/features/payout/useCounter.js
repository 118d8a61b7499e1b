import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { cashoutCalls } from '@/data/attemptCalls';
import { noteCashoutSaved, useRecentCashouts } from '@/data/cashouts';
import { lookUpVoucher } from '@/data/vouchers';
import { hasFreshResult } from '@/features/attempts/attempts';
import { useAttempts } from '@/features/attempts/useAttempts';
import { isFreshlyAnswered } from '@/hooks/useServerAnswer';
import { createCounter } from './logic/counter';

const startCounter = (api, { onChange, ...options }) => {
  let before = {};
  return createCounter({
    ...options,
    api: { ...cashoutCalls(api), lookUp: (code) => lookUpVoucher(api, code) },
    onChange: (state) => {
      const { attempt, result, refusal } = state;
      if (hasFreshResult(state) && result !== before.result)
        noteCashoutSaved(api, result, attempt.shown.customer);
      if (refusal !== before.refusal && refusal?.error.code === 'day_locked') api.invalidate('home');
      before = state;
      onChange(state);
    },
  });
};

/** The events of the signed-in user's counter in the open store. */
export const useCounter = () => useAttempts('cashout-attempt', startCounter);

const whole = (state) => state;

/** The counter's state, or the part that `selector` picks. */
export const useCounterState = (selector = whole) => useStore(useCounter().store, useShallow(selector));

/** Reads the chosen customer's cashouts of today, and gives the counter their present record. */
export const useChosenCustomer = (customerId, options) => {
  const counter = useCounter();
  const query = useRecentCashouts(customerId, { enabled: useIsFocused() && Boolean(customerId), ...options });
  const customer = isFreshlyAnswered(query) ? query.data.customer : undefined;
  useEffect(() => {
    if (customer) counter.customerLoaded(customer);
  }, [counter, customer]);
  return query;
};
