import { formatDate } from '@store-staff/core/dates';
import { msg, t, translated } from '@store-staff/core/language';
import { useEffect, useRef, useState } from 'react';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Notice from '@/components/molecules/Notice/Notice';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useSubmitDraft } from '@/data/reports';
import { useReadingsCheck } from '@/data/shifts';
import { conflictsOf, isClosed } from '@/features/drafts/logic/draft';
import { entriesOf, fieldsToFix, submitBodyOf } from '@/features/drafts/logic/shiftForm';
import { useDraftState } from '@/features/drafts/useDraft';
import Review from './Review';
import UnusualDialog from './UnusualDialog';

const FAILURES = translated({
  no_connection: msg('No connection — submitting is not confirmed. Your figures are kept. Try again.'),
  stale_version: msg('Not submitted: another phone changed this report. Check the figures again.'),
});

const describeFailure = (error) => FAILURES[error.code] ?? error.message;

const describeUnchecked = ({ code, message }) =>
  code === 'no_connection' ? t('No connection — not submitted. Your figures are kept. Try again.') : message;

/** What will be sent. It follows the draft, and Submit sends only what it shows. `onClose` may get a field to go to. */
const SubmitDialog = ({ draft, sheet, report, onClose }) => {
  const current = useDraftState(draft, (state) => state.draft);
  const isBlocked = fieldsToFix(current, sheet).length + conflictsOf(current).length > 0;
  const isOver = isClosed(current);
  const body = submitBodyOf(current, sheet);
  const submit = useSubmitDraft(draft, body);
  const check = useReadingsCheck(draft, {
    readings: isBlocked || isOver ? [] : body.readings,
    readsMeters: sheet.settings.readsMeters,
  });
  const unusual = check.data?.unusualReadings ?? [];
  const [confirmed, setConfirmed] = useState(null);

  // A customer may be waiting, so Wi-Fi that hangs must not hold the screen. The form shows how it ended.
  const hasLeft = useRef(false);
  const send = () =>
    submit.mutateAsync().catch((error) => hasLeft.current && showToast(describeFailure(error), 'info'));
  const leave = () => {
    hasLeft.current = true;
    onClose();
  };

  // A new machine, a conflict, a lock and the submitted report are all explained by the form beneath.
  // That another phone submitted first is said here, or it would pass for this phone's success.
  const wasBeaten = submit.error?.code === 'already_submitted';
  const isDone = (isBlocked || isOver) && !submit.isPending && !wasBeaten;
  useEffect(() => {
    if (isDone) onClose();
  }, [isDone, onClose]);
  if (isDone) return null;
  if (wasBeaten) {
    return (
      <Dialog
        title={t('Already submitted')}
        error={t(
          'Another phone submitted this report first, with other figures. Those are the ones that count.',
        )}
        onClose={onClose}
      />
    );
  }
  if (unusual.length > 0 && confirmed !== JSON.stringify(unusual)) {
    return (
      <UnusualDialog
        readings={unusual}
        entries={entriesOf(current, sheet)}
        onCorrect={onClose}
        onConfirm={() => setConfirmed(JSON.stringify(unusual))}
      />
    );
  }

  const sending = { label: t('Submit'), busy: submit.isPending, busyLabel: t('Submitting…'), onPress: send };
  const checking = {
    label: t('Try again'),
    busy: check.isFetching,
    busyLabel: t('Checking…'),
    onPress: () => check.refetch(),
  };
  return (
    <Dialog
      title={t('Submit for {date}?', { date: formatDate(draft.date, 'long') })}
      message={t(
        '{count, plural, one {# machine} other {# machines}} read. After this, only a manager can reopen it.',
        { count: body.readings.length },
      )}
      error={
        check.data
          ? submit.error && describeFailure(submit.error)
          : check.error && describeUnchecked(check.error)
      }
      confirm={check.data ? { ...sending, disabled: !report } : checking}
      closesWhileBusy
      closeLabel={submit.isPending ? t('Close') : t('Back')}
      onClose={leave}
    >
      {report ? (
        <Review draft={draft} sheet={sheet} report={report} jumps={check.data?.jumps} />
      ) : (
        <Notice
          tone="waiting"
          title={t('No connection')}
          message={t('Submit needs one. Your figures are kept.')}
        />
      )}
    </Dialog>
  );
};

export default SubmitDialog;
