import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { formatPhone } from '@store-staff/core/text';
import { describeMove } from './dayEvents';
import { totalLabels } from './labels';
import { describeChanges } from './settingChanges';
import { STAFF_ACTIONS } from './staffSentences';

const shiftSubmitted = ({ actor, name, payoutCents, finalCents }) => {
  const [payout, final] = [formatMoney(payoutCents), formatMoney(finalCents)];
  return name
    ? t('{actor} finished and submitted {name}’s shift report: Payout {payout}, Final {final}', {
        actor,
        name,
        payout,
        final,
      })
    : t('{actor} submitted their shift report: Payout {payout}, Final {final}', { actor, payout, final });
};

const joinSentences = (sentences) => sentences.filter(Boolean).join('. ');

const machineChanged = ({ actor, label: machine, to }) =>
  joinSentences([
    'label' in to && t('{actor} renamed {machine} to {newName}', { actor, machine, newName: to.label }),
    to.active === true && t('{actor} reactivated {machine}', { actor, machine }),
    to.active === false && t('{actor} deactivated {machine}', { actor, machine }),
    to.hasSecondPair === true && t('{actor} gave {machine} IN 2 and OUT 2', { actor, machine }),
    to.hasSecondPair === false &&
      t('{actor} marked {machine} as having no IN 2 and OUT 2', { actor, machine }),
  ]);

const machinesChanged = ({ actor, count, hasSecondPair }) =>
  hasSecondPair
    ? t('{actor} gave {count, plural, one {# machine} other {# machines}} IN 2 and OUT 2', { actor, count })
    : t('{actor} marked {count, plural, one {# machine} other {# machines}} as having no IN 2 and OUT 2', {
        actor,
        count,
      });

const customerChanged = ({ actor, customerName: customer, from, to }) =>
  joinSentences([
    'name' in to &&
      t('{actor} renamed the customer {customer} to {newName}', { actor, customer, newName: to.name }),
    'phone' in to &&
      t('{actor} changed {customer}’s phone from {before} to {after}', {
        actor,
        customer,
        before: formatPhone(from.phone),
        after: formatPhone(to.phone),
      }),
    from.note && t('{actor} removed the note “{note}” from {customer}', { actor, customer, note: from.note }),
    to.note && t('{actor} put the note “{note}” on {customer}', { actor, customer, note: to.note }),
  ]);

/** For each action that the server records: its icon, its tone and its sentence. */
export const ACTIONS = {
  cashout_approved: [
    'checkmark-circle-outline',
    'good',
    ({ actor, name, isOwn, amount }) =>
      isOwn
        ? t('{actor} approved their own cashout of {amount}', { actor, amount })
        : t('{actor} approved {name}’s cashout of {amount}', { actor, name, amount }),
  ],
  cashout_rejected: [
    'close-circle-outline',
    'bad',
    ({ actor, name, isOwn, amount }) =>
      isOwn
        ? t('{actor} rejected their own cashout of {amount}', { actor, amount })
        : t('{actor} rejected {name}’s cashout of {amount}', { actor, name, amount }),
  ],
  cashout_reversed: [
    'arrow-undo-outline',
    'bad',
    ({ actor, name, isOwn, amount }) =>
      isOwn
        ? t('{actor} reversed their own cashout of {amount}', { actor, amount })
        : t('{actor} reversed {name}’s cashout of {amount}', { actor, name, amount }),
  ],
  vouchers_issued: [
    'qr-code-outline',
    'info',
    ({ actor, count, amount }) =>
      t('{actor} issued {count, plural, one {# voucher} other {# vouchers}} of {amount}', {
        actor,
        count,
        amount,
      }),
  ],
  voucher_voided: [
    'ban-outline',
    'waiting',
    ({ actor, amount }) => t('{actor} voided a voucher of {amount}', { actor, amount }),
  ],
  shift_submitted: ['document-text-outline', 'info', shiftSubmitted],
  shift_reopened: [
    'refresh-outline',
    'waiting',
    ({ actor, name, isOwn }) =>
      isOwn
        ? t('{actor} reopened their own shift report', { actor })
        : t('{actor} reopened {name}’s shift report', { actor, name }),
  ],
  store_report_submitted: [
    'stats-chart-outline',
    'info',
    ({ actor, profitCents, finalCents }) =>
      t('{actor} submitted the store report: Profit {profit}, Final {final}', {
        actor,
        profit: formatMoney(profitCents),
        final: formatMoney(finalCents),
      }),
  ],
  store_report_reopened: [
    'refresh-outline',
    'waiting',
    ({ actor }) => t('{actor} reopened the store report', { actor }),
  ],
  day_locked: [
    'lock-closed',
    'good',
    ({ actor, profitCents, finalCents }) =>
      t('{actor} locked the day: Profit {profit}, Final {final}', {
        actor,
        profit: formatMoney(profitCents),
        final: formatMoney(finalCents),
      }),
  ],
  settings_changed: [
    'options-outline',
    'info',
    ({ actor, from, to }) =>
      t('{actor} changed the settings: {changes}', { actor, changes: describeChanges({ from, to }) }),
  ],
  machine_changed: ['hardware-chip-outline', 'info', machineChanged],
  machines_changed: ['hardware-chip-outline', 'info', machinesChanged],
  customer_changed: ['person-outline', 'info', customerChanged],
  customers_imported: [
    'people-outline',
    'info',
    ({ actor, count }) =>
      t('{actor} imported a list with {count, plural, one {# new customer} other {# new customers}}', {
        actor,
        count,
      }),
  ],
  store_renamed: [
    'storefront-outline',
    'info',
    ({ actor, from, to }) => t('{actor} renamed the store from {from} to {to}', { actor, from, to }),
  ],
  ...STAFF_ACTIONS,
};

// A server can be newer than the app on a phone, and no line of the trail may go missing for that.
const UNKNOWN = [
  'ellipse-outline',
  'neutral',
  ({ actor, action }) => t('{actor} recorded “{action}”', { actor, action: action.replaceAll('_', ' ') }),
];

const describeCorrection = ({ machineLabel, figure, from, to }) => {
  if (figure === 'note')
    return t('The note went from “{before}” to “{after}”', { before: from ?? '', after: to ?? '' });
  const label = [machineLabel, figureLabels[figure] ?? totalLabels[figure]].filter(Boolean).join(' ');
  return describeMove(label, from ?? 0, to ?? 0);
};

/** `corrections` say, for a report that was submitted again, what each changed figure was and is. */
export const describeEvent = ({ action, actorId, actorName, staffId, staffName, details }) => {
  const [icon, tone, sentenceOf] = ACTIONS[action] ?? UNKNOWN;
  const sentence = sentenceOf({
    ...details,
    action,
    actor: actorName ?? t('The server'),
    name: staffName,
    isOwn: actorId === staffId,
    amount: details.amountCents && formatMoney(details.amountCents),
  });
  return { icon, tone, sentence, corrections: (details.changes ?? []).map(describeCorrection) };
};
