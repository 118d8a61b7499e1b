import { t } from '@store-staff/core/language';
import { ActivityIndicator, View } from 'react-native';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import StaleNotice, { isOffline } from '@/components/molecules/StaleNotice/StaleNotice';
import { colors } from '@/theme';
import { styles } from './styles';

/** Loading, failure and data of a react-query result. Cached data outlives a failed refetch, and says so. */
const QueryState = ({ query, children }) => {
  if (query.data !== undefined) {
    return (
      <>
        <StaleNotice query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.error?.status === 404) {
    return (
      <EmptyState
        role="alert"
        icon="search-outline"
        title={t('Not found')}
        message={t('The link is wrong, or it belongs to another store.')}
      />
    );
  }
  if (query.isError || query.isPaused) {
    const offline = isOffline(query);
    return (
      <EmptyState
        role="alert"
        tone={offline ? 'waiting' : 'bad'}
        icon={offline ? 'cloud-offline-outline' : 'warning-outline'}
        title={offline ? t('No connection') : t('This could not be loaded')}
        message={offline ? t('Check the Wi-Fi or mobile data, then try again.') : query.error.message}
        action={{
          label: t('Try again'),
          variant: 'outline',
          icon: 'refresh',
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colors.brand} aria-label={t('Loading')} />
    </View>
  );
};

export default QueryState;
