import { formatDate } from '@store-staff/core/dates';
import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Text from '@/components/atoms/Text/Text';
import Dialog from '@/components/molecules/Dialog/Dialog';
import Notice from '@/components/molecules/Notice/Notice';
import { showToast } from '@/components/molecules/Toasts/showToast';
import { useSubmitDraft } from '@/data/reports';
import { conflictsOf, isClosed, shownField } from '@/features/drafts/logic/draft';
import { NOTE } from '@/features/drafts/logic/kinds';
import { fieldsToFix, progressOf } from '@/features/drafts/logic/shiftForm';
import { useDraftState } from '@/features/drafts/useDraft';
import FinalTerms from '@/features/shift/FinalTerms';
import { styles } from './styles';
import { useFigures } from './useFigures';

const FAILURES = {
  no_connection: 'No connection — submitting is not confirmed. Your figures are kept. Try again.',
  stale_version: 'Not submitted: another phone changed this report. Check the figures again.',
};

const describeFailure = (error) => FAILURES[error.code] ?? error.message;

/** What will be sent. It follows the draft, and Submit sends only what it shows. */
const SubmitDialog = ({ draft, machines, report, onClose }) => {
  const figures = useFigures(draft, machines, report);
  const { note, machinesRead, isBlocked, isOver } = useDraftState(draft, (state) => ({
    note: shownField(state.draft, NOTE).value,
    machinesRead: progressOf(state.draft, machines).machinesRead,
    isBlocked: fieldsToFix(state.draft, machines).length + conflictsOf(state.draft).length > 0,
    isOver: isClosed(state.draft),
  }));
  const submit = useSubmitDraft(draft);

  // A customer may be waiting, so Wi-Fi that hangs must not hold the screen. The form shows how it ended.
  const hasLeft = useRef(false);
  const send = () =>
    submit.mutateAsync().catch((error) => hasLeft.current && showToast(describeFailure(error), 'info'));
  const leave = () => {
    hasLeft.current = true;
    onClose();
  };
  const pendingCents = report?.cashouts.pendingCents;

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
        title="Already submitted"
        error="Another phone submitted this report first, with other figures. Those are the ones that count."
        onClose={onClose}
      />
    );
  }

  return (
    <Dialog
      title={`Submit for ${formatDate(draft.date, 'long')}?`}
      message={`${countOf(machinesRead, 'machine')} read. After this, only a manager can reopen it.`}
      error={submit.error && describeFailure(submit.error)}
      confirm={{
        label: 'Submit',
        busy: submit.isPending,
        busyLabel: 'Submitting…',
        disabled: !report,
        onPress: send,
      }}
      closesWhileBusy
      closeLabel={submit.isPending ? 'Close' : 'Back'}
      onClose={leave}
    >
      <View style={styles.review}>
        {report ? (
          <FinalTerms figures={figures} />
        ) : (
          <Notice tone="waiting" title="No connection" message="Submit needs one. Your figures are kept." />
        )}
        {pendingCents > 0 && (
          <Notice
            tone="waiting"
            message={`${formatMoney(pendingCents)} is pending. Payout follows if it is approved.`}
          />
        )}
        {note ? <Text tone="muted">{`Note: ${note}`}</Text> : null}
      </View>
    </Dialog>
  );
};

export default SubmitDialog;
