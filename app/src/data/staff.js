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
  resetCode: (api, id) => api.post(`/staff/${id}/reset-code`),
};

/** Takes `{ action, changes }`, where `action` is 'change', 'remove', 'erase' or 'resetCode'. */
export const useStaffAction = (staffId) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: ({ action, changes }) => staffActions[action](api, staffId, changes),
    onSettled: (_reply, _error, { changes }) => {
      const isMe = staffId === api.scope.userId;
      if (isMe) reloadUser();
      // Managers who change more than their name stop being managers, and would be refused the list.
      if (!isMe || changes?.displayName) api.invalidate();
    },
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

export const useConfirmStaffList = () => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: () => api.post('/staff/review'),
    onSuccess: () => api.invalidate('home'),
  });
};
