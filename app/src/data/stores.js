import { invalidFields } from '@store-staff/core/errors';
import { t } from '@store-staff/core/language';
import { useMutation } from '@tanstack/react-query';
import http from '@/http/client';
import { session } from '@/session/store';
import { lookUpInvitation } from './account';
import { reloadUser } from './profile';
import { useStoreApi } from './storeScope';

/** Adds the store and opens it. Its `id` comes from the caller, so that a retry cannot add a second. */
export const useAddStore = () =>
  useMutation({
    mutationFn: async (store) => {
      await http.post('/stores', store);
      await session().setUser((await http.get('/me')).data);
      await session().selectStore(store.id);
    },
  });

export const useRenameStore = () => {
  const api = useStoreApi();
  return useMutation({ mutationFn: (body) => api.put('/name', body), onSuccess: reloadUser });
};

/** Accepts an invitation with the signed-in account, and opens its store. */
export const useJoinStore = () =>
  useMutation({
    gcTime: 0,
    mutationFn: async ({ code, password }) => {
      const invitation = await lookUpInvitation(code);
      if (invitation.email !== session().user.email) {
        throw invalidFields({
          code: t('This invitation is for {email}. Sign out to accept it', { email: invitation.email }),
        });
      }
      const { data } = await http.post('/auth/accept-invite', { code, password }, { anonymous: true });
      await session().begin(data, invitation.storeId);
    },
  });
