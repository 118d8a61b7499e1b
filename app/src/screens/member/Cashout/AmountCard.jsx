import { t } from '@store-staff/core/language';
import { formatDecimal, formatMoneyShort, parseMoney } from '@store-staff/core/money';
import { Keyboard } from 'react-native';
import Chip from '@/components/atoms/Chip/Chip';
import Row from '@/components/atoms/Row/Row';
import MoneyField from '@/components/molecules/MoneyField/MoneyField';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { useSteadySuggestions } from '@/features/customers/useSteadySuggestions';
import { useField } from './useField';

const AmountCard = ({ amountRef, onSubmit }) => {
  const field = useField('amount');
  const usualAmounts = useSteadySuggestions()?.amountsCents ?? [];
  const { cents: typedCents } = parseMoney(field.value);

  const choose = (cents) => {
    Keyboard.dismiss();
    field.onChangeText(formatDecimal(cents));
  };

  return (
    <SectionCard title={t('Amount')}>
      <MoneyField
        ref={amountRef}
        variant="large"
        label={t('Amount')}
        placeholder="0.00"
        {...field}
        onSubmitEditing={onSubmit}
      />
      <Row wrap role="group" aria-label={t('Usual amounts')}>
        {usualAmounts.map((cents) => (
          <Chip
            key={cents}
            label={formatMoneyShort(cents)}
            selected={cents === typedCents}
            onPress={() => choose(cents)}
          />
        ))}
      </Row>
    </SectionCard>
  );
};

export default AmountCard;
