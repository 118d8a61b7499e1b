import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toasts from './components/molecules/Toasts/Toasts';
import { useCurrentUser } from './data/account';
import { startQueryCache } from './data/queryCache';
import { queryClient } from './data/queryClient';
import { startCrashReports } from './device/crashReports';
import { useCanDrawText } from './device/fonts';
import { restoreLanguage } from './device/language';
import RootView from './device/RootView';
import { startWebApp } from './device/webApp';
import { startDraftSync } from './features/drafts/useDraft';
import { watchConnection } from './http/connection';
import CrashBoundary from './screens/CrashBoundary';
import Navigator from './screens/Navigator';
import { useSessionStore } from './session/store';

const styles = StyleSheet.create({ root: { flex: 1 } });

startCrashReports();
SplashScreen.preventAutoHideAsync();
watchConnection();
startWebApp();
const restored = Promise.all([restoreLanguage(), useSessionStore.getState().restore()]).then(startQueryCache);

const useIsRestored = () => {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    restored.then(() => setRestored(true));
  }, []);
  return isRestored;
};

const CurrentUserSync = () => {
  useCurrentUser();
  return null;
};

const DraftSync = () => {
  useEffect(() => startDraftSync(), []);
  return null;
};

// Android changes its language under a running app.
const LanguageSync = () => {
  const [{ languageCode }] = useLocales();
  useEffect(() => void restoreLanguage(), [languageCode]);
  return null;
};

const App = () => {
  const canDrawText = useCanDrawText();
  const isRestored = useIsRestored();
  if (!isRestored || !canDrawText) return null;

  return (
    <RootView style={styles.root} onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <CurrentUserSync />
          <DraftSync />
          <LanguageSync />
          <CrashBoundary>
            <Navigator />
          </CrashBoundary>
          <Toasts />
        </QueryClientProvider>
      </SafeAreaProvider>
    </RootView>
  );
};

export default App;
