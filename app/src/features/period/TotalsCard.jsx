import { t } from '@store-staff/core/language';
import Line from '@/components/molecules/Line/Line';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { describePrevious, formatRange, profitTerms } from './wording';

const TotalsCard = ({ totals, today }) => {
  const compared = (field, factor = 1) => ({
    cents: factor * totals[field],
    hint: describePrevious(factor * totals.previous[field]),
  });
  return (
    <SectionCard title={t('Totals')} right={formatRange(totals, today)} testID="period-totals">
      {profitTerms().map(({ field, label, factor }) => (
        <Line key={field} label={label} {...compared(field, factor)} />
      ))}
      <Line total label={t('Profit')} {...compared('profitCents')} />
    </SectionCard>
  );
};

export default TotalsCard;
