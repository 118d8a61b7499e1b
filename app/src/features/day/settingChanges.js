import { formatDayEnd } from '@store-staff/core/dates';
import { formatMoney } from '@store-staff/core/money';

const yesOrNo = (value) => (value ? 'yes' : 'no');

const SETTINGS = {
  timezone: ['Timezone', (name) => name.replaceAll('_', ' ')],
  dayEndsAtHour: ['Day’s end', formatDayEnd],
  readsMeters: ['Running totals', yesOrNo],
  cashoutsPayMachineOut: ['Cashouts as machine OUT', yesOrNo],
  countsDrawer: ['Drawer count', yesOrNo],
  machineCashInDrawer: ['Machine cash in the drawer', yesOrNo],
  toleranceCents: ['Difference worth a look', formatMoney],
};

export const describeChanges = ({ from, to }) =>
  Object.keys(to)
    .map((name) => {
      const [label, format] = SETTINGS[name] ?? [name, String];
      return `${label} from ${format(from[name])} to ${format(to[name])}`;
    })
    .join('; ');
