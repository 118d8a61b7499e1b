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

const PARTS = [
  { value: 'shifts', label: 'By shift', Part: ByShift },
  { value: 'machines', label: 'By machine', Part: ByMachine },
  { value: 'cashouts', label: 'Cashouts', Part: Cashouts },
];

const Parts = ({ navigation, route, date }) => {
  const query = useOpenDay(date);
  const viewport = useViewport();
  const { value, Part } = PARTS.find((part) => part.value === route.params?.part) ?? PARTS[0];

  return (
    <Screen
      narrow
      title="Breakdown"
      subtitle={query.data && dayTitle(query.data.businessDate, query.data.today)}
      top={
        <FilterChips
          label="Part of the day"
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
  <OnRouteDate title="Breakdown">{(date) => <Parts {...props} date={date} />}</OnRouteDate>
);

export default DayBreakdown;
