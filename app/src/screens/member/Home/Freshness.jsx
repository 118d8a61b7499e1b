import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';
import StaleNotice from '@/components/molecules/StaleNotice/StaleNotice';
import { useSessionStore } from '@/session/store';

/** Says why Home may not be what the user expects: another store, old figures or none. */
const Freshness = ({ query, hasDayEnded }) => {
  const lostStoreName = useSessionStore((state) => state.lostStoreName);
  return (
    <>
      {lostStoreName && (
        <Notice
          tone="waiting"
          icon="swap-horizontal"
          title={t('You no longer have access to {lostStoreName}', { lostStoreName })}
          message={t('This is another of your stores. Check its name before you pay anyone.')}
          action={{ label: t('Got it'), onPress: () => useSessionStore.setState({ lostStoreName: null }) }}
        />
      )}
      {query.data && <StaleNotice query={query} />}
      {hasDayEnded && !query.isError && (
        <Notice
          tone="waiting"
          title={t('Out of date')}
          message={t('A new day has begun. Its figures are still loading.')}
        />
      )}
      {!query.data && query.isError && (
        <Notice
          tone="waiting"
          icon="cloud-offline-outline"
          title={query.error.message}
          message={t('Today’s figures could not be loaded.')}
          action={{ label: t('Try again'), onPress: () => query.refetch() }}
        />
      )}
    </>
  );
};

export default Freshness;
