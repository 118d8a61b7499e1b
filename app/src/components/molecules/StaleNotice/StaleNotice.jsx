import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';

export const isOffline = (query) => query.isPaused || query.error?.code === 'no_connection';

/** Says that what is on the screen came from the cache. Draws nothing while the data is current. */
const StaleNotice = ({ query }) =>
  query.isError || query.isPaused ? (
    <Notice
      tone="waiting"
      icon={isOffline(query) ? 'cloud-offline-outline' : 'warning-outline'}
      title={isOffline(query) ? t('Offline') : query.error.message}
      message={t('This may be out of date.')}
      action={{ label: t('Refresh'), busy: query.isFetching, onPress: () => query.refetch() }}
    />
  ) : null;

export default StaleNotice;
