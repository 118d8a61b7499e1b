import OnRouteDate from '@/features/day/OnRouteDate';
import Day from './Day';

const StoreReport = () => (
  <OnRouteDate title="Store Report">{(date) => <Day key={date} date={date} />}</OnRouteDate>
);

export default StoreReport;
