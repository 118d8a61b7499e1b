import { useEffect, useState } from 'react';

// Wi-Fi that swallows requests takes far longer than this to fail, and there is a report to type.
const PATIENCE_MS = 2500;

export const isFreshlyAnswered = (query) => query.isFetchedAfterMount && query.isSuccess;

/**
 * `answered` once the query has fresh data since mounting, or `wasJustAnswered` then; `silent` if that fails or
 * drags; else `asking`.
 */
export const useServerAnswer = (query, wasJustAnswered = false) => {
  const [hasAnswered, setAnswered] = useState(wasJustAnswered);
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (hasAnswered) return undefined;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [hasAnswered]);
  const isFresh = isFreshlyAnswered(query);
  if (isFresh && !hasAnswered) setAnswered(true);
  if (isFresh || hasAnswered) return 'answered';
  return isSlow || query.failureCount > 0 ? 'silent' : 'asking';
};
