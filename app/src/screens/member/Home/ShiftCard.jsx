import { useIsFocused, useNavigation } from '@react-navigation/native';
import { formatRelativeDate } from '@store-staff/core/dates';
import { msg, t, translated } from '@store-staff/core/language';
import { useEffect, useMemo } from 'react';
import Pill from '@/components/atoms/Pill/Pill';
import Text from '@/components/atoms/Text/Text';
import ListCard from '@/components/molecules/ListCard/ListCard';
import { useSettings } from '@/data/settings';
import { useLastKnownMachines, useShiftReport } from '@/data/shifts';
import { isBlank, isSynced, refusalOf } from '@/features/drafts/logic/draft';
import { progressOf } from '@/features/drafts/logic/shiftForm';
import { lookNameOf, SYNC_LOOKS } from '@/features/drafts/syncLooks';
import { SHIFT_REPORT, useDraft, useDraftState } from '@/features/drafts/useDraft';
import { STATUS_LOOKS } from '@/features/shift/statusLooks';

const DRAFT_LABELS = translated({
  synced: msg('Draft · synced'),
  syncing: msg('Draft · syncing'),
  waiting: msg('Draft · on this phone'),
  unreadable: msg('Draft · on this phone'),
});

const OPEN_STATUSES = ['none', 'draft'];

const describeProgress = ({ machinesRead, machineCount }) =>
  machineCount > 0
    ? t(
        '{machineCount, plural, one {{machinesRead} of {machineCount} machine read} other {{machinesRead} of {machineCount} machines read}}',
        { machinesRead, machineCount },
      )
    : t('No machines yet');

const pillOf = (lookName) => {
  const look = SYNC_LOOKS[lookName];
  return { ...look, label: DRAFT_LABELS[lookName] ?? look.label };
};

const titleOf = (date, today, isRefused) => {
  if (date === today) return t('My shift report');
  const day = formatRelativeDate(date, today);
  return isRefused || !today
    ? t('Your report for {day}', { day })
    : t('Finish your report for {day}', { day });
};

/** `shift` is Home's summary of the date, which a draft that is only on this phone does not have. */
const ShiftCard = ({ date, today, shift }) => {
  const navigation = useNavigation();
  // Loading the report here is also what lets it open later without a connection.
  const { data: report, refetch } = useShiftReport(date, { subscribed: useIsFocused() });
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [shift, refetch]);

  const lastKnownMachines = useLastKnownMachines(date);
  const machines = report?.machines ?? lastKnownMachines;
  const settings = useSettings();
  const sheet = useMemo(() => ({ machines: machines ?? [], settings }), [machines, settings]);
  const local = useDraftState(useDraft(SHIFT_REPORT, date, report), (state) => ({
    isKnown: state.draft.version !== null || !isSynced(state.draft),
    lookName: refusalOf(state.draft) ? 'refused' : lookNameOf(state),
    isBlank: isBlank(state.draft),
    ...progressOf(state.draft, sheet),
  }));
  const isRefused = local.lookName === 'refused';
  const isTyped = local.isKnown && machines && (!shift || OPEN_STATUSES.includes(shift.status));
  const progress =
    local.isBlank && local.lookName === 'locked'
      ? t('No report')
      : describeProgress(isTyped ? local : (shift ?? local));
  const reopened = shift?.reopened;
  const tone = date === today ? 'info' : 'waiting';

  return (
    <ListCard
      title={titleOf(date, today, isRefused)}
      subtitle={isRefused ? t('What you typed is on this phone only') : progress}
      tone={isRefused ? 'bad' : tone}
      right={<Pill {...(local.isKnown || !shift ? pillOf(local.lookName) : STATUS_LOOKS[shift.status])} />}
      chevron={false}
      onPress={() => navigation.navigate('ShiftReport', { date })}
    >
      {reopened ? (
        <Text tone="waiting">
          {reopened.reason
            ? t('Reopened by {byName}: {reason}', { byName: reopened.byName, reason: reopened.reason })
            : t('Reopened by {byName}', { byName: reopened.byName })}
        </Text>
      ) : null}
    </ListCard>
  );
};

export default ShiftCard;
