import { formatDayEnd } from '@store-staff/core/dates';
import { msg, t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';

const yesOrNo = (value) => (value ? t('yes') : t('no'));

const SETTINGS = {
  timezone: [msg('Timezone'), (name) => name.replaceAll('_', ' ')],
  dayEndsAtHour: [msg('Day’s end'), formatDayEnd],
  readsMeters: [msg('Running totals'), yesOrNo],
  cashoutsPayMachineOut: [msg('Cashouts as machine OUT'), yesOrNo],
  countsDrawer: [msg('Drawer count'), yesOrNo],
  machineCashInDrawer: [msg('Machine cash in the drawer'), yesOrNo],
  toleranceCents: [msg('Difference worth a look'), formatMoney],
};

export const describeChanges = ({ from, to }) =>
  Object.keys(to)
    .map((name) => {
      const [label, format] = SETTINGS[name] ?? [() => name, String];
      return t('{setting} from {before} to {after}', {
        setting: label(),
        before: format(from[name]),
        after: format(to[name]),
      });
    })
    .join('; ');
