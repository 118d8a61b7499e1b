import { t } from '@store-staff/core/language';
import { storeSubmitSchema } from '@store-staff/core/schemas/reports';
import { useState } from 'react';
import { useSubmitDraft } from '@/data/reports';
import { describeMove } from '@/features/day/dayEvents';
import { useDraftState } from '@/features/drafts/useDraft';
import { BANK_START, FIELD_ORDER } from './figures';

const describeMissingBankStart = () =>
  storeSubmitSchema.shape[BANK_START].safeParse(null).error.issues[0].message;

const describeFailure = ({ code, message }, isServerSilent) => {
  if (code !== 'no_connection') return message;
  return isServerSilent
    ? t('No connection. Your figures are kept on this phone. Submitting again is safe.')
    : t('Not submitted yet. Your figures are kept on this phone. Submit again.');
};

// A shift can come in between the last read and Submit. The server's Profit wins, but not silently.
const describeSurprise = ({ data: submitted, variables: seen }, report) =>
  report?.status === 'submitted' &&
  report.profitCents === submitted?.profitCents &&
  ![null, submitted.profitCents].includes(seen.profitCents)
    ? `${describeMove(t('Profit'), seen.profitCents, submitted.profitCents)}.`
    : undefined;

const standingOf = ({ draft: { status, edits } }) => JSON.stringify([status, edits]);

export const useSubmit = ({ draft, chain, query, typed, totals }) => {
  const submission = useSubmitDraft(draft);
  const [wasTried, setTried] = useState(false);
  // A failure is about the report as it then stood. It is over once that is edited, submitted, reopened or locked.
  const [failure, setFailure] = useState(null);
  const standing = useDraftState(draft, standingOf);
  if (failure && failure.standing !== standing) setFailure(null);

  const onError = (error) => {
    const state = draft.getState();
    const wasOnlyReplyLost = error.code === 'no_connection' && state.draft.status !== 'draft';
    if (!wasOnlyReplyLost) setFailure({ error, standing: standingOf(state), at: Date.now() });
  };

  const submit = () => {
    setTried(true);
    setFailure(null);
    const firstProblem = FIELD_ORDER.find(
      (name) => typed[name] === undefined || (name === BANK_START && typed[name] === null),
    );
    if (firstProblem) return chain.focus(firstProblem);
    chain.stopTyping();
    // The top of the report is what says Submitted.
    return submission.mutate(totals, { onSuccess: chain.scrollToTop, onError });
  };

  return {
    submit,
    isBusy: submission.isPending,
    bankStartProblem: wasTried && describeMissingBankStart(),
    failure: failure && describeFailure(failure.error, query.dataUpdatedAt <= failure.at),
    surprise: describeSurprise(submission, query.data),
  };
};
