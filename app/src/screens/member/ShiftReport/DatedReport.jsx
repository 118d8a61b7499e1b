import { useIsFocused } from '@react-navigation/native';
import { addDays, formatDate, formatRelativeDate, MINUTE_MS } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { useState } from 'react';
import Button from '@/components/atoms/Button/Button';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Screen from '@/components/molecules/Screen/Screen';
import { useIfStillToday } from '@/data/home';
import { useLastKnownMachines, useShiftReport } from '@/data/shifts';
import DraftNotices from '@/features/drafts/DraftNotices';
import { isBlank, refusalOf } from '@/features/drafts/logic/draft';
import SyncBadge from '@/features/drafts/SyncBadge';
import { SHIFT_REPORT, useDraft, useDraftState } from '@/features/drafts/useDraft';
import { memoPerLanguage } from '@/hooks/language';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import ConfirmDate from './ConfirmDate';
import Form from './Form';
import NoReport from './NoReport';
import ReportDatePicker from './ReportDatePicker';
import Waiting from './Waiting';

const subtitleOf = (date, today) => {
  const isNear = today && [today, addDays(today, -1)].includes(date);
  return isNear ? `${formatDate(date)} · ${formatRelativeDate(date, today)}` : formatDate(date);
};

/** One date's report: its form, or whatever has to be settled before the form can show. */
const DatedReport = ({ date, isDateChosen, wasJustLoaded, onChooseDate }) => {
  // Cashouts, new machines and a lock all come while the form lies open.
  const query = useShiftReport(date, { refetchInterval: useIsFocused() && MINUTE_MS });
  useRefetchOnFocus(query);
  const answer = useServerAnswer(query, wasJustLoaded);
  const lastKnownMachines = useLastKnownMachines(date);
  const draft = useDraft(SHIFT_REPORT, date, query.data);
  const { isStarted, isRefused, isLockedEmpty } = useDraftState(draft, (state) => ({
    // Erasing the last digit must not take the form away.
    isStarted: !isBlank(state.draft) || Object.keys(state.draft.edits).length > 0,
    isLockedEmpty: state.draft.status === 'locked' && isBlank(state.draft),
    isRefused: refusalOf(state.draft) !== null,
  }));
  const [picking, setPicking] = useState(null);

  const isDateRefused = query.error?.code === 'invalid';
  const today = useIfStillToday(answer === 'answered' && !query.isError ? query.data.today : undefined);
  const machines = query.data?.machines ?? lastKnownMachines;

  const moveFigures = async (otherDate) => {
    if (otherDate !== date) await draft.moveTo(otherDate);
    onChooseDate(otherDate);
  };

  const header = {
    title: t('header|Shift Report'),
    subtitle: subtitleOf(date, today),
    subtitleLabel: t('{date}. Change the date', { date: formatDate(date, 'long') }),
    onSubtitlePress: () => setPicking('open'),
    right: <SyncBadge draft={draft} />,
  };

  const move = <Button variant="link" label={t('Move to another date')} onPress={() => setPicking('move')} />;

  const obstacle = () => {
    if (isDateRefused && isRefused) {
      return <DraftNotices draft={draft} machines={machines} refusedActions={move} />;
    }
    if (isDateRefused) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={t('No report for this date')}
          message={query.error.message}
          action={{ label: t('action|Choose a date'), onPress: () => setPicking('open') }}
        />
      );
    }
    if (isLockedEmpty)
      return (
        <NoReport paidCents={query.data?.cashouts.completedCents} onPickDate={() => setPicking('open')} />
      );
    if (answer === 'answered') return null;
    if (!machines) return <Waiting query={query} />;
    if (isStarted) return null;
    if (answer === 'asking') return <Waiting isAsking />;
    return isDateChosen ? null : <ConfirmDate date={date} onChooseDate={onChooseDate} />;
  };
  const instead = obstacle();

  return (
    <>
      {instead ? (
        <Screen {...header}>{instead}</Screen>
      ) : (
        <Form
          header={header}
          draft={draft}
          query={query}
          storeMachines={machines}
          refusedActions={move}
          onChooseDate={onChooseDate}
        />
      )}
      {picking && (
        <ReportDatePicker
          date={date}
          today={today}
          title={picking === 'move' ? t('Move these figures to') : undefined}
          onPick={picking === 'move' ? moveFigures : onChooseDate}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
};

export default memoPerLanguage(DatedReport);
