// A code is as good as cash, so no query here is kept on the phone and no code goes into a key or a URL.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from '@/device/ids';
import { scopedStorageKey } from '@/session/store';
import { queryClient } from './queryClient';
import { usePagedList, useStoreApi } from './storeScope';

export const lookUpVoucher = (api, code) => api.post('/vouchers/lookup', { code });

const withOutstanding = ({ pages }) => ({
  items: pages.flatMap((page) => page.items),
  outstandingCents: pages[0].outstandingCents,
  outstandingCount: pages[0].outstandingCount,
});

export const useVoucherList = (status) =>
  usePagedList('/vouchers', { status }, { select: withOutstanding, keepPrevious: true });

export const useVoucher = (voucherId) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('vouchers', 'one', voucherId),
    queryFn: ({ signal }) => api.get(`/vouchers/${encodeURIComponent(voucherId)}`, { signal }),
  });
};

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

/** The vouchers that were issued together. `batchId` is their `clientRequestId`. */
export const useVoucherBatch = (batchId) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('vouchers', 'batch', batchId),
    queryFn: async ({ signal }) => {
      const { items } = await api.get(`/vouchers/batch/${encodeURIComponent(batchId)}`, { signal });
      // Once opened they may be handed out, so the next request must not bring them back as new.
      if ((await readOpenIssue(api))?.clientRequestId === batchId) await closeOpenIssue(api);
      return items;
    },
  });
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

const useVoucherChange = (change, onSuccess) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: (variables) => change(api, variables),
    onSuccess: (result) => onSuccess?.(api, result),
    onSettled: () => {
      api.invalidate('vouchers');
    },
  });
};

const rememberVoucher = (api, voucher) =>
  queryClient.setQueryData(api.key('vouchers', 'one', voucher.id), voucher);

export const useIssueVouchers = () =>
  useVoucherChange(issueVouchers, (api, { items }) => {
    rememberVoucher(api, items[0]);
    queryClient.setQueryData(api.key('vouchers', 'batch', items[0].clientRequestId), items);
  });

const voidVoucher = (api, voucherId) => api.post(`/vouchers/${voucherId}/void`);

export const useVoidVoucher = () => useVoucherChange(voidVoucher, rememberVoucher);

/** Resolves to how many were voided. One that staff have redeemed meanwhile does not stop the others. */
export const useVoidVouchers = () =>
  useVoucherChange(async (api, voucherIds) => {
    let voidedCount = 0;
    for (const voucherId of voucherIds) {
      try {
        await voidVoucher(api, voucherId);
        voidedCount += 1;
      } catch (error) {
        if (error.code !== 'already_redeemed') throw error;
      }
    }
    return voidedCount;
  });
