import { useMutation, useQuery } from '@tanstack/react-query';
import { preparePhoto, toDataUri } from '@/device/photo';
import http from '@/http/client';
import { session } from '@/session/store';
import { queryClient } from './queryClient';

export const reloadUser = () => queryClient.invalidateQueries({ queryKey: ['me'] });

/** `write` resolves to the fields of the user that it changed. */
const useProfileWrite = (write) =>
  useMutation({
    mutationFn: async (input) => {
      const { user } = session();
      const changes = await write(input, { userId: user.id });
      // An older read that is still on its way would put the old values back.
      await queryClient.cancelQueries({ queryKey: ['me'] });
      await session().setUser({ ...session().user, ...changes, id: user.id });
    },
    onSuccess: () => void queryClient.invalidateQueries(),
  });

export const useSaveProfile = () =>
  useProfileWrite(async (profile, asUser) => (await http.patch('/me', profile, asUser)).data);

export const useSavePhoto = () =>
  useProfileWrite(async (uri, asUser) => {
    const { buffer } = await preparePhoto(uri);
    return (
      await http.put('/me/photo', buffer, {
        ...asUser,
        headers: { 'Content-Type': 'application/octet-stream' },
      })
    ).data;
  });

export const useRemovePhoto = () =>
  useProfileWrite(async (_nothing, asUser) => {
    await http.delete('/me/photo', asUser);
    return { photoUrl: null };
  });

export const useRequestDeletion = () =>
  useProfileWrite(async (_nothing, asUser) => (await http.post('/me/deletion-request', {}, asUser)).data);

export const useWithdrawDeletion = () =>
  useProfileWrite(async (_nothing, asUser) => (await http.delete('/me/deletion-request', asUser)).data);

export const useChangePassword = () =>
  useMutation({ gcTime: 0, mutationFn: (passwords) => http.post('/me/password', passwords) });

const fetchPhoto = async (photoUrl, signal) => {
  const { data, headers } = await http.get(photoUrl.replace('/api/v1', ''), {
    responseType: 'arraybuffer',
    signal,
  });
  return toDataUri(data, headers['content-type']);
};

/** A photo needs the session, which an image view cannot refresh, so it is fetched here. Its URL never changes content. */
export const usePhotoUri = (photoUrl) =>
  useQuery({
    queryKey: ['photo', photoUrl],
    queryFn: ({ signal }) => fetchPhoto(photoUrl, signal),
    enabled: Boolean(photoUrl),
    staleTime: 'static',
  }).data;
