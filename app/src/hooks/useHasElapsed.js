import { useEffect, useState } from 'react';

/** False for the first `delayMs` after the component appears. */
export const useHasElapsed = (delayMs) => {
  const [hasElapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
};
