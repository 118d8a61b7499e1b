import { formatDate } from '@store-staff/core/dates';
import { SHIFT_FIELDS } from '@store-staff/core/formulas';
import { formatMoney } from '@store-staff/core/money';
import { shiftSubmitSchema } from '@store-staff/core/schemas/reports';
import FieldMessage from '@/components/atoms/FieldMessage/FieldMessage';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { shownField } from '@/features/drafts/logic/draft';
import { useDraftState } from '@/features/drafts/useDraft';
import FigureRow from './FigureRow';

const START_REQUIRED = shiftSubmitSchema.shape.startCents.safeParse(null).error.issues[0].message;

const MyFigures = ({ draft, chain, report, showsMissing }) => {
  const lastCount = report?.lastCount;
  const lacksStart =
    useDraftState(draft, (state) => shownField(state.draft, 'startCents').value === null) && showsMissing;
  return (
    <SectionCard title={report?.authorActive === false ? 'Their figures' : 'My figures'}>
      <FigureRow
        draft={draft}
        chain={chain}
        names={SHIFT_FIELDS}
        required={lacksStart ? ['startCents'] : []}
      />
      <FieldMessage error={lacksStart && START_REQUIRED} />
      {lastCount ? (
        <FieldMessage
          hint={`Last count: ${formatMoney(lastCount.countedCents)}, by ${lastCount.staffName} for ${formatDate(lastCount.businessDate, 'short')}.`}
        />
      ) : null}
      {report && (
        <FieldMessage
          hint={`Bonus is added to Payout, which already holds ${formatMoney(report.cashouts.byType.bonus)} in bonus cashouts.`}
        />
      )}
    </SectionCard>
  );
};

export default MyFigures;
