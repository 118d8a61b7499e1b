import { msg } from '@store-staff/core/language';
import { useState } from 'react';
import { useLockDay } from '@/data/days';

const UNKNOWN_OUTCOME = msg('No connection. The day may or may not be locked. Trying again is safe.');

/**
 * From the tap on Lock day to the server's answer. `asked` is the store report as it stood at that tap: the
 * confirmation shows it and the lock carries its version, whatever is fetched meanwhile. When the server finds
 * that the day has moved on, that reading becomes `outdated`, for comparing with the new one.
 */
export const useLock = (date) => {
  const lock = useLockDay(date);
  const [asked, setAsked] = useState(null);
  const [outdated, setOutdated] = useState(null);

  const onError = ({ status, code }) => {
    if (status !== 409 || ['day_locked', 'clock_wrong'].includes(code)) return;
    setOutdated(asked.report);
    setAsked(null);
  };

  return {
    asked: asked?.report,
    outdated,
    isBusy: lock.isPending,
    error: lock.error?.code === 'no_connection' ? UNKNOWN_OUTCOME() : lock.error?.message,
    ask: (report, reason) => {
      lock.reset();
      setOutdated(null);
      setAsked({ report, reason });
    },
    confirm: () => lock.mutate({ version: asked.report.version, reason: asked.reason }, { onError }),
    cancel: () => setAsked(null),
  };
};
