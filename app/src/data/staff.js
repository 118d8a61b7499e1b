import { useMutation, useQuery } from '@tanstack/react-query';
import { reloadUser } from './profile';
import { usePagedList, useStoreApi } from './storeScope';

export const useStaff = () => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('staff'),
    queryFn: async ({ signal }) => (await api.get('/staff', { signal })).items,
  });
};

const staffActions = {
  change: (api, id, changes) => api.patch(`/staff/${id}`, changes),
  remove: (api, id) => api.delete(`/staff/${id}`),
  erase: (api, id) => api.post(`/staff/${id}/erase`),
};

/** Takes `{ action, changes }`, where `action` is 'change', 'remove' or 'erase'. */
export const useStaffAction = (staffId) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: ({ action, changes }) => staffActions[action](api, staffId, changes),
    // Managers who change themselves stop being managers, and would be refused the list.
    onSettled: () => void (staffId === api.scope.userId ? reloadUser() : api.invalidate()),
  });
};

export const useInvitations = () => usePagedList('/invites');

const useInvitationWrite = (write) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: (input) => write(api, input),
    onSettled: () => void api.invalidate('invites'),
  });
};

export const useInvite = () => useInvitationWrite((api, invitee) => api.post('/invites', invitee));

export const useRevokeInvitation = () => useInvitationWrite((api, id) => api.delete(`/invites/${id}`));
