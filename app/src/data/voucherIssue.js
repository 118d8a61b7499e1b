import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from '@/device/ids';
import { scopedStorageKey } from '@/session/store';
import { useStoreApi } from './storeScope';
import { noteVouchersIssued } from './vouchers';

const openIssueKey = (api) => scopedStorageKey(api.scope, 'voucher-issue');
const readOpenIssue = async (api) => JSON.parse(await AsyncStorage.getItem(openIssueKey(api)));
const closeOpenIssue = async (api) => {
  await AsyncStorage.removeItem(openIssueKey(api));
  api.invalidate('vouchers', 'open-issue');
};

/** `openIssue` is the `{ amountCents, count }` of a request to issue that the server never answered. */
export const useOpenIssue = () => {
  const api = useStoreApi();
  const { data } = useQuery({
    queryKey: api.key('vouchers', 'open-issue'),
    queryFn: () => readOpenIssue(api),
  });
  return { openIssue: data, dismiss: () => closeOpenIssue(api) };
};

// The id is kept until it is answered, even through a changed amount or a restart. So a lost reply can never
// leave live vouchers that nobody has seen: the next request brings them back, marked `replayed`.
const issueVouchers = async (api, form) => {
  const clientRequestId = (await readOpenIssue(api))?.clientRequestId ?? randomUUID();
  const request = { ...form, clientRequestId };
  await AsyncStorage.setItem(openIssueKey(api), JSON.stringify(request));
  const batch = await api.post('/vouchers/batch', request);
  await closeOpenIssue(api);
  return batch;
};

export const useIssueVouchers = () => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: (form) => issueVouchers(api, form),
    onSuccess: ({ items }) => noteVouchersIssued(api, items),
    onError: () => api.invalidate('vouchers'),
  });
};
