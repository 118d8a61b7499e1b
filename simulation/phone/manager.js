// What only a manager does. Records are picked from the books in any state, as from a list that is out of date.
import { STEADY_TIMEZONES } from '../model/calendar.js';

const REASON = 'Checked with the till';

export const managerActions = ({ random, zone, books, visits }, { api, reports }) => {
  const pending = () => books.cashouts.filter(({ status }) => status === 'pending_approval');
  const decide = ({ id }, action) => api.post(`/cashouts/${id}/${action}`, { reason: REASON });
  const hasCashouts = () => books.cashouts.length > 0;
  const recentCashout = () => random.pick(books.cashouts.slice(-40));

  const reopen = () => {
    const { businessDate, version, shifts } = reports.storeReport();
    const staffIds = shifts
      .filter(({ submittedAt }) => submittedAt && random.chance(0.5))
      .map((s) => s.staffId);
    const storeReport = staffIds.length === 0 || random.chance(0.3);
    // A shift that was submitted anew while this screen lay open would be too rare, if left to chance.
    const versionOf = ({ staffId, version }) =>
      random.chance(0.3)
        ? random.pick([version, ...books.shift(businessDate, staffId).versions.keys()])
        : version;
    const shiftVersions = Object.fromEntries(shifts.map((shift) => [shift.staffId, versionOf(shift)]));
    return api.post(`/days/${businessDate}/reopen`, { staffIds, shiftVersions, storeReport, version });
  };

  // The Lock day screen reads the day afresh, and the lock carries the version that it showed.
  const lock = async () => {
    const { businessDate } = reports.storeReport();
    const reason = random.chance(0.8) ? REASON : undefined;
    const { version } = await api.get(`/days/${businessDate}/store-report`);
    await api.post(`/days/${businessDate}/lock`, { version, reason });
  };

  const canReopen = () => {
    const report = reports.storeReport();
    if (!report || report.status === 'locked') return false;
    return [report, ...report.shifts].some(({ submittedAt }) => submittedAt);
  };

  return [
    {
      name: 'void a voucher',
      weight: 1.5,
      when: () => books.vouchers.length > 0,
      run: () => api.post(`/vouchers/${random.pick(books.vouchers.slice(-3)).id}/void`, {}),
    },
    {
      name: 'decide a pending cashout',
      weight: 20,
      when: () => pending().length > 0,
      run: () => decide(pending()[0], random.pickOften(['approve', 'reject'])),
    },
    {
      name: 'reverse a cashout',
      weight: 2,
      when: hasCashouts,
      run: () => decide(recentCashout(), 'reverse'),
    },
    {
      name: 'reverse what staff ask for',
      weight: 10,
      when: () => Boolean(visits.toReverse()),
      run: () => decide(visits.toReverse(), 'reverse'),
    },
    {
      name: 'change the hour or the timezone',
      weight: 0.8,
      run: () =>
        api.patch(
          '/settings',
          random.chance(0.6)
            ? { dayEndsAtHour: random.pick([0, 0, 1, 2, 3, 6, 11]) }
            : { timezone: random.chance(0.7) ? zone.timezone : random.pick(STEADY_TIMEZONES) },
        ),
    },
    { name: 'reopen reports', weight: 8, when: canReopen, run: reopen },
    {
      name: 'lock the day',
      weight: 12,
      when: () => reports.storeReport()?.status === 'submitted',
      run: lock,
    },
    {
      name: 'switch a machine on or off',
      weight: 0.5,
      run: () => api.patch(`/machines/${random.pick(books.machines).id}`, { active: random.chance(0.5) }),
    },
  ];
};
