import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { useMemo } from 'react';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import { useStaffShift } from '@/data/shifts';
import DraftNotices from '@/features/drafts/DraftNotices';
import { shiftReportOf } from '@/features/drafts/logic/kinds';
import SyncBadge from '@/features/drafts/SyncBadge';
import { useDraft } from '@/features/drafts/useDraft';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
// eslint-disable-next-line no-restricted-imports -- This is that same screen, opened on another person's report.
import Form from '../ShiftReport/Form';

/** The shift form, for a manager who finishes the report of someone no longer active. */
const FinishShift = ({ route }) => {
  const { date, staffId } = route.params;
  const query = useStaffShift(date, staffId);
  const report = query.data;
  const kind = useMemo(() => shiftReportOf(staffId), [staffId]);
  const draft = useDraft(kind, date, report);
  useRefetchOnFocus(query);

  const header = {
    title: report?.staffName ?? t('Shift report'),
    subtitle: report && formatDate(date),
    right: <SyncBadge draft={draft} />,
  };
  if (report && !report.authorActive)
    return <Form header={header} draft={draft} query={query} storeMachines={report.machines} />;

  return (
    <Screen narrow {...header}>
      <DraftNotices draft={draft} machines={report?.machines} />
      <QueryState query={query}>
        {({ staffName }) => (
          <EmptyState
            icon="person-outline"
            title={t('{staffName} is active', { staffName })}
            message={t('Only they can change this report.')}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default FinishShift;
