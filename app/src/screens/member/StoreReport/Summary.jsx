import { useNavigation } from '@react-navigation/native';
import { addDays, formatDate } from '@store-staff/core/dates';
import { EXPENSE_FIELDS } from '@store-staff/core/formulas';
import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import Divider from '@/components/atoms/Divider/Divider';
import Line from '@/components/molecules/Line/Line';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { describeUnpaid } from '@/features/cashouts/unpaid';
import DraftMoneyField from '@/features/drafts/DraftMoneyField';
import { BANK_START } from './figures';

const KnownLine = ({ cents, ...props }) => <Line cents={cents} value="—" {...props} />;

/** The day's sum from top to bottom. `report` is missing while offline with nothing loaded. */
const Summary = ({ date, report, totals, draft, chain, bankStartProblem }) => {
  const navigation = useNavigation();
  const opening = (part) => report && (() => navigation.navigate('DayBreakdown', { date, part }));
  const previousFinal = Number.isInteger(report?.previousFinalCents)
    ? t('Final on {date} was {amount}, before cashouts', {
        date: formatDate(addDays(date, -1), 'short'),
        amount: formatMoney(report.previousFinalCents),
      })
    : undefined;
  const apart = report && describeUnpaid(report.cashouts);

  const figure = (name, sign, props) =>
    report?.submittedAt ? (
      <Line key={name} label={figureLabels[name]} cents={report[name]} sign={sign} />
    ) : (
      <DraftMoneyField
        key={name}
        variant="inline"
        draft={draft}
        chain={chain}
        name={name}
        label={figureLabels[name]}
        {...props}
      />
    );

  return (
    <SectionCard title={t('Summary')} testID="summary">
      <KnownLine label={t('Machines IN')} cents={report?.totalInCents} onPress={opening('shifts')} />
      <KnownLine
        label={t('Machines OUT')}
        cents={report?.totalOutCents}
        sign="-"
        onPress={opening('shifts')}
      />
      {EXPENSE_FIELDS.map((name) => figure(name, '-', { placeholder: '0.00' }))}
      <KnownLine total label={t('Profit')} cents={totals.profitCents} />
      {figure(BANK_START, '+', {
        placeholder: t('Required'),
        hint: previousFinal,
        whenBlank: bankStartProblem,
      })}
      <KnownLine total label={t('Final')} cents={totals.finalCents} />
      <Divider />
      <KnownLine
        label={t('Cashouts, not part of Profit')}
        hint={apart ? t('Besides {amounts}', { amounts: apart }) : undefined}
        cents={report?.cashouts.completedCents}
        onPress={opening('cashouts')}
      />
    </SectionCard>
  );
};

export default Summary;
