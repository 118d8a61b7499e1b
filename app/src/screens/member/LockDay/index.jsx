import { zodResolver } from '@hookform/resolvers/zod';
import { errorCatalog } from '@store-staff/core/errors';
import { formatMoney } from '@store-staff/core/money';
import { body, reason } from '@store-staff/core/schemas/fields';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Button from '@/components/atoms/Button/Button';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Notice from '@/components/molecules/Notice/Notice';
import QueryState from '@/components/molecules/QueryState/QueryState';
import Screen from '@/components/molecules/Screen/Screen';
import EventsCard from '@/features/day/EventsCard';
import FindingsCard from '@/features/day/FindingsCard';
import { dayTitle, describeLock, shiftsLeftOut } from '@/features/day/labels';
import OnRouteDate from '@/features/day/OnRouteDate';
import { useOpenDay } from '@/features/day/useOpenDay';
import { changesBetween } from './changes';
import Checklist from './Checklist';
import LockDialog from './LockDialog';
import { useLock } from './useLock';

const reasonResolver = zodResolver(body({ reason }));

const blockerOf = ({ submittedAt, pendingCashouts }) => {
  if (!submittedAt) return errorCatalog.not_submitted[1];
  return pendingCashouts.length > 0 ? errorCatalog.pending_cashouts[1] : null;
};

const Locked = ({ report, onOpenReport }) => (
  <EmptyState
    role="status"
    tone="good"
    icon="lock-closed"
    title={`${dayTitle(report.businessDate, report.today)} is locked`}
    message={`Profit ${formatMoney(report.profitCents)} · Final ${formatMoney(report.finalCents)}\n${describeLock(report.lock)}`}
    action={{ label: 'See the report', onPress: onOpenReport }}
  />
);

const DayToLock = ({ navigation, date }) => {
  const query = useOpenDay(date);
  const report = query.data;
  const lock = useLock(date);
  const [refusal, setRefusal] = useState(null);
  const blocker = report && blockerOf(report);
  if (refusal && refusal !== blocker) setRefusal(null);
  const { control, handleSubmit } = useForm({ resolver: reasonResolver, defaultValues: { reason: '' } });
  const openReport = () => navigation.popTo('StoreReport', { date });
  const isOpen = report && !report.lock;

  const scrollView = useRef(null);
  // What changed is told at the top, and a long checklist may have been scrolled.
  useEffect(() => {
    if (lock.outdated) scrollView.current?.scrollTo({ y: 0 });
  }, [lock.outdated]);

  const ask = (values) => {
    Keyboard.dismiss();
    lock.ask(report, values?.reason);
  };
  const review = () => {
    setRefusal(blocker);
    if (blocker) return;
    if (shiftsLeftOut(report).length > 0) handleSubmit(ask)();
    else ask();
  };

  const footer = isOpen && (
    <>
      {refusal && <Notice tone="bad" title={refusal} />}
      <Button icon="lock-closed-outline" label="Lock day" onPress={review} />
    </>
  );

  return (
    <Screen
      narrow
      title="Lock day"
      subtitle={report && dayTitle(date, report.today)}
      footer={footer}
      scrollRef={scrollView}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() =>
          isOpen ? (
            <>
              {lock.outdated && (
                <Notice
                  tone="bad"
                  title="Not locked: the day changed while you were looking"
                  message={[...changesBetween(lock.outdated, report), 'Check it, then lock again.'].join(
                    '.\n',
                  )}
                />
              )}
              <FindingsCard findings={report.findings} />
              <Checklist report={report} control={control} onOpenReport={openReport} />
              <EventsCard report={report} />
            </>
          ) : (
            <Locked report={report} onOpenReport={openReport} />
          )
        }
      </QueryState>
      {isOpen && lock.asked && (
        <LockDialog
          report={lock.asked}
          isBusy={lock.isBusy}
          error={lock.error}
          onConfirm={lock.confirm}
          onClose={lock.cancel}
        />
      )}
    </Screen>
  );
};

const LockDay = ({ navigation }) => (
  <OnRouteDate title="Lock day">
    {(date) => <DayToLock key={date} navigation={navigation} date={date} />}
  </OnRouteDate>
);

export default LockDay;
