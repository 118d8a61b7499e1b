import { useState } from 'react';
import { useHome } from '@/data/home';
import { proposedToday } from '@/features/shift/dueReport';

/** Home as last heard, and what the store's date probably is by now. Both are undefined if it was never heard. */
export const useProposedToday = () => {
  const { data: home, dataUpdatedAt } = useHome({ enabled: false });
  const [now] = useState(Date.now);
  return { home, proposed: home && proposedToday(home, now - dataUpdatedAt) };
};
