import { useMutation, useQuery } from '@tanstack/react-query';
import { useStoreApi } from './storeScope';

export const useMachines = () => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('machines'),
    queryFn: async ({ signal }) => (await api.get('/machines', { signal })).items,
  });
};

// Machines are part of Home and of every report. A failure refetches too, since only its reply may be lost.
const useMachineWrite = (write) => {
  const api = useStoreApi();
  return useMutation({ mutationFn: (input) => write(api, input), onSettled: () => void api.invalidate() });
};

export const useAddMachines = () => useMachineWrite((api, batch) => api.post('/machines/batch', batch));

export const useChangeAllMachines = () => useMachineWrite((api, changes) => api.patch('/machines', changes));

export const useChangeMachine = () =>
  useMachineWrite((api, { id, ...changes }) => api.patch(`/machines/${id}`, changes));
