import { useNavigation } from '@react-navigation/native';
import { fileStemOf } from '@store-staff/core/fileNames';
import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import IconButton from '@/components/atoms/IconButton/IconButton';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import SectionLabel from '@/components/molecules/SectionLabel/SectionLabel';
import { useIfStillToday } from '@/data/home';
import { useStoreApi } from '@/data/storeScope';
import { useSummary } from '@/data/summaries';
import { papers } from '@/device/papers';
import FindingsCard from '@/features/day/FindingsCard';
import SheetDialog from '@/features/day/paper/SheetDialog';
import { hasActivity } from '@/features/day/trend';
import UnlockedDays from '@/features/day/UnlockedDays';
import CashoutsCard from '@/features/period/CashoutsCard';
import PeriodFilter from '@/features/period/PeriodFilter';
import { paramsOf } from '@/features/period/periodOf';
import TotalsCard from '@/features/period/TotalsCard';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';
import DayCard from './DayCard';
import People from './People';
import { periodSheet } from './periodSheet';
import ProfitCard from './ProfitCard';
import Ranking from './Ranking';
import { styles } from './styles';

const keyByDate = (day) => day.businessDate;

const Period = ({ period }) => {
  const navigation = useNavigation();
  const store = useStore();
  const api = useStoreApi();
  const query = useSummary(period);
  const summary = query.data;
  const today = useIfStillToday(period.today);
  const [isPrinting, setPrinting] = useState(false);
  const pull = usePullToRefresh(() => api.invalidate());
  useRefetchOnFocus(query);

  const header = (
    <>
      <UnlockedDays today={period.today} />
      <PeriodFilter period={period} />
      {summary && <ProfitCard summary={summary} />}
      {summary?.days.some(hasActivity) && (
        <>
          <FindingsCard findings={summary.findings} withDate />
          <TotalsCard totals={summary} today={period.today} />
          <CashoutsCard totals={summary} />
          <People staff={summary.staff} findings={summary.findings} />
          <Ranking
            machines={summary.machines}
            onOpen={(machineId) => navigation.navigate('MachineDays', { machineId, ...paramsOf(period) })}
          />
        </>
      )}
      {summary && (
        <SectionLabel
          title={t('Day by day')}
          style={styles.listLabel}
          right={
            <Button
              variant="link"
              label={t('Audit trail')}
              onPress={() => navigation.navigate('AuditTrail')}
            />
          }
        />
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('Past days')}
      subtitle={store.name}
      right={
        summary && (
          <IconButton
            tone="inverse"
            icon="share-outline"
            label={t('Print, share or export')}
            onPress={() => setPrinting(true)}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={summary ? [...summary.days].reverse() : []}
        header={header}
        keyExtractor={keyByDate}
        renderItem={({ item }) => <DayCard day={item} today={today} />}
        {...pull}
      />
      {isPrinting && summary && (
        <SheetDialog
          title={t('Print or share this period')}
          message={t('One sheet with the totals, findings, people, days and machines.')}
          sheetOf={() => periodSheet(store.name, summary)}
          fileStem={fileStemOf(store.name, summary.provisional ? 'provisional-summary' : 'summary', summary)}
          paper={papers.page}
          onExport={() => {
            setPrinting(false);
            navigation.navigate('Exports', paramsOf(period));
          }}
          onClose={() => setPrinting(false)}
        />
      )}
    </Screen>
  );
};

export default Period;
