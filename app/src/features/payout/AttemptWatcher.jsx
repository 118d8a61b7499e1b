import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSuggestions } from '@/data/cashouts';
import { onReconnect } from '@/http/connection';
import { useAttempt, useCashier } from './cashoutAttempt';

// Dead Wi-Fi stays "connected", and a server that answers 503 raises no event when it recovers.
const SETTLE_EVERY_MS = 5000;

/** Mounted once beneath every screen: settles the open attempt, and opens the receipt of a saved one. */
const AttemptWatcher = () => {
  const navigation = useNavigation();
  const cashier = useCashier();
  const { status, cashout, error } = useAttempt();
  // Loaded ahead, so that the form has its chips at once and offline.
  useSuggestions();

  useEffect(() => {
    cashier.settle();
    return onReconnect(cashier.settle);
  }, [cashier]);

  // Each 403 opens Access denied, so that is left to the next reconnect or Save.
  const isWaiting = ['unknown', 'paid', 'found'].includes(status) && error?.status !== 403;
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(cashier.settle, SETTLE_EVERY_MS);
    return () => clearInterval(timer);
  }, [cashier, isWaiting]);

  const cashoutId = cashout?.id;
  useEffect(() => {
    if (status !== 'paid' && status !== 'found') return undefined;
    const openReceipt = () => {
      const top = navigation.getState().routes.at(-1);
      if (cashier.getState().status !== status || top.params?.cashoutId === cashoutId) return;
      Keyboard.dismiss();
      navigation.dispatch(StackActions.push('Receipt', { cashoutId }));
    };
    openReceipt();
    // "Saved after all" comes back until its button is tapped.
    return status === 'found' ? navigation.addListener('state', openReceipt) : undefined;
  }, [cashier, cashoutId, navigation, status]);

  return null;
};

export default AttemptWatcher;
