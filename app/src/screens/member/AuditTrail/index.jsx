import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import Card from '@/components/atoms/Card/Card';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import PagedList from '@/components/molecules/PagedList/PagedList';
import Screen from '@/components/molecules/Screen/Screen';
import { useAuditTrail } from '@/data/audit';
import EventRow from '@/features/day/EventRow';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useStore } from '@/session/store';

const AuditTrail = ({ route }) => {
  const date = route.params?.date;
  const store = useStore();
  const query = useAuditTrail(date);
  useRefetchOnFocus(query);

  return (
    <Screen
      narrow
      scroll={false}
      title={t('Audit trail')}
      subtitle={query.data && date ? formatDate(date) : store.name}
    >
      <PagedList
        singleColumn
        query={query}
        renderItem={({ item }) => (
          <Card flush>
            <EventRow event={item} withDate={!date} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="footsteps-outline"
            title={t('Nothing recorded yet')}
            message={t(
              'Submits, approvals, reversals, reopens and locks appear here, with who made them and when.',
            )}
          />
        }
      />
    </Screen>
  );
};

export default AuditTrail;
