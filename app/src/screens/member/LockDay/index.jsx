import { zodResolver } from '@hookform/resolvers/zod';
import { errorCatalog } from '@store-staff/core/errors';
import { t } from '@store-staff/core/language';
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
import UnlockedDays from '@/features/day/UnlockedDays';
import { useOpenDay } from '@/features/day/useOpenDay';
import { changesBetween } from './changes';
import Checklist from './Checklist';
import LockDialog from './LockDialog';
import { useLock } from './useLock';

const reasonResolver = zodResolver(body({ reason }));

const blockerOf = ({ submittedAt, pendingCashouts }) => {
  if (!submittedAt) return 'not_submitted';
  return pendingCashouts.length > 0 ? 'pending_cashouts' : null;
};

const Locked = ({ report, onOpenReport }) => (
  <EmptyState
    role="status"
    tone="good"
    icon="lock-closed"
    title={t('{date} is locked', { date: dayTitle(report.businessDate, report.today) })}
    message={[
      t('Profit {profit} · Final {final}', {
        profit: formatMoney(report.profitCents),
        final: formatMoney(report.finalCents),
      }),
      describeLock(report.lock),
    ].join('\n')}
    action={{ label: t('See the report'), onPress: onOpenReport }}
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
      {refusal && <Notice tone="bad" title={errorCatalog[refusal][1]} />}
      <Button icon="lock-closed-outline" label={t('Lock day')} onPress={review} />
    </>
  );

  return (
    <Screen
      narrow
      title={t('Lock day')}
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
                  title={t('Not locked: the day changed while you were looking')}
                  message={[...changesBetween(lock.outdated, report), t('Check it, then lock again.')].join(
                    '.\n',
                  )}
                />
              )}
              <FindingsCard findings={report.findings} />
              <Checklist report={report} control={control} onOpenReport={openReport} />
              <EventsCard report={report} />
            </>
          ) : (
            <>
              <Locked report={report} onOpenReport={openReport} />
              <UnlockedDays today={report.today} />
            </>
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
  <OnRouteDate title={t('Lock day')}>
    {(date) => <DayToLock key={date} navigation={navigation} date={date} />}
  </OnRouteDate>
);

export default LockDay;
