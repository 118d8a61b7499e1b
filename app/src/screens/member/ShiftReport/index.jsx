import { businessDate } from '@store-staff/core/schemas/fields';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useHome, useLastHeardDay } from '@/data/home';
import { useDrafts } from '@/features/drafts/useDraft';
import { dateToOpen } from '@/features/shift/dueReport';
import DatedReport from './DatedReport';
import OpeningDate from './OpeningDate';

// The date lives in the route. A tap on the tab takes it away, and so does the day's end, to have it settled again.
const ShiftReport = ({ navigation, route }) => {
  const { data: routeDate } = businessDate.safeParse(route.params?.date);
  const [openDate, setOpenDate] = useState(routeDate ?? null);
  if (routeDate && routeDate !== openDate) setOpenDate(routeDate);
  const [chosenDate, setChosenDate] = useState(null);
  const chooseDate = useCallback(
    (date) => {
      setChosenDate(date);
      navigation.setParams({ date });
    },
    [navigation],
  );

  const { data: home } = useHome({ enabled: false });
  const { hasEnded: hasDayEnded } = useLastHeardDay();
  const hadDayEnded = useRef(hasDayEnded);
  useEffect(() => {
    if (hasDayEnded && !hadDayEnded.current) navigation.setParams({ date: undefined });
    hadDayEnded.current = hasDayEnded;
  }, [hasDayEnded, navigation]);

  // While the server is asked, the form stays in view unless the phone already expects another date.
  const isShown = useDrafts(
    (drafts) =>
      Boolean(routeDate) ||
      dateToOpen({ openDate, drafts, home: hasDayEnded ? undefined : home }) === openDate,
  );

  return (
    <>
      {!routeDate && <OpeningDate openDate={openDate} isHidden={isShown} onChooseDate={chooseDate} />}
      {isShown && (
        <DatedReport
          key={openDate}
          date={openDate}
          isDateChosen={openDate === chosenDate}
          onChooseDate={chooseDate}
        />
      )}
    </>
  );
};

export default ShiftReport;
