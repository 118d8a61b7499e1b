import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { refetchOutdated, useSuggestions } from '@/data/cashouts';
import { useHome } from '@/data/home';
import { useStoreApi } from '@/data/storeScope';
import { useSettling } from '@/features/attempts/useAttempts';
import { useIssuer } from '@/features/vouchers/useIssuer';
import { useCounter, useCounterState } from './useCounter';

const SUGGESTIONS_EVERY_MS = 120_000;
// eslint-disable-next-line lingui/no-unlocalized-strings -- These are route names.
const PAYING_SCREENS = ['Cashout', 'Scanner', 'Receipt'];

const receiptToOpen = ({ status, result }) =>
  status === 'answered' || status === 'found' ? { status, cashoutId: result.id } : {};

/** Mounted once beneath every screen: settles open attempts, and opens the receipt of a saved cashout. */
const AttemptWatcher = () => {
  const navigation = useNavigation();
  const api = useStoreApi();
  const counter = useCounter();
  // Loaded ahead, so that the form has its chips at once and offline.
  useSuggestions({ refetchOnMount: true, refetchInterval: SUGGESTIONS_EVERY_MS });
  useSettling(counter);
  useSettling(useIssuer());
  useEffect(() => counter.close, [counter]);

  const isDayLocked = useHome({ enabled: false }).data?.locked;
  useEffect(() => {
    if (isDayLocked === false) counter.dayOpened();
  }, [counter, isDayLocked]);

  const { status, cashoutId } = useCounterState(receiptToOpen);
  useEffect(() => {
    if (!status) return undefined;
    const openReceipt = () => {
      const top = navigation.getState().routes.at(-1);
      if (counter.getState().status !== status || top.params?.cashoutId === cashoutId) return;
      Keyboard.dismiss();
      navigation.push('Receipt', { cashoutId });
    };
    openReceipt();
    // "Saved after all" comes back until its button is tapped.
    return status === 'found' ? navigation.addListener('state', openReceipt) : undefined;
  }, [counter, cashoutId, navigation, status]);

  // Totals and lists wait for the end of the queue, so that a payout costs no request for what nobody sees.
  useEffect(
    () =>
      navigation.addListener('state', () => {
        const top = navigation.getState().routes.at(-1);
        if (!PAYING_SCREENS.includes(getFocusedRouteNameFromRoute(top) ?? top.name)) refetchOutdated(api);
      }),
    [api, navigation],
  );

  return null;
};

export default AttemptWatcher;
