import { addDays, DAY_MS, MINUTE_MS } from '@store-staff/core/dates';
import { SHIFT_LOOKBACK_DAYS } from '@store-staff/core/limits';

/**
 * A guess at the store's date from the server's last word and the time since. It uses neither the phone's
 * timezone nor what its clock reads, and it is only ever offered for the user to confirm.
 */
export const proposedToday = ({ businessDate, minutesLeftToday }, elapsedMs) => {
  const pastMidnightMs = elapsedMs - minutesLeftToday * MINUTE_MS;
  const days = pastMidnightMs < 0 ? 0 : Math.floor(pastMidnightMs / DAY_MS) + 1;
  // Such a leap is a clock that was reset, rather than a week without a connection.
  return addDays(businessDate, days > SHIFT_LOOKBACK_DAYS ? 0 : days);
};
