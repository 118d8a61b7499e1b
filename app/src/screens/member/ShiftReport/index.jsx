import { businessDate } from '@store-staff/core/schemas/fields';
import { useCallback, useState } from 'react';
import DatedReport from './DatedReport';
import OpeningDate from './OpeningDate';

// The date is settled once and then lives in the route, so midnight cannot move an open form.
const ShiftReport = ({ navigation, route }) => {
  const { data: date } = businessDate.safeParse(route.params?.date);
  const [chosenDate, setChosenDate] = useState(null);
  const openDate = useCallback(
    (next) => {
      setChosenDate(next);
      navigation.setParams({ date: next });
    },
    [navigation],
  );

  return date ? (
    <DatedReport key={date} date={date} isDateChosen={date === chosenDate} onChooseDate={openDate} />
  ) : (
    <OpeningDate onChooseDate={openDate} />
  );
};

export default ShiftReport;
