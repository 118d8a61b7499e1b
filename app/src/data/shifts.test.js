import { summarizeCashouts } from '@store-staff/core/cashoutTotals';
import { queryClient } from './queryClient';
import { reportKey } from './reports';
import { addToKeptReport } from './shifts';
import { storeApi } from './storeScope';

const api = storeApi({ userId: 'sam', storeId: 'maple' });
const businessDate = '2027-03-04';
const key = reportKey(api, 'shift-report', businessDate);

const cashout = (id, time, more) => ({
  id,
  businessDate,
  createdAt: `${businessDate}T${time}:00.000Z`,
  type: 'bonus',
  status: 'completed',
  amountCents: 1000,
  count: 1,
  ...more,
});

test('a kept report takes each new cashout once, and none that it was loaded with', () => {
  const loaded = [cashout('a', '18:00'), cashout('b', '18:05')];
  const since = [
    cashout('c', '18:05'),
    cashout('d', '18:10', { type: 'without_proof', status: 'pending_approval' }),
  ];
  queryClient.setQueryData(key, {
    payoutCents: 2000,
    finalCents: 8000,
    cashouts: summarizeCashouts(loaded),
    latestCashouts: loaded.slice(1),
  });

  for (const saved of [...loaded, ...since, ...since]) addToKeptReport(api, saved);
  expect(queryClient.getQueryData(key)).toMatchObject({
    payoutCents: 3000,
    finalCents: 7000,
    cashouts: summarizeCashouts([...loaded, ...since]),
  });
});
