// A draft opens offline only with the kept reply that lists its machines, so an update must not cost the cache.
import { DEFAULT_SETTINGS } from '@store-staff/core/settings';

/** Raise it, and upgrade the last format below, when screens come to need a new field of a kept reply. */
export const CACHE_FORMAT = 2;

const RELEASE_1 = '1.0.0|';

const upgradeShift = (shift) => ({
  settings: DEFAULT_SETTINGS,
  toSafeCents: null,
  countedCents: null,
  cashCount: null,
  expectedCashCents: null,
  overShortCents: null,
  ...shift,
});

/** By the last part of a query's key. */
const UPGRADES = {
  home: (home) => ({ ...home, unfinishedShifts: [home.unfinishedShift].filter(Boolean) }),
  'shift-report': (report) => ({
    ...upgradeShift(report),
    machines: report.machines.map((machine) => ({ ...machine, hasSecondPair: true, lastReading: null })),
    paidAfterCountCents: 0,
    latestCashouts: [],
    jumps: [],
  }),
  'store-report': (report) => ({
    ...report,
    shifts: report.shifts.map(upgradeShift),
    localDate: report.today,
    note: null,
    findings: [],
  }),
};

/** The stored cache, in the current format where release 1 wrote it. */
export const parseCache = (text) => {
  const cache = JSON.parse(text);
  if (!cache.buster.startsWith(RELEASE_1)) return cache;
  for (const { queryKey, state } of cache.clientState.queries)
    state.data = UPGRADES[queryKey.at(-1)]?.(state.data) ?? state.data;
  return { ...cache, buster: cache.buster.replace(RELEASE_1, `${CACHE_FORMAT}|`) };
};
