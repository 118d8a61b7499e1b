import { formProblemsOf } from '@/features/payout/logic/payouts';
import { useCounter, useCounterState } from '@/features/payout/useCounter';

/** The props that bind a text field to the counter's form. */
export const useField = (name) => {
  const counter = useCounter();
  const shown = useCounterState((state) => ({ value: state.form[name], error: formProblemsOf(state)[name] }));
  return { ...shown, onChangeText: (text) => counter.edit({ [name]: text }) };
};
