import { formatDecimal, formatMoneyShort, parseMoney } from '@store-staff/core/money';
import { Keyboard } from 'react-native';
import Chip from '@/components/atoms/Chip/Chip';
import Row from '@/components/atoms/Row/Row';
import MoneyField from '@/components/molecules/MoneyField/MoneyField';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import TextField from '@/components/molecules/TextField/TextField';
import { useSteadySuggestions } from '@/features/customers/useSteadySuggestions';
import { useCounter, useCounterState } from '@/features/payout/useCounter';

const AmountCard = ({ amountRef, textRef, problems, onSubmit }) => {
  const counter = useCounter();
  const form = useCounterState((state) => state.form);
  const usualAmounts = useSteadySuggestions()?.amountsCents ?? [];
  const { cents: typedCents } = parseMoney(form.amount);

  const bind = (name) => ({
    value: form[name],
    error: problems[name],
    onChangeText: (text) => counter.edit({ [name]: text }),
  });

  const choose = (cents) => {
    Keyboard.dismiss();
    counter.edit({ amount: formatDecimal(cents) });
  };

  return (
    <SectionCard title="Amount">
      <MoneyField
        ref={amountRef}
        variant="large"
        label="Amount"
        placeholder="0.00"
        {...bind('amount')}
        onSubmitEditing={onSubmit}
      />
      <Row wrap role="group" aria-label="Usual amounts">
        {usualAmounts.map((cents) => (
          <Chip
            key={cents}
            label={formatMoneyShort(cents)}
            selected={cents === typedCents}
            onPress={() => choose(cents)}
          />
        ))}
      </Row>
      {form.type === 'without_proof' ? (
        <TextField
          key="reason"
          ref={textRef}
          {...bind('reason')}
          label="Reason"
          hint="Why there is no proof. A manager reads this."
          enterKeyHint="done"
        />
      ) : (
        <TextField
          key="note"
          ref={textRef}
          {...bind('note')}
          label="Note (optional)"
          hideLabel
          enterKeyHint="done"
        />
      )}
    </SectionCard>
  );
};

export default AmountCard;
