import { useState } from 'react';
import { useShiftReport } from '@/data/shifts';
import { isFreshlyAnswered } from '@/hooks/useServerAnswer';

/**
 * Loads the report that the phone expects while the server is first asked which one is due, so that opening takes
 * one round trip. True once that report has come and is the one that opened.
 */
export const useReportAhead = (expectedDate, openDate) => {
  const [date, setDate] = useState(openDate ? undefined : expectedDate);
  if (date && openDate && openDate !== date) setDate(undefined);
  const query = useShiftReport(date, { enabled: Boolean(date) && !openDate });
  return isFreshlyAnswered(query) && openDate === date;
};
