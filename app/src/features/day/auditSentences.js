import { figureLabels, roleLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { countOf, formatPhone } from '@store-staff/core/text';
import { describeMove } from './dayEvents';
import { describeChanges } from './settingChanges';

const whose = ({ actorId, staffId, staffName }) => (actorId === staffId ? 'their own' : `${staffName}’s`);

const decided = (verb) => (event) =>
  `${verb} ${whose(event)} cashout of ${formatMoney(event.details.amountCents)}`;

const dayFigures = ({ profitCents, finalCents }) =>
  `Profit ${formatMoney(profitCents)}, Final ${formatMoney(finalCents)}`;

const shiftSubmitted = ({ staffName, details }) => {
  const figures = `Payout ${formatMoney(details.payoutCents)}, Final ${formatMoney(details.finalCents)}`;
  return staffName
    ? `finished and submitted ${staffName}’s shift report: ${figures}`
    : `submitted their shift report: ${figures}`;
};

const machineChanges = ({ details: { label, to } }) =>
  [
    'label' in to && `renamed ${label} to ${to.label}`,
    'active' in to && (to.active ? `reactivated ${label}` : `deactivated ${label}`),
    'hasSecondPair' in to &&
      (to.hasSecondPair ? `gave ${label} IN 2 and OUT 2` : `marked ${label} as having no IN 2 and OUT 2`),
  ]
    .filter(Boolean)
    .join(', ');

const customerChanges = ({ details: { customerName: name, from, to } }) =>
  [
    'name' in to && `renamed the customer ${name} to ${to.name}`,
    'phone' in to && `changed ${name}’s phone from ${formatPhone(from.phone)} to ${formatPhone(to.phone)}`,
    from.note && `removed the note “${from.note}” from ${name}`,
    to.note && `put the note “${to.note}” on ${name}`,
  ]
    .filter(Boolean)
    .join(', ');

const role = (name) => roleLabels[name].toLowerCase();

/** For each action that the server records: its icon, its tone, and what follows the actor's name. */
export const ACTIONS = {
  cashout_approved: ['checkmark-circle-outline', 'good', decided('approved')],
  cashout_rejected: ['close-circle-outline', 'bad', decided('rejected')],
  cashout_reversed: ['arrow-undo-outline', 'bad', decided('reversed')],
  vouchers_issued: [
    'qr-code-outline',
    'info',
    ({ details }) => `issued ${countOf(details.count, 'voucher')} of ${formatMoney(details.amountCents)}`,
  ],
  voucher_voided: [
    'ban-outline',
    'waiting',
    ({ details }) => `voided a voucher of ${formatMoney(details.amountCents)}`,
  ],
  shift_submitted: ['document-text-outline', 'info', shiftSubmitted],
  shift_reopened: ['refresh-outline', 'waiting', (event) => `reopened ${whose(event)} shift report`],
  store_report_submitted: [
    'stats-chart-outline',
    'info',
    ({ details }) => `submitted the store report: ${dayFigures(details)}`,
  ],
  store_report_reopened: ['refresh-outline', 'waiting', () => 'reopened the store report'],
  day_locked: ['lock-closed', 'good', ({ details }) => `locked the day: ${dayFigures(details)}`],
  settings_changed: [
    'options-outline',
    'info',
    ({ details }) => `changed the settings: ${describeChanges(details)}`,
  ],
  machine_changed: ['hardware-chip-outline', 'info', machineChanges],
  machines_changed: [
    'hardware-chip-outline',
    'info',
    ({ details: { count, hasSecondPair } }) =>
      hasSecondPair
        ? `gave ${countOf(count, 'machine')} IN 2 and OUT 2`
        : `marked ${countOf(count, 'machine')} as having no IN 2 and OUT 2`,
  ],
  customer_changed: ['person-outline', 'info', customerChanges],
  customers_imported: [
    'people-outline',
    'info',
    ({ details }) => `imported a list with ${countOf(details.count, 'new customer')}`,
  ],
  role_changed: [
    'swap-horizontal-outline',
    'info',
    (event) => `changed ${whose(event)} role from ${role(event.details.from)} to ${role(event.details.to)}`,
  ],
  staff_joined: ['person-add-outline', 'info', ({ details }) => `joined the store as ${role(details.role)}`],
  staff_deactivated: ['person-remove-outline', 'waiting', (event) => `deactivated ${whose(event)} account`],
  staff_reactivated: ['person-add-outline', 'info', (event) => `reactivated ${whose(event)} account`],
  staff_removed: [
    'person-remove-outline',
    'waiting',
    ({ staffName }) => `removed ${staffName} from the store`,
  ],
  staff_renamed: ['pencil', 'info', (event) => `corrected ${whose(event)} name`],
  reset_code_issued: [
    'key-outline',
    'waiting',
    ({ staffName }) => `issued a password reset code for ${staffName}`,
  ],
  staff_reviewed: ['people-outline', 'good', () => 'confirmed the staff list after a restore'],
  store_renamed: [
    'storefront-outline',
    'info',
    ({ details }) => `renamed the store from ${details.from} to ${details.to}`,
  ],
  staff_erased: ['trash-outline', 'waiting', (event) => `erased ${whose(event)} personal data`],
};

// A server can be newer than the app on a phone, and no line of the trail may go missing for that.
const UNKNOWN = ['ellipse-outline', 'neutral', ({ action }) => `recorded “${action.replaceAll('_', ' ')}”`];

const LABELS = { ...figureLabels, payoutCents: 'Payout', profitCents: 'Profit', finalCents: 'Final' };

const describeCorrection = ({ machineLabel, figure, from, to }) =>
  figure === 'note'
    ? `The note went from “${from ?? ''}” to “${to ?? ''}”`
    : describeMove([machineLabel, LABELS[figure]].filter(Boolean).join(' '), from ?? 0, to ?? 0);

/** `corrections` say, for a report that was submitted again, what each changed figure was and is. */
export const describeEvent = (event) => {
  const [icon, tone, words] = ACTIONS[event.action] ?? UNKNOWN;
  return {
    icon,
    tone,
    sentence: `${event.actorName ?? 'The server'} ${words(event)}`,
    corrections: (event.details.changes ?? []).map(describeCorrection),
  };
};
