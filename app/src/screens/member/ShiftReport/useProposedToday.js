import { useState } from 'react';
import { useHome } from '@/data/home';
import { proposedToday } from './proposedToday';

/** The store's date as last heard and as it probably is by now. Both are undefined if it was never heard. */
export const useProposedToday = () => {
  const { data: home, dataUpdatedAt } = useHome({ enabled: false });
  const [now] = useState(Date.now);
  return { lastHeard: home?.businessDate, proposed: home && proposedToday(home, now - dataUpdatedAt) };
};
