// A shift report as services have it, to its row and back.
import { overShortOf } from '#core/drawer';
import { YES_NO_SETTINGS } from '#core/settings';

const convertFlags = (settings, convert) => ({
  ...Object.fromEntries(YES_NO_SETTINGS.map((name) => [name, convert(settings[name])])),
  toleranceCents: settings.toleranceCents,
});

/** The settings that bear on a report's form and figures. */
export const reportSettingsOf = (settings) => convertFlags(settings, Boolean);

/** `settings` are those that it was submitted under, and null in a draft. */
export const shiftIn = (row) => {
  const { readsMeters, cashoutsPayMachineOut, countsDrawer, machineCashInDrawer, toleranceCents, ...shift } =
    row;
  return {
    ...shift,
    settings: row.submittedAt && reportSettingsOf(row),
    cashCount: JSON.parse(row.cashCount),
    overShortCents: overShortOf(row),
  };
};

export const rowOf = ({ settings, cashCount, overShortCents, ...shift }) => ({
  ...shift,
  ...(settings && convertFlags(settings, Number)),
  cashCount: cashCount && JSON.stringify(cashCount),
});
