import { useEffect } from 'react';
import { create } from 'zustand';
import { useAttempt } from '@/features/payout/cashoutAttempt';

const UNFINISHED = ['unknown', 'paid', 'found'];

const useEntries = create(() => ({ count: 0 }));

const countEntry = (change) => useEntries.setState(({ count }) => ({ count: count + change }));

/** Marks a payout as open while a form holds something for it, which a reload would lose. */
export const usePayoutEntry = (isEntered) =>
  useEffect(() => {
    if (!isEntered) return undefined;
    countEntry(1);
    return () => countEntry(-1);
  }, [isEntered]);

export const useIsPayoutOpen = () => {
  const isEntered = useEntries(({ count }) => count > 0);
  return useAttempt(({ status, isSaving }) => isSaving || UNFINISHED.includes(status)) || isEntered;
};
