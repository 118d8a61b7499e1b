import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import Button from '@/components/atoms/Button/Button';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Notice from '@/components/molecules/Notice/Notice';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import StaleNotice from '@/components/molecules/StaleNotice/StaleNotice';
import { useCashout } from '@/data/cashouts';
import { useStoreApi } from '@/data/storeScope';
import { useAttempt, useCashier } from '@/features/payout/cashoutAttempt';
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
  <Button label="Got it" disabled={!useHasElapsed(STRAY_TAP_MS)} onPress={onPress} />
);

const Receipt = ({ navigation, route }) => {
  const { cashoutId } = route.params;
  const store = useStore();
  const api = useStoreApi();
  const cashier = useCashier();
  const latest = useAttempt();
  const isLatest = latest.cashout?.id === cashoutId;
  // Only the cashier can make a receipt more than a copy: no link, reload or Back does.
  const kind = (isLatest && { paid: 'pay', found: 'found' }[latest.status]) || 'copy';

  const query = useCashout(cashoutId, {
    enabled: useIsFocused(),
    staleTime: kind === 'copy' ? 0 : RECHECK_MS,
    refetchInterval: RECHECK_MS,
    refetchOnWindowFocus: 'always',
  });
  const cashout = query.data ?? (isLatest ? latest.cashout : undefined);

  const acknowledge = useCallback(() => {
    cashier.acknowledge(cashier.getState().attempt?.id);
    api.invalidate();
  }, [api, cashier]);

  useFocusEffect(
    useCallback(
      () => () => {
        const { status, cashout: saved } = cashier.getState();
        if (saved?.id === cashoutId && status !== 'found') acknowledge();
      },
      [acknowledge, cashier, cashoutId],
    ),
  );

  const footer =
    kind === 'found' ? (
      <AcknowledgeButton
        onPress={() => {
          acknowledge();
          navigation.goBack();
        }}
      />
    ) : (
      isLatest && <Button label="Next customer" onPress={() => navigation.navigate('Cashout')} />
    );

  return (
    <Screen
      narrow
      title="Receipt"
      subtitle={store.name}
      onBack={kind === 'copy' ? undefined : null}
      footer={footer}
    >
      {cashout ? (
        <>
          {kind === 'copy' && <StaleNotice query={query} />}
          <Slip cashout={cashout} kind={kind}>
            {kind === 'found' && <LaterCashouts cashout={cashout} />}
            {kind === 'copy' && isLatest && cashout.status !== 'rejected' && (
              <Notice message="This is your last cashout. It is saved, so don’t enter it again." />
            )}
          </Slip>
          {kind !== 'found' && <Actions cashout={cashout} isCopy={kind === 'copy'} />}
        </>
      ) : [400, 404].includes(query.error?.status) ? (
        <EmptyState
          icon="receipt-outline"
          title="No such cashout"
          message={`${store.name} has no cashout with this ID.`}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
};

export default Receipt;
