import { useNavigation } from '@react-navigation/native';
import { msg, t } from '@store-staff/core/language';
import Text from '@/components/atoms/Text/Text';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { useOverview } from '@/data/summaries';
import CashoutsCard from '@/features/period/CashoutsCard';
import PeriodFilter from '@/features/period/PeriodFilter';
import { paramsOf } from '@/features/period/periodOf';
import ProfitHeadline from '@/features/period/ProfitHeadline';
import TotalsCard from '@/features/period/TotalsCard';
import WithPeriod from '@/features/period/WithPeriod';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { openInNextStore } from '@/screens/links';
import { useSessionStore, useStore } from '@/session/store';
import StoreCard from './StoreCard';

const TITLE = msg('All stores');

const Overview = ({ period }) => {
  const navigation = useNavigation();
  const current = useStore();
  const selectStore = useSessionStore((state) => state.selectStore);
  const query = useOverview(period);
  useRefetchOnFocus(query);

  const openDays = (storeId) => {
    const params = paramsOf(period);
    if (storeId === current.id) return navigation.navigate('Days', params);
    openInNextStore([
      { name: 'AllStores', params },
      { name: 'Days', params },
    ]);
    return selectStore(storeId);
  };

  return (
    <Screen narrow title={TITLE()} onRefresh={() => query.refetch()}>
      <PeriodFilter period={period} />
      <QueryState query={query}>
        {(overview) =>
          overview && (
            <>
              <SectionCard title={t('Profit of all stores')}>
                <ProfitHeadline totals={overview.total} today={period.today} />
              </SectionCard>
              {overview.items.map((store) => (
                <StoreCard key={store.storeId} store={store} onPress={() => openDays(store.storeId)} />
              ))}
              <Text variant="caption" tone="muted" align="center">
                {t('This phone is in {name}. Opening another store switches to it.', { name: current.name })}
              </Text>
              <TotalsCard totals={overview.total} today={period.today} />
              <CashoutsCard totals={overview.total} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
};

const AllStores = () => <WithPeriod title={TITLE()}>{(period) => <Overview period={period} />}</WithPeriod>;

export default AllStores;
