import { linkTo } from '#core/codeLinks';
import { COPY_RETENTION_DAYS, INVITATION_DAYS } from '#core/limits';
import { roleLabels } from '#core/messages';
import { formatMoney } from '#core/money';
import { calendarDateAt } from '#core/storeTime';
import { countOf } from './countOf.js';

const CHANGES = {
  erased: () => 'stays erased',
  password: () => 'keeps their latest password',
  removed: ({ name }) => `stays removed from ${name}`,
  deactivated: ({ name }) => `stays deactivated in ${name}`,
  demoted: ({ name }) => `stays demoted to staff in ${name}`,
};

const section = (heading, lines) =>
  lines.length > 0 ? ['', heading, ...lines.map((line) => `  ${line}`)] : [];

const named = ({ displayName, email }) => (email ? `${displayName} <${email}>` : displayName);

const carriedOver = ({ accounts, stores }) =>
  section(
    'Carried over from the replaced database:',
    [{ changes: accounts }, ...stores].flatMap(({ store, changes }) =>
      changes.map(({ change, person }) => `${named(person)} ${CHANGES[change](store)}`),
    ),
  );

const whoHasAccess = ({ store, toReview }) =>
  section(
    `Later changes to the staff of ${store.name} are unknown, so Home asks its managers to go through who has access:`,
    toReview.map((person) => `${roleLabels[person.role].padEnd(7)}  ${named(person)}`),
  );

const wayBackIn = ({ store, hasManager, invitations }, address) => {
  if (hasManager) return [];
  if (invitations.length === 0)
    return section(`${store.name} has no manager. Invite one:`, [
      `store-staff invite EMAIL --store ${store.id}`,
    ]);
  return section(
    `${store.name} has no manager. Each of these invitations works once, within ${INVITATION_DAYS} days:`,
    invitations.map(({ email, code }) => `${email}  ${linkTo(address, 'invite', code)}`),
  );
};

const voidedVouchers = (vouchers, why) =>
  section(
    `Voided ${countOf(vouchers.length, 'voucher')} ${why}:`,
    vouchers.map(
      ({ code, amountCents, createdAt, store }) =>
        `${code}  ${formatMoney(amountCents)}  issued ${calendarDateAt(createdAt, store.timezone)}  ${store.name}`,
    ),
  );

/** What `restoreBackup` did, for whoever runs the server. Links lead to `address`. */
export const describeRestore = ({ replacedFile, access, voided }, address) =>
  [
    ...(replacedFile ? [`What it replaced is kept for ${COPY_RETENTION_DAYS} days as ${replacedFile}`] : []),
    'Everyone is signed out, and earlier invitations and reset codes have ended.',
    ...carriedOver(access),
    ...access.stores.flatMap((store) => [...whoHasAccess(store), ...wayBackIn(store, address)]),
    ...voidedVouchers(
      voided.filter(({ isSpent }) => isSpent),
      'known to have been paid or voided since the backup',
    ),
    ...voidedVouchers(
      voided.filter(({ isSpent }) => !isSpent),
      'that may have been paid since the backup. Reissue any that was not',
    ),
    '',
  ].join('\n');
