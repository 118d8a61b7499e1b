import { countOf } from '@store-staff/core/text';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import IconButton from '@/components/atoms/IconButton/IconButton';
import FilterChips from '@/components/molecules/FilterChips/FilterChips';
import Notice from '@/components/molecules/Notice/Notice';
import PagedList from '@/components/molecules/PagedList/PagedList';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import { useDays, useTrends, useUnlockedDays } from '@/data/days';
import { useIfStillToday } from '@/data/home';
import { dayTitle } from '@/features/day/labels';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';
import DayCard from './DayCard';
import ProfitCard from './ProfitCard';
import Ranking from './Ranking';
import { styles } from './styles';

const SPANS = [7, 30].map((days) => ({ value: days, label: `Last ${days} days` }));

const keyByDate = (day) => day.businessDate;

const Days = ({ navigation }) => {
  const store = useStore();
  const [span, setSpan] = useState(SPANS[0].value);
  const days = useDays();
  const trends = useTrends(span);
  const unlocked = useUnlockedDays();
  const pull = usePullToRefresh(() => Promise.all([days.refetch(), trends.refetch(), unlocked.refetch()]));
  useRefetchOnFocus(days);
  useRefetchOnFocus(trends);
  useRefetchOnFocus(unlocked);

  const today = useIfStillToday(days.data?.[0]?.businessDate);
  const overdue = unlocked.data;

  const header = days.data && (
    <>
      {overdue?.count > 0 && (
        <Notice
          tone="waiting"
          icon="lock-open-outline"
          title={`${countOf(overdue.count, 'past day is', 'past days are')} not locked`}
          action={{
            label: `Open ${dayTitle(overdue.oldestDate, today)}`,
            onPress: () => navigation.navigate('StoreReport', { date: overdue.oldestDate }),
          }}
        />
      )}
      <FilterChips label="Period" options={SPANS} value={span} onChange={setSpan} />
      {/* The list says once that it is offline, for both. */}
      <QueryState query={days.isError && trends.data ? { data: trends.data } : trends}>
        {(trend) => (
          <>
            <ProfitCard trend={trend} />
            <Ranking machines={trend.machines} />
          </>
        )}
      </QueryState>
      <SectionLabel
        title="Day by day"
        style={styles.listLabel}
        right={
          <Button variant="link" label="Audit trail" onPress={() => navigation.navigate('AuditTrail')} />
        }
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      title="Past days"
      subtitle={store.name}
      right={
        <IconButton
          tone="inverse"
          icon="download-outline"
          label="Export CSV"
          onPress={() => navigation.navigate('Exports')}
        />
      }
    >
      <PagedList
        query={days}
        header={header}
        keyExtractor={keyByDate}
        renderItem={({ item }) => <DayCard day={item} today={today} />}
        {...pull}
      />
    </Screen>
  );
};

export default Days;
