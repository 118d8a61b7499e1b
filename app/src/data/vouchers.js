// A code is as good as cash, so no query here is kept on the phone and no code goes into a URL.
import { normalizeCode } from '@store-staff/core/codes';
import { useMutation } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/useDebounced';
import { useEarlyQuery } from './earlyQuery';
import { queryClient } from './queryClient';
import { usePagedList, useStoreApi, useStoreQuery } from './storeScope';

const TYPING_PAUSE_MS = 200;

const batchPath = (batchId) => `/vouchers/batch/${encodeURIComponent(batchId)}`;

export const lookUpVoucher = (api, code) => api.post('/vouchers/lookup', { code });

const withOutstanding = ({ pages }) => ({
  items: pages.flatMap((page) => page.items),
  outstanding: { cents: pages[0].outstandingCents, count: pages[0].outstandingCount },
});

/** Its items are batches. Redeemed vouchers come singly, since each was paid to someone else. */
export const useVoucherList = (status) =>
  usePagedList(
    status === 'redeemed' ? '/vouchers' : '/vouchers/batches',
    { status },
    { select: withOutstanding },
  );

export const useVoucherSearch = (text) => {
  const api = useStoreApi();
  const code = normalizeCode(text);
  return usePagedList(
    '/vouchers/search',
    { code },
    {
      enabled: useDebounced(code, TYPING_PAUSE_MS) === code,
      queryFn: ({ pageParam, signal }) =>
        api.post('/vouchers/search', { code, cursor: pageParam }, { signal }),
    },
  );
};

export const useVoucher = (voucherId) =>
  useStoreQuery(['vouchers', 'one', voucherId], `/vouchers/${encodeURIComponent(voucherId)}`);

/** The vouchers that were issued together. `batchId` is their `clientRequestId`. */
export const useVoucherBatch = (batchId) => {
  const api = useStoreApi();
  return useEarlyQuery({
    queryKey: api.key('vouchers', 'batch', batchId),
    queryFn: async ({ signal }) => (await api.get(batchPath(batchId), { signal })).items,
  });
};

const useVoucherChange = (change, onSuccess) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: (variables) => change(api, variables),
    onSuccess: (result) => onSuccess(api, result),
    onSettled: () => {
      api.invalidate('vouchers');
    },
  });
};

const rememberVoucher = (api, voucher) =>
  queryClient.setQueryData(api.key('vouchers', 'one', voucher.id), voucher);

const rememberBatch = (api, { items }) => {
  items.forEach((voucher) => rememberVoucher(api, voucher));
  queryClient.setQueryData(api.key('vouchers', 'batch', items[0].clientRequestId), items);
};

/** Lets the screen of vouchers that were just issued open without a request. */
export const noteVouchersIssued = (api, vouchers) => {
  api.invalidate('vouchers');
  rememberBatch(api, { items: vouchers });
};

/** Asks the server which of these vouchers, all of one batch, can still be paid. Their screens follow. */
export const keepStillIssued = async (api, vouchers) => {
  const batch = await api.get(batchPath(vouchers[0].clientRequestId));
  rememberBatch(api, batch);
  return batch.items.filter(({ id, status }) => status === 'issued' && vouchers.some((one) => one.id === id));
};

export const useVoidVoucher = () =>
  useVoucherChange((api, voucherId) => api.post(`/vouchers/${voucherId}/void`), rememberVoucher);

/** Its answer has `voidedCount`. */
export const useVoidBatch = () =>
  useVoucherChange((api, batchId) => api.post(`${batchPath(batchId)}/void`), rememberBatch);
