import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { useCallback, useDeferredValue, useEffect } from 'react';
import Button from '@/components/atoms/Button/Button';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Notice from '@/components/molecules/Notice/Notice';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import StaleNotice from '@/components/molecules/StaleNotice/StaleNotice';
import { useCashout } from '@/data/cashouts';
import { receiptKindOf, receiptOf } from '@/features/payout/logic/receipt';
import { useCounter, useCounterState } from '@/features/payout/useCounter';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useStore } from '@/session/store';
import Actions from './Actions';
import LaterCashouts from './LaterCashouts';
import Slip from './Slip';

// A manager may reverse or decide it while the receipt is open.
const RECHECK_MS = 10_000;
// This receipt arrives unasked, under a thumb that was on its way to another button.
const STRAY_TAP_MS = 1000;

const AcknowledgeButton = ({ onPress }) => (
  <Button label={t('Got it')} disabled={!useHasElapsed(STRAY_TAP_MS)} onPress={onPress} />
);

const Receipt = ({ navigation, route }) => {
  const { cashoutId } = route.params;
  const store = useStore();
  const counter = useCounter();
  const state = useCounterState();
  const isLatest = state.result?.id === cashoutId;
  const kind = receiptKindOf(state, cashoutId);

  const query = useCashout(cashoutId, {
    enabled: useIsFocused(),
    staleTime: kind === 'copy' ? 0 : RECHECK_MS,
    refetchInterval: RECHECK_MS,
    refetchOnWindowFocus: 'always',
  });
  const cashout = query.data ?? (isLatest ? state.result : undefined);
  const words = cashout && receiptOf(state, cashout);

  // Deferred, so that storing this and clearing the form come after "Pay" is drawn.
  const isPayDrawn = useDeferredValue(kind === 'pay', false);
  useEffect(() => {
    if (isPayDrawn) counter.receiptShown();
  }, [counter, isPayDrawn]);

  useFocusEffect(
    useCallback(
      () => () => {
        if (counter.getState().result?.id === cashoutId) counter.receiptLeft();
      },
      [counter, cashoutId],
    ),
  );

  const footer =
    kind === 'found' ? (
      <AcknowledgeButton
        onPress={() => {
          counter.acknowledge();
          navigation.goBack();
        }}
      />
    ) : (
      isLatest && <Button label={t('Next customer')} onPress={() => navigation.navigate('Cashout')} />
    );

  return (
    <Screen
      narrow
      title={t('Receipt')}
      subtitle={store.name}
      onBack={kind === 'copy' ? undefined : null}
      footer={footer}
    >
      {cashout ? (
        <>
          {kind === 'copy' && <StaleNotice query={query} />}
          <Slip cashout={cashout} kind={kind} words={words}>
            {words.warning && <Notice icon="warning-outline" {...words.warning} />}
            {kind === 'found' && <LaterCashouts cashout={cashout} />}
            {kind === 'copy' && isLatest && cashout.status !== 'rejected' && (
              <Notice message={t('This is your last cashout. It is saved, so don’t enter it again.')} />
            )}
          </Slip>
          {kind !== 'found' && <Actions cashout={cashout} isCopy={kind === 'copy'} />}
        </>
      ) : [400, 404].includes(query.error?.status) ? (
        <EmptyState
          icon="receipt-outline"
          title={t('No such cashout')}
          message={t('{name} has no cashout with this ID.', { name: store.name })}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
};

export default Receipt;
