import { usePagedList } from './storeScope';

/** Newest first: one date's events, or without a date the whole store's. */
export const useAuditTrail = (businessDate) => usePagedList('/audit', { businessDate });
