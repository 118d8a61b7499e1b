import { useMutation } from '@tanstack/react-query';
import { useEarlyQuery } from './earlyQuery';
import { reloadUser } from './profile';
import { usePagedList, useStoreApi, useStoreWrite } from './storeScope';

export const useStaff = () => {
  const api = useStoreApi();
  return useEarlyQuery({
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

export const useInvite = () => useStoreWrite((api, invitee) => api.post('/invites', invitee), 'invites');

export const useRevokeInvitation = () => useStoreWrite((api, id) => api.delete(`/invites/${id}`), 'invites');

export const useConfirmStaffList = () => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: () => api.post('/staff/review'),
    onSuccess: () => api.invalidate('home'),
  });
};
