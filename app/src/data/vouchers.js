// A code is as good as cash, so no query here is kept on the phone and no code goes into a key or a URL.
import { useMutation, useQuery } from '@tanstack/react-query';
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

/** The vouchers that were issued together. `batchId` is their `clientRequestId`. */
export const useVoucherBatch = (batchId) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('vouchers', 'batch', batchId),
    queryFn: async ({ signal }) => {
      const { items } = await api.get(`/vouchers/batch/${encodeURIComponent(batchId)}`, { signal });
      return items;
    },
  });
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

/** Lets the screen of vouchers that were just issued open without a request. */
export const noteVouchersIssued = (api, vouchers) => {
  api.invalidate('vouchers');
  rememberVoucher(api, vouchers[0]);
  queryClient.setQueryData(api.key('vouchers', 'batch', vouchers[0].clientRequestId), vouchers);
};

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
