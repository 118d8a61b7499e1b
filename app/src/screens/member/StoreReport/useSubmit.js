import { storeSubmitSchema } from '@store-staff/core/schemas/reports';
import { useState } from 'react';
import { useSubmitDraft } from '@/data/reports';
import { describeMove } from '@/features/day/dayEvents';
import { BANK_START, FIELD_ORDER } from './figures';

const BANK_START_MISSING = storeSubmitSchema.shape[BANK_START].safeParse(null).error.issues[0].message;
const UNKNOWN_OUTCOME = 'No connection. Your figures are kept on this phone. Submitting again is safe.';

const describeFailure = (error, report) => {
  if (error?.code !== 'no_connection') return error?.message;
  // The reply alone was lost, and a later read has shown that.
  return report?.submittedAt ? undefined : UNKNOWN_OUTCOME;
};

// A shift can come in between the last read and Submit. The server's Profit wins, but not silently.
const describeSurprise = ({ data: submitted, variables: seen }) =>
  submitted && seen.profitCents !== null && submitted.profitCents !== seen.profitCents
    ? `${describeMove('Profit', seen.profitCents, submitted.profitCents)}.`
    : undefined;

export const useSubmit = ({ draft, chain, report, typed, totals }) => {
  const submission = useSubmitDraft(draft);
  const [wasTried, setTried] = useState(false);

  const submit = () => {
    setTried(true);
    const firstProblem = FIELD_ORDER.find(
      (name) => typed[name] === undefined || (name === BANK_START && typed[name] === null),
    );
    if (firstProblem) return chain.focus(firstProblem);
    chain.stopTyping();
    // The top of the report is what says Submitted.
    return submission.mutate(totals, { onSuccess: chain.scrollToTop });
  };

  return {
    submit,
    reset: submission.reset,
    isBusy: submission.isPending,
    bankStartProblem: wasTried && BANK_START_MISSING,
    failure: describeFailure(submission.error, report),
    surprise: report?.submittedAt ? describeSurprise(submission) : undefined,
  };
};
