import { businessDate } from '@store-staff/core/schemas/fields';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useHome, useIfStillToday } from '@/data/home';
import { useDrafts } from '@/features/drafts/useDraft';
import { dateToOpen } from '@/features/shift/dueReport';
import DatedReport from './DatedReport';
import OpeningDate from './OpeningDate';
import { useReportAhead } from './useReportAhead';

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
  // Either the phone's clock or the server can be the first to say that the day has ended.
  const today = useIfStillToday(home?.businessDate);
  const lastToday = useRef(today);
  useEffect(() => {
    // Without a date, the reply that tells of the new day is also choosing one, which must stand.
    if (routeDate && lastToday.current && lastToday.current !== today)
      navigation.setParams({ date: undefined });
    lastToday.current = today;
  }, [today, routeDate, navigation]);

  const expectedDate = useDrafts(
    (drafts) => routeDate ?? dateToOpen({ openDate, drafts, home: today && home }),
  );
  const wasJustLoaded = useReportAhead(expectedDate, openDate);
  // While the server is asked, the form stays in view unless the phone already expects another date.
  const isShown = expectedDate === openDate;

  return (
    <>
      {!routeDate && <OpeningDate openDate={openDate} isHidden={isShown} onChooseDate={chooseDate} />}
      {isShown && (
        <DatedReport
          key={openDate}
          date={openDate}
          isDateChosen={openDate === chosenDate}
          wasJustLoaded={wasJustLoaded}
          onChooseDate={chooseDate}
        />
      )}
    </>
  );
};

export default ShiftReport;
