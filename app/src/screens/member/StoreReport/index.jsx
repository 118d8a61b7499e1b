import { businessDate } from '@store-staff/core/schemas/fields';
import Day from './Day';
import Opening from './Opening';

// The date lives in the route and nowhere else, so neither the day's end nor a restart moves an open form.
const StoreReport = ({ navigation, route }) => {
  const { data: date } = businessDate.safeParse(route.params?.date);
  return date ? (
    <Day key={date} date={date} />
  ) : (
    <Opening onOpen={(chosen) => navigation.setParams({ date: chosen })} />
  );
};

export default StoreReport;
