import { t } from '@store-staff/core/language';
import OnRouteDate from '@/features/day/OnRouteDate';
import Day from './Day';

const StoreReport = () => (
  <OnRouteDate title={t('Store Report')}>{(date) => <Day key={date} date={date} />}</OnRouteDate>
);

export default StoreReport;
