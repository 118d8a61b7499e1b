import { msg, t, translated } from '@store-staff/core/language';
import FilterChips from '@/components/molecules/FilterChips/FilterChips';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { dayTitle } from '@/features/day/labels';
import OnRouteDate from '@/features/day/OnRouteDate';
import { useOpenDay } from '@/features/day/useOpenDay';
import { useViewport } from '@/hooks/useViewport';
import ByMachine from './ByMachine';
import ByShift from './ByShift';
import Cashouts from './Cashouts';

const PARTS = translated([
  { value: 'shifts', label: msg('By shift'), Part: ByShift },
  { value: 'machines', label: msg('By machine'), Part: ByMachine },
  { value: 'cashouts', label: msg('Cashouts'), Part: Cashouts },
]);

const Parts = ({ navigation, route, date }) => {
  const query = useOpenDay(date);
  const viewport = useViewport();
  const { value, Part } = PARTS.find((part) => part.value === route.params?.part) ?? PARTS[0];

  return (
    <Screen
      narrow
      title={t('Breakdown')}
      subtitle={query.data && dayTitle(query.data.businessDate, query.data.today)}
      top={
        <FilterChips
          label={t('Part of the day')}
          options={PARTS}
          value={value}
          onChange={(part) => navigation.setParams({ part })}
        />
      }
      onRefresh={query.refetch}
      {...viewport.screenProps}
    >
      <QueryState query={query}>{(report) => <Part report={report} viewport={viewport} />}</QueryState>
    </Screen>
  );
};

const DayBreakdown = (props) => (
  <OnRouteDate title={t('Breakdown')}>{(date) => <Parts {...props} date={date} />}</OnRouteDate>
);

export default DayBreakdown;
