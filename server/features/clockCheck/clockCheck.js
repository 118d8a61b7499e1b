// A server whose clock is wrong would put money on the wrong date, for good.
import { clocksAgree, hasClockJumped } from '#core/clockCheck';
import { formatDate } from '#core/dates';
import { AppError } from '#core/errors';
import { messages } from '#core/messages';
import { calendarDateAt, formatStoreTime } from '#core/storeTime';
import { prepared } from '#server/db/prepared.js';
import { refuseFutureDate } from '../locks/dayLocks.js';

export const recordAgreement = (db, $) =>
  db
    .insertInto('clock_agreements')
    .values({ storeId: $.storeId, agreedAt: $.now })
    .onConflict((conflict) => conflict.column('storeId').doUpdateSet({ agreedAt: $.now }));

const saveAgreement = prepared(recordAgreement);

const findAgreement = ({ db, storeId }) =>
  db.selectFrom('clock_agreements').select('agreedAt').where('storeId', '=', storeId).executeTakeFirst();

const clockWrong = ({ now, timezone }, phoneTime) => {
  const inStore = (time) =>
    `${formatDate(calendarDateAt(time, timezone), 'withYear')}, ${formatStoreTime(time, timezone)}`;
  const message = () => messages.clockWrong(inStore(now), inStore(phoneTime));
  return new AppError('clock_wrong', { message, serverTime: now, phoneTime });
};

/**
 * Refuses when both the phone and the store's last agreed write speak against the server's clock, so that a wrong
 * phone alone, or a long holiday alone, stops nothing. Otherwise gives whether the phone agrees.
 */
export const compareClocks = async (tx, phoneTime) => {
  if (!phoneTime) return false;
  if (clocksAgree(tx.now, phoneTime)) return true;
  const last = await findAgreement(tx);
  if (last && hasClockJumped(tx.now, last.agreedAt)) throw clockWrong(tx, phoneTime);
  return false;
};

/** As `compareClocks`, and a write whose phone agrees becomes the store's last agreed one. */
export const checkClock = async (tx, phoneTime) => {
  if (await compareClocks(tx, phoneTime)) await saveAgreement(tx.db, tx);
};

/** A report's date also looks future once the clock has gone back. Blaming the date would have staff move their figures. */
export const refuseFutureReport = async (scope, date) => {
  const last = date > scope.today && (await findAgreement(scope));
  if (last && last.agreedAt > scope.now && hasClockJumped(scope.now, last.agreedAt))
    throw new AppError('clock_wrong', { serverTime: scope.now });
  refuseFutureDate(scope, date);
};
