import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { useState } from 'react';
import { View } from 'react-native';
import CheckRow from '@/components/molecules/CheckRow/CheckRow';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Line from '@/components/molecules/Line/Line';
import Notice from '@/components/molecules/Notice/Notice';
import { shiftsLeftOut } from '@/features/day/labels';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { styles } from './styles';
import { describeTimeLeft } from './timeLeft';

// On a small phone Lock appears under the thumb that opened it, and a double tap must not reach it.
const DOUBLE_TAP_MS = 500;

/** `report` is the reading that the lock will be sent for, so it must not follow later refetches. */
const LockDialog = ({ report, isBusy, error, onConfirm, onClose }) => {
  const [isDoneForToday, setDoneForToday] = useState(false);
  const [wasTried, setTried] = useState(false);
  const isArmed = useHasElapsed(DOUBLE_TAP_MS);
  const isToday = report.minutesLeftToday !== null;
  const date = formatDate(report.businessDate);
  const needsTick = isToday && !isDoneForToday;
  const expensesCents = report.totalInCents - report.totalOutCents - report.profitCents;
  const leftOut = shiftsLeftOut(report).map(({ staffName }) => staffName);

  return (
    <Dialog
      title={isToday ? t('Lock today, {date}?', { date }) : t('Lock {date}?', { date })}
      message={t('Nothing on this day can be changed afterwards, by anyone.')}
      error={error ?? (wasTried && needsTick ? t('Tick the box to lock today') : undefined)}
      onClose={onClose}
      confirm={{
        variant: 'danger',
        label: t('Lock'),
        disabled: !isArmed,
        busy: isBusy,
        busyLabel: t('Locking…'),
        onPress: () => (needsTick ? setTried(true) : onConfirm()),
      }}
    >
      {isToday && (
        <Notice tone="waiting" title={describeTimeLeft(report.minutesLeftToday)}>
          <CheckRow
            label={t('The store is done paying today')}
            checked={isDoneForToday}
            onChange={setDoneForToday}
          />
        </Notice>
      )}
      <View style={styles.figures}>
        <Line label={t('Machines IN')} cents={report.totalInCents} />
        <Line label={t('Machines OUT')} cents={report.totalOutCents} sign="-" />
        <Line label={t('Labor, Bonus, Food + Supply')} cents={expensesCents} sign="-" />
        <Line total label={t('Profit')} cents={report.profitCents} />
        <Line label={figureLabels.bankStartCents} cents={report.bankStartCents} sign="+" />
        <Line total label={t('Final')} cents={report.finalCents} />
        <Line label={t('Cashouts, not part of Profit')} cents={report.cashouts.completedCents} />
      </View>
      {leftOut.length > 0 && (
        <Notice
          tone="waiting"
          icon="warning-outline"
          title={t('Left out for good')}
          message={leftOut.join(', ')}
        />
      )}
    </Dialog>
  );
};

export default LockDialog;
