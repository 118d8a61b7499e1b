import { t } from '@store-staff/core/language';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { create } from 'zustand';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Screen from '@/components/molecules/Screen/Screen';
import { colors } from '@/theme';

const styles = StyleSheet.create({ waiting: { flex: 1, backgroundColor: colors.brand } });

const useDownload = create(() => ({ memberScreens: null, hasFailed: false }));

// Sign-in does not wait for the signed-in screens. They follow at once and in one piece, so that an open app
// never needs a file which an upgrade has taken off the server.
import('./member/Navigator').then(
  (memberScreens) => useDownload.setState({ memberScreens }),
  () => useDownload.setState({ hasFailed: true }),
);

const WithMemberScreens = ({ areNeeded, children }) => {
  const { memberScreens, hasFailed } = useDownload();
  if (memberScreens || !areNeeded) return children(memberScreens);
  if (!hasFailed)
    return (
      <ActivityIndicator
        aria-label={t('Opening the app')}
        size="large"
        color={colors.inverse}
        style={styles.waiting}
      />
    );
  return (
    <Screen title="Store Staff" narrow>
      <EmptyState
        role="alert"
        icon="cloud-offline-outline"
        title={t('The app did not finish loading')}
        message={t('Check the connection, then try again.')}
        action={{ label: t('Try again'), onPress: () => window.location.reload() }}
      />
    </Screen>
  );
};

export default WithMemberScreens;
