import { useState } from 'react';

/** Props for a refresh control that spins only for a pull, never for a background refetch. */
export const usePullToRefresh = (refresh) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };
  return { refreshing, onRefresh };
};
