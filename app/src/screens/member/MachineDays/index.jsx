import { useNavigation } from '@react-navigation/native';
import { msg, t } from '@store-staff/core/language';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { useMachineDays } from '@/data/summaries';
import { dayTitle, machineLabel } from '@/features/day/labels';
import NetRow from '@/features/day/NetRow';
import PeriodFilter from '@/features/period/PeriodFilter';
import WithPeriod from '@/features/period/WithPeriod';
import { markProvisional } from '@/features/period/wording';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';

const TITLE = msg('Machine');

const DayRows = ({ machine: { days, inCents, outCents }, today }) => {
  const navigation = useNavigation();
  if (days.length === 0)
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('No submitted readings')}
        message={t('Choose another period.')}
      />
    );
  return (
    <SectionCard flush title={t('Day by day')} right={t('Net')}>
      {days.map(({ businessDate: date, provisional, ...day }) => (
        <NetRow
          key={date}
          label={markProvisional(dayTitle(date, today), provisional)}
          inCents={day.inCents}
          outCents={day.outCents}
          onPress={() => navigation.navigate('StoreReport', { date })}
        />
      ))}
      <NetRow total label={t('All days')} inCents={inCents} outCents={outCents} />
    </SectionCard>
  );
};

const Machine = ({ machineId, period }) => {
  const store = useStore();
  const query = useMachineDays(machineId, period);
  useRefetchOnFocus(query);
  return (
    <Screen
      narrow
      title={query.data ? machineLabel(query.data) : TITLE()}
      subtitle={store.name}
      onRefresh={() => query.refetch()}
    >
      <PeriodFilter period={period} />
      <QueryState query={query}>
        {(machine) => machine && <DayRows machine={machine} today={period.today} />}
      </QueryState>
    </Screen>
  );
};

const MachineDays = ({ route }) => (
  <WithPeriod title={TITLE()}>
    {(period) => <Machine machineId={route.params.machineId} period={period} />}
  </WithPeriod>
);

export default MachineDays;
