import { useOwnFindings } from '@/data/shifts';
import ReportFindings from '@/features/day/ReportFindings';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

const OwnFindings = ({ date }) => {
  const query = useOwnFindings(date);
  useRefetchOnFocus(query);
  return <ReportFindings findings={query.data?.findings ?? []} />;
};

export default OwnFindings;
