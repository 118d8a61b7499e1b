import { formatDecimal, formatMoneyShort, parseMoney } from '@store-staff/core/money';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Chip from '@/components/atoms/Chip/Chip';
import Row from '@/components/atoms/Row/Row';
import FormField from '@/components/molecules/FormField/FormField';
import MoneyField from '@/components/molecules/MoneyField/MoneyField';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { useSteadySuggestions } from '@/features/customers/useSteadySuggestions';
import { usePayoutEntry } from '@/features/webApp/openPayout';

const AmountCard = ({ control, needsReason, onSubmit }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'amount' });
  const usualAmounts = useSteadySuggestions()?.amountsCents ?? [];
  const { cents: typedCents } = parseMoney(value);
  usePayoutEntry(value !== '');

  const choose = (cents) => {
    Keyboard.dismiss();
    onChange(formatDecimal(cents));
  };

  return (
    <SectionCard title="Amount">
      <MoneyField
        ref={ref}
        variant="large"
        label="Amount"
        placeholder="0.00"
        value={value}
        error={error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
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
      {needsReason ? (
        <FormField
          key="reason"
          control={control}
          name="reason"
          label="Reason"
          hint="Why there is no proof. A manager reads this."
          enterKeyHint="done"
        />
      ) : (
        <FormField
          key="note"
          control={control}
          name="note"
          label="Note (optional)"
          hideLabel
          enterKeyHint="done"
        />
      )}
    </SectionCard>
  );
};

export default AmountCard;
