import { formatDate } from '@store-staff/core/dates';
import { SHIFT_FIELDS } from '@store-staff/core/formulas';
import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { shiftSubmitSchema } from '@store-staff/core/schemas/reports';
import FieldMessage from '@/components/atoms/FieldMessage/FieldMessage';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { shownField } from '@/features/drafts/logic/draft';
import { useDraftState } from '@/features/drafts/useDraft';
import FigureRow from './FigureRow';

const startRequired = () => shiftSubmitSchema.shape.startCents.safeParse(null).error.issues[0].message;

const describeBonus = (paidCents) =>
  paidCents > 0
    ? t('Bonus is added to Payout, which already holds {amount} in bonus cashouts.', {
        amount: formatMoney(paidCents),
      })
    : t('Bonus is added to Payout.');

const MyFigures = ({ draft, chain, report, showsMissing }) => {
  const lastCount = report?.lastCount;
  const lacksStart =
    useDraftState(draft, (state) => shownField(state.draft, 'startCents').value === null) && showsMissing;
  return (
    <SectionCard title={report?.authorActive === false ? t('Their figures') : t('My figures')}>
      <FigureRow
        draft={draft}
        chain={chain}
        names={SHIFT_FIELDS}
        required={lacksStart ? ['startCents'] : []}
      />
      <FieldMessage error={lacksStart && startRequired()} />
      {lastCount ? (
        <FieldMessage
          hint={t('Last count: {amount}, by {staffName} for {date}.', {
            amount: formatMoney(lastCount.countedCents),
            staffName: lastCount.staffName,
            date: formatDate(lastCount.businessDate, 'short'),
          })}
        />
      ) : null}
      {report && <FieldMessage hint={describeBonus(report.cashouts.byType.bonus)} />}
    </SectionCard>
  );
};

export default MyFigures;
