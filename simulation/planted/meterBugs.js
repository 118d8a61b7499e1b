// As in bugs.js, for meters and the drawer.
const JUMPS = 'core/meterJumps.js';
const READINGS = 'core/readings.js';
const HISTORY = 'server/features/machines/readings/history.js';
const DRAWER = 'server/features/shifts/drawer.js';

export const METER_BUGS = {
  'now-stored-as-amount': [[READINGS, '? now[figure] - before[figure]', '? now[figure]']],
  'idle-meter-refused': [
    [READINGS, 'now[figure] < before[figure]', 'now[figure] > 0 && now[figure] <= before[figure]'],
  ],
  'counted-twice-unnamed': [[JUMPS, 'if (gapCents !== placedCents)', 'if (gapCents > placedCents)']],
  'gap-measured-twice': [
    [JUMPS, 'Object.assign(end, { total, reading });', 'ends.push({ total, reading });'],
  ],
  'amounts-do-not-move-meter': [[JUMPS, 'movedOn(carried.ends, plainCents)', 'carried.ends']],
  'before-skips-its-own-date': [
    [HISTORY, 'new Set(machineIds), addDays(date, 1)', 'new Set(machineIds), date'],
  ],
  'review-ignores-later-dates': [['server/features/shifts/review.js', '[...ofDate, ...later]', 'ofDate']],
  'later-cashout-erases-shortage': [
    [DRAWER, 'shift.expectedCashCents ?? withEveryCashout', 'withEveryCashout'],
  ],
  'decision-leaves-expected': [
    ['server/features/shifts/payout.js', '  await takeFromExpected(tx, after, cents);\n', ''],
  ],
  'out-taken-from-drawer-twice': [['core/drawer.js', 'settings.cashoutsPayMachineOut ?', 'false ?']],
  'setting-moves-past-report': [
    ['server/features/shifts/view.js', 'shift.settings ?? reportSettingsOf', 'reportSettingsOf'],
  ],
};
