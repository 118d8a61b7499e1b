import { moneyOrDash } from '@store-staff/core/money';
import Text from '@/components/atoms/Text/Text';
import { memoPerLanguage } from '@/hooks/language';

/** A computed figure after its label. `cents` is null where there is no true figure to show. */
const Amount = ({ label, cents, variant = 'caption', amountVariant = variant, tone, ...props }) => (
  <Text variant={amountVariant} weight="bold" tone={tone} numeric {...props}>
    <Text variant={variant} weight="regular" tone="muted">
      {`${label} `}
    </Text>
    {moneyOrDash(cents)}
  </Text>
);

export default memoPerLanguage(Amount);
