import { addCashoutTotals, summarizeCashouts } from '@store-staff/core/cashoutTotals';
import { mayBeUnusual, SIDES } from '@store-staff/core/unusualReadings';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from './queryClient';
import { reportKey, useReport } from './reports';
import { useStoreApi } from './storeScope';

const SHIFT_REPORT = 'shift-report';
const NOT_KEPT = { meta: { persist: false } };

/** The signed-in user's report for a date. */
export const useShiftReport = (date, options) => useReport(SHIFT_REPORT, date, options);

const onDate = (date, { addedSince, deactivatedSince, lastReading, ...machine }) => ({
  ...machine,
  lastReading: lastReading?.businessDate <= date ? lastReading : null,
});

/** The store's machines as the latest report of any date listed them, for a `date` that was never loaded. */
export const useLastKnownMachines = (date) => {
  const machines = queryClient
    .getQueryCache()
    .findAll({ queryKey: useStoreApi().key('days') })
    .filter(({ queryKey, state }) => queryKey.at(-1) === SHIFT_REPORT && state.data)
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)[0]?.state.data.machines;
  return useMemo(() => machines?.map((machine) => onDate(date, machine)), [machines, date]);
};

const withCashout = (report, { id, createdAt, type, status, amountCents }) => {
  const { cashouts, latestCashouts } = report;
  if (latestCashouts.some((held) => held.id === id || held.createdAt > createdAt)) return undefined;
  const added = summarizeCashouts([{ type, status, amountCents, count: 1 }]);
  const cents = added.completedCents;
  return {
    ...report,
    latestCashouts: [...latestCashouts, { id, createdAt }],
    cashouts: addCashoutTotals(cashouts, added),
    payoutCents: report.payoutCents + cents,
    finalCents: report.finalCents - cents,
    ...(report.submittedAt &&
      cents > 0 && { changedSinceSubmit: true, paidAfterCountCents: report.paidAfterCountCents + cents }),
  };
};

/** Adds the user's new cashout to their kept report, once, so that its Payout is right without a connection. */
export const addToKeptReport = (api, cashout) =>
  queryClient.setQueryData(
    reportKey(api, SHIFT_REPORT, cashout.businessDate),
    (report) => report && withCashout(report, cashout),
  );

/** The same after a decision, which may have been on one of the user's own cashouts. */
export const reloadKeptReport = (api, { staffId, businessDate }) =>
  staffId === api.scope.userId &&
  queryClient.refetchQueries({ queryKey: reportKey(api, SHIFT_REPORT, businessDate) });

const NOTHING_FOUND = { jumps: [], unusualReadings: [] };

/** The jumps and unusual readings that submitting these would make. Without meters, small amounts ask nothing. */
export const useReadingsCheck = ({ kind, date }, { readings, readsMeters }) => {
  const api = useStoreApi();
  const isNeeded = readings.some(
    (reading) => readsMeters || reading.metersNow || SIDES.some((side) => mayBeUnusual(reading, side)),
  );
  const query = useQuery({
    queryKey: api.key('days', date, 'readings-check', kind.name, JSON.stringify(readings)),
    queryFn: ({ signal }) => api.post(`/days/${date}/${kind.name}/review`, { readings }, { signal }),
    enabled: isNeeded,
    retry: false,
    gcTime: 0,
  });
  return isNeeded ? query : { data: NOTHING_FOUND };
};

/** `{ findings }` that concern the signed-in user's report. */
export const useOwnFindings = (date) => useReport(`${SHIFT_REPORT}/findings`, date, NOT_KEPT);

/** Anyone's report, for a manager. */
export const useStaffShift = (date, staffId) => useReport(`shift-reports/${staffId}`, date, NOT_KEPT);
