import { t } from '@store-staff/core/language';
import { moneyOrDash } from '@store-staff/core/money';
import Text from '@/components/atoms/Text/Text';
import { useLayout } from '@/hooks/scaling';

// "−$99,999.99", with its word joiner, is the most that fits between the keys at 320 dp.
const MOST_CHARS_WHEN_NARROW = 12;

/** Profit above the keyboard, which may cover its line. Better left out than shown with digits cut off. */
const RunningProfit = ({ cents }) => {
  const { isNarrow } = useLayout();
  const amount = moneyOrDash(cents);
  if (isNarrow && amount.length > MOST_CHARS_WHEN_NARROW) return null;
  return (
    <>
      <Text variant="caption" tone="muted">
        {t('Profit')}
      </Text>
      <Text variant="strong" numeric numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
    </>
  );
};

export default RunningProfit;
