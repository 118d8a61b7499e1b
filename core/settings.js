/** How a store works until a manager says otherwise. Its `timezone`, the seventh setting, comes from set-up. */
export const DEFAULT_SETTINGS = {
  dayEndsAtHour: 0,
  readsMeters: false,
  cashoutsPayMachineOut: false,
  countsDrawer: false,
  machineCashInDrawer: true,
  toleranceCents: 2000,
};

export const SETTING_NAMES = ['timezone', ...Object.keys(DEFAULT_SETTINGS)];

export const YES_NO_SETTINGS = SETTING_NAMES.filter((name) => typeof DEFAULT_SETTINGS[name] === 'boolean');

export const LATEST_DAY_END_HOUR = 11;
