import { formatDate } from '@store-staff/core/dates';

/** The real date and time. A cashout that release 1 left on the phone has only its business date, which was the same. */
export const formatSavedAt = ({ businessDate, localDate = businessDate, localTime }, style = 'withYear') =>
  `${formatDate(localDate, style)}, ${localTime}`;

/** The business date where it is not the real one, else null. */
export const formatOtherBusinessDate = ({ businessDate, localDate = businessDate }) =>
  localDate === businessDate ? null : formatDate(businessDate, 'withYear');
