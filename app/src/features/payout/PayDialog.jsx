import { useFocusEffect } from '@react-navigation/native';
import { formatCode } from '@store-staff/core/codes';
import { msg, t, translated } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { useCallback, useDeferredValue } from 'react';
import Divider from '@/components/atoms/Divider/Divider';
import Text from '@/components/atoms/Text/Text';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';
import { useSuggestions } from '@/data/cashouts';
import CustomerNote from '@/features/customers/CustomerNote';
import { memoPerLanguage } from '@/hooks/language';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { isFreshlyAnswered } from '@/hooks/useServerAnswer';
import { useUser } from '@/session/store';
import { useChosenCustomer, useCounter, useCounterState } from './useCounter';
import { bonusWarning, repeatWarning, unusualWarning } from './warnings';

// Save waits for the repeat check, which a working network answers before a thumb gets there, but no longer.
const CHECK_PATIENCE_MS = 1200;
const RECHECK_MS = 5000;

const TITLES = translated({
  voucher: msg('Voucher cashout'),
  normal: msg('Normal cashout'),
  bonus: msg('Bonus cashout'),
  without_proof: msg('Cashout without proof'),
});

const Particulars = memoPerLanguage(
  ({ request, shown: { customer, amountCents }, repeat, bonus, unusual }) => (
    <>
      <Text variant="display" align="center">
        {formatMoney(amountCents)}
      </Text>
      {/* Warnings come before the details, so that large text cannot push them out of sight. */}
      {repeat ? (
        <Notice tone="waiting" icon="warning-outline" title={t('Paid already?')} message={repeat} />
      ) : null}
      <CustomerNote note={customer.note} />
      {bonus ? (
        <Notice tone="waiting" icon="gift-outline" title={t('Already had a bonus today')} message={bonus} />
      ) : null}
      {unusual ? (
        <Notice tone="waiting" icon="warning-outline" title={t('Unusual amount')} message={unusual} />
      ) : null}
      <Divider />
      <Line label={t('Customer')} value={customer.name} />
      <Line label={t('Phone')} value={t('ends {digits}', { digits: customer.phone.slice(-4) })} />
      {request.voucherCode ? <Line label={t('Voucher')} value={formatCode(request.voucherCode)} /> : null}
      {request.note ? <Line label={t('Note')} value={request.note} /> : null}
      {request.reason ? <Line label={t('Reason')} value={request.reason} /> : null}
      {request.type === 'without_proof' && (
        <Notice message={t('It counts in your Payout once a manager approves it.')} />
      )}
    </>
  ),
);

const Summary = memoPerLanguage(function Summary({ review: { request, shown }, isSaving }) {
  const counter = useCounter();
  const { customer, amountCents } = shown;
  const userId = useUser()?.id;
  const suggestions = useSuggestions().data;
  const recent = useChosenCustomer(customer.id, { refetchInterval: !isSaving && RECHECK_MS });
  const isOutOfPatience = useHasElapsed(CHECK_PATIENCE_MS);

  const isCurrent = isFreshlyAnswered(recent);
  const isChecking = !recent.isFetchedAfterMount && !isOutOfPatience;
  const isLocked = isCurrent && Boolean(recent.data.locked);
  const repeat = repeatWarning(recent.data?.items ?? [], {
    type: request.type,
    amountCents,
    userId,
    isCurrent,
  });
  const bonus = request.type === 'bonus' && recent.data && bonusWarning(recent.data, userId);
  // A voucher's amount was set by a manager, not typed here.
  const unusual = request.type !== 'voucher' && unusualWarning(suggestions, amountCents);

  return (
    <Dialog
      title={TITLES[request.type]}
      error={isLocked && t('Today is locked, so no cashout can be paid')}
      closeLabel={t('Back')}
      onClose={counter.closeSummary}
      confirm={{
        label: t('Save'),
        busyLabel: t('Saving…'),
        busy: isSaving,
        disabled: isChecking || isLocked,
        onPress: counter.save,
      }}
    >
      <Particulars request={request} shown={shown} repeat={repeat} bonus={bonus} unusual={unusual} />
      {!isCurrent && !isChecking && (
        <Text variant="caption" tone="muted" align="center">
          {t('This customer’s latest cashouts could not be checked.')}
        </Text>
      )}
    </Dialog>
  );
});

/** The summary between Confirm and Save. */
const PayDialog = ({ place }) => {
  const { closeSummary } = useCounter();
  // In a browser, Back leaves the screen from under its dialog, whose Save must not greet the next customer.
  useFocusEffect(useCallback(() => closeSummary, [closeSummary]));
  const review = useCounterState((state) =>
    (state.scanner ? 'scanner' : 'form') === place ? state.review : null,
  );
  // Deferred, so that the request leaves before "Saving…" is drawn. It stays so until the receipt covers it.
  const isSaving = useDeferredValue(
    useCounterState((state) => state.isSaving || state.status === 'answered'),
  );
  return review ? <Summary review={review} isSaving={isSaving} /> : null;
};

export default PayDialog;
