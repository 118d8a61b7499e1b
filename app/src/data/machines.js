import { useEarlyQuery } from './earlyQuery';
import { useStoreApi, useStoreWrite } from './storeScope';

export const useMachines = () => {
  const api = useStoreApi();
  return useEarlyQuery({
    queryKey: api.key('machines'),
    queryFn: async ({ signal }) => (await api.get('/machines', { signal })).items,
  });
};

// Machines are part of Home and of every report, so these refetch all of the store's queries.
export const useAddMachines = () => useStoreWrite((api, batch) => api.post('/machines/batch', batch));

export const useChangeAllMachines = () => useStoreWrite((api, changes) => api.patch('/machines', changes));

export const useChangeMachine = () =>
  useStoreWrite((api, { id, ...changes }) => api.patch(`/machines/${id}`, changes));
